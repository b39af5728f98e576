import { addDays, countDaysBetween } from '@business-travel/domain/time';
import { minBy, takeWhile } from 'es-toolkit';
import { listKeywords } from '../tag/keywords';
import type { DateTag, TaggedText } from '../tag/tag-text';
import { getTextBefore, getTextBetween } from '../text/source-text';
import {
  findSpanBefore,
  getDistance,
  joinSpans,
  listSpansBetween,
  listSpansNear,
  type Span,
} from '../text/spans';
import { listNightCounts } from './night-counts';
import { PERIOD_SCORES, type Period } from './periods';

const MAX_COUNT_DISTANCE = 250;
const MAX_LIST_LENGTH = 100;
const MAX_LIST_GAP = 6;
/** "The night of 7 to 8 June" is one night, whereas "7 and 8 June" are two. */
const LIST_SEPARATOR = /[,&]|\b(?:and|und|et|y|e|en|och|i)\b| и /;

function createPeriod(
  span: Span,
  anchor: DateTag,
  nightCount: number,
  kind: 'countedNights' | 'listedNights',
): Period {
  return {
    ...span,
    anchor,
    startLocal: anchor.date,
    endLocal: addDays(anchor.date, nightCount),
    isLabelled: kind === 'listedNights',
    score: PERIOD_SCORES[kind],
  };
}

/** A date and a count of nights. */
export function findCountedNights(tagged: TaggedText, dates: DateTag[], transport: Span[]): Period[] {
  return listNightCounts(tagged).flatMap(({ label, count }) => {
    const nearbyDates = listSpansNear(dates, label, MAX_COUNT_DISTANCE);
    const start =
      nearbyDates.find(({ role }) => role === 'checkIn' || role === 'arrival') ??
      nearbyDates.find(({ line }) => line === label.line) ??
      nearbyDates.findLast((date) => date.start < label.start) ??
      minBy(nearbyDates, (date) => getDistance(date, label));
    if (!start) return [];
    const followsFirstDay =
      !start.role && findSpanBefore(nearbyDates, start.start)?.date === addDays(start.date, -count);
    const isEnd =
      followsFirstDay ||
      start.role === 'checkOut' ||
      start.role === 'departure' ||
      /\bout[ :-]+$/.test(getTextBefore(tagged, start, 6));
    const anchor = isEnd ? { ...start, date: addDays(start.date, -count) } : start;
    // The heading of a day applies to the journey below it and to the stay after that.
    if (listSpansBetween(transport, start.end, label.start).length > 0)
      return createPeriod(label, { ...label, date: anchor.date, role: undefined }, count, 'countedNights');
    return createPeriod(joinSpans(start, label), anchor, count, 'countedNights');
  });
}

/** "The night of 7 June" or "the nights of 7 and 8 June". */
export function findListedNights(tagged: TaggedText): Period[] {
  return listKeywords(tagged, 'nightsOf').flatMap((label) => {
    const nights = takeWhile(
      listSpansBetween(tagged.dates, label.end, label.end + MAX_LIST_LENGTH),
      (date, index, dates) => {
        const previous = dates[index - 1];
        if (!previous) return date.start - label.end <= MAX_LIST_GAP;
        const gap = getTextBetween(tagged, { ...previous, end: previous.end - MAX_LIST_GAP }, date);
        return countDaysBetween(previous.date, date.date) === 1 && LIST_SEPARATOR.test(gap);
      },
    );
    const [first] = nights;
    return first ? createPeriod(joinSpans(label, ...nights), first, nights.length, 'listedNights') : [];
  });
}
