import { t } from 'i18next';

/** The values of a `capacity_exceeded` problem. */
type CapacityLimit = {
  availableCount?: number;
  isTaken?: boolean;
  maxPartySize?: number;
  resourceName?: string | null;
};

export function describeCapacityLimit(limit: CapacityLimit): string {
  const { availableCount: count = 0, isTaken, maxPartySize, resourceName } = limit;
  if (isTaken) return t('errors.private_slot_taken');
  if (resourceName) return t('errors.resource_short', { resourceName, count });
  if (maxPartySize) return t('errors.party_too_large', { maxPartySize });
  return t('errors.capacity_exceeded', { count });
}
