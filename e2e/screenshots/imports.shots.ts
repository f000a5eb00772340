import { createVenue } from '../../test/support/venue';
import { test } from '../support/screenshots';

const PRODUCT_HEADER = 'Boutique du château\n\nDésignation;Prix HT;Tarif public;TVA;EAN;Stock\n';
const VALID_PRODUCTS = `Épée en bois;10,42;12,50 €;20 %;3760000000123;14
Guide du château, édition illustrée;9,38;9,90 €;5,5 %;9782070612758;1 320
Carte postale;1,00;1,20 €;20 %;;250
`;
const INVALID_PRODUCTS = `Armure;1041,67;1.250;20 %;;1
Miel;7,11;7,50 €;0,055;3,76E+12;8
;2,50;3,00 €;20 %;;40
Total;;;;;1 633
`;

async function chooseFile(page, pressButton, name, text) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton()]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('import', async ({ app, page }) => {
  const { owner, activity } = await createVenue();
  const startsAt = '2027-07-24T12:00:00Z';
  const slot = await owner.post('/slots', { activityId: activity.id, startsAt });
  const pressChoose = () => app.press('imports.file.choose');
  const selectKind = (kind) =>
    page
      .getByText(app.t(`imports.kinds.${kind}.label`), { exact: true })
      .last()
      .click();
  await app.openAs(owner, '/settings/import');
  await app.capture('import-file');
  await chooseFile(page, pressChoose, 'boutique.xlsx', 'PK\u0003\u0004');
  await page.getByRole('alert').waitFor();
  await app.capture('import-workbook');

  await selectKind('products');
  await chooseFile(
    page,
    pressChoose,
    'boutique.csv',
    PRODUCT_HEADER + VALID_PRODUCTS + INVALID_PRODUCTS,
  );
  await page.getByText('boutique.csv').waitFor();
  await app.capture('import-columns');
  await page.getByRole('button', { name: /^Tarif public/ }).click();
  await app.capture('import-field-sheet');
  await app.press('imports.fields.price', 'radio');
  await app.press('imports.columns.check');
  await page.getByText(app.t('imports.preview.errorsHint')).waitFor();
  await app.capture('import-errors');
  const pressCorrected = () => app.press('imports.preview.chooseCorrected');
  await chooseFile(
    page,
    pressCorrected,
    'boutique.csv',
    `${PRODUCT_HEADER}${VALID_PRODUCTS}Total;;;;;1 584`,
  );
  await page.getByText(app.t('imports.kinds.products.ready')).waitFor();
  await app.capture('import-preview');
  await app.press('imports.kinds.products.action', 'button', { count: 3 });
  await app.press('imports.chooseAnother');

  await selectKind('gift_cards');
  await chooseFile(
    page,
    pressChoose,
    'cartes.csv',
    'Code;Solde;Validité\nGC-0041;32,50;05/06/2028',
  );
  await app.press('imports.columns.check');
  await page.getByText(app.t('imports.dateOrder.question')).waitFor();
  await app.capture('import-date-order');
  await app.press('imports.dateOrder.day_first', 'checkbox');
  await app.press('imports.kinds.gift_cards.action', 'button', { count: 1 });
  await app.press('imports.chooseAnother');

  await selectKind('reservations');
  const reservations = `Réf;Nom;Activité;Date;Tarif;Qté;Total;Acompte
R-41;Zoé Lefèvre;Treetop course;${startsAt};Adult;2;44,00;20,00
R-41;Zoé Lefèvre;Treetop course;${startsAt};Child;3;40,00;
R-42;Sean O’Neill;Treetop course;${startsAt};Adult;1;22,50;22,50`;
  await chooseFile(page, pressChoose, 'reservations.csv', reservations);
  await app.press('imports.columns.check');
  await page.getByText(app.t('imports.kinds.reservations.ready')).waitFor();
  await app.capture('import-reservations');
  await app.press('imports.kinds.reservations.action', 'button', { count: 2 });
  await page.getByText(app.t('imports.kinds.reservations.next')).waitFor();
  await app.capture('import-done');

  await app.press('imports.chooseAnother');
  await chooseFile(page, pressChoose, 'reservations.csv', reservations);
  await app.press('imports.columns.check');
  await page.getByText(app.t('imports.nothingNew')).waitFor();
  await app.capture('import-nothing-new');

  const { items } = await owner.get('/reservations', {
    locationId: slot.locationId,
    search: 'Zoé',
  });
  await page.goto(`/reservations/${items[0].id}`);
  await app.capture('import-reservation-detail');
});
