/** Books `adultCount` adults for a new customer, who pays everything by `method` if it is given. */
export async function createBooking(
  venue,
  customerValues,
  { adultCount = 2, method = null, slot = venue.slot } = {},
) {
  const { owner } = venue;
  const customer = await owner.post('/customers', customerValues);
  const reservation = await owner.post('/reservations', {
    slotId: slot.id,
    customerId: customer.id,
    lines: [{ ticketTypeId: venue.adult.id, qty: adultCount }],
  });
  if (method) {
    const target = { targetType: 'reservation', targetId: reservation.id };
    await owner.post('/payments', { ...target, method, amountCents: reservation.totalCents });
  }
  return reservation;
}
