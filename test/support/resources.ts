import { getInstantAt } from './time';
import { createActivity, createSite } from './venue';

export function createResource({ owner, location }, name, quantity = 1) {
  return owner.post('/resources', { locationId: location.id, name, quantity });
}

export function createResourceUse({ owner, activity }, resource, basis, values = {}) {
  const ids = { activityId: activity.id, resourceId: resource.id };
  return owner.post('/resource-uses', { ...ids, basis, ...values });
}

/** Laser tag at 14:00 and archery at 14:30 today, which share one arena. */
export async function createArenaVenue() {
  const site = await createSite();
  const laserTag = await createActivity(site, { name: 'Laser tag' }, [getInstantAt(14)]);
  const archery = await createActivity(site, { name: 'Archery' }, [getInstantAt(14.5)]);
  const arena = await createResource(site, 'Arena');
  await createResourceUse(laserTag, arena, 'slot');
  await createResourceUse(archery, arena, 'slot');
  return { ...site, laserTag, archery };
}
