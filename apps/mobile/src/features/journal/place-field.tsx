import { findNearbyCity, type JournalEntry } from '@business-travel/domain/journal';
import type { City } from '@business-travel/domain/places';
import type { Instant } from '@business-travel/domain/time';
import { deriveStops, getCurrentCity, type TripPlan } from '@business-travel/domain/trips';
import { listCities } from '@business-travel/reference-data/cities';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UserFacingError } from '../../expected-errors';
import { useAdapters } from '../../services';
import { MenuItem, MenuSheet, PickerField, useAction } from '../../ui';
import { CityPicker } from '../pickers';

/** `lat` and `lng` are set only for a position that the device measured. */
export type JournalPlace = Pick<JournalEntry, 'placeName' | 'lat' | 'lng'>;

function toPlace(city: City | null): JournalPlace {
  return { placeName: city?.name ?? null, lat: null, lng: null };
}

/** The city where the itinerary puts the traveller at `now`. */
export function getTripPlace({ trip, segments }: TripPlan, now: Instant): JournalPlace {
  return toPlace(getCurrentCity(trip, deriveStops(trip, segments), now));
}

interface PlaceFieldProps {
  label: string;
  place: JournalPlace;
  onChange: (place: JournalPlace) => void;
}

export function PlaceField({ label, place, onChange }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation('journal');
  const { geolocation, permissions } = useAdapters();
  const [openModal, setOpenModal] = useState<'menu' | 'search' | null>(null);

  const locateDevice = useAction(async () => {
    if ((await permissions.requestPermission('location')) !== 'granted')
      throw new UserFacingError(t('place.denied'));
    const position = await geolocation.getCurrentPosition();
    const city = position && findNearbyCity(listCities(), position);
    if (!city) throw new UserFacingError(t('place.notFound'));
    onChange({ placeName: city.name, lat: position.lat, lng: position.lng });
  });

  return (
    <>
      <PickerField
        icon={MapPin}
        label={label}
        value={locateDevice.state === 'busy' ? t('place.locating') : place.placeName}
        onPress={() => setOpenModal('menu')}
        onClear={() => onChange(toPlace(null))}
      />
      {openModal === 'menu' && (
        <MenuSheet title={label} onClose={() => setOpenModal(null)}>
          <MenuItem icon={LocateFixed} label={t('place.current')} onPress={locateDevice.runAction} />
          <MenuItem icon={Search} label={t('place.search')} onPress={() => setOpenModal('search')} />
        </MenuSheet>
      )}
      {openModal === 'search' && (
        <CityPicker
          title={label}
          onSelect={(city) => onChange(toPlace(city))}
          onClose={() => setOpenModal(null)}
        />
      )}
    </>
  );
}
