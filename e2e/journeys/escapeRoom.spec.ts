// A team books an escape room on its website. Each test is a step that continues the previous one.
import { expect, test } from '@playwright/test';

import { createEscapeRoom } from '../../test/support/escapeRoom';
import { generateEmail } from '../../test/support/mail';
import { enableOnlineBooking } from '../../test/support/onlineBooking';
import { buildPriceRule, setPriceRules } from '../../test/support/pricing';
import { getControl } from '../support/device';
import { findSeriousViolations } from '../support/screenshots';
import { openMail, openWebsite, payAtProvider } from '../support/website';

test.describe.configure({ mode: 'serial' });

const email = generateEmail();

let room;
let snippet;
let page;

/** Games at 14:00 and 18:00. From 4 players each pays 25.00, or 28.00 in the evening. */
test.beforeAll(async ({ browser }) => {
  room = await createEscapeRoom([14, 18], { isPrivate: true, minPartySize: 2 });
  await setPriceRules(
    room,
    buildPriceRule('Evening', room.adult, { 4: 2800 }, { startTime: '17:00', endTime: '23:00' }),
    buildPriceRule('Large teams', room.adult, { 4: 2500 }),
  );
  await room.owner.patch(`/locations/${room.location.id}`, { version: 1, phone: '05 36 49 12 34' });
  ({ snippet } = await enableOnlineBooking(room, {
    deposit: { percent: 30 },
    moveCutoffHours: 2,
    cancelCutoffHours: 2,
  }));
  page = await (await browser.newContext()).newPage();
  await openWebsite(page, snippet);
});

test.afterAll(() => page.context().close());

function getAmountRow(label) {
  return page.locator('p.amount', { hasText: label });
}

test('one player is too few', async () => {
  await getControl(page, /The Vault/).click();
  await getControl(page, /^14:00/).click();

  await getControl(page, 'More: Player').click();

  await expect(page.getByText('1 ticket')).toBeVisible();
  await expect(getControl(page, 'Continue')).toBeDisabled();
});

test('four players see their price, the deposit and the rest before they book', async () => {
  await getControl(page, 'More: Player').click({ clickCount: 3 });

  await getControl(page, 'Continue').click();

  await expect(getAmountRow('Total')).toContainText('€100.00');
  await expect(getAmountRow('Deposit to pay now')).toContainText('€30.00');
  await expect(getAmountRow('To pay on site')).toContainText('€70.00');
});

test('the deposit confirms the booking', async () => {
  await page.getByLabel('Full name').fill('Zoé Martin');
  await page.getByLabel('E-mail').fill(email);
  await getControl(page, 'Continue').click();

  await payAtProvider(page);

  await expect(page.getByRole('heading', { name: 'Your booking is confirmed' })).toBeVisible();
  await expect(getAmountRow('Paid')).toContainText('€30.00');
});

test('another visitor finds the game taken, and the venue’s phone', async ({ page: otherPage }) => {
  await openWebsite(otherPage, snippet);

  await getControl(otherPage, /The Vault/).click();

  await expect(getControl(otherPage, /^14:00/)).toBeDisabled();
  await expect(getControl(otherPage, '05 36 49 12 34', 'link')).toHaveAttribute(
    'href',
    'tel:0536491234',
  );
});

test('from its e-mail, the team moves to the evening after seeing the difference', async () => {
  await openMail(page, email, /^Your tickets/);
  await getControl(page, 'Manage my booking', 'link').click();
  await getControl(page, /^Change the date or time/).click();
  await getControl(page, /^18:00/).click();
  await expect(page.getByText('This time costs €12.00 more.')).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);

  await getControl(page, 'Move my booking').click();

  await expect(page.getByRole('heading', { name: 'Your booking has been moved' })).toBeVisible();
  await expect(getAmountRow('To pay on site')).toContainText('€82.00');
});

test('the team cancels, and the venue finds the deposit among its refunds', async () => {
  await getControl(page, /^Cancel the booking/).click();
  await expect(getAmountRow('To be refunded to you')).toContainText('€30.00');

  await getControl(page, 'Cancel my booking').click();

  await expect(page.getByRole('heading', { name: 'This booking is cancelled' })).toBeVisible();
  const { items } = await room.owner.get('/link-refunds', { locationId: room.location.id });
  expect(items).toMatchObject([{ amountCents: 3000, customerName: 'Zoé Martin' }]);
});
