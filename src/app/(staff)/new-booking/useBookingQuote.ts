import { type PriceQuote, sdk, type TicketTypeResponse } from '@/api';
import { type QuoteState, useQuote } from '@/features/pricing';

import type { BookingValues } from './useBookingForm';

/** Prices every one of `ticketTypes`, so that those with no participant show a price too. */
export function useBookingQuote(
  { slotId, quantities }: BookingValues,
  ticketTypes: readonly TicketTypeResponse[],
): QuoteState<PriceQuote> {
  const lines = ticketTypes.map(({ id }) => ({ ticketTypeId: id, qty: quantities[id] ?? 0 }));
  return useQuote(['bookingQuote'], lines.length > 0 ? { slotId, lines } : null, (body, signal) =>
    sdk.createPriceQuote({ body, signal, throwOnError: true }),
  );
}
