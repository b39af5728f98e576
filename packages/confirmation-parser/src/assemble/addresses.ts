import { compact, minBy, uniq } from 'es-toolkit';
import { findCitiesNamed } from '../places/cities';
import { findCountryCodes } from '../places/countries';
import { findCitiesInText } from '../resolve/cities';
import { hasKind, listKeywords } from '../tag/keywords';
import { containsDateOrTime, type TaggedText } from '../tag/tag-text';
import { isParticle, isSentence } from '../tag/word-classes';
import { findCellInColumn, findNextCell, getCell } from '../text/cells';
import { getLine, getText } from '../text/source-text';
import { getDistance, listSpansIn, listSpansNear, overlapsAny, type Span } from '../text/spans';
import { findLabelledValue, readValue } from './labelled-values';

const POSTAL_CODE = /(?<![a-z\d])\d{4,6}(?!\d)|\d{3} \d\d|\d\d-\d{3}|\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}\b/;
const STREET =
  /^(?:rue|avenue|via|viale|corso|piazza|calle|avenida|paseo|rua|ul\.|ул\.) | (?:street|road|avenue|lane|drive|square|way)$|(?:stra(?:ß|ss)e|platz|gasse|straat|gatan|vägen)$/;
const PHONE_OR_TAX_NUMBER = /^[a-z]{1,4}\.? \+?(?:[ ()-]{0,2}\d){10}/;
const MAX_LINE_COUNT = 3;
const MAX_LINE_LENGTH = 140;
const MAX_CONTINUATION_LENGTH = 50;
const MAX_LABEL_DISTANCE = 900;

export function isStreet(text: string): boolean {
  return STREET.test(text);
}

function isAddressLine(tagged: TaggedText, cell: Span, maxLength: number): boolean {
  const text = getText(tagged, cell);
  if (text.length > maxLength || /[:@€$£%!?]/.test(text) || containsDateOrTime(tagged, cell)) return false;
  const words = listSpansIn(tagged.words, cell).filter(
    (word) => word.wordClass !== 'number' && !isParticle(word),
  );
  const [first] = words;
  // "Place", "Via" and "No." are labels elsewhere.
  const startsWithLabel =
    first?.wordClass === 'label' &&
    first.keyword &&
    !hasKind(first.keyword, 'seat', 'railDetail', 'direction') &&
    first.key !== 'no';
  return first !== undefined && !startsWithLabel && !isSentence(words);
}

function continuesAddress(tagged: TaggedText, cell: Span): boolean {
  if (!isAddressLine(tagged, cell, MAX_CONTINUATION_LENGTH)) return false;
  const text = getText(tagged, cell);
  if (PHONE_OR_TAX_NUMBER.test(text)) return false;
  return (
    POSTAL_CODE.test(text) ||
    findCountryCodes(text).length > 0 ||
    findCitiesNamed(text.replace(/,.*/, '')).length > 0
  );
}

function removePhoneNumber(tagged: TaggedText, span: Span): Span {
  return { ...span, end: listSpansIn(listKeywords(tagged, 'phone'), span)[0]?.start ?? span.end };
}

/** The next cell and the one below. The first cells of two lines are in one column, however many follow them. */
function listFollowingCells(tagged: TaggedText, span: Span): Span[] {
  const isFirstCell = getCell(tagged, span).start === getLine(tagged, span).start;
  const cellBelow = isFirstCell ? tagged.lines[span.line + 1]?.cells[0] : findCellInColumn(tagged, span, 1);
  return uniq(compact([findNextCell(tagged, span), cellBelow]));
}

/** An address that runs down a column does not continue in the next column. */
function findContinuation(tagged: TaggedText, firstLine: Span, line: Span): Span | undefined {
  return listFollowingCells(tagged, line)
    .filter((cell) => cell.line > line.line || line.line === firstLine.line)
    .find((cell) => continuesAddress(tagged, cell));
}

/** Joins `firstLine` with the short lines that continue it. */
function readAddress(tagged: TaggedText, firstLine: Span): string {
  const lines = [firstLine];
  let next = findContinuation(tagged, firstLine, firstLine);
  while (next && lines.length < MAX_LINE_COUNT) {
    lines.push(next);
    next = findContinuation(tagged, firstLine, next);
  }
  return lines.map((line) => readValue(tagged, removePhoneNumber(tagged, line))).join(', ');
}

/** An unlabelled address has a number, and a city or a postal code. */
function findAddressAt(tagged: TaggedText, span: Span | undefined): string | undefined {
  const firstLine = span && removePhoneNumber(tagged, span);
  if (!firstLine || !isAddressLine(tagged, firstLine, MAX_LINE_LENGTH)) return undefined;
  if (!/[\d,]/.test(getText(tagged, firstLine)) && !isStreet(getText(tagged, firstLine))) return undefined;
  const address = readAddress(tagged, firstLine);
  const isAddress =
    POSTAL_CODE.test(address.toLowerCase()) || (/\d/.test(address) && findCitiesInText(address).length > 0);
  return isAddress ? address : undefined;
}

/** The unlabelled address in the rest of the cell of `name`, in the next cell or in the one below. */
export function findAddressAfter(tagged: TaggedText, name: Span, transport: Span[] = []): string | undefined {
  const cell = getCell(tagged, name);
  const [separator] = /^ ?[,•·–-] ?/.exec(tagged.text.slice(name.end, cell.end)) ?? [];
  const rest = separator && { ...cell, start: name.end + separator.length };
  // Without a number, the rest is the district or city of the name.
  if (rest && /\d/.test(getText(tagged, rest))) return findAddressAt(tagged, rest);
  return compact([...listFollowingCells(tagged, name), rest])
    .filter((candidate) => !overlapsAny(transport, getLine(tagged, candidate)))
    .map((candidate) => findAddressAt(tagged, candidate))
    .find(Boolean);
}

/** The first cell shortly after `name` that has a postal code and a city. */
export function findPostalLine(tagged: TaggedText, name: Span, transport: Span[]): string | undefined {
  return tagged.lines
    .slice(name.line + 1, name.line + 2 * MAX_LINE_COUNT)
    .filter((line) => !overlapsAny(transport, line))
    .flatMap(({ cells }) => cells)
    .filter((line) => isAddressLine(tagged, line, MAX_LINE_LENGTH) && POSTAL_CODE.test(getText(tagged, line)))
    .map((line) => readValue(tagged, line))
    .find((text) => findCitiesInText(text).length > 0);
}

/** The value of the address label nearest to `name`. */
export function findLabelledAddress(tagged: TaggedText, name: Span): string | undefined {
  const values = listSpansNear(listKeywords(tagged, 'address'), name, MAX_LABEL_DISTANCE)
    .flatMap((label) => findLabelledValue(tagged, label) ?? [])
    .filter((value) => !getText(tagged, value).includes('@'));
  const value =
    values.find(({ start }) => start > name.start) ?? minBy(values, (span) => getDistance(span, name));
  return value && readAddress(tagged, value);
}
