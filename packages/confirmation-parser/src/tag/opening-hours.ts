import { getTextBetween, type SourceText } from '../text/source-text';
import { listSpansNear, overlapsAny, type Span } from '../text/spans';
import type { Word } from '../text/words';
import { findWeekdays } from './calendar-names';

const RANGE_GAP = /^\.?(?: ?[-–~〜] ?| (?:to|through|bis|au|al?|à|t\/m|tot|till|do|по) )$/;
const MAX_WEEKDAY_DISTANCE = 50;

/** Omits the times beside a range of weekdays, as in "Mon–Fri 09:00–17:30". */
export function removeOpeningHours<TTime extends Span>(
  source: SourceText,
  words: Word[],
  dates: Span[],
  times: TTime[],
): TTime[] {
  return times.filter((time) => {
    const weekdays = listSpansNear(words, time, MAX_WEEKDAY_DISTANCE).filter(
      (word) =>
        word.line === time.line && word.key.length > 1 && findWeekdays(word.key) && !overlapsAny(dates, word),
    );
    return !weekdays.some((first, index) => {
      const last = weekdays[index + 1];
      return last && RANGE_GAP.test(getTextBetween(source, first, last));
    });
  });
}
