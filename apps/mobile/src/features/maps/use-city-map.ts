import { listMapAnchors, type MapAnchor, type NamedPoint } from '@business-travel/domain/maps';
import { getDistanceM, type Coordinates } from '@business-travel/domain/places';
import {
  deriveStops,
  getCurrentCity,
  getDestination,
  getLastInstant,
  type TripPlan,
} from '@business-travel/domain/trips';
import { minBy } from 'es-toolkit';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../services';
import { isNearby, listTripPlaces, resolveNamedPoint, type MapPlace } from './map-places';

export interface CityMapRequest {
  plan: TripPlan;
  to: NamedPoint | null;
  from: NamedPoint | null;
}

interface CityMap {
  anchors: MapAnchor[];
  anchor: MapAnchor;
  /** The trip's places around `anchor`. */
  places: MapPlace[];
  hotel: MapPlace | undefined;
  /** The traveller's position, when they are in this city. */
  currentPlace: MapPlace | null;
  origin: MapPlace | null;
  destination: MapPlace | null;
  selectAnchor: (anchor: MapAnchor) => void;
  selectOrigin: (place: MapPlace) => void;
  selectDestination: (place: MapPlace | null) => void;
}

const CURRENT_PLACE_KEY = 'current-position';

/** The city, origin and destination that the map shows. */
export function useCityMap({ plan, to, from }: CityMapRequest, position: Coordinates | null): CityMap {
  const { t } = useTranslation('maps');
  const { now } = useCurrentTime();
  const anchors = useMemo(() => listMapAnchors(plan), [plan]);
  const tripPlaces = useMemo(() => listTripPlaces(plan.segments), [plan]);
  const [center, setCenter] = useState<Coordinates>(
    () => to ?? getCurrentCity(plan.trip, deriveStops(plan.trip, plan.segments), now),
  );
  const [chosenOrigin, setChosenOrigin] = useState(() => resolveNamedPoint(tripPlaces, from));
  const [destination, setDestination] = useState(() => resolveNamedPoint(tripPlaces, to));

  const nearestAnchor =
    minBy(anchors, (candidate) => getDistanceM(candidate, center)) ?? getDestination(plan.trip);
  // A link can lead to a place outside every stop, such as the station from which the trip leaves.
  const anchor =
    to && !isNearby(center, nearestAnchor) && center === to ? { ...nearestAnchor, ...to } : nearestAnchor;
  const places = tripPlaces.filter((place) => isNearby(place, anchor));
  const hotels = places.filter(({ segment }) => segment?.type === 'hotel');
  const hotel = hotels.find(({ segment }) => segment && getLastInstant(segment) >= now) ?? hotels[0];
  const currentPlace: MapPlace | null =
    position && isNearby(position, anchor)
      ? {
          ...position,
          key: CURRENT_PLACE_KEY,
          title: t('start.currentLocation'),
          subtitle: null,
          icon: LocateFixed,
          tone: 'accent',
        }
      : null;
  const defaultOrigin = currentPlace ?? (hotel?.key === destination?.key ? null : hotel);

  return {
    anchors,
    anchor,
    places,
    hotel,
    currentPlace,
    origin: destination && (chosenOrigin ?? defaultOrigin ?? null),
    destination,
    selectAnchor: setCenter,
    selectOrigin: (place) => setChosenOrigin(place.key === CURRENT_PLACE_KEY ? null : place),
    selectDestination(place) {
      setDestination(place);
      if (!place) setChosenOrigin(null);
    },
  };
}
