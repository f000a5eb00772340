import type { ParseKeys } from 'i18next';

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
  hint: ParseKeys;
  route: RouteWithoutParams;
};

/** One row of the Settings page per line. */
// prettier-ignore
export const SETTINGS_ENTRIES: SettingsEntry[] = [
  { group: 'venue', icon: 'flag', title: 'activities.title', hint: 'activities.hint', route: 'Activities' },
  { group: 'venue', icon: 'moon', title: 'openingHours.closures.title', hint: 'openingHours.closures.hint', route: 'Closures' },
  { group: 'venue', icon: 'map-pin', title: 'settings.locations.title', hint: 'settings.locations.hint', route: 'Locations' },
  { group: 'venue', icon: 'briefcase', title: 'settings.organization.title', hint: 'settings.organization.hint', route: 'Organization' },
  { group: 'sales', icon: 'monitor', title: 'tills.title', hint: 'tills.settingsHint', route: 'Tills' },
  { group: 'sales', icon: 'globe', title: 'onlineBooking.title', hint: 'onlineBooking.settingsHint', route: 'OnlineBooking' },
  { group: 'sales', icon: 'tag', title: 'promoCodes.title', hint: 'promoCodes.settingsHint', route: 'PromoCodes' },
  { group: 'sales', icon: 'credit-card', title: 'paymentProvider.title', hint: 'paymentProvider.settingsHint', route: 'PaymentProvider' },
  { group: 'sales', icon: 'corner-up-left', title: 'overpayments.title', hint: 'overpayments.settingsHint', route: 'Overpayments' },
  { group: 'sales', icon: 'rotate-ccw', title: 'linkRefunds.title', hint: 'linkRefunds.settingsHint', route: 'LinkRefunds' },
  { group: 'sales', icon: 'gift', title: 'shell.sections.GiftCards', hint: 'giftCards.settings.hint', route: 'GiftCardSettings' },
  { group: 'sales', icon: 'file-text', title: 'documents.settings.title', hint: 'documents.settings.hint', route: 'DocumentSettings' },
  { group: 'team', icon: 'users', title: 'team.title', hint: 'team.hint', route: 'Team' },
  { group: 'team', icon: 'shield', title: 'permissions.title', hint: 'permissions.hint', route: 'Roles' },
  { group: 'team', icon: 'list', title: 'auditLog.title', hint: 'auditLog.hint', route: 'AuditLog' },
  { group: 'data', icon: 'upload', title: 'imports.title', hint: 'imports.hint', route: 'Imports' },
  { group: 'data', icon: 'download', title: 'dataRequests.exports.title', hint: 'dataRequests.exports.hint', route: 'Exports' },
  { group: 'data', icon: 'trash-2', title: 'dataRequests.deletions.title', hint: 'dataRequests.deletions.hint', route: 'Deletions' },
  { group: 'account', icon: 'key', title: 'pin.own.title', hint: 'pin.own.hint', route: 'OwnPin' },
];
