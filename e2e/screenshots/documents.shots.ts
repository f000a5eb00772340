import { createSite } from '../../test/support/venue';
import { getControl } from '../support/device';
import { test } from '../support/screenshots';

async function findDocument(app, query) {
  return (await app.owner.get('/documents', { locationId: app.park.id, ...query })).items[0];
}

async function openDocument(app, query) {
  await app.openAs('manager', `/documents/${(await findDocument(app, query)).id}`);
}

async function openAction(app, key) {
  await app.press('documents.actions');
  await app.press(key);
}

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

test('document list', async ({ app, page, context, viewport }) => {
  await app.openAs('manager', '/documents');
  if (viewport.width >= 700) await getControl(page, /Ateliers Montignac.*INV-/).click();
  await app.capture('documents');
  await app.press('documents.newDocument');
  await app.capture('documents-new');
  await app.press('common.close');
  await app.press('documents.statusFilter', 'checkbox');
  await app.capture('documents-statuses');
  await app.press('documents.status.overdue', 'radio');
  await app.capture('documents-overdue');
  await app.fill('documents.search', 'zzz');
  await app.capture('documents-no-match');
  await context.setOffline(true);
  await app.capture('documents-offline');
});

test('document list without data', async ({ app, page }) => {
  const { owner, location } = await createSite();
  await app.openAs(owner, '/documents', location.id);
  await app.capture('documents-empty');
  await page.route(/\/documents\?/, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await app.capture('documents-error');
});

test('invoice', async ({ app, page }) => {
  await openDocument(app, { status: 'partially_paid' });
  await app.capture('invoice');
  await scrollToText(page, app.t('documents.netLines'));
  await app.capture('invoice-lines');
  await getControl(page, new RegExp(app.t('checkout.takePayment', { amount: '' }))).click();
  await app.press('checkout.methods.transfer', 'radio');
  await app.capture('invoice-transfer');
  await app.press('common.close');
  await app.press('documents.actions');
  await app.capture('invoice-actions');
  await app.press('documents.credit.action');
  await app.press('documents.credit.part', 'tab');
  await app.capture('invoice-credit');
  await openDocument(app, { overdue: true });
  await app.capture('invoice-overdue');
  await openAction(app, 'documents.email.action');
  await app.capture('invoice-email');
  await openDocument(app, { type: 'credit_note' });
  await app.capture('credit-note');
});

test('quote', async ({ app, page }) => {
  const quote = await findDocument(app, { type: 'quote', status: 'sent' });
  await app.openAs('manager', `/documents/${quote.id}`);
  await app.capture('quote');
  await app.press('documents.accept.action');
  await app.capture('quote-accept');
  await app.press('common.close');
  await openAction(app, 'documents.withdraw.action');
  await app.capture('quote-withdraw');
  await app.press('common.close');
  await openAction(app, 'documents.refuse.action');
  await app.capture('quote-refuse');
  await app.press('common.close');
  await openAction(app, 'documents.convert.action');
  await app.capture('quote-convert');
  const [reservation] = (await app.owner.get(`/documents/${quote.id}`)).reservations;
  await page.goto(`/reservations/${reservation.id}`);
  await scrollToText(page, app.t('reservations.payments'));
  await app.capture('reservation-documents');
});

test('draft', async ({ app, page }) => {
  await openDocument(app, { status: 'draft' });
  await app.capture('draft');
  await openAction(app, 'documents.delete.action');
  await app.capture('draft-delete');
  await app.press('common.close');
  await app.press('documents.send.action');
  await app.capture('draft-send');
  await app.press('common.close');
  await app.press('common.edit');
  await app.capture('draft-editor');
  await app.press('documentEditor.addCatalogLine');
  await app.capture('draft-catalog');
  await getControl(page, /Canoe descent – Adult/).click();
  await app.capture('draft-line');
});

test('new quote', async ({ app, page }) => {
  await app.openAs('manager', '/draft');
  await app.press('documentEditor.save');
  await app.capture('draft-errors');
  await app.press('customers.choose');
  await app.fill('booking.searchCustomer', 'moulin');
  await getControl(page, /École Jean Moulin.*@|École Jean Moulin.*06/).click();
  await app.press('documentEditor.addReservation');
  await app.capture('draft-reservations');
  await getControl(page, /^Treetop course · /).click();
  await app.capture('draft-editor-reservation');
  await scrollToText(page, app.t('documentEditor.details'));
  await app.capture('draft-editor-details');
  await page.goto('/settings/invoicing');
  await app.capture('invoicing-settings');
});
