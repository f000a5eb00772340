import { en } from './en';
import { fr } from './fr';
import type { RequestError } from '../api/client';
import type { Language } from '../api/types';

export type Messages = typeof en;

export const CATALOGS: Record<Language, Messages> = { en, fr };

/** Returns the first supported language among the BCP 47 `tags`. */
export function selectLanguage(tags: (string | undefined)[]): Language {
  const codes = tags.map((tag) => tag?.slice(0, 2).toLowerCase() ?? '');
  return codes.find((code): code is Language => code in CATALOGS) ?? 'en';
}

export function describeError({ problem }: RequestError, messages: Messages): string {
  if (!problem) return messages.networkFailure;
  if (problem.code === 'capacity_exceeded') {
    return messages.placesTaken(Number(problem.values.availableCount));
  }
  const texts: Partial<Record<string, string>> = messages.errors;
  return texts[problem.code] ?? messages.unexpectedFailure;
}
