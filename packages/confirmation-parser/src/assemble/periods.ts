import { countDaysBetween } from '@business-travel/domain/time';
import { flatMap, inRange } from 'es-toolkit';
import { joinLocal } from '../parsed-segment';
import type { Role } from '../tag/keyword-kinds';
import { listKeywords } from '../tag/keywords';
import type { DateTag, TaggedText, TimeTag } from '../tag/tag-text';
import { getCell } from '../text/cells';
import {
  excludeSpans,
  findSpanAfter,
  findSpanBefore,
  getDistance,
  isNearAny,
  joinSpans,
  listSpansBetween,
  overlapsAny,
  type Span,
} from '../text/spans';
import { findPeriodTimes, type PeriodEnd } from './period-times';

/** The dates of a stay or rental. */
export interface Period extends Span {
  anchor: DateTag;
  startLocal: string | undefined;
  endLocal: string | undefined;
  isLabelled: boolean;
  /** True for a stay with its number of nights beside it. */
  statesNights?: boolean;
  /** How clearly the text states it. */
  score: number;
}

/** By the way in which the text states a period. */
export const PERIOD_SCORES = {
  labels: 4,
  listedNights: 3,
  heading: 2,
  range: 1.5,
  countedNights: 1,
  datePair: 1,
};
/** Of several mentions of one period, the one with times is the best. */
const TIME_SCORE = 0.1;
const DISTANCE_PER_POINT = 40;
const MAX_LABEL_DISTANCE = 200;
const MAX_HEADING_DISTANCE = 300;
const MAX_COLUMN_HEADING_GAP = 2;
const MAX_CAPTION_GAP = 30;
const MAX_SECTION_LENGTH = 700;
const MAX_PERIOD_DAYS = 120;

export function isValidPeriod(start: DateTag, end: DateTag): boolean {
  return inRange(countDaysBetween(start.date, end.date), MAX_PERIOD_DAYS + 1);
}

function listDatesAfter(tagged: TaggedText, label: Span): DateTag[] {
  return listSpansBetween(tagged.dates, label.end, label.end + MAX_LABEL_DISTANCE).filter(
    ({ role }) => role !== 'unrelated',
  );
}

/** Each label precedes its date, or both do as the headings of a table, or each follows it as a caption. */
function findDates(tagged: TaggedText, startLabel: Span, endLabel: Span): (DateTag | undefined)[] {
  const hasLaterDate = listDatesAfter(tagged, endLabel).length > 0;
  const captionedDates = [startLabel, endLabel].map((label) => {
    const date = findSpanBefore(tagged.dates, label.start);
    return date && label.start - date.end <= (date.role && hasLaterDate ? 0 : MAX_CAPTION_GAP)
      ? date
      : undefined;
  });
  const hasDateAfterEnd =
    listSpansBetween(tagged.dates, endLabel.end, endLabel.end + MAX_CAPTION_GAP).length > 0;
  if (
    captionedDates.every(Boolean) &&
    captionedDates[0]?.date !== captionedDates[1]?.date &&
    !hasDateAfterEnd
  )
    return captionedDates;
  const [startDate] = listDatesAfter(tagged, startLabel);
  return [
    startDate,
    listDatesAfter(tagged, endLabel).find(({ start }) => start > (startDate?.start ?? Infinity)),
  ];
}

/** A label can occur in a sentence or a menu, and have nothing to do with the next date. */
function scoreEnd(tagged: TaggedText, { role, label, date }: PeriodEnd, time: TimeTag | undefined): number {
  const distanceScore = -getDistance(label, date) / DISTANCE_PER_POINT;
  const isValue =
    date.role === role && (date.line === label.line || getCell(tagged, date).start === date.start);
  return (isValue ? 0 : distanceScore) + (time ? TIME_SCORE : 0);
}

function readPeriod(tagged: TaggedText, start: PeriodEnd, end: PeriodEnd): Period | undefined {
  const hasOtherLabel =
    (start.date.role ?? start.role) !== start.role &&
    (start.date.start < end.label.start || start.date.role !== end.role);
  if (hasOtherLabel || !isValidPeriod(start.date, end.date)) return undefined;
  const [startTime, endTime] = findPeriodTimes(tagged, start, end);
  return {
    anchor: start.date,
    startLocal: joinLocal(start.date.date, startTime?.time),
    endLocal: joinLocal(end.date.date, endTime?.time),
    isLabelled: true,
    score: PERIOD_SCORES.labels + scoreEnd(tagged, start, startTime) + scoreEnd(tagged, end, endTime),
    ...joinSpans(start.label, start.date, end.label, end.date, endTime ?? end.date),
  };
}

/** The periods that a label of `startRole` and the next label of `endRole` introduce, both outside `transport`. */
export function findLabelledPeriods(
  tagged: TaggedText,
  startRole: Role,
  endRole: Role,
  transport: Span[] = [],
): Period[] {
  const startLabels = excludeSpans(listKeywords(tagged, startRole), transport);
  if (startLabels.length === 0) return [];
  const endLabels = listKeywords(tagged, endRole).filter(
    (label) =>
      listDatesAfter(tagged, label).length > 0 || isNearAny(tagged.dates, label, MAX_CAPTION_GAP + 1),
  );
  return flatMap(startLabels, (startLabel) => {
    const endLabel = findSpanAfter(endLabels, startLabel.end);
    if (!endLabel || endLabel.start - startLabel.end > MAX_SECTION_LENGTH || overlapsAny(transport, endLabel))
      return [];
    const [startDate, endDate] = findDates(tagged, startLabel, endLabel);
    if (!startDate || !endDate) return [];
    const period = readPeriod(
      tagged,
      { role: startRole, label: startLabel, date: startDate },
      { role: endRole, label: endLabel, date: endDate },
    );
    return period ? [period] : [];
  });
}

/** A start label without a date takes that of `heading`, which can also head a flight before it. */
function findHeadedStart(tagged: TaggedText, role: Role, heading: DateTag, endLabel: Span): PeriodEnd {
  const { start, end, line } =
    listSpansBetween(listKeywords(tagged, role), heading.end, endLabel.start).at(-1) ?? heading;
  const date = { ...heading, start, end, line };
  return { role, label: date, date };
}

/** An itinerary lists each booking under the day on which it starts, and gives only its end a date. */
export function findHeadedPeriods(tagged: TaggedText, startRole: Role, endRole: Role): Period[] {
  return flatMap(tagged.dates, (endDate, index) => {
    const heading = tagged.dates[index - 1];
    const endLabel = endDate.role === endRole && findSpanBefore(listKeywords(tagged, endRole), endDate.start);
    if (!endLabel || !heading || heading.role) return [];
    const start = findHeadedStart(tagged, startRole, heading, endLabel);
    // Two adjacent labels head a table, in which the first date is the start.
    const isTable =
      start.label.start > heading.start && endLabel.start - start.label.end <= MAX_COLUMN_HEADING_GAP;
    if (isTable || getDistance(start.label, endLabel) > MAX_HEADING_DISTANCE) return [];
    const period = readPeriod(tagged, start, { role: endRole, label: endLabel, date: endDate });
    return period ? [{ ...period, score: PERIOD_SCORES.heading }] : [];
  });
}
