import * as v from 'valibot';

export const LOCALES = [
  'en',
  'de',
  'fr',
  'es',
  'it',
  'pt-BR',
  'nl',
  'sv',
  'pl',
  'ru',
  'ja',
  'ko',
  'zh-Hans',
  'ar',
] as const;
export const LocaleSchema = v.picklist(LOCALES);
export type Locale = v.InferOutput<typeof LocaleSchema>;
export const DEFAULT_LOCALE: Locale = 'en';

export function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** The supported locale for the first of `languageTags` whose language is supported. */
export function matchLocale(languageTags: string[]): Locale {
  const matches = languageTags.flatMap((languageTag) =>
    LOCALES.filter((locale) => getLanguageCode(locale) === getLanguageCode(languageTag)),
  );
  return matches[0] ?? DEFAULT_LOCALE;
}

export function isRightToLeft(locale: Locale): boolean {
  return locale === 'ar';
}
