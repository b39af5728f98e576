import { addDays } from '@business-travel/domain/time';
import type { ResolvedDate } from '../resolve/dates';
import { formatDate, getYear, matchesWeekday } from '../resolve/year';
import { createSpan, listMatchesAt, type SourceText } from '../text/source-text';
import { createOverlapFinder, excludeOffsets, findSpanBefore } from '../text/spans';
import { getWordKey, LETTER, type Word } from '../text/words';
import { findWeekdays } from './calendar-names';

/** "Friday the 27th", "domingo 18" or "26日(日)", tried where a number starts. */
const DAY_WITH_WEEKDAY = [
  String.raw`(?<= )(?!\d{3})(?<=(?<![${LETTER}])(?<prefix>(?<weekday>[${LETTER}]{5,12})(?:-feira)?,? (?:the |den |le |dia )?))(?<day>\d\d?)(?:st|nd|rd|th)?(?=[,.:)]?(?:\s|$))(?! ?(?:[-–]|[ap]\.?m\b|h\b|uhr|uur))`,
  String.raw`(?<day>\d\d?)[日일] ?\((?<weekday>[月火水木金土日월화수목금토일])\)`,
].map((pattern) => new RegExp(pattern, 'y'));
const MAX_WEEKDAY_GAP = 15;
const MAX_DAY_COUNT = 27;
const MAX_DATE_DISTANCE = 400;

/** The dates without a month. Each is the next such day after the preceding one of `dates`, if its weekday agrees. */
export function findDayNumbers(
  source: SourceText,
  numberOffsets: number[],
  weekdayWords: Word[],
  dates: ResolvedDate[],
): ResolvedDate[] {
  const findWeekday = createOverlapFinder(weekdayWords);
  const offsets = numberOffsets.filter((offset) =>
    findWeekday(offset - MAX_WEEKDAY_GAP, offset + MAX_WEEKDAY_GAP),
  );
  return listMatchesAt(source, DAY_WITH_WEEKDAY, excludeOffsets(offsets, dates)).flatMap((match) => {
    const { prefix = '', weekday = '', day } = match.groups ?? {};
    const [previous, weekdays] = [findSpanBefore(dates, match.index), findWeekdays(getWordKey(weekday))];
    if (!previous || !weekdays || match.index - previous.end > MAX_DATE_DISTANCE) return [];
    const date = [previous.date, addDays(previous.date, MAX_DAY_COUNT)]
      .map((nearbyDate) =>
        formatDate(getYear(nearbyDate), { month: Number(nearbyDate.slice(5, 7)), day: Number(day) }),
      )
      .find(
        (candidate) => candidate && candidate >= previous.date && matchesWeekday(candidate, { weekdays }),
      );
    return date
      ? { ...createSpan(source, match.index - prefix.length, prefix.length + match[0].length), date }
      : [];
  });
}
