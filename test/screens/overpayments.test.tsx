import { expectText, pressControl, renderApp } from '../support/app';
import { createReservation, createVenue, payReservation } from '../support/venue';

test('Today leads a manager to a cancelled reservation’s cash, to refund it', async () => {
  const venue = await createVenue();
  const { id, version } = await createReservation(venue);
  await payReservation(venue, { id }, 'cash', 2000);
  await venue.owner.post(`/reservations/${id}/cancel`, { version });
  await renderApp(venue.owner);
  await pressControl(/1 overpayment to refund/);
  await expectText('Camille Roux');

  await pressControl('Refund');
  await pressControl('Refund €20.00');

  await expectText('€20.00 refunded');
  expect((await venue.owner.get(`/reservations/${id}`)).balanceCents).toBe(0);
});
