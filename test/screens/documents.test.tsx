import { screen, waitFor } from '@testing-library/react-native';

import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { createFilePicker, PNG_BYTES } from '../support/files';
import { generateEmail, waitForMail } from '../support/mail';
import { createOpenTill } from '../support/tills';
import { createMember, createReservation, createVenue } from '../support/venue';

let venue;
let manager;
let customer;

beforeEach(async () => {
  venue = await createVenue({ capacity: 30 });
  manager = await createMember(venue, 'manager');
  customer = await venue.owner.post('/customers', { name: 'École Jean Moulin' });
});

function createDraft(type, values = {}) {
  return venue.owner.post('/documents', {
    type,
    locationId: venue.location.id,
    customerId: customer.id,
    lines: [{ label: 'Room hire', qty: 1, unitCents: 30000, vatRate: '20' }],
    ...values,
  });
}

async function issueDocument(type, values = {}) {
  return venue.owner.post(`/documents/${(await createDraft(type, values)).id}/send`, {
    version: 1,
  });
}

function openDocument(document, services = {}) {
  return renderApp(manager, { path: `documents/${document.id}`, ...services });
}

async function listDocuments(type) {
  return (await venue.owner.get('/documents', { locationId: venue.location.id, type })).items;
}

async function sendWithoutEmail() {
  await pressControl('Send');
  await pressControl('Issue without e-mail');
}

test('an accepted quote becomes an invoice, partially paid by 100.00 (acceptance check 8)', async () => {
  await openDocument(await issueDocument('quote'));
  await pressControl('Mark as accepted');
  await expectText('Has the customer accepted?');
  await pressControl('Mark as accepted');
  await pressControl('Convert');
  await pressControl('Create an invoice');
  await sendWithoutEmail();

  await pressControl('Take payment · €300.00');
  await pressControl('Transfer', 'radio');
  await pressControl('Pay only a part');
  await typeText('Part to pay now', '100');
  await pressControl('Confirm €100.00 by transfer');
  await pressControl('Leave the rest for later');
  await pressControl('Done');

  await expectText('Partially paid');
  await expectText('Take payment · €200.00');
  expect(await listDocuments('invoice')).toMatchObject([
    { status: 'partially_paid', balanceCents: 20000 },
  ]);
});

test('the editor drafts an invoice priced excluding VAT', async () => {
  await renderApp(manager, { path: 'documents' });
  await pressControl('New document');
  await pressControl(/^Invoice/);
  await pressControl('Choose a customer');
  await typeText('Name, phone or e-mail', 'moulin');
  await pressControl(/École Jean Moulin/);
  await pressControl('Prices include VAT', 'switch');
  await pressControl('Add a free line');
  await typeText('Description', 'Workshop');
  await typeText('Unit price excl. VAT', '10,03');
  await typeText('Quantity', '3');
  await pressControl('Add the line');
  await expectText('€36.11');

  await pressControl('Save the draft');

  await expectText('Draft invoice');
  expect(await listDocuments('invoice')).toMatchObject([{ totalCents: 3611, vatCents: 602 }]);
});

test('the editor names what a draft lacks', async () => {
  await renderApp(manager, { path: 'draft' });

  await pressControl('Save the draft');

  await expectText('Choose who this is for.');
  await expectText('Add at least one line.');
});

test('a catalogue line is added to a draft', async () => {
  await openDocument(await createDraft('quote'));
  await pressControl('Edit');
  await pressControl('Add from the catalogue');
  await pressControl(/Treetop course – Child/);
  await pressControl('Add the line');

  await pressControl('Save the draft');

  await expectText('Saved');
  expect(await listDocuments('quote')).toMatchObject([{ totalCents: 31750 }]);
});

test('saving a draft that someone else changed is a conflict', async () => {
  const draft = await createDraft('quote');
  await renderApp(manager, { path: `draft?documentId=${draft.id}` });
  await typeText('Note (optional)', 'Bring boots');
  await venue.owner.put(`/documents/${draft.id}`, { version: 1, customerId: customer.id });

  await pressControl('Save the draft');

  await expectText('Changed by someone else – reload');
});

test('a group reservation gets its quote in one tap, and then a negotiated price', async () => {
  const reservation = await createReservation(venue, { adultCount: 12 });
  await renderApp(manager, { path: `reservations/${reservation.id}` });

  await pressControl('Create a quote');
  await expectText('Draft quote');
  await pressControl('Edit');
  await pressControl(/Treetop course – Adult/);
  await typeText('Unit price incl. VAT', '20');
  await pressControl('Done');
  await pressControl('Save the draft');
  await expectText('Saved');
  await sendWithoutEmail();

  await expectText('Sent');
  expect((await venue.owner.get(`/reservations/${reservation.id}`)).totalCents).toBe(24000);
});

test('sending mails the document to the address that is typed', async () => {
  const email = generateEmail();
  await openDocument(await createDraft('invoice'));
  await pressControl('Send');
  await pressControl('E-mail the PDF', 'switch');
  await typeText('E-mail', email);

  await pressControl('Issue and e-mail');

  await expectText('Unpaid');
  expect((await waitForMail(email, /^Invoice/)).subject).toMatch(/INV-\d{4}-0001/);
});

test('the PDF is handed to the share sheet', async () => {
  const invoice = await issueDocument('invoice');
  const { fileSharing } = await openDocument(invoice);

  await pressControl('PDF');

  await waitFor(() => expect(fileSharing.shareFile).toHaveBeenCalled());
  const [{ name, content }] = fileSharing.shareFile.mock.lastCall;
  expect([name, Buffer.from(content).toString('latin1', 0, 5)]).toEqual([
    `${invoice.number}.pdf`,
    '%PDF-',
  ]);
});

test('a failure of the share sheet is not reported as a server error', async () => {
  const { fileSharing } = await openDocument(await issueDocument('invoice'));
  fileSharing.shareFile.mockRejectedValue(new Error('ERR_SHARING_IN_PROGRESS'));

  await pressControl('PDF');

  await expectText('This device could not save or share the file.');
});

test('a refused download shows the text of its error code', async () => {
  const draft = await createDraft('invoice');
  await openDocument(draft);
  await pressControl('More actions');
  await venue.owner.delete(`/documents/${draft.id}`);

  await pressControl(/PDF/);

  await expectText('This no longer exists.');
});

test('a partial credit note cannot exceed its line, and lowers the balance', async () => {
  await openDocument(await issueDocument('invoice'));
  await pressControl('More actions');
  await pressControl('Issue a credit note');
  await pressControl('Part', 'tab');
  await typeText('Room hire', '301');
  await pressControl('Credit €301.00');
  await expectText('Enter an amount up to €300.00.');

  await typeText('Room hire', '50');
  await pressControl('Credit €50.00');

  await expectText('Total credited');
  expect(await listDocuments('invoice')).toMatchObject([{ balanceCents: 25000 }]);
});

test('refusing a quote offers to cancel its reservation', async () => {
  const { id, customerId } = await createReservation(venue);
  await openDocument(await issueDocument('quote', { customerId, reservationIds: [id] }));
  await pressControl('More actions');
  await pressControl('Mark as refused');

  await pressControl('Also cancel the reservation', 'switch');
  await pressControl('Mark as refused');

  await expectText('Refused');
  await expectText('Cancelled');
});

test('a paid sale is invoiced to a customer chosen on request', async () => {
  const till = await createOpenTill(venue);
  const sale = await venue.owner.post('/sales', {
    tillId: till.id,
    lines: [{ ticketTypeId: venue.adult.id, slotId: venue.slot.id, qty: 1 }],
    payments: [{ method: 'cash', amountCents: 2500 }],
  });
  await renderApp(manager, { path: `sales/${sale.id}` });

  await pressControl('Create an invoice');
  await typeText('Name, phone or e-mail', 'moulin');
  await pressControl(/École Jean Moulin/);
  await sendWithoutEmail();

  await expectText('Share the PDF');
  expect(await listDocuments('invoice')).toMatchObject([{ status: 'paid', totalCents: 2500 }]);
});

test('what was paid on a credited invoice is refunded', async () => {
  const invoice = await issueDocument('invoice');
  const target = { targetType: 'invoice', targetId: invoice.id };
  await venue.owner.post('/payments', { ...target, method: 'transfer', amountCents: 10000 });
  await venue.owner.post(`/documents/${invoice.id}/credit-notes`, { version: invoice.version });
  await openDocument(invoice);

  await pressControl('Refund · €100.00');
  await pressControl('Refund €100.00');
  await pressControl('Done');

  await expectText('Invoice again');
  expect(await listDocuments('invoice')).toMatchObject([{ status: 'cancelled', balanceCents: 0 }]);
});

test('a signed order is attached', async () => {
  const filePicker = createFilePicker('signed.png', PNG_BYTES);
  await openDocument(await issueDocument('purchase_order'), { filePicker });

  await pressControl('Attach a file');

  await expectText('signed.png');
});

test('the list is filtered by type', async () => {
  const [quote, invoice] = [await issueDocument('quote'), await issueDocument('invoice')];
  await renderApp(manager, { path: 'documents' });
  await expectText(quote.number);

  await pressControl('Invoices', 'checkbox');

  await expectNoText(quote.number);
  await expectText(invoice.number);
});

test('the list is filtered by status', async () => {
  const quote = await issueDocument('quote');
  await createDraft('invoice');
  await renderApp(manager, { path: 'documents' });
  await expectText(quote.number);

  await pressControl('Status', 'checkbox');
  await pressControl('Draft', 'radio');

  await expectNoText(quote.number);
  await expectText(customer.name);
});

test('a cashier is offered no documents', async () => {
  const reservation = await createReservation(venue, { adultCount: 12 });

  await renderApp(await createMember(venue, 'cashier'), { path: `reservations/${reservation.id}` });

  await expectText('Camille Roux');
  expect(screen.queryByText('Quotes & invoices', { includeHiddenElements: true })).toBeNull();
});

test('the invoicing settings are saved, and untouched wording stays the default', async () => {
  await renderApp(manager, { path: 'settings' });

  await pressControl(/Invoicing/);
  await typeText('Time to pay', '45');
  await typeText('Terms', 'A deposit of 30% confirms the booking.');
  await pressControl('Save');

  await expectText('Saved');
  expect(await venue.owner.get('/document-settings')).toMatchObject({
    paymentTermDays: 45,
    quoteTerms: 'A deposit of 30% confirms the booking.',
    invoiceTerms: null,
  });
});
