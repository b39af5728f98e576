import { maxBy } from 'es-toolkit';
import type { KeywordKind } from '../tag/keyword-kinds';
import { listKeywords } from '../tag/keywords';
import { findPrice, type Price } from '../tag/prices';
import type { TaggedText } from '../tag/tag-text';
import { findCellInColumn, getCell } from '../text/cells';
import { getLine, getText, getTextAfter, matchAt } from '../text/source-text';
import { listSpansBetween, type Span } from '../text/spans';
import type { Booking } from './booking';

const MAX_PRICE_DISTANCE = 80;
export const MAX_DETAIL_DISTANCE = 400;
const SEAT_PATTERNS = new Map([
  ['flight', /[\s:.)]*0?(\d{1,2}[a-l])\b(?! \d+ ?m)/y],
  ['rail', /[\s:.)]*(\d{1,3}[a-f]?)\b(?![:./,]\d)/y],
]);
const PHONE_NUMBER = /[\s:.】\]]*(\(?\+?\d[\d ()./-]{5,22}\d)/y;

/** The first capture of the sticky `pattern` after or below `label`. */
export function readLabelledMatch(tagged: TaggedText, label: Span, pattern: RegExp): string | undefined {
  const ending = getTextAfter(tagged, label, 2);
  const cellBelow = /^:?[\t\n]/.test(ending) ? findCellInColumn(tagged, label, 1) : undefined;
  const below = cellBelow && matchAt(tagged, pattern, cellBelow.start)?.[1];
  return cellBelow && ending.includes('\n') ? below : (matchAt(tagged, pattern, label.end)?.[1] ?? below);
}

function findLabelledMatch(
  tagged: TaggedText,
  kind: KeywordKind,
  pattern: RegExp,
  start: number,
  end: number,
): string | undefined {
  return listSpansBetween(listKeywords(tagged, kind), start, end)
    .map((label) => readLabelledMatch(tagged, label, pattern))
    .find(Boolean);
}

/** The seat of each of `bookings`. A table of seats after the last one would all be taken for that one's. */
export function findSeats(tagged: TaggedText, bookings: Booking[]): (string | undefined)[] {
  const seats = bookings.map((booking, index) => {
    const start = booking.start - (bookings.length === 1 ? MAX_DETAIL_DISTANCE : 0);
    const end = Math.min(bookings[index + 1]?.start ?? Infinity, booking.end + MAX_DETAIL_DISTANCE);
    const pattern = SEAT_PATTERNS.get(booking.segment.type);
    return pattern && findLabelledMatch(tagged, 'seat', pattern, start, end)?.toUpperCase();
  });
  const isAmbiguous =
    bookings.at(-2)?.segment.type === bookings.at(-1)?.segment.type && !seats.slice(0, -1).some(Boolean);
  return isAmbiguous ? [] : seats;
}

/** The first labelled phone number in or shortly after `span`. */
export function findPhoneNumber(tagged: TaggedText, span: Span): string | undefined {
  return findLabelledMatch(tagged, 'phone', PHONE_NUMBER, span.start, span.end + MAX_DETAIL_DISTANCE);
}

/** The rest of the line of `label` if it has a number, or else the cell below. */
function readAmountText(tagged: TaggedText, label: Span): string {
  const line = getLine(tagged, label);
  const rest = tagged.text.slice(label.end, Math.min(line.end, label.end + MAX_PRICE_DISTANCE));
  if (/\d/.test(rest) || getCell(tagged, label).end > label.end + MAX_PRICE_DISTANCE / 2) return rest;
  const nextLine = tagged.lines[label.line + 1];
  const below =
    line.cells.length > 1 && nextLine?.cells.length !== 1 ? findCellInColumn(tagged, label, 1) : nextLine;
  return below ? getText(tagged, below).slice(0, MAX_PRICE_DISTANCE) : '';
}

/** The largest total in the currency of the first one, since subtotals carry the same label. */
export function findTotalPrice(tagged: TaggedText): Price | undefined {
  const prices = listKeywords(tagged, 'total').flatMap(
    (label) => findPrice(readAmountText(tagged, label)) ?? [],
  );
  const comparablePrices = prices.filter(({ priceCurrency }) => priceCurrency === prices[0]?.priceCurrency);
  return maxBy(comparablePrices, ({ priceMinorUnits = 0 }) => priceMinorUnits);
}
