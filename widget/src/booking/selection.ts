import type { Summary } from './BookingSummary';
import type { PublicActivity, PublicLine, PublicSlot } from '../api/types';

/** By ticket type id. */
export type Quantities = Record<string, number>;

type Selection = Omit<Summary, 'lines'> & {
  lines: (PublicLine & { ticketTypeId: string })[];
  participantCount: number;
};

/** For display only: the server prices the booking itself. */
export function summarizeSelection(
  activity: PublicActivity,
  slot: PublicSlot,
  quantities: Quantities,
): Selection {
  const lines = activity.ticketTypes
    .map(({ id, label, priceCents }) => {
      const qty = quantities[id] ?? 0;
      return { ticketTypeId: id, label, qty, totalCents: qty * priceCents };
    })
    .filter(({ qty }) => qty > 0);
  return {
    businessDate: slot.businessDate,
    startsAt: slot.startsAt,
    endsAt: slot.endsAt,
    activityName: activity.name,
    lines,
    participantCount: lines.reduce((sum, line) => sum + line.qty, 0),
    totalCents: lines.reduce((sum, line) => sum + line.totalCents, 0),
  };
}
