import { screen, waitFor } from '@testing-library/react-native';

import { colors } from '@/constants/theme';
import { formatTime } from '@/lib/dates';

import { expectText, pressControl, renderApp, setNetworkState, typeText } from '../support/app';
import { scanWithCamera, scanWithKeyboard } from '../support/flows';
import { dropNextResponse } from '../support/requests';
import { createLaterSlot, createMember, createReservation, createVenue } from '../support/venue';

let mockWakeLockCount = 0;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLockCount += 1;
      return () => void (mockWakeLockCount -= 1);
    }, []),
}));

let venue;
let reservation;

beforeEach(async () => {
  venue = await createVenue();
  reservation = await createReservation(venue);
  await renderApp(await createMember(venue, 'cashier'), { path: 'check-in' });
  await screen.findByText('Point at the ticket’s QR code');
});

async function expectVerdict(title, backgroundColor) {
  await expectText(title);
  expect(screen.getByTestId('scan-verdict')).toHaveStyle({ backgroundColor });
}

async function listTicketStatuses() {
  const { tickets } = await venue.owner.get(`/reservations/${reservation.id}`);
  return tickets.map((ticket) => ticket.status);
}

test('a valid ticket turns the screen green and becomes used (acceptance check 3)', async () => {
  await scanWithCamera(reservation.tickets[0].code);

  await expectVerdict('Valid ticket', colors.success);
  expect(await listTicketStatuses()).toEqual(['used', 'valid']);
});

test('a used ticket turns the screen amber with its first use (acceptance check 4)', async () => {
  const { code } = reservation.tickets[0];
  const { usedAt } = await venue.owner.post('/tickets/scan', {
    code,
    locationId: venue.location.id,
  });

  await scanWithCamera(code);

  await expectVerdict('Already used', colors.warningSurface);
  await expectText(
    `First scanned at ${formatTime(usedAt, venue.location.timezone)} by Claire Vasseur`,
  );
});

test('offline, a scan is refused and writes nothing (acceptance check 11)', async () => {
  await setNetworkState({ isConnected: false });

  await scanWithCamera(reservation.tickets[0].code);

  await expectText('Offline – cannot verify');
  expect(await listTicketStatuses()).toEqual(['valid', 'valid']);
});

test('a QR code that is not a ticket turns the screen red', async () => {
  await scanWithCamera('BEGIN:VCARD\nFN:Camille\nEND:VCARD');

  await expectVerdict('Unknown ticket', colors.error);
});

test('a ticket for tomorrow turns the screen red', async () => {
  const { tickets } = await createReservation(venue, { slot: await createLaterSlot(venue, 24) });

  await scanWithCamera(tickets[0].code);

  await expectVerdict('Wrong day', colors.error);
});

test('consecutive scans from a keyboard-mode scanner need no tap', async () => {
  await scanWithKeyboard(reservation.tickets[0].code);
  await screen.findByText('1 of 2 checked in');

  await scanWithKeyboard(reservation.tickets[1].code);

  await expectText('2 of 2 checked in');
});

test('one ticket leads to the check-in of its whole party', async () => {
  await scanWithCamera(reservation.tickets[0].code);

  await pressControl('Check in the last person');
  await pressControl('Check in 2 of 2');

  await waitFor(async () => expect(await listTicketStatuses()).toEqual(['used', 'used']));
});

test('a closed verdict stays in the last scans', async () => {
  await scanWithCamera(reservation.tickets[0].code);

  await pressControl('Scan next ticket');

  await expectText(/^\d\d:\d\d · Valid ticket$/);
  await expectText('Camille Roux · Adult');
});

test('opening a reservation stops the camera and releases the wake lock', async () => {
  await scanWithCamera(reservation.tickets[0].code);
  expect(mockWakeLockCount).toBe(1);

  await pressControl('Open reservation');

  await screen.findByText('2 × Adult');
  expect(screen.UNSAFE_queryAllByType('CameraView')).toHaveLength(0);
  expect(mockWakeLockCount).toBe(0);
});

test('a typed code is checked', async () => {
  await pressControl('Type a code', 'tab');

  await typeText('Ticket code', reservation.tickets[0].code.toLowerCase());
  await pressControl('Check ticket');

  await expectText('Valid ticket');
});

test('a scan retried after a lost response is green', async () => {
  dropNextResponse('/tickets/scan');
  await scanWithCamera(reservation.tickets[0].code);

  await pressControl('Retry');

  await expectText('Valid ticket');
});

test('the green screen leads to payment of the balance', async () => {
  await scanWithCamera(reservation.tickets[0].code);

  await pressControl('Take payment');

  await expectText('Confirm €50.00 in cash');
});
