import { createSite } from '../../test/support/venue';
import { getControl } from '../support/device';
import { test } from '../support/screenshots';

test('inventory', async ({ app, page, viewport }) => {
  await app.openAs('manager', '/inventory');
  await app.capture('inventory');
  await app.fill('inventory.search', 'kayak');
  await app.capture('inventory-no-match');
  await app.press('inventory.tabs.suppliers', 'tab');
  await app.capture('inventory-suppliers');
  await app.press('inventory.suppliers.editNamed', 'button', { name: 'Comptoir du Périgord' });
  await app.capture('inventory-supplier');
  await app.press('inventory.suppliers.delete');
  await app.capture('inventory-supplier-delete');
  await page.reload();
  await app.press('inventory.tabs.movements', 'tab');
  await app.capture('inventory-movements');
  await app.press('inventory.tabs.products', 'tab');
  if (viewport.width < 1200) {
    await app.press('shell.openMenu');
    await app.capture('inventory-drawer');
    await page.reload();
  }
  await getControl(page, /Apple juice/).click();
  await app.capture('inventory-product');
  await app.press('inventory.movement.add');
  await app.press('common.save');
  await app.capture('inventory-movement-errors');
  await app.fill('inventory.movement.qty.receipt', '24');
  await app.capture('inventory-add-movement');
  await app.fill('inventory.movement.qty.receipt', '');
  await app.press('common.close');
  await app.press('common.edit');
  await app.capture('inventory-product-editor');
  await page.goto('/product-editor');
  await app.press('common.save');
  await app.capture('inventory-product-errors');
});

test('inventory without data', async ({ app, context }) => {
  const { owner, location } = await createSite();
  await app.openAs(owner, '/inventory', location.id);
  await app.capture('inventory-empty');
  await app.press('inventory.tabs.suppliers', 'tab');
  await app.capture('inventory-suppliers-empty');
  await app.press('inventory.tabs.movements', 'tab');
  await app.capture('inventory-movements-empty');
  await app.press('inventory.tabs.products', 'tab');
  await context.setOffline(true);
  await app.capture('inventory-offline');
});
