// An escape room, from its setup to the door. Each test is a step that continues the previous one.
import { screen } from '@testing-library/react-native';

import { expectText, pressControl, renderApp, typeText } from '../../support/app';
import { createEscapeRoom } from '../../support/escapeRoom';
import { scanWithCamera } from '../../support/flows';
import { createOnlineBooking, createPaidBooking } from '../../support/onlineBooking';
import { createMember } from '../../support/venue';

let room;
let host;
let booking;

beforeAll(async () => {
  room = await createEscapeRoom([14]);
  host = await createMember(room, 'cashier');
});

test('the owner makes the game private, for 2 to 6 players', async () => {
  await renderApp(room.owner, { path: `activities/${room.activity.id}` });
  await pressControl('Edit activity');

  await pressControl(/Private sessions/, 'switch');
  await typeText('Smallest party', '2');
  await pressControl('Save');

  await expectText(/Private · 2–6 people/);
});

test('the owner lowers the price to 25.00 from 4 players', async () => {
  await renderApp(room.owner, { path: `activities/${room.activity.id}` });
  await pressControl('Add a price rule');

  await typeText('Name', 'Large teams');
  await pressControl('Add a price by party size');
  await typeText('From how many people', '4');
  await typeText('Player', '25');
  await pressControl('Save');

  await expectText('Large teams');
});

test('the owner opens online booking with a deposit of 30%', async () => {
  await renderApp(room.owner, { path: 'settings/online-booking' });

  await pressControl('Take bookings online', 'switch');
  await pressControl(/^Deposit/);
  await pressControl('A percentage', 'radio');
  await typeText('Share of the price', '30');
  await pressControl('Save');

  await expectText('Online booking is open');
});

test('a team of 4 pays its deposit, and Today shows the room as full with 70.00 due', async () => {
  await renderApp(host);

  booking = await createPaidBooking(room, 4);

  expect(booking).toMatchObject({ totalCents: 10_000, paidCents: 3000 });
  await expectText('Full');
  await expectText('€70.00 due');
});

test('another team cannot take the two free seats', async () => {
  await expect(createOnlineBooking(room, 2)).rejects.toThrow('capacity_exceeded');
});

test('at the door, a ticket shows the balance and the host takes it', async () => {
  await renderApp(host, { path: 'check-in' });
  await screen.findByText('Point at the ticket’s QR code');
  await scanWithCamera(booking.tickets[0].code);
  await expectText('Valid ticket');
  await pressControl('Take payment');
  await pressControl('Confirm €70.00 in cash');

  await expectText('Paid in full');
});

test('the dashboard counts the whole price, and the room as fully occupied', async () => {
  const { businessDate } = room.slot;
  await renderApp(room.owner, { path: 'dashboard' });

  await pressControl('Today', 'tab');

  await expectText('100%');
  const dashboard = await room.owner.get('/dashboard', { from: businessDate, to: businessDate });
  expect(dashboard.revenueCents).toBe(10_000);
});
