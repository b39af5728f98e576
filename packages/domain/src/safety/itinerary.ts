import { compact, uniqBy } from 'es-toolkit';
import { isSameMetropolitanArea, type Coordinates } from '../places';
import { addDays, resolveLocalTime, type Instant } from '../time';
import {
  getLastInstant,
  listConfirmedSegments,
  type SegmentContent,
  type Stop,
  type TripPlan,
} from '../trips';

export interface ActivePeriod {
  startsAt: Instant;
  /** Exclusive. */
  endsAt: Instant;
}

/** When the trip is active for the server: from its first date at the destination to its last date at the last stop. */
export function getActivePeriod({ trip, segments }: TripPlan, stops: Stop[]): ActivePeriod {
  const lastTimeZone = stops.at(-1)?.city.timeZone ?? trip.destinationTimeZone;
  return {
    startsAt: resolveLocalTime(trip.startDate, '00:00', trip.destinationTimeZone).instant,
    endsAt: Math.max(
      resolveLocalTime(addDays(trip.endDate, 1), '00:00', lastTimeZone).instant,
      ...listConfirmedSegments(segments).map(getLastInstant),
    ),
  };
}

/** The city centre and each booked place of the stop. An airport can be 60 km from the centre. */
export function listStopPositions({ city }: Stop, segments: SegmentContent[]): Coordinates[] {
  const bookedPositions = listConfirmedSegments(segments)
    .flatMap(({ startLocation, endLocation }) => compact([startLocation, endLocation]))
    .filter((location) => isSameMetropolitanArea(location.city, city))
    .flatMap(({ coordinates }) => coordinates ?? []);
  return uniqBy([{ lat: city.lat, lng: city.lng }, ...bookedPositions], ({ lat, lng }) => `${lat},${lng}`);
}
