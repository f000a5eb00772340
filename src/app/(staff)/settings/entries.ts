import type { ParseKeys } from 'i18next';

import type { Permission } from '@/api';
import type { IconName } from '@/components';
import type { DetailParams } from '@/constants/routes';

export const SETTINGS_GROUPS = ['venue', 'sales', 'team', 'data', 'account'] as const;

type RouteWithoutParams = {
  [Name in keyof DetailParams]: undefined extends DetailParams[Name] ? Name : never;
}[keyof DetailParams];

export type SettingsEntry = {
  group: (typeof SETTINGS_GROUPS)[number];
  icon: IconName;
  title: ParseKeys;
  hint?: ParseKeys;
  /** Shown to members who hold any of these; without a list, to all members. */
  permissions?: Permission[];
  route: RouteWithoutParams;
};

/** One row of the Settings page per line. */
// prettier-ignore
export const SETTINGS_ENTRIES: SettingsEntry[] = [
  { group: 'venue', icon: 'briefcase', title: 'settings.organization.title', hint: 'settings.organization.hint', permissions: ['organization.manage'], route: 'Organization' },
  { group: 'sales', icon: 'monitor', title: 'tills.title', hint: 'tills.settingsHint', permissions: ['till.manage'], route: 'Tills' },
  { group: 'account', icon: 'key', title: 'pin.own.title', hint: 'pin.own.hint', route: 'OwnPin' },
];
