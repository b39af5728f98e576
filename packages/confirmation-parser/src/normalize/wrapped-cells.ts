interface Cell {
  text: string;
  /** The offset of `text` in its line. */
  column: number;
}

const CELL = /\S+(?: \S+)*/g;
const INDENTATION = /^>* {4}/;
const TIME = /\d:\d\d/;
const MIN_COLUMN_COUNT = 3;
const MAX_ROW_LENGTH = 200;

function splitCells(line: string): Cell[] {
  const cells = Array.from(line.matchAll(CELL), ({ 0: text, index }) => ({ text, column: index }));
  return cells.filter(({ text }) => !/^>+$/.test(text));
}

/** A time below a time starts a row of its own, as the arrival does in a timetable. */
function continuesRow(row: Cell[], cells: Cell[]): boolean {
  if (row.length < MIN_COLUMN_COUNT || cells.length < 2) return false;
  return cells.every(({ text, column }) => {
    const cellAbove = row.slice(1).find((cell) => cell.column === column);
    return cellAbove !== undefined && !(TIME.test(text) && TIME.test(cellAbove.text));
  });
}

function appendCells(row: Cell[], cells: Cell[]): Cell[] {
  return row.map(({ text, column }) => {
    const continuation = cells.find((cell) => cell.column === column);
    return { text: continuation ? `${text} ${continuation.text}` : text, column };
  });
}

/** In a fixed-width table, joins each line that has an empty first column to the cells above it. */
export function joinWrappedCells(lines: string[]): string[] {
  const joinedLines: string[] = [];
  let row: Cell[] = [];
  for (const line of lines) {
    const cells = line.length <= MAX_ROW_LENGTH && line.includes('  ') ? splitCells(line) : [];
    if (INDENTATION.test(line) && continuesRow(row, cells)) {
      row = appendCells(row, cells);
      joinedLines[joinedLines.length - 1] = row.map(({ text }) => text).join('\t');
    } else {
      row = cells;
      joinedLines.push(line);
    }
  }
  return joinedLines;
}
