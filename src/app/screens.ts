import type { ComponentType } from 'react';

import type { Permission } from '@/api';
import type { IconName } from '@/components';
import type { DetailParams, SectionParams, StackParams } from '@/constants/routes';
import type { PageProps } from '@/lib/navigation';

import { ActivityPage } from './(staff)/activities/detail';
import { ActivityEditorPage } from './(staff)/activities/editor';
import { ActivitiesPage } from './(staff)/activities/page';
import { TicketTypePage } from './(staff)/activities/ticketType';
import { AuditLogPage } from './(staff)/audit-log/page';
import { CancelSlotPage } from './(staff)/cancel-slot/page';
import { CashDrawersPage } from './(staff)/cash-drawers/page';
import { CashSessionPage } from './(staff)/cash-session/page';
import { CheckInPage } from './(staff)/check-in/page';
import { NewClosurePage } from './(staff)/closures/newClosure';
import { ClosuresPage } from './(staff)/closures/page';
import { SlotRangePage } from './(staff)/closures/slotRange';
import { CustomerPage } from './(staff)/customers/detail/page';
import { CustomerEditPage } from './(staff)/customers/edit/page';
import { CustomersPage } from './(staff)/customers/page';
import { DashboardPage } from './(staff)/dashboard/page';
import { DeletionsPage } from './(staff)/deletions/page';
import { DocumentPage } from './(staff)/document/page';
import { DocumentEditPage } from './(staff)/document-edit/page';
import { DocumentSettingsPage } from './(staff)/document-settings/page';
import { DocumentsPage } from './(staff)/documents/page';
import { ExportsPage } from './(staff)/exports/page';
import { GiftCardSettingsPage } from './(staff)/gift-card-settings/page';
import { GiftCardsPage } from './(staff)/gift-cards/page';
import { ImportPage } from './(staff)/imports/page';
import { LowStockBadge } from './(staff)/inventory/components/LowStockBadge';
import { InventoryPage } from './(staff)/inventory/page';
import { JournalPage } from './(staff)/journal/page';
import { LinkRefundsPage } from './(staff)/link-refunds/page';
import { LocationEditorPage } from './(staff)/locations/editor';
import { LocationsPage } from './(staff)/locations/page';
import { NewBookingPage } from './(staff)/new-booking/page';
import { NewSlotPage } from './(staff)/new-slot/page';
import { OnlineBookingPage } from './(staff)/online-booking/page';
import { OpeningRulePage } from './(staff)/opening-rule/page';
import { OrganizationPage } from './(staff)/organization/page';
import { OverpaymentsPage } from './(staff)/overpayments/page';
import { OwnPinPage } from './(staff)/own-pin/page';
import { PaymentProviderPage } from './(staff)/payment-provider/page';
import { PriceRulePage } from './(staff)/price-rules/page';
import { PricePreviewPage } from './(staff)/price-rules/preview';
import { ProductPage } from './(staff)/product/page';
import { ProductEditPage } from './(staff)/product-edit/page';
import { PromoCodeEditorPage } from './(staff)/promo-codes/editor';
import { PromoCodesPage } from './(staff)/promo-codes/page';
import { ReservationPage } from './(staff)/reservation/page';
import { ReservationsPage } from './(staff)/reservations/page';
import { SalePage } from './(staff)/sale/page';
import { SalesPage } from './(staff)/sales/page';
import { SchedulePage } from './(staff)/schedule/page';
import { SettingsPage } from './(staff)/settings/page';
import { SlotPage } from './(staff)/slot/page';
import { MemberEditPage } from './(staff)/team/edit/page';
import { MemberPage } from './(staff)/team/member/page';
import { TeamPage } from './(staff)/team/page';
import {
  MemberPermissionsPage,
  RolePermissionsPage,
  RolesPage,
} from './(staff)/team/permissions/pages';
import { TillPage } from './(staff)/till/page';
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

export const DETAILS: { [Name in keyof DetailParams]: ScreenDefinition<Name> } = {
  Organization: {
    page: OrganizationPage,
    path: 'settings/organization',
    permissions: ['organization.manage'],
  },
  Team: { page: TeamPage, path: 'team', permissions: ['member.manage', 'permission.manage'] },
  Member: {
    page: MemberPage,
    path: 'team/:memberId',
    permissions: ['member.manage', 'permission.manage'],
  },
  MemberEdit: { page: MemberEditPage, path: 'edit-member', permissions: ['member.manage'] },
  MemberPermissions: {
    page: MemberPermissionsPage,
    path: 'team/:memberId/permissions',
    permissions: ['permission.manage'],
  },
  Roles: { page: RolesPage, path: 'roles', permissions: ['permission.manage'] },
  RolePermissions: {
    page: RolePermissionsPage,
    path: 'roles/:role(manager|cashier|staff)',
    permissions: ['permission.manage'],
  },
  AuditLog: { page: AuditLogPage, path: 'audit-log', permissions: ['audit.view'] },
  Customer: { page: CustomerPage, path: 'customers/:customerId', permissions: ['customer.view'] },
  CustomerEdit: { page: CustomerEditPage, path: 'edit-customer', permissions: ['customer.edit'] },
  CashSession: {
    page: CashSessionPage,
    path: 'cash-drawers/:cashSessionId',
    permissions: ['cash_session.operate', 'journal.view'],
  },
  Journal: { page: JournalPage, path: 'journal', permissions: ['journal.view'] },
  OnlineBooking: {
    page: OnlineBookingPage,
    path: 'settings/online-booking',
    permissions: ['online_booking.manage'],
  },
  PaymentProvider: {
    page: PaymentProviderPage,
    path: 'settings/payment-provider',
    permissions: ['payment_provider.manage'],
  },
  LinkRefunds: { page: LinkRefundsPage, path: 'online-refunds', permissions: ['payment.refund'] },
  Overpayments: { page: OverpaymentsPage, path: 'overpayments', permissions: ['payment.refund'] },
  Import: { page: ImportPage, path: 'settings/import', permissions: ['data.import'] },
  Exports: { page: ExportsPage, path: 'settings/exports', permissions: ['data.export'] },
  Deletions: { page: DeletionsPage, path: 'settings/deletions' },
  OwnPin: { page: OwnPinPage, path: 'settings/pin' },
  Tills: { page: TillsPage, path: 'settings/tills', permissions: ['till.manage'] },
  TillEditor: { page: TillEditorPage, path: 'settings/till', permissions: ['till.manage'] },
  Locations: { page: LocationsPage, path: 'settings/locations', permissions: ['location.manage'] },
  LocationEditor: {
    page: LocationEditorPage,
    path: 'settings/location',
    permissions: ['location.manage'],
  },
  Activities: {
    page: ActivitiesPage,
    path: 'activities',
    permissions: ['catalog.manage', 'slot.manage'],
  },
  Activity: {
    page: ActivityPage,
    path: 'activities/:activityId',
    permissions: ['catalog.manage', 'slot.manage'],
  },
  ActivityEditor: {
    page: ActivityEditorPage,
    path: 'edit-activity',
    permissions: ['catalog.manage'],
  },
  TicketType: {
    page: TicketTypePage,
    path: 'activities/:activityId/price',
    permissions: ['catalog.manage'],
  },
  PriceRule: {
    page: PriceRulePage,
    path: 'activities/:activityId/price-rule',
    permissions: ['catalog.manage'],
  },
  PricePreview: {
    page: PricePreviewPage,
    path: 'activities/:activityId/prices',
    permissions: ['catalog.manage', 'slot.manage'],
  },
  OpeningRule: {
    page: OpeningRulePage,
    path: 'activities/:activityId/hours',
    permissions: ['slot.manage'],
  },
  PromoCodes: {
    page: PromoCodesPage,
    path: 'settings/promo-codes',
    permissions: ['catalog.manage'],
  },
  PromoCodeEditor: {
    page: PromoCodeEditorPage,
    path: 'settings/promo-code',
    permissions: ['catalog.manage'],
  },
  Closures: { page: ClosuresPage, path: 'closures', permissions: ['slot.close'] },
  NewClosure: { page: NewClosurePage, path: 'new-closure', permissions: ['slot.close'] },
  SlotRange: { page: SlotRangePage, path: 'close-sessions', permissions: ['slot.close'] },
  NewSlot: { page: NewSlotPage, path: 'new-session', permissions: ['slot.manage'] },
  Document: { page: DocumentPage, path: 'documents/:documentId', permissions: ['document.manage'] },
  DocumentEdit: { page: DocumentEditPage, path: 'draft', permissions: ['document.manage'] },
  DocumentSettings: {
    page: DocumentSettingsPage,
    path: 'settings/invoicing',
    permissions: ['document.manage'],
  },
  CancelSlot: {
    page: CancelSlotPage,
    path: 'sessions/:slotId/cancellation',
    permissions: ['slot.close'],
  },
  Slot: { page: SlotPage, path: 'sessions/:slotId', permissions: ['slot.view'] },
  Reservation: {
    page: ReservationPage,
    path: 'reservations/:reservationId',
    permissions: ['reservation.view'],
  },
  Product: {
    page: ProductPage,
    path: 'products/:productId',
    permissions: ['inventory.view', 'inventory.manage'],
  },
  ProductEdit: { page: ProductEditPage, path: 'product-editor', permissions: ['inventory.manage'] },
  Sale: { page: SalePage, path: 'sales/:saleId', permissions: ['sale.view'] },
  GiftCardSettings: {
    page: GiftCardSettingsPage,
    path: 'settings/gift-cards',
    permissions: ['catalog.manage'],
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
