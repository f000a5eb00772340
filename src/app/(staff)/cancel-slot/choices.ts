import type { AffectedBooking, BookingDecision, CancellationAction, SlotResponse } from '@/api';

export type Choice = {
  action: CancellationAction;
  /** Set for a move, once its slot is chosen. */
  destination?: SlotResponse;
};

export type Choices = {
  common: Choice;
  keepsCheckedIn: boolean;
  byReservationId: Record<string, Choice>;
};

export type PlannedBooking = AffectedBooking & { id: string; choice: Choice };

function resolveChoice(booking: AffectedBooking, choices: Choices): Choice {
  const isKept =
    booking.status === 'no_show' || (booking.status === 'checked_in' && choices.keepsCheckedIn);
  const candidates: (Choice | undefined)[] = [
    choices.byReservationId[booking.reservationId],
    isKept ? { action: 'keep' } : choices.common,
  ];
  const allowedChoice = candidates.find(
    (choice) => choice && booking.actions.includes(choice.action),
  );
  return allowedChoice ?? { action: 'refund' };
}

export function planBookings(bookings: AffectedBooking[], choices: Choices): PlannedBooking[] {
  return bookings.map((booking) => ({
    ...booking,
    id: booking.reservationId,
    choice: resolveChoice(booking, choices),
  }));
}

export function buildDecision({ reservationId, choice }: PlannedBooking): BookingDecision {
  return { reservationId, action: choice.action, slotId: choice.destination?.id };
}

export function sumBookingField(
  bookings: readonly AffectedBooking[],
  field: 'participantCount' | 'paidCents',
): number {
  return bookings.reduce((sum, booking) => sum + booking[field], 0);
}

export function lacksDestination({ choice }: PlannedBooking): boolean {
  return choice.action === 'move' && !choice.destination;
}

export type Move = { destination: SlotResponse; bookings: PlannedBooking[] };

export function groupMoves(bookings: readonly PlannedBooking[]): Move[] {
  const moves = new Map<string, Move>();
  for (const booking of bookings) {
    const { destination } = booking.choice;
    if (!destination) continue;
    const move = moves.get(destination.id) ?? { destination, bookings: [] };
    move.bookings.push(booking);
    moves.set(destination.id, move);
  }
  return [...moves.values()];
}
