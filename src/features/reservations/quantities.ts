import type { LineQuantity, ReservationDetail } from '@/api';

/** The quantity for each ticket type id. */
export type Quantities = Record<string, number>;

export const MIN_GROUP_SIZE = 10;

export function countParticipants(quantities: Quantities): number {
  return Object.values(quantities).reduce((sum, qty) => sum + qty, 0);
}

export function toLineQuantities(quantities: Quantities): LineQuantity[] {
  return Object.entries(quantities).map(([ticketTypeId, qty]) => ({ ticketTypeId, qty }));
}

export function toQuantities(lines: readonly LineQuantity[]): Quantities {
  return Object.fromEntries(lines.map((line) => [line.ticketTypeId, line.qty]));
}

export function countUsedTickets(reservation: ReservationDetail, ticketTypeId?: string): number {
  return reservation.tickets.filter(
    (ticket) => ticket.status === 'used' && (!ticketTypeId || ticket.ticketTypeId === ticketTypeId),
  ).length;
}
