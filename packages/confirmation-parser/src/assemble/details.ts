import type { KeywordKind } from '../tag/keyword-kinds';
import { hasKeyword, listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { findCellInColumn } from '../text/cells';
import { createSpan, getLine, getTextAfter, matchAt } from '../text/source-text';
import { findSpanAfter, findSpanBefore, listSpansBetween, sortSpans, type Span } from '../text/spans';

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

/** The first labelled phone number in or shortly after `span`, before the offset `sectionEnd`. */
export function findPhoneNumber(tagged: TaggedText, span: Span, sectionEnd: number): string | undefined {
  const end = Math.min(span.end + MAX_DETAIL_DISTANCE, sectionEnd);
  return findLabelledMatch(tagged, 'phone', PHONE_NUMBER, span.start, end);
}

/**
 * The text that can hold details of the booking at `center`: all of it without `otherBookings`. In an itinerary, it
 * ends at the next booking or at the agent's signature.
 */
export function getSection(tagged: TaggedText, center: Span, otherBookings: Span[]): Span {
  const start = findSpanBefore(otherBookings, center.start) ? getLine(tagged, center).start : 0;
  const signOffs = otherBookings.length > 0 ? listKeywords(tagged, 'signOff') : [];
  const end =
    findSpanAfter(sortSpans([...otherBookings, ...signOffs]), center.end)?.start ?? tagged.text.length;
  return createSpan(tagged, start, end - start);
}

/** Without a check-out, a lodging word marks no stay, and can be part of the name of a rental desk. */
export function listStayKeywords(tagged: TaggedText): Span[] {
  return hasKeyword(tagged, 'checkOut') ? listKeywords(tagged, 'lodging') : [];
}
