import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useTillStore } from '@/stores/tillStore';

import { expectNoText, expectText, pressControl, renderApp, setNetworkState } from '../support/app';
import { bookNewCustomer, enterPin } from '../support/flows';
import { createOpenTill, createPinMember, PIN } from '../support/tills';
import { createMember, createVenue } from '../support/venue';

const MINUTE_MS = 60_000;

/** Shows the till on the device of Sofia, a cashier, who shares it with Léa, a manager. */
async function renderSharedTill() {
  const venue = await createVenue();
  const cashier = await createPinMember(venue, 'cashier', 'Sofia Duarte');
  const manager = await createPinMember(venue, 'manager', 'Léa Morvan');
  const till = await createOpenTill(venue, { memberIds: [cashier.member.id, manager.member.id] });
  // `returnFromBackground` must not reach the listeners of an earlier test's app.
  jest.mocked(AppState.addEventListener).mockClear();
  await renderApp(cashier, { path: 'till', tillId: till.id });
  await screen.findByRole('button', { name: 'Lock the till' });
  return { venue, cashier, manager, till };
}

async function unlockAs(name, pin = PIN) {
  await pressControl(name, 'radio');
  await enterPin(pin, 'Unlock');
}

async function setIdleTime(idleMs) {
  await waitFor(() => expect(useTillStore.getState().locksWhenIdle).toBe(true));
  useTillStore.setState({ lastActivityAt: Date.now() - idleMs });
}

async function returnFromBackground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter(([event]) => event === 'change').map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}

async function getRefusalCode(apiClient) {
  return apiClient.get('/me').catch((error) => error.response.data.code);
}

test('five wrong PINs lock the till for five minutes (acceptance check 7)', async () => {
  await renderSharedTill();
  await pressControl('Lock the till');
  await pressControl('Sofia Duarte', 'radio');

  for (const message of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin('0000', 'Unlock');
    await expectText(`Wrong PIN. ${message} left.`);
  }
  await enterPin('0000', 'Unlock');

  await expectText(/Too many wrong PINs. Try again in (5:00|4:\d\d)/);
  await pressControl('Léa Morvan', 'radio');
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('locking the till locks its token on the server', async () => {
  const { cashier } = await renderSharedTill();

  await pressControl('Lock the till');

  await expectText('Front till is locked');
  expect(await getRefusalCode(cashier)).toBe('till_locked');
});

test('another member unlocks the till and finds the basket', async () => {
  await renderSharedTill();
  await pressControl(/Adult/);
  await pressControl('Lock the till');

  await unlockAs('Léa Morvan');

  await screen.findByRole('button', { name: /^Pay/, disabled: false });
  await pressControl('Your account');
  await expectText(/^Manager/);
});

test('the till locks on return from ten minutes in the background', async () => {
  await renderSharedTill();
  await setIdleTime(10 * MINUTE_MS);

  await returnFromBackground();

  expect(screen.getByText(/is locked$/)).toBeOnTheScreen();
});

test('the till locks by itself after ten idle minutes', async () => {
  await renderSharedTill();

  await setIdleTime(10 * MINUTE_MS - 1000);

  await expectText('Front till is locked');
});

test('a touch restarts the idle timeout', async () => {
  await renderSharedTill();
  await setIdleTime(9 * MINUTE_MS);

  fireEvent(screen.getByRole('button', { name: 'Your account' }), 'touchStart');

  expect(Date.now() - useTillStore.getState().lastActivityAt).toBeLessThan(MINUTE_MS);
});

test('a till locked offline tells the server when the connection returns', async () => {
  const { cashier } = await renderSharedTill();
  await setNetworkState({ isConnected: false });
  await pressControl('Lock the till');
  await expectText('Connection required to unlock.');

  await setNetworkState({ isConnected: true });

  await expectText('Front till is locked');
  expect(await getRefusalCode(cashier)).toBe('till_locked');
});

test('an app that starts with a locked token shows the PIN pad', async () => {
  const venue = await createVenue();
  const till = await createOpenTill(venue);
  await venue.owner.post(`/tills/${till.id}/lock`);

  await renderApp(venue.owner);

  await expectText('Front till is locked');
});

test('leaving the till signs out a member who only entered a PIN', async () => {
  await renderSharedTill();
  await pressControl('Lock the till');
  await unlockAs('Léa Morvan');

  await pressControl('Till menu');
  await pressControl(/Leave this till/);
  await pressControl('Leave and sign out');

  await screen.findByLabelText('Work e-mail');
});

test('a member sets their own PIN in Settings, after a mismatch', async () => {
  await renderApp(await createMember(await createVenue(), 'staff'), { path: 'settings/pin' });
  await pressControl('Set a PIN');
  await enterPin('1357', 'Continue');
  await enterPin('1358', 'Save');
  await expectText('The two PINs differ. Start again.');

  await enterPin('135790', 'Continue');
  await enterPin('135790', 'Save');

  await expectText('Your PIN is set');
});

test('the PIN of a manager approves a booking above capacity', async () => {
  const venue = await createVenue();
  await createPinMember(venue, 'manager');
  await renderApp(await createMember(venue, 'cashier', 'Sofia Duarte'));
  await bookNewCustomer(11);

  await pressControl('Approve with a manager’s PIN');
  await enterPin(PIN, 'Approve');

  await expectText('Booked above capacity (11 for 10 places)');
  await expectNoText('Manager’s approval');
});
