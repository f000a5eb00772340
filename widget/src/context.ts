import { createContext } from 'preact';
import { useContext } from 'preact/hooks';

import type { Language, PublicLocation } from './api/types';
import { createFormatter, type Formatter } from './lib/formatter';
import { CATALOGS, type Messages } from './locales';

export const EnvironmentContext = createContext({ apiUrl: '', language: 'en' as Language });

export const LocationContext = createContext<PublicLocation | null>(null);

export function useLanguage(): Language {
  return useContext(EnvironmentContext).language;
}

export function useMessages(): Messages {
  return CATALOGS[useLanguage()];
}

/** Returns a function that resolves a path of the public API. */
export function usePublicUrl(): (path: string) => string {
  const { apiUrl } = useContext(EnvironmentContext);
  return (path) => `${apiUrl}public/${path}`;
}

export function useLocation(): PublicLocation {
  const location = useContext(LocationContext);
  if (!location) throw new Error('useLocation requires a LocationContext provider');
  return location;
}

/** Formats in the visitor's language and the venue's time zone. */
export function useFormatter(): Formatter {
  return createFormatter(useMessages().locale, useLocation().timezone);
}
