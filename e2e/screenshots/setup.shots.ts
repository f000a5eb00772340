import { PNG_BYTES } from '../../test/support/files';
import { generateEmail } from '../../test/support/mail';
import { createLocation, createOrganization } from '../../test/support/venue';
import { getControl } from '../support/device';
import { test } from '../support/screenshots';

const pressRow = (page, text) => getControl(page, new RegExp(text)).click();

async function chooseImage(app, page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await app.press('files.replaceImage');
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test('first run', async ({ app, page, messages }) => {
  await app.openAs(await createOrganization(), '/', null);
  await app.fill('settings.locations.name', 'Parc des Cimes');
  await app.capture('setup-first-location');
  await pressRow(page, app.t('settings.locations.timezone'));
  await app.fill('settings.locations.searchTimezone', 'par');
  await app.capture('setup-time-zone');
  await getControl(page, /Paris/, 'radio').click();
  await app.press('common.continue');
  await page.getByText(app.t('today.noActivitiesTitle')).waitFor();
  await app.capture('setup-today-empty');
  await app.press('activities.add');
  await app.fill('common.name', 'Laser tag');
  await app.fill('activities.capacityPerSlot', '20');
  await app.capture('setup-new-activity');
  await app.press('common.continue');
  await page.getByText(app.t('activities.ticketTypes.empty')).waitFor();
  await app.capture('setup-next-step');
  await app.press('activities.ticketTypes.addFirst');
  await app.fill('activities.ticketTypes.price', '14');
  await app.press('common.save');
  await app.capture('setup-price-errors');
  await app.fill('common.name', 'Adult');
  await app.fill('activities.ticketTypes.vatRate', '20');
  await app.press('common.save');
  await app.press('openingHours.set');
  await app.fill('openingHours.interval', '30');
  await app.capture('setup-hours');
  await app.press('openingHours.preview.open');
  await page.getByRole('dialog').waitFor();
  await app.capture('setup-hours-preview');
  await app.press('openingHours.preview.confirm');
  await page.getByText(app.t('activities.ready')).waitFor();
  await app.capture('setup-ready');
  await pressRow(page, app.t('activities.openOnlineBooking'));
  await app.press('onlineBooking.enabled', 'switch');
  await app.capture('setup-online-booking');
  await app.press('common.save');
  await page.getByText(app.t('onlineBooking.openedTitle')).waitFor();
  await app.capture('setup-online-booking-open');

  await page.goto(await page.getByText(/\/book\//).innerText());
  await getControl(page, /Laser tag/).click();
  await getControl(page, /^16:00/).click();
  await getControl(page, messages.increase('Adult')).click();
  await getControl(page, messages.continue).click();
  await page.getByLabel(messages.name).fill('Noah Fabre');
  await page.getByLabel(messages.email, { exact: true }).fill(generateEmail());
  await getControl(page, messages.confirmBooking).click();
  await page.getByText(messages.confirmedTitle).waitFor();
  await app.capture('widget-pay-on-site');
});

test('settings', async ({ app, page, context }) => {
  await app.openAs('owner', '/settings');
  await app.capture('settings');
  await pressRow(page, app.t('settings.organization.hint'));
  await app.capture('settings-organization');
  await chooseImage(app, page, PNG_BYTES.subarray(0, 40));
  await page.getByText(app.t('errors.image_invalid')).waitFor();
  await app.capture('settings-logo-refused');
  await page.goto('/settings/locations');
  await app.capture('settings-locations');
  await pressRow(page, app.castle.name);
  await pressRow(page, app.t('settings.locations.timezone'));
  await app.fill('settings.locations.searchTimezone', 'london');
  await getControl(page, /Lond/, 'radio').click();
  await app.press('common.save');
  await page.getByText(app.t('errors.timezone_locked')).waitFor();
  await app.capture('settings-time-zone-refused');
  await context.setOffline(true);
  await app.capture('settings-offline');
});

test('location archive', async ({ app, page }) => {
  const owner = await createOrganization();
  const park = await createLocation(owner);
  await createLocation(owner, 'Château de Verlac');
  await createLocation(owner, 'Grotte des Eyzies');
  await app.openAs(owner, '/settings/locations', park.id);
  await pressRow(page, park.name);
  await app.press('settings.locations.archive.label');
  await app.capture('settings-location-archive');
  await app.press('settings.locations.archive.label');
  await page.getByText(app.t('settings.locations.archived')).waitFor();
  await app.capture('settings-locations-archived');
  await pressRow(page, park.name);
  await app.capture('settings-location-restore');
});

test('activities', async ({ app, page }) => {
  await app.openAs('manager', '/activities');
  await app.capture('activities');
  await pressRow(page, 'Treetop course');
  await app.capture('activity');
  await app.press('activities.archive.label');
  await app.capture('activity-archive');
  await app.press('common.goBack');
  await pressRow(page, 'School rate');
  await app.capture('activity-price');
  await app.press('common.back');
  await pressRow(page, 'Low season');
  await app.capture('activity-season');
  await app.press('common.back');
  await pressRow(page, app.t('openingHours.everyDay'));
  await app.press('openingHours.removeTime', 'button', { time: '16:00' });
  await app.capture('activity-start-times');
  await app.press('openingHours.preview.open');
  await page.getByRole('dialog').waitFor();
  await app.capture('activity-kept-sessions');
});

test('planning', async ({ app, page }) => {
  await app.openAs('manager');
  await app.press('openingHours.manage');
  await app.capture('planning-menu');
  await pressRow(page, app.t('openingHours.oneOff.add'));
  await app.capture('planning-one-off');
  await page.goto('/close-sessions');
  await app.capture('planning-close-range');
  await page.goto('/closures');
  await app.capture('closures');
  await pressRow(page, app.t('openingHours.closures.remove'));
  await app.capture('closure-remove');
  await app.press('common.goBack');
  await app.press('openingHours.closures.add');
  await app.capture('closure-new');
});

test('setup states', async ({ app, page }) => {
  const owner = await createOrganization();
  await createLocation(owner);
  await app.openAs(owner, '/activities');
  await app.capture('activities-empty');
  await page.goto('/closures');
  await app.capture('closures-empty');
  await page.route('**/activities?*', (route) => route.fulfill({ status: 500 }));
  await page.goto('/activities');
  await app.capture('activities-error');
});
