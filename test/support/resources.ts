import { createLocation, createOrganization, getInstantAt } from './venue';

const HALF_HOUR_MS = 1_800_000;

/** Adds an activity with an Adult price, and a slot at each of `startTimes`. */
export async function addActivity({ owner, location }, values, startTimes) {
  const activity = await owner.post('/activities', {
    locationId: location.id,
    durationMin: 60,
    capacity: 10,
    onlineSellable: true,
    ...values,
  });
  const createTicketType = (label, priceCents) =>
    owner.post('/ticket-types', { activityId: activity.id, label, priceCents, vatRate: '10' });
  const adult = await createTicketType('Adult', 2500);
  const child = await createTicketType('Child', 1750);
  const slots = await Promise.all(
    startTimes.map((startsAt) => owner.post('/slots', { activityId: activity.id, startsAt })),
  );
  return { owner, location, activity, adult, child, slot: slots[0], slots };
}

export function createResource({ owner, location }, name, quantity = 1) {
  return owner.post('/resources', { locationId: location.id, name, quantity });
}

export function createResourceUse({ owner, activity }, resource, basis, values = {}) {
  const ids = { activityId: activity.id, resourceId: resource.id };
  return owner.post('/resource-uses', { ...ids, basis, ...values });
}

/** Laser tag at 14:00 and archery at 14:30 today, which share one arena. */
export async function createArenaVenue() {
  const owner = await createOrganization();
  const site = { owner, location: await createLocation(owner) };
  const startsAt = getInstantAt(14);
  const laterStartsAt = new Date(Date.parse(startsAt) + HALF_HOUR_MS).toISOString();
  const laserTag = await addActivity(site, { name: 'Laser tag' }, [startsAt]);
  const archery = await addActivity(site, { name: 'Archery' }, [laterStartsAt]);
  const arena = await createResource(site, 'Arena');
  await createResourceUse(laserTag, arena, 'slot');
  await createResourceUse(archery, arena, 'slot');
  return { ...site, laserTag, archery };
}
