import type { Profile } from '@business-travel/domain/accounts';
import type { RecordFields } from '@business-travel/domain/records';
import { findAirport } from '@business-travel/reference-data/airports';
import { getCurrencyName } from '@business-travel/reference-data/currencies';
import Coins from 'lucide-react-native/icons/coins';
import Languages from 'lucide-react-native/icons/languages';
import Plane from 'lucide-react-native/icons/plane';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { joinDetails, LANGUAGE_NAMES } from '../../i18n';
import { APPEARANCES } from '../../ports/system-appearance';
import { useAppServices, useCurrentUser, useUpdateProfile, type Appearance } from '../../services';
import { ChoiceList, IconTile, ListCard, ListRow, Sheet, useAction } from '../../ui';
import { AirportPicker, CurrencyPicker } from '../pickers';
import { LanguageGrid } from './language-grid';

const UNITS = ['metric', 'imperial'] as const;

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { preferences } = useAppServices();
  const { appearance } = useStore(preferences.store);
  const { locale, units, homeAirport, homeCurrency } = useCurrentUser().profile;
  const updateProfile = useUpdateProfile();

  const rows = [
    { key: 'language', icon: Languages, value: LANGUAGE_NAMES[locale] },
    {
      key: 'homeAirport',
      icon: Plane,
      value: homeAirport
        ? joinDetails(homeAirport, findAirport(homeAirport)?.city.name)
        : t('common:actions.choose'),
    },
    { key: 'homeCurrency', icon: Coins, value: getCurrencyName(homeCurrency, locale) },
    { key: 'units', icon: Ruler, value: t(`unitNames.${units}`) },
    { key: 'appearance', icon: SunMoon, value: t(`appearanceNames.${appearance}`) },
  ] as const;
  const [openKey, setOpenKey] = useState<(typeof rows)[number]['key'] | null>(null);
  const pickerProps = { title: t(openKey ?? 'title'), onClose: () => setOpenKey(null) };

  const saveProfile = useAction((changes: Partial<RecordFields<Profile>>) =>
    updateProfile(changes).then(pickerProps.onClose),
  ).runAction;
  const saveAppearance = useAction((value: Appearance) =>
    preferences.updatePreferences({ appearance: value }).then(pickerProps.onClose),
  ).runAction;

  return (
    <>
      <ListCard>
        {rows.map(({ key, icon, value }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone="accent" />}
            title={t(key)}
            subtitle={value}
            onPress={() => setOpenKey(key)}
          />
        ))}
      </ListCard>
      {openKey === 'language' && (
        <Sheet {...pickerProps}>
          <LanguageGrid onSelect={(value) => saveProfile({ locale: value })} />
        </Sheet>
      )}
      {openKey === 'homeAirport' && (
        <AirportPicker {...pickerProps} onSelect={({ iataCode }) => saveProfile({ homeAirport: iataCode })} />
      )}
      {openKey === 'homeCurrency' && (
        <CurrencyPicker
          {...pickerProps}
          selectedCode={homeCurrency}
          onSelect={(value) => saveProfile({ homeCurrency: value })}
        />
      )}
      {openKey === 'units' && (
        <Sheet {...pickerProps}>
          <ChoiceList
            values={UNITS}
            selectedValue={units}
            getLabel={(value) => t(`unitNames.${value}`)}
            onSelect={(value) => saveProfile({ units: value })}
          />
        </Sheet>
      )}
      {openKey === 'appearance' && (
        <Sheet {...pickerProps}>
          <ChoiceList
            values={APPEARANCES}
            selectedValue={appearance}
            getLabel={(value) => t(`appearanceNames.${value}`)}
            onSelect={saveAppearance}
          />
        </Sheet>
      )}
    </>
  );
}
