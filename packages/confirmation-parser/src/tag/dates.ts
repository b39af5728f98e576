import { findMonth, findWeekdays } from './calendar-names';
import { createSpan, overlapsAny, removeOverlaps, type SourceText, type Span } from './spans';
import { LETTER, type Word } from './words';

export interface DateParts {
  year?: number;
  month: number;
  day: number;
  /** The days that the stated weekday can mean. */
  weekdays?: number[];
}

export interface DateMention extends Span, DateParts {
  /** True for "03/04/2027", where `day` and `month` can be the other way round. */
  isOrderAmbiguous: boolean;
}

const ORDINAL = String.raw`(?:st|nd|rd|th|er|o|\.)?`;
const DAY = String.raw`(?<day>\d\d?)${ORDINAL}`;
const MONTH = String.raw`(?<monthName>[${LETTER}]{3,12})(?![${LETTER}])\.?`;
const ENGLISH_WEEKDAY = '(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?';
const NOT_A_TIME = String.raw`(?![\d:]|[.h]\d\d)`;
const LONG_YEAR = String.raw`(?:[,،]?[ \t/-]?|,\n| del? )(?<year>(?:19|20)\d\d)(?!\d|:\d)`;
const SHORT_YEAR = String.raw`(?:[/-]?| '| (?=\d\d(?:[\t\n,)]|$| [-/\d(]| at )))(?<shortYear>\d\d)${NOT_A_TIME}`;
/** A calendar tile has its day, month and year on separate lines. */
const STACKED_DATE_END = String.raw`(?:\s(?<year>20\d\d))?(?=\n|$)`;
const UNTIL = '(?: ?[-–—~〜] ?| (?:to|bis|bis zum|au|al|a|tot|t/m|till|do|по|إلى) )';
const LAST_DAY = String.raw`(?:${UNTIL}(?<lastDay>\d\d?)${NOT_A_TIME}${ORDINAL})?`;

/** Each pattern is tried where a number starts. */
const NUMBER_FIRST_PATTERNS = [
  String.raw`(?<year>(?:19|20)\d\d)(?:[-/]|\. ?)(?<month>\d\d?)(?:[-/]|\. ?)(?<day>\d\d?)(?!\d)\.?`,
  String.raw`(?:(?<year>\d{4}) ?[年년] ?)?(?<month>\d\d?) ?[月월] ?(?<day>\d\d?) ?[日일号](?:${UNTIL}(?<lastDay>\d\d?)[日일])?`,
  String.raw`(?<day>\d\d?)(?<separator>[-/]|\. ?)(?<month>\d\d?)\k<separator>(?:(?<year>(?:19|20)\d\d)|(?<! )(?<shortYear>\d\d))(?![\d:]|\k<separator>\d\d(?![./]))`,
  String.raw`(?<day>\d\d?)\.(?<month>\d\d?)\.(?!\d)`,
  String.raw`(?<month>\d\d?)/(?<day>\d\d?)(?= ?\([月火水木金土日월화수목금토일]\))`,
  String.raw`(?<day>\d\d)(?<separator>/)(?<month>\d\d)(?![\d/])`,
  String.raw`(?<=\b${ENGLISH_WEEKDAY}\.?,? )(?<day>\d\d?)(?<separator>/)(?<month>\d\d?)(?![\d/])`,
  String.raw`(?<day>\d\d)\.(?<month>\d\d)(?=\s\d\d:\d\d)`,
  String.raw`(?<day>\d\d?)(?! [-–—])\.?${UNTIL}(?<lastDay>\d\d?)[./](?<month>\d\d?)[./](?<year>20\d\d)(?!\d)`,
  String.raw`(?<=\n)${DAY}\n${MONTH}${STACKED_DATE_END}`,
  String.raw`${DAY}${LAST_DAY}(?:[ \t/-]?| de | of )${MONTH}(?:${LONG_YEAR}|${SHORT_YEAR})?`,
].map((pattern) => new RegExp(String.raw`(?<!\d[:.,]|(?<![\d/]{5})\d/)${pattern}`, 'iy'));
const SHORT_NUMBER = /^\d{1,4}$/;
const ENGLISH_MONTH = /^(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/;
const MONTH_FIRST_PATTERNS = [
  String.raw`${MONTH}[ \t-]?(?<day>\d\d?)${NOT_A_TIME}(?:st|nd|rd|th)?${LAST_DAY}(?:${LONG_YEAR})?`,
  String.raw`(?<=\n)${MONTH}\n${DAY}${STACKED_DATE_END}`,
].map((pattern) => new RegExp(pattern, 'iy'));

const WEEKDAY_BEFORE = new RegExp(
  String.raw`(?<![${LETTER}])([${LETTER}]{2,})(?:-feira)?[.,،]{0,2}\s?(?:den |the |le )?$`,
  'i',
);
const WEEKDAY_AFTER = /^ ?\((\p{L}+)\.?\)|^ ?(\p{L}요일|\p{L}曜日|(?:星期|周)\p{L})/u;
const MAX_WEEKDAY_LENGTH = 20;
/** Polish and Czech month abbreviations that are far more often airports. */
const AIRPORT_CODES = new Set(['GRU', 'LED', 'LIS']);

function includeWeekday({ text, lines }: SourceText, mention: DateMention): DateMention {
  const after = WEEKDAY_AFTER.exec(text.slice(mention.end, mention.end + MAX_WEEKDAY_LENGTH));
  const weekdaysAfter = after && findWeekdays(after[1] ?? after[2] ?? '');
  if (weekdaysAfter) return { ...mention, weekdays: weekdaysAfter, end: mention.end + after[0].length };
  const searchStart = Math.max(lines[mention.line]?.start ?? 0, mention.start - MAX_WEEKDAY_LENGTH);
  const before = WEEKDAY_BEFORE.exec(text.slice(searchStart, mention.start));
  // In lower case, "do" is Polish for "until" more often than Dutch for Thursday.
  const weekdays = before && before[1] !== 'do' && findWeekdays(before[1] ?? '');
  return weekdays ? { ...mention, weekdays, start: mention.start - before[0].length } : mention;
}

function readMentions(source: SourceText, pattern: RegExp, start: number): DateMention[] {
  pattern.lastIndex = start;
  const match = pattern.exec(source.casedText);
  if (!match?.groups) return [];
  const { year, shortYear, month, monthName, day, lastDay, separator } = match.groups;
  const monthNumber = monthName ? findMonth(monthName) : Number(month);
  if (!monthNumber || Number(day) > 31 || (!year && AIRPORT_CODES.has(monthName ?? ''))) return [];
  const fullYear = year ?? (shortYear && `20${shortYear}`);
  const mention = {
    ...createSpan(source, start, match[0].length),
    year: fullYear ? Number(fullYear) : undefined,
    month: monthNumber,
    day: Number(day),
    isOrderAmbiguous: separator === '/' || separator === '-',
  };
  if (!lastDay) return [includeWeekday(source, mention)];
  // "AY 16 - 20 March" is a flight and a date, not a range.
  if (
    Number(lastDay) <= mention.day ||
    /\b(?!DU|OD)[A-Z\d]{2} ?$/.test(source.casedText.slice(Math.max(start - 4, 0), start))
  )
    return [];
  const middle = start + match[0].indexOf(lastDay, day?.length);
  return [
    { ...mention, end: middle },
    { ...mention, start: middle, day: Number(lastDay) },
  ];
}

/** A range such as "12–15 March" gives two mentions. */
export function findDateMentions(source: SourceText, words: Word[]): DateMention[] {
  const numberFirst = removeOverlaps(
    words
      .filter(({ key }) => SHORT_NUMBER.test(key))
      .flatMap(({ start }) =>
        NUMBER_FIRST_PATTERNS.flatMap((pattern) => readMentions(source, pattern, start)),
      ),
  );
  // "mar. 13 avril" is a French Tuesday, whereas "Terminal 2 Mar 13, 2027" is in March.
  const monthFirst = words
    .filter(({ key }) => ENGLISH_MONTH.test(key))
    .flatMap(({ start }) => MONTH_FIRST_PATTERNS.flatMap((pattern) => readMentions(source, pattern, start)))
    .filter((mention) => mention.year !== undefined || !overlapsAny(numberFirst, mention));
  return removeOverlaps([
    ...monthFirst,
    ...numberFirst.filter((mention) => !overlapsAny(monthFirst, mention)),
  ]);
}
