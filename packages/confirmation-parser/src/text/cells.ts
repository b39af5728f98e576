import { getLine, type SourceText } from './source-text';
import { findSpanAfter, findSpanBefore, type Span } from './spans';

/** The cell in which `span` starts. */
export function getCell(source: SourceText, span: Span): Span {
  return findSpanBefore(getLine(source, span).cells, span.start + 1) ?? span;
}

/** The cell to the right of `span`, or else the first cell of the next line. */
export function findNextCell({ cells }: SourceText, span: Span): Span | undefined {
  return findSpanAfter(cells, span.start + 1);
}

/** The cell in the column of `span`, `lineOffset` lines away, if both lines have the same number of cells. */
export function findCellInColumn(source: SourceText, span: Span, lineOffset: number): Span | undefined {
  const { cells } = getLine(source, span);
  const otherCells = source.lines[span.line + lineOffset]?.cells;
  return cells.length === otherCells?.length
    ? otherCells[cells.findIndex(({ end }) => end > span.start)]
    : undefined;
}
