// One afternoon at a canoe base. Each test is a step, and continues from the previous one.
import { screen } from '@testing-library/react-native';

import { expectNoText, expectText, pressControl, renderApp, typeText } from '../../support/app';
import { confirmSlotCancellation } from '../../support/flows';
import { generateEmail, waitForMail } from '../../support/mail';
import { createResource, createResourceUse } from '../../support/resources';
import { getInstantAt } from '../../support/time';
import { createActivity, createReservation, createSite } from '../../support/venue';

const HOURS = [13, 14, 15, 18];
const STORM_MESSAGE = 'The river is closed until this evening.';
const camilleEmail = generateEmail();
const noahEmail = generateEmail();

let base;
let slots;

/** Eight canoes serve two-hour descents at 25.00, which leave at 13:00, 14:00, 15:00 and 18:00. */
beforeAll(async () => {
  const values = { name: 'Canoe descent', durationMin: 120, capacity: 12 };
  const site = await createSite('Base de Vitrac');
  base = await createActivity(site, values, HOURS.map(getInstantAt), { Adult: 2500 });
  slots = Object.fromEntries(HOURS.map((hour, index) => [hour, base.slots[index]]));
  await createResourceUse(base, await createResource(base, 'Canoes', 8), 'person');
  await createReservation(base, {
    name: 'Camille Roux',
    email: camilleEmail,
    language: 'en',
    paymentMethod: 'cash',
  });
  await createReservation(base, {
    name: 'Yanis Perrin',
    phone: '06 39 98 12 34',
    adultCount: 3,
    paymentMethod: 'cash',
  });
});

function openSlot(hour, suffix = '') {
  return renderApp(base.owner, { path: `sessions/${slots[hour].id}${suffix}` });
}

async function readMail(recipient, subjectPattern) {
  const { id } = await waitForMail(recipient, subjectPattern);
  return base.owner.get(`/dev/mailbox/${id}`);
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
  await createReservation(base, {
    name: 'Noah Fabre',
    email: noahEmail,
    language: 'fr',
    adultCount: 3,
    paymentMethod: 'cheque',
    slot: slots[14],
  });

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

  await confirmSlotCancellation();
  await expectText('Session cancelled');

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

  await confirmSlotCancellation();
  await expectText('Session cancelled');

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
