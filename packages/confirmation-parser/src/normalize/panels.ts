import { chunk, range, takeRightWhile } from 'es-toolkit';

/** A short line between two rows is the rest of a wrapped cell. */
const TABLE = /(?:^[^\t\n]+\t.+$\n?(?:[^\t\n]{1,12}\n(?=.+\t))?){3,}/gm;
const FLIGHT_NUMBER_CELL = /^(?:[a-z]{2,3}|[a-z]\d|\d[a-z])[ -]?\d{2,4}$/i;
const TIME = /\d[:h]\d\d/gi;
/** Two day numbers above or below the names of their months. */
const CALENDAR_TILES = /^\d\d?\t\d\d?\n\p{L}{3}|\n(?<=\p{L}{3}\n)\d\d?\t\d\d?$/mu;
const MIN_PANEL_COUNT = 2;

function getFirstWord(cell: string | undefined): string | undefined {
  return /^\p{L}{3,}/u.exec(cell ?? '')?.[0].toLowerCase();
}

/** Bookings stand side by side where a row ends in cells that hold a flight number each, or start with one label. */
function countPanels(row: string[]): number {
  const label = getFirstWord(row.at(-1));
  const hasOneLabel = label !== undefined && row.every((cell) => getFirstWord(cell) === label);
  return hasOneLabel ? row.length : takeRightWhile(row, (cell) => FLIGHT_NUMBER_CELL.test(cell)).length;
}

function findPanelCount(table: string, rows: string[][]): number | undefined {
  if (CALENDAR_TILES.test(table)) return MIN_PANEL_COUNT;
  const hasTwoSchedules = (table.match(TIME)?.length ?? 0) >= 2 * MIN_PANEL_COUNT;
  return hasTwoSchedules ? rows.map(countPanels).find((count) => count >= MIN_PANEL_COUNT) : undefined;
}

/** One cell more than there are panels is a row heading, which each panel repeats. */
function listPanelCells(row: string[], panelIndex: number, panelCount: number): string[] {
  const headingCount = row.length === panelCount + 1 ? 1 : 0;
  const panels = chunk(row.slice(headingCount), Math.ceil((row.length - headingCount) / panelCount));
  return [...row.slice(0, headingCount), ...(panels[panelIndex] ?? [])];
}

function readByPanel(table: string): string {
  const rows = table
    .trimEnd()
    .split('\n')
    .map((row) => row.split('\t'));
  const panelCount = findPanelCount(table, rows);
  if (!panelCount) return table;
  const lines = range(panelCount).flatMap((panelIndex) =>
    rows.map((row) => listPanelCells(row, panelIndex, panelCount).join('\t')),
  );
  return `${lines.join('\n')}\n`;
}

/** `text` with its side-by-side bookings one after the other. */
export function separatePanels(text: string): string {
  return text.includes('\t') ? text.replace(TABLE, readByPanel) : text;
}
