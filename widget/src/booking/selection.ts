import type { Summary } from './BookingSummary';
import type {
  LineQuantity,
  PublicPriceQuote,
  PublicActivity,
  PublicPromoQuote,
  PublicSlot,
} from '../api/types';

/** By ticket type id. */
export type Quantities = Record<string, number>;

/** One line for each of the activity's ticket types, so that a quote prices them all. */
export function listLines(activity: PublicActivity, quantities: Quantities): LineQuantity[] {
  return activity.ticketTypes.map(({ id }) => ({ ticketTypeId: id, qty: quantities[id] ?? 0 }));
}

export function summarizeSelection(
  activity: PublicActivity,
  slot: PublicSlot,
  quote: PublicPriceQuote,
  promoQuote: PublicPromoQuote | undefined,
): Summary {
  const { businessDate, startsAt, endsAt } = slot;
  const lines = quote.lines
    .filter(({ qty }) => qty > 0)
    .map((line) => ({ ...line, promoCode: null, promoCents: 0 }));
  const { totalCents, depositCents } = promoQuote ?? quote;
  return {
    ...quote,
    businessDate,
    startsAt,
    endsAt,
    activityName: activity.name,
    lines,
    totalCents,
    depositCents,
    promoQuote,
  };
}
