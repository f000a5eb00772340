import { createSite } from '../../test/support/venue';
import { getControl } from '../support/device';
import { test } from '../support/screenshots';

test('schedule', async ({ app, page, context }) => {
  await app.openAs('manager', '/schedule');
  await app.capture('schedule');
  await getControl(page, /^\W*Hugo (has two|a deux)/).click();
  await app.capture('schedule-conflicts');
  await getControl(page, /^14:00/).click();
  await app.capture('schedule-shift');
  await app.press('common.delete');
  await app.capture('schedule-shift-delete');
  await page.reload();
  await app.press('schedule.shift.add');
  await app.press('common.save');
  await app.capture('schedule-shift-errors');
  await app.press('common.close');
  await getControl(page, /^Maëlle Guérin · (Sunday|dimanche)/).click();
  await app.capture('schedule-shift-elsewhere');
  await app.press('common.close');
  await app.press('schedule.tabs.resources', 'tab');
  await app.capture('schedule-resources');
  await getControl(page, 'Safety boat').click();
  await app.capture('schedule-resource');
  await app.press('common.close');
  await app.press('schedule.tabs.activities', 'tab');
  await app.capture('schedule-activities');
  await getControl(page, /^Treetop course · (Saturday|samedi)/).click();
  await app.capture('schedule-activity-day');
  await app.press('common.close');
  await app.press('schedule.tabs.staff', 'tab');
  await app.press('schedule.nextWeek');
  await app.capture('schedule-empty');
  await app.press('schedule.copy.action');
  await app.capture('schedule-copy');
  await app.press('common.close');
  await app.press('schedule.previousWeek');
  await context.setOffline(true);
  await app.capture('schedule-offline');
});

test('own shifts', async ({ app }) => {
  await app.openAs('staff', '/schedule');
  await app.capture('schedule-own');
  await app.press('schedule.nextWeek');
  await app.capture('schedule-own-empty');
});

test('schedule without data', async ({ app }) => {
  const { owner, location } = await createSite();
  await app.openAs(owner, '/schedule', location.id);
  await app.press('schedule.tabs.resources', 'tab');
  await app.capture('schedule-resources-empty');
  await app.press('schedule.tabs.activities', 'tab');
  await app.capture('schedule-activities-empty');
});
