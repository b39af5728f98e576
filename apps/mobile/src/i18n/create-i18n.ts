import { DEFAULT_LOCALE } from '@business-travel/domain/locales';
import { uniq } from 'es-toolkit';
import { createInstance, type BackendModule, type i18n as I18n, type ResourceKey } from 'i18next';

const translationFiles = require.context('./locales', true, /\.json$/);

/** Evaluates the bundled files of a locale only when that locale is used. */
const bundledBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (locale, namespace, callback) =>
    callback(null, translationFiles<ResourceKey>(`./${locale}/${namespace}.json`)),
};

export function createI18n(): I18n {
  const i18n = createInstance().use(bundledBackend);
  void i18n.init({
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    load: 'currentOnly',
    ns: uniq(translationFiles.keys().map((path) => path.replace(/^.*\/|\.json$/g, ''))),
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  return i18n;
}
