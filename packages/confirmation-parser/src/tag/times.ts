import type { IsoTime } from '@business-travel/domain/time';
import { union } from 'es-toolkit';
import { isMajorAirport } from '../places/airports';
import { getDurationMin } from '../resolve/durations';
import { getCell } from '../text/cells';
import {
  createSpan,
  getLine,
  getText,
  getTextBefore,
  listMatchesAt,
  matchAt,
  matchesAt,
  type SourceText,
} from '../text/source-text';
import {
  containsOffset,
  excludeOffsets,
  findSpanBefore,
  overlapsAny,
  removeOverlaps,
  type Span,
} from '../text/spans';
import {
  AFTERNOON,
  BARE_TIME,
  CLEAR_BARE_TIMES,
  COLON_TIME,
  LETTER_TIME,
  NOON,
  OTHER_TIME_START,
  WORDED_TIMES,
} from './time-patterns';

export interface TimeMention extends Span {
  time: IsoTime;
}

/** After "Park Inn", a house number follows. */
const AIRPORT_CODE_BEFORE = /\b(?:[a-z]{3})?([a-z]{3})(?<![a-z] inn)\)?\s$/;
const YEAR_AND_PREPOSITION = /\d{4},? às? $/;
const MAX_CONTEXT_GAP = 3;
/** Leaves room for "at", or a column with the weekday or the class. */
const MAX_CONTEXT_COLUMN_GAP = 5;

export function formatTime(hour: number, minute: number, meridiem?: 'am' | 'pm'): IsoTime | undefined {
  const afternoonOffset = meridiem === 'pm' ? 12 : 0;
  const hourOfDay = meridiem && hour <= 12 ? (hour % 12) + afternoonOffset : hour;
  if (hourOfDay > 23 || minute > 59) return undefined;
  return `${String(hourOfDay).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

function readMeridiem(marker: string): 'am' | 'pm' | undefined {
  if (marker === '') return undefined;
  return AFTERNOON.test(marker) ? 'pm' : 'am';
}

/** A match without an `hour` group is one of `NOON`. */
function readTime(source: SourceText, match: RegExpExecArray): TimeMention | undefined {
  const { hour = 12, minute = 0, prefix = '', suffix = '' } = match.groups ?? {};
  const marker = prefix + suffix;
  const time = formatTime(Number(hour), Number(minute), readMeridiem(marker));
  const { start, end, line } = createSpan(source, match.index, match[0].length);
  return time === undefined ? undefined : { start: start - prefix.length, end, line, time };
}

function readTimes(source: SourceText, matches: RegExpExecArray[], dates: Span[]): TimeMention[] {
  return matches
    .map((match) => readTime(source, match))
    .filter((time) => time !== undefined)
    .filter((time) => !overlapsAny(dates, time));
}

/** True for a cell of its own in a row that starts with one of `contexts`, as in "Depart  Manchester  1410". */
function isInLabelledRow(source: SourceText, time: Span, contexts: Span[][]): boolean {
  const [cell, line] = [getCell(source, time), getLine(source, time)];
  return (
    cell.start === time.start &&
    cell.end === time.end &&
    contexts.some((spans) => containsOffset(spans, line.start))
  );
}

/** True for a clear spelling, and directly after an airport code or one of `contexts`. */
function hasTimeContext(source: SourceText, time: Span, contexts: Span[][]): boolean {
  const before = getTextBefore(source, time, 9);
  const maxGap = /(?:\t| at )$/.test(before) ? MAX_CONTEXT_COLUMN_GAP : MAX_CONTEXT_GAP;
  return (
    isInLabelledRow(source, time, contexts) ||
    contexts.some((spans) => time.start - (findSpanBefore(spans, time.start)?.end ?? -Infinity) <= maxGap) ||
    CLEAR_BARE_TIMES.some((pattern) => matchAt(source, pattern, time.start)) ||
    isMajorAirport(AIRPORT_CODE_BEFORE.exec(before)?.[1]?.toUpperCase() ?? '')
  );
}

/** One time with a dot in a clear context shows that the text writes all of its times that way. */
function filterByContext(source: SourceText, times: TimeMention[], contexts: Span[][]): TimeMention[] {
  const clearTimes: TimeMention[] = [];
  for (const time of times) {
    if (hasTimeContext(source, time, [...contexts, clearTimes])) clearTimes.push(time);
  }
  const dottedTimes = times.filter((time) => getText(source, time).includes('.'));
  return dottedTimes.some((time) => overlapsAny(clearTimes, time))
    ? union(clearTimes, dottedTimes)
    : clearTimes;
}

/** "3h06" is a duration where a time is written "05h50", or where it equals the difference of the next two times. */
function removeDurations(source: SourceText, times: TimeMention[]): TimeMention[] {
  const hasLeadingZero = times.some(({ start }) => /^0[1-9]/.test(source.text.slice(start, start + 2)));
  return times.filter((mention, index) => {
    if (/^\d\d/.test(getText(source, mention))) return true;
    const [start, end] = times.slice(index + 1, index + 3);
    return (
      !hasLeadingZero &&
      !(start && end && getDurationMin(start.time, end.time) === getDurationMin('00:00', mention.time))
    );
  });
}

/** An ambiguous spelling counts unless it occurs like a duration: without a date, and at most once for two colon times. */
export function findTimeMentions(
  source: SourceText,
  numberOffsets: number[],
  dates: Span[],
  labels: Span[][],
): TimeMention[] {
  const offsets = excludeOffsets(numberOffsets, dates);
  const colonTimes = readTimes(source, listMatchesAt(source, [COLON_TIME], offsets), dates);
  const otherOffsets = excludeOffsets(offsets, colonTimes).filter((offset) =>
    matchesAt(source, OTHER_TIME_START, offset),
  );
  const noonMatches = /noon|midday/.test(source.text) ? [...source.text.matchAll(NOON)] : [];
  const [wordedTimes = [], letterTimes = [], bareTimes = []] = [WORDED_TIMES, [LETTER_TIME], [BARE_TIME]].map(
    (patterns) => readTimes(source, listMatchesAt(source, patterns, otherOffsets), dates),
  );
  const ambiguousSpellings = [
    removeDurations(source, letterTimes),
    filterByContext(source, bareTimes, [dates, ...labels]),
  ];
  return removeOverlaps([
    ...colonTimes,
    ...readTimes(source, noonMatches, dates),
    ...wordedTimes,
    ...ambiguousSpellings.flatMap((times) =>
      2 * times.length > colonTimes.length
        ? times
        : times.filter((time) => YEAR_AND_PREPOSITION.test(getTextBefore(source, time, 8))),
    ),
  ]);
}
