import { inRange } from 'es-toolkit';
import { isSuperseded } from '../classify/booking-status';
import { getDurationMin } from '../resolve/durations';
import type { Role } from '../tag/keyword-kinds';
import type { TaggedText, TimeTag } from '../tag/tag-text';
import { getLine } from '../text/source-text';
import { findSpanBefore, getDistance, listSpansBetween, listSpansIn } from '../text/spans';

/** One way to read a time as a departure. */
export interface Schedule {
  departure: TimeTag;
  arrival: TimeTag | undefined;
  score: number;
}

const SCORES = {
  expectedRole: 1,
  oppositeRole: -3,
  otherRole: -6,
  checkInTime: -5,
  skippedTime: -2,
  splitRow: -2,
  noArrival: -3,
  superseded: -3.5,
};
/** A reading loses one point for this distance between two of its parts. */
export const DISTANCE_PER_POINT = 120;
const MAX_SCHEDULE_DISTANCE = 700;
const MAX_SKIPPED_TIME_COUNT = 1;
const MAX_CHECK_IN_DISTANCE = 70;
const MIN_CHECK_IN_LEAD_MIN = 20;
const MAX_CHECK_IN_LEAD_MIN = 240;

/** "Return" labels both the end of a rental and the flight home. */
export function isTravelRole(role: Role | undefined): boolean {
  return role === undefined || role === 'departure' || role === 'arrival' || role === 'dropOff';
}

export function scoreRole(role: Role | undefined, expectedRole: Role): number {
  if (role === expectedRole) return SCORES.expectedRole;
  if (role === 'departure' || role === 'arrival') return SCORES.oppositeRole;
  return isTravelRole(role) ? 0 : SCORES.otherRole;
}

/** Tables put an unlabelled check-in time, which is a little earlier, after the departure time or its flight number. */
function isCheckInTime({ words }: TaggedText, time: TimeTag, previous: TimeTag | undefined): boolean {
  return (
    previous !== undefined &&
    time.role === undefined &&
    getDistance(previous, time) <= MAX_CHECK_IN_DISTANCE &&
    inRange(getDurationMin(time.time, previous.time), MIN_CHECK_IN_LEAD_MIN, MAX_CHECK_IN_LEAD_MIN + 1) &&
    listSpansBetween(words, previous.end, time.start).every(
      ({ key, wordClass }) =>
        wordClass === 'dateOrTime' || wordClass === 'number' || /^[a-z]{1,2}$/.test(key),
    )
  );
}

/** The times after `departure` that can be its arrival, each with the cost of skipping the ones before it. */
function listArrivals(tagged: TaggedText, departure: TimeTag): [TimeTag, number][] {
  const arrivals: [TimeTag, number][] = [];
  let skippedCount = 0;
  for (const time of listSpansBetween(tagged.times, departure.end, departure.end + MAX_SCHEDULE_DISTANCE)) {
    if (skippedCount > MAX_SKIPPED_TIME_COUNT || getDistance(departure, time) > MAX_SCHEDULE_DISTANCE) break;
    if (!isTravelRole(time.role)) continue;
    if (time.role === 'departure' && departure.role === 'departure' && time.time !== departure.time) break;
    arrivals.push([time, skippedCount * SCORES.skippedTime]);
    const isIncidental =
      arrivals.length === 1 && (time.time === departure.time || isCheckInTime(tagged, time, departure));
    if (time.role === 'arrival' && departure.role === 'departure') break;
    if (!isIncidental) skippedCount += 1;
  }
  return arrivals;
}

/** True if `arrival` starts a later row that has two times of its own. */
function splitsRow(tagged: TaggedText, departure: TimeTag, arrival: TimeTag): boolean {
  if (arrival.line === departure.line || arrival.role) return false;
  const rowTimes = listSpansIn(tagged.times, getLine(tagged, arrival)).filter(({ role }) =>
    isTravelRole(role),
  );
  return rowTimes.length === 2 && rowTimes[0] === arrival;
}

/** The readings of `departure`: with one of the next times as the arrival, or alone. */
export function listSchedules(tagged: TaggedText, departure: TimeTag): Schedule[] {
  const previous = findSpanBefore(tagged.times, departure.start);
  if (departure.role === 'arrival' && previous?.role === 'departure') return [];
  const score =
    scoreRole(departure.role, 'departure') +
    (isCheckInTime(tagged, departure, previous) ? SCORES.checkInTime : 0) +
    (isSuperseded(tagged, departure) ? SCORES.superseded : 0);
  const schedules = listArrivals(tagged, departure).map(([arrival, skipScore]): Schedule => {
    const distanceScore = -getDistance(departure, arrival) / (2 * DISTANCE_PER_POINT);
    const rowScore = splitsRow(tagged, departure, arrival) ? SCORES.splitRow : 0;
    return {
      departure,
      arrival,
      score: score + skipScore + rowScore + scoreRole(arrival.role, 'arrival') + distanceScore,
    };
  });
  const hasLabelledArrival = departure.role === 'departure' && schedules[0]?.arrival?.role === 'arrival';
  const canStandAlone = isTravelRole(departure.role) && departure.role !== 'arrival' && !hasLabelledArrival;
  return canStandAlone
    ? [...schedules, { departure, arrival: undefined, score: score + SCORES.noArrival }]
    : schedules;
}
