import { expect, test } from '@playwright/test';

import { createProduct } from '../../test/support/inventory';
import { createOpenTill } from '../../test/support/tills';
import { createVenue } from '../../test/support/venue';
import { getControl, openDevice, scanWithKeyboard } from '../support/device';

test('real keystrokes of a scanner in a focused quantity add a line', async ({ browser }) => {
  const venue = await createVenue();
  const product = await createProduct(venue);
  await createOpenTill(venue);
  const viewport = { width: 1180, height: 820 };
  const page = await openDevice(browser, venue.owner, { path: '/till', viewport });
  await getControl(page, /Front till/).click();
  await getControl(page, /^Treetop course · Adult, /).click();
  const quantity = page.getByLabel('Quantity: Treetop course · Adult');
  await quantity.click();

  await scanWithKeyboard(page, product.barcode);

  await expect(page.getByLabel('Quantity: Mug')).toHaveValue('1');
  await expect(quantity).toHaveValue('1');
});
