import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createApiClient } from '../support/api';
import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { generateEmail, waitForMail } from '../support/mail';
import {
  createOnlineBooking,
  enableOnlineBooking,
  enableTestProvider,
  openProviderPage,
} from '../support/onlineBooking';
import { transformResponses } from '../support/requests';
import { createMember, createReservation, createVenue } from '../support/venue';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let venue;

beforeEach(async () => {
  venue = await createVenue();
});

describe('settings', () => {
  test('a manager opens online booking with a colour and a lead time', async () => {
    await renderApp(await createMember(venue, 'manager'), { path: 'settings/online-booking' });

    await pressControl('Take bookings online', 'switch');
    await pressControl(/Booking closes/);
    await pressControl('2 hours before', 'radio');
    await pressControl('Green', 'radio');
    await pressControl('Save');

    await expectText('Online booking is open');
    expect(await venue.owner.get(`/locations/${venue.location.id}/online-booking`)).toMatchObject({
      enabled: true,
      leadTimeMin: 120,
      accentColor: '#027A3A',
    });
  });

  test('a manager sets a deposit, reminders and a cut-off', async () => {
    await enableOnlineBooking(venue);
    await renderApp(venue.owner, { path: 'settings/online-booking' });

    await pressControl(/^Deposit/);
    await pressControl('A fixed amount', 'radio');
    await typeText('Amount per booking', '12,50');
    await pressControl('Refundable deposit', 'switch');
    await pressControl('E-mail a reminder', 'switch');
    await pressControl(/Customers can move until/);
    await pressControl('2 days before', 'radio');
    await pressControl('Save');

    await expectText('Saved');
    expect(await venue.owner.get(`/locations/${venue.location.id}/online-booking`)).toMatchObject({
      deposit: { percent: null, amountCents: 1250, isRefundable: false },
      sendsReminders: true,
      moveCutoffHours: 48,
      cancelCutoffHours: null,
    });
  });

  test('an activity that is turned off leaves the shop', async () => {
    await enableOnlineBooking(venue);
    await renderApp(venue.owner, { path: 'settings/online-booking' });

    await pressControl('Treetop course', 'switch');
    await pressControl('Save');

    await expectText('Saved');
    const shop = await createApiClient().get(`/public/locations/${venue.location.id}`);
    expect(shop.activities).toEqual([]);
  });

  test('a terms address that is not a web address is refused beside its field', async () => {
    await renderApp(venue.owner, { path: 'settings/online-booking' });

    await typeText('Address of your terms of sale', 'our terms');
    await pressControl('Save');

    await expectText('Enter a web address, such as https://example.org.');
  });

  test('the snippet is copied', async () => {
    await renderApp(venue.owner, { path: 'settings/online-booking' });

    await pressControl('Copy: Code for your website');

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(
      expect.stringContaining(`data-location="${venue.location.id}"`),
    );
  });

  test('the secret of a new provider is shown after saving', async () => {
    await renderApp(venue.owner, { path: 'settings/payment-provider' });

    await typeText('Payment page address', 'https://pay.example.org/start');
    await pressControl('Save');

    await expectText(/^whsec_/);
  });
});

describe('the link tender', () => {
  let reservation;

  async function openCheckout() {
    reservation = await createReservation(venue);
    await renderApp(await createMember(venue, 'cashier'), {
      path: `reservations/${reservation.id}`,
    });
    await pressControl('Take payment · €50.00');
  }

  async function createLink() {
    await enableTestProvider(venue);
    await openCheckout();
    await pressControl('Link', 'radio');
    await pressControl('Ask for €50.00 by link');
    await expectText('Waiting for €50.00…');
    return (await venue.owner.get('/payment-links', { targetId: reservation.id })).items[0];
  }

  test('is not offered without a provider', async () => {
    await openCheckout();

    await screen.findByRole('radio', { name: 'Cheque' });
    expect(screen.queryByRole('radio', { name: 'Link' })).toBeNull();
  });

  test('ends Checkout when the provider confirms', async () => {
    const submitPayment = await openProviderPage(`${(await createLink()).url}/checkout`);

    await submitPayment();

    await expectText('Paid in full');
  });

  test('shows a failed attempt and keeps waiting', async () => {
    const submitPayment = await openProviderPage(`${(await createLink()).url}/checkout`);

    await submitPayment('fail');

    await expectText(/The payment failed/);
    await expectText('Waiting for €50.00…');
  });

  test('leaves the other tenders available while it is pending', async () => {
    await createLink();

    await pressControl('Pay another way');
    await pressControl('Confirm €50.00 in cash');

    await expectText('Paid in full');
  });

  test('is e-mailed', async () => {
    const email = generateEmail();
    await createLink();

    await pressControl('E-mail');
    await typeText('Customer’s e-mail address', email);
    await pressControl('Send the link');

    expect((await waitForMail(email, /^Pay/)).subject).toBe('Pay €50.00 to Parc des Cimes');
  });

  test('is replaced by a new link once it has expired', async () => {
    const expiredLink = await createLink();
    transformResponses('/payment-links', (page) => ({
      ...page,
      items: page.items.map((link) =>
        link.id === expiredLink.id ? { ...link, status: 'expired' } : link,
      ),
    }));
    await expectText('The link expired before it was paid.');

    await pressControl('Send a new link for €50.00');

    await expectText('Waiting for €50.00…');
    const { items } = await venue.owner.get('/payment-links', { targetId: reservation.id });
    expect(items).toMatchObject([{ status: 'pending', amountCents: 5000 }]);
    expect(items[0].url).not.toBe(expiredLink.url);
  });

  test('can be cancelled', async () => {
    await createLink();

    await pressControl('Cancel this link');

    await expectNoText('Waiting for €50.00…');
  });
});

test('a manager is told about a double payment and marks it as refunded', async () => {
  await enableOnlineBooking(venue);
  await enableTestProvider(venue);
  const { payment } = await createOnlineBooking(venue);
  const submitPayment = await openProviderPage(payment.checkoutUrl);
  await renderApp(await createMember(venue, 'manager'));
  await submitPayment();
  await submitPayment();

  await pressControl(/1 online payment to refund/);
  await pressControl('Mark as refunded');
  await expectText('Did you refund €50.00?');
  await pressControl('Mark as refunded');

  await expectText('Nothing to refund');
});
