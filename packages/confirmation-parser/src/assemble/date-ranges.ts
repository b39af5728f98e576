import { joinLocal } from '../parsed-segment';
import type { DateTag, TaggedText } from '../tag/tag-text';
import { joinSpans, listSpansBetween } from '../text/spans';
import { isValidPeriod, type Period } from './periods';

/** A dash, or up to three short words such as "bis zum". */
const RANGE_GAP = /^(?:[z)]| \([^()]{1,10}\))?[\s,]*(?:[-–—~〜→]|(?:[\p{L}/.']{1,8}\s?){0,3})\s*$/u;
const MAX_RANGE_GAP_LENGTH = 24;
const MAX_TIME_GAP_LENGTH = 8;
/** These words are too common to be keywords, so they count only as a whole label. */
const END_LABEL =
  /[\n\t](?:to|out|(?:trip )?ends?|until|bis|ende|au|fin|hasta|al|fine|até|tot|till|do|по)(?: date)? ?:?\s?$/;
const MAX_LABELLED_GAP_LENGTH = 80;

function isRangeGap(gap: string): boolean {
  if (gap.length <= MAX_RANGE_GAP_LENGTH && RANGE_GAP.test(gap)) return true;
  return gap.length <= MAX_LABELLED_GAP_LENGTH && END_LABEL.test(gap);
}

/** The pairs of `dates` that read as "from one to the other", each with an optional time. */
export function findDateRanges(tagged: TaggedText, dates: DateTag[]): Period[] {
  return dates.flatMap((start, index) => {
    const end = dates[index + 1];
    if (!end || !isValidPeriod(start, end)) return [];
    const [startTime, endTime] = [start, end].map(
      (date) => listSpansBetween(tagged.times, date.end, date.end + MAX_TIME_GAP_LENGTH)[0],
    );
    if (!isRangeGap(tagged.text.slice((startTime ?? start).end, end.start))) return [];
    return {
      ...joinSpans(start, end),
      anchor: start,
      startLocal: joinLocal(start.date, startTime?.time),
      endLocal: joinLocal(end.date, endTime?.time),
    };
  });
}
