import { enableOnlineBooking } from '../../test/support/onlineBooking';
import { buildPriceRule, setPriceRules } from '../../test/support/pricing';
import { createOpenTill } from '../../test/support/tills';
import { createActivity, createReservation, createSite } from '../../test/support/venue';
import { getControl, storeTill } from '../support/device';
import { DEMO_TIMEZONE, listDemoInstants, test } from '../support/screenshots';

async function createPricedVenue() {
  const site = await createSite('Les Énigmes', { timezone: DEMO_TIMEZONE });
  const startTimes = listDemoInstants('15:00', '16:30', '19:00', '20:30');
  const pricedVenue = await createActivity(site, { name: 'The Vault', capacity: 12 }, startTimes);
  const { adult, child } = pricedVenue;
  const evening = { weekdays: [5, 6], startTime: '18:00', endTime: '23:00' };
  const winter = { startDate: '2027-11-01', endDate: '2028-03-31', repeatsYearly: true };
  const eveningRule = buildPriceRule('Weekend evenings', adult, { 1: 3200, 3: 2800 }, evening);
  eveningRule.prices.push({ ticketTypeId: child.id, minPartySize: 1, priceCents: 2100 });
  await setPriceRules(
    pricedVenue,
    eveningRule,
    buildPriceRule('Low season', adult, { 1: 1900 }, winter),
    buildPriceRule('Teams', adult, { 3: 2200, 6: 2000 }),
  );
  return pricedVenue;
}

test('price rules', async ({ app, page }) => {
  const { owner, activity, location } = await createPricedVenue();
  await app.openAs(owner, `/activities/${activity.id}`, location.id);
  await getControl(page, app.t('pricing.preview.open')).scrollIntoViewIfNeeded();
  await app.capture('prices-rules');
  await app.press('pricing.preview.open');
  await app.capture('prices-preview');
  await page.goBack();
  await getControl(page, /Weekend evenings/).click();
  await app.capture('prices-editor');
  await getControl(page, app.t('pricing.editor.delete')).scrollIntoViewIfNeeded();
  await app.capture('prices-editor-tiers');
  await app.press('pricing.editor.delete');
  await app.capture('prices-delete');
  await page.goto(`/activities/${activity.id}/price-rule`);
  await app.press('pricing.editor.hasSeason', 'switch');
  await app.press('common.save');
  await getControl(page, app.t('pricing.editor.addTier')).scrollIntoViewIfNeeded();
  await app.capture('prices-editor-errors');
});

test('price changes', async ({ app, page }) => {
  const venue = await createPricedVenue();
  const reservation = await createReservation(venue, { adultCount: 3 });
  await app.openAs(venue.owner, `/reservations/${reservation.id}`, venue.location.id);
  await app.press('reservations.move.action');
  await getControl(page, /19:00/, 'radio').click();
  await app.capture('prices-move');
  await getControl(page, new RegExp(app.t('pricing.move.keep')), 'switch').click();
  await app.capture('prices-move-kept');
  await page.route('**/price-quote', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await getControl(page, /20:30/, 'radio').click();
  await app.capture('prices-move-error');
  await page.reload();
  await app.press('common.edit');
  await app.press('common.decrease', 'button', { label: 'Adult' });
  await app.capture('prices-party-size');
  await page.reload();
  await app.press('reservations.checkIn.action');
  await app.press('common.decrease', 'button', { label: 'Adult' });
  await page.getByRole('switch').click();
  await app.capture('prices-check-in');
});

test('prices at the till and in documents', async ({ app, page, context, viewport }) => {
  const venue = await createPricedVenue();
  await storeTill(context, (await createOpenTill(venue)).id);
  await app.openAs(venue.owner, '/till', venue.location.id);
  await getControl(page, /^The Vault · Adult, /).click({ clickCount: 3 });
  await app.capture('prices-till');
  if (viewport.width < 700) await getControl(page, /^3 /).click();
  await app.capture('prices-till-basket');
  await page.goto('/draft?type=quote');
  await app.press('documentEditor.addCatalogLine');
  await page.getByText('Teams').first().waitFor();
  await app.capture('prices-catalog');
});

test('prices in the widget', async ({ app, page, messages }) => {
  const venue = await createPricedVenue();
  await enableOnlineBooking(venue);
  await page.goto(`${process.env.TEST_API_URL}/book/${venue.location.id}`);
  await getControl(page, /The Vault/).click();
  await getControl(page, /^20:30/).scrollIntoViewIfNeeded();
  await app.capture('prices-widget-times');
  await getControl(page, /^19:00/).click();
  await getControl(page, messages.increase('Adult')).click({ clickCount: 3, delay: 50 });
  await app.capture('prices-widget-party');
  await getControl(page, messages.continue).click();
  await page.getByLabel(messages.name).fill('Hélène Lebœuf');
  await page.getByLabel(messages.email, { exact: true }).fill('helene@example.org');
  await setPriceRules(venue);
  await getControl(page, messages.confirmBooking).click();
  await page.getByText(messages.errors.total_changed).waitFor();
  await app.capture('prices-widget-total-changed');
});
