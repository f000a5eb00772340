import { expect } from '@playwright/test';

import type { StackParams } from '../../src/constants/routes';
import {
  DEMO_DATE,
  findSeriousViolations,
  SCREENSHOT_DIRECTORY,
  test,
} from '../support/screenshots';

/** `{collection}` stands for the id of the first record of that API collection. */
const PATHS: Record<keyof StackParams, string> = {
  Today: '',
  Reservations: 'reservations',
  CheckIn: 'check-in',
  Till: 'till',
  CashDrawers: 'cash-drawers',
  Sales: 'sales',
  GiftCards: 'gift-cards',
  Schedule: 'schedule',
  Customers: 'customers',
  Documents: 'documents',
  Inventory: 'inventory',
  Dashboard: 'dashboard',
  Settings: 'settings',
  Organization: 'settings/organization',
  Team: 'team',
  Member: 'team/{members}',
  MemberEditor: 'edit-member?memberId={members}',
  MemberPermissions: 'team/{members}/permissions',
  Roles: 'roles',
  RolePermissions: 'roles/cashier',
  AuditLog: 'audit-log',
  Customer: 'customers/{customers}',
  CustomerEditor: 'edit-customer?customerId={customers}',
  CashSession: 'cash-drawers/{cash-sessions}',
  Journal: 'journal',
  OnlineBooking: 'settings/online-booking',
  PaymentProvider: 'settings/payment-provider',
  LinkRefunds: 'online-refunds',
  Overpayments: 'overpayments',
  Imports: 'settings/import',
  Exports: 'settings/exports',
  Deletions: 'settings/deletions',
  OwnPin: 'settings/pin',
  Tills: 'settings/tills',
  TillEditor: 'settings/till?tillId={tills}',
  Locations: 'settings/locations',
  LocationEditor: 'settings/location',
  Activities: 'activities',
  Activity: 'activities/{activities}',
  ActivityEditor: 'edit-activity?activityId={activities}',
  TicketType: 'activities/{activities}/price',
  PriceRule: 'activities/{activities}/price-rule',
  PricePreview: 'activities/{activities}/prices',
  PromoCodes: 'settings/promo-codes',
  PromoCodeEditor: 'settings/promo-code?promoCodeId={promo-codes}',
  CancelSlot: 'sessions/{slots}/cancellation',
  OpeningRule: 'activities/{activities}/hours',
  Closures: 'closures',
  NewClosure: 'new-closure',
  SlotRange: 'close-sessions',
  NewSlot: 'new-session',
  Document: 'documents/{documents}',
  DocumentEditor: 'draft',
  DocumentSettings: 'settings/invoicing',
  Slot: 'sessions/{slots}',
  Reservation: 'reservations/{reservations}',
  Product: 'products/{products}',
  ProductEditor: 'product-editor?productId={products}',
  Sale: 'sales/{sales}',
  GiftCardSettings: 'settings/gift-cards',
  NewBooking: 'new-booking',
};

/** No screen opens without these. */
const STARTUP_PATHS = ['/me', '/locations', '/health'];
const SETTLE_MS = 300;

async function resolvePath(app, template) {
  const collection = /{(.+)}/.exec(template)?.[1];
  if (!collection) return `/${template}`;
  const parameters = {
    locationId: collection === 'customers' ? undefined : app.park.id,
    date: collection === 'slots' ? DEMO_DATE : undefined,
  };
  const { items } = await app.owner.get(`/${collection}`, parameters);
  return `/${template.replace(/{.+}/, items[0].id)}`;
}

for (const [name, template] of Object.entries(PATHS)) {
  test(`states of ${name}`, async ({ app, page, context }) => {
    async function captureState(state) {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `${SCREENSHOT_DIRECTORY}/phone/state-${state}-${name}.png`,
        animations: 'disabled',
      });
      // The states are built from the same components on every route, so one route is audited.
      if (name === 'Today') expect.soft(await findSeriousViolations(page), state).toEqual([]);
    }
    let failRequests;
    const failure = new Promise((resolve) => (failRequests = resolve));
    let liveSocket;
    await page.routeWebSocket('**/live', (socket) => (liveSocket = socket));
    await page.route(
      ({ origin, pathname }) =>
        origin === process.env.TEST_API_URL && !STARTUP_PATHS.includes(pathname),
      (route) => failure.then(() => route.fulfill({ status: 500 })),
    );

    await app.openAs(app.owner, await resolvePath(app, template));
    await page.getByRole('heading').first().waitFor();
    await captureState('loading');

    failRequests();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureState('error');

    await page.unrouteAll();
    liveSocket.send(JSON.stringify({ type: 'refetch', changes: [] }));
    await expect(page.getByText(app.t('network.loadFailed'))).toHaveCount(0);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await context.setOffline(true);
    await page.getByText(app.t('network.offlineTitle')).last().waitFor();
    await captureState('offline');
  });
}
