const COLUMN_HEADING = /^[^\d\n\t]{0,30}$/;

function isMultiline(cells: string[]): boolean {
  return cells.some((cell) => cell.includes('\n'));
}

/** Two cells of which the first reads like a heading are a label and its value instead. */
function isMultilineRecord(cells: string[]): boolean {
  return isMultiline(cells) && (cells.length > 2 || !COLUMN_HEADING.test(cells[0] ?? ''));
}

/** A row of one-line cells stays one line. In any other row, the cells follow each other. */
function joinCells(cells: string[]): string {
  return cells.filter(Boolean).join(isMultiline(cells) ? '\n' : '\t');
}

/** Multi-line cells lose their columns in the text, so each gets a copy of its column heading. */
export function joinTableRows(rows: string[][]): string {
  const [headings = [], ...bodyRows] = rows;
  const hasHeadings =
    headings.filter(Boolean).length > 1 && headings.every((cell) => COLUMN_HEADING.test(cell));
  const dataRows = bodyRows.filter((cells) => cells.length === headings.length);
  if (!hasHeadings || dataRows.length === 0 || !dataRows.every(isMultilineRecord))
    return rows.map(joinCells).join('\n');
  return bodyRows
    .map((cells) =>
      cells.length === headings.length
        ? cells.map((cell, index) => cell && `${headings[index]}\n${cell}`)
        : cells,
    )
    .map(joinCells)
    .join('\n');
}
