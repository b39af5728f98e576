import type { City } from '@business-travel/domain/places';
import { findAirportsByName } from '@business-travel/reference-data/airports';
import { findCitiesByName } from '@business-travel/reference-data/cities';
import { minBy } from 'es-toolkit';
import { findCitiesInText, findCountryCodes } from '../resolve/cities';
import { isMajorAirport } from '../tag/airport-lookup';
import { getCell } from '../tag/cells';
import { filterKeywords, FUNCTION_WORD_KINDS, hasKind, NAME_PART_KINDS } from '../tag/keywords';
import { createSpan, findSpanAfter, getDistance, getText, listSpansNear, type Span } from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';
import { containsDateOrTime, findLabelledValue, readValue } from './labelled-values';

const POSTAL_CODE = /\d{4}|\d{3} \d\d|\d\d-\d{3}|\b\d[A-Z]{2}\b/i;
const STREET =
  /^(?:rue|avenue|via|viale|corso|piazza|calle|avenida|paseo|rua|ul\.|ул\.) | (?:street|road|avenue|lane|drive|square|way)$|(?:stra(?:ß|ss)e|platz|gasse|straat|gatan|vägen)$/i;
const MAX_LINE_COUNT = 3;
const MAX_LINE_LENGTH = 140;
const MAX_CONTINUATION_LENGTH = 50;
const MAX_LABEL_DISTANCE = 900;

export function isStreet(text: string): boolean {
  return STREET.test(text);
}

function isAddressLine(tagged: TaggedText, cell: Span, maxLength: number): boolean {
  const text = getText(tagged, cell);
  const keyword = findSpanAfter(tagged.keywords, cell.start);
  const startsWithLabel =
    keyword !== undefined &&
    /^[\d\s【[■]{0,3}$/.test(tagged.text.slice(cell.start, Math.min(keyword.start, cell.start + 4))) &&
    !hasKind(keyword, 'seat', 'railDetail', ...FUNCTION_WORD_KINDS, ...NAME_PART_KINDS) &&
    !/^(?:via|no\.) /i.test(text);
  return (
    text.length <= maxLength &&
    /\p{L}/u.test(text) &&
    !/[:@€$£]/.test(text) &&
    !startsWithLabel &&
    !containsDateOrTime(tagged, cell)
  );
}

function getNextCell(tagged: TaggedText, span: Span): Span {
  return getCell(tagged, createSpan(tagged, Math.min(getCell(tagged, span).end + 1, tagged.text.length), 0));
}

function continuesAddress(tagged: TaggedText, cell: Span): boolean {
  if (!isAddressLine(tagged, cell, MAX_CONTINUATION_LENGTH)) return false;
  const text = getText(tagged, cell);
  return (
    POSTAL_CODE.test(text) ||
    findCountryCodes(text).length > 0 ||
    findCitiesByName(text.replace(/,.*/, '')).length > 0
  );
}

/** Joins `firstLine` with the short lines that continue it. */
function readAddress(tagged: TaggedText, firstLine: Span): string {
  const lines = [firstLine];
  let next = getNextCell(tagged, firstLine);
  while (
    lines.length < MAX_LINE_COUNT &&
    next.end > (lines.at(-1)?.end ?? 0) &&
    continuesAddress(tagged, next)
  ) {
    lines.push(next);
    next = getNextCell(tagged, next);
  }
  return lines.map((line) => readValue(tagged, line)).join(', ');
}

/** The unlabelled address that follows `name`: it has a number, and a city or a postal code. */
export function findAddressAfter(tagged: TaggedText, name: Span): string | undefined {
  const cell = getCell(tagged, name);
  const [separator] = /^ ?[,•·–-] ?/.exec(tagged.text.slice(name.end, cell.end)) ?? [];
  const firstLine = separator ? { ...cell, start: name.end + separator.length } : getNextCell(tagged, name);
  if (firstLine.start < name.end || !isAddressLine(tagged, firstLine, MAX_LINE_LENGTH)) return undefined;
  if (!/[\d,]/.test(getText(tagged, firstLine)) && !isStreet(getText(tagged, firstLine))) return undefined;
  const address = readAddress(tagged, firstLine);
  return POSTAL_CODE.test(address) || (/\d/.test(address) && findCitiesInText(address).length > 0)
    ? address
    : undefined;
}

/** The first line shortly after `name` that has a postal code and a city. */
export function findPostalLine(tagged: TaggedText, name: Span): string | undefined {
  return tagged.lines
    .slice(name.line + 1, name.line + 2 * MAX_LINE_COUNT)
    .filter((line) => isAddressLine(tagged, line, MAX_LINE_LENGTH))
    .map((line) => readValue(tagged, line))
    .find((text) => POSTAL_CODE.test(text) && findCitiesInText(text).length > 0);
}

/** For a mail without an address: the one large city that the lines around `span` name, if there is only one. */
export function findOnlyCity(tagged: TaggedText, span: Span): City | undefined {
  const cities = listSpansNear(tagged.lines, span, MAX_LABEL_DISTANCE)
    .flatMap((line) => findCitiesInText(getText(tagged, line)).slice(0, 1))
    .filter(({ name }) => findAirportsByName(name).some(({ iataCode }) => isMajorAirport(iataCode)));
  return cities.every(({ name }) => name === cities[0]?.name) ? cities[0] : undefined;
}

/** The value of the address label nearest to `name`. */
export function findLabelledAddress(tagged: TaggedText, name: Span): string | undefined {
  const values = filterKeywords(listSpansNear(tagged.keywords, name, MAX_LABEL_DISTANCE), 'address')
    .flatMap((label) => findLabelledValue(tagged, label) ?? [])
    .filter((value) => !getText(tagged, value).includes('@'));
  const value =
    values.find(({ start }) => start > name.start) ?? minBy(values, (span) => getDistance(span, name));
  return value && readAddress(tagged, value);
}
