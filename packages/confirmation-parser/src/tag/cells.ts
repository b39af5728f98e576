import { getLine, getText, type SourceText, type Span } from './spans';

const MAX_ROW_LENGTH = 400;

export function listCells(source: SourceText, line: Span): Span[] {
  const cells: Span[] = [];
  let { start } = line;
  for (const { length } of getText(source, line).split('\t')) {
    if (length > 0) cells.push({ start, end: start + length, line: line.line });
    start += length + 1;
  }
  return cells;
}

/** The cell that contains `span`, cut off at the length of a table row on either side. */
export function getCell(source: SourceText, span: Span): Span {
  const line = getLine(source, span);
  const before = source.text.slice(Math.max(line.start, span.start - MAX_ROW_LENGTH), span.start);
  const after = source.text.slice(span.end, Math.min(line.end, span.end + MAX_ROW_LENGTH));
  return {
    start: span.start - before.length + before.lastIndexOf('\t') + 1,
    end: span.end + `${after}\t`.indexOf('\t'),
    line: span.line,
  };
}

/** The cell in the column of `span`, `lineOffset` lines away, if both lines have the same number of cells. */
export function findCellInColumn(source: SourceText, span: Span, lineOffset: number): Span | undefined {
  const line = getLine(source, span);
  const otherLine = source.lines[span.line + lineOffset];
  if (!otherLine || [line, otherLine].some(({ start, end }) => end - start > MAX_ROW_LENGTH))
    return undefined;
  const cells = listCells(source, line);
  const otherCells = listCells(source, otherLine);
  return cells.length === otherCells.length
    ? otherCells[cells.findIndex(({ end }) => end > span.start)]
    : undefined;
}
