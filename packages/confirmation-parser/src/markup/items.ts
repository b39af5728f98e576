import { decodeHTMLStrict } from 'entities';
import { attempt, isPlainObject } from 'es-toolkit';
import {
  getAttribute,
  getTextContent,
  listChildElements,
  type HtmlDocument,
  type HtmlElement,
} from '../normalize/html-tree';

/** A schema.org item in the shape of JSON-LD. */
export type MarkupItem = Record<string, unknown>;

function listJsonLdItems(value: unknown): MarkupItem[] {
  if (Array.isArray(value)) return value.flatMap(listJsonLdItems);
  if (!isPlainObject(value)) return [];
  return [value, ...listJsonLdItems(value['@graph']), ...listJsonLdItems(value.subReservation)];
}

/** Mail templates produce line breaks inside strings, comments, and extra or missing commas. */
function repairJson(source: string): string {
  return `[${source}]`
    .replace(/\s+/g, ' ')
    .replace(/ \/\*.{0,200}?\*\//g, '')
    .replace(/, ?(?=[}\]])/g, '')
    .replace(/\} ?\{/g, '},{')
    .replace(/(?<=["}\]\d]) (?="@?\w{1,40}" ?:)/g, ',');
}

/** JSON that is beyond repair yields nothing, and the text stages still read the mail. */
function readJsonLd(script: HtmlElement): MarkupItem[] {
  const [, items] = attempt(() => listJsonLdItems(JSON.parse(repairJson(getTextContent(script)))));
  return items ?? [];
}

function isItem(element: HtmlElement): boolean {
  return getAttribute(element, 'itemscope') !== undefined;
}

function listPropertyElements(parent: HtmlElement): HtmlElement[] {
  return listChildElements(parent).flatMap((child) => {
    const descendants = isItem(child) ? [] : listPropertyElements(child);
    return getAttribute(child, 'itemprop') ? [child, ...descendants] : descendants;
  });
}

function readMicrodataValue(element: HtmlElement): unknown {
  if (isItem(element)) return readMicrodataItem(element);
  const values = ['content', 'datetime', 'href'].map((name) => getAttribute(element, name));
  return values.find((value) => value !== undefined) ?? getTextContent(element);
}

function readMicrodataItem(element: HtmlElement): MarkupItem {
  const entries = listPropertyElements(element).map(
    (child) => [getAttribute(child, 'itemprop') ?? '', readMicrodataValue(child)] as const,
  );
  return { ...Object.fromEntries(entries), '@type': getAttribute(element, 'itemtype') };
}

export function listMarkupItems(parent: HtmlDocument | HtmlElement): MarkupItem[] {
  return listChildElements(parent).flatMap((element) => {
    if (getAttribute(element, 'type') === 'application/ld+json') return readJsonLd(element);
    const nestedItems = listMarkupItems(element);
    return getAttribute(element, 'itemtype')?.endsWith('Reservation')
      ? [readMicrodataItem(element), ...nestedItems]
      : nestedItems;
  });
}

/** Any value can be a list, and a text can stand for an item with that name. */
function readProperty(value: unknown, key: string): unknown {
  if (typeof value === 'string' && key === 'name') return value;
  const property: unknown = isPlainObject(value) ? value[key] : undefined;
  return Array.isArray(property) ? property[0] : property;
}

/** The first non-empty text at one of the dot-separated `paths`. Templates escape it as HTML even in JSON. */
export function readItemText(item: MarkupItem, ...paths: string[]): string | undefined {
  return paths
    .map((path) => path.split('.').reduce(readProperty, item))
    .map((value) =>
      typeof value === 'string' || typeof value === 'number' ? decodeHTMLStrict(String(value)).trim() : '',
    )
    .find(Boolean);
}
