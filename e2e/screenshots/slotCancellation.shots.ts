import { generateEmail } from '../../test/support/mail';
import {
  createActivity,
  createLaterSlot,
  createReservation,
  createSite,
} from '../../test/support/venue';
import { DEMO_TIMEZONE, listDemoInstants, test } from '../support/screenshots';

/** A venue of its own, with 12 places at 14:00 on the demo's day. */
async function createCanoeVenue() {
  const site = await createSite('Base de Vitrac', { timezone: DEMO_TIMEZONE, address: 'Vitrac' });
  const values = { name: 'Canoe descent', capacity: 12 };
  return createActivity(site, values, listDemoInstants('14:00'), { Adult: 2500 });
}

async function scrollDown(page) {
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, 2000);
}

test('cancel a session', async ({ app, page }) => {
  const venue = await createCanoeVenue();
  const { owner, location, slot } = venue;
  await createReservation(venue, {
    name: 'Camille Roux',
    email: generateEmail(),
    paymentMethod: 'cash',
  });
  await createReservation(venue, {
    name: 'Yanis Perrin',
    phone: '06 39 98 12 34',
    adultCount: 3,
    paymentMethod: 'cheque',
  });
  const school = await createReservation(venue, {
    name: 'École Jean Moulin',
    email: generateEmail(),
    adultCount: 5,
    paymentMethod: 'voucher',
  });
  const { tickets } = await createReservation(venue, { name: 'Hélène Lebœuf', adultCount: 1 });
  await owner.post('/tickets/scan', { code: tickets[0].code, locationId: location.id });
  await createLaterSlot(venue, 1);
  await createReservation(venue, { name: 'Noah Fabre', slot: await createLaterSlot(venue, 4) });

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
  await createReservation(venue, { name: 'Camille Roux', paymentMethod: 'terminal' });
  await app.openAs(venue.owner, `/sessions/${venue.slot.id}/cancellation`, venue.location.id);
  await app.capture('cancel-slot-blocked');
});
