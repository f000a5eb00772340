import type { DetailParams, SectionParams } from '@/constants/routes';

import { ActivitiesPage } from './(staff)/activities/page';
import { ActivityPage } from './(staff)/activity/page';
import { ActivityEditorPage } from './(staff)/activity-editor/page';
import { AuditLogPage } from './(staff)/audit-log/page';
import { CancelSlotPage } from './(staff)/cancel-slot/page';
import { CashSessionPage } from './(staff)/cash-session/page';
import { ClosuresPage } from './(staff)/closures/page';
import { CustomerPage } from './(staff)/customer/page';
import { CustomerEditorPage } from './(staff)/customer-editor/page';
import { DeletionsPage } from './(staff)/deletions/page';
import { DocumentPage } from './(staff)/document/page';
import { DocumentEditorPage } from './(staff)/document-editor/page';
import { DocumentSettingsPage } from './(staff)/document-settings/page';
import { ExportsPage } from './(staff)/exports/page';
import { GiftCardSettingsPage } from './(staff)/gift-card-settings/page';
import { ImportsPage } from './(staff)/imports/page';
import { JournalPage } from './(staff)/journal/page';
import { LinkRefundsPage } from './(staff)/link-refunds/page';
import { LocationEditorPage } from './(staff)/location-editor/page';
import { LocationsPage } from './(staff)/locations/page';
import { MemberPage } from './(staff)/member/page';
import { MemberEditorPage } from './(staff)/member-editor/page';
import { MemberPermissionsPage } from './(staff)/member-permissions/page';
import { NewBookingPage } from './(staff)/new-booking/page';
import { NewClosurePage } from './(staff)/new-closure/page';
import { NewSlotPage } from './(staff)/new-slot/page';
import { OnlineBookingPage } from './(staff)/online-booking/page';
import { OpeningRulePage } from './(staff)/opening-rule/page';
import { OrganizationPage } from './(staff)/organization/page';
import { OverpaymentsPage } from './(staff)/overpayments/page';
import { OwnPinPage } from './(staff)/own-pin/page';
import { PaymentProviderPage } from './(staff)/payment-provider/page';
import { PricePreviewPage } from './(staff)/price-preview/page';
import { PriceRulePage } from './(staff)/price-rule/page';
import { ProductPage } from './(staff)/product/page';
import { ProductEditorPage } from './(staff)/product-editor/page';
import { PromoCodeEditorPage } from './(staff)/promo-code-editor/page';
import { PromoCodesPage } from './(staff)/promo-codes/page';
import { ReservationPage } from './(staff)/reservation/page';
import { RolePermissionsPage } from './(staff)/role-permissions/page';
import { RolesPage } from './(staff)/roles/page';
import { SalePage } from './(staff)/sale/page';
import { SlotPage } from './(staff)/slot/page';
import { SlotRangePage } from './(staff)/slot-range/page';
import { TeamPage } from './(staff)/team/page';
import { TicketTypePage } from './(staff)/ticket-type/page';
import { TillEditorPage } from './(staff)/till-editor/page';
import { TillsPage } from './(staff)/tills/page';
import type { ScreenDefinition } from './screenDefinition';

type DetailDefinition<Name extends keyof DetailParams> = ScreenDefinition<Name> & {
  /** The section that the drawer marks while this screen is open. */
  section: keyof SectionParams;
};

export const DETAILS: { [Name in keyof DetailParams]: DetailDefinition<Name> } = {
  Organization: {
    page: OrganizationPage,
    section: 'Settings',
    path: 'settings/organization',
    permissions: ['organization.manage'],
  },
  Team: {
    page: TeamPage,
    section: 'Settings',
    path: 'team',
    permissions: ['member.manage', 'permission.manage'],
  },
  Member: {
    page: MemberPage,
    section: 'Settings',
    path: 'team/:memberId',
    permissions: ['member.manage', 'permission.manage'],
  },
  MemberEditor: {
    page: MemberEditorPage,
    section: 'Settings',
    path: 'edit-member',
    permissions: ['member.manage'],
  },
  MemberPermissions: {
    page: MemberPermissionsPage,
    section: 'Settings',
    path: 'team/:memberId/permissions',
    permissions: ['permission.manage'],
  },
  Roles: {
    page: RolesPage,
    section: 'Settings',
    path: 'roles',
    permissions: ['permission.manage'],
  },
  RolePermissions: {
    page: RolePermissionsPage,
    section: 'Settings',
    path: 'roles/:role(manager|cashier|staff)',
    permissions: ['permission.manage'],
  },
  AuditLog: {
    page: AuditLogPage,
    section: 'Settings',
    path: 'audit-log',
    permissions: ['audit.view'],
  },
  Customer: {
    page: CustomerPage,
    section: 'Customers',
    path: 'customers/:customerId',
    permissions: ['customer.view'],
  },
  CustomerEditor: {
    page: CustomerEditorPage,
    section: 'Customers',
    path: 'edit-customer',
    permissions: ['customer.edit'],
  },
  CashSession: {
    page: CashSessionPage,
    section: 'CashDrawers',
    path: 'cash-drawers/:cashSessionId',
    permissions: ['cash_session.operate', 'journal.view'],
  },
  Journal: {
    page: JournalPage,
    section: 'CashDrawers',
    path: 'journal',
    permissions: ['journal.view'],
  },
  OnlineBooking: {
    page: OnlineBookingPage,
    section: 'Settings',
    path: 'settings/online-booking',
    permissions: ['online_booking.manage'],
  },
  PaymentProvider: {
    page: PaymentProviderPage,
    section: 'Settings',
    path: 'settings/payment-provider',
    permissions: ['payment_provider.manage'],
  },
  LinkRefunds: {
    page: LinkRefundsPage,
    section: 'Settings',
    path: 'online-refunds',
    permissions: ['payment.refund'],
  },
  Overpayments: {
    page: OverpaymentsPage,
    section: 'Settings',
    path: 'overpayments',
    permissions: ['payment.refund'],
  },
  Imports: {
    page: ImportsPage,
    section: 'Settings',
    path: 'settings/import',
    permissions: ['data.import'],
  },
  Exports: {
    page: ExportsPage,
    section: 'Settings',
    path: 'settings/exports',
    permissions: ['data.export'],
  },
  Deletions: { page: DeletionsPage, section: 'Settings', path: 'settings/deletions' },
  OwnPin: { page: OwnPinPage, section: 'Settings', path: 'settings/pin' },
  Tills: {
    page: TillsPage,
    section: 'Settings',
    path: 'settings/tills',
    permissions: ['till.manage'],
  },
  TillEditor: {
    page: TillEditorPage,
    section: 'Settings',
    path: 'settings/till',
    permissions: ['till.manage'],
  },
  Locations: {
    page: LocationsPage,
    section: 'Settings',
    path: 'settings/locations',
    permissions: ['location.manage'],
  },
  LocationEditor: {
    page: LocationEditorPage,
    section: 'Settings',
    path: 'settings/location',
    permissions: ['location.manage'],
  },
  Activities: {
    page: ActivitiesPage,
    section: 'Settings',
    path: 'activities',
    permissions: ['catalog.manage', 'slot.manage'],
  },
  Activity: {
    page: ActivityPage,
    section: 'Settings',
    path: 'activities/:activityId',
    permissions: ['catalog.manage', 'slot.manage'],
  },
  ActivityEditor: {
    page: ActivityEditorPage,
    section: 'Settings',
    path: 'edit-activity',
    permissions: ['catalog.manage'],
  },
  TicketType: {
    page: TicketTypePage,
    section: 'Settings',
    path: 'activities/:activityId/price',
    permissions: ['catalog.manage'],
  },
  PriceRule: {
    page: PriceRulePage,
    section: 'Settings',
    path: 'activities/:activityId/price-rule',
    permissions: ['catalog.manage'],
  },
  PricePreview: {
    page: PricePreviewPage,
    section: 'Settings',
    path: 'activities/:activityId/prices',
    permissions: ['catalog.manage', 'slot.manage'],
  },
  OpeningRule: {
    page: OpeningRulePage,
    section: 'Settings',
    path: 'activities/:activityId/hours',
    permissions: ['slot.manage'],
  },
  PromoCodes: {
    page: PromoCodesPage,
    section: 'Settings',
    path: 'settings/promo-codes',
    permissions: ['catalog.manage'],
  },
  PromoCodeEditor: {
    page: PromoCodeEditorPage,
    section: 'Settings',
    path: 'settings/promo-code',
    permissions: ['catalog.manage'],
  },
  Closures: {
    page: ClosuresPage,
    section: 'Settings',
    path: 'closures',
    permissions: ['slot.close'],
  },
  NewClosure: {
    page: NewClosurePage,
    section: 'Settings',
    path: 'new-closure',
    permissions: ['slot.close'],
  },
  SlotRange: {
    page: SlotRangePage,
    section: 'Today',
    path: 'close-sessions',
    permissions: ['slot.close'],
  },
  NewSlot: {
    page: NewSlotPage,
    section: 'Today',
    path: 'new-session',
    permissions: ['slot.manage'],
  },
  Document: {
    page: DocumentPage,
    section: 'Documents',
    path: 'documents/:documentId',
    permissions: ['document.manage'],
  },
  DocumentEditor: {
    page: DocumentEditorPage,
    section: 'Documents',
    path: 'draft',
    permissions: ['document.manage'],
  },
  DocumentSettings: {
    page: DocumentSettingsPage,
    section: 'Settings',
    path: 'settings/invoicing',
    permissions: ['document.manage'],
  },
  CancelSlot: {
    page: CancelSlotPage,
    section: 'Today',
    path: 'sessions/:slotId/cancellation',
    permissions: ['slot.close'],
  },
  Slot: { page: SlotPage, section: 'Today', path: 'sessions/:slotId', permissions: ['slot.view'] },
  Reservation: {
    page: ReservationPage,
    section: 'Reservations',
    path: 'reservations/:reservationId',
    permissions: ['reservation.view'],
  },
  Product: {
    page: ProductPage,
    section: 'Inventory',
    path: 'products/:productId',
    permissions: ['inventory.view', 'inventory.manage'],
  },
  ProductEditor: {
    page: ProductEditorPage,
    section: 'Inventory',
    path: 'product-editor',
    permissions: ['inventory.manage'],
  },
  Sale: { page: SalePage, section: 'Sales', path: 'sales/:saleId', permissions: ['sale.view'] },
  GiftCardSettings: {
    page: GiftCardSettingsPage,
    section: 'Settings',
    path: 'settings/gift-cards',
    permissions: ['catalog.manage'],
  },
  NewBooking: {
    page: NewBookingPage,
    section: 'Reservations',
    path: 'new-booking',
    permissions: ['reservation.create'],
  },
};
