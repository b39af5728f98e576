import { dropRightWhile, takeRightWhile, takeWhile } from 'es-toolkit';
import { hasKind, listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { isNameWord, isParticle, type TaggedWord } from '../tag/word-classes';
import { getCell } from '../text/cells';
import { getTextBefore } from '../text/source-text';
import { findSpanAfter, listSpansBetween, type Span } from '../text/spans';

export const MAX_NAME_LENGTH = 80;
const LEADING_ARTICLE = /^(?:the|el|il|lo|l|le|la|o|a|het|das)$/;
const CLAUSE_PREPOSITION = /^(?:in|for|from|with|fur|vom|pour|para|per|voor)$/;
/** Punctuation, a Japanese particle, or the word that ends the name of a Chinese hotel. */
const CLAUSE_END =
  /[,;:!?。،»」]|(?<!\bst)\.(?: |$)| [-–] (?=\d)|[をはがへ]|[のに](?:ご|予約|宿泊|て)|(?<=酒店|饭店|宾馆|店\))(?!\()|$/;

/** A label continues a name if a name word follows it, as in "Harbour View Lodge", or if it can be a place. */
function continuesName(word: TaggedWord, next: TaggedWord | undefined): boolean {
  const { keyword } = word;
  if (isNameWord(word) || isParticle(word) || (keyword && hasKind(keyword, 'seat'))) return true;
  const isGeneric = keyword
    ? hasKind(keyword, 'field', 'hotel')
    : word.wordClass === 'number' && word.key.length < 4;
  return isGeneric && next !== undefined && isNameWord(next);
}

/** An article belongs to "The Hoxton" and "La Perla", and not to "the Hotel Adler". */
function removeArticle(words: TaggedWord[]): TaggedWord[] {
  const [first, ...others] = words;
  if (!first || !LEADING_ARTICLE.test(first.key) || first.wordClass === 'namePart') return words;
  const isPartOfName = first.key.length > 1 && others.length <= 2 && others.every(({ keyword }) => !keyword);
  return isPartOfName ? words : others;
}

function joinWords({ text }: TaggedText, words: TaggedWord[]): Span | undefined {
  const [first, last] = [words[0], words.at(-1)];
  if (!first || !last) return undefined;
  const parenthesisIndex = text.slice(first.start, last.end).search(/ ?\([^)]*$/);
  if (parenthesisIndex < 0) return { start: first.start, end: last.end, line: first.line };
  const end = text.charAt(last.end) === ')' ? last.end + 1 : first.start + parenthesisIndex;
  return { start: first.start, end, line: first.line };
}

function listNameWordsFrom(tagged: TaggedText, anchor: Span, start: number): TaggedWord[] {
  const words = listSpansBetween(
    tagged.words,
    start,
    Math.min(getCell(tagged, anchor).end, start + MAX_NAME_LENGTH),
  );
  const firstStart = words[0]?.start ?? start;
  const clauseEnd =
    firstStart + tagged.text.slice(firstStart, firstStart + MAX_NAME_LENGTH).search(CLAUSE_END);
  const nameWords = takeWhile(
    words.filter((word) => word.start < clauseEnd),
    (word, index, clause) =>
      continuesName(word, clause[index + 1]) || (index === 0 && LEADING_ARTICLE.test(word.key)),
  );
  return dropRightWhile(nameWords, (word) => !isNameWord(word) && word.wordClass !== 'label');
}

function listNameWordsBefore(tagged: TaggedText, anchor: Span, allowsParticles: boolean): TaggedWord[] {
  const prefix = getTextBefore(tagged, anchor, MAX_NAME_LENGTH);
  const clauseStart =
    anchor.start - prefix.length + prefix.search(/(?:(?! [-–] )[^.!?,:;\t\n。、「【】を])*$/);
  return takeRightWhile(
    listSpansBetween(tagged.words, clauseStart, anchor.start),
    (word) => isNameWord(word) || (allowsParticles && isParticle(word)),
  );
}

/** The name that follows `intro` in a sentence such as "Your stay at Hotel Adler is confirmed". */
export function findNameAfter(tagged: TaggedText, intro: Span): Span | undefined {
  return joinWords(tagged, removeArticle(listNameWordsFrom(tagged, intro, intro.end)));
}

/** Between "Your stay at" and "is confirmed", even common words and numbers are a name. */
export function findEnclosedName(tagged: TaggedText, intro: Span): Span | undefined {
  const predicate = findSpanAfter(listKeywords(tagged, 'predicate'), intro.end);
  if (predicate?.line !== intro.line || predicate.start - intro.end > MAX_NAME_LENGTH) return undefined;
  const words = listSpansBetween(tagged.words, intro.end, predicate.start);
  // A single word, as in "Your stay in Marrakech is confirmed", can be a town.
  if (words.length < 2 || words.some(({ key }) => CLAUSE_PREPOSITION.test(key))) return undefined;
  return joinWords(tagged, removeArticle(words));
}

/** The start of a sentence such as "Hotel Adler is expecting you", up to `outro`. */
export function findNameBefore(tagged: TaggedText, outro: Span): Span | undefined {
  return joinWords(tagged, removeArticle(listNameWordsBefore(tagged, outro, true)));
}

/** The name words on both sides of `keyword`, as in "a room in the Harbour Lodge for you". */
export function findNameAround(tagged: TaggedText, keyword: Span): Span | undefined {
  const words = [
    ...listNameWordsBefore(tagged, keyword, false),
    ...listNameWordsFrom(tagged, keyword, keyword.start),
  ];
  return words.some(({ wordClass }) => wordClass === 'name') ? joinWords(tagged, words) : undefined;
}
