import type { Role } from '../tag/keyword-kinds';
import { filterKeywords, listKeywords } from '../tag/keywords';
import type { DateTag, TaggedText, TimeTag } from '../tag/tag-text';
import { getLine, getTextBetween } from '../text/source-text';
import { findSpanAfter, findSpanBefore, listSpansBetween, overlapsAny, type Span } from '../text/spans';

/** The start or end of a stay or rental. */
export interface PeriodEnd {
  role: Role;
  label: Span;
  date: DateTag;
}

const ADJACENT_GAP = /^(?:,? ?| [·•@] )$/;
const MAX_ADJACENT_TIME_DISTANCE = 12;
const MAX_TIME_DISTANCE = 70;
const MAX_LABELLED_TIME_DISTANCE = 300;
const MAX_FLIGHT_LABEL_DISTANCE = 25;

function belongsToFlight(tagged: TaggedText, time: TimeTag): boolean {
  const label = findSpanBefore(listKeywords(tagged, 'flight'), time.start);
  return label?.line === time.line && time.start - label.end <= MAX_FLIGHT_LABEL_DISTANCE;
}

/** A line without a date that is about breakfast, the room or a train, and has no check-in or check-out label. */
function belongsToOtherTopic(tagged: TaggedText, time: TimeTag): boolean {
  const line = getLine(tagged, time);
  const start = Math.max(line.start, time.start - MAX_LABELLED_TIME_DISTANCE);
  const keywords = listSpansBetween(tagged.keywords, start, time.start);
  return (
    !overlapsAny(tagged.dates, line) &&
    filterKeywords(keywords, 'hotel', 'train').length > 0 &&
    filterKeywords(keywords, 'checkIn', 'checkOut', 'pickUp', 'dropOff').length === 0
  );
}

function listTimes(tagged: TaggedText, start: number, end: number): TimeTag[] {
  return listSpansBetween(tagged.times, start, end).filter(
    (time) =>
      time.role !== 'unrelated' && !belongsToFlight(tagged, time) && !belongsToOtherTopic(tagged, time),
  );
}

/** The time directly after `date`, or else directly before it. */
function findAdjacentTime(tagged: TaggedText, date: DateTag): TimeTag | undefined {
  const times = listTimes(
    tagged,
    date.start - MAX_ADJACENT_TIME_DISTANCE,
    date.end + MAX_ADJACENT_TIME_DISTANCE,
  );
  return times.findLast((time) =>
    ADJACENT_GAP.test(
      time.start < date.start ? getTextBetween(tagged, time, date) : getTextBetween(tagged, date, time),
    ),
  );
}

/** A hotel that labels its dates "Arrival" and "Departure" labels its times "Check-in" and "Check-out". */
function isLabelledAs(time: TimeTag, { role }: PeriodEnd): boolean {
  return (
    time.role === role ||
    (role === 'arrival' && time.role === 'checkIn') ||
    (role === 'departure' && time.role === 'checkOut')
  );
}

/** The times at which a stay or rental starts and ends, where the text states them. */
export function findPeriodTimes(
  tagged: TaggedText,
  start: PeriodEnd,
  end: PeriodEnd,
): (TimeTag | undefined)[] {
  const lastOffset = Math.max(end.date.end, end.label.end);
  const nextDateStart = findSpanAfter(tagged.dates, end.date.end)?.start ?? Infinity;
  const laterTimes = listTimes(
    tagged,
    end.label.end,
    Math.min(lastOffset + MAX_LABELLED_TIME_DISTANCE, nextDateStart),
  );
  const nearbyTimes = laterTimes.filter((time) => time.start < lastOffset + MAX_TIME_DISTANCE);
  const isTable = end.label.start < start.date.start;

  // A form can list both dates first, and then both times with labels of their own.
  const startTime =
    findAdjacentTime(tagged, start.date) ??
    (isTable ? nearbyTimes : listTimes(tagged, start.label.end, end.label.start))[0] ??
    laterTimes.find((time) => isLabelledAs(time, start));
  const endTime =
    findAdjacentTime(tagged, end.date) ??
    laterTimes.find((time) => time !== startTime && isLabelledAs(time, end)) ??
    nearbyTimes.find(
      (time) =>
        time !== startTime &&
        !isLabelledAs(time, start) &&
        (!isTable || time.start > end.date.start || nearbyTimes.length === 2),
    );
  // "07:00 - 11:00" is a window, and its end is the deadline.
  const windowEnd =
    endTime && laterTimes.find((time) => /^ ?[-–] ?$/.test(getTextBetween(tagged, endTime, time)));
  return [startTime, windowEnd ?? endTime];
}
