import type { AlertSeverity } from '@business-travel/domain/alerts';
import type { City } from '@business-travel/domain/places';
import type { IncidentRequest } from '@business-travel/domain/safety';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDistanceFormatter, useFormatter } from '../../../i18n';
import { ChoiceChips, createThemedStyles, MenuItem, MenuSheet, PickerField, radius } from '../../../ui';
import { AreaMap, SEVERITY_TONES } from '../../alerts';
import { CityPicker, CountryPicker } from '../../pickers';

type NamedArea = Pick<IncidentRequest, 'area' | 'areaName'>;

interface AreaFieldsProps {
  value: NamedArea | null;
  severity: AlertSeverity;
  error: string | undefined;
  onChange: (value: NamedArea) => void;
}

const RADIUS_CHOICES_M = [10_000, 25_000, 50_000, 100_000, 250_000];
const DEFAULT_RADIUS_M = 50_000;

export function AreaFields({ value, severity, error, onChange }: AreaFieldsProps): ReactElement {
  const { t } = useTranslation('safety');
  const { formatCountry } = useFormatter();
  const styles = useStyles();
  const formatDistance = useDistanceFormatter();
  const [openPicker, setOpenPicker] = useState<'type' | 'city' | 'country' | null>(null);
  const circle = value?.area.type === 'circle' ? value.area : null;
  const pickerProps = { title: t('form.area'), onClose: () => setOpenPicker(null) };

  function selectCity({ name, lat, lng }: City): void {
    onChange({
      areaName: name,
      area: { type: 'circle', center: { lat, lng }, radiusM: circle?.radiusM ?? DEFAULT_RADIUS_M },
    });
  }

  function selectCountry(countryCode: string): void {
    onChange({
      areaName: formatCountry(countryCode),
      area: { type: 'countries', countryCodes: [countryCode] },
    });
  }

  return (
    <>
      <PickerField
        icon={MapPin}
        label={t('form.area')}
        value={value?.areaName ?? null}
        error={error}
        onPress={() => setOpenPicker('type')}
      />
      {value && circle && (
        <>
          <View style={styles.map}>
            <AreaMap area={circle} tone={SEVERITY_TONES[severity]} />
          </View>
          <ChoiceChips
            title={t('form.radius')}
            values={RADIUS_CHOICES_M}
            selectedValue={circle.radiusM}
            getLabel={(radiusM) => formatDistance(radiusM)}
            onSelect={(radiusM) => onChange({ ...value, area: { ...circle, radiusM } })}
          />
        </>
      )}
      {openPicker === 'type' && (
        <MenuSheet {...pickerProps}>
          <MenuItem icon={MapPin} label={t('form.city')} onPress={() => setOpenPicker('city')} />
          <MenuItem icon={Globe} label={t('form.country')} onPress={() => setOpenPicker('country')} />
        </MenuSheet>
      )}
      {openPicker === 'city' && <CityPicker {...pickerProps} onSelect={selectCity} />}
      {openPicker === 'country' && <CountryPicker {...pickerProps} onSelect={selectCountry} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: {
    height: 160,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
