import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { client } from '@/api/generated/client.gen';
import * as liveSocket from '@/api/liveSocket';

import { expectText, pressControl, renderApp } from '../support/app';
import { transformResponses } from '../support/requests';
import { createReservation, createVenue } from '../support/venue';

const ROW_HEIGHT = 100;

let venue;

beforeEach(async () => {
  venue = await createVenue();
  await createReservation(venue);
});

afterEach(() => jest.restoreAllMocks());

/** Opens the loaded reservation list, and returns the function that delivers a live message. */
async function openReservations() {
  const openSocket = jest.spyOn(liveSocket, 'openLiveSocket').mockReturnValue(() => undefined);
  await renderApp(venue.owner, { path: 'reservations' });
  await expectText('Camille Roux');
  const { onMessage } = openSocket.mock.lastCall[0];
  onMessage({ type: 'heartbeat', changes: [] });
  return onMessage;
}

test('a list of 5,000 reservations mounts only the rows near the viewport', async () => {
  const deliverMessage = await openReservations();
  transformResponses('/reservations', ({ items: [item] }) => ({
    nextCursor: null,
    items: Array.from({ length: 5000 }, (_, index) => ({
      ...item,
      id: String(index),
      customerName: `Guest ${index}`,
    })),
  }));
  deliverMessage({ type: 'refetch', changes: [] });
  await expectText('Guest 0');

  const scrollView = screen.UNSAFE_getAllByType(FlashList).at(-1).findByType('RCTScrollView');
  await act(async () =>
    fireEvent.scroll(scrollView, {
      nativeEvent: {
        contentOffset: { x: 0, y: 4000 * ROW_HEIGHT },
        contentSize: { width: 390, height: 5000 * ROW_HEIGHT },
        layoutMeasurement: { width: 390, height: 844 },
      },
    }),
  );

  await expectText('Guest 4000');
  expect(screen.getAllByText(/^Guest \d+$/).length).toBeLessThan(40);
});

test('a burst of 100 live events refetches a list once', async () => {
  const deliverMessage = await openReservations();
  await createReservation(venue, { name: 'Noah Fabre' });
  const sendRequest = jest.spyOn(client, 'get');

  for (let index = 0; index < 100; index += 1) {
    deliverMessage({ type: 'changes', changes: [{ entity: 'reservation', id: String(index) }] });
  }

  await expectText('Noah Fabre');
  expect(sendRequest.mock.calls.filter(([{ url }]) => url === '/reservations')).toHaveLength(1);
});

test('a screen that fails to render keeps its Back button', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await openReservations();
  const [{ id }] = (await venue.owner.get('/reservations', { locationId: venue.location.id }))
    .items;
  transformResponses(`/reservations/${id}`, (body) => ({ ...body, lines: null }));
  await pressControl(/Camille Roux/);
  await expectText('Something went wrong');

  await pressControl('Back');

  await waitFor(() => expect(screen.getByLabelText('Name, reference or phone')).toBeOnTheScreen());
});
