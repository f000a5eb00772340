// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Language, toLanguage } from '@/lib/language';

import * as en from './en';
import * as fr from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, fr: { translation: { ...fr } satisfies typeof en } },
  lng: 'en',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

/** Null follows the device's language. */
export function applyLanguage(preferredLanguage: Language | null): void {
  const language = preferredLanguage ?? toLanguage(getLocales()[0]?.languageCode);
  if (language !== i18next.language) void i18next.changeLanguage(language);
}
