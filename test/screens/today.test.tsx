import { screen, waitFor } from '@testing-library/react-native';

import { probePort } from '../../dev/scripts/processes';
import {
  expectText,
  openSection,
  pressControl,
  renderApp,
  setNetworkState,
  typeText,
} from '../support/app';
import {
  createActivity,
  createLocation,
  createMember,
  createOrganization,
  createReservation,
  createVenue,
} from '../support/venue';

test('Today totals the people expected and the amount to collect', async () => {
  const venue = await createVenue();
  await createReservation(venue, { adultCount: 3 });

  await renderApp(venue.owner);

  expect(await screen.findByLabelText('Expected, 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('To collect, €75')).toBeOnTheScreen();
});

test('a location without activities asks for the first one', async () => {
  const owner = await createOrganization();
  await createLocation(owner);

  await renderApp(owner);

  await expectText('Create your first activity');
});

test('a day without slots says so', async () => {
  const venue = await createVenue();
  const castle = await createLocation(venue.owner, 'Château de Verlac');
  await createActivity({ ...venue, location: castle }, { name: 'Tour' });
  await renderApp(venue.owner);

  await pressControl(/Château de Verlac/);

  await expectText('No sessions today');
});

test('a slot closed on another device shows as closed (acceptance check 2)', async () => {
  const venue = await createVenue();
  await renderApp(await createMember(venue, 'cashier'));
  await screen.findByText('10 left');

  await venue.owner.patch(`/slots/${venue.slot.id}`, { version: 1, status: 'closed' });

  await expectText('Closed');
});

test('a manager closes a slot with its toggle', async () => {
  const venue = await createVenue();
  await renderApp(await createMember(venue, 'manager'));
  await pressControl(/Treetop course/);

  await pressControl('Open for booking', 'switch');

  await expectText('Closed to new bookings');
});

test('a cashier can close a slot neither on screen nor by API (acceptance check 10)', async () => {
  const venue = await createVenue();
  const cashier = await createMember(venue, 'cashier');

  await renderApp(cashier, { path: `sessions/${venue.slot.id}` });

  await screen.findByText('10 places');
  expect(screen.queryByRole('switch')).toBeNull();
  await expect(
    cashier.patch(`/slots/${venue.slot.id}`, { version: 1, status: 'closed' }),
  ).rejects.toMatchObject({ status: 403 });
});

test('a capacity typed below the booked count is saved as the booked count', async () => {
  const venue = await createVenue();
  await createReservation(venue, { adultCount: 4 });
  await renderApp(venue.owner, { path: `sessions/${venue.slot.id}` });

  await typeText('Capacity', '2');
  await pressControl('Save');

  await expectText('4 places');
});

test('a whole group is checked in with three taps', async () => {
  const venue = await createVenue();
  await createReservation(venue, { adultCount: 10 });
  await renderApp(venue.owner);

  await pressControl(/Treetop course/);
  await pressControl('Check in all of group');
  await pressControl('Check in 10 of 10');

  await waitFor(async () =>
    expect((await venue.owner.get(`/slots/${venue.slot.id}`)).checkedInCount).toBe(10),
  );
});

test('a guide opens the scanner from Today', async () => {
  await renderApp(await createMember(await createVenue(), 'staff'));

  await pressControl('Scan tickets');

  await expectText('Point at the ticket’s QR code');
});

test('on a tablet, the pane beside the timeline names its activity', async () => {
  await renderApp((await createVenue()).owner, { width: 1000 });

  expect(await screen.findByRole('heading', { name: 'Treetop course' })).toBeOnTheScreen();
});

test('going offline shows the banner and disables booking', async () => {
  await renderApp((await createVenue()).owner);
  await screen.findByText('Treetop course');

  await setNetworkState({ isConnected: false });

  await expectText('No connection');
  expect(screen.getByRole('button', { name: 'New booking' })).toBeDisabled();
});

test('a network that reaches the server but not the internet is online', async () => {
  await renderApp((await createVenue()).owner);
  await screen.findByText('Treetop course');

  await setNetworkState({ isConnected: true, isInternetReachable: false });

  expect(screen.getByRole('button', { name: 'New booking' })).toBeEnabled();
});

test('an unreachable server counts as offline', async () => {
  await renderApp((await createVenue()).owner, {
    apiUrl: `http://127.0.0.1:${await probePort(0)}`,
  });

  await expectText('Connection required');
});

test('the language switches to French without a restart', async () => {
  await renderApp((await createVenue()).owner);
  await openSection('Reservations');

  await pressControl('Your account');
  await pressControl('Français', 'tab');

  await expectText('Aucune réservation');
});
