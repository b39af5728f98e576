import { addDays, countDaysBetween } from '@business-travel/domain/time';
import { clamp, maxBy, minBy } from 'es-toolkit';
import { joinLocal } from '../parsed-segment';
import { getArrivalDayOffset, getDurationMin } from '../resolve/flight-times';
import { filterKeywords } from '../tag/keywords';
import { findSpanBefore, getDistance, listSpansNear, overlapsAny, type Span } from '../tag/spans';
import { findStationTags, joinCompoundNames, type StationTag } from '../tag/stations';
import type { TaggedText } from '../tag/tag-text';
import { findTrainTags, type TrainTag } from '../tag/train-numbers';
import type { Booking } from './booking';
import { findDepartureDates } from './leg-dates';
import {
  addPlaceRoles,
  getLegSpan,
  isTravelRole,
  listLegs,
  listSchedules,
  MAX_PLACE_DISTANCE,
  selectLegSequence,
  type Leg,
} from './legs';

const RAIL_TOPICS = ['train', 'railDetail', 'station'] as const;
const OTHER_TOPICS = ['flight', 'hotel', 'nights', 'checkOut', 'car', 'pickUp', 'otherTopic'] as const;
const SCORES = { base: -0.5, parallelLayout: 1.5, timetableRows: 2, routeConnector: 1.5, longRide: -12 };
const MAX_DISCOUNT = 3;
const MAX_TOPIC_DISTANCE = 800;
const MAX_OTHER_TOPIC_DISTANCE = 60;
const MAX_TRAIN_DISTANCE = 250;
const MAX_USUAL_DURATION_MIN = 16 * 60;
const ROUTE_CONNECTOR = /^\)?\s?(?:[-–—→➔➝>›▸►/~〜⇒]|->|=>|to|nach|naar|till|à)\s?$/i;

/** True if the date that precedes `arrival` is neither that of `departure` nor the day after. */
function hasForeignDate({ dates }: TaggedText, departure: Span, arrival: Span): boolean {
  const [departureDate, arrivalDate] = [departure, arrival].map((time) => findSpanBefore(dates, time.start));
  if (
    departureDate?.line !== departure.line ||
    arrivalDate?.line !== arrival.line ||
    departure.line === arrival.line
  )
    return false;
  return ![0, 1].includes(countDaysBetween(departureDate.date, arrivalDate.date));
}

function scoreRoute(
  tagged: TaggedText,
  { origin, destination, departure, arrival }: Leg<StationTag>,
): number {
  if (
    ` ${origin.name}`.toLowerCase().endsWith(` ${destination.name}`.toLowerCase()) ||
    departure.time === arrival?.time
  )
    return -Infinity;
  if (arrival && (!isTravelRole(arrival.role) || hasForeignDate(tagged, departure, arrival)))
    return -Infinity;
  const isParallel =
    arrival !== undefined &&
    origin.line - departure.line === destination.line - arrival.line &&
    origin.start < departure.start === destination.start < arrival.start;
  const isLong =
    arrival !== undefined && getDurationMin(departure.time, arrival.time) > MAX_USUAL_DURATION_MIN;
  return (
    SCORES.base +
    (isParallel ? SCORES.parallelLayout : 0) +
    (isParallel && origin.line === departure.line && origin.line !== destination.line
      ? SCORES.timetableRows
      : 0) +
    (ROUTE_CONNECTOR.test(tagged.text.slice(origin.end, destination.start)) ? SCORES.routeConnector : 0) +
    (isLong ? SCORES.longRide : 0)
  );
}

/** Any two times and two names make a weak leg, which must not displace the stations of a convincing one. */
function discountByBestLeg<TLeg extends Leg>(groups: TLeg[][]): TLeg[][] {
  const bestScore = maxBy(groups.flat(), ({ score }) => score)?.score ?? 0;
  const discount = clamp(bestScore / 2, 0, MAX_DISCOUNT);
  return groups.map((group) => group.map((leg) => ({ ...leg, score: leg.score - discount })));
}

function findTrainName(trains: TrainTag[], legs: Leg[], leg: Leg): string | undefined {
  if (trains.length === legs.length) return trains[legs.indexOf(leg)]?.name;
  return minBy(listSpansNear(trains, getLegSpan(leg), MAX_TRAIN_DISTANCE), (train) =>
    getDistance(train, leg.departure),
  )?.name;
}

/** A heading that repeats a journey's first departure, with its last arrival or with none. */
function isSummary({ segment }: Booking, bookings: Booking[]): boolean {
  const { startLocal, endLocal } = segment;
  const others = bookings
    .map((booking) => booking.segment)
    .filter((other) => other !== segment && other.endLocal);
  if (!endLocal) return others.length > 0;
  return (
    others.some((other) => other.startLocal === startLocal && other.endLocal !== endLocal) &&
    others.some((other) => other.endLocal === endLocal && other.startLocal !== startLocal)
  );
}

/** Pairs the times that no other booking uses, where the text around them is about trains. */
export function assembleTrains(tagged: TaggedText, otherBookings: Booking[]): Booking[] {
  const trains = findTrainTags(tagged);
  // "Outbound" suggests a train only where it cannot refer to a flight.
  const railTopics = otherBookings.length > 0 ? RAIL_TOPICS : ([...RAIL_TOPICS, 'journey'] as const);
  const departures = listSchedules(tagged).filter((time) => {
    if (overlapsAny(otherBookings, time) || !isTravelRole(time.role)) return false;
    if (listSpansNear(trains, time, MAX_TRAIN_DISTANCE).length > 0) return true;
    if (
      filterKeywords(listSpansNear(tagged.keywords, time, MAX_OTHER_TOPIC_DISTANCE), 'otherTopic').length > 0
    )
      return false;
    const keywords = listSpansNear(tagged.keywords, time, MAX_TOPIC_DISTANCE);
    return filterKeywords(keywords, ...railTopics).length > filterKeywords(keywords, ...OTHER_TOPICS).length;
  });
  if (departures.length === 0) return [];

  const words = tagged.words.filter(
    (word) =>
      listSpansNear(departures, word, MAX_PLACE_DISTANCE).length > 0 && !overlapsAny(otherBookings, word),
  );
  const stations = addPlaceRoles(tagged, joinCompoundNames(tagged, findStationTags(tagged, words, trains)));
  const groups = departures.map(({ schedules }) =>
    schedules.flatMap((schedule) => listLegs(schedule, stations, (leg) => scoreRoute(tagged, leg))),
  );
  const completeLegs = selectLegSequence(
    discountByBestLeg(groups.map((group) => group.filter(({ arrival }) => arrival))),
  );
  // A ticket without an arrival time is recognizable by its train number only.
  const legs = (
    completeLegs.length > 0 || trains.length === 0
      ? completeLegs
      : selectLegSequence(discountByBestLeg(groups))
  ).map((leg) => ({
    ...leg,
    dayOffset: leg.arrival ? getArrivalDayOffset(leg.departure.time, leg.arrival.time) : 0,
  }));
  const dates = findDepartureDates(
    tagged,
    legs,
    (previous, leg) => previous.destination.name === leg.origin.name,
  );
  const bookings = legs.map((leg, index): Booking => {
    const date = dates[index];
    return {
      ...getLegSpan(leg),
      anchor: leg.departure,
      score: leg.score,
      segment: {
        type: 'rail',
        name: findTrainName(trains, legs, leg),
        depStation: leg.origin.name,
        arrStation: leg.destination.name,
        startLocal: joinLocal(date, leg.departure.time),
        endLocal: date && leg.arrival && joinLocal(addDays(date, leg.dayOffset), leg.arrival.time),
      },
    };
  });
  return bookings.filter((booking) => !isSummary(booking, bookings));
}
