import { isRange } from '../text/ranges';
import type { SourceText } from '../text/source-text';
import { listSpansNear, type Span } from '../text/spans';
import type { Word } from '../text/words';

const MAX_WEEKDAY_DISTANCE = 50;

/** Omits the times beside a range of weekdays, as in "Mon–Fri 09:00–17:30". No date contains one of `weekdayWords`. */
export function removeOpeningHours<TTime extends Span>(
  source: SourceText,
  weekdayWords: Word[],
  times: TTime[],
): TTime[] {
  return times.filter((time) => {
    const weekdays = listSpansNear(weekdayWords, time, MAX_WEEKDAY_DISTANCE).filter(
      ({ line, key }) => line === time.line && key.length > 1,
    );
    return !weekdays.some((first, index) => {
      const last = weekdays[index + 1];
      return last && isRange(source, first, last);
    });
  });
}
