import { t } from 'i18next';

import type { ReservationStatus, ReservationSummary } from '@/api';
import type { Status } from '@/components';
import type { Tone } from '@/constants/theme';
import type { LocalDate } from '@/lib/dates';

const TONES: Record<ReservationStatus, Tone> = {
  pending: 'warning',
  confirmed: 'success',
  checked_in: 'primary',
  cancelled: 'error',
  no_show: 'neutral',
};

export const RESERVATION_STATUSES = Object.keys(TONES) as ReservationStatus[];

export function getReservationStatus(status: ReservationStatus): Status {
  return { label: t(`reservations.status.${status}`), tone: TONES[status] };
}

export function getCustomerName(reservation: { customerName: string | null }): string {
  return reservation.customerName ?? t('reservations.walkIn');
}

function hasTickets({ status }: ReservationSummary): boolean {
  return status !== 'pending' && status !== 'cancelled';
}

/** Tickets work on their day, and after midnight until their slot ends. */
export function isAdmissible(
  reservation: ReservationSummary,
  today: LocalDate,
  now: Date,
): boolean {
  const { businessDate, endsAt } = reservation.slot;
  const isValidDay = today === businessDate || (today > businessDate && now < new Date(endsAt));
  return hasTickets(reservation) && isValidDay;
}
