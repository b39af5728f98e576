import type { ParsedSegment } from '../parsed-segment';
import { listKeywords } from '../tag/keywords';
import { containsDateOrTime, type TaggedText } from '../tag/tag-text';
import { getCell } from '../text/cells';
import { getLine, getTextAfter, matchesAt } from '../text/source-text';
import { findSpanBefore, type Span } from '../text/spans';

const MAX_HEADING_PREFIX_LENGTH = 15;
/** "Was $200" heads no flight. */
const PRICE = /^[: ]*(?:[$€£]|[\d.,]+ ?[$€£]|(?:usd|eur|gbp)\b)/;
const MAX_PRICE_LENGTH = 12;
/** "(was LH 230)" applies only up to its closing parenthesis. */
const REMARK_START = /(?<=\()\p{L}+ /uy;

/** "New" and "Previous" side by side apply to their columns, and not to all that follows. */
function isColumnHeading(tagged: TaggedText, keyword: Span): boolean {
  const before = findSpanBefore(listKeywords(tagged, 'replacement'), getCell(tagged, keyword).start);
  return before?.line === keyword.line && !containsDateOrTime(tagged, getLine(tagged, keyword));
}

function findHeadingOffset(tagged: TaggedText, kind: 'previous' | 'replacement', end: number): number {
  const heading = listKeywords(tagged, kind).findLast(
    (keyword) =>
      keyword.start < end &&
      !isColumnHeading(tagged, keyword) &&
      !matchesAt(tagged, REMARK_START, keyword.start) &&
      !PRICE.test(getTextAfter(tagged, keyword, MAX_PRICE_LENGTH)) &&
      keyword.start - getCell(tagged, keyword).start <= MAX_HEADING_PREFIX_LENGTH,
  );
  return heading?.start ?? -1;
}

/** True under a heading such as "Your previous flight", in a change mail that also has a "Your new flight". */
export function isSuperseded(tagged: TaggedText, { start }: Span): boolean {
  // Where each value is followed by its previous one, the word is no heading.
  if (listKeywords(tagged, 'previous').length > listKeywords(tagged, 'replacement').length + 1) return false;
  return (
    findHeadingOffset(tagged, 'previous', start) > findHeadingOffset(tagged, 'replacement', start) &&
    findHeadingOffset(tagged, 'replacement', Infinity) >= 0
  );
}

export function isReplacedBy(cancelled: ParsedSegment, other: ParsedSegment): boolean {
  const fields = ['type', 'depAirport', 'arrAirport', 'depStation', 'arrStation'] as const;
  const identityFields = cancelled.type === 'rail' ? fields : ([...fields, 'name'] as const);
  return (
    !other.isCancelled &&
    identityFields.every((field) => cancelled[field]?.toLowerCase() === other[field]?.toLowerCase())
  );
}
