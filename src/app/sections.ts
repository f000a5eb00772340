import type { ComponentType } from 'react';

import type { IconName } from '@/components';
import type { SectionParams } from '@/constants/routes';

import { CashDrawersPage } from './(staff)/cash-drawers/page';
import { CheckInPage } from './(staff)/check-in/page';
import { CustomersPage } from './(staff)/customers/page';
import { DashboardPage } from './(staff)/dashboard/page';
import { DocumentsPage } from './(staff)/documents/page';
import { GiftCardsPage } from './(staff)/gift-cards/page';
import { LowStockBadge } from './(staff)/inventory/components/LowStockBadge';
import { InventoryPage } from './(staff)/inventory/page';
import { ReservationsPage } from './(staff)/reservations/page';
import { SalesPage } from './(staff)/sales/page';
import { SchedulePage } from './(staff)/schedule/page';
import { SettingsPage } from './(staff)/settings/page';
import { TillPage } from './(staff)/till/page';
import { TodayPage } from './(staff)/today/page';
import type { ScreenDefinition } from './screenDefinition';

export const DRAWER_GROUPS = ['frontDesk', 'manage'] as const;

type SectionDefinition<Name extends keyof SectionParams> = ScreenDefinition<Name> & {
  icon: IconName;
  group: (typeof DRAWER_GROUPS)[number];
  /** Shown after the section's name in the drawer. */
  badge?: ComponentType;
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
  Till: {
    page: TillPage,
    path: 'till',
    permissions: ['sale.create'],
    icon: 'shopping-cart',
    group: 'frontDesk',
  },
  CashDrawers: {
    page: CashDrawersPage,
    path: 'cash-drawers',
    permissions: ['cash_session.operate', 'journal.view'],
    icon: 'inbox',
    group: 'frontDesk',
  },
  Sales: {
    page: SalesPage,
    path: 'sales',
    permissions: ['sale.view'],
    icon: 'list',
    group: 'frontDesk',
  },
  GiftCards: {
    page: GiftCardsPage,
    path: 'gift-cards',
    permissions: ['payment.take'],
    icon: 'gift',
    group: 'frontDesk',
  },
  Schedule: { page: SchedulePage, path: 'schedule', icon: 'calendar', group: 'manage' },
  Customers: {
    page: CustomersPage,
    path: 'customers',
    permissions: ['customer.view'],
    icon: 'users',
    group: 'manage',
  },
  Documents: {
    page: DocumentsPage,
    path: 'documents',
    permissions: ['document.manage'],
    icon: 'file-text',
    group: 'manage',
  },
  Inventory: {
    page: InventoryPage,
    path: 'inventory',
    permissions: ['inventory.view', 'inventory.manage'],
    icon: 'package',
    group: 'manage',
    badge: LowStockBadge,
  },
  Dashboard: {
    page: DashboardPage,
    path: 'dashboard',
    permissions: ['dashboard.view'],
    icon: 'bar-chart-2',
    group: 'manage',
  },
  Settings: { page: SettingsPage, path: 'settings', icon: 'settings', group: 'manage' },
};
