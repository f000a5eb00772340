// Renders the whole app against the test server, and drives it as a user does.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Dimensions, Linking } from 'react-native';

import { App } from '@/app/App';
import { standaloneTerminal } from '@/services/standaloneTerminal';
import { useAuthStore } from '@/stores/authStore';
import { useBasketStore } from '@/stores/basketStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useTillStore } from '@/stores/tillStore';

import { waitForPendingRequests } from './requests';
import { fakePrinter, useFakePrinterStore } from '../../dev/devices/fakePrinter';

const STORES = [
  useBasketStore,
  useAuthStore,
  useConnectionStore,
  useFakePrinterStore,
  usePreferencesStore,
];

// A write outlives its screen. Its handlers would otherwise change the next test's stores, or import
// a module after the environment's teardown, which fails the next file of the same Jest worker.
afterEach(async () => {
  await cleanupAsync();
  await waitForPendingRequests();
});

function createTokenStorage(initialToken) {
  let token = initialToken ?? null;
  return {
    loadToken: async () => token,
    saveToken: async (value) => void (token = value),
    deleteToken: async () => void (token = null),
  };
}

/** Starts the app signed in as `apiClient`, if given, at the deep link `path`. */
export async function renderApp(
  apiClient?,
  { path = '', width = 390, tillId = null, ...serviceOverrides } = {},
) {
  for (const store of STORES) store.setState(store.getInitialState(), true);
  useTillStore.setState({ ...useTillStore.getInitialState(), tillId }, true);
  await AsyncStorage.clear();
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `gatehouse://${path}` : null);
  const services = {
    apiUrl: process.env.TEST_API_URL,
    tokenStorage: createTokenStorage(apiClient?.token),
    fileSharing: { shareFile: jest.fn() },
    paymentTerminal: standaloneTerminal,
    createNetworkPrinter: () => fakePrinter,
    printDialog: { printHtml: jest.fn() },
    generateId: randomUUID,
    ...serviceOverrides,
  };
  render(<App services={services} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return services;
}

/** Presses the last enabled control with this name, which is the topmost when a sheet is open. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function typeText(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(inputs.at(-1), text));
}

export async function openSection(name) {
  await pressControl('Open menu');
  // The drawer's opening animation, which unhides it, does not run under Jest.
  const options = { includeHiddenElements: true };
  const links = await screen.findAllByRole('link', options);
  const link = links.find((candidate) => within(candidate).queryByText(name, options));
  await act(async () => fireEvent.press(link));
}

export async function expectText(text) {
  await waitFor(() => expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen());
}

export async function expectNoText(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function setNetworkState(state) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  await act(async () => listener(state));
}
