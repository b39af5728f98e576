import { countDaysBetween } from '@business-travel/domain/time';
import { clamp, inRange } from 'es-toolkit';
import { getArrivalDayOffset, getDurationMin } from '../resolve/durations';
import type { StationTag } from '../tag/stations';
import type { TaggedText, TimeTag } from '../tag/tag-text';
import { isSentence } from '../tag/word-classes';
import { getCellContext } from '../text/cells';
import { findSpanBefore, getDistance, listNeighbours, listSpansIn, type Span } from '../text/spans';
import { selectLegSequence } from './leg-sequence';
import {
  hasParallelOrder,
  hasRouteConnector,
  listLegs,
  reversesStatedRoute,
  type DatedLeg,
  type Leg,
} from './legs';
import type { Place } from './place-roles';
import { listSchedules, type Schedule } from './schedules';

type TrainLeg = DatedLeg<StationTag>;

const SCORES = {
  base: -0.5,
  parallelLayout: 1.5,
  timetableRows: 2,
  enclosedByTimes: 5,
  routeConnector: 2,
  reversedRoute: -4,
  longRide: -10,
  sentence: -2,
  onlyDeparture: 1,
};
const MAX_DISCOUNT = 3;
const MAX_ADJACENT_DISTANCE = 2;
const MAX_USUAL_DURATION_MIN = 19 * 60;
const MAX_DAY_OFFSET = 3;

/** Takes the dates on the lines of the two times, since a train can run for more than a day. */
function getDayOffset({ dates }: TaggedText, { departure, arrival }: Schedule): number {
  if (!arrival) return 0;
  const [departureDate, arrivalDate] = [departure, arrival].map((time) =>
    departure.line === arrival.line
      ? findSpanBefore(dates, time.start)
      : listNeighbours(dates, time, 1).find(({ line }) => line === time.line),
  );
  const areStated = departureDate?.line === departure.line && arrivalDate?.line === arrival.line;
  const statedOffset = areStated ? countDaysBetween(departureDate.date, arrivalDate.date) : 0;
  return statedOffset || getArrivalDayOffset(departure.time, arrival.time);
}

function isValidSchedule(tagged: TaggedText, schedule: Schedule): boolean {
  const { departure, arrival } = schedule;
  const isValidityPeriod =
    departure.time === arrival?.time || (departure.time === '00:00' && arrival?.time === '23:59');
  return !isValidityPeriod && inRange(getDayOffset(tagged, schedule), MAX_DAY_OFFSET + 1);
}

/** The notes below a timetable have times and stations too. */
function isInSentence(tagged: TaggedText, span: Span): boolean {
  return isSentence(listSpansIn(tagged.words, getCellContext(tagged, span)));
}

function scoreDuration(tagged: TaggedText, schedule: Schedule): number {
  const { departure, arrival } = schedule;
  if (!arrival || (departure.role === 'departure' && arrival.role === 'arrival')) return 0;
  const isLong =
    getDurationMin(departure.time, arrival.time) > MAX_USUAL_DURATION_MIN ||
    getDayOffset(tagged, schedule) > 1;
  return isLong ? SCORES.longRide : 0;
}

/** "08:41 Glasgow Perth 09:39". */
function isEnclosedByTimes({ departure, origin, destination, arrival }: Leg): boolean {
  return (
    arrival?.line === departure.line &&
    origin.start === departure.end + 1 &&
    destination.start === origin.end + 1 &&
    arrival.start === destination.end + 1
  );
}

function scoreLayout(tagged: TaggedText, leg: Leg<StationTag>, stations: Place<StationTag>[]): number {
  const { origin, destination, departure, arrival = departure } = leg;
  if (origin.tag.key.endsWith(destination.tag.key)) return -Infinity;
  const isParallel =
    hasParallelOrder(leg) && origin.line - departure.line === destination.line - arrival.line;
  const isTimetable =
    isParallel &&
    (origin.line === destination.line
      ? getDistance(origin, departure) <= MAX_ADJACENT_DISTANCE &&
        getDistance(destination, arrival) <= MAX_ADJACENT_DISTANCE
      : Math.abs(origin.line - departure.line) <= 1);
  return (
    SCORES.base +
    (isParallel ? SCORES.parallelLayout : 0) +
    (isTimetable ? SCORES.timetableRows : 0) +
    (isEnclosedByTimes(leg) ? SCORES.enclosedByTimes : 0) +
    (hasRouteConnector(tagged, leg) ? SCORES.routeConnector : 0) +
    (origin.line !== destination.line && reversesStatedRoute(leg, stations) ? SCORES.reversedRoute : 0)
  );
}

/** Any two times and two names make a weak leg, which must not displace the stations of a convincing one. */
function selectConvincingLegs<TLeg extends Leg>(groups: TLeg[][]): TLeg[] {
  const bestScore = Math.max(...groups.map((group) => Math.max(...group.map(({ score }) => score))));
  const discount = clamp(bestScore / 2, 0, MAX_DISCOUNT);
  return selectLegSequence(
    groups.map((group) =>
      group.filter(({ score }) => score > discount).map((leg) => ({ ...leg, score: leg.score - discount })),
    ),
  );
}

function findLegs(
  tagged: TaggedText,
  scheduleGroups: Schedule[][],
  stations: Place<StationTag>[],
): TrainLeg[] {
  const groups = scheduleGroups.map((schedules) =>
    schedules
      .filter((schedule) => isValidSchedule(tagged, schedule))
      .map((schedule) => ({
        ...schedule,
        score:
          schedule.score +
          scoreDuration(tagged, schedule) +
          (!schedule.departure.role && isInSentence(tagged, schedule.departure) ? SCORES.sentence : 0),
      }))
      .flatMap((schedule) => listLegs(schedule, stations, (leg) => scoreLayout(tagged, leg, stations))),
  );
  return selectConvincingLegs(groups).map((leg) => ({ ...leg, dayOffset: getDayOffset(tagged, leg) }));
}

/** Legs with an arrival time take precedence. */
export function findTrainLegs(
  tagged: TaggedText,
  departures: TimeTag[],
  places: Place<StationTag>[],
): TrainLeg[] {
  const stations = places.map((place) =>
    !place.isBesideTime && !place.role && isInSentence(tagged, place)
      ? { ...place, score: place.score + SCORES.sentence }
      : place,
  );
  const groups = departures.map((departure) => listSchedules(tagged, departure));
  const completeLegs = findLegs(
    tagged,
    groups.map((group) => group.filter(({ arrival }) => arrival)),
    stations,
  );
  if (completeLegs.length > 0) return completeLegs;
  const departureGroups = groups.map((group) =>
    group.map((schedule) => ({
      ...schedule,
      score: schedule.score + (schedule.departure.role === 'departure' ? SCORES.onlyDeparture : 0),
    })),
  );
  return findLegs(tagged, departureGroups, stations);
}
