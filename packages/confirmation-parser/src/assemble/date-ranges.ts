import { joinLocal } from '../parsed-segment';
import type { DateTag, TaggedText, TimeTag } from '../tag/tag-text';
import { getTextBetween } from '../text/source-text';
import { joinSpans, listSpansBetween } from '../text/spans';
import { isValidPeriod, PERIOD_SCORES, type Period } from './periods';

/** A dash, or up to three short words such as "bis zum". */
const RANGE_GAP = /^(?:[z)]| \([^()]{1,10}\))?[\s,]*(?:[-–—~〜→]|(?:[\p{L}/.']{1,8}\s?){0,3})\s*$/u;
const MAX_RANGE_GAP_LENGTH = 24;
const MAX_TIME_GAP_LENGTH = 10;
const MAX_PAIR_GAP_LENGTH = 200;
/** These words are too common to be keywords, so they count only as a whole label. */
const END_LABEL =
  /(?:[\n\t]| - )(?:to|out|(?:trip )?ends?|until|bis|ende|au|fin|hasta|al|fine|até|tot|till|do|по)(?: date)? ?:?\s?$/;
const MAX_LABELLED_GAP_LENGTH = 80;

function isRangeGap(gap: string): boolean {
  if (gap.length <= MAX_RANGE_GAP_LENGTH && RANGE_GAP.test(gap)) return true;
  return gap.length <= MAX_LABELLED_GAP_LENGTH && END_LABEL.test(gap);
}

/** The time that follows `date`, with at most a short word such as "at" between them. */
function findTimeAfter(tagged: TaggedText, date: DateTag): TimeTag | undefined {
  return listSpansBetween(tagged.times, date.end, date.end + MAX_TIME_GAP_LENGTH)[0];
}

/** The periods from each of `dates` to the next, if `isValidGap` accepts the text between the two. */
function listPeriods(
  tagged: TaggedText,
  dates: DateTag[],
  score: number,
  isValidGap: (gap: string) => boolean,
): Period[] {
  return dates.flatMap((start, index) => {
    const end = dates[index + 1];
    if (!end || !isValidPeriod(start, end)) return [];
    const [startTime, endTime] = [findTimeAfter(tagged, start), findTimeAfter(tagged, end)];
    if (!isValidGap(getTextBetween(tagged, startTime ?? start, end))) return [];
    return {
      ...joinSpans(start, endTime ?? end),
      anchor: start,
      startLocal: joinLocal(start.date, startTime?.time),
      endLocal: joinLocal(end.date, endTime?.time),
      isLabelled: false,
      score,
    };
  });
}

/** The pairs of `dates` that read as "from one to the other", each with an optional time. */
export function findDateRanges(tagged: TaggedText, dates: DateTag[]): Period[] {
  return listPeriods(tagged, dates, PERIOD_SCORES.range, isRangeGap);
}

/** The pairs of `dates` that stand near each other and both have a time. */
export function findTimedDatePairs(tagged: TaggedText, dates: DateTag[]): Period[] {
  const timedDates = dates.filter((date) => findTimeAfter(tagged, date));
  return listPeriods(
    tagged,
    timedDates,
    PERIOD_SCORES.datePair,
    ({ length }) => length <= MAX_PAIR_GAP_LENGTH,
  );
}
