import { createVenue } from '../../test/support/venue';
import { test } from '../support/screenshots';

test('data requests', async ({ app, page }) => {
  const { owner } = await createVenue();
  await app.openAs(owner, '/settings/exports');
  await app.capture('exports-empty');
  await app.press('dataRequests.exports.request');
  await page.getByText(app.t('dataRequests.exports.files.journal')).waitFor();
  await app.capture('exports');
  await page.goto('/settings/deletions');
  await app.capture('deletions-empty');
  await app.press('dataRequests.deletions.forMyself');
  await app.capture('deletions-request');

  const [customer] = (await app.owner.get('/customers', { search: 'École' })).items;
  await app.owner.post('/data-requests', { kind: 'deletion', customerId: customer.id });
  await app.openAs('owner', '/settings/deletions');
  await app.capture('deletions');
  await app.press('dataRequests.deletions.review');
  await app.capture('deletions-review');
});
