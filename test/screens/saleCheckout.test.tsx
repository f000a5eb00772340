import { act, screen } from '@testing-library/react-native';

import { useBasketStore } from '@/stores/basketStore';

import { useFakePrinterStore } from '../../dev/devices/fakePrinter';
import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { payPartInCash } from '../support/flows';
import { generateEmail, waitForMail } from '../support/mail';
import { waitForPages } from '../support/printer';
import { dropNextResponse } from '../support/requests';
import { createOpenTill, sellGiftCard } from '../support/tills';
import { createMember, createVenue } from '../support/venue';

let venue;
let till;
let saleId;

/** Opens Checkout on a basket of 42.50. */
async function startCheckout(tillValues = {}, services = {}) {
  venue = await createVenue();
  till = await createOpenTill(venue, { printerAddress: '192.0.2.10', ...tillValues });
  const cashier = await createMember(venue, 'cashier');
  await renderApp(cashier, { path: 'till', tillId: till.id, ...services });
  await pressControl(/^Treetop course · Adult/);
  await pressControl(/^Treetop course · Child/);
  await pressControl('Pay');
  await screen.findByText('Left to pay');
  saleId = useBasketStore.getState().checkout.saleId;
}

const getSale = () => venue.owner.get(`/sales/${saleId}`);

async function getGiftCardBalance({ code }) {
  return (await venue.owner.post('/gift-cards/lookup', { code })).balanceCents;
}

async function enterGiftCard({ code }) {
  await pressControl('Gift card', 'radio');
  await typeText('Gift card code', code);
  await pressControl('Check balance');
}

async function chargeCard() {
  await pressControl('Card', 'radio');
  await pressControl(/^Charge .* by card/);
}

describe('tenders', () => {
  test('20.00 in cash and the rest by a 30.00 gift card leave 7.50 on it (acceptance check 5)', async () => {
    await startCheckout();
    const giftCard = await sellGiftCard(venue, till, 3000);

    await payPartInCash('20');
    await screen.findByText('Set aside or cancel');
    await enterGiftCard(giftCard);
    await expectText('€7.50');
    await pressControl('Confirm €22.50 by gift card');

    await expectText('Paid in full');
    expect((await getSale()).status).toBe('paid');
    expect(await getGiftCardBalance(giftCard)).toBe(750);
  });

  test('a standalone reader is charged by the cashier, who relays its approval', async () => {
    await startCheckout();
    await chargeCard();
    await expectText('Key €42.50 into the reader');

    await pressControl('Approved');

    await expectText('Paid in full');
  });

  test('after a terminal timeout, nothing is charged again until it is resolved', async () => {
    const paymentTerminal = { chargeCard: jest.fn(async () => ({ outcome: 'timeout' })) };
    await startCheckout({}, { paymentTerminal });
    await pressControl('Pay only a part');
    await typeText('Part to pay now', '30');
    await chargeCard();
    await expectText('What does the reader show?');
    expect(screen.queryByRole('radio', { name: 'Card' })).toBeNull();
    expect((await getSale()).payments).toMatchObject([{ status: 'pending', amountCents: 3000 }]);

    await pressControl('Set aside or cancel');
    await expectText('First say what the card reader shows.');
    await pressControl(/Keep its payments/);
    await pressControl('Resume 1 sale set aside');
    await pressControl(/€42.50 due/);
    await pressControl('Approved');

    await expectText('Confirm €12.50 in cash');
    expect(paymentTerminal.chargeCard.mock.calls).toEqual([[3000]]);
  });

  test('a card payment whose response was lost is charged once after Retry', async () => {
    const paymentTerminal = { chargeCard: jest.fn(async () => ({ outcome: 'approved' })) };
    await startCheckout({}, { paymentTerminal });
    dropNextResponse('/payments');
    await chargeCard();

    await pressControl('Retry');

    await expectText('Paid in full');
    expect(paymentTerminal.chargeCard.mock.calls).toEqual([[4250]]);
  });

  test('cancelling after a declined card returns the gift card’s share', async () => {
    const paymentTerminal = { chargeCard: async () => ({ outcome: 'declined' }) };
    await startCheckout({}, { paymentTerminal });
    const giftCard = await sellGiftCard(venue, till, 3000);
    await enterGiftCard(giftCard);
    await pressControl('Confirm €30.00 by gift card');
    await screen.findByText('Confirm €12.50 in cash');
    await chargeCard();
    await expectText(/^The card was not charged/);
    expect(screen.getByRole('radio', { name: 'Card' })).toBeChecked();

    await pressControl('Close');
    await pressControl(/€30.00 goes back on the gift card/);

    await expectText('Sale cancelled.');
    expect(await getGiftCardBalance(giftCard)).toBe(3000);
  });

  test('closing before any tender frees the places and keeps the basket', async () => {
    await startCheckout();

    await pressControl('Close');

    await expectNoText('Left to pay');
    expect((await venue.owner.get(`/slots/${venue.slot.id}`)).bookedCount).toBe(0);
    await expectText('2 items');
  });
});

describe('receipts', () => {
  test('the till’s defaults print the receipt and tickets, and check in', async () => {
    await startCheckout({ printsByDefault: true, checksInByDefault: true });

    await pressControl('Confirm €42.50 in cash');

    await expectText('2 people checked in.');
    const [receipt] = await waitForPages(3);
    expect(receipt).toMatch(/Total +€42.50/);
    expect(useFakePrinterStore.getState().drawerKickCount).toBe(1);
  });

  test('an offline printer leaves the sale paid, and Retry prints the original', async () => {
    await startCheckout({ printsByDefault: true });
    useFakePrinterStore.setState({ isOffline: true });
    await pressControl('Confirm €42.50 in cash');
    await expectText(/^Printer offline/);
    expect((await getSale()).status).toBe('paid');

    act(() => useFakePrinterStore.setState({ isOffline: false }));
    await pressControl('Retry');

    const [receipt] = await waitForPages(3);
    expect(receipt).not.toContain('DUPLICATE');
  });

  test('a second print is marked as a duplicate', async () => {
    await startCheckout({ printsByDefault: true });
    await pressControl('Confirm €42.50 in cash');

    await pressControl('Reprint');

    expect((await waitForPages(6))[3]).toContain('DUPLICATE 1');
  });

  test('e-mailing a walk-in’s receipt asks for an address', async () => {
    const email = generateEmail();
    await startCheckout();
    await pressControl('Confirm €42.50 in cash');

    await pressControl('E-mail');
    await typeText('Customer’s e-mail address', email);
    await pressControl('Send the receipt');

    await expectText(`On its way to ${email}.`);
    expect((await waitForMail(email, /^Receipt/)).subject).toBe('Receipt no. 1 · Parc des Cimes');
  });
});
