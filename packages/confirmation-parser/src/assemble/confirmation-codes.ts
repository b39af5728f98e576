import { maxBy, minBy } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import { isPronounceable } from '../tag/code-shapes';
import type { CodeTag } from '../tag/codes';
import type { CodeKind } from '../tag/keyword-kinds';
import {
  findSpanAfter,
  findSpanBefore,
  getDistance,
  listNeighbours,
  overlapsAny,
  type Span,
} from '../text/spans';
import type { Booking } from './booking';
import { MAX_DETAIL_DISTANCE } from './details';

interface Candidate {
  tag: CodeTag;
  /** The part of the score that is the same for every booking. */
  score: number;
  /** The part that applies to flights only. */
  flightScore: number;
  /** The booking that the code belongs to by its position. Like `nearest`, it is set only among several. */
  owner: Booking | undefined;
  nearest: Booking | undefined;
}

/** The supplier's own code is the one that the traveller needs at the desk. */
const KIND_SCORES: Record<ParsedSegment['type'], Partial<Record<CodeKind, number>>> = {
  flight: { airlineCode: 10, code: 4, otherCode: 1 },
  hotel: { hotelCode: 9, code: 4, otherCode: 1 },
  car: { code: 4, otherCode: 1 },
  rail: { code: 4, otherCode: 1, ticketNumber: -2 },
};
const SCORES = {
  direct: 3.5,
  recordLocator: 4,
  orderNumber: -3,
  ownSection: 2,
  nearOtherType: -2.5,
  possibleWord: -4,
};
const RECORD_LOCATOR = /^(?!\d+$)[A-Z\d]{5,7}$/;
const ORDER_NUMBER = /^\d{10,}$/;
const MAX_CANDIDATE_COUNT = 1000;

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

function scoreCandidate({ tag, score, flightScore, owner, nearest }: Candidate, booking: Booking): number {
  const { type } = booking.segment;
  return (
    score +
    (KIND_SCORES[type][tag.kind] ?? 0) +
    (type === 'flight' ? flightScore : 0) +
    (owner === booking ? SCORES.ownSection : 0) +
    (nearest && nearest.segment.type !== type ? SCORES.nearOtherType : 0) +
    1 / (2 + getDistance(tag, booking))
  );
}

/** True if a labelled code other than the first of the text stands near `span`. */
export function hasSeparateCode(codes: CodeTag[], span: Span): boolean {
  return codes.some(
    (tag) => tag.isDirect && tag.code !== codes[0]?.code && getDistance(tag, span) <= MAX_DETAIL_DISTANCE,
  );
}

/** The code of each of `bookings`. */
export function selectConfirmationCodes(allCodes: CodeTag[], bookings: Booking[]): (string | undefined)[] {
  const designators = new Set(bookings.map(({ segment }) => `${segment.carrierCode}${segment.flightNumber}`));
  const codes = allCodes
    .filter(({ code }) => !designators.has(code.replace(/(?<=^..)0+/, '')))
    .slice(0, MAX_CANDIDATE_COUNT);
  const candidates = codes.map((tag) => ({
    tag,
    score:
      (tag.isDirect ? SCORES.direct : 0) +
      (isPronounceable(tag.code.toLowerCase()) ? SCORES.possibleWord : 0),
    flightScore:
      (RECORD_LOCATOR.test(tag.code) ? SCORES.recordLocator : 0) +
      (ORDER_NUMBER.test(tag.code) ? SCORES.orderNumber : 0),
    owner: bookings.length > 1 ? findOwner(tag, codes, bookings) : undefined,
    nearest:
      bookings.length > 1
        ? minBy(listNeighbours(bookings, tag, 1), (booking) => getDistance(tag, booking))
        : undefined,
  }));
  return bookings.map(
    (booking) =>
      maxBy(
        candidates.filter(({ tag }) => tag.kind in KIND_SCORES[booking.segment.type]),
        (candidate) => scoreCandidate(candidate, booking),
      )?.tag.code,
  );
}
