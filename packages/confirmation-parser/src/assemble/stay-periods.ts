import { addDays } from '@business-travel/domain/time';
import { minBy, uniqBy } from 'es-toolkit';
import { getDatePart } from '../parsed-segment';
import { filterKeywords } from '../tag/keywords';
import {
  getDistance,
  joinSpans,
  listSpansBetween,
  listSpansNear,
  overlapsAny,
  type Span,
} from '../tag/spans';
import type { DateTag, TaggedText } from '../tag/tag-text';
import { findDateRanges } from './date-ranges';
import { findLabelledPeriods, type Period } from './periods';

/** Journeys use these labels too, in the opposite order. */
const AMBIGUOUS_LABEL_PAIRS = [
  ['checkIn', 'departure'],
  ['arrival', 'departure'],
  ['arrival', 'checkOut'],
] as const;
const LODGING_TOPICS = ['hotel', 'lodging', 'hotelName', 'nameIntro', 'nights'] as const;
const MAX_TOPIC_DISTANCE = 500;
const MAX_NIGHTS_DISTANCE = 250;

/** A date and "3 nights" or "Nights: 3". */
function findCountedStays(tagged: TaggedText, dates: DateTag[]): Period[] {
  return filterKeywords(tagged.keywords, 'nights').flatMap((label) => {
    const [, count] =
      /(?<![\d.,:])(\d\d?) ?$/.exec(tagged.text.slice(Math.max(label.start - 5, 0), label.start)) ??
      /^[\s:)\]】]{1,3}(\d\d?)(?![\d.,:/])/.exec(tagged.text.slice(label.end, label.end + 7)) ??
      [];
    const nearbyDates = listSpansNear(dates, label, MAX_NIGHTS_DISTANCE);
    const start =
      nearbyDates.find(({ role }) => role === 'checkIn' || role === 'arrival') ??
      nearbyDates.findLast((date) => date.start < label.start) ??
      minBy(nearbyDates, (date) => getDistance(date, label));
    if (!count || !start) return [];
    return {
      ...joinSpans([start, label]),
      anchor: start,
      startLocal: start.date,
      endLocal: addDays(start.date, Number(count)),
    };
  });
}

/** Tries the ways to state a stay from the most explicit to the least. `transport` holds dates that are taken. */
export function findStayPeriods(
  tagged: TaggedText,
  transport: Span[],
): { periods: Period[]; isExplicit: boolean } {
  function isStay({ anchor, endLocal }: Period): boolean {
    return (
      !overlapsAny(transport, anchor) &&
      (endLocal === undefined || anchor.date < (getDatePart(endLocal) ?? ''))
    );
  }
  function isAboutLodging({ start, end }: Period): boolean {
    const keywords = listSpansBetween(tagged.keywords, start - MAX_TOPIC_DISTANCE, end + MAX_TOPIC_DISTANCE);
    const topicCount =
      filterKeywords(keywords, ...LODGING_TOPICS).length - filterKeywords(keywords, 'otherTopic').length;
    return transport.length > 0
      ? topicCount >= 2 && !overlapsAny(transport, { start, end, line: 0 })
      : topicCount >= 1;
  }

  const explicitPeriods = [
    findLabelledPeriods(tagged, 'checkIn', 'checkOut'),
    ...AMBIGUOUS_LABEL_PAIRS.map(([start, end]) =>
      findLabelledPeriods(tagged, start, end).filter(isAboutLodging),
    ),
  ]
    .map((reading) => reading.filter(isStay))
    .find((reading) => reading.length > 0);
  if (explicitPeriods) return { periods: explicitPeriods, isExplicit: true };
  const dates = tagged.dates.filter((date) => date.role !== 'unrelated' && !overlapsAny(transport, date));
  const checkIns = transport.length > 0 ? [] : dates.filter(({ role }) => role === 'checkIn');
  const readings = [
    findDateRanges(tagged, dates).slice(0, transport.length > 0 ? undefined : 1),
    findCountedStays(tagged, dates),
    checkIns
      .slice(0, 1)
      .map((date) => ({ ...date, anchor: date, startLocal: date.date, endLocal: undefined })),
  ];
  const periods = readings
    .map((reading) => reading.filter(isStay).filter(isAboutLodging))
    .find((reading) => reading.length > 0);
  return { periods: uniqBy(periods ?? [], ({ anchor }) => anchor.date), isExplicit: false };
}
