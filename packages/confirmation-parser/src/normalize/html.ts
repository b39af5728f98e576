import { hasChildren, isTag, isText, type AnyNode, type Element } from 'domhandler';
import { parse } from 'parse5';
import { adapter } from 'parse5-htmlparser2-tree-adapter';
import type { Block } from './block';
import { normalizeLines } from './plain-text';

/** Struck-through text is omitted too, because it shows a value that no longer applies. */
const OMITTED_TAGS = new Set(['head', 'script', 'style', 'template', 'title', 'del', 's', 'strike']);
const OMITTED_STYLE = /display:\s*none|line-through/i;
const INLINE_TAGS = new Set(
  'a abbr b bdi big code em font i label mark nobr small span strong sub sup time u wbr'.split(' '),
);

const COLUMN_HEADING = /^[^\d\n\t]{0,30}$/;

function listRows(table: Element): Element[] {
  return table.children
    .filter(isVisibleElement)
    .flatMap((section) => (section.name === 'caption' ? section : section.children.filter(isVisibleElement)));
}

function isVisibleElement(node: AnyNode): node is Element {
  return isTag(node) && !isOmitted(node);
}

function isOmitted({ name, attribs }: Element): boolean {
  return OMITTED_TAGS.has(name) || OMITTED_STYLE.test(attribs.style ?? '');
}

function extractCells(row: Element): string[] {
  const cells = row.name === 'tr' ? row.children.filter(isTag) : [row];
  return cells.map((cell) => extractText(cell, false).trim());
}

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
function extractTableText(table: Element): string {
  const rows = listRows(table).map(extractCells);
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

function extractText(node: AnyNode, isPreformatted: boolean): string {
  if (isText(node))
    return isPreformatted ? node.data.replace(/ {2,}/g, '\t') : node.data.replace(/\s+/g, ' ');
  if (!hasChildren(node)) return '';
  if (!isTag(node)) return node.children.map((child) => extractText(child, false)).join('');
  if (isOmitted(node)) return '';
  if (node.name === 'img') return ' ';
  if (node.name === 'table') return `\n${extractTableText(node)}\n`;
  const text = node.children
    .map((child) => extractText(child, isPreformatted || node.name === 'pre'))
    .join('');
  return INLINE_TAGS.has(node.name) ? text : `\n${text}\n`;
}

export function readHtml(source: string): Block {
  const html = parse(source, { treeAdapter: adapter });
  return { html, text: normalizeLines(extractText(html, false).replace(/ {2,}/g, ' ')) };
}
