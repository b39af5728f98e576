import { POI_KINDS, POI_TAG_VALUES } from '@business-travel/domain/base-map';
import {
  getLocationName,
  SEARCH_RADIUS_M,
  type NamedPoint,
  type Place,
  type PlaceKind,
} from '@business-travel/domain/maps';
import { getDistanceM, type Coordinates } from '@business-travel/domain/places';
import { listConfirmedSegments, type Segment, type SegmentType } from '@business-travel/domain/trips';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coffee from 'lucide-react-native/icons/coffee';
import Cross from 'lucide-react-native/icons/cross';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import type { MapSymbol } from '../../ports/map-view';
import type { MapSearchItem } from '../base-map';
import { SEGMENT_STYLES } from '../trips';

export interface MapPlace extends MapSearchItem, Coordinates {
  /** The booking at this place. */
  segment?: Segment;
}

const PLACE_STYLES: Record<PlaceKind, Pick<MapSearchItem, 'icon' | 'tone'>> = {
  hotel: SEGMENT_STYLES.hotel,
  station: SEGMENT_STYLES.rail,
  airport: SEGMENT_STYLES.flight,
  sight: SEGMENT_STYLES.activity,
  food: { icon: Coffee, tone: 'meeting' },
  health: { icon: Cross, tone: 'danger' },
  money: { icon: Banknote, tone: 'textSecondary' },
  shop: { icon: ShoppingBag, tone: 'warning' },
  guide: { icon: BookOpen, tone: 'success' },
  street: { icon: Signpost, tone: 'textSecondary' },
  address: { icon: MapPin, tone: 'accent' },
  other: { icon: MapPin, tone: 'accent' },
};

const TYPE_ORDER: SegmentType[] = ['hotel', 'meeting', 'activity', 'car', 'rail', 'flight'];

export function getPlaceKey({ name, lat, lng }: NamedPoint): string {
  return [name, lat, lng].join('/');
}

export function toMapPlace(place: Place): MapPlace {
  const { kind, name, address, lat, lng } = place;
  return { key: getPlaceKey(place), title: name, subtitle: address, lat, lng, ...PLACE_STYLES[kind] };
}

/** Null for a symbol that is not a named point of interest, such as a district's label. */
export function convertSymbol({ kind: tagValue, name, lat, lng }: MapSymbol): MapPlace | null {
  const kind = POI_KINDS.find((candidate) => POI_TAG_VALUES[candidate].includes(tagValue));
  return kind && name ? toMapPlace({ kind, name, address: null, lat, lng }) : null;
}

/** The located ends of `segments`, hotels first. */
export function listTripPlaces(segments: Segment[]): MapPlace[] {
  const orderedSegments = sortBy(listConfirmedSegments(segments), [({ type }) => TYPE_ORDER.indexOf(type)]);
  const places = orderedSegments.flatMap((segment) =>
    compact([segment.startLocation, segment.endLocation]).flatMap((location): MapPlace[] => {
      const { coordinates, address } = location;
      if (!coordinates) return [];
      const name = getLocationName(segment, location);
      return [
        {
          key: getPlaceKey({ name, ...coordinates }),
          title: name,
          subtitle: address,
          segment,
          ...coordinates,
          ...SEGMENT_STYLES[segment.type],
        },
      ];
    }),
  );
  return uniqBy(places, ({ key }) => key);
}

export function isNearby(point: Coordinates, center: Coordinates): boolean {
  return getDistanceM(point, center) <= SEARCH_RADIUS_M;
}

/** The trip's own place at `point`, or else a plain pin. */
export function resolveNamedPoint(tripPlaces: MapPlace[], point: NamedPoint | null): MapPlace | null {
  if (!point) return null;
  return (
    tripPlaces.find(({ key }) => key === getPlaceKey(point)) ??
    toMapPlace({ ...point, kind: 'other', address: null })
  );
}
