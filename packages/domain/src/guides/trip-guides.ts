import { uniqWith } from 'es-toolkit';
import { isSameMetropolitanArea, type City } from '../places';
import { getLocalDate, getLocalTime, getZonedTime, type Instant } from '../time';
import {
  createEmptyDraft,
  deriveStops,
  EMPTY_ENDPOINT,
  getLastInstant,
  listConfirmedSegments,
  resolveSegmentDraft,
  type DraftEndpoint,
  type Segment,
  type SegmentContent,
  type TripPlan,
} from '../trips';
import type { GuidePlace } from './guide';
import type { ItineraryStop } from './schedule';

/** Each city of the trip once, in order of arrival. */
export function listTripCities({ trip, segments }: TripPlan): City[] {
  return uniqWith(
    deriveStops(trip, segments).map(({ city }) => city),
    isSameMetropolitanArea,
  );
}

/** The current or next located hotel in `city`, or else the last one. */
export function findCityHotel({ segments }: TripPlan, city: City, now: Instant): Segment | undefined {
  const hotels = listConfirmedSegments(segments).filter(
    ({ type, startLocation }) =>
      type === 'hotel' &&
      startLocation.coordinates !== null &&
      isSameMetropolitanArea(startLocation.city, city),
  );
  return hotels.find((hotel) => getLastInstant(hotel) >= now) ?? hotels.at(-1);
}

export function findPlaceActivity({ segments }: TripPlan, place: GuidePlace): Segment | undefined {
  return segments.find(
    ({ type, title, isCancelled }) => type === 'activity' && title === place.name && !isCancelled,
  );
}

export function createActivityContent({ place, startAt, endAt }: ItineraryStop, city: City): SegmentContent {
  function createEndpoint(instant: Instant): DraftEndpoint {
    const time = getZonedTime(instant, city.timeZone);
    return { ...EMPTY_ENDPOINT, date: getLocalDate(time), time: getLocalTime(time) };
  }

  const { name, address, lat, lng } = place;
  const { content, issues } = resolveSegmentDraft({
    ...createEmptyDraft('activity'),
    title: name,
    start: { ...createEndpoint(startAt), city, address, coordinates: { lat, lng } },
    end: createEndpoint(endAt),
  });
  if (!content)
    throw new RangeError(`The stop at place.id (${place.id}) is invalid: ${JSON.stringify(issues)}`);
  return content;
}
