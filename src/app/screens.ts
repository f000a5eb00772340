import type { ComponentType } from 'react';

import type { Permission } from '@/api';
import type { IconName } from '@/components';
import type { DetailParams, SectionParams, StackParams } from '@/constants/routes';
import type { PageProps } from '@/lib/navigation';

import { CheckInPage } from './(staff)/check-in/page';
import { NewBookingPage } from './(staff)/new-booking/page';
import { OrganizationPage } from './(staff)/organization/page';
import { OwnPinPage } from './(staff)/own-pin/page';
import { ReservationPage } from './(staff)/reservation/page';
import { ReservationsPage } from './(staff)/reservations/page';
import { SettingsPage } from './(staff)/settings/page';
import { SlotPage } from './(staff)/slot/page';
import { TillEditorPage } from './(staff)/till-editor/page';
import { TillsPage } from './(staff)/tills/page';
import { TodayPage } from './(staff)/today/page';

export type ScreenDefinition<Name extends keyof StackParams> = {
  page: ComponentType<PageProps<Name>>;
  /** The deep link, and the address in a browser. */
  path: string;
  /** The screen exists for members who hold any of these; without a list, for all members. */
  permissions?: Permission[];
};

export const DRAWER_GROUPS = ['frontDesk', 'manage'] as const;

type SectionDefinition<Name extends keyof SectionParams> = ScreenDefinition<Name> & {
  icon: IconName;
  group: (typeof DRAWER_GROUPS)[number];
};

/** In the order of the drawer. */
export const SECTIONS: { [Name in keyof SectionParams]: SectionDefinition<Name> } = {
  Today: { page: TodayPage, path: '', permissions: ['slot.view'], icon: 'sun', group: 'frontDesk' },
  Reservations: {
    page: ReservationsPage,
    path: 'reservations',
    permissions: ['reservation.view'],
    icon: 'bookmark',
    group: 'frontDesk',
  },
  CheckIn: {
    page: CheckInPage,
    path: 'check-in',
    permissions: ['ticket.scan'],
    icon: 'maximize',
    group: 'frontDesk',
  },
  Settings: { page: SettingsPage, path: 'settings', icon: 'settings', group: 'manage' },
};

export const DETAILS: { [Name in keyof DetailParams]: ScreenDefinition<Name> } = {
  Organization: {
    page: OrganizationPage,
    path: 'settings/organization',
    permissions: ['organization.manage'],
  },
  OwnPin: { page: OwnPinPage, path: 'settings/pin' },
  Tills: { page: TillsPage, path: 'settings/tills', permissions: ['till.manage'] },
  TillEditor: { page: TillEditorPage, path: 'settings/till', permissions: ['till.manage'] },
  Slot: { page: SlotPage, path: 'sessions/:slotId', permissions: ['slot.view'] },
  Reservation: {
    page: ReservationPage,
    path: 'reservations/:reservationId',
    permissions: ['reservation.view'],
  },
  NewBooking: { page: NewBookingPage, path: 'new-booking', permissions: ['reservation.create'] },
};

export function listPermittedScreens<Name extends string>(
  screens: Record<Name, { permissions?: Permission[] }>,
  heldPermissions: Permission[],
): Name[] {
  return (Object.keys(screens) as Name[]).filter(
    (name) =>
      screens[name].permissions?.some((permission) => heldPermissions.includes(permission)) ?? true,
  );
}
