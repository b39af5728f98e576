import { compact, uniqBy } from 'es-toolkit';
import { isSameMetropolitanArea, type Coordinates } from '../places';
import { addDays, resolveLocalTime, type Instant, type IsoDate } from '../time';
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

function getStartOfDay(date: IsoDate, timeZone: string): Instant {
  return resolveLocalTime(date, '00:00', timeZone).instant;
}

/**
 * When the trip is active for the server: from its first date at the origin or the destination, whichever
 * begins earlier, to its last date at the last stop.
 */
export function getActivePeriod({ trip, segments }: TripPlan, stops: Stop[]): ActivePeriod {
  const confirmedSegments = listConfirmedSegments(segments);
  const firstTimeZone = confirmedSegments[0]?.startTimeZone ?? trip.destinationTimeZone;
  const lastTimeZone = stops.at(-1)?.city.timeZone ?? trip.destinationTimeZone;
  return {
    startsAt: Math.min(
      getStartOfDay(trip.startDate, firstTimeZone),
      getStartOfDay(trip.startDate, trip.destinationTimeZone),
    ),
    endsAt: Math.max(
      getStartOfDay(addDays(trip.endDate, 1), lastTimeZone),
      ...confirmedSegments.map(getLastInstant),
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
