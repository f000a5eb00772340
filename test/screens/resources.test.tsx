import { screen } from '@testing-library/react-native';

import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { continueWithNewCustomer } from '../support/flows';
import { createArenaVenue, createResource, createResourceUse } from '../support/resources';
import { createReservation, createVenue } from '../support/venue';

async function createPrivateVenue() {
  const venue = await createVenue({ capacity: 6 });
  const path = `/activities/${venue.activity.id}`;
  await venue.owner.patch(path, { version: 1, isPrivate: true, minPartySize: 2 });
  return venue;
}

describe('private sessions', () => {
  test('an activity is made private in its editor', async () => {
    const venue = await createVenue({ capacity: 6 });
    await renderApp(venue.owner, { path: `activities/${venue.activity.id}` });
    await pressControl('Edit activity');

    await pressControl(/Private sessions/, 'switch');
    await typeText('Smallest party', '2');
    await pressControl('Save');

    await expectText(/Private · 2–6 people/);
  });

  test('Today shows a session as full once a party has it', async () => {
    const venue = await createPrivateVenue();
    await renderApp(venue.owner);
    await expectText('2–6 people');

    await createReservation(venue, { adultCount: 2 });

    await expectText('Full');
  });

  test('a new booking warns of a party below the minimum', async () => {
    await renderApp((await createPrivateVenue()).owner, { path: 'new-booking' });
    await pressControl(/14:00/, 'radio');

    await pressControl('More: Adult');

    await expectText('This session needs a party of at least 2.');
  });
});

describe('shared resources', () => {
  test('a resource is created and used from the activity’s page', async () => {
    const venue = await createVenue();
    await renderApp(venue.owner, { path: `activities/${venue.activity.id}` });
    await pressControl('Use a resource');
    await pressControl('New resource');
    await typeText('Name', 'Harnesses');
    await typeText('Quantity', '8');
    await pressControl('Save');

    await pressControl(/How it is used/);
    await pressControl(/Per person/, 'radio');
    await typeText('Reset time', '15');
    await pressControl('Save');

    await expectText(/1 per person · 15.min reset · 8 in all/);
  });

  test('a booking makes the other activity unavailable, live', async () => {
    const { owner, laserTag } = await createArenaVenue();
    await renderApp(owner);
    await expectText('10 left');

    await createReservation(laserTag);

    await expectText('In use: Arena');
  });

  test('a refusal names the resource, and the override shows in the Schedule', async () => {
    const { owner, laserTag } = await createArenaVenue();
    await createReservation(laserTag);
    await renderApp(owner, { path: 'new-booking' });
    await pressControl(/Archery, 14:30/, 'radio');
    await pressControl('More: Adult');
    await continueWithNewCustomer();
    await pressControl('Confirm booking');
    await expectText(/^Arena: not available at this time\. You can book anyway/);

    await pressControl('Book anyway');
    await expectText(/Take payment/);

    screen.unmount();
    await renderApp(owner, { path: 'schedule' });
    await expectText(/^Arena: overbooked on/);
  });

  test('lowering a quantity below the bookings asks first', async () => {
    const venue = await createVenue();
    await createResourceUse(venue, await createResource(venue, 'Canoes', 8), 'person');
    await createReservation(venue, { adultCount: 5 });
    await renderApp(venue.owner, { path: 'schedule' });
    await pressControl('Resources', 'tab');
    await pressControl('Canoes');
    await typeText('Quantity', '4');
    await pressControl('Save');
    await expectText(/^Existing bookings need 5 of “Canoes” at once/);

    await pressControl('Save with a conflict');

    await expectText('5 / 4');
    await expectNoText('Edit resource');
  });
});
