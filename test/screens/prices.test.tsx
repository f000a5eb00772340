import { screen } from '@testing-library/react-native';

import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { buildPriceRule, setPriceRules } from '../support/pricing';
import { blockResponses } from '../support/requests';
import { createOpenTill } from '../support/tills';
import { createLaterSlot, createReservation, createVenue } from '../support/venue';

let venue;

beforeEach(async () => {
  venue = await createVenue();
  const hours = { startTime: '16:00', endTime: '23:00' };
  await setPriceRules(
    venue,
    buildPriceRule('Evening', venue.adult, { 1: 3000 }, hours),
    buildPriceRule('Team', venue.adult, { 3: 2000 }),
  );
});

function openActivity() {
  return renderApp(venue.owner, { path: `activities/${venue.activity.id}` });
}

async function openTill() {
  const till = await createOpenTill(venue);
  await renderApp(venue.owner, { path: 'till', tillId: till.id, width: 1000 });
}

async function listRules() {
  return (await venue.owner.get(`/activities/${venue.activity.id}/price-list`)).rules;
}

async function chooseEveningSlot() {
  const reservation = await createReservation(venue);
  await createLaterSlot(venue, 2);
  await renderApp(venue.owner, { path: `reservations/${reservation.id}` });
  await pressControl('Move');
  await pressControl(/16:00/, 'radio');
  await screen.findByText('This session costs €10.00 more.');
}

test('a new rule with a party size goes to the top of the list', async () => {
  await openActivity();
  await pressControl('Add a price rule');
  await typeText('Name', 'Quiet days');
  await pressControl('Sat', 'checkbox');
  await typeText('Child', '15,50');
  await pressControl('Add a price by party size');
  await typeText('From how many people', '6');
  await typeText('Adult', '18');

  await pressControl('Save');

  await screen.findByText('Quiet days');
  expect((await listRules())[0]).toMatchObject({
    weekdays: [1, 2, 3, 4, 5, 7],
    prices: [
      { ticketTypeId: venue.child.id, minPartySize: 1, priceCents: 1550 },
      { ticketTypeId: venue.adult.id, minPartySize: 6, priceCents: 1800 },
    ],
  });
});

test('a rule without a price is refused', async () => {
  await openActivity();
  await pressControl('Add a price rule');

  await pressControl('Save');

  await expectText('Enter at least one price.');
});

test('a rule is deleted after a confirmation', async () => {
  await openActivity();
  await pressControl(/^Evening/);
  await pressControl('Delete this rule');

  await pressControl('Delete this rule');

  // The editor hides the list until the deletion has been saved.
  await expectText('Team');
  await expectNoText('Evening');
  expect(await listRules()).toMatchObject([{ name: 'Team' }]);
});

test('a rule that is moved up wins in the preview', async () => {
  await openActivity();

  await pressControl('Move Team up');
  await screen.findByRole('button', { name: 'Move Evening up' });
  await pressControl('See which price applies when');

  // Before, during and after the evening.
  expect(await screen.findAllByText('Adult · 3 people or more')).toHaveLength(3);
});

test('a booking shows and charges the price of its party size', async () => {
  const customer = await venue.owner.post('/customers', { name: 'Noah Fabre' });
  await renderApp(venue.owner, { path: `customers/${customer.id}` });
  await pressControl('Book');
  await pressControl(/14:00/, 'radio');
  await typeText('Adult', '3');
  await screen.findByText('€60.00');
  await pressControl('Continue');

  await pressControl('Confirm booking');

  await expectText('Take payment · €60.00');
});

test('a move takes the price of the new slot', async () => {
  await chooseEveningSlot();

  await pressControl(/^Move to/);

  await expectText('Take payment · €60.00');
});

test('a move can keep the old price', async () => {
  await chooseEveningSlot();

  await pressControl(/^Keep the old price/, 'switch');
  await pressControl(/^Move to/);

  await screen.findByText(/16:00\s–\s17:00/);
  await expectText('Take payment · €50.00');
});

test('the catalogue of a document offers each price of the day', async () => {
  await renderApp(venue.owner, { path: 'draft?type=quote' });

  await pressControl('Add from the catalogue');

  await expectText('Evening');
  await expectText('Team · 3 people or more');
});

test('a basket with price rules cannot be paid until the server has priced it', async () => {
  await openTill();
  const unblockResponses = blockResponses('/sales/preview');

  await pressControl(/Adult, €20.00 – €25.00/);

  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  unblockResponses();
  expect(await screen.findByRole('button', { name: 'Pay', disabled: false })).toBeOnTheScreen();
});

test('the basket follows the party size', async () => {
  await openTill();

  for (let count = 0; count < 3; count += 1) await pressControl(/Adult, €20.00 – €25.00/);

  await screen.findByText('€20.00');
  await pressControl('Pay');
  await expectText('Confirm €60.00 in cash');
});
