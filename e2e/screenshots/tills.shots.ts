import { createOpenTill, createPinMember, createTill } from '../../test/support/tills';
import { createMember, createVenue } from '../../test/support/venue';
import { getControl } from '../support/device';
import { DEMO_DATE, test } from '../support/screenshots';

async function enterPin(app, page, pin, submitKey) {
  for (const digit of pin) await getControl(page, digit).click();
  if (submitKey) await app.press(submitKey);
}

async function getSessionPath(app, status) {
  const { items } = await app.owner.get('/cash-sessions', { locationId: app.park.id, status });
  return `/cash-drawers/${items[0].id}`;
}

/** Lockouts and closings change their venue, so each run gets its own. */
async function createStaffedVenue() {
  const venue = await createVenue();
  const staff = await Promise.all([
    createPinMember(venue, 'cashier', 'Sofia Duarte'),
    createPinMember(venue, 'manager', 'Léa Morvan'),
    createPinMember(venue, 'cashier', 'Hugo Bernard'),
    createMember(venue, 'cashier', 'Théo Nguyen'),
  ]);
  return { venue, cashier: staff[0], memberIds: staff.map(({ member }) => member.id) };
}

test('PIN pad', async ({ app, page, context }) => {
  const { venue, cashier, memberIds } = await createStaffedVenue();
  await createTill(venue, { memberIds });
  await createOpenTill(venue, { name: 'Shop' });
  await app.openAs(cashier, '/till');
  await app.capture('till-choose');
  await getControl(page, /Front till/).click();
  await app.capture('till-open-drawer');
  await app.press('pin.lock.action');
  await getControl(page, 'Sofia Duarte', 'radio').click();
  await enterPin(app, page, '482');
  await app.capture('pin-pad');
  await page.keyboard.type('7\n');
  await app.press('tills.menu');
  await app.capture('till-menu');
  await getControl(page, new RegExp(app.t('tills.leave.action'))).click();
  await app.capture('till-leave');
  await app.press('common.goBack');
  await app.press('pin.lock.action');
  await getControl(page, 'Hugo Bernard', 'radio').click();
  await enterPin(app, page, '0000', 'pin.pad.unlock');
  await app.capture('pin-pad-wrong');
  for (let index = 0; index < 4; index += 1) await enterPin(app, page, '0000', 'pin.pad.unlock');
  await app.capture('pin-pad-lockout');
  await context.setOffline(true);
  await app.capture('pin-pad-offline');
});

test('approval by PIN', async ({ app, page }) => {
  const { items } = await app.owner.get('/slots', { locationId: app.park.id, date: DEMO_DATE });
  await app.openAs('cashier', `/new-booking?slotId=${items.at(-1).id}`);
  await page.getByLabel('Adult', { exact: true }).fill('30');
  await app.press('common.continue');
  await app.fill('booking.searchCustomer', 'Hélène');
  await getControl(page, /^Hélène/).click();
  await app.press('booking.confirm');
  await getControl(page, app.t('pin.approval.ask')).waitFor();
  await app.capture('approval-refusal');
  await app.press('pin.approval.ask');
  await getControl(page, 'Léa Morvan', 'radio').click();
  await enterPin(app, page, '2222');
  await app.capture('approval-pin');
});

test('till settings', async ({ app, page }) => {
  await app.openAs('manager', '/settings/tills');
  await app.capture('settings-tills');
  await getControl(page, /Welcome desk/).click();
  await app.capture('settings-till');
  await page.getByText(app.t('tills.editor.active')).scrollIntoViewIfNeeded();
  await app.capture('settings-till-printer');
  await page.goto('/settings/pin');
  await app.capture('settings-pin');
  await app.press('pin.change');
  await app.capture('settings-pin-change');
});

test('cash drawers', async ({ app, page }) => {
  await app.openAs('manager', '/cash-drawers');
  await app.capture('cash-drawers');
  await page.goto(await getSessionPath(app, 'open'));
  await app.capture('cash-drawer');
  await app.press('drawers.movement.action');
  await app.capture('cash-drawer-movement');
  await app.press('drawers.movement.out.confirm');
  await app.capture('cash-drawer-movement-errors');
  await app.press('common.close');
  await app.press('drawers.close.action');
  await app.capture('cash-drawer-close');
  await app.fill('drawers.counted', '150');
  await app.capture('cash-drawer-variance');
  await app.press('drawers.close.countCoins', 'switch');
  await page.getByLabel(/^(€20|20\s€)$/).fill('7');
  await app.capture('cash-drawer-count');
});

test('Z report and journal', async ({ app, page }) => {
  await app.openAs('manager', await getSessionPath(app, 'closed'));
  await app.capture('z-report');
  await page.getByText(app.t('drawers.report.byDay')).scrollIntoViewIfNeeded();
  await app.capture('z-report-vat');
  await page.goto('/journal');
  await app.capture('journal');
});

test('cash drawers of a new venue', async ({ app, page }) => {
  await app.openAs((await createVenue()).owner, '/cash-drawers');
  await app.capture('cash-drawers-empty');
  await page.goto('/journal');
  await app.capture('journal-empty');
});
