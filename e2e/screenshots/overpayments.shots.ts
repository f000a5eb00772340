import { createReservation, createVenue } from '../../test/support/venue';
import { test } from '../support/screenshots';

test('overpayments', async ({ app, page }) => {
  const venue = await createVenue();
  const { owner, location } = venue;
  await app.openAs(owner, '/overpayments', location.id);
  await app.capture('overpayments-empty');

  const { id, version } = await createReservation(venue, { paymentMethod: 'cash' });
  await owner.post(`/reservations/${id}/cancel`, { version });
  await page.reload();
  await app.capture('overpayments');
  await app.press('refunds.action');
  await app.capture('overpayments-refund');
});
