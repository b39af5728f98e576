import { isSuperseded } from '../classify/booking-status';
import { isInNotice } from '../classify/notices';
import { getDatePart } from '../parsed-segment';
import type { TaggedText } from '../tag/tag-text';
import { listSpansIn, overlapsAny, sortSpans } from '../text/spans';
import { PERIOD_SCORES, type Period } from './periods';

const SCORES = { dateOfIssue: -1.5, superseded: -4, notice: -2 };
/** A further booking is stated about as clearly as the best one. */
const MAX_SCORE_DEFICIT = 0.5;

function scoreContext(tagged: TaggedText, period: Period): number {
  return (
    (period.anchor.date <= tagged.referenceDate ? SCORES.dateOfIssue : 0) +
    (isSuperseded(tagged, period.anchor) ? SCORES.superseded : 0) +
    (listSpansIn(tagged.dates, period).some((date) => isInNotice(tagged, date)) ? SCORES.notice : 0)
  );
}

/** Two readings of one booking start on the same day or share a part of the text. */
function isSameBooking(first: Period, second: Period): boolean {
  return first.anchor.date === second.anchor.date || overlapsAny([first], second);
}

function overlapsInTime(first: Period, second: Period): boolean {
  const [earlier, later] = first.anchor.date < second.anchor.date ? [first, second] : [second, first];
  return later.anchor.date < (getDatePart(earlier.endLocal) ?? '');
}

/** The best of `candidates`, and those others that have clear labels, or free days and a code of their own. */
export function selectPeriods(
  tagged: TaggedText,
  candidates: Period[],
  hasOwnCode: (period: Period) => boolean,
): Period[] {
  const [best, ...others] = candidates
    .map((period) => ({ period, score: period.score + scoreContext(tagged, period) }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        first.period.end - second.period.end ||
        second.period.start - first.period.start,
    );
  if (!best) return [];
  const periods = [best.period];
  const minLabelledScore = Math.min(best.score, PERIOD_SCORES.labels) - MAX_SCORE_DEFICIT;
  for (const { period, score } of others) {
    if (periods.some((selected) => isSameBooking(selected, period))) continue;
    const isFree =
      period.anchor.date > tagged.referenceDate &&
      !periods.some((selected) => overlapsInTime(selected, period));
    if ((period.isLabelled && score >= minLabelledScore) || (isFree && hasOwnCode(period)))
      periods.push(period);
  }
  return sortSpans(periods);
}
