import { createOverlapFinder, type Span } from '../text/spans';
import { isNumber, type Word } from '../text/words';
import type { Keyword, KeywordTags } from './keywords';
import { isCommonWord, UNIVERSAL_LANGUAGES } from './vocabulary';

/** `name` is any word that fits no other class. These classes do the job that capitals have for a reader. */
export type WordClass = 'dateOrTime' | 'number' | 'label' | 'common' | 'namePart' | 'name';

export interface TaggedWord extends Word {
  wordClass: WordClass;
  keyword: Keyword | undefined;
}

export interface CellWords {
  cell: Span;
  words: TaggedWord[];
}

/** Common words that also occur inside names, as in "Frankfurt am Main". */
const PARTICLES = new Set(
  `a aan al am an and at by d da das de dei del della den der des di do dos du e el en et het i il im l la las le les los na
  of on s sur the und upon van y zum zur`.split(/\s+/),
);
/** The particles that can start a name, as in "Le Mans". */
const ARTICLES = new Set('al das den el het il l la las le les los the zum zur'.split(' '));

const MIN_SENTENCE_WORD_COUNT = 7;
const MIN_SENTENCE_COMMON_WORD_COUNT = 3;

function classifyWord(word: Word, languages: ReadonlySet<string>): WordClass {
  if (isNumber(word)) return 'number';
  return isCommonWord(word.key, languages) ? 'common' : 'name';
}

export function tagWords(
  words: Word[],
  { keywords, languages }: Pick<KeywordTags, 'keywords' | 'languages'>,
  datesAndTimes: Span[],
): TaggedWord[] {
  const [findKeyword, findDateOrTime] = [createOverlapFinder(keywords), createOverlapFinder(datesAndTimes)];

  return words.map((word) => {
    const keyword = findKeyword(word.start, word.end);
    const wordClass = findDateOrTime(word.start, word.end)
      ? 'dateOrTime'
      : (keyword?.wordClass ?? classifyWord(word, languages));
    return { start: word.start, end: word.end, line: word.line, key: word.key, wordClass, keyword };
  });
}

/** Those of `cells` that hold any of `words`. */
export function groupWordsByCell(words: TaggedWord[], cells: Span[]): CellWords[] {
  const groups: CellWords[] = [];
  let endIndex = 0;
  for (const cell of cells) {
    const startIndex = endIndex;
    while ((words[endIndex]?.start ?? Infinity) < cell.end) endIndex += 1;
    if (endIndex > startIndex) groups.push({ cell, words: words.slice(startIndex, endIndex) });
  }
  return groups;
}

/** For a text that is known to be a name or an address, and so has no labels. */
export function tagNameWords(words: Word[]): TaggedWord[] {
  return tagWords(words, { keywords: [], languages: UNIVERSAL_LANGUAGES }, []);
}

/** The offsets of the words shortly before a number, where the name of a flight or train can start. */
export function listOffsetsBeforeNumbers(words: TaggedWord[], maxPrefixLength: number): number[] {
  const offsets: number[] = [];
  let numberStart = Infinity;
  for (const { start, wordClass } of words.toReversed()) {
    if (numberStart - start <= maxPrefixLength && wordClass !== 'dateOrTime') offsets.push(start);
    if (wordClass === 'number') numberStart = start;
  }
  return offsets.reverse();
}

export function isSentence(words: TaggedWord[]): boolean {
  return (
    words.length >= MIN_SENTENCE_WORD_COUNT &&
    words.filter(({ wordClass }) => wordClass === 'common').length >= MIN_SENTENCE_COMMON_WORD_COUNT
  );
}

export function isNameWord({ wordClass }: TaggedWord): boolean {
  return wordClass === 'name' || wordClass === 'namePart';
}

export function isParticle({ wordClass, key }: TaggedWord): boolean {
  return wordClass !== 'dateOrTime' && wordClass !== 'label' && PARTICLES.has(key);
}

export function isArticle({ wordClass, key }: TaggedWord): boolean {
  return wordClass !== 'dateOrTime' && wordClass !== 'label' && ARTICLES.has(key);
}
