import { useFormik } from 'formik';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Permission, PermissionsUpdate } from '@/api';
import { Card, Divider, Section, Text, TextButton, ToggleRow } from '@/components';
import { describePermission, getPermissionGroup, PERMISSION_GROUPS } from '@/features/permissions';
import { FormPage } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';

type PermissionFormProps = {
  subject: 'role' | 'member';
  name: string;
  record: PermissionsUpdate;
  allPermissions: Permission[];
  /** A role's defaults, or a member's role's permissions. */
  inheritedPermissions: Permission[];
  isPending: boolean;
  isSaved: boolean;
  onSubmit(body: PermissionsUpdate): void;
};

export function PermissionForm(props: PermissionFormProps): ReactElement {
  const { subject, allPermissions, inheritedPermissions } = props;
  const { t } = useTranslation();
  const heldPermissions = useWorkspace().member.permissions;
  // As it was when the form opened, so that a concurrent edit is detected.
  const [record] = useState(props.record);
  const form = useFormik({
    initialValues: { permissions: [...record.permissions].sort() },
    onSubmit: (values) => props.onSubmit({ ...values, version: record.version }),
  });
  const { permissions } = form.values;
  const isEditable = (permission: Permission): boolean => heldPermissions.includes(permission);
  const isChanged = (permission: Permission): boolean =>
    permissions.includes(permission) !== inheritedPermissions.includes(permission);
  const resettablePermissions = allPermissions.filter(isChanged).filter(isEditable);

  function togglePermissions(toggled: Permission[]): void {
    const allowed = allPermissions.filter(
      (permission) => permissions.includes(permission) !== toggled.includes(permission),
    );
    void form.setValues({ permissions: allowed.sort() });
  }

  function getHint(permission: Permission): string | undefined {
    if (!isEditable(permission)) return t('permissions.notHeld');
    if (!isChanged(permission)) return undefined;
    return t(`permissions.${subject}.${permissions.includes(permission) ? 'added' : 'removed'}`);
  }

  return (
    <FormPage form={form} isPending={props.isPending} isSaved={props.isSaved}>
      <Card>
        <Text variant="title" role="heading">
          {props.name}
        </Text>
        <Text>{t(`permissions.${subject}.introduction`)}</Text>
        <TextButton
          label={t(`permissions.${subject}.reset`)}
          disabled={resettablePermissions.length === 0}
          onPress={() => togglePermissions(resettablePermissions)}
        />
      </Card>
      {PERMISSION_GROUPS.map((group) => {
        const groupPermissions = allPermissions.filter(
          (item) => getPermissionGroup(item) === group,
        );
        if (groupPermissions.length === 0) return null;
        return (
          <Section key={group} title={t(`permissions.groups.${group}`)}>
            {groupPermissions.map((permission, index) => (
              <Fragment key={permission}>
                {index > 0 && <Divider />}
                <ToggleRow
                  label={describePermission(permission)}
                  hint={getHint(permission)}
                  value={permissions.includes(permission)}
                  disabled={!isEditable(permission)}
                  onChange={() => togglePermissions([permission])}
                />
              </Fragment>
            ))}
          </Section>
        );
      })}
    </FormPage>
  );
}
