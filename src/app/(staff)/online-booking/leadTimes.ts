import { t } from 'i18next';

export function describeLeadTime(minutes: number): string {
  if (minutes === 0) return t('onlineBooking.leadTimeNone');
  if (minutes % 1440 === 0) return t('onlineBooking.leadTimeDays', { count: minutes / 1440 });
  if (minutes % 60 === 0) return t('onlineBooking.leadTimeHours', { count: minutes / 60 });
  return t('onlineBooking.leadTimeMinutes', { minutes });
}

/** Adds a `savedValue` that was set through the API to the usual `choices`. */
export function listChoices(choices: number[], savedValue: number | null): number[] {
  return [...new Set(savedValue === null ? choices : [...choices, savedValue])].sort(
    (a, b) => a - b,
  );
}
