import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { scanWithKeyboard } from '../support/flows';
import { createProduct } from '../support/inventory';
import { createMember, createVenue } from '../support/venue';

let venue;

beforeEach(async () => {
  venue = await createVenue();
});

function openInventory(path = 'inventory', apiClient = venue.owner) {
  return renderApp(apiClient, { path });
}

async function listProducts() {
  return (await venue.owner.get('/products', { locationId: venue.location.id })).items;
}

test('the empty inventory offers "Add product", and lists the product once saved', async () => {
  await openInventory();
  await expectText('No products yet');

  await pressControl('Add product');
  await typeText('Name', 'Guide book');
  await typeText('Price with VAT', '9,50');
  await typeText('VAT', '5,5');
  await typeText('Opening stock', '17');
  await pressControl('Save');

  await expectText('Guide book');
  expect(await listProducts()).toMatchObject([{ priceCents: 950, vatRate: '5.5', stockQty: 17 }]);
});

test('an invalid reorder level is reported beside its field', async () => {
  await openInventory('product-editor');

  await typeText('Reorder level', '2.5');
  await pressControl('Save');

  await expectText('Enter a whole number from 0 to 1,000,000.');
});

test('a barcode that is in use names the other product', async () => {
  await createProduct(venue);
  await openInventory('product-editor?barcode=3760000000123');

  await typeText('Name', 'Cap');
  await typeText('Price with VAT', '14');
  await pressControl('Save');

  await expectText('“Mug” already has this barcode.');
});

test('the low-stock filter hides products above their reorder level', async () => {
  await createProduct(venue, { stockQty: 5, reorderLevel: 5 });
  await createProduct(venue, { name: 'Cap', barcode: null });
  await openInventory();
  await expectText('Cap');

  await pressControl('Low stock · 1', 'checkbox');

  await expectNoText('Cap');
  await expectText('Mug');
});

test('the drawer counts the products that are low on stock', async () => {
  await createProduct(venue, { stockQty: 5, reorderLevel: 5 });

  await openInventory('');

  const options = { includeHiddenElements: true };
  expect(await screen.findByLabelText('1 product is low on stock', options)).toBeTruthy();
});

test('a scanner on the wrong keyboard layout opens the product', async () => {
  await createProduct(venue);
  await openInventory();

  await scanWithKeyboard('"è-ààààààà&é"');

  await expectText('3760000000123');
});

test('an unknown barcode offers a new product with that barcode', async () => {
  await createProduct(venue);
  await openInventory();

  await scanWithKeyboard('4006381333931');
  await expectText('No product has this barcode.');
  await pressControl('Add product');

  expect(await screen.findByDisplayValue('4006381333931')).toBeOnTheScreen();
});

test('a loss beyond the stock is saved, with a warning', async () => {
  const product = await createProduct(venue, { stockQty: 2 });
  await openInventory(`products/${product.id}`);

  await pressControl('Add movement');
  await pressControl('Loss', 'radio');
  await typeText('Quantity lost', '3');
  await pressControl('Save');

  await expectText('Negative stock');
  expect(await listProducts()).toMatchObject([{ stockQty: -1 }]);
});

test('an adjustment accepts a counted quantity of zero', async () => {
  const product = await createProduct(venue);
  await openInventory(`products/${product.id}`);

  await pressControl('Add movement');
  await pressControl('Adjustment', 'radio');
  await typeText('Quantity counted', '0');
  await pressControl('Save');

  await expectText('−20');
});

test('a new supplier is listed', async () => {
  await openInventory();

  await pressControl('Suppliers', 'tab');
  await pressControl('Add supplier');
  await typeText('Name', 'Atelier Brive');
  await pressControl('Save');

  await expectText('Atelier Brive');
});

test('a supplier’s international number is dialled without its trunk prefix', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await venue.owner.post('/suppliers', { name: 'Atelier Brive', phone: '+33 (0)5 36 49 12 34' });
  await openInventory();
  await pressControl('Suppliers', 'tab');

  await pressControl('+33 (0)5 36 49 12 34');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+33536491234');
});

test('a cashier sees the stock and cannot change it', async () => {
  const product = await createProduct(venue);

  await openInventory(`products/${product.id}`, await createMember(venue, 'cashier'));

  await expectText('In stock');
  expect(screen.queryByRole('button', { name: /Edit|Add movement/ })).toBeNull();
});

test('an edited product shows its new price and keeps its stock', async () => {
  const product = await createProduct(venue);
  await openInventory(`products/${product.id}`);

  await pressControl('Edit');
  await typeText('Name', 'Enamel mug');
  await typeText('Price with VAT', '13,50');
  await pressControl('Save');

  await expectText(/€13\.50/);
  expect(await listProducts()).toMatchObject([
    { name: 'Enamel mug', priceCents: 1350, barcode: product.barcode, stockQty: 20 },
  ]);
});

test('an edited supplier is listed with its new name', async () => {
  await venue.owner.post('/suppliers', { name: 'Atelier Brive', email: 'brive@example.org' });
  await openInventory();

  await pressControl('Suppliers', 'tab');
  await pressControl(/^Edit.*Atelier Brive/);
  await typeText('Name', 'Atelier Tulle');
  await pressControl('Save');

  await expectText('Atelier Tulle');
  await expectNoText('Atelier Brive');
  await expectText('brive@example.org');
});
