import { deburr, memoize, range } from 'es-toolkit';
import { getTextBetween, matchesAt, type SourceText } from './source-text';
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

const LETTER_CHARACTER = new RegExp(`[${LETTER}]`);
const ACCENTED_LETTER = /[\u064b-\u0652ß-ɏёйأإآ]/;
const ACCENTED_LETTERS = new RegExp(ACCENTED_LETTER, 'g');
const NUMBER_START = /(?<!\d[:.])(?!\d{5})/y;
const CHARACTER_TYPES = { separator: 0, letter: 1, digit: 2, cjk: 3 };
const FIRST_KANA_CODE = 0x3041;
const MAX_WORD_GAP = 3;

const removeAccent = memoize((letter: string) => deburr(letter).normalize('NFD').replace(/\p{M}/gu, ''));

/** `word` must be in lower case. */
export function getWordKey(word: string): string {
  return ACCENTED_LETTER.test(word) ? word.replace(ACCENTED_LETTERS, removeAccent) : word;
}

function classifyCharacter(character: string): number {
  if (LETTER_CHARACTER.test(character)) return CHARACTER_TYPES.letter;
  if (CJK_CHARACTER.test(character)) return CHARACTER_TYPES.cjk;
  return /\d/.test(character) ? CHARACTER_TYPES.digit : CHARACTER_TYPES.separator;
}

const TYPES_BY_CHARACTER_CODE = Uint8Array.from(range(2 ** 16), (code) =>
  classifyCharacter(String.fromCharCode(code)),
);

/** `start` if no word starts there. Spaces do not delimit CJK keywords, so each of those characters is a word. */
function findWordEnd(text: string, start: number): number {
  const type = TYPES_BY_CHARACTER_CODE[text.charCodeAt(start)];
  if (type === CHARACTER_TYPES.separator) return start;

  let end = start + 1;
  if (type === CHARACTER_TYPES.cjk) return end;
  while (end < text.length && TYPES_BY_CHARACTER_CODE[text.charCodeAt(end)] === type) end += 1;
  return end;
}

/** The words of `source`, or of some of its `parts`. */
export function splitWords(
  { text }: SourceText,
  parts: Span[] = [{ start: 0, end: text.length, line: 0 }],
): Word[] {
  const words: Word[] = [];
  for (const part of parts) {
    let { start, line } = part;
    while (start < part.end) {
      const end = findWordEnd(text, start);
      if (end > start) words.push({ start, end, line, key: getWordKey(text.slice(start, end)) });
      else if (text[start] === '\n') line += 1;
      start = Math.max(end, start + 1);
    }
  }
  return words;
}

/** Where a time or a day can start: at a number of up to four digits that does not continue another one. */
export function listNumberOffsets(source: SourceText, words: Word[]): number[] {
  const offsets: number[] = [];
  for (const word of words) {
    if (isNumber(word) && matchesAt(source, NUMBER_START, word.start)) offsets.push(word.start);
  }
  return offsets;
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
