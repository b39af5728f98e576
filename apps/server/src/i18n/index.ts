import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_LOCALE, LOCALES, type Locale } from '@business-travel/domain/locales';
import { createInstance, type ResourceKey, type ResourceLanguage, type TFunction } from 'i18next';

function loadNamespaces(locale: Locale): ResourceLanguage {
  const directory = new URL(`locales/${locale}/`, import.meta.url);
  const entries = readdirSync(directory).map((fileName) => {
    const translations = JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')) as ResourceKey;
    return [path.parse(fileName).name, translations] as const;
  });
  return Object.fromEntries(entries);
}

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(LOCALES.map((locale) => [locale, loadNamespaces(locale)])),
  fallbackLng: DEFAULT_LOCALE,
  // Mail and push messages are plain text.
  interpolation: { escapeValue: false },
});

/** `namespace` is the name of a file in `locales/<locale>/`. */
export function getTranslator(locale: Locale, namespace: string): TFunction {
  return i18n.getFixedT(locale, namespace);
}
