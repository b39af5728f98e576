import { getText, type SourceText } from '../text/source-text';
import { overlapsAny, type Span } from '../text/spans';

/** A mail names its vendor and states its purpose in the subject or first sentences. */
export const OPENING_LENGTH = 600;
const MIN_SENTENCE_LENGTH = 60;
const TEN_WORDS = /^(?:\S+ ){9}/;
/** A code, a time, an airport in parentheses, or the colon before a value. No branch starts with a letter, for speed. */
const POSSIBLE_VALUE =
  /\d(?:(?<=[a-z].)|[a-z]|(?<![\d/+-] ?.)\d{2,}(?![\d/]| \d)|:\d)|\([a-z]{3}[)-]|: ?\S*$/;

/** The opening includes the rest of its last sentence. */
export function getOpeningEnd({ text }: SourceText): number {
  return OPENING_LENGTH + text.slice(OPENING_LENGTH, 2 * OPENING_LENGTH).search(/[。!?\n]|\. |$/) + 1;
}

function isSmallPrint(source: SourceText, cell: Span, dates: Span[]): boolean {
  if (cell.start < OPENING_LENGTH || cell.end - cell.start < MIN_SENTENCE_LENGTH) return false;
  const text = getText(source, cell);
  return TEN_WORDS.test(text) && !POSSIBLE_VALUE.test(text) && !overlapsAny(dates, cell);
}

/** The long sentences that hold no value. They make up most of a mail. */
export function findSmallPrint(source: SourceText, dates: Span[]): Span[] {
  return source.cells.filter((cell) => isSmallPrint(source, cell, dates));
}

export function listPartsBetween(source: SourceText, smallPrint: Span[]): Span[] {
  return [{ end: 0, line: 0 }, ...smallPrint].map(({ end, line }, index) => ({
    start: end,
    end: smallPrint[index]?.start ?? source.text.length,
    line,
  }));
}
