import { maxBy, minBy } from 'es-toolkit';
import { getDistanceM, type City } from '../places';
import type { RecordFields } from '../records';
import { containsDateRange, countDaysApart, mergeDateRanges, type DateRange } from '../time';
import {
  getDestination,
  getSegmentDateRange,
  isLayover,
  listVisits,
  MAX_TRIP_TITLE_LENGTH,
  toDestinationFields,
  type SegmentContent,
  type Trip,
} from '../trips';

export type NonEmptySegments = [SegmentContent, ...SegmentContent[]];

const MAX_DAYS_APART = 1;
const MAX_DESTINATION_DISTANCE_M = 150_000;

function getBookingDateRange(segments: NonEmptySegments): DateRange {
  return segments.map(getSegmentDateRange).reduce(mergeDateRanges);
}

/** The longest stay; for a day trip, where every visit is short, the city farthest from the origin. */
function findMainCity(segments: NonEmptySegments): City {
  const origin = segments[0].startLocation.city;
  const visits = listVisits(segments);
  const stays = visits.filter((visit) => !isLayover(visit));
  const mainVisit =
    maxBy(stays, (visit) => visit.lastAt - visit.firstAt) ??
    maxBy(visits, (visit) => getDistanceM(origin, visit.city));
  return mainVisit?.city ?? origin;
}

function isNearDestination(trip: Trip, segments: SegmentContent[]): boolean {
  return segments
    .flatMap(({ startLocation, endLocation }) => [startLocation, endLocation ?? startLocation])
    .some(({ city }) => getDistanceM(city, getDestination(trip)) <= MAX_DESTINATION_DISTANCE_M);
}

/** A trip to the same area on overlapping or adjacent dates, or else a trip whose dates contain the booking. */
export function findMatchingTrip(trips: Trip[], segments: NonEmptySegments): Trip | undefined {
  const dateRange = getBookingDateRange(segments);
  const nearbyTrips = trips.filter(
    (trip) => countDaysApart(trip, dateRange) <= MAX_DAYS_APART && isNearDestination(trip, segments),
  );
  return (
    minBy(nearbyTrips, (trip) => countDaysApart(trip, dateRange)) ??
    trips.find((trip) => containsDateRange(trip, dateRange))
  );
}

export function proposeTrip(segments: NonEmptySegments): RecordFields<Trip> {
  const city = findMainCity(segments);
  return {
    title: city.name.slice(0, MAX_TRIP_TITLE_LENGTH),
    purpose: null,
    ...toDestinationFields(city),
    ...getBookingDateRange(segments),
  };
}
