import { t } from 'i18next';

import type { SlotResponse } from '@/api';
import { describeCapacityLimit } from '@/lib/capacity';

export function isTakenByParty(slot: SlotResponse): boolean {
  return slot.isPrivate && slot.bookedCount > 0;
}

export function describePartyRange(min: number, max: number): string {
  if (min >= max) return t('slots.partySize', { count: max });
  return t('slots.partyRange', { min, max });
}

/** Why the server would refuse a new party of `participantCount`, if it would. */
export function findBookingWarning(
  slot: SlotResponse,
  participantCount: number,
): string | undefined {
  const { availableCount, minPartySize } = slot;
  if (participantCount > availableCount) {
    return describeCapacityLimit({
      availableCount,
      isTaken: isTakenByParty(slot),
      maxPartySize: slot.isPrivate ? slot.capacity : undefined,
      resourceName: slot.limitingResourceName,
    });
  }
  const isTooSmall = participantCount > 0 && participantCount < minPartySize;
  return isTooSmall ? t('errors.party_too_small', { minPartySize }) : undefined;
}
