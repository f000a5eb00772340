import { screen, waitFor, within } from '@testing-library/react-native';

import { formatCode } from '@/lib/text';
import { errors } from '@/locales/en';

import { expectText, pressControl, renderApp, typeText } from '../support/app';
import { payPartInCash } from '../support/flows';
import { dropNextResponse } from '../support/requests';
import { createOpenTill } from '../support/tills';
import { createMember, createReservation, createVenue } from '../support/venue';

let venue;
let reservation;
let services;

beforeEach(async () => {
  venue = await createVenue();
  reservation = await createReservation(venue, { adultCount: 1, childCount: 1 });
  services = await renderApp(await createMember(venue, 'cashier'), {
    path: `reservations/${reservation.id}`,
  });
  await pressControl('Take payment · €42.50');
});

async function listPaidAmounts() {
  const { payments } = await venue.owner.get(`/reservations/${reservation.id}`);
  return payments.map((payment) => payment.amountCents);
}

test('50.00 tendered for 42.50 shows 7.50 of change (acceptance check 6)', async () => {
  await pressControl('€50', 'radio');
  await pressControl('Confirm €42.50 in cash');

  await screen.findByText('Paid in full');
  const sheet = within(screen.getByLabelText('Checkout'));
  expect(sheet.getByText('Change to give')).toBeOnTheScreen();
  expect(sheet.getByText('€7.50')).toBeOnTheScreen();
});

test('cash below the amount due cannot be confirmed', async () => {
  await pressControl('Other', 'radio');

  await typeText('Amount received', '40');

  await expectText('€2.50 is missing.');
  expect(screen.getByRole('button', { name: 'Confirm €42.50 in cash' })).toBeDisabled();
});

test('a balance is split between cash and a cheque', async () => {
  await payPartInCash('20,00');
  await screen.findByText('Confirm €22.50 in cash');

  await pressControl('Cheque', 'radio');
  await pressControl('Confirm €22.50 by cheque');

  await screen.findByText('Paid in full');
  expect(await listPaidAmounts()).toEqual([2000, 2250]);
});

test('retrying a payment whose response was lost charges once', async () => {
  dropNextResponse('/payments');
  await payPartInCash('20');

  await pressControl('Retry');

  await screen.findByText('Confirm €22.50 in cash');
  expect(await listPaidAmounts()).toEqual([2000]);
});

test('a deposit ends with its receipt and the balance', async () => {
  await payPartInCash('20');

  await pressControl('Leave the rest for later');

  await expectText('Paid in part');
  expect(screen.getByRole('button', { name: 'Print' })).toBeOnTheScreen();
});

test('a holiday voucher above the balance warns that it gives no change', async () => {
  await pressControl('Holiday voucher', 'radio');

  await typeText('Total value of the vouchers', '50');

  await expectText('Vouchers give no change: the customer loses €7.50.');
  await pressControl('Confirm €50.00 in vouchers');
  await expectText('€42.50 paid.');
});

test('an unknown gift card is refused beside its code', async () => {
  await pressControl('Gift card', 'radio');
  await typeText('Gift card code', 'BCDEF');

  await pressControl('Check balance');

  await expectText(errors.gift_card_unknown);
});

test('with two open tills, the payment joins the one that the cashier chooses', async () => {
  await createOpenTill(venue);
  const shopTill = await createOpenTill(venue, { name: 'Shop' });
  await pressControl('Confirm €42.50 in cash');

  await pressControl(/Shop/, 'radio');

  await expectText('Paid in full');
  const { payments } = await venue.owner.get(`/reservations/${reservation.id}`);
  expect(payments.map(({ tillId }) => tillId)).toEqual([shopTill.id]);
});

test('"Check in now" admits the party', async () => {
  await pressControl('Confirm €42.50 in cash');

  await pressControl('Check in now · 2 people');

  await expectText('2 people checked in.');
  expect((await venue.owner.get(`/reservations/${reservation.id}`)).status).toBe('checked_in');
});

test('the tickets of an unpaid reservation print through the dialog', async () => {
  await pressControl('Close');

  await pressControl('Print 2 tickets');

  const { printHtml } = services.printDialog;
  await waitFor(() => expect(printHtml).toHaveBeenCalledTimes(1));
  expect(printHtml.mock.lastCall[0]).toContain(formatCode(reservation.tickets[1].code));
});
