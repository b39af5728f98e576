import { isRightToLeft, LocaleSchema, matchLocale } from '@business-travel/domain/locales';
import { getLocales } from 'expo-localization';
import type { i18n as I18n } from 'i18next';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppAdapters } from '../ports';
import { APPEARANCES } from '../ports/system-appearance';
import { createStoredValue } from './stored-value';

const PreferencesSchema = v.object({
  locale: LocaleSchema,
  appearance: v.picklist(APPEARANCES),
});
type PreferenceValues = v.InferOutput<typeof PreferencesSchema>;
export type { Appearance } from '../ports/system-appearance';

/** The settings of this device, which also apply before sign-in. */
export interface Preferences {
  store: StoreApi<PreferenceValues>;
  restorePreferences(): Promise<void>;
  updatePreferences(changes: Partial<PreferenceValues>): Promise<void>;
}

export function createPreferences(
  { secureStorage, layoutDirection, systemAppearance }: AppAdapters,
  i18n: I18n,
): Preferences {
  const storedPreferences = createStoredValue(secureStorage, 'preferences', PreferencesSchema);
  const deviceLocale = matchLocale(getLocales().map(({ languageTag }) => languageTag));
  const store = createStore<PreferenceValues>(() => ({ locale: deviceLocale, appearance: 'system' }));

  async function applyPreferences(values: PreferenceValues): Promise<void> {
    await i18n.changeLanguage(values.locale);
    systemAppearance.applyAppearance(values.appearance);
    store.setState(values);
    await layoutDirection.applyDirection(isRightToLeft(values.locale) ? 'rtl' : 'ltr');
  }

  return {
    store,
    restorePreferences: async () =>
      applyPreferences((await storedPreferences.readValue()) ?? store.getState()),
    async updatePreferences(changes) {
      const values = { ...store.getState(), ...changes };
      await storedPreferences.writeValue(values);
      await applyPreferences(values);
    },
  };
}
