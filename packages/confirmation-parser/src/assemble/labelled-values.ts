import { hasKind } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { isNameWord, type TaggedWord } from '../tag/word-classes';
import { findCellInColumn, findNextCell, getCell } from '../text/cells';
import { getOriginalText } from '../text/source-text';
import { listSpansBetween, type Span } from '../text/spans';

const LABEL_END = /^[^:】\]\d]{0,20}[:】\]][ *]*|^ [·•] /;
const MAX_LABEL_LENGTH = 60;

function isLabelWord({ wordClass, keyword }: TaggedWord): boolean {
  return (
    wordClass === 'label' ||
    wordClass === 'common' ||
    (keyword !== undefined && hasKind(keyword, 'hotelName', 'station', 'airport'))
  );
}

/** True if `span` has only keywords and common words. Two kinds of places are a name, as in "Station Hotel". */
export function isLabel(tagged: TaggedText, { start, end }: Span): boolean {
  const words = listSpansBetween(tagged.words, start, end);
  const isName = words.every(isNameWord) && words[0]?.keyword !== words.at(-1)?.keyword;
  return words.every(isLabelWord) && !isName;
}

/** The value after the colon of `label`, in the next cell, or below it. Undefined if `label` is part of a sentence. */
export function findLabelledValue(tagged: TaggedText, label: Span): Span | undefined {
  const { line } = label;
  const cell = getCell(tagged, label);
  const labelEnd = LABEL_END.exec(tagged.text.slice(label.end, cell.end));
  const valueStart = labelEnd ? label.end + labelEnd[0].length : cell.end;
  const prefix = tagged.text.slice(Math.max(cell.start, label.start - MAX_LABEL_LENGTH), label.start);
  const start = labelEnd ? label.start - prefix.length + prefix.search(/[^.。,;]*$/) : cell.start;
  if (valueStart - start > MAX_LABEL_LENGTH || !isLabel(tagged, { start, end: valueStart, line }))
    return undefined;
  if (valueStart < cell.end) return { start: valueStart, end: cell.end, line };

  const nextCell = findNextCell(tagged, cell);
  const isBesideValue = nextCell?.line === line && !isLabel(tagged, nextCell);
  const value = isBesideValue ? nextCell : (findCellInColumn(tagged, label, 1) ?? nextCell);
  return value && !isLabel(tagged, value) ? value : undefined;
}

/** The text of `span`, as the input spells it, without the decoration around it. */
export function readValue(tagged: TaggedText, span: Span): string {
  const value = getOriginalText(tagged, span).replace(
    /^[\s*"«“「■●•:,–-]+|[\s*★☆"»”」,;:!.。·•–-]{1,20}$/g,
    '',
  );
  return /«[^»]*$/.test(value) ? `${value}»` : value;
}
