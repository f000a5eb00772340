import { screen, waitFor } from '@testing-library/react-native';

import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { createFilePicker, PNG_BYTES } from '../support/files';
import { createLocation, createMember, createReservation, createVenue } from '../support/venue';

/** Adds a daily 16:00 slot, and returns today's. */
async function createRule(venue) {
  const date = venue.slot.businessDate;
  await venue.owner.post('/opening-rules', {
    activityId: venue.activity.id,
    startDate: date,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startTimes: ['16:00'],
  });
  return (await venue.owner.get('/slots', { locationId: venue.location.id, date })).items[1];
}

async function chooseLogo(bytes) {
  const { owner } = await createVenue();
  const filePicker = createFilePicker('logo.png', bytes);
  await renderApp(owner, { path: 'settings/organization', filePicker });
  await pressControl('Choose an image');
  return owner;
}

test('a cashier finds no venue settings', async () => {
  await renderApp(await createMember(await createVenue(), 'cashier'), { path: 'settings' });

  await expectText('Language');
  expect(screen.queryByText('Your venue')).toBeNull();
});

test('the member’s language follows them to another device', async () => {
  const { owner } = await createVenue();
  await owner.put('/me/language', { language: 'fr' });

  await renderApp(owner, { path: 'settings' });

  await expectText('Votre établissement');
});

test('an uploaded logo is saved with the organization', async () => {
  const owner = await chooseLogo(PNG_BYTES);
  await screen.findByRole('button', { name: 'Replace' });

  await pressControl('Save');

  await waitFor(async () => expect((await owner.get('/organization')).logoFileId).not.toBeNull());
});

test('a file that is not an image is refused in plain words', async () => {
  await chooseLogo(Buffer.from('name;price'));

  await expectText('This file is not an image. Choose a JPEG, PNG or WebP file.');
});

test('a file that is too large is refused with the limit', async () => {
  await chooseLogo(Buffer.alloc(11 * 1024 * 1024));

  await expectText('This file is too large. Choose one under 10 MB.');
});

test('a mistyped IBAN is explained beside its field', async () => {
  await renderApp((await createVenue()).owner, { path: 'settings/organization' });

  await typeText('IBAN', 'FR14 2004 1010 0505 0001 3M02 607');
  await pressControl('Save');

  await expectText('This IBAN is not valid. Check it for a typing mistake.');
});

test('adding a second location stays in the settings', async () => {
  await renderApp((await createVenue()).owner, { path: 'settings/locations' });

  await pressControl('Add a location');
  await typeText('Name of the location', 'Château de Verlac');
  await pressControl('Save');

  await expectText('Château de Verlac');
  await expectText('Add a location');
});

test('archiving the current location moves to another and offers to restore it', async () => {
  const { owner } = await createVenue();
  await renderApp(owner, { path: 'settings/locations' });
  await expectText('Add a location');
  await createLocation(owner, 'Château de Verlac');
  await expectText('Château de Verlac');
  await pressControl(/^Parc des Cimes/);
  await pressControl('Archive this location');
  await expectText('Archive Parc des Cimes?');

  await pressControl('Archive this location');

  await expectText('Archived locations');
  await expectNoText('Edit location');
});

test('a stale price edit is refused, and Reload shows the other change', async () => {
  const { owner, activity, adult } = await createVenue();
  await renderApp(owner, { path: `activities/${activity.id}/price?ticketTypeId=${adult.id}` });
  await typeText('Price including VAT', '26');
  await owner.patch(`/ticket-types/${adult.id}`, { version: 1, priceCents: 2700 });

  await pressControl('Save');
  await pressControl('Reload');

  expect(await screen.findByDisplayValue('27.00')).toBeOnTheScreen();
});

test('archiving an activity lists the booked slot that it keeps', async () => {
  const venue = await createVenue();
  await createReservation(venue);
  await renderApp(venue.owner, { path: `activities/${venue.activity.id}` });

  await pressControl('Archive this activity');
  await expectText('Archive Treetop course?');
  await pressControl('Archive this activity');

  await expectText('Treetop course · 2 booked');
});

test('the preview of changed hours lists the booked slot that it keeps', async () => {
  const venue = await createVenue();
  await createReservation(venue, { slot: await createRule(venue) });
  await renderApp(venue.owner, { path: `activities/${venue.activity.id}` });

  await pressControl(/Every day/);
  await pressControl('Remove 16:00');
  await typeText('Start time', '1730');
  await pressControl('Preview the sessions');

  await expectText(/^1 session is kept/);
  await expectText('17:30\u00a0–\u00a018:30');
});

test('deleted hours leave the activity’s page', async () => {
  const venue = await createVenue();
  await createRule(venue);
  await renderApp(venue.owner, { path: `activities/${venue.activity.id}` });

  await pressControl(/Every day/);
  await pressControl('Delete these hours');
  await expectText(/empty sessions to remove/);
  await pressControl('Delete these hours');

  await expectText('Set opening hours');
});

test('a new closure is listed with its reason', async () => {
  await renderApp((await createVenue()).owner, { path: 'closures' });

  await pressControl('Add closure days');
  await typeText('Reason (optional)', 'Works');
  await pressControl('Close on these days');

  await expectText('All activities · Works');
});

test('a day’s slots are closed at once from Today', async () => {
  const venue = await createVenue();
  await createRule(venue);
  await renderApp(venue.owner);

  await pressControl('Manage sessions');
  await pressControl(/Close or reopen/);
  await pressControl('Close these sessions');

  await expectText('2 sessions closed');
});

test('a one-off slot appears on Today', async () => {
  await renderApp((await createVenue()).owner);

  await pressControl('Manage sessions');
  await pressControl(/Add a one-off session/);
  await typeText('Start time', '1915');
  await pressControl('Add the session');

  await expectText('19:15');
});

test('a removed one-off slot leaves Today', async () => {
  const venue = await createVenue();
  await renderApp(venue.owner, { path: `sessions/${venue.slot.id}` });

  await pressControl('Remove this session');
  await expectText('Remove this session?');
  await pressControl('Remove this session');

  await expectText('No sessions today');
  await expectNoText('Treetop course');
});
