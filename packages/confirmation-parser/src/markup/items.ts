import { selectAll } from 'css-select';
import { isTag, type AnyNode, type Document, type Element } from 'domhandler';
import { textContent } from 'domutils';
import { isPlainObject } from 'es-toolkit';

/** A schema.org item in the shape of JSON-LD. */
export type MarkupItem = Record<string, unknown>;

function listJsonLdItems(value: unknown): MarkupItem[] {
  if (Array.isArray(value)) return value.flatMap(listJsonLdItems);
  if (!isPlainObject(value)) return [];
  return [value, ...listJsonLdItems(value['@graph']), ...listJsonLdItems(value.subReservation)];
}

function readJsonLd(script: Element): MarkupItem[] {
  try {
    return listJsonLdItems(JSON.parse(textContent(script)));
  } catch {
    // Vendors send invalid JSON, and the text stages still read such a mail.
    return [];
  }
}

function listPropertyElements(parent: Element): Element[] {
  return parent.children.filter(isTag).flatMap((child) => {
    const descendants = 'itemscope' in child.attribs ? [] : listPropertyElements(child);
    return child.attribs.itemprop ? [child, ...descendants] : descendants;
  });
}

function readMicrodataValue(element: Element): unknown {
  if ('itemscope' in element.attribs) return readMicrodataItem(element);
  return element.attribs.content ?? element.attribs.datetime ?? element.attribs.href ?? textContent(element);
}

function readMicrodataItem(element: Element): MarkupItem {
  const entries = listPropertyElements(element).map(
    (child) => [child.attribs.itemprop ?? '', readMicrodataValue(child)] as const,
  );
  return { ...Object.fromEntries(entries), '@type': element.attribs.itemtype };
}

export function listMarkupItems(document: Document): MarkupItem[] {
  return [
    ...selectAll<AnyNode, Element>('script[type="application/ld+json"]', document).flatMap(readJsonLd),
    ...selectAll<AnyNode, Element>('[itemtype$="Reservation"]', document).map(readMicrodataItem),
  ];
}

/** The first non-empty text at one of the dot-separated `paths`. */
export function readItemText(item: MarkupItem, ...paths: string[]): string | undefined {
  return paths
    .map((path) =>
      path.split('.').reduce<unknown>((value, key) => (isPlainObject(value) ? value[key] : null), item),
    )
    .map((value) => (typeof value === 'string' || typeof value === 'number' ? String(value).trim() : ''))
    .find(Boolean);
}
