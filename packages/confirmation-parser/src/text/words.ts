import { deburr, memoize } from 'es-toolkit';
import { getTextBetween, type SourceText } from './source-text';
import type { Span } from './spans';

/** A run of letters or a run of digits. */
export interface Word extends Span {
  /** Lower case, without accents. */
  key: string;
}

/** Kana, Han and Hangul, for use in a character class. */
const CJK = String.raw`\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7af`;
export const CJK_CHARACTER = new RegExp(`[${CJK}]`);
/** Lower-case Latin, Cyrillic and Arabic letters, for use in a character class. */
export const LETTER = String.raw`a-zß-öø-ɏа-ӿ\u0621-\u0652`;

/** Spaces do not delimit CJK keywords, so each of those characters counts as a word. */
const WORD = new RegExp(String.raw`[${LETTER}]+|\d+|[${CJK}]`, 'g');
const ACCENTED_LETTER = /[\u064b-\u0652ß-ɏёйأإآ]/;
const ACCENTED_LETTERS = new RegExp(ACCENTED_LETTER, 'g');
const FIRST_KANA_CODE = 0x3041;
const MAX_WORD_GAP = 3;

const removeAccent = memoize((letter: string) => deburr(letter).normalize('NFD').replace(/\p{M}/gu, ''));

/** `word` must be in lower case. */
export function getWordKey(word: string): string {
  return ACCENTED_LETTER.test(word) ? word.replace(ACCENTED_LETTERS, removeAccent) : word;
}

/** The words of `source`, or of some of its `parts`. */
export function splitWords(
  { text, lines }: SourceText,
  parts: Span[] = [{ start: 0, end: text.length, line: 0 }],
): Word[] {
  const words: Word[] = [];
  for (const part of parts) {
    let { start: end, line } = part;
    for (const word of text.slice(part.start, part.end).match(WORD) ?? []) {
      const start = text.indexOf(word, end);
      end = start + word.length;
      while ((lines[line]?.end ?? Infinity) < start) line += 1;
      words.push({ start, end, line, key: getWordKey(word) });
    }
  }
  return words;
}

/** Where a date or time can start: at a number of up to four digits that does not continue another one. */
export function listNumberOffsets({ text }: SourceText): number[] {
  return Array.from(text.matchAll(/\d(?<!\d[:.]?\d)\d{0,3}(?!\d)/g), ({ index }) => index);
}

export function isNumber({ key }: Word): boolean {
  return key.charCodeAt(0) <= '9'.charCodeAt(0);
}

/** Every other script that has words precedes the kana in Unicode. */
export function isCjk({ key }: Word): boolean {
  return key.charCodeAt(0) >= FIRST_KANA_CODE;
}

/** True if only a space or light punctuation separates the two spans. */
export function isAdjacent(source: SourceText, first: Span, second: Span): boolean {
  const gap = second.start - first.end;
  return gap >= 0 && gap <= MAX_WORD_GAP && !/[\t\n:,]/.test(getTextBetween(source, first, second));
}
