import { dropRightWhile, takeRightWhile, takeWhile } from 'es-toolkit';
import { getCell } from '../tag/cells';
import { FUNCTION_WORD_KINDS, hasKind, NAME_PART_KINDS } from '../tag/keywords';
import { findSpanAfter, getText, isLowerCase, listSpansBetween, overlapsAny, type Span } from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';
import type { Word } from '../tag/words';

const PARTICLE = /^(?:by|at|the|of|and|on|de|del|la|le|les|du|des|di|da|do|am|an|der|im|zum|zur|[a-z])$/i;
const LEADING_ARTICLE = /^[\s:*'’«"]*(?:the |el |l['’]|L['’](?=\p{Lu}{2})|het |il )?/u;
const CLAUSE_END = /[,;!?。،»]|(?<!\bSt)\.(?: |$)| [-–] (?=\d)| \((?=\p{Ll})|$/u;

/** A short word that can stand in lower case inside a name. */
export function isParticle(tagged: TaggedText, word: Word): boolean {
  return PARTICLE.test(getText(tagged, word));
}

function continuesName(tagged: TaggedText, word: Word): boolean {
  const [keyword] = listSpansBetween(tagged.keywords, word.start, word.end);
  if (!keyword) return isParticle(tagged, word) || !isLowerCase(tagged, word);
  if (hasKind(keyword, ...NAME_PART_KINDS)) return true;
  if (isParticle(tagged, word)) return keyword.end === word.end;
  return (
    !isLowerCase(tagged, word) &&
    !hasKind(keyword, ...FUNCTION_WORD_KINDS, 'cancellation', 'change', 'checkIn')
  );
}

/** The start of a sentence such as "Hotel Adler is expecting you", up to `outro`. */
export function findNameBefore(tagged: TaggedText, outro: Span): Span {
  const cell = getCell(tagged, outro);
  const clause =
    tagged.text
      .slice(cell.start, outro.start)
      .split(/[.!?,:] ?/)
      .at(-1) ?? '';
  return { start: outro.start - clause.length, end: outro.start, line: outro.line };
}

/** The capitalized words on both sides of `keyword`, as in "a room in the Harbour View Lodge for you". */
export function findNameAround(tagged: TaggedText, keyword: Span): Span {
  const precedingWords = takeRightWhile(
    listSpansBetween(tagged.words, findNameBefore(tagged, keyword).start, keyword.start),
    (word) => /^\p{Lu}/u.test(getText(tagged, word)) && !overlapsAny(tagged.keywords, word),
  );
  const { start } = precedingWords[0] ?? keyword;
  return findNameAfter(tagged, { start, end: start, line: keyword.line });
}

/** The name that follows `intro` in a sentence such as "Your stay at Hotel Adler is confirmed". */
export function findNameAfter(tagged: TaggedText, intro: Span): Span {
  const rest = tagged.text.slice(intro.end, getCell(tagged, intro).end);
  const articleLength = LEADING_ARTICLE.exec(rest)?.[0].length ?? 0;
  const start = intro.end + articleLength;
  const clauseEnd = Math.min(
    start + rest.slice(articleLength).search(CLAUSE_END),
    findSpanAfter(tagged.dates, start)?.start ?? Infinity,
  );
  const words = takeWhile(
    listSpansBetween(tagged.words, start, clauseEnd),
    (word) => word.start === start || continuesName(tagged, word),
  );
  const end = dropRightWhile(words, (word) => isParticle(tagged, word)).at(-1)?.end ?? start;
  return { start, end: tagged.text.charAt(end) === ')' ? end + 1 : end, line: intro.line };
}
