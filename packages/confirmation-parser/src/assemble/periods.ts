import { countDaysBetween } from '@business-travel/domain/time';
import { sortBy, uniqBy } from 'es-toolkit';
import { joinLocal } from '../parsed-segment';
import { filterKeywords, type Role } from '../tag/keywords';
import {
  findSpanAfter,
  findSpanBefore,
  getDistance,
  joinSpans,
  listSpansBetween,
  listSpansNear,
  type Span,
} from '../tag/spans';
import type { DateTag, TaggedText, TimeTag } from '../tag/tag-text';

/** The dates of a stay or rental. */
export interface Period extends Span {
  anchor: DateTag;
  startLocal: string | undefined;
  endLocal: string | undefined;
}

const MAX_LABEL_DISTANCE = 200;
const MAX_CAPTION_GAP = 30;
const MAX_SECTION_LENGTH = 700;
const MAX_TIME_DISTANCE = 70;
export const MAX_PERIOD_DAYS = 120;

function listDatesAfter(tagged: TaggedText, label: Span): DateTag[] {
  return listSpansBetween(tagged.dates, label.end, label.end + MAX_LABEL_DISTANCE).filter(
    ({ role }) => role !== 'unrelated',
  );
}

function listTimes(tagged: TaggedText, start: number, end: number): TimeTag[] {
  return listSpansBetween(tagged.times, start, end).filter(({ role }) => role !== 'unrelated');
}

/** Each label precedes its date, or both do as the headings of a table, or each follows it as a caption. */
function findDates(tagged: TaggedText, startLabel: Span, endLabel: Span): (DateTag | undefined)[] {
  const captionedDates = [startLabel, endLabel].map((label) => {
    const date = findSpanBefore(tagged.dates, label.start);
    return date && label.start - date.end <= (date.role ? 0 : MAX_CAPTION_GAP) ? date : undefined;
  });
  const hasDateAfterEnd =
    listSpansBetween(tagged.dates, endLabel.end, endLabel.end + MAX_CAPTION_GAP).length > 0;
  if (captionedDates.every(Boolean) && captionedDates[0] !== captionedDates[1] && !hasDateAfterEnd)
    return captionedDates;
  const [startDate] = listDatesAfter(tagged, startLabel);
  return [
    startDate,
    listDatesAfter(tagged, endLabel).find(({ start }) => start > (startDate?.start ?? Infinity)),
  ];
}

function readPeriod(tagged: TaggedText, startLabel: Span, endLabel: Span): Period | undefined {
  const [startDate, endDate] = findDates(tagged, startLabel, endLabel);
  if (!startDate || !endDate) return undefined;
  const dayCount = countDaysBetween(startDate.date, endDate.date);
  if (dayCount < 0 || dayCount > MAX_PERIOD_DAYS) return undefined;

  const timesEnd = Math.min(
    Math.max(endDate.end, endLabel.end) + MAX_TIME_DISTANCE,
    findSpanAfter(tagged.dates, endDate.end)?.start ?? Infinity,
  );
  const laterTimes = listTimes(tagged, endLabel.end, timesEnd);
  const isTable = endLabel.start < startDate.start;
  const [firstTime] = isTable ? laterTimes : listTimes(tagged, startLabel.end, endLabel.start);
  // A form can list both dates first, and then both times with labels of their own.
  const startTime = firstTime ?? (laterTimes[0]?.role === 'pickUp' ? laterTimes[0] : undefined);
  const endTime = laterTimes.find(
    (time) => time !== startTime && (!isTable || time.start > endDate.start || laterTimes.length === 2),
  );
  // "07:00 - 11:00" is a window, and its end is the deadline.
  const windowEnd = laterTimes.find(
    ({ start }) => endTime && /^ ?[-–] ?$/.test(tagged.text.slice(endTime.end, start)),
  );
  return {
    ...joinSpans([startLabel, startDate, endLabel, endDate, endTime ?? endDate]),
    anchor: startDate,
    startLocal: joinLocal(startDate.date, startTime?.time),
    endLocal: joinLocal(endDate.date, (windowEnd ?? endTime)?.time),
  };
}

/** The periods that a label of `startRole` and the next label of `endRole` introduce, each once. */
export function findLabelledPeriods(tagged: TaggedText, startRole: Role, endRole: Role): Period[] {
  const endLabels = filterKeywords(tagged.keywords, endRole).filter(
    (label) =>
      listDatesAfter(tagged, label).length > 0 ||
      listSpansNear(tagged.dates, label, 2 * MAX_CAPTION_GAP).length > 0,
  );
  const candidates = filterKeywords(tagged.keywords, startRole).flatMap((startLabel) => {
    const endLabel = findSpanAfter(endLabels, startLabel.end);
    const period =
      endLabel &&
      endLabel.start - startLabel.end <= MAX_SECTION_LENGTH &&
      readPeriod(tagged, startLabel, endLabel);
    if (!period) return [];
    const hasOtherLabel = (period.anchor.role ?? startRole) !== startRole;
    if (hasOtherLabel && period.anchor.start < endLabel.start) return [];
    return {
      period,
      distance: getDistance(startLabel, period.anchor),
      detail: -`${period.startLocal}${period.endLocal}`.length,
    };
  });
  const periods = sortBy(candidates, ['detail', 'distance']).map(({ period }) => period);
  return sortBy(
    uniqBy(periods, ({ anchor }) => anchor.date),
    ['start'],
  );
}
