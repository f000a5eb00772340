import { createLocation, createOrganization } from '../../test/support/venue';
import { getControl, scanWithKeyboard, storeTill } from '../support/device';
import { DEMO_DATE, test } from '../support/screenshots';

async function findGroup(app) {
  const { items } = await app.owner.get('/reservations', {
    locationId: app.park.id,
    date: DEMO_DATE,
  });
  return items.find((reservation) => reservation.isGroup);
}

/** Books on the castle's gardens, which have room for every run. */
async function bookGardens(app, date = DEMO_DATE) {
  const locationId = app.castle.id;
  const slot = (await app.owner.get('/slots', { locationId, date })).items.find(
    ({ admission }) => admission === 'open',
  );
  const activity = (await app.owner.get('/activities', { locationId })).items.find(
    ({ id }) => id === slot.activityId,
  );
  const [customer] = (await app.owner.get('/customers', { search: 'Hélène' })).items;
  const lines = activity.ticketTypes.map(({ id }) => ({ ticketTypeId: id, qty: 2 }));
  return app.owner.post('/reservations', { slotId: slot.id, customerId: customer.id, lines });
}

test('sign-in', async ({ app, page, context }, testInfo) => {
  await page.goto('/');
  await app.capture('sign-in');
  await app.fill('signIn.email', 'lea@');
  await app.press('signIn.sendCode');
  await app.capture('sign-in-email-error');
  await app.fill('signIn.email', `lea.${testInfo.project.name}@example.org`);
  await app.press('signIn.sendCode');
  await app.fill('signIn.code', '481');
  await app.capture('sign-in-code');
  await app.fill('signIn.code', '481000');
  await app.capture('sign-in-code-wrong');
  await context.setOffline(true);
  await app.capture('sign-in-offline');
  await context.setOffline(false);
  await app.openAs('manager', '/', null);
  await app.capture('sign-in-location');
});

test('today', async ({ app, page, context, viewport }) => {
  await app.openAs('manager');
  await app.capture('today');
  await app.press('common.chooseDate');
  await app.capture('today-date-picker');
  await app.press('common.close');
  await getControl(page, new RegExp(app.t('shell.switchLocation'))).click();
  await app.capture('today-locations');
  await app.press('common.close');
  await app.press('shell.account');
  await app.capture('account');
  await app.press('shell.signOut');
  await app.capture('sign-out');
  await app.press('common.close');
  await context.setOffline(true);
  await app.capture('today-offline');
  await context.setOffline(false);
  if (viewport.width < 1200) await app.press('shell.openMenu');
  await app.capture('drawer');
});

test('front desk of a guide', async ({ app, page }) => {
  const group = await findGroup(app);
  await app.openAs('staff');
  await app.capture('today-guide');
  await page.goto(`/sessions/${group.slotId}`);
  await app.capture('slot-guide');
  await page.goto(`/reservations/${group.id}`);
  await app.capture('reservation-guide');
});

test('today states', async ({ app, page }) => {
  await page.route('**/slots?*', () => {});
  await app.openAs('manager');
  await page.getByText(app.park.name).first().waitFor();
  await app.capture('today-loading', { isLoading: true });
  await page.route('**/slots?*', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await app.capture('today-error');
  await page.route('**/slots?*', (route) => route.fulfill({ json: { items: [] } }));
  await page.reload();
  await app.capture('today-no-sessions');
  const owner = await createOrganization();
  await createLocation(owner);
  await app.openAs(owner);
  await app.capture('today-no-activities');
  await page.goto('/reservations');
  await app.capture('reservations-empty');
  await page.goto('/customers');
  await app.capture('customers-empty');
});

test('slot', async ({ app }) => {
  await app.openAs('manager', `/sessions/${(await findGroup(app)).slotId}`);
  await app.capture('slot');
  await app.press('common.increase', 'button', { label: app.t('slots.capacity') });
  await app.capture('slot-capacity');
  await app.press('common.cancel');
  await app.press('reservations.checkIn.wholeGroup');
  await app.press('common.decrease', 'button', { label: 'School rate' });
  await app.capture('slot-group-check-in');
});

test('new booking', async ({ app, page }) => {
  await app.openAs('manager', '/new-booking');
  await app.capture('booking-session');
  await getControl(page, /Treetop course, 14:00/, 'radio').click();
  await page.getByLabel('Adult', { exact: true }).fill('22');
  await app.capture('booking-participants');
  await app.press('common.continue');
  await app.fill('booking.searchCustomer', 'Camille');
  await page
    .getByText(/^Camille \w/)
    .first()
    .waitFor();
  await app.capture('booking-customer');
  await app.press('booking.addCustomer', 'button', { name: 'Camille' });
  await app.fill('booking.email', 'camille@');
  await app.press('booking.confirm');
  await app.capture('booking-summary');
  await app.press('booking.changeCustomer');
  await app.fill('booking.searchCustomer', 'Camille');
  await page
    .getByText(/^Camille \w/)
    .first()
    .click();
  await app.press('booking.confirm');
  await app.capture('booking-override');
  await app.press('common.goBack');
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await app.press('common.back');
  await app.capture('booking-discard');
  await page.goto('/new-booking?date=2027-07-01');
  await app.capture('booking-no-sessions');
});

test('reservations', async ({ app, page }) => {
  await app.openAs('cashier', '/reservations');
  await app.capture('reservations');
  await app.fill('reservations.search', 'zzz');
  await app.capture('reservations-no-match');
});

test('reservation', async ({ app, page, context }) => {
  const tills = (await app.owner.get('/tills', { locationId: app.castle.id })).items;
  await storeTill(context, tills.find((till) => till.cashSession).id);
  const reservation = await bookGardens(app);
  await app.openAs('manager', `/reservations/${reservation.id}`, app.castle.id);
  await app.capture('reservation');
  for (const [key, name] of [
    ['reservations.move.action', 'move'],
    ['common.edit', 'quantities'],
    ['reservations.resend.action', 'resend'],
    ['reservations.actions', 'actions'],
  ]) {
    await app.press(key);
    await app.capture(`reservation-${name}`);
    await app.press('common.close');
  }
  await app.press('reservations.actions');
  await app.press('reservations.noShow.action');
  await app.capture('reservation-no-show');
  await app.press('common.close');
  await app.press('reservations.actions');
  await app.press('reservations.note.add');
  await app.fill('booking.note', 'One wheelchair user: open the side gate.');
  await app.capture('reservation-note');
  await app.press('common.save');
  await getControl(page, /^Adult/).click();
  await app.capture('reservation-ticket');
  await app.press('common.close');
  await page
    .getByText(app.t('audit.reservation.created'), { exact: true })
    .scrollIntoViewIfNeeded();
  await app.capture('reservation-history');

  await getControl(page, new RegExp(`^${app.t('checkIn.takePayment')}`)).click();
  await getControl(page, /50/, 'radio').click();
  await app.capture('checkout');
  await getControl(page, new RegExp(app.t('checkout.confirm.cash', { amount: '.*' }))).click();
  await app.capture('checkout-paid');
  await app.press('common.done');
  await app.press('reservations.actions');
  await app.press('reservations.cancel.action');
  await app.capture('reservation-cancel');
  await app.press('reservations.cancel.action');
  await page.getByText(app.t('reservations.cancel.done')).first().waitFor();
  await page.reload();
  await app.capture('reservation-cancelled');
});

test('check-in', async ({ app, page, context }) => {
  const { tickets } = await bookGardens(app);
  const [tomorrowTicket] = (await bookGardens(app, '2027-07-11')).tickets;
  const cancelled = await bookGardens(app);
  await app.owner.post(`/reservations/${cancelled.id}/cancel`, { version: cancelled.version });
  const [parkTicket] = (await app.owner.get(`/reservations/${(await findGroup(app)).id}`)).tickets;
  await app.openAs('cashier', '/check-in', app.castle.id);
  await app.capture('check-in-permission');
  await context.grantPermissions(['camera']);
  await page.reload();
  await app.capture('check-in-camera');
  for (const [code, name] of [
    [cancelled.tickets[0].code, 'cancelled'],
    [parkTicket.code, 'wrong-location'],
    [tickets[0].code, 'valid'],
    [tickets[0].code.toLowerCase(), 'already-used'],
    [tomorrowTicket.code, 'wrong-day'],
    ['BCDEF', 'unknown'],
  ]) {
    await scanWithKeyboard(page, code);
    await app.capture(`check-in-${name}`);
  }
  await context.setOffline(true);
  await scanWithKeyboard(page, tickets[1].code);
  await app.capture('check-in-offline');
  await context.setOffline(false);
  await app.press('checkIn.next');
  await app.press('checkIn.modes.manual', 'tab');
  await app.capture('check-in-manual');
});

test('customers', async ({ app, page }) => {
  await app.openAs('cashier', '/customers');
  await app.capture('customers');
  await app.fill('booking.searchCustomer', 'zzz');
  await page.getByText(app.t('common.nothingMatches')).waitFor();
  await app.capture('customers-no-match');
  await app.fill('booking.searchCustomer', 'moulin');
  await getControl(page, /École Jean Moulin/).click();
  await app.capture('customer');
  await app.press('common.edit');
  await app.capture('customer-edit');
  await page.goto('/edit-customer');
  await app.fill('booking.phone', '+33 6 39 98 12 34');
  await app.capture('customer-duplicate');
  await app.fill('booking.phone', '06');
  await app.press('common.save');
  await app.capture('customer-errors');
});
