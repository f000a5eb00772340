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
  await app.press('dashboard.periods.today', 'tab');
  await app.capture('dashboard-today');
  await app.press('dashboard.periods.month', 'tab');
  await app.capture('dashboard-month');
  await app.press('dashboard.periods.custom', 'tab');
  await app.capture('dashboard-custom');
  await getControl(page, new RegExp(app.t('dashboard.figures.revenueCents'))).click();
  await app.capture('dashboard-definition');
  await app.openAs((await createVenue()).owner, '/dashboard');
  await app.capture('dashboard-empty');
});
