import { waitFor } from '@testing-library/react-native';

import { fakePrinter } from '../../dev/devices/fakePrinter';
import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { waitForPages } from '../support/printer';
import { createOpenTill, createTill } from '../support/tills';
import { createMember, createVenue } from '../support/venue';

/** A till with a float of 100.00 that sold tickets for 42.50. */
async function createTillWithSale(
  venue,
  { tender = { method: 'cash', tenderedCents: 5000 }, tillValues = {} } = {},
) {
  const till = await createOpenTill(venue, tillValues);
  await venue.owner.post('/sales', {
    tillId: till.id,
    lines: [venue.adult, venue.child].map(({ id }) => ({ ticketTypeId: id, qty: 1 })),
    payments: [{ ...tender, amountCents: 4250 }],
  });
  return till;
}

async function renderDrawer(saleOptions?) {
  const venue = await createVenue();
  const till = await createTillWithSale(venue, saleOptions);
  const path = `cash-drawers/${till.cashSession.id}`;
  const services = await renderApp(await createMember(venue, 'cashier'), { path });
  return { venue, till, services };
}

async function closeTill(counted) {
  await pressControl('Close the till');
  await typeText('Counted cash', counted);
  await pressControl('Close and make the Z report');
  await expectText('Z report no. 1');
}

test('a cashier chooses a till and opens it with a float', async () => {
  const venue = await createVenue();
  const till = await createTill(venue);
  await renderApp(await createMember(venue, 'cashier'), { path: 'till' });

  await pressControl(/Front till/);
  await typeText('Opening float', '80,50');
  await pressControl('Open the till');

  await expectText(/Adult/);
  expect((await venue.owner.get(`/tills/${till.id}`)).cashSession.openingFloatCents).toBe(8050);
});

test('cash taken out lowers the expected cash', async () => {
  await renderDrawer();
  await expectText('€142.50');

  await pressControl('Cash in or out');
  await typeText('Amount', '12.40');
  await typeText('Reason', 'Till rolls');
  await pressControl('Take cash out');

  await expectText('€130.10');
});

test('taking out more than the drawer holds is refused beside the amount', async () => {
  await renderDrawer();

  await pressControl('Cash in or out');
  await typeText('Amount', '200');
  await typeText('Reason', 'Bank');
  await pressControl('Take cash out');

  await expectText('The drawer should only hold €142.50.');
});

test('closing shows the Z report with its variance', async () => {
  await renderDrawer();

  await closeTill('141');

  await expectText('€1.50 short');
});

test('counting notes and coins fills in the counted cash', async () => {
  await renderDrawer();
  await pressControl('Close the till');

  await pressControl('Count notes and coins', 'switch');
  await typeText('€20', '7');
  await typeText('€0.50', '5');

  await expectText('Balanced');
});

test('a pending card payment explains why the till cannot close', async () => {
  await renderDrawer({ tender: { method: 'card' } });

  await expectText('1 card payment needs the reader’s answer before closing.');
});

test('a pending card payment is resolved from the drawer, which can then close', async () => {
  const { venue, till } = await renderDrawer({ tender: { method: 'card' } });

  await pressControl(/Card · €42\.50/);
  await pressControl('Approved');
  await expectText('Paid in full');
  await pressControl('Done');
  await expectNoText(/needs the reader’s answer/);
  await closeTill('100');

  await expectText('Balanced');
  expect((await venue.owner.get(`/tills/${till.id}`)).cashSession).toBeNull();
});

test('the Z report prints on the till’s ESC/POS printer', async () => {
  const { services } = await renderDrawer({ tillValues: { printerAddress: '192.0.2.10' } });
  await closeTill('141');

  await pressControl('Print');

  const [page] = await waitForPages(1);
  expect(page).toMatch(/Z report no\. 1.*Total VAT +€3\.86/s);
  expect(services.printDialog.printHtml).not.toHaveBeenCalled();
});

test('the Z report prints with its VAT', async () => {
  const { services } = await renderDrawer();
  await closeTill('142.50');

  await pressControl('Print');

  await waitFor(() => expect(services.printDialog.printHtml).toHaveBeenCalled());
  expect(services.printDialog.printHtml.mock.lastCall[0]).toMatch(/Total VAT.*€3\.86/s);
});

test('the Z report is shared as a PDF', async () => {
  const { services } = await renderDrawer();
  await closeTill('142.50');

  await pressControl('PDF');

  await waitFor(() => expect(services.fileSharing.shareFile).toHaveBeenCalled());
  const [{ content }] = services.fileSharing.shareFile.mock.lastCall;
  expect(Buffer.from(content).toString('latin1', 0, 5)).toBe('%PDF-');
});

test('the journal lists the receipts of the day', async () => {
  const venue = await createVenue();
  await createTillWithSale(venue);
  await renderApp(venue.owner, { path: 'cash-drawers' });

  await pressControl(/^Journal/);

  await expectText('Receipt no. 1');
});

test('a manager adds a till with its staff and printer', async () => {
  const venue = await createVenue();
  await createMember(venue, 'cashier', 'Sofia Duarte');
  await renderApp(await createMember(venue, 'manager'), { path: 'settings/tills' });

  await pressControl('Add a till');
  await typeText('Name', 'Shop');
  await pressControl('Sofia Duarte', 'switch');
  await typeText('Printer address (optional)', '192.0.2.10');
  await pressControl('58 mm', 'tab');
  await pressControl('Save');

  await expectText('2 people');
  await expectText('192.0.2.10 · 58 mm');
});

test('the till editor prints a test page before the printer is saved', async () => {
  const venue = await createVenue();
  const till = await createTill(venue);
  const createNetworkPrinter = jest.fn(() => fakePrinter);
  await renderApp(venue.owner, { path: `settings/till?tillId=${till.id}`, createNetworkPrinter });

  await typeText('Printer address (optional)', '192.0.2.10');
  await pressControl('58 mm', 'tab');
  await pressControl('Print a test page');

  await expectText('Test page sent.');
  expect(createNetworkPrinter).toHaveBeenLastCalledWith('192.0.2.10');
  const [page] = await waitForPages(1);
  expect(page).toMatch(/Paper +58 mm\nàâçéèêëîïôùûœ +€1,204\.50/);
});

test('a till’s print and check-in defaults are saved', async () => {
  const venue = await createVenue();
  const till = await createTill(venue, { printsByDefault: false, checksInByDefault: false });
  await renderApp(venue.owner, { path: 'settings/tills' });

  await pressControl(/Front till/);
  await pressControl('Print the receipt and tickets', 'switch');
  await pressControl('Check guests in', 'switch');
  await pressControl('Save');

  await expectText('Saved');
  expect(await venue.owner.get(`/tills/${till.id}`)).toMatchObject({
    printsByDefault: true,
    checksInByDefault: true,
  });
});
