import { maxBy } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import type { CodeKind, CodeTag } from '../tag/codes';
import { findSpanAfter, findSpanBefore, getDistance, overlapsAny } from '../tag/spans';
import type { Booking } from './booking';

/** The supplier's own code is the one that the traveller needs at the desk. */
const KIND_SCORES: Record<ParsedSegment['type'], Partial<Record<CodeKind, number>>> = {
  flight: { airlineCode: 10, code: 4, otherCode: 1 },
  hotel: { hotelCode: 9, code: 4, otherCode: 1 },
  car: { code: 4, otherCode: 1 },
  rail: { code: 4, otherCode: 1, ticketNumber: -2 },
};
const SCORES = { direct: 3.5, recordLocatorShape: 4, ownSection: 2, possibleWord: -1 };
const POSSIBLE_WORD = /^(?!.{6}$)[A-Z]+$/;
const RECORD_LOCATOR = /^(?!\d+$)[A-Z\d]{5,7}$/;

/** Codes follow their bookings if the last booking has one after it, and precede them otherwise. */
function findOwner(code: CodeTag, codes: CodeTag[], bookings: Booking[]): Booking | undefined {
  const lastCode = codes.findLast(({ kind, isDirect }) => kind === code.kind && isDirect);
  const isRepeated = codes.some(
    (other) => other.code === lastCode?.code && other.start < (bookings[0]?.start ?? 0),
  );
  const followsBooking = !isRepeated && (lastCode?.start ?? 0) > (bookings.at(-1)?.start ?? 0);
  return followsBooking || overlapsAny(bookings, code)
    ? findSpanBefore(bookings, code.start)
    : findSpanAfter(bookings, code.start);
}

export function selectConfirmationCode(
  codes: CodeTag[],
  booking: Booking,
  bookings: Booking[],
): string | undefined {
  const { type } = booking.segment;
  const designators = new Set(bookings.map(({ segment }) => `${segment.carrierCode}${segment.flightNumber}`));
  const candidates = codes.filter(
    ({ kind, code }) => kind in KIND_SCORES[type] && !designators.has(code.replace(/(?<=^..)0+/, '')),
  );
  return maxBy(
    candidates,
    (tag) =>
      (KIND_SCORES[type][tag.kind] ?? 0) +
      (POSSIBLE_WORD.test(tag.code) ? SCORES.possibleWord : 0) +
      (tag.isDirect ? SCORES.direct : 0) +
      (type === 'flight' && RECORD_LOCATOR.test(tag.code) ? SCORES.recordLocatorShape : 0) +
      (bookings.length > 1 && findOwner(tag, codes, bookings) === booking ? SCORES.ownSection : 0) +
      1 / (2 + getDistance(tag, booking)),
  )?.code;
}
