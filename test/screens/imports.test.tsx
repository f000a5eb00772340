import { screen } from '@testing-library/react-native';

import { expectText, pressControl, renderApp } from '../support/app';
import { createCsvPicker } from '../support/files';
import { dropNextResponse } from '../support/requests';
import { createVenue } from '../support/venue';

async function chooseFile(kindPattern, ...contents) {
  const { owner } = await createVenue();
  await renderApp(owner, { path: 'settings/import', filePicker: createCsvPicker(...contents) });
  await pressControl(kindPattern, 'radio');
  await pressControl('Choose a CSV file');
  return owner;
}

test('imports customers with a column that the user maps', async () => {
  const owner = await chooseFile(/^Customers/, 'Kunde;Téléphone\nZoé Lefèvre;0639980011');
  await expectText('Choose a column for: Name or surname.');
  expect(screen.getByRole('button', { name: 'Check the rows' })).toBeDisabled();

  await pressControl(/^Kunde/);
  await pressControl('Name or surname', 'radio');
  await pressControl('Check the rows');
  await pressControl('Import 1 customer');

  await expectText('1 customer imported');
  const { items } = await owner.get('/customers');
  expect(items).toMatchObject([{ name: 'Zoé Lefèvre', phone: '0639980011' }]);
});

test('names an ambiguous value, then checks the corrected file with the same mapping', async () => {
  await chooseFile(/^Products/, 'Nom;Prix;TVA\nMug;1.234;20', 'Nom;Prix;TVA\nMug;12,34;20');
  await pressControl('Check the rows');
  await expectText('Row 2 · Prix');
  await expectText(/“1.234” could be thousands or decimals/);

  await pressControl('Choose the corrected file');

  await expectText('€12.34');
  await expectText('Import 1 product');
});

test('asks for the order of ambiguous dates', async () => {
  await chooseFile(/^Gift cards/, 'Code;Solde;Validité\nGC-1;20;05/06/2038');
  await pressControl('Check the rows');

  await pressControl('3 April', 'checkbox');

  await expectText(/Valid until 5 Jun/);
});

test('says to save a workbook as CSV', async () => {
  await chooseFile(/^Customers/, 'PK\u0003\u0004');

  await expectText(/Save it as CSV/);
});

test('a retry after a lost response imports nothing twice', async () => {
  const owner = await chooseFile(/^Customers/, 'Nom\nZoé Lefèvre');
  await pressControl('Check the rows');
  dropNextResponse('columns=name');
  await pressControl('Import 1 customer');

  await pressControl('Retry');

  await expectText('This file is imported');
  expect((await owner.get('/customers')).items).toHaveLength(1);
});
