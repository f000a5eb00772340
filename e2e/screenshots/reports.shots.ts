import { createVenue } from '../../test/support/venue';
import { getControl } from '../support/device';
import { test } from '../support/screenshots';

test('dashboard', async ({ app, page }) => {
  await app.openAs('owner', '/dashboard');
  await app.capture('dashboard');
  await page.getByText(app.t('dashboard.byTender')).scrollIntoViewIfNeeded();
  await app.capture('dashboard-breakdowns');
  await page.getByText(app.t('dashboard.visitorsByHour')).evaluate((node) => node.scrollIntoView());
  await app.capture('dashboard-visitors');
  await app.press('dashboard.periods.month', 'tab');
  await app.capture('dashboard-month');
  await app.press('dashboard.periods.custom', 'tab');
  await getControl(page, new RegExp(app.t('dashboard.figures.revenueCents'))).click();
  await app.capture('dashboard-definition');
  await app.openAs((await createVenue()).owner, '/dashboard');
  await app.capture('dashboard-empty');
});

test('data requests', async ({ app, page }) => {
  const { owner } = await createVenue();
  await app.openAs(owner, '/settings/exports');
  await app.capture('exports-empty');
  await app.press('dataRequests.exports.request');
  await page.getByText(app.t('dataRequests.exports.files.journal')).waitFor();
  await app.capture('exports');
  await page.goto('/settings/deletions');
  await app.capture('deletions-empty');

  const [customer] = (await app.owner.get('/customers', { search: 'École' })).items;
  await app.owner.post('/data-requests', { kind: 'deletion', customerId: customer.id });
  await app.openAs('owner', '/settings/deletions');
  await app.capture('deletions');
  await app.press('dataRequests.deletions.review');
  await app.capture('deletions-review');
});
