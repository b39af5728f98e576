import type { DefaultTreeAdapterTypes } from 'parse5';

export type HtmlDocument = DefaultTreeAdapterTypes.Document;
export type HtmlElement = DefaultTreeAdapterTypes.Element;
export type HtmlNode = DefaultTreeAdapterTypes.ChildNode;

export function isElement(node: HtmlNode): node is HtmlElement {
  return 'tagName' in node;
}

export function listChildElements({ childNodes }: HtmlDocument | HtmlElement): HtmlElement[] {
  return childNodes.filter(isElement);
}

export function getAttribute({ attrs }: HtmlElement, name: string): string | undefined {
  return attrs.find((attribute) => attribute.name === name)?.value;
}

export function getTextContent(node: HtmlNode): string {
  if (isElement(node)) return node.childNodes.map(getTextContent).join('');
  return 'value' in node ? node.value : '';
}
