import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberOptions, updateMemberPermissionsMutation } from '@/api';
import { RowsSkeleton } from '@/components';
import { QueryPage, useReload, useWrite } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { PermissionForm, useRolesQuery } from '@/features/team';
import type { PageProps } from '@/lib/navigation';

export function MemberPermissionsPage({ route }: PageProps<'MemberPermissions'>): ReactElement {
  const { t } = useTranslation();
  const path = { member_id: route.params.memberId };
  const memberQuery = useQuery(getMemberOptions({ path }));
  const rolesQuery = useRolesQuery();
  const { key, reload } = useReload();
  const update = useWrite(updateMemberPermissionsMutation(), { onReload: reload });
  return (
    <DetailScreen isOrganizationWide title={t('team.permissions')}>
      <QueryPage query={memberQuery} skeleton={<RowsSkeleton />}>
        {(member) => (
          <QueryPage query={rolesQuery} skeleton={<RowsSkeleton />}>
            {(roles) => (
              <PermissionForm
                key={key}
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
