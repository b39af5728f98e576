import { getCell } from '../text/cells';
import { getLine, type SourceText } from '../text/source-text';
import { findSpanBefore, overlapsAny, type Span } from '../text/spans';
import { hasKeyword, listKeywords, type KeywordTags } from './keywords';

const MAX_TABLE_ROW_COUNT = 8;
const MAX_WORD_DISTANCE = 25;

/** The first column of such a table has no heading, so the columns are counted from the right. */
function countCellsAfter(source: SourceText, span: Span): number {
  const { cells } = getLine(source, span);
  return cells.length - cells.indexOf(getCell(source, span));
}

/** True for a value in the column "Previous" of a table that also has a column "New". */
function isInPreviousColumn(source: SourceText, tags: KeywordTags, value: Span): boolean {
  const heading = findSpanBefore(listKeywords(tags, 'previous'), value.start);
  if (!heading || heading.line === value.line || value.line - heading.line > MAX_TABLE_ROW_COUNT)
    return false;
  return (
    overlapsAny(listKeywords(tags, 'replacement'), getLine(source, heading)) &&
    source.lines.slice(heading.line, value.line + 1).every(({ cells }) => cells.length > 1) &&
    countCellsAfter(source, heading) === countCellsAfter(source, value)
  );
}

/** "Your flight, originally departing at 07:15, has been rescheduled". */
function followsPreviousWord(source: SourceText, tags: KeywordTags, value: Span): boolean {
  const word = hasKeyword(tags, 'change') && findSpanBefore(listKeywords(tags, 'previous'), value.start);
  return word
    ? word.start > getCell(source, value).start && value.start - word.end <= MAX_WORD_DISTANCE
    : false;
}

/** True for a date or time that a change has replaced. */
export function isPreviousValue(source: SourceText, tags: KeywordTags, value: Span): boolean {
  return isInPreviousColumn(source, tags, value) || followsPreviousWord(source, tags, value);
}
