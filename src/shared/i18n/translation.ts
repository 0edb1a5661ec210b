// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, selectLanguage, type Language } from './languages';

type Messages = Record<string, string>;

type PluralCategory = 'one' | 'few' | 'many' | 'other';

/** `pageCount_one` and `pageCount_other` are both reached through the key `pageCount`. */
type StripPluralSuffix<Key> = Key extends `${infer Stem}_${PluralCategory}` ? Stem : Key;

export type MessageKey<English extends Messages> = StripPluralSuffix<keyof English & string>;

type PluralStem<Key> = Key extends `${infer Stem}_other` ? Stem : never;

/** Every key of `English`, so that a missing translation fails the type check. */
export type Translation<English extends Messages> = Record<keyof English, string>;

/** Russian has two more plural forms than English. */
export type RussianTranslation<English extends Messages> = Translation<English> &
  Record<`${PluralStem<keyof English>}_${'few' | 'many'}`, string>;

/** One slice's strings in every language. */
export interface Locales<English extends Messages> {
  namespace: string;
  english: English;
}

export type Translate<English extends Messages> = (
  key: MessageKey<English>,
  values?: Record<string, string | number>,
) => string;

/** The translate function of a slice, given `typeof` its locales. */
export type TranslateFor<SliceLocales extends Locales<Messages>> = Translate<
  SliceLocales['english']
>;

const i18n = createInstance();
i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  // Messages are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

/** Registers a slice's strings with i18next, under a `namespace` unique to that slice. */
export function defineLocales<English extends Messages>(
  namespace: string,
  messagesByLanguage: { en: English } & Record<Language, Translation<NoInfer<English>>>,
): Locales<English> {
  for (const language of LANGUAGES) {
    i18n.addResourceBundle(language, namespace, messagesByLanguage[language]);
  }
  return { namespace, english: messagesByLanguage.en };
}

export function useTranslate<English extends Messages>(
  locales: Locales<English>,
): Translate<English> {
  return useTranslation(locales.namespace, { i18n, useSuspense: false }).t;
}

/** For text that is built outside components, such as notifications. */
export function getTranslate<English extends Messages>(
  locales: Locales<English>,
): Translate<English> {
  return i18n.getFixedT(null, locales.namespace);
}

export function useLanguage(): Language {
  return selectLanguage([useTranslation(undefined, { i18n, useSuspense: false }).i18n.language]);
}

/** Every mounted component switches at once. */
export function setLanguage(language: Language): void {
  if (i18n.language !== language) i18n.changeLanguage(language);
}
