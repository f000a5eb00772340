import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getMemberOptions,
  listRolesOptions,
  type Role,
  type RoleResponse,
  updateMemberPermissionsMutation,
  updateRolePermissionsMutation,
} from '@/api';
import {
  Card,
  Column,
  Icon,
  Notice,
  ProgressBar,
  Row,
  RowsSkeleton,
  ScrollPage,
  Text,
} from '@/components';
import { QueryPage, useRefresh, useWrite } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import type { PageProps } from '@/lib/navigation';

import { PermissionForm } from './PermissionForm';

type RolesByName = Record<Role, RoleResponse>;

/** The owner's role holds every permission that the server knows. */
function useRolesQuery(): UseQueryResult<RolesByName, unknown> {
  return useQuery({
    ...listRolesOptions(),
    select: ({ items }) =>
      Object.fromEntries(items.map((item) => [item.role, item])) as RolesByName,
  });
}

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

export function RolePermissionsPage({ route }: PageProps<'RolePermissions'>): ReactElement {
  const { role } = route.params;
  const { t } = useTranslation();
  const [formKey, resetForm] = useReducer((key: number) => key + 1, 0);
  const update = useWrite(updateRolePermissionsMutation(), { onReload: resetForm });
  return (
    <DetailScreen isOrganizationWide title={t('team.permissions')}>
      <QueryPage query={useRolesQuery()} skeleton={<RowsSkeleton />}>
        {(roles) => (
          <PermissionForm
            key={formKey}
            subject="role"
            name={t(`shell.roles.${role}`)}
            record={roles[role]}
            allPermissions={roles.owner.permissions}
            inheritedPermissions={roles[role].defaultPermissions}
            isPending={update.isPending}
            isSaved={update.isSuccess}
            onSubmit={(body) => update.submit({ path: { role }, body })}
          />
        )}
      </QueryPage>
    </DetailScreen>
  );
}

export function MemberPermissionsPage({ route }: PageProps<'MemberPermissions'>): ReactElement {
  const { t } = useTranslation();
  const path = { member_id: route.params.memberId };
  const memberQuery = useQuery(getMemberOptions({ path }));
  const rolesQuery = useRolesQuery();
  const [formKey, resetForm] = useReducer((key: number) => key + 1, 0);
  const update = useWrite(updateMemberPermissionsMutation(), { onReload: resetForm });
  return (
    <DetailScreen isOrganizationWide title={t('team.permissions')}>
      <QueryPage query={memberQuery} skeleton={<RowsSkeleton />}>
        {(member) => (
          <QueryPage query={rolesQuery} skeleton={<RowsSkeleton />}>
            {(roles) => (
              <PermissionForm
                key={formKey}
                subject="member"
                name={member.displayName}
                record={member}
                allPermissions={roles.owner.permissions}
                inheritedPermissions={roles[member.role].permissions}
                isPending={update.isPending}
                isSaved={update.isSuccess}
                onSubmit={(body) => update.submit({ path, body })}
              />
            )}
          </QueryPage>
        )}
      </QueryPage>
    </DetailScreen>
  );
}
