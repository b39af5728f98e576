import type { Airport } from '@business-travel/domain/places';
import { findAirport, searchAirports } from '@business-travel/reference-data/airports';
import Plane from 'lucide-react-native/icons/plane';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatter } from '../../i18n';
import { PickerField, SearchPicker } from '../../ui';

const MAX_RESULT_COUNT = 25;

interface AirportPickerProps {
  title: string;
  onSelect: (airport: Airport) => void;
  onClose: () => void;
}

export function AirportPicker(props: AirportPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatCity } = useFormatter();
  return (
    <SearchPicker
      {...props}
      searchLabel={t('search.airport')}
      searchOptions={(query) =>
        searchAirports(query, MAX_RESULT_COUNT).map((airport) => ({
          key: airport.iataCode,
          code: airport.iataCode,
          value: airport,
          title: airport.name,
          subtitle: formatCity(airport.city),
        }))
      }
    />
  );
}

interface AirportFieldProps {
  label: string;
  airportCode: string | null;
  error?: string;
  onChange: (airport: Airport) => void;
}

export function AirportField({ label, airportCode, error, onChange }: AirportFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const value = airportCode && joinDetails(airportCode, findAirport(airportCode)?.city.name);
  return (
    <>
      <PickerField icon={Plane} label={label} value={value} error={error} onPress={() => setIsOpen(true)} />
      {isOpen && <AirportPicker title={label} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
