import { screen } from '@testing-library/react-native';

import { expectNoText, expectText, pressControl, renderApp, typeText } from '../support/app';
import { createResource } from '../support/resources';
import { getInstantAt } from '../support/time';
import { createMember, createReservation, createVenue } from '../support/venue';

const HOURS_PER_WEEK = 168;

let venue;
let hugo;

beforeEach(async () => {
  venue = await createVenue();
  hugo = await createMember(venue, 'staff', 'Hugo Bernard');
});

function createShift(member, startHour, endHour, values = {}) {
  return venue.owner.post('/shifts', {
    locationId: venue.location.id,
    memberId: member.id,
    startsAt: getInstantAt(startHour),
    endsAt: getInstantAt(endHour),
    ...values,
  });
}

test('a shift added on an empty day counts in the member’s hours', async () => {
  await renderApp(venue.owner, { path: 'schedule' });
  await pressControl(/^Add a shift: Hugo Bernard, Tuesday/);

  await typeText('End', '16,30');
  await pressControl('Save');

  await expectText('9–16:30');
  await expectText('7 h 30');
});

test('an overlap is explained, and editing the shift resolves it', async () => {
  await createShift(hugo.member, 9, 13);
  await createShift(hugo.member, 12, 17);
  await renderApp(venue.owner, { path: 'schedule' });
  await pressControl(/Hugo has two shifts at once/);
  await pressControl(/12:00.–.17:00/);
  await expectText(/already works 09:00.–.13:00 at Parc des Cimes/);

  await typeText('Start', '13');
  await pressControl('Save');

  await expectText('13–17');
  await expectNoText(/two shifts at once/);
});

test('a double-booked resource is named', async () => {
  const boat = await createResource(venue, 'Boat');
  await createShift(hugo.member, 9, 13, { resourceId: boat.id });
  await createShift((await createMember(venue, 'staff')).member, 12, 17, { resourceId: boat.id });

  await renderApp(venue.owner, { path: 'schedule' });

  await expectText(/^Boat is double-booked/);
});

test('a shift is deleted after a confirmation', async () => {
  await createShift(hugo.member, 9, 13);
  await renderApp(venue.owner, { path: 'schedule' });
  await pressControl(/9–13/);

  await pressControl('Delete');
  await pressControl('Delete shift');

  await expectText(/^No shifts this week/);
});

test('the previous week is copied', async () => {
  await createShift(hugo.member, 9 - HOURS_PER_WEEK, 13 - HOURS_PER_WEEK);
  await renderApp(venue.owner, { path: 'schedule' });

  await pressControl('Copy last week');
  await pressControl('Copy the shifts');

  await expectText('9–13');
});

test('a new resource gets its row', async () => {
  await renderApp(venue.owner, { path: 'schedule' });
  await pressControl('Resources', 'tab');
  await pressControl('Add resource');

  await typeText('Name', 'Game room');
  await pressControl('Save');

  await expectText('Game room');
});

test('an edited resource shows its new name', async () => {
  await createResource(venue, 'Boat');
  await renderApp(venue.owner, { path: 'schedule' });

  await pressControl('Resources', 'tab');
  await pressControl('Boat');
  await typeText('Name', 'Canoe');
  await pressControl('Save');

  await expectText('Canoe');
  await expectNoText('Boat');
});

test('staff see their own shifts and the activity plan, and cannot plan', async () => {
  await createShift(hugo.member, 9, 13);
  await createShift((await createMember(venue, 'cashier')).member, 14, 18);
  await renderApp(hugo, { path: 'schedule' });
  await expectText(/^09:00.–.13:00/);
  expect([screen.queryByText(/^14:00/), screen.queryByText('Add shift')]).toEqual([null, null]);

  await pressControl('Activities', 'tab');

  await expectText('0 / 10');
});

test('the activity plan shows a taken private activity as full', async () => {
  await venue.owner.patch(`/activities/${venue.activity.id}`, { version: 1, isPrivate: true });
  await createReservation(venue);
  await renderApp(venue.owner, { path: 'schedule' });

  await pressControl('Activities', 'tab');

  await expectText('Full');
});

test('a slot names its guide', async () => {
  await createShift(hugo.member, 13, 18, { activityId: venue.activity.id });

  await renderApp(hugo, { path: `sessions/${venue.slot.id}` });

  await expectText('Guide: Hugo Bernard');
});
