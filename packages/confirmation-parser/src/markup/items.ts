import { isTag, type Document, type Element } from 'domhandler';
import { findAll, textContent } from 'domutils';
import { attempt, isPlainObject } from 'es-toolkit';

/** A schema.org item in the shape of JSON-LD. */
export type MarkupItem = Record<string, unknown>;

function listJsonLdItems(value: unknown): MarkupItem[] {
  if (Array.isArray(value)) return value.flatMap(listJsonLdItems);
  if (!isPlainObject(value)) return [];
  return [value, ...listJsonLdItems(value['@graph']), ...listJsonLdItems(value.subReservation)];
}

/** Mail templates produce line breaks and HTML escapes inside strings, and extra or missing commas. */
function repairJson(source: string): string {
  return `[${source}]`
    .replace(/\s+/g, ' ')
    .replaceAll('&amp;', '&')
    .replace(/, ?(?=[}\]])/g, '')
    .replace(/\} ?\{/g, '},{');
}

/** JSON that is beyond repair yields nothing, and the text stages still read the mail. */
function readJsonLd(script: Element): MarkupItem[] {
  const [, items] = attempt(() => listJsonLdItems(JSON.parse(repairJson(textContent(script)))));
  return items ?? [];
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

function isMarkupRoot({ attribs }: Element): boolean {
  return attribs.type === 'application/ld+json' || Boolean(attribs.itemtype?.endsWith('Reservation'));
}

export function listMarkupItems(document: Document): MarkupItem[] {
  return findAll(isMarkupRoot, document.children).flatMap((element) =>
    element.name === 'script' ? readJsonLd(element) : [readMicrodataItem(element)],
  );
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
