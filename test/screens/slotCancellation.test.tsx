import { screen } from '@testing-library/react-native';

import { expectText, pressControl, renderApp } from '../support/app';
import { confirmSlotCancellation } from '../support/flows';
import { dropNextResponse } from '../support/requests';
import { createLaterSlot, createMember, createReservation, createVenue } from '../support/venue';

function openCancellation(venue) {
  return renderApp(venue.owner, { path: `sessions/${venue.slot.id}/cancellation` });
}

test('a cashier is not offered to cancel a session', async () => {
  const venue = await createVenue();

  await renderApp(await createMember(venue, 'cashier'), { path: `sessions/${venue.slot.id}` });

  await expectText('No reservations yet');
  expect(screen.queryByText('Cancel this session')).toBeNull();
});

test('a pending card payment blocks the cancellation and says why', async () => {
  const venue = await createVenue();
  await createReservation(venue, { name: 'Camille Roux', paymentMethod: 'terminal' });

  await openCancellation(venue);

  await expectText('A card payment is waiting. Say what the reader shows first.');
  expect(screen.getByRole('button', { name: 'Sort out 1 booking first' })).toBeDisabled();
});

test('a booking that arrives during the confirmation is shown, and nothing is cancelled', async () => {
  const venue = await createVenue();
  await openCancellation(venue);
  await pressControl('Cancel this session');
  await createReservation(venue, { name: 'Noah Fabre' });

  await pressControl('Yes, cancel the session');

  await expectText('The bookings have changed since you started. This list is up to date.');
  await expectText('Noah Fabre');
  expect((await venue.owner.get(`/slots/${venue.slot.id}`)).status).toBe('open');
});

test('a destination with too few places is flagged before confirming', async () => {
  const venue = await createVenue();
  await createReservation(venue, { name: 'Camille Roux', adultCount: 4 });
  const slot = await createLaterSlot(venue, 2);
  await createReservation(venue, { name: 'Noah Fabre', adultCount: 7, slot });
  await openCancellation(venue);

  await pressControl('Move', 'radio');
  await pressControl(/16:00/, 'radio');

  await expectText(/has 3 places left, for 4 people/);
});

test('a lost response still leads to the result', async () => {
  const venue = await createVenue();
  await createReservation(venue, { name: 'Camille Roux', paymentMethod: 'cash' });
  await openCancellation(venue);
  dropNextResponse('/cancellation');

  await confirmSlotCancellation();

  await expectText('Refunds to make (1)');
});
