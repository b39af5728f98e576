const TWO_COLUMN_ROWS = /(?:^[^\t\n]+\t[^\t\n]+$\n?){3,}/gm;
const REPEATED_LABEL = /^(\p{L}{3,})\P{L}.*\t\1\P{L}/u;

/** Two flights can stand side by side, which shows as a label that starts both cells of a row. */
function readRowsByColumn(table: string): string {
  const rows = table.trimEnd().split('\n');
  if (!rows.some((row) => REPEATED_LABEL.test(row))) return table;
  const cells = rows.map((row) => row.split('\t'));
  return `${[0, 1].flatMap((column) => cells.map((row) => row[column])).join('\n')}\n`;
}

/** `text` with its side-by-side panels one after the other. */
export function separatePanels(text: string): string {
  return text.replace(TWO_COLUMN_ROWS, readRowsByColumn);
}
