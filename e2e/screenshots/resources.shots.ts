import { enableOnlineBooking } from '../../test/support/onlineBooking';
import { createResource, createResourceUse } from '../../test/support/resources';
import { createActivity, createReservation, createSite } from '../../test/support/venue';
import { getControl } from '../support/device';
import { DEMO_TIMEZONE, listDemoInstants, test } from '../support/screenshots';

/** An escape room, two games in one arena, and departures that share eight canoes. */
async function createLeisureBase() {
  const site = await createSite('Base de loisirs', { timezone: DEMO_TIMEZONE });
  const room = await createActivity(
    site,
    { name: 'The Vault', capacity: 6, isPrivate: true, minPartySize: 2 },
    listDemoInstants('13:00', '16:00'),
  );
  const laserTag = await createActivity(site, { name: 'Laser tag' }, listDemoInstants('14:00'));
  const archery = await createActivity(site, { name: 'Archery' }, listDemoInstants('14:30'));
  const river = await createActivity(
    site,
    { name: 'River trip', durationMin: 120 },
    listDemoInstants('13:00', '14:00'),
  );
  const arena = await createResource(site, 'Arena');
  await createResourceUse(laserTag, arena, 'slot', { resetMin: 10 });
  await createResourceUse(archery, arena, 'slot');
  await createResourceUse(river, await createResource(site, 'Canoes', 8), 'person', {
    resetMin: 15,
  });
  await createReservation(room, { adultCount: 4 });
  await createReservation(laserTag, { adultCount: 6 });
  await createReservation(river, { adultCount: 5 });
  return { ...site, room, laserTag, archery, river };
}

test('booking private sessions and resources', async ({ app, page }) => {
  const { owner, location, room } = await createLeisureBase();
  await app.openAs(owner, '/', location.id);
  await getControl(page, /Archery.*0\/10/).scrollIntoViewIfNeeded();
  await app.capture('resources-today');
  await page.goto(`/sessions/${room.slot.id}`);
  await app.capture('private-slot');
  await page.goto('/new-booking');
  await app.capture('resources-slot-picker');
  await getControl(page, /The Vault, 16:00/, 'radio').click();
  await app.fill('Adult', '1');
  await app.capture('private-too-small');
  await page.goto('/new-booking');
  await getControl(page, /Archery, 14:30/, 'radio').click();
  await app.fill('Adult', '3');
  await app.press('common.continue');
  await app.fill('booking.searchCustomer', 'Noah Fabre');
  await app.press('booking.addCustomer', 'button', { name: 'Noah Fabre' });
  await app.press('booking.confirm');
  await app.capture('resources-refusal');
  await app.press('booking.overrideRule');
  await page.waitForURL(/reservations/);

  await page.goto('/schedule');
  await app.press('schedule.tabs.activities', 'tab');
  await app.capture('private-schedule');
  await app.press('schedule.tabs.resources', 'tab');
  await app.capture('resources-schedule');
  await getControl(page, /^Arena · /).click();
  await app.capture('resources-day-conflict');
  await app.press('common.close');
  await getControl(page, /^Canoes · /).click();
  await app.capture('resources-day');
  await app.press('common.close');
  await getControl(page, 'Canoes').click();
  await app.fill('resources.quantity', '4');
  await app.press('common.save');
  await app.capture('resources-overbooking');
});

test('setting up private sessions and resources', async ({ app, page }) => {
  const { owner, location, room, river } = await createLeisureBase();
  await app.openAs(owner, `/edit-activity?activityId=${room.activity.id}`, location.id);
  await app.capture('private-editor');
  await page.goto(`/activities/${river.activity.id}`);
  await getControl(page, /Canoes/).scrollIntoViewIfNeeded();
  await app.capture('resources-activity');
  await getControl(page, /Canoes/).click();
  await app.capture('resources-use');
  await app.press('common.close');
  await app.press('resources.use.add');
  await app.capture('resources-use-new');
});

test('private session in the widget', async ({ app, page, messages }) => {
  const site = await createLeisureBase();
  await enableOnlineBooking(site);
  await page.goto(`${process.env.TEST_API_URL}/book/${site.location.id}`);
  await getControl(page, /The Vault/).waitFor();
  await app.capture('widget-private-activity');
  await getControl(page, /The Vault/).click();
  await getControl(page, /^16:00/).click();
  await getControl(page, messages.increase('Adult')).click();
  await app.capture('widget-private-party');
});
