import { screen } from '@testing-library/react-native';

import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { createMember, createReservation, createVenue, payReservation } from '../support/venue';

let venue;
let cashier;

beforeEach(async () => {
  venue = await createVenue();
  cashier = await createMember(venue, 'cashier');
});

test('a customer found by search shows their spend and history', async () => {
  await venue.owner.post('/customers', { name: 'Yanis Perrin' });
  const reservation = await createReservation(venue, { name: 'Hélène Lebœuf' });
  await payReservation(venue, reservation, 'cash', 2000);
  await renderApp(cashier, { path: 'customers' });
  await expectText('Yanis Perrin');

  await typeText('Name, phone or e-mail', 'helene');
  await expectNoText('Yanis Perrin');
  await pressControl(/Hélène Lebœuf/);

  expect(await screen.findByLabelText('Spent, €20.00')).toBeOnTheScreen();
  await expectText('€30.00 due');
});

test('a saved billing address shows on the customer', async () => {
  const customer = await venue.owner.post('/customers', { name: 'École Jean Moulin' });
  await renderApp(cashier, { path: `customers/${customer.id}` });
  await pressControl('Edit');

  await typeText('Billing address', '3 rue des Tilleuls');
  await pressControl('Save');

  await expectText('3 rue des Tilleuls');
});

test('a new customer with a known phone number gets a warning', async () => {
  await venue.owner.post('/customers', { name: 'Camille Roux', phone: '06 39 98 12 34' });
  await renderApp(cashier, { path: 'edit-customer' });

  await typeText('Phone (optional)', '+33639981234');

  await expectText('Another customer has this phone number.');
  await expectText('Camille Roux');
});

test('a save after someone else’s edit offers to reload it', async () => {
  const customer = await venue.owner.post('/customers', { name: 'Camille Roux' });
  await renderApp(cashier, { path: `edit-customer?customerId=${customer.id}` });
  await typeText('Name', 'Camille Petit');
  await venue.owner.patch(`/customers/${customer.id}`, { version: 1, name: 'Camille Martin' });

  await pressControl('Save');
  await pressControl('Reload');

  expect(await screen.findByDisplayValue('Camille Martin')).toBeOnTheScreen();
});

test('the picker creates a customer from the search text, and selects them', async () => {
  await renderApp(venue.owner, { path: 'draft?type=invoice' });
  await pressControl('Choose a customer');
  await typeText('Name, phone or e-mail', 'Club Rando');
  await pressControl(/Add “Club Rando” as a new customer/);

  await pressControl('Add customer');

  await expectNoText('Back to search');
  await expectText('Club Rando');
});
