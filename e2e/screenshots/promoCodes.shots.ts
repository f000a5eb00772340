import { expect } from '@playwright/test';

import { generateEmail } from '../../test/support/mail';
import { createOpenTill } from '../../test/support/tills';
import { getControl, storeTill } from '../support/device';
import { test } from '../support/screenshots';
import { openMail, payAtProvider } from '../support/website';

async function enterCode(app, text) {
  await app.fill('promoCodes.code', text);
  await app.press('promoCodes.apply');
}

test('promo code settings', async ({ app, page }) => {
  await app.openAs('manager', '/settings/promo-codes');
  await page.getByText('SUMMER10').waitFor();
  await app.capture('promo-codes');
  await getControl(page, /FLYER5/).click();
  await app.capture('promo-code-edit');
  await app.press('common.back');
  await app.press('promoCodes.new');
  await app.capture('promo-code-new');
  await app.press('promoCodes.form.hasEnd', 'switch');
  await app.press('promoCodes.form.hasLimit', 'switch');
  await app.press('openingHours.allActivities', 'switch');
  await app.press('common.save');
  await page.getByText(app.t('promoCodes.form.noActivity')).scrollIntoViewIfNeeded();
  await app.capture('promo-code-errors');
});

test('no promo codes', async ({ app }) => {
  await app.openAs('owner', '/settings/promo-codes', app.castle.id);
  await app.capture('promo-codes-empty');
});

test('promo code in a booking', async ({ app, page }) => {
  const locationId = app.park.id;
  const slots = await app.owner.get('/slots', { locationId, date: '2027-07-27' });
  const slot = slots.items.find(
    (row) => /^Treetop/.test(row.activityName) && row.availableCount > 8,
  );
  const customer = await app.owner.post('/customers', { name: 'Margaux Delorme' });
  await app.openAs(
    'cashier',
    `/new-booking?date=2027-07-27&slotId=${slot.id}&customerId=${customer.id}`,
  );
  await page.getByLabel('Adult', { exact: true }).fill('2');
  await app.press('common.continue');
  await getControl(page, app.t('promoCodes.enter')).scrollIntoViewIfNeeded();
  await app.capture('promo-booking');
  await app.press('promoCodes.enter');
  await enterCode(app, 'autumn20');
  await page.getByRole('alert').waitFor();
  await app.capture('promo-refusal');
  await enterCode(app, 'summer10');
  await page.getByText('SUMMER10', { exact: true }).waitFor();
  await app.capture('promo-booking-applied');
  await app.press('booking.confirm');
  await page.getByText(app.t('promoCodes.named', { code: 'SUMMER10' })).scrollIntoViewIfNeeded();
  await app.capture('promo-reservation');
});

test('promo code at the till', async ({ app, page, context, viewport }) => {
  const till = await createOpenTill({ owner: app.owner, location: app.park });
  await storeTill(context, till.id);
  await app.openAs('cashier', '/till');
  const tile = page.getByRole('button', { name: /^Treetop course · Adult, / });
  await tile.click();
  if (viewport.width < 700) await getControl(page, /^1 /).click();
  await app.capture('promo-basket');
  await app.press('promoCodes.enter');
  await enterCode(app, 'flyer5');
  await page.getByText('FLYER5', { exact: true }).waitFor();
  await app.capture('promo-basket-applied');
});

test('promo code in the widget', async ({ app, page, context, messages }, testInfo) => {
  const email = generateEmail();
  const field = page.getByLabel(messages.promoCode, { exact: true });
  await context.setExtraHTTPHeaders({
    'X-Forwarded-For': `192.0.2.${60 + testInfo.parallelIndex}`,
  });
  await page.goto(`${process.env.TEST_API_URL}/book/${app.park.id}`);
  await getControl(page, /Treetop course/).click();
  await page.getByRole('button', { name: /^\w+,? 22 / }).click();
  await getControl(page, /^16:00/).click();
  await getControl(page, messages.increase('Adult')).click();
  await getControl(page, messages.continue).click();
  await page.getByLabel(messages.name).fill('Hélène Lebœuf');
  await page.getByLabel(messages.email, { exact: true }).fill(email);
  await page.getByRole('checkbox').check();
  await page.getByText(messages.usePromoCode).click();
  await field.fill('raffle');
  await getControl(page, messages.continue).click();
  await page.getByText(messages.errors.promo_code_used_up).waitFor();
  await app.capture('promo-widget-refusal');
  await field.fill('summer10');
  await field.press('Enter');
  await getControl(page, messages.removePromoCode).waitFor();
  await getControl(page, messages.back).click();
  await getControl(page, messages.increase('Child')).click();
  await getControl(page, messages.continue).click();
  await getControl(page, messages.removePromoCode).scrollIntoViewIfNeeded();
  await app.capture('promo-widget-applied');
  await getControl(page, messages.continue).click();
  await payAtProvider(page);
  await page.getByText(messages.confirmedTitle).waitFor();
  await expect(page.getByText(messages.namedPromoCode('SUMMER10'))).toBeVisible();
  await app.capture('promo-widget-confirmation');
  await openMail(page, email, /tickets|billets/);
  await app.capture('promo-mail');
});
