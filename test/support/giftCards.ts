/** Sells a gift card for cash at `till`, and returns the card. */
export async function sellGiftCard(venue, till, amountCents) {
  const sale = await venue.owner.post('/sales', {
    tillId: till.id,
    lines: [{ giftCardAmountCents: amountCents }],
    payments: [{ method: 'cash', amountCents }],
  });
  return sale.giftCards[0];
}
