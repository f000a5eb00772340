import { screen } from '@testing-library/react-native';

import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { pickDate } from '../support/flows';
import { generateEmail, waitForMail } from '../support/mail';
import { transformResponses } from '../support/requests';
import {
  createLaterSlot,
  createMember,
  createReservation,
  createVenue,
  payReservation,
} from '../support/venue';

let venue;
let reservation;

beforeEach(async () => {
  venue = await createVenue();
  reservation = await createReservation(venue, { adultCount: 1, childCount: 1 });
});

function openReservation(apiClient = venue.owner) {
  return renderApp(apiClient, { path: `reservations/${reservation.id}` });
}

test('search narrows the list', async () => {
  await createReservation(venue, { name: 'Hélène Lebœuf' });
  await renderApp(venue.owner, { path: 'reservations' });
  await screen.findByText('Camille Roux');

  await typeText('Name, reference or phone', 'leboeuf helene');

  await expectNoText('Camille Roux');
  await expectText('Hélène Lebœuf');
});

test('a filter without results differs from an empty list', async () => {
  await renderApp(venue.owner, { path: 'reservations' });

  await pressControl('Cancelled', 'checkbox');

  await expectText('Nothing matches');
});

test('the date chip narrows the list to one day', async () => {
  const slot = await createLaterSlot(venue, 24);
  await createReservation(venue, { name: 'Noah Fabre', slot });
  await renderApp(venue.owner, { path: 'reservations' });
  await expectText('Camille Roux');

  await pressControl('Any date', 'checkbox');
  await pickDate(slot.businessDate);

  await expectNoText('Camille Roux');
  await expectText('Noah Fabre');
});

test('staff see no amounts', async () => {
  await openReservation(await createMember(venue, 'staff'));

  await screen.findByText('1 × Adult');

  expect(screen.queryAllByText(/€/)).toEqual([]);
});

test('a reservation moves to another slot', async () => {
  await createLaterSlot(venue, 2);
  await openReservation();

  await pressControl('Move');
  await pressControl(/16:00/, 'radio');
  await pressControl(/^Move to/);

  await expectText(/16:00\s–\s17:00/);
});

test('a changed quantity updates the balance', async () => {
  await openReservation();

  await pressControl('Edit');
  await pressControl('More: Adult');
  await pressControl('Save');

  await expectText('Take payment · €67.50');
});

test('the later of two edits is asked to reload', async () => {
  await openReservation();
  await pressControl('Edit');
  await pressControl('More: Adult');
  await venue.owner.patch(`/reservations/${reservation.id}`, { version: 1, note: 'Birthday' });

  await pressControl('Save');

  await expectText('Changed by someone else – reload');
});

test('a cancellation is confirmed first', async () => {
  await openReservation();

  await pressControl('More actions');
  await pressControl(/Cancel reservation/);
  await screen.findByText(`Cancel ${reservation.ref}?`);
  await pressControl('Cancel reservation');

  await expectText('Nothing to pay');
});

test('the main action of a cancelled, paid reservation is its refund', async () => {
  const path = `/reservations/${reservation.id}`;
  await payReservation(venue, reservation, 'cash');
  await venue.owner.post(`${path}/cancel`, { version: reservation.version });

  await openReservation();

  await expectText('Refund · €42.50');
});

test('on a tablet, the pane follows the first result of a search', async () => {
  await createReservation(venue, { name: 'Hélène Lebœuf', slot: await createLaterSlot(venue, 2) });
  await renderApp(venue.owner, { path: 'reservations', width: 1000 });
  await screen.findByRole('heading', { name: 'Camille Roux' });

  await typeText('Name, reference or phone', 'helene');

  expect(await screen.findByRole('heading', { name: 'Hélène Lebœuf' })).toBeOnTheScreen();
});

test('on a tablet, the pane closes when a search matches nothing', async () => {
  await renderApp(venue.owner, { path: 'reservations', width: 1000 });
  await screen.findByRole('heading', { name: 'Camille Roux' });

  await typeText('Name, reference or phone', 'nobody');

  await expectText('Nothing matches');
  expect(screen.queryByRole('heading', { name: 'Camille Roux' })).toBeNull();
});

test('a party that did not come is marked as a no-show', async () => {
  reservation = await createReservation(venue, { slot: await createLaterSlot(venue, -5) });
  await openReservation();

  await pressControl('More actions');
  await pressControl(/Mark as no-show/);
  await pressControl('Mark as no-show');

  await expectText('No-show');
});

test('a partial check-in can reduce the booking', async () => {
  await openReservation();

  await pressControl('Check in');
  await pressControl('Fewer: Child');
  await pressControl('Reduce the booking to 1', 'switch');
  await pressControl('Check in 1 of 2');

  await expectText('Take payment · €25.00');
});

test('tickets are resent with a PDF and a calendar file', async () => {
  const email = generateEmail();
  await openReservation();

  await pressControl('Resend');
  await typeText('E-mail', email);
  await pressControl('Send tickets');

  await screen.findByText('Tickets sent by e-mail');
  expect((await waitForMail(email, /Your tickets/)).attachmentNames).toEqual([
    `tickets-${reservation.ref}.pdf`,
    `${reservation.ref}.ics`,
  ]);
});

test('a failed e-mail is reported until the tickets are sent again', async () => {
  await renderApp(venue.owner, { path: 'reservations' });
  transformResponses(`/reservations/${reservation.id}`, (detail) => {
    const failure = { ...detail.history.at(-1), id: 'failure', action: 'reservation.mail_failed' };
    return { ...detail, history: [...detail.history, failure] };
  });
  await pressControl(/Camille Roux/);
  await expectText(/^The last e-mail could not be delivered/);

  await pressControl('Resend');
  await typeText('E-mail', generateEmail());
  await pressControl('Send tickets');

  await expectText('The tickets are on their way');
  await expectNoText(/^The last e-mail could not be delivered/);
});
