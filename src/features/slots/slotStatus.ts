import { t } from 'i18next';

import type { SlotResponse } from '@/api';
import type { Status } from '@/components';

import { describePartyRange } from './slotLimits';

export function hasEnded(slot: { endsAt: string }, now: Date): boolean {
  return new Date(slot.endsAt) <= now;
}

export function hasStarted(slot: { startsAt: string }, now: Date): boolean {
  return new Date(slot.startsAt) <= now;
}

/** Whether the slot can take a booking, regardless of the time. */
export function getAvailabilityStatus(slot: SlotResponse): Status {
  if (slot.status !== 'open') return { label: t(`slots.status.${slot.status}`), tone: 'error' };
  if (slot.availableCount === 0) {
    const isBlocked = slot.bookedCount === 0 && slot.limitingResourceName !== null;
    return { label: t(isBlocked ? 'slots.status.blocked' : 'slots.status.full'), tone: 'warning' };
  }
  if (slot.isPrivate) {
    return { label: describePartyRange(slot.minPartySize, slot.availableCount), tone: 'success' };
  }
  return { label: t('slots.status.available', { count: slot.availableCount }), tone: 'success' };
}

export function getSlotStatus(slot: SlotResponse, now: Date): Status {
  if (slot.status === 'open') {
    if (hasEnded(slot, now)) return { label: t('slots.status.ended'), tone: 'neutral' };
    if (hasStarted(slot, now) && slot.admission === 'timed') {
      return { label: t('slots.status.inProgress'), tone: 'primary' };
    }
  }
  return getAvailabilityStatus(slot);
}
