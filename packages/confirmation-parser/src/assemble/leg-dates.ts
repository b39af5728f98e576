import { addDays, countDaysBetween, type IsoDate } from '@business-travel/domain/time';
import { sumBy } from 'es-toolkit';
import type { DateTag, TaggedText } from '../tag/tag-text';
import { findCellInColumn } from '../text/cells';
import { getLine, getText } from '../text/source-text';
import { findSpanAfter, findSpanBefore, getDistance, listSpansBetween, type Span } from '../text/spans';
import { isConnection, type DatedLeg, type Leg } from './legs';
import { isTravelRole } from './schedules';

const MAX_DATE_DISTANCE = 500;
const MAX_HEADING_LINE_COUNT = 2;
const MAX_TRAILING_LINE_COUNT = 2;

function getCappedDistance(date: Span | undefined, time: Span): number {
  return Math.min(date ? getDistance(date, time) : Infinity, MAX_DATE_DISTANCE);
}

/** True if a line with only an upcoming date heads `leg`, and the date below it is that of a later booking. */
function hasDayHeading(
  tagged: TaggedText,
  dates: DateTag[],
  { departure, arrival = departure }: Leg,
): boolean {
  const [heading, next] = [findSpanBefore(dates, departure.start), findSpanAfter(dates, arrival.end)];
  if (!heading || !next || heading.date <= tagged.referenceDate) return false;
  return (
    getText(tagged, heading) === getText(tagged, getLine(tagged, heading)) &&
    countDaysBetween(heading.date, next.date) > 1
  );
}

function hasDateBesideNumber(dates: DateTag[], { departure, number }: Leg): boolean {
  return number !== undefined && findSpanBefore(dates, departure.start)?.line === number.line;
}

/** True if no date stands above `leg`, except in a distant subject that repeats the date below it. */
function lacksDateAbove(dates: DateTag[], { departure }: Leg): boolean {
  const [above, below] = [findSpanBefore(dates, departure.start), findSpanAfter(dates, departure.end)];
  return (
    !above || (above.line === 0 && departure.line > MAX_HEADING_LINE_COUNT && above.date === below?.date)
  );
}

/** True if the first of `legs` has no date above it, and each has one about equally far below it. */
function hasDateBelowEachLeg(dates: DateTag[], legs: Leg[]): boolean {
  const [first, second] = legs;
  if (!first || !second || !lacksDateAbove(dates, first)) return false;
  const lineCounts = legs.map(
    ({ departure, arrival = departure }) => (findSpanAfter(dates, arrival.end)?.line ?? NaN) - arrival.line,
  );
  return Math.max(...lineCounts) - Math.min(...lineCounts) <= 1;
}

/** One itinerary puts all of its dates on the same side of their times. Before is the usual side. */
function areDatesTrailing(tagged: TaggedText, dates: DateTag[], allLegs: Leg[]): boolean {
  const legs = allLegs.filter(
    ({ departure }) => findSpanBefore(dates, departure.start)?.line !== departure.line,
  );
  if (legs[0] && hasDayHeading(tagged, dates, legs[0])) return false;
  if (legs.length > 1 && legs.every((leg) => hasDateBesideNumber(dates, leg))) return false;
  if (hasDateBelowEachLeg(dates, legs)) return true;
  const leadingDistance = sumBy(legs, ({ departure }) =>
    getCappedDistance(findSpanBefore(dates, departure.start), departure),
  );
  const trailingDistance = sumBy(legs, ({ departure, arrival = departure }) => {
    const date = findSpanAfter(dates, arrival.end);
    return date && date.line - arrival.line <= MAX_TRAILING_LINE_COUNT
      ? getCappedDistance(date, arrival)
      : MAX_DATE_DISTANCE;
  });
  const [first] = legs;
  const hasLeadingDate =
    first &&
    getCappedDistance(findSpanBefore(dates, first.departure.start), first.departure) < MAX_DATE_DISTANCE;
  return trailingDistance * (hasLeadingDate ? 2 : 1) < leadingDistance;
}

/** Where a row above holds several dates, the one over the departure time. */
function findDateInColumn(tagged: TaggedText, dates: DateTag[], { departure }: Leg): DateTag | undefined {
  const before = findSpanBefore(dates, departure.start);
  if (!before || before.line === departure.line || findSpanBefore(dates, before.start)?.line !== before.line)
    return undefined;
  const cell = findCellInColumn(tagged, departure, before.line - departure.line);
  const datesInCell = cell ? listSpansBetween(dates, cell.start, cell.end) : [];
  return datesInCell.length === 1 ? datesInCell[0] : undefined;
}

function findNearestDate(
  dates: DateTag[],
  { departure, arrival }: Leg,
  isTrailing: boolean,
): DateTag | undefined {
  const before = findSpanBefore(dates, departure.start);
  const after = findSpanAfter(dates, departure.end);
  if (before?.line === departure.line && after?.line !== departure.line) return before;
  const isAfterOnOwnLine =
    after?.line === departure.line &&
    before?.line !== departure.line &&
    (arrival?.line !== departure.line || after.role === 'departure');
  return isTrailing || isAfterOnOwnLine ? (after ?? before) : (before ?? after);
}

/** The nearest date of an overnight leg is its arrival date if the departure date is stated just before it. */
function correctArrivalDate(
  dates: DateTag[],
  nearest: DateTag,
  leg: DatedLeg,
  previous: Leg | undefined,
): IsoDate {
  const earlier = findSpanBefore(dates, nearest.start);
  const later = findSpanAfter(dates, nearest.end);
  if (leg.dayOffset === 0 || nearest.role === 'departure') return nearest.date;
  if (nearest.role === 'arrival' && nearest.start > leg.departure.start)
    return addDays(nearest.date, -leg.dayOffset);
  const isArrivalDate =
    earlier &&
    earlier.start > (previous?.arrival?.end ?? -1) &&
    getDistance(earlier, nearest) < MAX_DATE_DISTANCE / 2 &&
    countDaysBetween(earlier.date, nearest.date) === leg.dayOffset &&
    later?.date !== addDays(nearest.date, leg.dayOffset);
  return isArrivalDate ? earlier.date : nearest.date;
}

/** A connection under the date of the first leg departs after that leg has arrived. */
function getConnectionDate(previousDate: IsoDate, previous: DatedLeg, { departure }: Leg): IsoDate {
  const isOvernightLayover = previous.arrival !== undefined && departure.time < previous.arrival.time;
  return addDays(previousDate, previous.dayOffset + (isOvernightLayover ? 1 : 0));
}

/** The local departure date of each of `legs`. */
export function findDepartureDates(tagged: TaggedText, legs: DatedLeg[]): (IsoDate | undefined)[] {
  const travelDates = tagged.dates.filter(({ role }) => isTravelRole(role));
  // A ticket can state only the day on which it is valid, but a date of issue is never in the future.
  const dates =
    travelDates.length > 0 ? travelDates : tagged.dates.filter(({ date }) => date > tagged.referenceDate);
  const isTrailing = areDatesTrailing(tagged, dates, legs);
  const departureDates: (IsoDate | undefined)[] = [];
  let previousNearest: DateTag | undefined;
  for (const [index, leg] of legs.entries()) {
    const [previous, previousDate] = [legs[index - 1], departureDates.at(-1)];
    const dateAbove = isTrailing ? undefined : findDateInColumn(tagged, dates, leg);
    const nearest = dateAbove ?? findNearestDate(dates, leg, isTrailing);
    if (nearest && previous && previousDate && nearest === previousNearest && isConnection(previous, leg)) {
      departureDates.push(getConnectionDate(previousDate, previous, leg));
    } else {
      departureDates.push(nearest && correctArrivalDate(dates, nearest, leg, previous));
    }
    previousNearest = nearest;
  }
  return departureDates;
}
