import { type PromoQuote, type PromoQuoteRequest, sdk } from '@/api';
import { type QuoteState, useQuote } from '@/features/pricing';
import { countParticipants, toLineQuantities } from '@/features/reservations';

import type { BookingValues } from './useBookingForm';

export function toPromoQuoteRequest(values: BookingValues, promoCode: string): PromoQuoteRequest {
  return { promoCode, slotId: values.slotId, lines: toLineQuantities(values.quantities) };
}

/** The booking's total with its promo code. Without a code, there is no quote. */
export function usePromoQuote(values: BookingValues): QuoteState<PromoQuote> {
  const request =
    values.promoCode && countParticipants(values.quantities) > 0
      ? toPromoQuoteRequest(values, values.promoCode)
      : null;
  return useQuote(['promoQuote'], request, (body, signal) =>
    sdk.createPromoQuote({ body, signal, throwOnError: true }),
  );
}
