import { addDays } from '@business-travel/domain/time';
import { compact, inRange, minBy, uniqBy } from 'es-toolkit';
import { isFirstProduct } from '../classify/first-product';
import { joinLocal } from '../parsed-segment';
import { findAirlineTags } from '../tag/airlines';
import { listItineraryWords } from '../tag/itinerary-words';
import { countKeywordsNear, filterKeywords, hasKeyword, listKeywords } from '../tag/keywords';
import { findStationTags } from '../tag/stations';
import type { TaggedText, TimeTag } from '../tag/tag-text';
import { findTrainTags, type TrainTag } from '../tag/train-numbers';
import { isRange } from '../text/ranges';
import { getLine, getOriginalText, getText } from '../text/source-text';
import {
  containsOffset,
  excludeSpans,
  findSpanAfter,
  findSpanBefore,
  getDistance,
  isNearAny,
  joinSpans,
  listSpansBetween,
  listSpansIn,
  listSpansNear,
  overlapsAny,
  sortSpans,
  type Span,
} from '../text/spans';
import { createBooking, type Booking } from './booking';
import { findDepartureDates } from './leg-dates';
import { getLegSpan, MAX_PLACE_DISTANCE, type Leg } from './legs';
import { createPlaces } from './place-roles';
import { isTravelRole } from './schedules';
import { findTrainLegs } from './train-legs';

const RAIL_TOPICS = ['train', 'railDetail', 'station'] as const;
const OTHER_TOPICS = ['flight', 'hotel', 'nights', 'checkOut', 'car', 'pickUp', 'otherTopic'] as const;
const MAX_TOPIC_DISTANCE = 800;
const MAX_OTHER_TOPIC_DISTANCE = 60;
const MAX_TRAIN_DISTANCE = 250;
const MAX_SEAT_DISTANCE = 60;
const MAX_HEADING_LINE_COUNT = 3;
const LATER_MENTION_SCORE = 4;
const MIN_SCORE_DIFFERENCE = 1;

/** "Coach" is also a cabin class, so it counts only in a text that names no flight. */
function hasCoachAndSeat(tagged: TaggedText, time: TimeTag): boolean {
  return (
    !hasKeyword(tagged, 'flight') &&
    (['railDetail', 'seat'] as const).every((kind) =>
      isNearAny(listKeywords(tagged, kind), time, MAX_SEAT_DISTANCE),
    )
  );
}

/** True if a heading such as "Train 12" or "Western Railway" is the last line before `time` to name a product. */
function isUnderTrainHeading(tagged: TaggedText, time: TimeTag): boolean {
  const keywords = listSpansBetween(tagged.keywords, time.start - MAX_TRAIN_DISTANCE, time.start);
  const product = filterKeywords(keywords, 'train', ...OTHER_TOPICS).at(-1);
  if (!product) return false;
  const line = getLine(tagged, product);
  const heading = line.cells[0] ?? line;
  return [heading.start, heading.end - 1].some((offset) =>
    containsOffset(listKeywords(tagged, 'train'), offset),
  );
}

/** "Quai" before a name is a street and no platform. */
function hasRailDetail(tagged: TaggedText): boolean {
  return listKeywords(tagged, 'railDetail').some(({ end }) => {
    const next = findSpanAfter(tagged.words, end);
    return !(next?.wordClass === 'name' && next.key.length > 2 && tagged.text.charAt(end) === ' ');
  });
}

function isAboutTrains(tagged: TaggedText, time: TimeTag, isOnlyBooking: boolean): boolean {
  if (countKeywordsNear(tagged, time, MAX_OTHER_TOPIC_DISTANCE, 'otherTopic') > 0) return false;
  if (isFirstProduct(tagged, 'otherTopic') && !hasRailDetail(tagged)) return false;
  if (isOnlyBooking && time.role && isFirstProduct(tagged, 'train')) return true;
  if ((time.role || !isOnlyBooking) && isUnderTrainHeading(tagged, time)) return true;
  if (isOnlyBooking && hasCoachAndSeat(tagged, time)) return true;
  // "Outbound" suggests a train only where it cannot refer to a flight.
  const railTopics = isOnlyBooking ? ([...RAIL_TOPICS, 'journey'] as const) : RAIL_TOPICS;
  return (
    countKeywordsNear(tagged, time, MAX_TOPIC_DISTANCE, ...railTopics) >
    countKeywordsNear(tagged, time, MAX_TOPIC_DISTANCE, ...OTHER_TOPICS)
  );
}

/** "07:45 – 08:30" with no route and no label of a journey is an appointment, such as one beside a station. */
function isTimeSlot(tagged: TaggedText, leg: Leg): boolean {
  const { departure, arrival = departure, origin, destination } = leg;
  return (
    isRange(tagged, departure, arrival) &&
    origin.line !== destination.line &&
    [departure, origin].every(({ role }) => role !== 'departure') &&
    !isFirstProduct(tagged, 'train') &&
    !hasKeyword(tagged, 'journey')
  );
}

/** Without a train number, a leg needs an arrival time, and a word about trains or else no airline's name. */
function hasRailEvidence(tagged: TaggedText, leg: Leg): boolean {
  const { arrival, origin, destination } = leg;
  if (!arrival || isFirstProduct(tagged, 'car', 'rentalBrand') || isTimeSlot(tagged, leg)) return false;
  if (hasKeyword(tagged, 'train', 'railDetail')) return true;
  // The departure from one hotel and the arrival at the next read like a journey.
  if (isFirstProduct(tagged, 'hotel', 'lodging')) return false;
  const hasStations = origin.score > 0 && destination.score > 0;
  return (hasStations || hasKeyword(tagged, 'journey')) && findAirlineTags(tagged).length === 0;
}

function isHeadingOf(train: Span, leg: Span): boolean {
  return inRange(leg.line - train.line, 1, MAX_HEADING_LINE_COUNT + 1);
}

function findHeadingTrain(trains: TrainTag[], leg: Span): TrainTag | undefined {
  const train = findSpanBefore(trains, leg.start);
  return train && isHeadingOf(train, leg) ? train : undefined;
}

/** The train of each of `legs`: the one on or above its line, or else the next in order, or else the nearest. */
function assignTrains(tagged: TaggedText, trains: TrainTag[], legs: Leg[]): (TrainTag | undefined)[] {
  const rowTrains = legs.map(({ departure }) => listSpansIn(trains, getLine(tagged, departure))[0]);
  const headingTrains = legs.map((leg) => findHeadingTrain(trains, getLegSpan(leg)));
  const ownTrains = [rowTrains, headingTrains].find(
    (candidates) => new Set(compact(candidates)).size === legs.length,
  );
  if (ownTrains) return ownTrains;
  const distinctTrains = uniqBy(trains, (train) => getText(tagged, train));
  if (distinctTrains.length === legs.length) return distinctTrains;
  const departures = legs.map(({ departure }) => departure);
  return departures.map((departure) => {
    const train = minBy(listSpansNear(trains, departure, MAX_TRAIN_DISTANCE), (tag) =>
      getDistance(tag, departure),
    );
    const owner =
      train &&
      minBy(listSpansNear(departures, train, MAX_TRAIN_DISTANCE), (time) => getDistance(train, time));
    return owner === departure ? train : undefined;
  });
}

/** A heading or overview repeats a departure, often with the last arrival of the journey, with none, or with cities. */
function isSummary({ segment, start, score }: Booking, bookings: Booking[]): boolean {
  const others = bookings.filter((other) => other.segment !== segment && other.segment.endLocal);
  if (!segment.endLocal) return others.length > 0;
  return others.some((other) => {
    if (other.segment.startLocal !== segment.startLocal) return false;
    if (other.segment.endLocal === segment.endLocal) return other.score > score + MIN_SCORE_DIFFERENCE;
    return other.score + (other.start > start ? LATER_MENTION_SCORE : -LATER_MENTION_SCORE) > score;
  });
}

/** Pairs the times that no other booking uses, where the text around them is about trains. */
export function assembleTrains(tagged: TaggedText, otherBookings: Booking[]): Booking[] {
  const freeTimes = tagged.times.filter(
    (time) => isTravelRole(time.role) && !overlapsAny(otherBookings, time),
  );
  if (freeTimes.length === 0) return [];
  const trains = findTrainTags(tagged);
  const departures = freeTimes.filter(
    (time) =>
      isNearAny(trains, time, MAX_TRAIN_DISTANCE) || isAboutTrains(tagged, time, otherBookings.length === 0),
  );
  if (departures.length === 0) return [];

  const words = excludeSpans(
    listItineraryWords(tagged, departures, MAX_PLACE_DISTANCE),
    sortSpans([...otherBookings, ...trains]),
  );
  const stations = createPlaces(tagged, findStationTags(tagged, words), ({ key }) => key);
  const legs = findTrainLegs(tagged, departures, stations).filter(
    (leg) => trains.length > 0 || hasRailEvidence(tagged, leg),
  );
  const dates = findDepartureDates(tagged, legs);
  const legTrains = assignTrains(tagged, trains, legs);
  const bookings = legs.map((leg, index) => {
    const date = dates[index];
    const [legSpan, train] = [getLegSpan(leg), legTrains[index]];
    const span = train && isHeadingOf(train, legSpan) ? joinSpans(train, legSpan) : legSpan;
    return createBooking(span, leg.departure, leg.score, {
      type: 'rail',
      name: train?.name,
      depStation: getOriginalText(tagged, leg.origin),
      arrStation: getOriginalText(tagged, leg.destination),
      startLocal: joinLocal(date, leg.departure.time),
      endLocal: date && leg.arrival && joinLocal(addDays(date, leg.dayOffset), leg.arrival.time),
    });
  });
  return bookings.filter((booking) => !isSummary(booking, bookings));
}
