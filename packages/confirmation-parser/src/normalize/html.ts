import { parse } from 'parse5';
import type { Block } from './block';
import { joinTableRows } from './html-tables';
import {
  getAttribute,
  getTextContent,
  isElement,
  listChildElements,
  type HtmlElement,
  type HtmlNode,
} from './html-tree';
import { normalizeLines } from './plain-text';

/** Struck-through text is omitted too, because it shows a value that no longer applies. */
const OMITTED_TAGS = new Set(['head', 'script', 'style', 'template', 'title', 'del', 's', 'strike']);
const OMITTED_STYLE = /display:\s*none|line-through/i;
const BLOCK_STYLE = /display:\s*block/i;
const INLINE_TAGS = new Set(
  'a abbr b bdi big code em font i label mark nobr small span strong sub sup time u wbr'.split(' '),
);
const HTML_TAG = /<(?:html|body|table|div|script|p|br)[\s/>]/i;
const STRUCTURED_DATA = /ld\+json|itemtype/i;

function isVisible(element: HtmlElement): boolean {
  return !OMITTED_TAGS.has(element.tagName) && !OMITTED_STYLE.test(getAttribute(element, 'style') ?? '');
}

function isInline(element: HtmlElement): boolean {
  return INLINE_TAGS.has(element.tagName) && !BLOCK_STYLE.test(getAttribute(element, 'style') ?? '');
}

function listRows(table: HtmlElement): HtmlElement[] {
  return listChildElements(table)
    .filter(isVisible)
    .flatMap((section) =>
      section.tagName === 'caption' ? section : listChildElements(section).filter(isVisible),
    );
}

function extractCells(row: HtmlElement): string[] {
  const cells = row.tagName === 'tr' ? listChildElements(row) : [row];
  return cells.map((cell) => extractText(cell, false).trim());
}

/** Style sheets space out adjacent elements that hold whole words, such as a label and its value. */
function joinNodes(nodes: HtmlNode[], isPreformatted: boolean): string {
  let text = '';
  let endsWithWord = false;
  for (const node of nodes) {
    const nodeText = extractText(node, isPreformatted);
    text += endsWithWord && isElement(node) && /^[a-z\d]{2}/i.test(nodeText) ? ` ${nodeText}` : nodeText;
    endsWithWord = node.nodeName === 'span' && /^[a-z\d]{2}$/i.test(nodeText.slice(-2));
  }
  return text;
}

function extractText(node: HtmlNode, isPreformatted: boolean): string {
  if (!isElement(node)) {
    const content = getTextContent(node);
    return isPreformatted ? content.replace(/ {2,}/g, '\t') : content.replace(/\s{2,}|[^\S ]/g, ' ');
  }
  if (!isVisible(node)) return '';
  if (node.tagName === 'img') return ' ';
  if (node.tagName === 'table') return `\n${joinTableRows(listRows(node).map(extractCells))}\n`;
  const text = joinNodes(node.childNodes, isPreformatted || node.tagName === 'pre');
  return isInline(node) ? text : `\n${text}\n`;
}

export function readHtml(source: string): Block {
  const document = parse(source);
  return {
    text: normalizeLines(joinNodes(document.childNodes, false).replace(/ {2,}/g, ' ')),
    html: STRUCTURED_DATA.test(source) ? document : undefined,
  };
}

export function readTextOrHtml(source: string): Block {
  return HTML_TAG.test(source) ? readHtml(source) : { text: normalizeLines(source) };
}
