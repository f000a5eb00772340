import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoleResponse } from '@/api';
import { Card, Column, Icon, Notice, ProgressBar, Row, ScrollPage, Text } from '@/components';
import { QueryPage, useRefresh } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { useRolesQuery } from '@/features/team';
import type { PageProps } from '@/lib/navigation';

export function RolesPage({ navigation }: PageProps<'Roles'>): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();

  function renderRole({ role, permissions }: RoleResponse, totalCount: number): ReactElement {
    const isEditable = role !== 'owner';
    return (
      <Card
        key={role}
        onPress={isEditable ? () => navigation.navigate('RolePermissions', { role }) : undefined}
      >
        <Row>
          <Column gap="none" grow>
            <Text variant="cardTitle">{t(`shell.roles.${role}`)}</Text>
            <Text variant="metadata">{t(`team.roleHints.${role}`)}</Text>
          </Column>
          <Icon name={isEditable ? 'chevron-right' : 'lock'} color="textSecondary" />
        </Row>
        <ProgressBar
          total={totalCount}
          segments={[{ value: permissions.length, tone: 'primary' }]}
        />
        <Text variant="metadata">
          {t('permissions.allowedCount', { allowedCount: permissions.length, totalCount })}
        </Text>
      </Card>
    );
  }

  return (
    <DetailScreen isOrganizationWide title={t('permissions.title')}>
      <QueryPage query={useRolesQuery()}>
        {(roles) => (
          <ScrollPage onRefresh={refresh}>
            {Object.values(roles).map((role) => renderRole(role, roles.owner.permissions.length))}
            <Notice message={t('permissions.overridesHint')} />
          </ScrollPage>
        )}
      </QueryPage>
    </DetailScreen>
  );
}
