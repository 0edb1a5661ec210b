export const LANGUAGES = ['en', 'de', 'es', 'fr', 'pt', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name for itself, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
  ru: 'Русский',
};

function isLanguage(code: string): code is Language {
  return code in LANGUAGE_NAMES;
}

/** Returns the first of `preferredCodes` that the app has, or English. */
export function selectLanguage(preferredCodes: string[]): Language {
  return preferredCodes.find(isLanguage) ?? 'en';
}
