export interface PositionedCell {
  text: string;
  /** The left edge, in characters or points. */
  position: number;
}

const TIME = /\d:\d\d|\d{3}[apn]$/i;
const ONLY_TIME = /^\d\d?:\d\d(?: ?[ap]m)?$/i;
/** Reservation systems print these rows, each with its own time, below the name of the airline. */
const ITINERARY_ROW = /^(?:lv|ar|depart|arrive)[: ]/i;
/** Below these, they print one field on each line. */
const ITINERARY_HEADING = /^(?:car|hotel)$/i;
const MERIDIEM = /^[ap]\.?m\.?$/i;
const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 20;

function findCellAt(row: PositionedCell[], { position }: PositionedCell): PositionedCell | undefined {
  return row.find((cell) => cell.position === position);
}

/**
 * A line continues the row above it if its cells stand below that row's and it lacks the first one, or if it holds
 * the "PM" of a time. A time below a time starts a row of its own, as the arrival does in a timetable.
 */
function continuesRow(row: PositionedCell[], cells: PositionedCell[]): boolean {
  if (row.length < MIN_COLUMN_COUNT || row.length > MAX_COLUMN_COUNT) return false;
  const [first] = cells;
  if (!first || ITINERARY_ROW.test(first.text) || ITINERARY_HEADING.test(row[0]?.text ?? '')) return false;
  const hasMeridiem = cells.some(({ text }) => MERIDIEM.test(text));
  if (cells.length < 2 && !hasMeridiem && !ONLY_TIME.test(first.text)) return false;
  return cells.every((cell) => {
    const cellAbove = findCellAt(hasMeridiem ? row : row.slice(1), cell);
    return cellAbove !== undefined && !(TIME.test(cell.text) && TIME.test(cellAbove.text));
  });
}

function appendCells(row: PositionedCell[], cells: PositionedCell[]): PositionedCell[] {
  return row.map((cell) => {
    const continuation = findCellAt(cells, cell);
    return continuation ? { ...cell, text: `${cell.text} ${continuation.text}` } : cell;
  });
}

/** The rows of a table whose cells wrap over several `lines`, with tabs between the cells. */
export function joinWrappedCells(lines: PositionedCell[][]): string[] {
  const rows: PositionedCell[][] = [];
  for (const cells of lines) {
    const row = rows.at(-1);
    if (row && continuesRow(row, cells)) rows[rows.length - 1] = appendCells(row, cells);
    else rows.push(cells);
  }
  return rows.map((row) => row.map(({ text }) => text).join('\t'));
}
