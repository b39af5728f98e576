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

/** A row of one-line cells stays one line. Any other row is page layout, and its cells follow each other. */
function extractRowText(row: Element): string {
  const cells = row.children.map((cell) => extractText(cell, false).trim()).filter(Boolean);
  return cells.join(cells.some((cell) => cell.includes('\n')) ? '\n' : '\t');
}

function extractText(node: AnyNode, isPreformatted: boolean): string {
  if (isText(node))
    return isPreformatted ? node.data.replace(/ {2,}/g, '\t') : node.data.replace(/\s+/g, ' ');
  if (!hasChildren(node)) return '';
  if (!isTag(node)) return node.children.map((child) => extractText(child, false)).join('');
  if (OMITTED_TAGS.has(node.name) || OMITTED_STYLE.test(node.attribs.style ?? '')) return '';
  if (node.name === 'img') return ' ';
  if (node.name === 'tr') return `\n${extractRowText(node)}\n`;
  const text = node.children
    .map((child) => extractText(child, isPreformatted || node.name === 'pre'))
    .join('');
  return INLINE_TAGS.has(node.name) ? text : `\n${text}\n`;
}

export function readHtml(source: string): Block {
  const html = parse(source, { treeAdapter: adapter });
  return { html, text: normalizeLines(extractText(html, false).replace(/ {2,}/g, ' ')) };
}
