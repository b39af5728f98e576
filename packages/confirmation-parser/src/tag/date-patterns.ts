import { LETTER } from '../text/words';

export const ORDINAL = String.raw`(?:st|nd|rd|th|er|o|°|:[ae]|\.)?`;
const DAY = String.raw`(?<day>\d\d?)${ORDINAL}`;
const MONTH = String.raw`(?<monthName>[${LETTER}]{3,12})(?![${LETTER}])\.?`;
const YEAR = String.raw`(?<year>(?:19|20)\d\d)`;
const NOT_A_TIME = String.raw`(?!\d|[.:h]\d\d| ?[ap]m\b)`;
/** In "11JUL 2015 0600", as tickets print it, 2015 is a time. */
const NOT_A_TICKET_TIME = String.raw`(?!(?<=\d[a-z]{3})(?:\t| \d{4}\s\d{4}\b))`;
const LONG_YEAR = String.raw`${NOT_A_TICKET_TIME}(?:[,،]?[ \t/-]?|,\n| del? )${YEAR}(?!\d|:\d)`;
export const UNTIL =
  '(?: ?[-–—~〜&] ?| (?:to|bis|bis zum|au|al|a|tot|t/m|till|do|по|إلى|and|und|et|y|e|en|och|i|и) )';
const SHORT_YEAR = String.raw`(?:[/-]?| ?['’]|,? (?=\d\d(?:[\t\n,)]|$| [-/\d(]| (?:at|à|um) |${UNTIL})))(?<shortYear>\d\d)(?![a-z]{3})${NOT_A_TIME}`;
/** After a letter, "IN15MAR" has a date, whereas "HK7MAR", "T1 mar 26" and "+1 BRE" do not. */
const NOT_IN_A_CODE = String.raw`(?<!\+)(?!(?<=[a-z])(?!\d\d[a-z]))`;
/** A calendar tile has its day, month and year on separate lines. */
const STACKED_DATE_END = String.raw`(?:\s${YEAR}| ?['’](?<shortYear>\d\d))?(?=\n|$)`;
/** An international train ticket has a date and a time on either side of the route: "17.11 07.34". */
const DOTTED_PAIR = String.raw`[0-3]\d\.(?:0[1-9]|1[0-2])[ \t]\d\d\.\d\d`;
const ROUTE = String.raw`[^\d\n]{5,80}`;
const WEEKDAY =
  '(?:[a-z]{3,8}(?:day|tag|dag|d[iì])|mittwoch|dimanche|domenica|domingo|s[aá]ba[dt]o|lunes|martes|miércoles|jueves|viernes)';
const LAST_DAY = String.raw`(?:${UNTIL}(?:${WEEKDAY},? )?(?<lastDay>\d\d?)${NOT_A_TIME}${ORDINAL})?`;

/**
 * The pattern is tried where a number starts. With `separator`, day and month can be in either order. A match with
 * `needsWeekday` is a date only beside the name of a weekday.
 */
function createNumberFirstPattern(source: string): RegExp {
  return new RegExp(String.raw`(?<!(?<![\d/]{5})\d/)${source}`, 'y');
}

const CJK_DATE = String.raw`(?:${YEAR} ?[年년] ?)?(?<month>\d\d?) ?[月월] ?(?<day>\d\d?) ?[日일号](?:${UNTIL}(?<lastDay>\d\d?)[日일])?`;

export const YEAR_FIRST_PATTERNS = [
  String.raw`${YEAR}(?:[-/]|\. ?)(?<month>\d\d?)(?:[-/]|\. ?)(?<day>\d\d?)(?!\d)\.?`,
  String.raw`${YEAR}[-/]${MONTH}[-/](?<day>\d\d?)(?!\d)`,
  CJK_DATE,
].map(createNumberFirstPattern);

export const MONTH_NUMBER_PATTERNS = [
  CJK_DATE,
  String.raw`(?:(?<shortYear>\d\d)[./])?(?<month>\d\d?)[./-](?<day>\d\d?)\.?(?= ?(?:\([月火水木金土日월화수목금토일]\)|\(?(?:周|星期)))`,
  String.raw`(?<day>\d\d?)(?<separator>[-/]|\. ?| / )(?<month>\d\d?)\k<separator>(?:${YEAR}|(?<! )(?<shortYear>\d\d))(?!:?\d|\k<separator>\d\d(?![./-]))`,
  String.raw`(?<!\d,)(?<day>\d\d?)\.(?<month>\d\d?)(?:\.(?!\d)|(?<=\d\d\.\d\d)(?=\s\d\d:\d\d))`,
  String.raw`(?:(?=${DOTTED_PAIR}${ROUTE}${DOTTED_PAIR})|(?=${DOTTED_PAIR})(?<=${DOTTED_PAIR}${ROUTE}))(?<day>\d\d)\.(?<month>\d\d)`,
  String.raw`(?<day>\d\d?)\. (?<month>\d\d?)\.(?=${UNTIL}\d)`,
  String.raw`(?<day>\d\d)(?<separator>/)(?<month>\d\d)(?![\d/])`,
  String.raw`(?<needsWeekday>(?<=[${LETTER}][.,]{0,2} )(?<day>\d\d?)(?<separator>[/-])(?<month>\d\d?))(?![\d/-]|:\d)`,
  String.raw`(?<day>\d\d?)(?! [-–—])\.?${UNTIL}(?<lastDay>\d\d?)[./](?<month>\d\d?)(?:[./]${YEAR}|(?<=\.\d\d?)\.)(?!\d)`,
].map(createNumberFirstPattern);

export const MONTH_NAME_PATTERNS = [
  String.raw`(?<=\n)${DAY}\n${MONTH}${STACKED_DATE_END}`,
  String.raw`${NOT_IN_A_CODE}${DAY}${LAST_DAY}(?:[ \t/-]?| de | of )${MONTH}(?!\d[a-z])(?:${LONG_YEAR}|${SHORT_YEAR})?`,
].map(createNumberFirstPattern);

/** Tried where a number starts, it captures the word before it and the gap after that word. */
export const WORD_BEFORE_NUMBER = new RegExp(
  String.raw`(?<=(?<![${LETTER}])([${LETTER}]{3,12})(\.?[\s/-]?))`,
  'y',
);

/** Each pattern is tried where the name of a month starts. */
export const MONTH_FIRST_PATTERNS = [
  String.raw`${MONTH}[ \t/-]?(?<day>\d\d?)${NOT_A_TIME}(?:st|nd|rd|th)?(?![a-z])${LAST_DAY}(?:${LONG_YEAR})?`,
  String.raw`(?<=\n)${MONTH}\n${DAY}${STACKED_DATE_END}`,
].map((pattern) => new RegExp(pattern, 'y'));
