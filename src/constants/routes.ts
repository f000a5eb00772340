/** The top-level screens, listed in the drawer. */
export type SectionParams = {
  Today: undefined;
  Reservations: undefined;
  CheckIn: undefined;
  Sales: undefined;
  GiftCards: undefined;
  Till: undefined;
  CashDrawers: undefined;
  Inventory: undefined;
  Schedule: undefined;
  Customers: undefined;
  Documents: undefined;
  Dashboard: undefined;
  Settings: undefined;
};

/** The screens that are pushed above a section. */
export type DetailParams = {
  Document: { documentId: string };
  DocumentEditor:
    { documentId?: string; type?: 'quote' | 'purchase_order' | 'invoice' } | undefined;
  DocumentSettings: undefined;
  Organization: undefined;
  Team: undefined;
  Member: { memberId: string };
  MemberEditor: { memberId?: string } | undefined;
  MemberPermissions: { memberId: string };
  Roles: undefined;
  RolePermissions: { role: 'manager' | 'cashier' | 'staff' };
  AuditLog: { memberId?: string } | undefined;
  Customer: { customerId: string };
  CustomerEditor: { customerId?: string } | undefined;
  CashSession: { cashSessionId: string };
  Journal: undefined;
  OnlineBooking: undefined;
  PaymentProvider: undefined;
  LinkRefunds: undefined;
  Overpayments: undefined;
  OwnPin: undefined;
  Exports: undefined;
  Imports: undefined;
  Deletions: undefined;
  Tills: undefined;
  TillEditor: { tillId?: string } | undefined;
  Locations: undefined;
  LocationEditor: { locationId?: string } | undefined;
  Activities: undefined;
  Activity: { activityId: string };
  ActivityEditor: { activityId?: string } | undefined;
  TicketType: { activityId: string; ticketTypeId?: string };
  PriceRule: { activityId: string; ruleIndex?: string };
  PricePreview: { activityId: string };
  OpeningRule: { activityId: string; ruleId?: string };
  PromoCodes: undefined;
  PromoCodeEditor: { promoCodeId?: string } | undefined;
  Closures: undefined;
  NewClosure: undefined;
  SlotRange: { date?: string } | undefined;
  NewSlot: { date?: string } | undefined;
  Slot: { slotId: string };
  CancelSlot: { slotId: string };
  Reservation: { reservationId: string };
  Sale: { saleId: string };
  GiftCardSettings: undefined;
  Product: { productId: string };
  ProductEditor: { productId?: string; barcode?: string } | undefined;
  NewBooking: { date?: string; slotId?: string; customerId?: string } | undefined;
};

export type StackParams = SectionParams & DetailParams;
