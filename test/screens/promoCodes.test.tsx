import { screen } from '@testing-library/react-native';

import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { chooseParticipants, continueWithNewCustomer } from '../support/flows';
import { createOpenTill, createPinMember } from '../support/tills';
import { createMember, createVenue } from '../support/venue';

let venue;

beforeEach(async () => {
  venue = await createVenue();
});

function createPromoCode(values = {}) {
  const body = { locationId: venue.location.id, code: 'SUMMER', percent: '10', ...values };
  return venue.owner.post('/promo-codes', body);
}

async function openBookingSummary() {
  await renderApp(await createMember(venue, 'cashier'));
  await chooseParticipants(2);
  await continueWithNewCustomer();
  await expectText('2 × Adult');
}

async function openBasket() {
  const cashier = await createPinMember(venue, 'cashier');
  const till = await createOpenTill(venue, { memberIds: [cashier.member.id] });
  await renderApp(cashier, { path: 'till', tillId: till.id, width: 1000 });
  await pressControl(/^Treetop course · Adult, /);
}

async function enterCode(text) {
  await pressControl('Add a promo code');
  await typeText('Code', text);
  await pressControl('Apply code');
}

test('a manager creates a limited code and finds it in the list', async () => {
  await renderApp(await createMember(venue, 'manager'), { path: 'settings/promo-codes' });

  await pressControl('New code');
  await typeText('Code', 'été 27');
  await pressControl('Amount', 'tab');
  await typeText('Discount of', '7,50');
  await pressControl('Limited number of uses', 'switch');
  await typeText('Maximum uses', '50');
  await pressControl('Save');

  await expectText('ETE27');
  await expectText('€7.50 off');
  await expectText('0 of 50 used');
});

test('a code is archived from its page', async () => {
  await createPromoCode();
  await renderApp(venue.owner, { path: 'settings/promo-codes' });

  await pressControl(/SUMMER/);
  await pressControl('Archived', 'switch');
  await pressControl('Save');

  await expectNoText('Active');
  await expectText('Archived');
});

test('New booking offers no field without a live code', async () => {
  await createPromoCode({ endsOn: '2020-01-01' });

  await openBookingSummary();

  expect(screen.queryByText('Add a promo code')).toBeNull();
});

test('a booking shows the discount before confirming, and names the code afterwards', async () => {
  await createPromoCode();
  await openBookingSummary();

  await enterCode('summer');
  await expectText('€45.00');
  await pressControl('Confirm booking');

  await expectText('Take payment · €45.00');
  await expectText('Promo code SUMMER');
});

test('a refused code says why', async () => {
  await createPromoCode();
  await createPromoCode({ code: 'SPRING', endsOn: '2020-01-01' });
  await openBookingSummary();

  await enterCode('spring');

  await expectText('The code SPRING is no longer valid.');
});

test('a cashier sells with the last use of a code, without an approval', async () => {
  await createPromoCode({ maxUseCount: 1 });
  await openBasket();

  await enterCode('summer');
  await expectText('−€2.50');
  await pressControl('Pay');
  await pressControl('Confirm €22.50 in cash');
  await pressControl('Done');

  await expectNoText('SUMMER');
  const { items } = await venue.owner.get('/promo-codes', { locationId: venue.location.id });
  expect(items).toMatchObject([{ useCount: 1, discountCents: 250 }]);
});

test('removing the code from the basket restores the full price', async () => {
  await createPromoCode();
  await openBasket();
  await enterCode('summer');

  await pressControl('Remove the code SUMMER');
  await pressControl('Pay');

  await expectText('Confirm €25.00 in cash');
});
