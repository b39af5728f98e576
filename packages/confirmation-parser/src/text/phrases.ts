import { createSourceText, type SourceText } from './source-text';
import type { Span } from './spans';
import { isAdjacent, isNumber, splitWords, type Word } from './words';

export interface Phrase<TValue> extends Span {
  values: TValue[];
}

/** A trie of words. */
export interface PhraseIndex<TValue> {
  values: TValue[];
  children: Map<string, PhraseIndex<TValue>>;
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

function findLongestPhrase<TValue>(
  source: SourceText,
  words: Word[],
  firstIndex: number,
  root: PhraseIndex<TValue>,
): Phrase<TValue> | undefined {
  const first = words[firstIndex];
  let longest: Phrase<TValue> | undefined;
  let word = first;
  let node = word && root.children.get(word.key);
  for (let index = firstIndex + 1; first && word && node; index += 1) {
    if (node.values.length > 0)
      longest = { start: first.start, end: word.end, line: word.line, values: node.values };
    const next = words[index];
    node = next && node.children.size > 0 ? node.children.get(next.key) : undefined;
    if (node && next && !isAdjacent(source, word, next)) break;
    word = next;
  }
  return longest;
}

/** Calls `findPhraseAt` for each of `words` that is not part of the phrase before it. */
export function collectPhrases<TValue>(
  words: Word[],
  findPhraseAt: (word: Word, wordIndex: number) => Phrase<TValue> | undefined,
): Phrase<TValue>[] {
  const phrases: Phrase<TValue>[] = [];
  let previousEnd = 0;
  words.forEach((word, wordIndex) => {
    if (word.start < previousEnd) return;
    const phrase = findPhraseAt(word, wordIndex);
    if (!phrase) return;
    phrases.push(phrase);
    previousEnd = phrase.end;
  });
  return phrases;
}

/** The longest phrases of `index` in `words`, without overlaps. */
export function findPhrases<TValue>(
  source: SourceText,
  words: Word[],
  index: PhraseIndex<TValue>,
): Phrase<TValue>[] {
  return collectPhrases(words, (word, wordIndex) => {
    // Only a word such as "25hours" starts a phrase with digits.
    if (isNumber(word) && words.at(wordIndex + 1)?.start !== word.end) return undefined;
    return findLongestPhrase(source, words, wordIndex, index);
  });
}

export function findPhrasesInText<TValue>(text: string, index: PhraseIndex<TValue>): Phrase<TValue>[] {
  const source = createSourceText(text);
  return findPhrases(source, splitWords(source), index);
}
