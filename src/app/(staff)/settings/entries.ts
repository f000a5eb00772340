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
  { group: 'venue', icon: 'flag', title: 'activities.title', hint: 'activities.hint', permissions: ['catalog.manage', 'slot.manage'], route: 'Activities' },
  { group: 'venue', icon: 'moon', title: 'openingHours.closures.title', hint: 'openingHours.closures.hint', permissions: ['slot.close'], route: 'Closures' },
  { group: 'venue', icon: 'map-pin', title: 'settings.locations.title', hint: 'settings.locations.hint', permissions: ['location.manage'], route: 'Locations' },
  { group: 'venue', icon: 'briefcase', title: 'settings.organization.title', hint: 'settings.organization.hint', permissions: ['organization.manage'], route: 'Organization' },
  { group: 'sales', icon: 'monitor', title: 'tills.title', hint: 'tills.settingsHint', permissions: ['till.manage'], route: 'Tills' },
  { group: 'team', icon: 'users', title: 'team.title', hint: 'team.hint', permissions: ['member.manage', 'permission.manage'], route: 'Team' },
  { group: 'team', icon: 'shield', title: 'permissions.title', hint: 'permissions.hint', permissions: ['permission.manage'], route: 'Roles' },
  { group: 'team', icon: 'list', title: 'auditLog.title', hint: 'auditLog.hint', permissions: ['audit.view'], route: 'AuditLog' },
  { group: 'sales', icon: 'globe', title: 'onlineBooking.title', hint: 'onlineBooking.settingsHint', permissions: ['online_booking.manage'], route: 'OnlineBooking' },
  { group: 'sales', icon: 'tag', title: 'promoCodes.title', hint: 'promoCodes.settingsHint', permissions: ['catalog.manage'], route: 'PromoCodes' },
  { group: 'sales', icon: 'credit-card', title: 'paymentProvider.title', hint: 'paymentProvider.settingsHint', permissions: ['payment_provider.manage'], route: 'PaymentProvider' },
  { group: 'sales', icon: 'corner-up-left', title: 'overpayments.title', hint: 'overpayments.settingsHint', permissions: ['payment.refund'], route: 'Overpayments' },
  { group: 'sales', icon: 'rotate-ccw', title: 'linkRefunds.title', hint: 'linkRefunds.settingsHint', permissions: ['payment.refund'], route: 'LinkRefunds' },
  { group: 'sales', icon: 'gift', title: 'shell.sections.GiftCards', hint: 'giftCards.settings.hint', permissions: ['catalog.manage'], route: 'GiftCardSettings' },
  { group: 'data', icon: 'upload', title: 'imports.title', hint: 'imports.hint', permissions: ['data.import'], route: 'Imports' },
  { group: 'data', icon: 'download', title: 'dataRequests.exports.title', hint: 'dataRequests.exports.hint', permissions: ['data.export'], route: 'Exports' },
  { group: 'data', icon: 'trash-2', title: 'dataRequests.deletions.title', hint: 'dataRequests.deletions.hint', route: 'Deletions' },
  { group: 'account', icon: 'key', title: 'pin.own.title', hint: 'pin.own.hint', route: 'OwnPin' },
  { group: 'sales', icon: 'file-text', title: 'documents.settings.title', hint: 'documents.settings.hint', permissions: ['document.manage'], route: 'DocumentSettings' },
];
