import { uniqBy } from 'es-toolkit';
import { getDatePart, getTimePart } from '../parsed-segment';
import { countKeywordsNear, hasKeyword, listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { excludeSpans, listSpansBetween, overlapsAny, type Span } from '../text/spans';
import { findDateRanges } from './date-ranges';
import { findCountedNights, findListedNights } from './night-periods';
import { findLabelledPeriods, type Period } from './periods';

/** Journeys use these labels too, in the opposite order. */
const AMBIGUOUS_LABEL_PAIRS = [
  ['checkIn', 'departure'],
  ['arrival', 'departure'],
  ['arrival', 'checkOut'],
] as const;
const LODGING_TOPICS = ['hotel', 'lodging', 'hotelName', 'nameIntro', 'nights', 'nightsOf'] as const;
const MAX_TOPIC_DISTANCE = 500;
const MAX_CODE_DISTANCE = 40;

function isStay({ anchor, endLocal }: Period, transport: Span[]): boolean {
  return (
    !overlapsAny(transport, anchor) && (endLocal === undefined || anchor.date < (getDatePart(endLocal) ?? ''))
  );
}

function isAboutLodging(tagged: TaggedText, period: Period, transport: Span[]): boolean {
  const topicCount =
    countKeywordsNear(tagged, period, MAX_TOPIC_DISTANCE, ...LODGING_TOPICS) -
    countKeywordsNear(tagged, period, MAX_TOPIC_DISTANCE, 'otherTopic');
  const minTopicCount = transport.length > 0 && !hasOwnCode(tagged, period) ? 2 : 1;
  return topicCount >= minTopicCount && !overlapsAny(transport, period);
}

/** The stays of the first of `readings` that has any. */
function selectStays(tagged: TaggedText, readings: Period[][], transport: Span[]): Period[] | undefined {
  return readings
    .map((periods) =>
      periods.filter(
        (period) =>
          isStay(period, transport) && !hasEventHours(period) && isAboutLodging(tagged, period, transport),
      ),
    )
    .find((periods) => periods.length > 0);
}

/** A conference in a hotel starts in the morning and ends later in the day. A stay does the opposite. */
function hasEventHours({ startLocal, endLocal }: Period): boolean {
  const [startTime, endTime] = [getTimePart(startLocal), getTimePart(endLocal)];
  return startTime !== undefined && endTime !== undefined && startTime < endTime;
}

/** A further range of dates is a rate period or a notice, unless a code of its own follows it. */
function hasOwnCode(tagged: TaggedText, range: Period): boolean {
  return listSpansBetween(listKeywords(tagged, 'code'), range.end, range.end + MAX_CODE_DISTANCE).length > 0;
}

function listUnlabelledReadings(tagged: TaggedText, transport: Span[]): Period[][] {
  const dates = excludeSpans(tagged.dates, transport).filter(({ role }) => role !== 'unrelated');
  const ranges = findDateRanges(tagged, dates);
  if (transport.length > 0) return [ranges, findCountedNights(tagged, dates)];
  const checkIn = dates.find(({ role }) => role === 'checkIn');
  const openEnded = checkIn
    ? [{ ...checkIn, anchor: checkIn, startLocal: checkIn.date, endLocal: undefined }]
    : [];
  return [
    ranges.filter((range, index) => index === 0 || hasOwnCode(tagged, range)),
    findCountedNights(tagged, dates),
    openEnded,
  ];
}

/** Tries the ways to state a stay from the most explicit to the least. `transport` holds dates that are taken. */
export function findStayPeriods(
  tagged: TaggedText,
  transport: Span[],
): { periods: Period[]; isExplicit: boolean } {
  const checkIns = findLabelledPeriods(tagged, 'checkIn', 'checkOut').filter((period) =>
    isStay(period, transport),
  );
  if (checkIns.length > 0 || !hasKeyword(tagged, ...LODGING_TOPICS))
    return { periods: checkIns, isExplicit: true };
  const labelledReadings = AMBIGUOUS_LABEL_PAIRS.map(([start, end]) =>
    findLabelledPeriods(tagged, start, end),
  );
  const labelled = selectStays(tagged, [...labelledReadings, findListedNights(tagged)], transport);
  if (labelled) return { periods: labelled, isExplicit: true };
  const unlabelled = selectStays(tagged, listUnlabelledReadings(tagged, transport), transport) ?? [];
  return { periods: uniqBy(unlabelled, ({ anchor }) => anchor.date), isExplicit: false };
}
