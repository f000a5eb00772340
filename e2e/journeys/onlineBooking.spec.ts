import { expect, test } from '@playwright/test';
import { gzipSync } from 'node:zlib';

import { generateEmail, waitForMail } from '../../test/support/mail';
import { enableOnlineBooking, enableTestProvider } from '../../test/support/onlineBooking';
import { createMember, createReservation, createVenue } from '../../test/support/venue';
import { getControl, openDevice } from '../support/device';
import { findSeriousViolations } from '../support/screenshots';
import { openWebsite, payAtProvider } from '../support/website';

let venue;
let email;

test.use({ timezoneId: 'Pacific/Chatham' });

test.beforeEach(async ({ page }) => {
  venue = await createVenue();
  email = generateEmail();
  await enableTestProvider(venue);
  const { snippet } = await enableOnlineBooking(venue, { termsUrl: 'https://example.org/terms' });
  await openWebsite(page, snippet);
});

async function expectAccessibleHeading(page, name) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect(await findSeriousViolations(page)).toEqual([]);
}

async function fillContact(page, name = 'Zoé Martin') {
  await page.getByLabel('Full name').fill(name);
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('checkbox').check();
}

async function reachDetails(page, adultCount = 2) {
  await getControl(page, /Treetop course/).click();
  await getControl(page, /^14:00/).click();
  await getControl(page, 'More: Adult').click({ clickCount: adultCount });
  await getControl(page, 'Continue').click();
  await fillContact(page);
}

test('a visitor books and pays on another origin without cookies', async ({ page, browser }) => {
  const office = await openDevice(browser, venue.owner);
  await expect(office.getByText('10 left')).toBeVisible();
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await expectAccessibleHeading(page, 'Choose your activity');
  await getControl(page, /Treetop course/).click();
  await expectAccessibleHeading(page, 'Choose a date');
  await getControl(page, /^14:00/).click();
  await getControl(page, 'More: Adult').click();
  await getControl(page, 'More: Child').click();
  await expectAccessibleHeading(page, 'Who is coming?');
  await getControl(page, 'Continue').click();
  await getControl(page, 'Continue').click();
  await expect(page.getByLabel('Full name')).toBeFocused();
  await expectAccessibleHeading(page, 'Your details');
  await fillContact(page);
  await getControl(page, 'Continue').click();
  await expectAccessibleHeading(page, 'Payment');
  await expect(office.getByText('8 left')).toBeVisible({ timeout: 5000 });

  await payAtProvider(page, 'Decline');
  await expect(page.getByRole('alert')).toContainText('The payment did not go through');
  const paymentTab = await payAtProvider(page);

  await expectAccessibleHeading(page, 'Your booking is confirmed');
  await expectAccessibleHeading(paymentTab, 'Your booking is confirmed');
  expect((await waitForMail(email, /^Your tickets/)).attachmentNames).toHaveLength(2);
  expect([...origins]).toEqual([process.env.TEST_API_URL]);
  expect(await page.context().cookies()).toEqual([]);
});

test('a closed slot refuses the widget and shows on a second device (acceptance check 2)', async ({
  page,
  browser,
}) => {
  const path = `/sessions/${venue.slot.id}`;
  const manager = await openDevice(browser, await createMember(venue, 'manager'), { path });
  const desk = await openDevice(browser, await createMember(venue, 'cashier'));
  await expect(desk.getByText('10 left')).toBeVisible();
  await reachDetails(page);

  await getControl(manager, 'Open for booking', 'switch').click();

  await expect(desk.getByText('Closed', { exact: true })).toBeVisible({ timeout: 5000 });
  await getControl(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('This time has just been closed');
  await expect(getControl(page, '14:00 Closed')).toBeDisabled();
});

test('places taken meanwhile keep what was typed', async ({ page }) => {
  await reachDetails(page);
  await createReservation(venue, { adultCount: 9 });

  await getControl(page, 'Continue').click();

  await expect(page.getByRole('alert')).toContainText('only 1 left');
  await getControl(page, 'Fewer: Adult').click();
  await getControl(page, 'Continue').click();
  await expect(page.getByLabel('E-mail')).toHaveValue(email);
});

test('a retry after a lost response books once', async ({ page }) => {
  await reachDetails(page);
  await page.route('**/bookings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getControl(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await getControl(page, 'Continue').click();

  await expect(page.getByRole('link', { name: 'Pay €50.00' })).toBeVisible();
  expect((await venue.owner.get(`/slots/${venue.slot.id}`)).bookedCount).toBe(2);
});

test('going back from the payment frees the places', async ({ page }) => {
  await reachDetails(page);
  await getControl(page, 'Continue').click();
  await page.getByRole('link', { name: 'Pay €50.00' }).waitFor();

  await getControl(page, 'Back').click();

  await expect(page.getByLabel('E-mail')).toHaveValue(email);
  expect((await venue.owner.get(`/slots/${venue.slot.id}`)).bookedCount).toBe(0);
});

test('a gift card bought online pays for a booking', async ({ page }) => {
  await getControl(page, /Give a gift card/).click();
  await page.getByLabel('For (optional)').fill('<img src=x> Léo');
  await expect(page.getByText('<img src=x> Léo')).toBeVisible();
  await getControl(page, 'Continue').click();
  await fillContact(page);
  await getControl(page, 'Continue').click();
  await payAtProvider(page);
  await expectAccessibleHeading(page, 'Your gift card is ready');
  const code = await page.getByText(/^\w{5} \w{5} \w{5}$/).innerText();
  await getControl(page, 'Done').click();
  await reachDetails(page);
  await getControl(page, 'Continue').click();

  await page.getByText('Use a gift card').click();
  await page.getByLabel('Gift card code').fill(code);
  await getControl(page, 'Apply').click();

  await expect(page.getByRole('heading', { name: 'Your booking is confirmed' })).toBeVisible();
});

test('the keyboard alone reaches the participants', async ({ page }) => {
  const pressKeys = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await getControl(page, /Treetop course/).waitFor();
  await pressKeys('Tab', 'Enter');
  await expect(page.getByRole('heading', { name: 'Choose a date' })).toBeFocused();
  await getControl(page, /^14:00/).waitFor();

  // The next month, the calendar's one tab stop, then the time.
  await pressKeys('Tab', 'Tab', 'Tab', 'Enter');

  await expect(page.getByRole('heading', { name: 'Who is coming?' })).toBeFocused();
});

test('the widget weighs at most 30 KB gzipped', async ({ request }) => {
  const response = await request.get(`${process.env.TEST_API_URL}/widget.js`);

  expect(response.headers()['content-encoding']).toBe('gzip');
  expect(gzipSync(await response.body()).length).toBeLessThanOrEqual(30_000);
});

test('a promo code used up before booking is refused, and can be removed', async ({ page }) => {
  const terms = { code: 'LAST', percent: '10', maxUseCount: 1 };
  await venue.owner.post('/promo-codes', { locationId: venue.location.id, ...terms });
  await openWebsite(page, (await enableOnlineBooking(venue)).snippet);
  await reachDetails(page);
  await page.getByText('Add a promo code').click();
  await page.getByLabel('Promo code', { exact: true }).fill('last');
  await getControl(page, 'Apply').click();
  await expect(page.getByText('−€5.00')).toBeVisible();
  await venue.owner.post('/reservations', {
    slotId: venue.slot.id,
    customerId: (await venue.owner.post('/customers', { name: 'Noah Fabre' })).id,
    lines: [{ ticketTypeId: venue.adult.id, qty: 1 }],
    promoCode: 'LAST',
  });

  await getControl(page, 'Continue').click();
  await expect(page.getByText('This code has no uses left.')).toBeVisible();
  await getControl(page, 'Remove the code').click();
  await getControl(page, 'Continue').click();

  await expect(page.getByRole('link', { name: /^Pay.*50\.00/ })).toBeVisible();
});
