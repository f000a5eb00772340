// A castle changes supplier in high season. Each test is a step, and continues from the previous one.
import { expectText, pressControl, renderApp, typeText } from '../../support/app';
import { createCsvPicker } from '../../support/files';
import { chooseParticipants, continueWithNewCustomer } from '../../support/flows';
import { setPriceRules } from '../../support/pricing';
import { createOpenTill } from '../../support/tills';
import { getInstantAt } from '../../support/time';
import { createActivity, createSite } from '../../support/venue';

const SHOP_CSV = `Boutique du château

Désignation;Prix TTC;TVA;Code-barres;Stock
Épée en bois;12,50 €;20 %;3760000000123;14
Guide du château;9,90 €;5,5 %;9782070612758;32`;

let owner;
let location;
let slot;
let till;

/** A tour at 14:00 costs 10.00, or 6.00 a pupil. Today is in the high season: 14.00 and 7.00. */
beforeAll(async () => {
  const site = await createSite('Château de Verlac');
  const values = { name: 'Guided tour', capacity: 40 };
  const tour = await createActivity(site, values, [getInstantAt(14)], { Adult: 1000, Pupil: 600 });
  const { adult, child: pupil } = tour;
  ({ owner, location, slot } = tour);
  const highSeason = {
    name: 'High season',
    startDate: slot.businessDate,
    endDate: slot.businessDate,
    prices: [
      { ticketTypeId: adult.id, priceCents: 1400 },
      { ticketTypeId: pupil.id, priceCents: 700 },
    ],
  };
  await setPriceRules(tour, highSeason);
  till = await createOpenTill(site);
});

async function previewImport(kindPattern, content) {
  await renderApp(owner, { path: 'settings/import', filePicker: createCsvPicker(content) });
  await pressControl(kindPattern, 'radio');
  await pressControl('Choose a CSV file');
  await pressControl('Check the rows');
}

async function openReservation(search) {
  const { items } = await owner.get('/reservations', { locationId: location.id, search });
  await renderApp(owner, { path: `reservations/${items[0].id}`, tillId: till.id });
}

async function openInvoice() {
  const { items } = await owner.get('/documents', { locationId: location.id, type: 'invoice' });
  await renderApp(owner, { path: `documents/${items[0].id}` });
}

test('the owner imports the shop', async () => {
  await previewImport(/^Products/, SHOP_CSV);

  await pressControl('Import 2 products');

  await expectText('2 products imported');
});

test('the owner imports an outstanding gift card', async () => {
  await previewImport(/^Gift cards/, 'Code;Solde\nVERLAC-0041;30,00');

  await pressControl('Import 1 gift card');

  await expectText('1 gift card imported');
});

test('the owner imports a booking that was agreed at 9.00 a person and partly paid', async () => {
  const header = 'Nom;Activité;Date;Heure;Tarif;Quantité;Prix unitaire;Acompte';
  await previewImport(
    /^Reservations/,
    `${header}\nZoé Lefèvre;Guided tour;${slot.businessDate};14h;Adult;2;9,00;10,00`,
  );

  await pressControl('Import 1 reservation');

  await expectText('1 reservation imported');
});

test('the imported booking pays only what is left of its agreed price', async () => {
  await openReservation('Lefèvre');

  await pressControl('Take payment · €8.00');
  await pressControl('Confirm €8.00 in cash');

  await expectText('Paid in full');
});

test('the former gift card pays for a sword and a high-season ticket', async () => {
  await renderApp(owner, { path: 'till', tillId: till.id });
  await pressControl(/^Épée en bois/);
  await pressControl(/^Guided tour · Adult/);
  await pressControl('Pay');

  await pressControl('Gift card', 'radio');
  await typeText('Gift card code', 'verlac-0041');
  await pressControl('Check balance');
  await pressControl('Confirm €26.50 by gift card');

  await expectText('Paid in full');
});

test('a class of 25 is booked at the high-season rate', async () => {
  await renderApp(owner);

  await chooseParticipants(25, 'Pupil');
  await continueWithNewCustomer('École Jean Moulin');
  await pressControl('Confirm booking');

  await expectText('Take payment · €175.00');
});

test('the school is invoiced', async () => {
  await openReservation('Moulin');

  await pressControl('Create an invoice');
  await pressControl('Send');
  await pressControl('Issue without e-mail');

  await expectText('Unpaid');
});

test('the school pays its invoice by transfer', async () => {
  await openInvoice();

  await pressControl('Take payment · €175.00');
  await pressControl('Transfer', 'radio');
  await pressControl('Confirm €175.00 by transfer');

  await expectText('Paid in full');
});

test('the day’s revenue leaves out what the former supplier collected', async () => {
  await renderApp(owner, { path: 'dashboard' });

  await expectText('€209.50');
});
