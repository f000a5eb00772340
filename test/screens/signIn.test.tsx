import { screen } from '@testing-library/react-native';

import { expectText, pressControl, renderApp, setNetworkState, typeText } from '../support/app';
import { waitForSignInCode } from '../support/mail';
import { createLocation, createOrganization, createVenue } from '../support/venue';

async function requestCode(email) {
  await typeText('Work e-mail', email);
  await pressControl('Send me a code');
}

async function signIn(email) {
  await requestCode(email);
  await screen.findByText('Check your e-mail');
  await typeText('Six-digit code', await waitForSignInCode(email));
}

test('the mailed code and a location lead to Today', async () => {
  const venue = await createVenue();
  await createLocation(venue.owner, 'Château de Verlac');
  await renderApp();

  await signIn(venue.ownerEmail);
  await pressControl(/Parc des Cimes/);

  await expectText('Treetop course');
});

test('the token is kept in the token storage', async () => {
  const venue = await createVenue();
  const { tokenStorage } = await renderApp();

  await signIn(venue.ownerEmail);
  await screen.findByText('Treetop course');

  expect(await tokenStorage.loadToken()).toMatch(/^ey/);
});

test('an address of two organizations chooses one after the code', async () => {
  const venue = await createVenue();
  await createOrganization(venue.ownerEmail, 'Abbaye');
  await renderApp();

  await signIn(venue.ownerEmail);
  await pressControl(/Vallée Aventures/);

  await expectText('Treetop course');
});

test('a wrong code is explained', async () => {
  await renderApp();
  await requestCode('nobody@example.org');

  await typeText('Six-digit code', '123456');

  await expectText(/This code is wrong or has expired/);
});

test('a malformed address is refused beside its field', async () => {
  await renderApp();

  await requestCode('lea');

  await expectText(/Enter an e-mail address/);
});

test('without a network, sign-in requires a connection and offers Retry', async () => {
  await renderApp();

  await setNetworkState({ isConnected: false });

  await expectText('Connection required');
  await expectText('Retry');
});

test('a revoked token returns to sign-in', async () => {
  const venue = await createVenue();
  await renderApp(venue.owner);
  await screen.findByText('Treetop course');

  await venue.owner.post('/auth/sign-out');

  await expectText('You were signed out. Please sign in again.');
});

test('signing out deletes the stored token', async () => {
  const { tokenStorage } = await renderApp((await createVenue()).owner);

  await pressControl('Your account');
  await pressControl('Sign out');
  await pressControl('Sign out');

  await expectText('Send me a code');
  expect(await tokenStorage.loadToken()).toBeNull();
});
