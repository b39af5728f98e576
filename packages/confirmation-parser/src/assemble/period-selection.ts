import { isSuperseded } from '../classify/booking-status';
import { getDatePart } from '../parsed-segment';
import { filterKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { getCell } from '../text/cells';
import { getText } from '../text/source-text';
import { listSpansIn, overlapsAny, sortSpans, type Span } from '../text/spans';
import { PERIOD_SCORES, type Period } from './periods';

const SCORES = { dateOfIssue: -1.5, superseded: -4, notice: -2 };
/** A further booking is stated about as clearly as the best one. */
const MAX_SCORE_DEFICIT = 0.5;

/** Offers, deadlines and closures have ranges of dates too. */
function isInNotice(tagged: TaggedText, date: Span): boolean {
  const cell = getCell(tagged, date);
  return (
    getText(tagged, cell).includes('%') ||
    filterKeywords(listSpansIn(tagged.keywords, cell), 'unrelated', 'terms', 'advertisement').length > 0
  );
}

function scoreContext(tagged: TaggedText, period: Period): number {
  return (
    (period.anchor.date <= tagged.referenceDate ? SCORES.dateOfIssue : 0) +
    (isSuperseded(tagged, period.anchor) ? SCORES.superseded : 0) +
    (listSpansIn(tagged.dates, period).some((date) => isInNotice(tagged, date)) ? SCORES.notice : 0)
  );
}

function overlapsInTime(first: Period, second: Period): boolean {
  const [earlier, later] = first.anchor.date < second.anchor.date ? [first, second] : [second, first];
  return (
    later.anchor.date === earlier.anchor.date || later.anchor.date < (getDatePart(earlier.endLocal) ?? '')
  );
}

/** The best of `candidates`, and the others that it leaves time for and that have labels or a code of their own. */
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
  for (const { period, score } of others) {
    if (periods.some((selected) => overlapsInTime(selected, period) || overlapsAny([selected], period)))
      continue;
    if (
      (period.isLabelled && score >= Math.min(best.score, PERIOD_SCORES.labels) - MAX_SCORE_DEFICIT) ||
      (period.anchor.date > tagged.referenceDate && hasOwnCode(period))
    )
      periods.push(period);
  }
  return sortSpans(periods);
}
