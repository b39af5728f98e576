import { countDaysBetween } from '@business-travel/domain/time';
import { getDatePart, getTimePart } from '../parsed-segment';
import { countKeywordsNear, hasKeyword, hasKind, listKeywords } from '../tag/keywords';
import type { DateTag, TaggedText } from '../tag/tag-text';
import { getLine, getTextBefore } from '../text/source-text';
import {
  containsOffset,
  excludeSpans,
  isNearAny,
  listSpansBetween,
  listSpansIn,
  overlapsAny,
  type Span,
} from '../text/spans';
import { findDateRanges } from './date-ranges';
import { listNightCounts, type NightCount } from './night-counts';
import { findCountedNights, findListedNights } from './night-periods';
import { selectPeriods } from './period-selection';
import { findHeadedPeriods, findLabelledPeriods, PERIOD_SCORES, type Period } from './periods';
import { MAX_NAME_LENGTH } from './proper-names';

/** Journeys use these labels too, in the opposite order. */
const AMBIGUOUS_LABEL_PAIRS = [
  ['checkIn', 'departure'],
  ['arrival', 'departure'],
  ['arrival', 'checkOut'],
] as const;
const LODGING_TOPICS = ['hotel', 'lodging', 'hotelName', 'nameIntro', 'nights', 'nightsOf'] as const;
const NIGHT_COUNT_SCORES = { adjacent: 2.5, elsewhere: 2 };
const MAX_NIGHT_COUNT_DISTANCE = 60;
const MAX_USUAL_NIGHT_COUNT = 45;
const LATEST_CHECK_OUT = '12:00';
const IN_AND_OUT = /\bin:?[ \t].*\sout\b/s;
const COMBINED_LABEL = /\bin ?\/ ?out:?\s$/;
const MAX_TOPIC_DISTANCE = 500;
const MAX_CODE_DISTANCES = { range: 40, stay: 250 };

function countNights({ anchor, endLocal }: Period): number | undefined {
  const endDate = getDatePart(endLocal);
  return endDate === undefined ? undefined : countDaysBetween(anchor.date, endDate);
}

/** The number of nights that the text states confirms a period of that length. */
function applyNightCounts(period: Period, nightCounts: NightCount[]): Period {
  const nightCount = countNights(period);
  const labels = nightCounts.filter(({ count }) => count === nightCount).map(({ label }) => label);
  if (labels.length === 0) return period;
  const statesNights = isNearAny(labels, period, MAX_NIGHT_COUNT_DISTANCE);
  const score = period.score + (statesNights ? NIGHT_COUNT_SCORES.adjacent : NIGHT_COUNT_SCORES.elsewhere);
  return { ...period, statesNights, score };
}

/** A long range without labels or nights is the validity of a rate, or a closure. */
function isSeason(period: Period): boolean {
  return !period.isLabelled && !period.statesNights && (countNights(period) ?? 0) > MAX_USUAL_NIGHT_COUNT;
}

/** A conference in a hotel starts in the morning and ends later in the day. A stay does the opposite. */
function hasEventHours({ startLocal, endLocal }: Period): boolean {
  const [startTime, endTime] = [getTimePart(startLocal), getTimePart(endLocal)];
  return (
    startTime !== undefined && endTime !== undefined && startTime < endTime && endTime > LATEST_CHECK_OUT
  );
}

/** True if the label of a code follows `period`, or stands above it beside the property. */
function hasNearbyCodeLabel({ keywords, lines }: TaggedText, period: Period): boolean {
  const maxDistance =
    period.isLabelled || period.statesNights ? MAX_CODE_DISTANCES.stay : MAX_CODE_DISTANCES.range;
  const following = listSpansBetween(keywords, period.end, period.end + maxDistance);
  const start = Math.max(lines[period.line - 2]?.start ?? 0, period.start - MAX_NAME_LENGTH);
  const preceding = listSpansBetween(keywords, start, period.start);
  return (
    following.some((keyword) => hasKind(keyword, 'code', 'supplierCode')) ||
    (preceding.some((keyword) => hasKind(keyword, 'lodging')) &&
      preceding.some(
        (keyword) =>
          keyword.line === period.line - 1 && hasKind(keyword, 'code', 'supplierCode', 'otherCode'),
      ))
  );
}

function isAboutLodging(tagged: TaggedText, period: Period, transport: Span[]): boolean {
  const topicCount =
    countKeywordsNear(tagged, period, MAX_TOPIC_DISTANCE, ...LODGING_TOPICS) -
    countKeywordsNear(tagged, period, MAX_TOPIC_DISTANCE, 'otherTopic');
  const hasHotelLabel =
    period.isLabelled && isNearAny(listKeywords(tagged, 'hotelName'), period, MAX_TOPIC_DISTANCE);
  const minTopicCount = transport.length > 0 && !hasHotelLabel && !hasNearbyCodeLabel(tagged, period) ? 2 : 1;
  return topicCount >= minTopicCount;
}

/** A check-in without a check-out. That of an event or at a terminal starts no stay. */
function findOpenEndedPeriods(tagged: TaggedText, dates: DateTag[]): Period[] {
  const anchor = dates.find(({ role }) => role === 'checkIn');
  if (!anchor || hasKeyword(tagged, 'otherTopic', 'terminal')) return [];
  return [
    { ...anchor, anchor, startLocal: anchor.date, endLocal: undefined, isLabelled: false, score: -Infinity },
  ];
}

/** "In" and "Out" are too common to be keywords. */
function applyShortLabels(tagged: TaggedText, range: Period): Period {
  const isLabelled =
    IN_AND_OUT.test(tagged.text.slice(range.start - ' in: '.length, range.end)) ||
    COMBINED_LABEL.test(getTextBefore(tagged, range, 12));
  return isLabelled ? { ...range, isLabelled: true, score: PERIOD_SCORES.labels } : range;
}

/** The "Departure" after a check-in and a check-out date is that of the next journey. */
function enclosesStay({ dates }: TaggedText, period: Period): boolean {
  const roles = listSpansIn(dates, period).map(({ role }) => role);
  return roles.includes('checkIn') && roles.includes('checkOut');
}

/** The first line of an itinerary has the dates of the whole trip, unless it names a property. */
function isTripDate(tagged: TaggedText, date: DateTag): boolean {
  return date.line === 0 && !overlapsAny(listKeywords(tagged, 'lodging'), getLine(tagged, date));
}

/** The ways to state a stay that other products use too. */
function listAmbiguousPeriods(tagged: TaggedText, transport: Span[]): Period[] {
  const dates = excludeSpans(tagged.dates, transport).filter(
    (date) => date.role !== 'unrelated' && !(transport.length > 1 && isTripDate(tagged, date)),
  );
  return [
    ...AMBIGUOUS_LABEL_PAIRS.flatMap(([start, end]) =>
      findLabelledPeriods(tagged, start, end, transport),
    ).filter((period) => !enclosesStay(tagged, period)),
    ...findHeadedPeriods(tagged, 'checkIn', 'checkOut'),
    ...findListedNights(tagged),
    ...findDateRanges(tagged, dates).map((range) => applyShortLabels(tagged, range)),
    ...findCountedNights(tagged, dates, transport),
    ...(transport.length === 0 ? findOpenEndedPeriods(tagged, dates) : []),
  ].filter(
    (period) =>
      !overlapsAny(transport, period) && !hasEventHours(period) && isAboutLodging(tagged, period, transport),
  );
}

/** `transport` holds dates that are taken. */
export function findStayPeriods(tagged: TaggedText, transport: Span[]): Period[] {
  const mentionsLodging = hasKeyword(tagged, ...LODGING_TOPICS);
  const checkIns = findLabelledPeriods(tagged, 'checkIn', 'checkOut').filter(
    (period) =>
      (mentionsLodging || !hasEventHours(period)) &&
      (period.anchor.role === 'checkIn' || !overlapsAny(transport, period)),
  );
  const others = mentionsLodging ? listAmbiguousPeriods(tagged, transport) : [];
  const nightCounts = listNightCounts(tagged);
  const candidates = [...checkIns, ...others]
    .filter((period) => !overlapsAny(transport, period.anchor) && countNights(period) !== 0)
    .map((period) => applyNightCounts(period, nightCounts))
    .filter((period) => !isSeason(period));
  // A further range of dates is a rate period or a notice, unless it has a code or a row of its own.
  return selectPeriods(
    tagged,
    candidates,
    (period) =>
      hasNearbyCodeLabel(tagged, period) ||
      containsOffset(listKeywords(tagged, 'hotelName'), getLine(tagged, period).start),
  );
}
