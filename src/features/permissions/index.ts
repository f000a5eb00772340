import { t } from 'i18next';

import type { Permission } from '@/api';

/** The editor's sections, and the subjects (the part before the dot) of their permissions. */
const SUBJECTS_BY_GROUP = {
  frontDesk: ['slot', 'reservation', 'ticket'],
  money: ['amount', 'sale', 'payment', 'cash_session', 'journal', 'till'],
  customers: ['customer', 'document'],
  inventory: ['inventory'],
  team: ['schedule', 'member', 'permission', 'audit'],
  reports: ['dashboard', 'data'],
  settings: ['catalog', 'location', 'organization', 'online_booking', 'payment_provider'],
};

type PermissionGroup = keyof typeof SUBJECTS_BY_GROUP;

export const PERMISSION_GROUPS = Object.keys(SUBJECTS_BY_GROUP) as PermissionGroup[];

export function getPermissionGroup(permission: Permission): PermissionGroup {
  const [subject = ''] = permission.split('.');
  return (
    PERMISSION_GROUPS.find((group) => SUBJECTS_BY_GROUP[group].includes(subject)) ?? 'settings'
  );
}

/** The server lists the permissions, so a newer one may name some that this build lacks. */
export function describePermission(permission: string): string {
  return t(`permissions.labels.${permission}`, { defaultValue: t('permissions.unknown') });
}
