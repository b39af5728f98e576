import { findWeekdays } from './calendar-names';
import { getLine, overlapsAny, type SourceText, type Span } from './spans';
import type { Word } from './words';

const RANGE_GAP = /^\.?(?: ?[-–~〜] ?| (?:to|through|bis|au|al?|à|t\/m|tot|till|do|по) )$/i;
const MAX_HOURS_DISTANCE = 40;

/** The text around a range of weekdays, as in "Mon–Fri 09:00–17:30". */
export function findOpeningHours(source: SourceText, words: Word[], dates: Span[]): Span[] {
  const weekdays = words.filter(
    (word) => word.key.length > 1 && findWeekdays(word.key) && !overlapsAny(dates, word),
  );
  return weekdays.flatMap((first, index) => {
    const last = weekdays[index + 1];
    if (last?.line !== first.line || !RANGE_GAP.test(source.text.slice(first.end, last.start))) return [];
    const start = Math.max(getLine(source, first).start, first.start - MAX_HOURS_DISTANCE);
    return {
      start,
      end: Math.min(getLine(source, first).end, last.end + MAX_HOURS_DISTANCE),
      line: first.line,
    };
  });
}
