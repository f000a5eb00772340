import { createLocation } from './venue';

export async function addSecondLocation(venue) {
  return { ...venue, location: await createLocation(venue.owner, 'Château de Verlac') };
}

/** Sells one product for cash, at a new till of the venue's location. */
export async function sellProduct({ owner, location }, priceCents) {
  const locationId = location.id;
  const till = await owner.post('/tills', { locationId, name: 'Desk', memberIds: [] });
  await owner.post(`/tills/${till.id}/cash-sessions`, { openingFloatCents: 0 });
  const product = await owner.post('/products', {
    locationId,
    name: 'Mug',
    priceCents,
    vatRate: '20',
  });
  return owner.post('/sales', {
    tillId: till.id,
    lines: [{ productId: product.id, qty: 1 }],
    payments: [{ method: 'cash', amountCents: priceCents }],
  });
}
