import { getLine, type SourceText } from './source-text';
import { findSpanAfter, findSpanBefore, type Span } from './spans';

const MAX_CONTEXT_RADIUS = 150;

/** The cell in which `span` starts. */
export function getCell(source: SourceText, span: Span): Span {
  return findSpanBefore(getLine(source, span).cells, span.start + 1) ?? span;
}

/** The cell of `span`, limited to the length of a long sentence on either side. */
export function getCellContext(source: SourceText, span: Span): Span {
  const { start, end, line } = getCell(source, span);
  return {
    start: Math.max(start, span.start - MAX_CONTEXT_RADIUS),
    end: Math.min(end, span.end + MAX_CONTEXT_RADIUS),
    line,
  };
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
