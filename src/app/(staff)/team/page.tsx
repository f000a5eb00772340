import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listMembersOptions, type MemberResponse } from '@/api';
import {
  Avatar,
  AvatarCardsSkeleton,
  Card,
  CardList,
  Column,
  EmptyState,
  FloatingButton,
  Icon,
  ListHeading,
  NoMatchState,
  PageHeader,
  Row,
  SearchField,
  Text,
} from '@/components';
import { QueryPage, useRefresh } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { MemberLabels, useLocationNames } from '@/features/team';
import { useHasPermission } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';
import { matchesSearch } from '@/lib/text';

function filterMembers(members: MemberResponse[], search: string): MemberResponse[] {
  return members.filter(({ displayName, email }) =>
    matchesSearch(`${displayName} ${email}`, search),
  );
}

function MemberCard(props: { member: MemberResponse; onPress(): void }): ReactElement {
  const { member } = props;
  return (
    <Card onPress={props.onPress}>
      <Row gap="md">
        <Avatar name={member.displayName} size={44} />
        <Column gap="xs" grow>
          <Text variant="cardTitle" numberOfLines={2}>
            {member.displayName}
          </Text>
          <MemberLabels member={member} />
          <Text variant="metadata" numberOfLines={2}>
            {useLocationNames(member)}
          </Text>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}

export function TeamPage({ navigation }: PageProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const canInvite = useHasPermission('member.manage');
  const refresh = useRefresh();
  const [search, setSearch] = useState('');
  const query = useQuery(listMembersOptions());

  function renderMembers(members: MemberResponse[]): ReactElement {
    return (
      <CardList
        items={members}
        hasFloatingButton={canInvite}
        onRefresh={refresh}
        renderItem={(member, index) => (
          <>
            {!member.active && members[index - 1]?.active && (
              <ListHeading title={t('team.formerMembers')} />
            )}
            <MemberCard
              member={member}
              onPress={() => navigation.navigate('Member', { memberId: member.id })}
            />
          </>
        )}
        footer={
          members.length === 0 ? (
            <NoMatchState isSearchOnly onClear={() => setSearch('')} />
          ) : (
            query.data?.items.length === 1 && (
              <EmptyState
                icon="user-plus"
                title={t('team.aloneTitle')}
                message={t('team.aloneMessage')}
              />
            )
          )
        }
      />
    );
  }

  return (
    <DetailScreen isOrganizationWide title={t('team.title')}>
      <PageHeader>
        <SearchField placeholder={t('team.search')} value={search} onChangeText={setSearch} />
      </PageHeader>
      <QueryPage query={query} skeleton={<AvatarCardsSkeleton />}>
        {({ items }) => renderMembers(filterMembers(items, search))}
      </QueryPage>
      {canInvite && (
        <FloatingButton
          label={t('team.invite')}
          icon="user-plus"
          requiresConnection
          onPress={() => navigation.navigate('MemberEditor')}
        />
      )}
    </DetailScreen>
  );
}
