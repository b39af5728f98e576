import type { City } from '@business-travel/domain/places';
import { searchCities } from '@business-travel/reference-data/cities';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { PickerField, SearchPicker } from '../../ui';

const MAX_RESULT_COUNT = 25;

interface CityPickerProps {
  title: string;
  onSelect: (city: City) => void;
  onClose: () => void;
}

export function CityPicker(props: CityPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountry } = useFormatter();
  return (
    <SearchPicker
      {...props}
      searchLabel={t('search.city')}
      searchOptions={(query) =>
        searchCities(query, MAX_RESULT_COUNT).map(({ city, stateCode }) => ({
          key: `${city.name}/${city.lat}/${city.lng}`,
          value: city,
          title: city.name,
          subtitle: joinDetails(stateCode, formatCountry(city.countryCode)),
        }))
      }
    />
  );
}

interface CityFieldProps {
  label: string;
  city: City | null;
  error?: string;
  onChange: (city: City) => void;
}

export function CityField({ label, city, error, onChange }: CityFieldProps): ReactElement {
  const { formatCity } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon={MapPin}
        label={label}
        value={city && formatCity(city)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CityPicker title={label} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
