import { t } from 'i18next';

import { describeError, getProblem } from '@/api/errors';

/** The line under a PIN's dots. */
export function describePinError(error: unknown): string {
  const problem = getProblem(error);
  const retryAfterSeconds = Number(problem?.values.retryAfterSeconds ?? 0);
  if (retryAfterSeconds > 0) {
    return t('pin.retryInMinutes', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  if (problem?.code !== 'pin_invalid') return describeError(error);
  return t('pin.wrong', { count: Number(problem.values.remainingAttemptCount) });
}
