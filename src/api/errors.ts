import { isAxiosError } from 'axios';
import i18next, { t } from 'i18next';

import { describeCapacityLimit } from '@/lib/capacity';
import { toLanguage } from '@/lib/language';
import { formatMoney } from '@/lib/money';

import type { Problem } from './generated/types.gen';

export function getProblem(error: unknown): Problem | undefined {
  if (!isAxiosError<Problem | undefined>(error)) return undefined;
  return error.response?.data?.code ? error.response.data : undefined;
}

/** True when the server may or may not have applied the request: no answer, or a 5xx. */
export function isOutcomeUnknown(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}

/** Prepares a server's values for a message: those named `*Cents` become formatted amounts. */
export function formatMessageValues(values: Record<string, unknown>): Record<string, unknown> {
  const language = toLanguage(i18next.language);
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      name.endsWith('Cents') && typeof value === 'number' ? formatMoney(value, language) : value,
    ]),
  );
}

export function describeError(error: unknown): string {
  const problem = getProblem(error);
  if (!problem) {
    return t(isAxiosError(error) && !error.response ? 'network.noAnswer' : 'network.serverError');
  }
  if (problem.code === 'capacity_exceeded') return describeCapacityLimit(problem.values);
  const count = problem.values.availableCount;
  return t(`errors.${problem.code}`, {
    replace: { ...formatMessageValues(problem.values), count },
    count: typeof count === 'number' ? count : undefined,
    defaultValue: t('network.serverError'),
  });
}
