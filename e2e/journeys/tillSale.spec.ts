import { expect, test } from '@playwright/test';

import { createProduct } from '../../test/support/inventory';
import { createOpenTill } from '../../test/support/tills';
import { createMember, createVenue } from '../../test/support/venue';
import { getControl, scanWithKeyboard, storeCredentials, storeTill } from '../support/device';

async function openTill(page, venue, tillValues) {
  const till = await createOpenTill(venue, tillValues);
  const cashier = await createMember(venue, 'cashier');
  await storeCredentials(page.context(), cashier.token, venue.location.id);
  await storeTill(page.context(), till.id);
  await page.goto('/till');
}

test('a sale is split between cash and the terminal, printed and checked in', async ({ page }) => {
  const venue = await createVenue();
  const mug = await createProduct(venue);
  await openTill(page, venue, { printerAddress: '192.0.2.10' });

  await test.step('fill the basket', async () => {
    await getControl(page, /^Treetop course · Adult/).waitFor();
    await scanWithKeyboard(page, mug.barcode);
    await getControl(page, /^Treetop course · Adult/).click();
    await getControl(page, 'Pay').click();
  });

  await test.step('pay', async () => {
    await getControl(page, 'Pay only a part').click();
    await page.getByLabel('Part to pay now').fill('7');
    await getControl(page, 'Confirm €7.00 in cash').click();
    await getControl(page, 'Confirm €30.00 in cash').waitFor();
    await getControl(page, 'Terminal', 'radio').click();
    await getControl(page, 'Charge €30.00 on the terminal').click();
    await getControl(page, 'Approve').click();
    await expect(page.getByText('Paid in full')).toBeVisible();
  });

  await test.step('print and check in', async () => {
    await getControl(page, 'Print').click();
    await getControl(page, 'Check in now').click();
    await expect(page.getByText('1 person checked in.')).toBeVisible();
    await getControl(page, 'Done').click();
    await getControl(page, 'Fake printer').click();
    await expect(page.getByText(/Total +€37.00/)).toBeVisible();
  });

  expect((await venue.owner.get(`/products/${mug.id}`)).stockQty).toBe(19);
  expect((await venue.owner.get(`/slots/${venue.slot.id}`)).checkedInCount).toBe(1);
});

test('a walk-in ticket for exact cash takes 4 taps, and reaches the print dialog', async ({
  page,
}) => {
  await openTill(page, await createVenue(), { printsByDefault: true });

  for (const name of [/^Treetop course · Adult/, 'Pay', 'Confirm €25.00 in cash', 'Done']) {
    await getControl(page, name).click();
  }

  const printedDocument = page.frameLocator('#print-frame');
  await expect(printedDocument.locator('body')).toContainText('Receipt no. 1');
  await expect(printedDocument.locator('svg')).toHaveCount(1);
});
