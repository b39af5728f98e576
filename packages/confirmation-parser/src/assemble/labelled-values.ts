import { findCellInColumn, getCell } from '../tag/cells';
import { hasKind, NAME_PART_KINDS } from '../tag/keywords';
import { createSpan, getLine, getText, listSpansBetween, overlapsAny, type Span } from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';

const LABEL_END = /^[^:】\]\d]{0,20}[:】\]][ *]*/;

/** True if `span` has no words besides keywords. */
export function isLabel(tagged: TaggedText, span: Span): boolean {
  const keywords = listSpansBetween(tagged.keywords, span.start, span.end).filter(
    (keyword) => hasKind(keyword, 'hotelName', 'station') || !hasKind(keyword, ...NAME_PART_KINDS),
  );
  return listSpansBetween(tagged.words, span.start, span.end).every((word) => overlapsAny(keywords, word));
}

/** The value after the colon of `label`, in the next cell, or below it. Undefined if `label` is part of a sentence. */
export function findLabelledValue(tagged: TaggedText, label: Span): Span | undefined {
  const cell = getCell(tagged, label);
  const labelEnd = LABEL_END.exec(tagged.text.slice(label.end, cell.end));
  const valueStart = labelEnd ? label.end + labelEnd[0].length : cell.end;
  const sentenceStart = cell.start + tagged.text.slice(cell.start, label.start).search(/[^.。,;]*$/);
  if (!isLabel(tagged, { ...cell, start: labelEnd ? sentenceStart : cell.start, end: valueStart }))
    return undefined;
  if (valueStart < cell.end) return { ...cell, start: valueStart };
  if (cell.end >= tagged.text.length) return undefined;

  const nextCell = getCell(tagged, createSpan(tagged, cell.end + 1, 0));
  const isBesideValue = cell.end < getLine(tagged, label).end && !isLabel(tagged, nextCell);
  const value = isBesideValue ? nextCell : (findCellInColumn(tagged, label, 1) ?? nextCell);
  return isLabel(tagged, value) ? undefined : value;
}

/** The text of `span` without the decoration around it. */
export function readValue(tagged: TaggedText, span: Span): string {
  const value = getText(tagged, span).replace(/^[\s*"«“「■●•:,–-]+|[\s*★☆"»”」,;:!.。–-]+$/g, '');
  return /«[^»]*$/.test(value) ? `${value}»` : value;
}

export function containsDateOrTime(tagged: TaggedText, span: Span): boolean {
  return overlapsAny(tagged.dates, span) || overlapsAny(tagged.times, span);
}
