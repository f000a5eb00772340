import { t } from 'i18next';

import type { ActivityResponse } from '@/api';
import { describePartyRange } from '@/features/slots';
import { joinDetails } from '@/lib/text';

function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes}\u00a0min`;
  return minutes === 0
    ? `${hours}\u00a0h`
    : `${hours}\u00a0h\u00a0${String(minutes).padStart(2, '0')}`;
}

export function describeActivity(activity: ActivityResponse): string {
  const { admission, durationMin, capacity } = activity;
  if (activity.isPrivate) {
    const range = describePartyRange(activity.minPartySize, capacity);
    return joinDetails(formatDuration(durationMin), t('slots.private'), range);
  }
  return admission === 'open'
    ? joinDetails(t('activities.admissions.open'), t('activities.dailyCapacity', { capacity }))
    : joinDetails(formatDuration(durationMin), t('slots.placeCount', { count: capacity }));
}
