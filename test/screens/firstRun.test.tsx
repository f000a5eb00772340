import { expectText, pressControl, renderApp, typeText } from '../support/app';
import { bookNewCustomer } from '../support/flows';
import { getMorningTimezone as mockGetTimezone } from '../support/time';
import { createOrganization } from '../support/venue';

// The form proposes the device's time zone; in this one, the day's slots are still to come.
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: mockGetTimezone() }],
}));

async function addLocation() {
  await typeText('Name of the location', 'Parc des Cimes');
  await pressControl('Continue');
}

async function addActivity() {
  await pressControl('Add an activity');
  await typeText('Name', 'Treetop course');
  await typeText('Places per session', '12');
  await pressControl('Continue');
}

async function addPrice() {
  await pressControl('Add the first price');
  await expectText('New price');
  await typeText('Name', 'Adult');
  await typeText('Price including VAT', '24,50');
  await typeText('VAT rate', '10');
  await pressControl('Save');
}

async function addOpeningHours() {
  await pressControl('Set opening hours');
  await pressControl('Preview the sessions');
  await pressControl('Save these hours');
}

test('an owner goes from an empty organization to a first booking', async () => {
  await renderApp(await createOrganization());

  await addLocation();
  await addActivity();
  await addPrice();
  await addOpeningHours();
  await pressControl('See today’s sessions');
  await bookNewCustomer(2);

  await expectText('Take payment · €49.00');
}, 120_000);

test('a time zone is found by its country, without accents', async () => {
  const owner = await createOrganization();
  await renderApp(owner);

  await pressControl(/^Time zone/);
  await typeText('City or country', 'reunion');
  await pressControl(/Réunion/, 'radio');
  await addLocation();

  await expectText('Create your first activity');
  expect((await owner.get('/locations')).items[0].timezone).toBe('Indian/Reunion');
});
