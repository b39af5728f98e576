import { normalizeSearchText } from '@business-travel/domain/text';
import { createSourceText, type SourceText, type Span } from './spans';

export interface Word extends Span {
  /** Lower case, without accents. */
  key: string;
}

export interface Phrase<TValue> extends Span {
  values: TValue[];
}

/** A trie of words. */
export interface PhraseIndex<TValue> {
  values: TValue[];
  children: Map<string, PhraseIndex<TValue>>;
}

/** Kana, Han and Hangul, for use in a character class. */
export const CJK = String.raw`\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7af`;
export const CJK_CHARACTER = new RegExp(`[${CJK}]`);
/** Latin, Cyrillic and Arabic letters, for use in a character class. */
export const LETTER = String.raw`A-Za-zÀ-ÖØ-öø-ɏЀ-ӿ\u0621-\u0652`;

/** Spaces do not delimit CJK keywords, so each of those characters counts as a word. */
const WORD = new RegExp(String.raw`[${LETTER}]+|\d+|[${CJK}]`, 'g');
const ACCENTED_LETTER = /[À-ɏЁЙёй\u0621-\u0652]/;
const MAX_WORD_GAP = 3;

export function normalizeWord(word: string): string {
  return ACCENTED_LETTER.test(word)
    ? normalizeSearchText(word).replace(/[أإآ]/g, 'ا').replace(/\p{M}/gu, '')
    : word.toLowerCase();
}

export function splitWords({ text, lines }: SourceText): Word[] {
  const words: Word[] = [];
  let line = 0;
  for (const { 0: word, index: start } of text.matchAll(WORD)) {
    while ((lines[line]?.end ?? Infinity) < start) line += 1;
    words.push({ start, end: start + word.length, line, key: normalizeWord(word) });
  }
  return words;
}

/** Each entry has a value and its phrases, separated by "|". */
export function createPhraseIndex<TValue>(entries: (readonly [TValue, string])[]): PhraseIndex<TValue> {
  const root: PhraseIndex<TValue> = { values: [], children: new Map() };
  for (const [value, phrases] of entries) {
    for (const phrase of phrases.split('|')) {
      let node = root;
      for (const { key } of splitWords(createSourceText(phrase))) {
        const child = node.children.get(key) ?? { values: [], children: new Map() };
        node.children.set(key, child);
        node = child;
      }
      if (!node.values.includes(value)) node.values.push(value);
    }
  }
  return root;
}

/** True if only a space or light punctuation separates the two spans. */
export function isAdjacent({ text }: SourceText, first: Span, second: Span): boolean {
  const gap = second.start - first.end;
  return gap >= 0 && gap <= MAX_WORD_GAP && !/[\t\n:,]/.test(text.slice(first.end, second.start));
}

/** The longest phrases of `index` in `words`, without overlaps. */
export function findPhrases<TValue>(
  source: SourceText,
  words: Word[],
  index: PhraseIndex<TValue>,
): Phrase<TValue>[] {
  const phrases: Phrase<TValue>[] = [];
  words.forEach((firstWord, firstIndex) => {
    let node = index.children.get(firstWord.key);
    if (!node || firstWord.start < (phrases.at(-1)?.end ?? 0)) return;
    let longest: Phrase<TValue> | undefined;
    let word = firstWord;
    for (let nextIndex = firstIndex + 1; node; nextIndex += 1) {
      if (node.values.length > 0)
        longest = { start: firstWord.start, end: word.end, line: word.line, values: node.values };
      const nextWord = words[nextIndex];
      if (!nextWord || !isAdjacent(source, word, nextWord)) break;
      node = node.children.get(nextWord.key);
      word = nextWord;
    }
    if (longest) phrases.push(longest);
  });
  return phrases;
}

export function findPhrasesInText<TValue>(text: string, index: PhraseIndex<TValue>): Phrase<TValue>[] {
  const source = createSourceText(text);
  return findPhrases(source, splitWords(source), index);
}
