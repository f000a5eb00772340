import { enableTestProvider } from './onlineBooking';
import { getInstantAt } from './time';
import { createActivity, createSite } from './venue';

/** One game for up to 6 players at 30.00 each, with a payment provider and a slot at `hours`. */
export async function createEscapeRoom(hours, activityValues = {}) {
  const site = await createSite('Clé de Voûte');
  await enableTestProvider(site);
  const values = { name: 'The Vault', capacity: 6, ...activityValues };
  return createActivity(site, values, hours.map(getInstantAt), { Player: 3000 });
}
