import { once, uniq } from 'es-toolkit';
import { matchesAt, type SourceText } from '../text/source-text';
import { LETTER } from '../text/words';
import { listMonthKeys } from './calendar-names';
import {
  MONTH_NAME_PATTERNS,
  MONTH_NUMBER_PATTERNS,
  ORDINAL,
  UNTIL,
  YEAR_FIRST_PATTERNS,
} from './date-patterns';

const YEAR_START = /\d{4}/y;
/** "12.04", "4月" or the range "12-15.04". */
const MONTH_NUMBER_START = /\d\d?(?: ?[-/.月월]|\D{1,10}\d\d?[./])/y;
const DAY_FIRST_PATTERNS = [...MONTH_NUMBER_PATTERNS, ...MONTH_NAME_PATTERNS];

/** Matches the first digit of each number that a date pattern can start at, or that follows the name of a month. */
const getCandidatePattern = once(() => {
  const prefixes = uniq(listMonthKeys().flatMap((key) => /^[a-z]{3}/.exec(key) ?? []));
  // The keys have no accents, so any word that starts with other letters than ASCII counts.
  const monthStart = String.raw`(?:${prefixes.sort().join('|')}|[a-z]{0,2}[ß-\u0652])`;
  const firstDigit = String.raw`\d(?<!\d[:.]?\d)(?!\d?:\d)`;
  const isYear = String.raw`(?=\d{3}(?:[-/.]| ?[年년]))`;
  const precedesMonth = String.raw`(?=\d?(?: ?[-/.月월]|${ORDINAL}(?:${UNTIL}|(?:[\s/-]?| de | of )${monthStart})))`;
  const followsMonth = String.raw`(?!\d\d)(?<=(?=${monthStart})(?<![${LETTER}])[${LETTER}]{3,12}\.?[\s/-]?\d)`;
  return new RegExp(`${firstDigit}(?:${isYear}|${precedesMonth}|${followsMonth})`, 'g');
});

/** The offsets of the numbers that can be the first of a date. The others are tried against no date pattern. */
export function listCandidateOffsets({ text }: SourceText): number[] {
  const pattern = getCandidatePattern();
  const offsets: number[] = [];
  while (pattern.test(text)) offsets.push(pattern.lastIndex - 1);
  return offsets;
}

/** The date patterns that can match at the number at `offset`. */
export function selectDatePatterns(source: SourceText, offset: number): RegExp[] {
  if (matchesAt(source, YEAR_START, offset)) return YEAR_FIRST_PATTERNS;
  return matchesAt(source, MONTH_NUMBER_START, offset) ? DAY_FIRST_PATTERNS : MONTH_NAME_PATTERNS;
}
