import { flatMap } from 'es-toolkit';
import {
  createSpan,
  getText,
  getTextBefore,
  listMatchesAt,
  matchAt,
  type SourceText,
} from '../text/source-text';
import { excludeSpans, overlapsAny, removeOverlaps, type Span } from '../text/spans';
import { getWordKey, LETTER } from '../text/words';
import { findMonth, findWeekdays } from './calendar-names';
import { listCandidateOffsets, selectDatePatterns } from './date-candidates';
import { MONTH_FIRST_PATTERNS, WORD_BEFORE_NUMBER } from './date-patterns';

export interface DateParts {
  year?: number;
  month: number;
  day: number;
  /** The days that the stated weekday can mean. */
  weekdays?: number[];
}

export interface DateMention extends Span, DateParts {
  /** The separator of a date such as "03/04/2027", whose `day` and `month` can be the other way round. */
  separator: string | undefined;
}

const WEEKDAY_BEFORE = new RegExp(
  String.raw`(?<=(?<![${LETTER}])(?!(?:den|the|le) )(([${LETTER}]{2,12})(?:-feira)?[.,،]{0,2}[ \t]?(?:den |the |le )?))`,
  'y',
);
const WEEKDAY_AFTER = / ?\((\p{L}{1,12})\.?\)| ?(\p{L}요일|\p{L}曜日|(?:星期|周)\p{L})/uy;
const BARE_TIME_AFTER = /,?[ \t][0-2]\d[0-5]\d(?!\S)/y;
const BARE_TIME_AT_END = /,?[ \t]\d\d[0-5]\d$/;
const YEAR_IN_NEXT_CELL = /(?<=^[^\t]*)\t\d{4}$/;
const ENGLISH_MONTH = /^(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/;
/** Polish and Czech month abbreviations that are airport codes more often, unless the date has a year or weekday. */
const AIRPORT_CODES = new Set(['dub', 'gru', 'led', 'lis']);

/** "AY 16 - 20 March" and "Day 2 - 20 March" have one date, and no range. */
const NUMBER_PREFIX = /\b(?:(?!du|od|de|of|on|am|el|il|em)[a-z][a-z\d]|day|tag|jour|giorno|dag) ?$/;

function includeWeekday(source: SourceText, mention: DateMention): DateMention {
  const after = matchAt(source, WEEKDAY_AFTER, mention.end);
  const weekdaysAfter = after && findWeekdays(getWordKey(after[1] ?? after[2] ?? ''));
  if (weekdaysAfter) return { ...mention, weekdays: weekdaysAfter, end: mention.end + after[0].length };
  const [, prefix = '', name] = matchAt(source, WEEKDAY_BEFORE, mention.start) ?? [];
  // Without punctuation, "do" is Polish for "until" more often than German for Thursday.
  const isPreposition = prefix === 'do ' && !/(?:[-–:]\s|\n)do $/.test(getTextBefore(source, mention, 5));
  const weekdays = name && !isPreposition && findWeekdays(getWordKey(name));
  return weekdays ? { ...mention, weekdays, start: mention.start - prefix.length } : mention;
}

function readMentions(source: SourceText, match: RegExpExecArray): DateMention[] {
  const {
    year,
    shortYear,
    month,
    monthName,
    day = '',
    lastDay,
    separator,
    needsWeekday,
  } = match.groups ?? {};
  const monthNumber = monthName ? findMonth(getWordKey(monthName)) : Number(month);
  if (!monthNumber || Number(day) > 31) return [];
  const isAmbiguous = needsWeekday !== undefined || (!year && AIRPORT_CODES.has(monthName ?? ''));
  const fullYear = year ?? (shortYear && `20${shortYear}`);
  const { start, end, line } = createSpan(source, match.index, match[0].length);
  const mention: DateMention = {
    start,
    end,
    line,
    year: fullYear ? Number(fullYear) : undefined,
    month: monthNumber,
    day: Number(day),
    weekdays: undefined,
    separator: separator?.trim(),
  };
  if (!lastDay) {
    const fullMention = includeWeekday(source, mention);
    return isAmbiguous && !fullMention.weekdays ? [] : [fullMention];
  }
  if (
    isAmbiguous ||
    Number(lastDay) <= mention.day ||
    NUMBER_PREFIX.test(getTextBefore(source, mention, ' giorno '.length))
  )
    return [];
  const middle = start + match[0].indexOf(lastDay, day.length);
  return [
    { ...mention, end: middle },
    { ...mention, start: middle, day: Number(lastDay) },
  ];
}

/** The offsets of the month names that a number follows. */
function listMonthOffsets(source: SourceText, numberOffsets: number[]): number[] {
  return listMatchesAt(source, [WORD_BEFORE_NUMBER], numberOffsets)
    .filter(([, word = '']) => findMonth(getWordKey(word)))
    .map(({ 1: word = '', 2: gap = '', index }) => index - gap.length - word.length);
}

function findNumberFirstMentions(source: SourceText, numberOffsets: number[]): DateMention[] {
  const mentions: DateMention[] = [];
  for (const offset of numberOffsets) {
    if (offset < (mentions.at(-1)?.end ?? 0)) continue;
    const matches = listMatchesAt(source, selectDatePatterns(source, offset), [offset]);
    mentions.push(...removeOverlaps(flatMap(matches, (match) => readMentions(source, match))));
  }
  return removeOverlaps(mentions);
}

function hasTravelYear({ year }: DateParts, currentYear: number): boolean {
  return year !== undefined && Math.abs(year - currentYear) <= 1;
}

/**
 * A distant year in the next cell is a house number or an amount. Where a text writes "14 Jun 0830", the 2035 of
 * "16 Jun 2035" is a time too.
 */
function removeFalseYears(source: SourceText, mentions: DateMention[], currentYear: number): DateMention[] {
  const hasBareTimes = mentions.some(
    ({ year, end }) => year === undefined && matchAt(source, BARE_TIME_AFTER, end),
  );
  return mentions.map((mention) => {
    if (hasTravelYear(mention, currentYear)) return mention;
    const text = getText(source, mention);
    const [suffix] =
      YEAR_IN_NEXT_CELL.exec(text) ?? (hasBareTimes ? BARE_TIME_AT_END.exec(text) : null) ?? [];
    return suffix ? { ...mention, year: undefined, end: mention.end - suffix.length } : mention;
  });
}

/** A range such as "12–15 March" gives two mentions. */
export function findDateMentions(source: SourceText, currentYear: number): DateMention[] {
  const numberOffsets = listCandidateOffsets(source);
  const numberFirst = findNumberFirstMentions(source, numberOffsets);
  const travelDates = numberFirst.filter((mention) => hasTravelYear(mention, currentYear));
  const monthFirst = listMatchesAt(source, MONTH_FIRST_PATTERNS, listMonthOffsets(source, numberOffsets))
    .filter((match) => match.groups?.year ?? ENGLISH_MONTH.test(match[0]))
    .flatMap((match) => readMentions(source, match))
    // "mar. 13 avril" is a French Tuesday, whereas "Terminal 2 Mar 13, 2027" is in March.
    .filter((mention) => mention.year !== undefined || !overlapsAny(numberFirst, mention))
    // In "25 Feb 27 2035", 27 is the year and 2035 a time.
    .filter((mention) => hasTravelYear(mention, currentYear) || !overlapsAny(travelDates, mention));
  const mentions = removeOverlaps([...monthFirst, ...excludeSpans(numberFirst, monthFirst)]);
  return removeFalseYears(source, mentions, currentYear);
}
