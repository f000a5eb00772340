// One afternoon at a canoe base. Each test is a step, and continues from the previous one.
import { screen } from '@testing-library/react-native';

import { expectNoText, expectText, pressControl, renderApp, typeText } from '../../support/app';
import { createBooking } from '../../support/slotCancellation';
import {
  createLocation,
  createOrganization,
  generateEmail,
  getInstantAt,
  waitForMail,
} from '../../support/venue';

const STORM_MESSAGE = 'The river is closed until this evening.';
const camilleEmail = generateEmail();
const noahEmail = generateEmail();

let base;
let slots;

/** Eight canoes serve two-hour descents at 25.00, which leave at 13:00, 14:00, 15:00 and 18:00. */
beforeAll(async () => {
  const owner = await createOrganization();
  const location = await createLocation(owner, 'Base de Vitrac');
  const activity = await owner.post('/activities', {
    locationId: location.id,
    name: 'Canoe descent',
    durationMin: 120,
    capacity: 12,
    onlineSellable: true,
  });
  const activityId = activity.id;
  const adult = await owner.post('/ticket-types', {
    activityId,
    label: 'Adult',
    priceCents: 2500,
    vatRate: '10',
  });
  const canoes = await owner.post('/resources', {
    locationId: location.id,
    name: 'Canoes',
    quantity: 8,
  });
  await owner.post('/resource-uses', { activityId, resourceId: canoes.id, basis: 'person' });
  slots = {};
  for (const hour of [13, 14, 15, 18]) {
    slots[hour] = await owner.post('/slots', { activityId, startsAt: getInstantAt(hour) });
  }
  base = { owner, adult, slot: slots[13] };
  await createBooking(
    base,
    { name: 'Camille Roux', email: camilleEmail, language: 'en' },
    { method: 'cash' },
  );
  await createBooking(
    base,
    { name: 'Yanis Perrin', phone: '06 39 98 12 34' },
    { adultCount: 3, method: 'cash' },
  );
});

function openSlot(hour, suffix = '') {
  return renderApp(base.owner, { path: `sessions/${slots[hour].id}${suffix}` });
}

async function readMail(recipient, subjectPattern) {
  const { id } = await waitForMail(recipient, subjectPattern);
  return base.owner.get(`/dev/mailbox/${id}`);
}

async function confirmCancellation() {
  await pressControl('Cancel this session');
  await pressControl('Yes, cancel the session');
  await expectText('Session cancelled');
}

test('with five canoes out at 13:00, the 14:00 departure offers three', async () => {
  await openSlot(14);

  await expectText('3 left');
});

test('the 15:00 departure offers all eight again', async () => {
  await openSlot(15);

  await expectText('8 left');
});

test('the last three canoes at 14:00 leave none at 13:00', async () => {
  const options = { adultCount: 3, method: 'cheque', slot: slots[14] };
  await createBooking(base, { name: 'Noah Fabre', email: noahEmail, language: 'fr' }, options);

  await openSlot(13);

  await expectText('Full');
});

test('a storm is coming: the preview shows who is booked at 13:00 and what they paid', async () => {
  await openSlot(13);

  await pressControl('Cancel this session');

  expect(await screen.findByLabelText('People, 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid, €125')).toBeOnTheScreen();
});

test('the manager moves 13:00 to the evening, and refunds the party that cannot come', async () => {
  await openSlot(13, '/cancellation');
  await pressControl('Move', 'radio');
  await pressControl(/18:00/, 'radio');
  await pressControl(/Yanis Perrin/);
  await pressControl(/a list of the refunds/, 'radio');
  await typeText('Message (optional)', STORM_MESSAGE);

  await confirmCancellation();

  await expectText(/^Moved to .*18:00$/);
  await expectText('Cancelled · €75.00 to refund');
});

test('the moved customer is e-mailed the new time', async () => {
  const html = await readMail(camilleEmail, /^New time for your booking/);

  expect(html).toContain('18:00 – 20:00');
});

test('the customer without an address is listed to be phoned', async () => {
  await openSlot(13);

  await pressControl(/See whom to phone/);

  expect(await screen.findByRole('button', { name: 'Call 06 39 98 12 34' })).toBeOnTheScreen();
});

test('14:00 is cancelled next, with the same message and a gift card', async () => {
  await openSlot(13, '/cancellation');
  await pressControl('Cancel another session');
  await pressControl(/^14:00/, 'radio');
  expect(await screen.findByDisplayValue(STORM_MESSAGE)).toBeOnTheScreen();
  await pressControl('Gift card', 'radio');

  await confirmCancellation();

  await expectText(/^Gift card of €75.00/);
});

test('the gift card’s code is e-mailed in the customer’s language', async () => {
  const { outcomes } = await base.owner.get(`/slots/${slots[14].id}/cancellation`);

  const html = await readMail(noahEmail, /^Annulation/);

  expect(html.replaceAll(' ', '')).toContain(outcomes[0].giftCard.code);
});

test('the cancelled departures free their canoes', async () => {
  await openSlot(15);

  await expectText('8 left');
});

test('handing the cash back takes it off the list', async () => {
  await openSlot(13, '/cancellation');
  await pressControl('Refund');

  await pressControl('Refund €75.00');

  await expectText('€75.00 refunded');
  await expectNoText('Refunds to make (1)');
});
