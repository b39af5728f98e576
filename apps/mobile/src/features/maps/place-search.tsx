import {
  listNearbyAirportPlaces,
  PlaceSchema,
  type Place,
  type RegionPack,
} from '@business-travel/domain/maps';
import { getDistanceM, type Coordinates } from '@business-travel/domain/places';
import { matchesSearchQuery } from '@business-travel/domain/text';
import { searchAirports } from '@business-travel/reference-data/airports';
import { rankPlaces, searchPlaceIndex } from '@business-travel/routing/place-index';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { delay, uniqBy } from 'es-toolkit';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { joinDetails, useDistanceFormatter } from '../../i18n';
import { useAccountServices, type AccountServices } from '../../services';
import { Banner } from '../../ui';
import { MapSearchModal } from '../base-map';
import { loadPlaceIndex } from '../offline-maps';
import { listNearbyListedPlaces } from './listed-places';
import { toMapPlace, type MapPlace } from './map-places';

interface SearchScope {
  /** The centre of the search. It is sent to the backend, so it is never the device's position. */
  anchor: Coordinates;
  /** A downloaded pack to search instead of the backend. */
  offlinePack: RegionPack | undefined;
}

interface PlaceSearchProps extends SearchScope {
  title: string;
  /** Results are ordered by their distance from here. */
  reference: Coordinates;
  /** Listed first, also before the user types. */
  suggestions?: MapPlace[];
  initialQuery?: string;
  onSelect: (place: MapPlace) => void;
  onClose: () => void;
}

const DEBOUNCE_MS = 200;
const MAX_AIRPORT_CANDIDATE_COUNT = 100;

/** Resolves to null when the backend is needed and does not answer. */
async function searchRegion(
  account: AccountServices,
  { anchor, offlinePack }: SearchScope,
  query: string,
): Promise<Place[] | null> {
  if (offlinePack) return searchPlaceIndex(await loadPlaceIndex(account, offlinePack.files.places), query);
  const searchParams = { q: query, lat: anchor.lat, lng: anchor.lng };
  return account.api
    .requestJson('map/places', v.array(PlaceSchema), { searchParams, retry: 0 })
    .catch(() => null);
}

async function searchPlaces(
  account: AccountServices,
  scope: SearchScope,
  query: string,
): Promise<{ places: Place[]; isPartial: boolean }> {
  if (query === '') return { places: [], isPartial: false };
  const regionPlaces = await searchRegion(account, scope, query);
  const listedPlaces = await listNearbyListedPlaces(account.database, scope.anchor);
  const places = [
    ...listNearbyAirportPlaces(searchAirports(query, MAX_AIRPORT_CANDIDATE_COUNT), scope.anchor),
    ...listedPlaces.filter(({ name }) => matchesSearchQuery(name, query)),
    ...(regionPlaces ?? []),
  ];
  return { places, isPartial: regionPlaces === null };
}

export function PlaceSearch({
  anchor,
  offlinePack,
  reference,
  suggestions = [],
  initialQuery = '',
  ...modalProps
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation('maps');
  const formatDistance = useDistanceFormatter();
  const account = useAccountServices();
  const [query, setQuery] = useState(initialQuery);
  const { data, isFetching, isError } = useQuery({
    queryKey: ['map-search', anchor.lat, anchor.lng, offlinePack?.id, query.trim()],
    async queryFn({ signal }) {
      await delay(DEBOUNCE_MS, { signal });
      return searchPlaces(account, { anchor, offlinePack }, query.trim());
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const results = rankPlaces(data?.places ?? [], query, reference).map((place) => ({
    ...toMapPlace(place),
    subtitle: joinDetails(formatDistance(getDistanceM(reference, place)), place.address),
  }));
  const matchingSuggestions = suggestions.filter(({ title, subtitle }) =>
    matchesSearchQuery(`${title} ${subtitle ?? ''}`, query),
  );
  return (
    <MapSearchModal
      {...modalProps}
      searchLabel={t('search.hint')}
      query={query}
      items={uniqBy([...matchingSuggestions, ...results], ({ key }) => key)}
      isSearching={isFetching}
      header={
        (isError || data?.isPartial) && (
          <Banner icon={WifiOff} title={t('search.limited')} message={t('unavailable.message')} />
        )
      }
      onChangeQuery={setQuery}
    />
  );
}
