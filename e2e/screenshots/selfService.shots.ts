import { generateEmail } from '../../test/support/mail';
import {
  createPaidBooking,
  enableOnlineBooking,
  enableTestProvider,
} from '../../test/support/onlineBooking';
import { buildPriceRule, setPriceRules } from '../../test/support/pricing';
import { getInstantAt } from '../../test/support/time';
import {
  createActivity,
  createReservation,
  createSite,
  payReservation,
} from '../../test/support/venue';
import { getControl } from '../support/device';
import { test } from '../support/screenshots';
import { openMail, payAtProvider } from '../support/website';

const SETTINGS = {
  deposit: { percent: 30, isRefundable: false },
  sendsReminders: true,
  moveCutoffHours: 24,
  cancelCutoffHours: 72,
};

/** Three slots on 20 July: the second has one place left, and the third costs more. */
async function createDepositVenue(settings = {}) {
  const startTimes = [11, 14, 17].map((hour) => getInstantAt(10 * 24 + hour));
  const venue = await createActivity(await createSite(), { name: 'Treetop course' }, startTimes);
  await createReservation(venue, { slot: venue.slots[1], adultCount: 9 });
  const hours = { startTime: '16:00', endTime: '23:00' };
  await setPriceRules(venue, buildPriceRule('Evening', venue.adult, { 1: 3000 }, hours));
  const contact = { phone: '05 36 49 12 34', email: 'parc@example.org' };
  await venue.owner.patch(`/locations/${venue.location.id}`, { version: 1, ...contact });
  await enableTestProvider(venue);
  const { pageUrl } = await enableOnlineBooking(venue, { ...SETTINGS, ...settings });
  return { ...venue, pageUrl };
}

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('deposit, move and cancellation', async ({ app, page, messages }) => {
  const venue = await createDepositVenue();
  const email = generateEmail();
  const getTimes = () => page.getByRole('button', { name: /^\d\d:\d\d/ });
  await page.goto(venue.pageUrl);
  await getControl(page, /Treetop course/).click();
  await getTimes().first().click();
  await getControl(page, messages.increase('Adult')).click({ clickCount: 2 });
  await getControl(page, messages.continue).click();
  await page.getByLabel(messages.name).fill('Hélène Lebœuf');
  await page.getByLabel(messages.email, { exact: true }).fill(email);
  await scrollToCenter(page.getByText(messages.contactUs));
  await app.capture('deposit-details');
  await getControl(page, messages.continue).click();
  await page.getByRole('link', { name: /^Pay/ }).waitFor();
  await app.capture('deposit-payment');
  await payAtProvider(page);
  await page.getByText(messages.confirmedTitle).waitFor();

  await openMail(page, email, /tickets|billets/);
  await scrollToCenter(page.getByRole('link'));
  await app.capture('deposit-mail');
  await page.getByRole('link').click();
  await app.capture('deposit-private-page');
  await scrollToCenter(page.getByText(messages.moveBooking));
  await app.capture('self-service-options');
  await page.getByText(messages.moveBooking).click();
  await scrollToCenter(page.getByText(messages.currentSlot, { exact: true }));
  await app.capture('self-service-move-date');
  await getTimes().last().click();
  await app.capture('self-service-move-confirm');
  await getControl(page, messages.confirmMove).click();
  await page.getByText(messages.movedTitle).waitFor();
  await app.capture('self-service-moved');
  await page.getByText(messages.cancelBooking).click();
  await app.capture('self-service-cancel-kept');
  await getControl(page, messages.confirmCancel).click();
  await page.getByText(messages.cancelledTitle).waitFor();
  await app.capture('self-service-cancelled');
});

test('cut-off and refund', async ({ app, page, locale, messages }) => {
  const language = locale.slice(0, 2);
  const venue = await createDepositVenue({ moveCutoffHours: 336, deposit: null });
  await page.goto((await createPaidBooking(venue, 2, language)).pageUrl);
  await scrollToCenter(page.getByText(messages.pastCutoff));
  await app.capture('self-service-past-cutoff');
  await page.getByText(messages.cancelBooking).click();
  await app.capture('self-service-cancel-refund');
  await getControl(page, messages.confirmCancel).click();
  await page.getByText(messages.cancelledTitle).waitFor();
  await app.capture('self-service-cancelled-refund');

  const { id, version } = await createReservation(venue);
  await payReservation(venue, { id }, 'cash', 2000);
  await venue.owner.post(`/reservations/${id}/cancel`, { version });
  await app.openAs(venue.owner, '/', venue.location.id);
  await page.getByText(app.t('overpayments.waiting', { count: 1 })).waitFor();
  await app.capture('self-service-today');
});

test('deposit settings', async ({ app, page }) => {
  const venue = await createDepositVenue();
  const { ref } = await createPaidBooking(venue);
  await app.openAs(venue.owner, '/settings/online-booking', venue.location.id);
  await app.fill('onlineBooking.depositPercent', '130');
  await app.press('common.save');
  await scrollToCenter(page.getByText(app.t('onlineBooking.depositPercent')));
  await app.capture('deposit-settings');
  await scrollToCenter(page.getByText(app.t('onlineBooking.moveCutoffHours')));
  await app.capture('self-service-settings');
  await page.goto('/settings/locations');
  await page.getByText(venue.location.name).last().click();
  await scrollToCenter(page.getByText(app.t('settings.locations.contactHint')));
  await app.capture('self-service-contact');
  const query = { locationId: venue.location.id, search: ref };
  await page.goto(`/reservations/${(await venue.owner.get('/reservations', query)).items[0].id}`);
  await app.press('reservations.actions');
  await app.press('reservations.cancel.action');
  await app.capture('deposit-staff-cancel');
});
