import { createBooking } from '../../test/support/slotCancellation';
import { createLaterSlot, createOrganization, generateEmail } from '../../test/support/venue';
import { DEMO_DATE, test } from '../support/screenshots';

/** A venue of its own, with 12 places at 14:00 on the demo's day. */
async function createCanoeVenue() {
  const owner = await createOrganization();
  const location = await owner.post('/locations', {
    name: 'Base de Vitrac',
    timezone: 'Europe/Paris',
    address: 'Vitrac',
  });
  const activity = await owner.post('/activities', {
    locationId: location.id,
    name: 'Canoe descent',
    durationMin: 60,
    capacity: 12,
    onlineSellable: true,
  });
  const activityId = activity.id;
  const ticketType = { activityId, label: 'Adult', priceCents: 2500, vatRate: '10' };
  const adult = await owner.post('/ticket-types', ticketType);
  const slot = await owner.post('/slots', { activityId, startsAt: `${DEMO_DATE}T14:00:00+02:00` });
  return { owner, location, activity, adult, slot };
}

async function scrollDown(page) {
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, 2000);
}

test('cancel a session', async ({ app, page }) => {
  const venue = await createCanoeVenue();
  const { owner, location, slot } = venue;
  await createBooking(venue, { name: 'Camille Roux', email: generateEmail() }, { method: 'cash' });
  await createBooking(
    venue,
    { name: 'Yanis Perrin', phone: '06 39 98 12 34' },
    { adultCount: 3, method: 'cheque' },
  );
  const school = await createBooking(
    venue,
    { name: 'École Jean Moulin', email: generateEmail() },
    { adultCount: 5, method: 'voucher' },
  );
  const { tickets } = await createBooking(venue, { name: 'Hélène Lebœuf' }, { adultCount: 1 });
  await owner.post('/tickets/scan', { code: tickets[0].code, locationId: location.id });
  await createLaterSlot(venue, 1);
  await createBooking(venue, { name: 'Noah Fabre' }, { slot: await createLaterSlot(venue, 4) });

  await app.openAs(owner, `/sessions/${slot.id}`, location.id);
  await app.capture('cancel-slot-entry');
  await app.press('slotCancellation.action');
  await app.capture('cancel-slot');
  await app.press('slotCancellation.actions.move', 'radio');
  await app.capture('cancel-slot-destination');
  await page.getByRole('radio', { name: /18:00/ }).click();
  await app.capture('cancel-slot-too-few-places');
  await app.fill('slotCancellation.message', 'Thunderstorms are forecast until 17:00.');
  for (const [text, action] of [
    ['Yanis Perrin', 'refund'],
    [school.ref, 'gift_card'],
  ]) {
    await scrollDown(page);
    await page.getByText(text).last().click();
    if (action === 'refund') await app.capture('cancel-slot-booking-choice');
    await page
      .getByText(app.t(`slotCancellation.actionHints.${action}`))
      .last()
      .click();
  }
  await app.capture('cancel-slot-bookings');
  await app.press('slotCancellation.action');
  await app.capture('cancel-slot-confirm');
  await app.press('slotCancellation.confirm.action');
  await page.getByText(app.t('slotCancellation.result.title')).waitFor();
  await app.capture('cancel-slot-result');
  await scrollDown(page);
  await app.capture('cancel-slot-result-end');
  await app.press('slotCancellation.result.another');
  await app.capture('cancel-slot-another');
  await page.getByRole('radio', { name: /15:00/ }).click();
  await app.capture('cancel-slot-empty');
  await app.press('slotCancellation.action');
  await app.press('slotCancellation.confirm.action');
  await page.getByText(app.t('slotCancellation.result.noOutcomes')).waitFor();
  await app.capture('cancel-slot-result-empty');
  await app.press('common.done');
  await app.capture('cancel-slot-cancelled');
});

test('a session whose cancellation is blocked', async ({ app }) => {
  const venue = await createCanoeVenue();
  await createBooking(venue, { name: 'Camille Roux' }, { method: 'terminal' });
  await app.openAs(venue.owner, `/sessions/${venue.slot.id}/cancellation`, venue.location.id);
  await app.capture('cancel-slot-blocked');
});
