import { enableTestProvider } from './onlineBooking';
import { createLocation, createOrganization } from './venue';

/** One game for up to 6 players at 30.00 each, with a payment provider and no slot yet. */
export async function createEscapeRoom(activityValues = {}) {
  const owner = await createOrganization();
  const location = await createLocation(owner, 'Clé de Voûte');
  const activity = await owner.post('/activities', {
    locationId: location.id,
    name: 'The Vault',
    durationMin: 60,
    capacity: 6,
    onlineSellable: true,
    ...activityValues,
  });
  const adult = await owner.post('/ticket-types', {
    activityId: activity.id,
    label: 'Player',
    priceCents: 3000,
    vatRate: '10',
  });
  await enableTestProvider({ owner });
  return { owner, location, activity, adult };
}
