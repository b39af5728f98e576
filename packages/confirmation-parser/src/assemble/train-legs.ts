import { countDaysBetween } from '@business-travel/domain/time';
import { clamp, inRange, maxBy } from 'es-toolkit';
import { getArrivalDayOffset, getDurationMin } from '../resolve/flight-times';
import { findSpanBefore } from '../tag/spans';
import type { StationTag } from '../tag/stations';
import type { TaggedText } from '../tag/tag-text';
import { isTravelRole, listLegs, selectLegSequence, type Leg, type Schedule } from './legs';

export interface TrainLeg extends Leg<StationTag> {
  dayOffset: number;
}

const SCORES = { base: -0.5, parallelLayout: 1.5, timetableRows: 2, routeConnector: 1.5, longRide: -10 };
const MAX_DISCOUNT = 3;
const MAX_USUAL_DURATION_MIN = 16 * 60;
const MAX_DAY_OFFSET = 3;
const ROUTE_CONNECTOR = /^\)?\s?(?:[-–—→➔➝>›▸►/~〜⇒]|->|=>|to|nach|naar|till|à)\s?$/i;

/** Takes the dates on the lines of the two times, since a train can run for more than a day. */
function getDayOffset({ dates }: TaggedText, { departure, arrival }: Schedule): number {
  if (!arrival) return 0;
  const [departureDate, arrivalDate] = [departure, arrival].map((time) => findSpanBefore(dates, time.start));
  const areStated = departureDate?.line === departure.line && arrivalDate?.line === arrival.line;
  const statedOffset = areStated ? countDaysBetween(departureDate.date, arrivalDate.date) : 0;
  return statedOffset || getArrivalDayOffset(departure.time, arrival.time);
}

function isValidLeg(tagged: TaggedText, leg: Leg<StationTag>): boolean {
  const { origin, destination, departure, arrival } = leg;
  const isSameStation = ` ${origin.name}`.toLowerCase().endsWith(` ${destination.name}`.toLowerCase());
  const isValidityPeriod =
    departure.time === arrival?.time || (departure.time === '00:00' && arrival?.time === '23:59');
  return (
    !isSameStation &&
    !isValidityPeriod &&
    isTravelRole(arrival?.role) &&
    inRange(getDayOffset(tagged, leg), MAX_DAY_OFFSET + 1)
  );
}

function scoreRoute(tagged: TaggedText, leg: Leg<StationTag>): number {
  if (!isValidLeg(tagged, leg)) return -Infinity;
  const { origin, destination, departure, arrival } = leg;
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

/** `scheduleGroups` has the readings of each departure time. Legs with an arrival time take precedence. */
export function findTrainLegs(
  tagged: TaggedText,
  scheduleGroups: Schedule[][],
  stations: StationTag[],
): TrainLeg[] {
  const groups = scheduleGroups.map((schedules) =>
    schedules.flatMap((schedule) => listLegs(schedule, stations, (leg) => scoreRoute(tagged, leg))),
  );
  const completeLegs = selectLegSequence(
    discountByBestLeg(groups.map((group) => group.filter(({ arrival }) => arrival))),
  );
  const legs = completeLegs.length > 0 ? completeLegs : selectLegSequence(discountByBestLeg(groups));
  return legs.map((leg) => ({ ...leg, dayOffset: getDayOffset(tagged, leg) }));
}
