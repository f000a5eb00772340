// Arranges data through the API of the test server. Shared by Jest and Playwright.
import { authenticateEmail, createApiClient } from './api';
import { generateEmail } from './mail';
import { getInstantAt, getMorningTimezone, HOUR_MS } from './time';

export async function createOrganization(ownerEmail = generateEmail(), name = 'Vallée Aventures') {
  const { token } = await createApiClient().post('/dev/organizations', {
    name,
    ownerName: 'Claire Vasseur',
    ownerEmail,
  });
  return createApiClient(token);
}

export function createLocation(owner, name = 'Parc des Cimes', values = {}) {
  const defaults = { name, timezone: getMorningTimezone(), address: 'Sarlat' };
  return owner.post('/locations', { ...defaults, ...values });
}

/** A new organization with one location. */
export async function createSite(locationName?, locationValues?) {
  const ownerEmail = generateEmail();
  const owner = await createOrganization(ownerEmail);
  return { owner, ownerEmail, location: await createLocation(owner, locationName, locationValues) };
}

/**
 * Returns `site` with a new activity that has a slot at each of `startTimes`. The first two ticket
 * types of `pricesByLabel` are `adult` and `child`, and the first slot is `slot`.
 */
export async function createActivity(
  site,
  values,
  startTimes = [],
  pricesByLabel: Record<string, number> = { Adult: 2500, Child: 1750 },
) {
  const { owner, location } = site;
  const activity = await owner.post('/activities', {
    locationId: location.id,
    durationMin: 60,
    capacity: 10,
    onlineSellable: true,
    ...values,
  });
  const activityId = activity.id;
  const ticketTypes = [];
  for (const [label, priceCents] of Object.entries(pricesByLabel)) {
    const ticketType = { activityId, label, priceCents, vatRate: '10' };
    ticketTypes.push(await owner.post('/ticket-types', ticketType));
  }
  const slots = await Promise.all(
    startTimes.map((startsAt) => owner.post('/slots', { activityId, startsAt })),
  );
  const [adult, child] = ticketTypes;
  return { ...site, activity, adult, child, slot: slots[0], slots };
}

/** One location with one activity: Adult at 25.00, Child at 17.50, and a slot today at 14:00. */
export async function createVenue({ capacity = 10 } = {}) {
  const values = { name: 'Treetop course', capacity };
  return createActivity(await createSite(), values, [getInstantAt(14)]);
}

/** Adds a slot of the venue's activity, `hourCount` hours after its 14:00 slot. */
export function createLaterSlot(venue, hourCount) {
  const startsAt = new Date(Date.parse(venue.slot.startsAt) + hourCount * HOUR_MS).toISOString();
  return venue.owner.post('/slots', { activityId: venue.activity.id, startsAt });
}

/** Returns the new member's API client, with the member as `member`. */
export async function createMember(venue, role, displayName = 'Léa Morvan') {
  const email = generateEmail();
  const member = await venue.owner.post('/members', {
    displayName,
    email,
    role,
    locationIds: [venue.location.id],
  });
  return { ...(await authenticateEmail(email)), member };
}

export function payReservation(venue, reservation, method, amountCents = reservation.totalCents) {
  const target = { targetType: 'reservation', targetId: reservation.id };
  return venue.owner.post('/payments', { ...target, method, amountCents });
}

/** Books for a new customer with `customerValues`, who pays in full if `paymentMethod` is given. */
export async function createReservation(
  venue,
  {
    adultCount = 2,
    childCount = 0,
    slot = venue.slot,
    paymentMethod = null,
    ...customerValues
  } = {},
) {
  const customer = await venue.owner.post('/customers', {
    name: 'Camille Roux',
    ...customerValues,
  });
  const lines = [{ ticketTypeId: venue.adult.id, qty: adultCount }];
  if (childCount > 0) lines.push({ ticketTypeId: venue.child.id, qty: childCount });
  const reservation = await venue.owner.post('/reservations', {
    slotId: slot.id,
    customerId: customer.id,
    lines,
  });
  if (paymentMethod) await payReservation(venue, reservation, paymentMethod);
  return reservation;
}
