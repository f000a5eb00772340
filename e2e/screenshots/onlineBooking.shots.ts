import { expect } from '@playwright/test';

import { generateEmail } from '../../test/support/mail';
import {
  createOnlineBooking,
  enableOnlineBooking,
  enableTestProvider,
  openProviderPage,
} from '../../test/support/onlineBooking';
import {
  createLocation,
  createOrganization,
  createReservation,
  createVenue,
} from '../../test/support/venue';
import { getControl } from '../support/device';
import { test } from '../support/screenshots';
import { openMail, payAtProvider } from '../support/website';

async function createOnlineVenue(settings = {}) {
  const venue = await createVenue();

  await enableTestProvider(venue);
  return { ...venue, ...(await enableOnlineBooking(venue, settings)) };
}

async function openShop(page, locationId) {
  // Visitors get the widths at which the widget is designed.
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: { 390: 360, 1180: 1280 }[width] ?? width, height });
  await page.goto(`${process.env.TEST_API_URL}/book/${locationId}`);
}

async function fillContact(page, messages, email) {
  await page.getByLabel(messages.name).fill('Hélène Lebœuf');
  await page.getByLabel(messages.email, { exact: true }).fill(email);
}

async function captureMail(app, page, email, subjectPattern, name) {
  await openMail(page, email, subjectPattern);
  await app.capture(`mail-${name}`);
}

test('widget', async ({ app, page, context, messages }, testInfo) => {
  const email = generateEmail();
  await context.setExtraHTTPHeaders({ 'X-Forwarded-For': `192.0.2.${testInfo.parallelIndex}` });
  await openShop(page, app.park.id);
  await getControl(page, /Treetop course/).waitFor();
  await app.capture('widget-activities');
  await getControl(page, /Treetop course/).click();
  await app.capture('widget-date');
  await page.getByRole('button', { name: /^\w+,? 20 / }).click();
  await getControl(page, /^16:00/).click();
  await getControl(page, messages.increase('Adult')).click();
  await getControl(page, messages.increase('Child')).click();
  await app.capture('widget-participants');
  await getControl(page, messages.continue).click();
  await getControl(page, messages.continue).click();
  await app.capture('widget-details-errors');
  await fillContact(page, messages, email);
  await page.getByRole('checkbox').check();
  await context.setOffline(true);
  await getControl(page, messages.continue).click();
  await app.capture('widget-network-failure');
  await context.setOffline(false);
  await getControl(page, messages.continue).click();
  await page.getByRole('link', { name: /^Pay/ }).waitFor();
  await app.capture('widget-payment');
  await payAtProvider(page);
  await page.getByText(messages.confirmedTitle).waitFor();
  await app.capture('widget-confirmation');

  await captureMail(app, page, email, /tickets|billets/, 'confirmation');
  const { items } = await app.owner.get('/reservations', {
    locationId: app.park.id,
    search: email,
  });
  const path = `/reservations/${items[0].id}`;
  const lines = items[0].lines.map(({ ticketTypeId }) => ({ ticketTypeId, qty: 2 }));
  const { version } = await app.owner.patch(path, { version: items[0].version, lines });
  await captureMail(app, page, email, /changed|modifiée/, 'change');
  await page.getByRole('link').click();
  await getControl(page, messages.payBalance).waitFor();
  await app.capture('widget-private-page');
  await app.owner.post(`${path}/cancel`, { version, keptCents: 4300 });
  await captureMail(app, page, email, /cancelled|annulée/, 'cancellation');
});

test('widget states', async ({ app, page, messages }) => {
  const venue = await createOnlineVenue({ primaryColor: '#FFE600', accentColor: '#027A3A' });
  await openShop(page, venue.location.id);
  await getControl(page, /Treetop course/).click();
  await getControl(page, /^\d\d:\d\d/).click();
  await getControl(page, messages.increase('Adult')).click({ clickCount: 3 });
  await getControl(page, messages.continue).click();
  await fillContact(page, messages, generateEmail());
  await createOnlineBooking(venue, 8);
  await getControl(page, messages.continue).click();
  await page.getByRole('alert').waitFor();
  await app.capture('widget-places-taken');

  await getControl(page, messages.decrease('Adult')).click();
  await getControl(page, messages.continue).click();
  await page.route('**/public/bookings/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status: 'expired' } });
  });
  await getControl(page, messages.continue).click();
  await getControl(page, messages.bookAgain).waitFor();
  await app.capture('widget-hold-expired');

  await page.goto(venue.pageUrl);
  await getControl(page, /Treetop course/).click();
  await getControl(page, new RegExp(messages.availability.sold_out)).click();
  await app.capture('widget-sold-out');
  await enableOnlineBooking(venue, { enabled: false });
  await page.reload();
  await page.getByText(messages.disabledTitle).waitFor();
  await app.capture('widget-disabled');
});

test('widget before it has loaded', async ({ app, page, messages }) => {
  const owner = await createOrganization();
  const location = await createLocation(owner);
  await enableOnlineBooking({ owner, location });
  const request = new Promise((resolve) =>
    page.route('**/public/locations/*', resolve, { times: 1 }),
  );
  await openShop(page, location.id);
  await app.capture('widget-loading', { isLoading: true });
  await (await request).abort();
  await app.capture('widget-error');
  await getControl(page, messages.retry).click();
  await app.capture('widget-empty');
});

test('gift card shop', async ({ app, page, messages }) => {
  const email = generateEmail();
  await openShop(page, (await createOnlineVenue()).location.id);
  await getControl(page, new RegExp(messages.giftCardTitle)).click();
  await page.getByLabel(messages.recipientName).fill('Jules');
  await page.getByLabel(messages.giftMessage).fill('Joyeux anniversaire !');
  await app.capture('widget-gift-card');
  await getControl(page, messages.continue).click();
  await fillContact(page, messages, email);
  await getControl(page, messages.continue).click();
  await payAtProvider(page);
  await page.getByText(messages.giftCardReadyTitle).waitFor();
  await app.capture('widget-gift-card-ready');
  await captureMail(app, page, email, /gift card|carte cadeau/, 'gift-card');
});

test('payment link', async ({ app, page }) => {
  const venue = await createOnlineVenue();
  await createOnlineBooking(venue);
  const [{ id }] = (await venue.owner.get('/reservations', { locationId: venue.location.id }))
    .items;
  await app.openAs(venue.owner, `/reservations/${id}`, venue.location.id);
  await app.capture('reservation-online-hold');
  await getControl(page, /50/).click();
  await expect(getControl(page, app.t('paymentLink.share'))).toBeVisible();
  await app.capture('checkout-link');
});

test('pay page', async ({ app, page, locale }) => {
  const venue = await createOnlineVenue();
  const email = generateEmail();
  const { version } = await venue.owner.get('/organization');
  await venue.owner.patch('/organization', { version, language: locale.slice(0, 2) });
  const link = await venue.owner.post('/payments/link', {
    targetType: 'reservation',
    targetId: (await createReservation(venue)).id,
  });
  await venue.owner.post(`/payment-links/${link.id}/email`, { email });
  await captureMail(app, page, email, /^Pay|à régler/, 'payment-link');
  await page.getByRole('link').click();
  await app.capture('pay-page');

  const submitOutcome = await openProviderPage(`${link.url}/checkout`);
  for (const [outcome, state] of Object.entries({ fail: 'failed', approve: 'paid' })) {
    await submitOutcome(outcome);
    // The provider's webhook arrives after its response.
    await expect(async () => {
      await page.reload();
      expect(await page.locator(`.emblem.${state}`).count()).toBe(1);
    }).toPass();
    await app.capture(`pay-page-${state}`);
  }
  await page.goto(`${process.env.TEST_API_URL}/pay/unknown`);
  await app.capture('page-not-found');
});

test('online booking settings', async ({ app, page }) => {
  await app.openAs('owner', '/settings/online-booking');
  await app.capture('settings-online-booking');
  await page.getByText(app.t('onlineBooking.colorsHint')).scrollIntoViewIfNeeded();
  await app.capture('settings-online-booking-colors');
  await page.goto('/settings/payment-provider');
  await app.capture('settings-payment-provider');
  await page.goto('/online-refunds');
  await app.capture('online-refunds');
});

test('first payment provider', async ({ app, page }) => {
  const venue = await createVenue();
  await app.openAs(venue.owner, '/online-refunds', venue.location.id);
  await app.capture('online-refunds-empty');
  await page.goto('/settings/payment-provider');
  await app.fill('paymentProvider.checkoutUrl', 'https://pay.example.org/start');
  await app.press('common.save');
  await page.getByText(/^whsec_/).waitFor();
  await app.capture('settings-payment-provider-secret');
});
