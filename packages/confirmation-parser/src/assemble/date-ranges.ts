import { countDaysBetween } from '@business-travel/domain/time';
import { joinLocal } from '../parsed-segment';
import { joinSpans, listSpansBetween } from '../tag/spans';
import type { DateTag, TaggedText } from '../tag/tag-text';
import { MAX_PERIOD_DAYS, type Period } from './periods';

/** A dash, or up to three short words such as "bis zum". */
const RANGE_GAP = /^[Z)]?[\s,]*(?:[-–—~〜→]|(?:[\p{L}/.']{1,8}\s?){0,3})\s*$/u;
const MAX_RANGE_GAP_LENGTH = 24;
const MAX_TIME_GAP_LENGTH = 8;
/** These words are too common to be keywords, so they count only as a whole label. */
const END_LABEL =
  /[\n\t](?:to|out|end|until|bis|ende|au|fin|hasta|al|fine|até|tot|till|do|по)(?: date)? ?:\s?$/i;
const MAX_LABELLED_GAP_LENGTH = 80;

function isRangeGap(gap: string): boolean {
  if (gap.length <= MAX_RANGE_GAP_LENGTH && RANGE_GAP.test(gap)) return true;
  return gap.length <= MAX_LABELLED_GAP_LENGTH && END_LABEL.test(gap);
}

/** The pairs of `dates` that read as "from one to the other", each with an optional time. */
export function findDateRanges(tagged: TaggedText, dates: DateTag[]): Period[] {
  return dates.flatMap((start, index) => {
    const end = dates[index + 1];
    if (!end || end.date < start.date || countDaysBetween(start.date, end.date) > MAX_PERIOD_DAYS) return [];
    const [startTime, endTime] = [start, end].map(
      (date) => listSpansBetween(tagged.times, date.end, date.end + MAX_TIME_GAP_LENGTH)[0],
    );
    if (!isRangeGap(tagged.text.slice((startTime ?? start).end, end.start))) return [];
    return {
      ...joinSpans([start, end]),
      anchor: start,
      startLocal: joinLocal(start.date, startTime?.time),
      endLocal: joinLocal(end.date, endTime?.time),
    };
  });
}
