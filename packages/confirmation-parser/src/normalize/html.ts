import { hasChildren, isTag, isText, type AnyNode, type Document } from 'domhandler';
import { parse } from 'parse5';
import { adapter } from 'parse5-htmlparser2-tree-adapter';

const HIDDEN_TAGS = new Set(['head', 'script', 'style', 'template']);
const INLINE_TAGS = new Set(['a', 'b', 'em', 'font', 'i', 'small', 'span', 'strong', 'sup', 'time', 'u']);

export function parseHtml(html: string): Document {
  return parse(html, { treeAdapter: adapter });
}

/** Each block element and table cell becomes a line. */
export function extractVisibleText(node: AnyNode): string {
  if (isText(node)) return node.data.replace(/\s+/g, ' ');
  if (!hasChildren(node) || (isTag(node) && HIDDEN_TAGS.has(node.name))) return '';
  const text = node.children.map(extractVisibleText).join('');
  return isTag(node) && INLINE_TAGS.has(node.name) ? text : `\n${text}\n`;
}
