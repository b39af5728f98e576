import { maxBy } from 'es-toolkit';
import { findCellInColumn } from '../tag/cells';
import { filterKeywords, type KeywordKind } from '../tag/keywords';
import { findPrice, type Price } from '../tag/prices';
import { listSpansBetween } from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';
import type { Booking } from './booking';

const MAX_VALUE_LENGTH = 60;
export const MAX_DETAIL_DISTANCE = 400;
const SEAT_PATTERNS = new Map([
  ['flight', /^[\s:.)]*0?(\d{1,2}[A-L])\b/i],
  ['rail', /^[\s:.)]*(\d{1,3}[A-F]?)\b(?![:./]\d)/i],
]);
const PHONE_NUMBER = /^[\s:.】\]]*(\(?\+?\d[\d ()./-]{5,22}\d)/;
const TERMINAL = /^[ \t:]*(T?\d{1,2}[A-Z]?|[A-Z])(?![\p{L}\d]|[:.]\d)/iu;

/** The first capture of `pattern` after or below a label of `kind` between the offsets `start` and `end`. */
function findLabelledMatch(
  tagged: TaggedText,
  kind: KeywordKind,
  pattern: RegExp,
  start: number,
  end: number,
): string | undefined {
  return filterKeywords(listSpansBetween(tagged.keywords, start, end), kind)
    .flatMap((label) => {
      const cellBelow = findCellInColumn(tagged, label, 1);
      const isHeading = cellBelow && /^:?\n/.test(tagged.text.slice(label.end, label.end + 2));
      const isColumn = cellBelow && tagged.text.charAt(label.end) === '\t';
      if (isHeading) return [cellBelow.start];
      return isColumn ? [label.end, cellBelow.start] : [label.end];
    })
    .map((offset) => pattern.exec(tagged.text.slice(offset, offset + MAX_VALUE_LENGTH))?.[1])
    .find(Boolean);
}

export function findSeat(tagged: TaggedText, booking: Booking, bookings: Booking[]): string | undefined {
  const next = bookings[bookings.indexOf(booking) + 1];
  const start = booking.start - (bookings.length === 1 ? MAX_DETAIL_DISTANCE : 0);
  const pattern = SEAT_PATTERNS.get(booking.segment.type);
  const end = Math.min(next?.start ?? Infinity, booking.end + MAX_DETAIL_DISTANCE);
  return pattern && findLabelledMatch(tagged, 'seat', pattern, start, end)?.toUpperCase();
}

export function findTerminal(tagged: TaggedText, start: number, end: number): string | undefined {
  return findLabelledMatch(tagged, 'terminal', TERMINAL, start, end)?.toUpperCase();
}

export function findPhoneNumber(tagged: TaggedText, start: number, end: number): string | undefined {
  return findLabelledMatch(tagged, 'phone', PHONE_NUMBER, start, end);
}

/** The largest total in the currency of the first one, since subtotals carry the same label. */
export function findTotalPrice(tagged: TaggedText): Price | undefined {
  const prices = filterKeywords(tagged.keywords, 'total').flatMap(
    ({ end }) =>
      findPrice(
        tagged.text
          .slice(end, end + MAX_VALUE_LENGTH)
          .split('\n', 2)
          .join('\n'),
      ) ?? [],
  );
  const comparablePrices = prices.filter(({ priceCurrency }) => priceCurrency === prices[0]?.priceCurrency);
  return maxBy(comparablePrices, ({ priceMinorUnits = 0 }) => priceMinorUnits);
}
