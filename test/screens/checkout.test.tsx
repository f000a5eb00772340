import { screen, within } from '@testing-library/react-native';

import { dropNextResponse, expectText, pressControl, renderApp, typeText } from '../support/app';
import { createMember, createReservation, createVenue } from '../support/venue';

let venue;
let reservation;

beforeEach(async () => {
  venue = await createVenue();
  reservation = await createReservation(venue, { adultCount: 1, childCount: 1 });
  await renderApp(await createMember(venue, 'cashier'), { path: `reservations/${reservation.id}` });
  await pressControl('Take payment · €42.50');
});

async function listPaidAmounts() {
  const { payments } = await venue.owner.get(`/reservations/${reservation.id}`);
  return payments.map((payment) => payment.amountCents);
}

async function payPartInCash(amountText) {
  await pressControl('Pay only a part');
  await typeText('Part to pay now', amountText);
  await pressControl(/^Confirm .* in cash/);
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
