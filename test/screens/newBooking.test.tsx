import { screen } from '@testing-library/react-native';

import { expectText, pressControl, renderApp, typeText } from '../support/app';
import { bookNewCustomer, chooseParticipants, continueWithNewCustomer } from '../support/flows';
import { dropNextResponse } from '../support/requests';
import { createMember, createReservation, createVenue } from '../support/venue';

async function listBookedCustomerIds(venue) {
  const { items } = await venue.owner.get('/reservations', { locationId: venue.location.id });
  return items.map(({ customerId }) => customerId);
}

async function getBookedCount(venue) {
  return (await venue.owner.get(`/slots/${venue.slot.id}`)).bookedCount;
}

test('a telephone booking for two takes seven taps from Today, plus the name', async () => {
  await renderApp(await createMember(await createVenue(), 'cashier'));

  await pressControl('New booking');
  await pressControl(/14:00/, 'radio');
  await pressControl('More: Adult');
  await pressControl('More: Adult');
  await pressControl('Continue');
  await typeText('Name, phone or e-mail', 'Noah Fabre');
  await pressControl(/Add “Noah Fabre”/);
  await pressControl('Confirm booking');

  await expectText('Take payment · €50.00');
});

test('a booking started from a customer skips the customer step', async () => {
  const venue = await createVenue();
  const customer = await venue.owner.post('/customers', { name: 'Hélène Lebœuf' });
  await renderApp(venue.owner, { path: `customers/${customer.id}` });

  await pressControl('Book');
  await pressControl(/14:00/, 'radio');
  await pressControl('More: Adult');
  await pressControl('Continue');
  await pressControl('Confirm booking');

  await screen.findByText('Take payment · €25.00');
  expect(await listBookedCustomerIds(venue)).toEqual([customer.id]);
});

test('a known phone number offers its customer in place of a duplicate', async () => {
  const venue = await createVenue();
  const phone = '06 39 98 12 34';
  const customer = await venue.owner.post('/customers', { name: 'Hélène Lebœuf', phone });
  await renderApp(venue.owner);
  await chooseParticipants(1);
  await pressControl('Continue');
  await pressControl('New customer');
  await typeText('Phone (optional)', phone);

  await pressControl(/Hélène Lebœuf/);
  await pressControl('Confirm booking');

  await screen.findByText('Take payment · €25.00');
  expect(await listBookedCustomerIds(venue)).toEqual([customer.id]);
});

test('an existing customer is found without accents', async () => {
  const venue = await createVenue();
  await venue.owner.post('/customers', { name: 'Hélène Lebœuf' });
  await renderApp(venue.owner);
  await chooseParticipants(1);
  await pressControl('Continue');

  await typeText('Name, phone or e-mail', 'helene');

  await expectText('Hélène Lebœuf');
});

test('a booking above capacity is refused with the places left (acceptance check 1)', async () => {
  const venue = await createVenue();
  await createReservation(venue, { adultCount: 8 });
  await renderApp(await createMember(venue, 'cashier'));

  await bookNewCustomer(3);

  await screen.findByText('Not enough places');
  await expectText(/Only 2 places left in this session/);
  expect(await getBookedCount(venue)).toBe(8);
});

test('a manager confirms a booking above capacity', async () => {
  const venue = await createVenue();
  await renderApp(await createMember(venue, 'manager'));
  await bookNewCustomer(11);

  await pressControl('Book above capacity');

  await expectText('Booked above capacity (11 for 10 places)');
});

test('ten participants are flagged as a group', async () => {
  await renderApp((await createVenue()).owner);

  await chooseParticipants(10);

  await expectText(/this is a group booking/);
});

test('a group booking that waits for a quote is pending and holds its places', async () => {
  const venue = await createVenue();
  await renderApp(await createMember(venue, 'manager'));
  await chooseParticipants(10);
  await continueWithNewCustomer();

  await pressControl('Wait for a quote', 'switch');
  await pressControl('Confirm booking');

  await expectText('Pending');
  expect(await getBookedCount(venue)).toBe(10);
});

test('retrying after a lost response books once', async () => {
  const venue = await createVenue();
  await renderApp(venue.owner);
  dropNextResponse('/reservations');
  await bookNewCustomer(2);

  await pressControl('Retry');

  await screen.findByText('Take payment · €50.00');
  expect(await getBookedCount(venue)).toBe(2);
});

test('leaving with participants asks before discarding them', async () => {
  await renderApp((await createVenue()).owner);
  await chooseParticipants(2);

  await pressControl('Back');
  await pressControl('Back');

  await expectText('Discard your changes?');
});
