import { LOCALES, type Locale } from '../locales';

const COUNTRIES_BY_LOCALE: Partial<Record<Locale, string>> = {
  de: 'AT DE LI',
  fr: 'BF BJ CD CG CI FR GA GN LU MC ML NE SN TG',
  es: 'AR BO CL CO CR CU DO EC ES GT HN MX NI PA PE PR PY SV UY VE',
  it: 'IT SM',
  'pt-BR': 'AO BR CV MZ PT',
  nl: 'NL SR',
  sv: 'SE',
  pl: 'PL',
  ru: 'BY KG KZ RU',
  ja: 'JP',
  ko: 'KR',
  'zh-Hans': 'CN',
  ar: 'BH DZ EG IQ JO KW LB LY MA OM QA SA TN',
};

/** The app's locale that people in the country read, or else English. */
export function findCountryLocale(countryCode: string): Locale {
  return LOCALES.find((locale) => COUNTRIES_BY_LOCALE[locale]?.includes(countryCode)) ?? 'en';
}
