import { screen, waitFor } from '@testing-library/react-native';

import { useFakePrinterStore } from '../../dev/devices/fakePrinter';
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
import { generateEmail, waitForMail } from '../support/mail';
import { waitForPages } from '../support/printer';
import { dropNextResponse } from '../support/requests';
import { createOpenTill, createPinMember, PIN } from '../support/tills';
import { createMember, createReservation, createVenue } from '../support/venue';

let venue;
let till;
let mug;

beforeEach(async () => {
  venue = await createVenue();
  till = await createOpenTill(venue);
  mug = await createProduct(venue, { stockQty: 5 });
});

function createSale(line, method, amountCents, tender = {}) {
  const payments = [{ method, amountCents, ...tender }];
  return venue.owner.post('/sales', { tillId: till.id, lines: [line], payments });
}

function sellMugs(qty) {
  return createSale({ productId: mug.id, qty }, 'cash', qty * 1200);
}

async function listTenders(sale) {
  const { payments } = await venue.owner.get(`/sales/${sale.id}`);
  return payments.map(({ method, amountCents }) => [method, amountCents]);
}

async function openRefund(sale, apiClient = venue.owner) {
  await renderApp(apiClient, { path: `sales/${sale.id}` });
  await pressControl('Refund');
}

test('the history finds a sale by its amount and opens it', async () => {
  await sellMugs(1);
  await sellMugs(3);
  await renderApp(await createMember(venue, 'cashier'));
  await openSection('Sales');
  await expectText('Receipt 1');

  await typeText('Receipt, amount or name', '36,00');
  await expectNoText('Receipt 1');
  await pressControl(/Receipt 2/);

  await expectText('3 × Mug');
});

test('an empty history says where sales come from', async () => {
  await renderApp(venue.owner, { path: 'sales' });

  await expectText('No sales yet');
});

test('a receipt is reprinted from the sale’s detail as a duplicate', async () => {
  await venue.owner.patch(`/tills/${till.id}`, { version: 1, printerAddress: '192.0.2.10' });
  await renderApp(venue.owner, { path: `sales/${(await sellMugs(1)).id}`, tillId: till.id });

  await pressControl('Print');
  await pressControl('Reprint');

  const [original, duplicate] = await waitForPages(2);
  expect(original).toMatch(/Total +€12\.00/);
  expect(duplicate).toContain('DUPLICATE 1');
});

test('a receipt is e-mailed from the sale’s detail', async () => {
  const email = generateEmail();
  await renderApp(venue.owner, { path: `sales/${(await sellMugs(1)).id}` });

  await pressControl('E-mail');
  await typeText('Customer’s e-mail address', email);
  await pressControl('Send the receipt');

  expect((await waitForMail(email, /^Receipt/)).subject).toBe('Receipt no. 1 · Parc des Cimes');
});

test('refunding two of three mugs restocks them and says what to hand back', async () => {
  await openRefund(await sellMugs(3));

  await pressControl('More: Mug');
  await pressControl('More: Mug');
  await pressControl('Refund €24.00');

  await expectText('Give back €24.00 in cash.');
  expect((await venue.owner.get(`/products/${mug.id}`)).stockQty).toBe(4);
});

test('a cash refund opens the drawer of the device’s till', async () => {
  await venue.owner.patch(`/tills/${till.id}`, { version: 1, printerAddress: '192.0.2.10' });
  await renderApp(venue.owner, { path: `sales/${(await sellMugs(2)).id}`, tillId: till.id });
  await pressControl('Refund');

  await pressControl('More: Mug');
  await pressControl('Refund €12.00');

  await waitFor(() => expect(useFakePrinterStore.getState().drawerKickCount).toBe(1));
});

test('a refund whose response was lost is not repeated', async () => {
  const sale = await sellMugs(3);
  await openRefund(sale);
  await pressControl('More: Mug');
  dropNextResponse('/refunds');

  await pressControl('Refund €12.00');
  await pressControl('Retry');

  await expectText('€12.00 refunded');
  expect(await listTenders(sale)).toEqual([
    ['cash', 3600],
    ['cash', -1200],
  ]);
});

test('a cashier’s refund needs a manager’s PIN', async () => {
  await createPinMember(venue, 'manager');
  await openRefund(await sellMugs(1), await createMember(venue, 'cashier', 'Sofia Duarte'));

  await pressControl('Refund €12.00');
  await enterPin(PIN, 'Approve');

  await expectText('€12.00 refunded');
});

test('a refund asks which of several open tills gives the money', async () => {
  const shopTill = await createOpenTill(venue, { name: 'Shop' });
  const sale = await sellMugs(1);
  await openRefund(sale);

  await pressControl('Refund €12.00');
  await pressControl(/Shop/, 'radio');

  await expectText('€12.00 refunded');
  expect((await venue.owner.get(`/sales/${sale.id}`)).payments[1].tillId).toBe(shopTill.id);
});

test('a voucher’s refund shows the new gift card', async () => {
  await openRefund(await createSale({ ticketTypeId: venue.adult.id }, 'voucher', 2500));

  await pressControl('Refund €25.00');

  await expectText('Give the customer this new gift card of €25.00.');
});

test('a refund to another method needs a reason', async () => {
  await openRefund(await sellMugs(1));

  await pressControl(/Refund to/);
  await pressControl('Card', 'radio');
  await pressControl('Refund €12.00');

  await expectText('This is required.');
});

test('refunds are disabled offline', async () => {
  await renderApp(venue.owner, { path: `sales/${(await sellMugs(1)).id}` });
  await expectText('1 × Mug');

  await setNetworkState({ isConnected: false });

  expect(screen.getByRole('button', { name: 'Refund' })).toBeDisabled();
});

test('a cancelled reservation offers to refund what was paid', async () => {
  const { id } = await createReservation(venue, { paymentMethod: 'cheque' });
  await venue.owner.post(`/reservations/${id}/cancel`, { version: 1, keptCents: 1000 });
  await renderApp(venue.owner, { path: `reservations/${id}` });

  await pressControl('Refund');
  await pressControl('Refund €40.00');

  await expectText('Give back €40.00 by cheque.');
});

test('a payment recorded as cash is corrected to card', async () => {
  const sale = await sellMugs(1);
  await renderApp(venue.owner, { path: `sales/${sale.id}` });

  await pressControl('Correct');
  await pressControl(/Really paid by/);
  await pressControl('Card', 'radio');
  await typeText('Reason', 'Wrong key');
  await pressControl('Correct the payment');

  await expectText('Payment corrected.');
  expect((await listTenders(sale)).at(-1)).toEqual(['card', 1200]);
});

test('an unfinished sale is resumed from its detail', async () => {
  const sale = await createSale({ productId: mug.id }, 'cash', 500);
  await renderApp(venue.owner, { path: `sales/${sale.id}` });

  await pressControl('Resume · €7.00 to pay');
  await pressControl('Confirm €7.00 in cash');

  await expectText('Paid in full');
});

test('the gift card lookup shows the balance and the ledger', async () => {
  const [{ code }] = (await createSale({ giftCardAmountCents: 3000 }, 'cash', 3000)).giftCards;
  await createSale({ productId: mug.id }, 'giftcard', 1200, { giftCardCode: code });
  await renderApp(await createMember(venue, 'cashier'), { path: 'gift-cards' });

  await typeText('Gift card code', code.toLowerCase());

  await expectText('€18.00');
  await expectText('−€12.00');
});

test('the gift card lookup reports an unknown code', async () => {
  await renderApp(venue.owner, { path: 'gift-cards' });

  await typeText('Gift card code', 'BBBBB CCCCC DDDDD');

  await expectText('No gift card has this code');
});

test('a manager changes how long gift cards are valid', async () => {
  await renderApp(await createMember(venue, 'manager'), { path: 'settings/gift-cards' });

  await typeText('A new card is valid for', '24');
  await pressControl('Save');

  await expectText('Saved');
  expect((await venue.owner.get('/gift-cards/settings')).validityMonths).toBe(24);
});
