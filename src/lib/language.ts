export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

export function toLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'fr' ? 'fr' : 'en';
}
