import { compact, minBy, uniq } from 'es-toolkit';
import { findCitiesInText } from '../resolve/cities';
import { consistsOfCode } from '../tag/code-shapes';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { findCellInColumn, findNextCell, getCell } from '../text/cells';
import { getLine, getText } from '../text/source-text';
import { getDistance, listSpansIn, listSpansNear, overlapsAny, type Span } from '../text/spans';
import {
  continuesAddress,
  isAddressLine,
  isPhoneNumberOrRating,
  isStreet,
  POSTAL_CODE,
  trimAddressLine,
} from './address-lines';
import { findLabelledValue, readValue } from './labelled-values';

const MAX_LINE_COUNT = 3;
const MAX_LABEL_DISTANCE = 900;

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
    .find((cell) => getText(tagged, cell) !== getText(tagged, line) && continuesAddress(tagged, cell));
}

/** Joins `firstLine` with the short lines that continue it. */
function readAddress(tagged: TaggedText, firstLine: Span): string {
  const lines = [firstLine];
  let next = findContinuation(tagged, firstLine, firstLine);
  while (next && lines.length < MAX_LINE_COUNT) {
    lines.push(next);
    next = findContinuation(tagged, firstLine, next);
  }
  return lines.map((line) => readValue(tagged, trimAddressLine(tagged, line))).join(', ');
}

/** An unlabelled address has a number, and a city or a postal code. */
function findAddressAt(tagged: TaggedText, span: Span | undefined): string | undefined {
  const firstLine = span && trimAddressLine(tagged, span);
  if (!firstLine || !isAddressLine(tagged, firstLine)) return undefined;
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
  const cells = listFollowingCells(tagged, name).map((next) =>
    isPhoneNumberOrRating(tagged, next) ? findNextCell(tagged, next) : next,
  );
  return compact([...cells, rest])
    .filter((candidate) => !overlapsAny(transport, getLine(tagged, candidate)))
    .map((candidate) => findAddressAt(tagged, candidate))
    .find(Boolean);
}

/** The first cell of `section` shortly after `name` that has a postal code and a city. */
export function findPostalLine(tagged: TaggedText, name: Span, section: Span): string | undefined {
  return tagged.lines
    .slice(name.line + 1, name.line + 2 * MAX_LINE_COUNT)
    .filter((line) => line.end <= section.end)
    .flatMap(({ cells }) => cells)
    .map((cell) => trimAddressLine(tagged, cell))
    .filter((line) => isAddressLine(tagged, line) && POSTAL_CODE.test(getText(tagged, line)))
    .map((line) => readValue(tagged, line))
    .find((text) => findCitiesInText(text).length > 0);
}

/** The value of the address label in `section` that is nearest to `name`. */
export function findLabelledAddress(tagged: TaggedText, name: Span, section: Span): string | undefined {
  const labels = listSpansNear(listKeywords(tagged, 'address'), name, MAX_LABEL_DISTANCE);
  const values = listSpansIn(labels, section)
    .flatMap((label) => findLabelledValue(tagged, label) ?? [])
    .filter((value) => !getText(tagged, value).includes('@') && !consistsOfCode(tagged, value));
  const value =
    values.find(({ start }) => start > name.start) ?? minBy(values, (span) => getDistance(span, name));
  return value && readAddress(tagged, value);
}
