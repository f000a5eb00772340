export async function setPriceRules(venue, ...rules) {
  const path = `/activities/${venue.activity.id}/price-list`;
  const { version } = await venue.owner.get(path);
  return venue.owner.put(path, { version, rules });
}

/** `pricesBySize` maps a minimum party size to the ticket type's price in cents. */
export function buildPriceRule(name, ticketType, pricesBySize, conditions = {}) {
  const prices = Object.entries(pricesBySize).map(([size, priceCents]) => ({
    ticketTypeId: ticketType.id,
    minPartySize: Number(size),
    priceCents,
  }));
  return { name, prices, ...conditions };
}
