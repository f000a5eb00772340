import { createMember } from './venue';

export const PIN = '4827';

export function createTill(venue, values = {}) {
  const defaults = { locationId: venue.location.id, name: 'Front till', memberIds: [] };
  return venue.owner.post('/tills', { ...defaults, ...values });
}

/** A till whose cash session has a float of 100.00. */
export async function createOpenTill(venue, values = {}) {
  const till = await createTill(venue, values);
  const path = `/tills/${till.id}/cash-sessions`;
  return { ...till, cashSession: await venue.owner.post(path, { openingFloatCents: 10_000 }) };
}

/** Returns the API client of a new member whose PIN is `PIN`. */
export async function createPinMember(venue, role, displayName?) {
  const apiClient = await createMember(venue, role, displayName);
  await apiClient.put(`/members/${apiClient.member.id}/pin`, { pin: PIN });
  return apiClient;
}

/** Sells a gift card for cash at `till`, and returns the card. */
export async function sellGiftCard(venue, till, amountCents) {
  const sale = await venue.owner.post('/sales', {
    tillId: till.id,
    lines: [{ giftCardAmountCents: amountCents }],
    payments: [{ method: 'cash', amountCents }],
  });
  return sale.giftCards[0];
}
