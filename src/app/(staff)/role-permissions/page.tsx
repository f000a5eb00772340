import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateRolePermissionsMutation } from '@/api';
import { RowsSkeleton } from '@/components';
import { QueryPage, useReload, useWrite } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { PermissionForm, useRolesQuery } from '@/features/team';
import type { PageProps } from '@/lib/navigation';

export function RolePermissionsPage({ route }: PageProps<'RolePermissions'>): ReactElement {
  const { role } = route.params;
  const { t } = useTranslation();
  const { key, reload } = useReload();
  const update = useWrite(updateRolePermissionsMutation(), { onReload: reload });
  return (
    <DetailScreen isOrganizationWide title={t('team.permissions')}>
      <QueryPage query={useRolesQuery()} skeleton={<RowsSkeleton />}>
        {(roles) => (
          <PermissionForm
            key={key}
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
