import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { Touchable } from '@/components/Touchable';

import {
  expectNoText,
  expectText,
  openSection,
  pressControl,
  renderApp,
  setNetworkState,
  typeText,
} from '../support/app';
import { enterPin } from '../support/flows';
import { createProduct } from '../support/inventory';
import { blockResponses, transformResponses } from '../support/requests';
import { createOpenTill, createPinMember, PIN } from '../support/tills';
import { createLaterSlot, createReservation, createVenue } from '../support/venue';

// Every tile and stepper button renders one `Touchable`, so its calls count their renders.
jest.mock('@/components/Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('@/components/Touchable').Touchable),
}));

const ADULT_TILE = /^Treetop course · Adult, /;
const MUG_TILE = /^Mug, /;
const BARCODE = '3760000000123';

let venue;
let cashier;
let till;

beforeEach(async () => {
  venue = await createVenue();
  cashier = await createPinMember(venue, 'cashier');
  till = await createOpenTill(venue, { memberIds: [cashier.member.id] });
});

async function openTill({ apiClient = cashier, width = 1000 } = {}) {
  await renderApp(apiClient, { path: 'till', tillId: till.id, width });
  await screen.findByRole('button', { name: ADULT_TILE });
}

async function listSales(status = 'paid') {
  return (await venue.owner.get('/sales', { locationId: venue.location.id, status })).items;
}

async function confirmCashPayment() {
  await pressControl(/^Confirm .* in cash$/);
  await pressControl('Done');
}

async function payInCash() {
  await pressControl('Pay');
  await confirmCashPayment();
}

async function submitText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent(input, 'focus'));
  await act(async () => fireEvent.changeText(input, text));
  await act(async () => fireEvent(input, 'submitEditing', { nativeEvent: { text } }));
}

async function expectQuantity(label, qty) {
  expect(await screen.findByLabelText(`Quantity: ${label}`)).toHaveDisplayValue(String(qty));
}

async function applyDiscount(percentage) {
  await pressControl(percentage, 'radio');
  await typeText('Reason', 'Resident');
  await pressControl('Apply discount');
}

test('a walk-in ticket for exact cash takes 4 taps', async () => {
  await openTill({ width: 390 });

  await pressControl(ADULT_TILE);
  await pressControl('Pay');
  await pressControl('Confirm €25.00 in cash');
  await pressControl('Done');

  await expectText('0 items');
  expect(await listSales()).toMatchObject([{ totalCents: 2500, methods: ['cash'] }]);
});

test('selling 1 of 5 leaves 4, a sale movement and the low-stock flag (acceptance check 9)', async () => {
  await createProduct(venue, { stockQty: 5, reorderLevel: 5 });
  await openTill({ width: 390 });

  await pressControl(MUG_TILE);
  await payInCash();
  await expectText('Low stock · 4');
  await openSection('Inventory');

  const productCard = within(await screen.findByRole('button', { name: 'Mug' }));
  expect(productCard.getByText('Low stock')).toBeOnTheScreen();
  expect(productCard.getByText('4')).toBeOnTheScreen();
  await pressControl('Movements', 'tab');
  await expectText(/^Sale · .*Léa Morvan$/);
  await expectText('−1');
});

test('a scanner on the wrong keyboard layout adds the product', async () => {
  await createProduct(venue);
  await openTill();

  await submitText('Barcode scanner input', '"è-ààààààà&é"');

  await expectQuantity('Mug', 1);
});

test('a barcode scanned while a quantity has focus adds a line and keeps the quantity', async () => {
  await createProduct(venue);
  await openTill();
  await pressControl(ADULT_TILE);
  await pressControl(ADULT_TILE);

  await submitText('Quantity: Treetop course · Adult', BARCODE);

  await expectQuantity('Mug', 1);
  await expectQuantity('Treetop course · Adult', 2);
});

test('a typed quantity is priced by the server, with its VAT', async () => {
  await openTill();
  await pressControl(ADULT_TILE);

  await typeText('Quantity: Treetop course · Adult', '8');

  await expectText('€18.18');
});

test('paying before the preview arrives is refused if the displayed total is stale', async () => {
  await openTill();
  transformResponses('/till-catalog', (catalog) => ({
    ...catalog,
    products: catalog.products.map((product) => ({ ...product, priceCents: 900 })),
  }));
  await createProduct(venue, { priceCents: 1200 });
  blockResponses('/sales/preview');
  await pressControl(/^Mug, €9.00/);

  await pressControl('Pay');

  await expectText(/The total is now €12.00/);
  expect(await listSales('open')).toEqual([]);
});

test('a barcode that stays in front of the camera is added once', async () => {
  await createProduct(venue);
  await openTill();
  await pressControl('Scan a barcode');

  const { onBarcodeScanned } = screen.UNSAFE_getByType('CameraView').props;
  await act(async () => [1, 2, 3].forEach(() => onBarcodeScanned({ data: BARCODE })));

  await expectText('1 item');
});

test('the search ignores accents', async () => {
  await createProduct(venue, { name: 'Crêpe' });
  await openTill();

  await typeText('Search or scan a product', 'crepe');

  await expectNoText('Treetop course · Adult');
  await expectText('Crêpe');
});

test('a timed ticket takes the next slot that has room', async () => {
  await createReservation(venue, { adultCount: 10 });
  const laterSlot = await createLaterSlot(venue, 2);
  await openTill();

  await pressControl(ADULT_TILE);
  await payInCash();

  expect((await venue.owner.get(`/slots/${laterSlot.id}`)).bookedCount).toBe(1);
});

test('a basket above the slot’s capacity is refused, and kept', async () => {
  await createReservation(venue, { adultCount: 9 });
  await openTill();
  await pressControl(ADULT_TILE);
  await pressControl(ADULT_TILE);

  await pressControl('Pay');
  await pressControl('Go back');

  await expectQuantity('Treetop course · Adult', 2);
  expect(await listSales('open')).toEqual([]);
});

test('two gift cards are sold to a customer as two cards', async () => {
  await venue.owner.post('/customers', { name: 'Camille Roux' });
  await openTill();
  await pressControl(/^Gift card, /);
  await pressControl('€30', 'radio');
  await pressControl('Add to basket');
  await pressControl('More: Gift card');
  await pressControl('Add customer');
  await typeText('Name, phone or e-mail', 'Camille');
  await pressControl(/Camille Roux/);

  await payInCash();

  const [{ id }] = await listSales();
  expect(await venue.owner.get(`/sales/${id}`)).toMatchObject({
    customerName: 'Camille Roux',
    giftCards: [{ balanceCents: 3000 }, { balanceCents: 3000 }],
  });
});

test('a cashier’s discount is approved by a manager’s PIN', async () => {
  await createPinMember(venue, 'manager', 'Hugo Bernard');
  await openTill();
  await pressControl(ADULT_TILE);
  await pressControl('Discount');
  await applyDiscount('10%');

  await pressControl('Pay');
  await enterPin(PIN, 'Approve');
  await confirmCashPayment();

  expect(await listSales()).toMatchObject([{ totalCents: 2250, discountCents: 250 }]);
});

test('a discount needs a reason', async () => {
  await openTill();
  await pressControl(ADULT_TILE);
  await pressControl('Discount');

  await pressControl('10%', 'radio');
  await pressControl('Apply discount');

  await expectText('This is required.');
});

test('a discount on one line of a reservation lowers its balance', async () => {
  const reservation = await createReservation(venue, { adultCount: 2, childCount: 1 });
  await renderApp(venue.owner, { path: `reservations/${reservation.id}` });

  await pressControl('Discount');
  await pressControl(/^Apply to/);
  await pressControl(/^2 × Adult/, 'radio');
  await applyDiscount('50%');

  await expectText('Take payment · €42.50');
});

test('offline, the basket is kept and cannot be paid', async () => {
  await openTill();
  await pressControl(ADULT_TILE);

  await setNetworkState({ type: 'none', isConnected: false });

  await waitFor(() => expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled());
  await expectQuantity('Treetop course · Adult', 1);
});

test('the basket is still there after locking and unlocking', async () => {
  await openTill();
  await pressControl(ADULT_TILE);

  await pressControl('Lock the till');
  await expectText('Front till is locked');
  await pressControl(/Léa/, 'radio');
  await enterPin(PIN, 'Unlock');

  await expectQuantity('Treetop course · Adult', 1);
});

test('a sale that was set aside is resumed without touching the basket', async () => {
  const product = await createProduct(venue);
  await venue.owner.post('/sales', {
    tillId: till.id,
    lines: [{ productId: product.id, qty: 1 }],
    payments: [{ method: 'cash', amountCents: 500 }],
  });
  await openTill();
  await pressControl(ADULT_TILE);

  await pressControl('Resume 1 sale set aside');
  await pressControl(/€7.00 due/);
  await confirmCashPayment();

  expect(await listSales()).toMatchObject([{ totalCents: 1200 }]);
  await expectQuantity('Treetop course · Adult', 1);
});

test('a chosen favourite becomes the first page', async () => {
  await createProduct(venue);
  await openTill();

  await pressControl('Edit favourites');
  await pressControl(MUG_TILE, 'checkbox');
  await screen.findByRole('checkbox', { name: MUG_TILE, checked: true });
  await pressControl('Done');

  await expectNoText('Treetop course · Adult');
  await expectText('Mug');
});

test('the till’s menu opens its last sale', async () => {
  await createProduct(venue);
  await openTill();
  await pressControl(MUG_TILE);
  await payInCash();

  await pressControl('Till menu');
  await pressControl(/Last sale/);

  await expectText('1 × Mug');
});

describe('with 300 products', () => {
  const POSTCARD_TILE = /^Postcard \d+, /;

  beforeEach(async () => {
    const product = await createProduct(venue);
    const postcards = Array.from({ length: 299 }, (_, index) => ({
      ...product,
      id: randomUUID(),
      name: `Postcard ${index}`,
    }));
    await openTill();
    transformResponses('/till-catalog', (catalog) => ({
      ...catalog,
      products: [product, ...postcards],
    }));
    // The live update makes the app refetch the catalog.
    await createProduct(venue, { name: 'Cap', barcode: null });
    await expectText('Postcard 0');
  });

  test('only the tiles near the viewport are mounted', () => {
    expect(screen.getAllByLabelText(POSTCARD_TILE).length).toBeLessThan(40);
  });

  test('adding an item renders its tile and its basket line once, and no others', async () => {
    await pressControl(ADULT_TILE);
    await pressControl(MUG_TILE);
    await expectText('€4.27');
    const tile = screen.getByRole('button', { name: MUG_TILE });
    jest.mocked(Touchable).mockClear();

    act(() => fireEvent.press(tile));

    const renderedLabels = jest.mocked(Touchable).mock.calls.map(([props]) => props['aria-label']);
    expect(renderedLabels.filter((label) => /Mug|Postcard|Treetop/.test(label ?? ''))).toEqual([
      'Mug, €12.00, 20 in stock, 2 in the basket',
      'Fewer: Mug',
      'More: Mug',
    ]);
  });
});
