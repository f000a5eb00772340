import { createOpenTill } from '../../test/support/tills';
import { createLocation, createOrganization } from '../../test/support/venue';
import { getControl, scanWithKeyboard, storeTill } from '../support/device';
import { test } from '../support/screenshots';

const GLOVES_BARCODE = '3760000000116';

function pressTile(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) }).click();
}

/** Each run has its own till, so that no other run's open sales appear on it. */
async function openTill(app, context, { owner = app.owner, location = app.castle, role }) {
  const till = await createOpenTill({ owner, location });
  await storeTill(context, till.id);
  await app.openAs(role ?? owner, '/till', location.id);
  return till;
}

test('till', async ({ app, page, context, viewport }) => {
  const isPhone = viewport.width < 700;
  await openTill(app, context, { role: 'cashier' });
  await app.capture('till-empty-basket');
  for (const name of ['Gardens · Adult', 'Gardens · Adult', 'Gardens · Child']) {
    await pressTile(page, name);
  }
  await pressTile(page, 'Guided tour · Adult');
  await scanWithKeyboard(page, GLOVES_BARCODE);
  await app.capture('till');
  if (isPhone) await getControl(page, /^5 /).click();
  await app.capture('till-basket');

  await getControl(page, new RegExp(`^${app.t('selling.basket.changeSlot')}`)).click();
  await app.capture('till-slot');
  await app.press('common.close');
  await app.press('discounts.title');
  await app.press('discounts.apply');
  await app.capture('till-discount-errors');
  await getControl(page, /^10\D/, 'radio').click();
  await app.fill('discounts.reason', 'Resident');
  await app.capture('till-discount');
  await app.press('discounts.apply');
  await app.capture('till-basket-discount');
  await app.press('selling.basket.clear');
  await app.capture('till-clear');
  await app.press('common.goBack');
  await app.press('selling.basket.addCustomer');
  await app.capture('till-customer');
  await app.press('common.close');
  if (isPhone) await app.press('common.close');
  await context.setOffline(true);
  await app.capture('till-offline');
});

test('till search, gift card and favorites', async ({ app, page, context }) => {
  await openTill(app, context, { role: 'manager' });
  await pressTile(page, app.t('selling.giftCard.title'));
  await app.capture('till-gift-card');
  await app.press('common.close');
  await app.press('inventory.scanTitle');
  await app.capture('till-camera');
  await app.press('common.close');
  await app.fill('inventory.search', 'kayak');
  await app.capture('till-no-match');
  await app.press('common.clearSearch');
  await app.press('selling.categories.entry', 'checkbox');
  await app.press('selling.favorites.edit');
  await app.capture('till-favorites');
});

test('till with a sale set aside', async ({ app, page, context }) => {
  const till = await openTill(app, context, { role: 'cashier' });
  await app.owner.post('/sales', {
    tillId: till.id,
    lines: [{ giftCardAmountCents: 5000 }],
    payments: [{ method: 'cash', amountCents: 2000 }],
  });
  await page.reload();
  await app.capture('till-set-aside');
  await app.press('selling.setAside.resume', 'button', { count: 1 });
  await app.capture('till-set-aside-list');
});

test('till without data', async ({ app, page, context }) => {
  const owner = await createOrganization();
  await openTill(app, context, { owner, location: await createLocation(owner) });
  await app.capture('till-empty');
  await page.route('**/till-catalog?*', () => {});
  await page.goto('/till');
  await page.getByRole('heading', { name: 'Front till' }).waitFor();
  await app.capture('till-loading', { isLoading: true });
  await page.route('**/till-catalog?*', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await app.capture('till-error');
});
