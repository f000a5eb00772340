import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberOptions, type MemberResponse } from '@/api';
import {
  Avatar,
  Button,
  Card,
  Column,
  DetailLine,
  DetailSkeleton,
  Footer,
  ListRow,
  Notice,
  Row,
  ScrollPage,
  Text,
} from '@/components';
import { QueryPage, useRefresh } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { MemberLabels, useLocationNames } from '@/features/team';
import { useHasPermission } from '@/features/workspace';
import { type PageProps, useStackNavigation } from '@/lib/navigation';

import { AccessSection } from './components/AccessSection';

function MemberDetail({ member }: { member: MemberResponse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canEdit = useHasPermission('member.manage') && member.canManage;
  const canEditPermissions =
    useHasPermission('permission.manage') && member.canManage && member.role !== 'owner';
  const canViewLog = useHasPermission('audit.view');
  const params = { memberId: member.id };
  return (
    <>
      <ScrollPage onRefresh={useRefresh()}>
        <Card>
          <Row gap="md">
            <Avatar name={member.displayName} size={52} />
            <Column gap="xs" grow>
              <Text variant="title" role="heading">
                {member.displayName}
              </Text>
              <MemberLabels member={member} />
            </Column>
          </Row>
          <DetailLine icon="mail" text={member.email} />
          <DetailLine icon="map-pin" text={useLocationNames(member)} />
          {!member.canManage && <Notice message={t('team.cannotManage')} />}
        </Card>
        {(canEditPermissions || canViewLog) && (
          <Card>
            {canEditPermissions && (
              <ListRow
                icon="shield"
                title={t('team.permissions')}
                subtitle={t('team.overrideCount', { count: member.overrideCount })}
                onPress={() => navigation.navigate('MemberPermissions', params)}
              />
            )}
            {canViewLog && (
              <ListRow
                icon="list"
                title={t('auditLog.title')}
                subtitle={t('team.auditHint')}
                onPress={() => navigation.navigate('AuditLog', params)}
              />
            )}
          </Card>
        )}
        {canEdit && <AccessSection member={member} />}
      </ScrollPage>
      {canEdit && (
        <Footer>
          <Button
            label={t('common.edit')}
            icon="edit-2"
            requiresConnection
            grow
            onPress={() => navigation.navigate('MemberEditor', params)}
          />
        </Footer>
      )}
    </>
  );
}

export function MemberPage({ route }: PageProps<'Member'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getMemberOptions({ path: { member_id: route.params.memberId } }));
  return (
    <DetailScreen isOrganizationWide title={t('team.member')}>
      <QueryPage query={query} skeleton={<DetailSkeleton />}>
        {(member) => <MemberDetail member={member} />}
      </QueryPage>
    </DetailScreen>
  );
}
