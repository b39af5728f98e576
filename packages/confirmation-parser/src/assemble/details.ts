import type { KeywordKind } from '../tag/keyword-kinds';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { findCellInColumn } from '../text/cells';
import { getTextAfter, matchAt } from '../text/source-text';
import { listSpansBetween, type Span } from '../text/spans';

export const MAX_DETAIL_DISTANCE = 400;
const PHONE_NUMBER = /[\s:.】\]]*(\(?\+?\d[\d ()./-]{5,22}\d)/y;

/** The first capture of the sticky `pattern` after or below `label`. */
export function readLabelledMatch(tagged: TaggedText, label: Span, pattern: RegExp): string | undefined {
  const ending = getTextAfter(tagged, label, 2);
  const cellBelow = /^:?[\t\n]/.test(ending) ? findCellInColumn(tagged, label, 1) : undefined;
  const below = cellBelow && matchAt(tagged, pattern, cellBelow.start)?.[1];
  return cellBelow && ending.includes('\n') ? below : (matchAt(tagged, pattern, label.end)?.[1] ?? below);
}

export function findLabelledMatch(
  tagged: TaggedText,
  kind: KeywordKind,
  pattern: RegExp,
  start: number,
  end: number,
): string | undefined {
  return listSpansBetween(listKeywords(tagged, kind), start, end)
    .map((label) => readLabelledMatch(tagged, label, pattern))
    .find(Boolean);
}

/** The first labelled phone number in or shortly after `span`. */
export function findPhoneNumber(tagged: TaggedText, span: Span): string | undefined {
  return findLabelledMatch(tagged, 'phone', PHONE_NUMBER, span.start, span.end + MAX_DETAIL_DISTANCE);
}
