import { inRange } from 'es-toolkit';
import { getDurationMin } from '../resolve/flight-times';
import { getLine, listSpansBetween, type Span } from '../tag/spans';
import type { TaggedText, TimeTag } from '../tag/tag-text';

const MIN_LEAD_TIME_MIN = 20;
const MAX_LEAD_TIME_MIN = 240;

/** In a row with one airport, an unlabelled time shortly before `previous` cannot be an arrival. */
function isCheckInTime(tagged: TaggedText, airports: Span[], time: TimeTag, previous: TimeTag): boolean {
  const { start, end } = getLine(tagged, time);
  return (
    time.role === undefined &&
    previous.line === time.line &&
    tagged.text.slice(previous.end, time.start).includes('\t') &&
    inRange(getDurationMin(time.time, previous.time), MIN_LEAD_TIME_MIN, MAX_LEAD_TIME_MIN + 1) &&
    listSpansBetween(airports, start, end).length === 1
  );
}

/** `tagged` without the check-in times that tables list beside their departure times. */
export function removeCheckInTimes(tagged: TaggedText, airports: Span[]): TaggedText {
  const times = tagged.times.filter((time, index) => {
    const previous = tagged.times[index - 1];
    return !previous || !isCheckInTime(tagged, airports, time, previous);
  });
  return { ...tagged, times };
}
