import { sortBy } from 'es-toolkit';
import { normalizeLines } from './plain-text';
import { joinWrappedCells } from './wrapped-cells';

/** Text on one baseline. `y` grows towards the top of the page. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The lines of one table cell, from the top down. */
type Stack = [TextRun, ...TextRun[]];

/** Gaps as fractions of the font height. */
const MIN_WORD_GAP = 0.15;
const MIN_CELL_GAP = 1;
const MIN_LINE_GAP = 0.5;
const MAX_LINE_SPACING = 1.6;
const ALIGNMENT_TOLERANCE = 0.1;
const MAX_CELL_LINE_COUNT = 4;
/** It stands between two cells and belongs to neither. */
const ROUTE_SYMBOL = /^[→➔►>✈]$/;

function isOnSameLine(first: TextRun, second: TextRun): boolean {
  return Math.abs(first.y - second.y) < MIN_LINE_GAP * Math.max(first.height, second.height);
}

function splitIntoLines(runs: TextRun[]): Stack[] {
  const lines: Stack[] = [];
  for (const run of runs) {
    const line = lines.at(-1);
    if (line && isOnSameLine(line[0], run)) line.push(run);
    else lines.push([run]);
  }
  return lines;
}

/** Joins the runs of `line` that no column gap separates. */
function joinIntoCells(line: TextRun[]): TextRun[] {
  const cells: TextRun[] = [];
  for (const run of line) {
    const cell = cells.at(-1);
    const gap = cell ? Math.abs(run.x - cell.x - cell.width) / run.height : Infinity;
    if (cell && gap < MIN_CELL_GAP && !ROUTE_SYMBOL.test(cell.text)) {
      cell.text += (gap >= MIN_WORD_GAP ? ' ' : '') + run.text;
      cell.width = run.x + run.width - cell.x;
    } else {
      cells.push({ ...run });
    }
  }
  return cells;
}

function sortTopDown(runs: TextRun[]): TextRun[] {
  return runs.toSorted((first, second) => second.y - first.y);
}

function splitIntoStacks(runs: TextRun[]): Stack[] {
  const stacks: Stack[] = [];
  const openStacks = new Map<number, Stack>();
  for (const run of sortTopDown(runs)) {
    const stack = openStacks.get(Math.round(run.x));
    const above = stack?.at(-1);
    if (stack && above && above.y - run.y <= MAX_LINE_SPACING * Math.min(above.height, run.height)) {
      stack.push(run);
    } else {
      const newStack: Stack = [run];
      stacks.push(newStack);
      openStacks.set(Math.round(run.x), newStack);
    }
  }
  return stacks;
}

/** True if `cell` is centred on the taller `neighbour`, or if both have several lines and end together. */
function isAlignedWith(cell: Stack, neighbour: Stack): boolean {
  const topGap = neighbour[0].y - cell[0].y;
  const bottomGap = (cell.at(-1) ?? cell[0]).y - (neighbour.at(-1) ?? neighbour[0]).y;
  const tolerance = ALIGNMENT_TOLERANCE * cell[0].height;
  return (
    topGap > tolerance &&
    (Math.abs(topGap - bottomGap) <= tolerance || (cell.length > 1 && Math.abs(bottomGap) <= tolerance))
  );
}

/** Moves each cell up to the top of its row. The first line of a wrapped cell would otherwise precede the row. */
function alignCellTops(runs: TextRun[]): TextRun[] {
  const stacks = splitIntoStacks(runs);
  const wrappedCells = stacks.filter(({ length }) => length > 1 && length <= MAX_CELL_LINE_COUNT);
  return stacks.flatMap((stack) => {
    const top = (wrappedCells.find((neighbour) => isAlignedWith(stack, neighbour)) ?? stack)[0].y;
    return stack.map((run) => ({ ...run, y: run.y + top - stack[0].y }));
  });
}

function listRows(runs: TextRun[]): TextRun[][] {
  return splitIntoLines(sortTopDown(runs)).map((line) => sortBy(line, ['x']));
}

/** Keeps table rows together. */
export function readInPositionOrder(runs: TextRun[]): string {
  const cells = listRows(runs).flatMap(joinIntoCells);
  const lines = listRows(alignCellTops(cells)).map((row) =>
    row.map(({ text, x }) => ({ text, position: Math.round(x) })),
  );
  return normalizeLines(joinWrappedCells(lines).join('\n'));
}

/** Keeps side-by-side panels apart. */
export function readInDrawingOrder(runs: TextRun[]): string {
  const lines = splitIntoLines(runs).map((line) => joinIntoCells(line).map(({ text }) => text));
  return normalizeLines(lines.map((cells) => cells.join('\t')).join('\n'));
}
