import { maxBy, memoize } from 'es-toolkit';
import { getDatePart, type ParsedSegment } from '../parsed-segment';
import { isPronounceable } from '../tag/code-shapes';
import type { CodeTag } from '../tag/codes';
import type { CodeKind } from '../tag/keyword-kinds';
import { listStatusPhrases } from '../tag/status-phrases';
import type { TaggedText } from '../tag/tag-text';
import { getLine } from '../text/source-text';
import { getDistance, overlapsAny, type Span } from '../text/spans';
import { hasSeveralTypes, type Booking } from './booking';
import { findCodeOwners, findTypeHeading } from './code-owners';
import { namesFlight, namesVendor, readCodeRow, type CodeRow } from './code-rows';
import { MAX_DETAIL_DISTANCE } from './details';

interface Candidate {
  tag: CodeTag;
  /** The part of the score that is the same for every booking of one type. */
  score: number;
  /** The one of several bookings that the code belongs to by its position. */
  owner: ParsedSegment | undefined;
  /** A code above the first booking or below the last one can apply to all of them. */
  isBetweenBookings: boolean;
  row: CodeRow;
}

/** The supplier's own code is the one that the traveller needs at the desk. */
const KIND_SCORES: Record<ParsedSegment['type'], Partial<Record<CodeKind, number>>> = {
  flight: { airlineCode: 10, code: 4, supplierCode: 3, otherCode: 1 },
  hotel: { supplierCode: 9, code: 4, otherCode: 1 },
  car: { supplierCode: 9, code: 4, otherCode: 1 },
  rail: { code: 4, supplierCode: 3, otherCode: 1, ticketNumber: -2 },
};
const SCORES = {
  direct: 3.5,
  confirmation: 0.5,
  recordLocator: 4,
  orderNumber: -3,
  possibleWord: -4,
  agencyHeader: -1.5,
};
/** By the relation of a booking to the owner of a code. */
const OWNER_SCORES = {
  namedBooking: 3,
  sameBooking: 2.5,
  sameVendor: 1,
  otherVendor: -3.5,
  otherVendorBetweenBookings: -10,
};
const RECORD_LOCATOR = /^(?!\d+$)[A-Z\d]{5,7}$/;
const ORDER_NUMBER = /^\d{10,}$/;

const MAX_CANDIDATE_COUNT = 1000;

function getVendor({ type, carrierCode, name }: ParsedSegment): string | undefined {
  return type === 'hotel' || type === 'car' ? name?.toLowerCase() : carrierCode;
}

function scoreOwner({ owner, isBetweenBookings, row }: Candidate, segment: ParsedSegment): number {
  if (namesFlight(row, segment) || (!isBetweenBookings && namesVendor(row, segment)))
    return OWNER_SCORES.namedBooking;
  if (!owner) return 0;
  if (segment.type !== owner.type || getVendor(segment) !== getVendor(owner))
    return isBetweenBookings ? OWNER_SCORES.otherVendorBetweenBookings : OWNER_SCORES.otherVendor;
  // The owner can be another mention of the booking, such as a row of a summary.
  const isSameBooking =
    segment.type === 'rail'
      ? segment.startLocal === owner.startLocal
      : segment.flightNumber === owner.flightNumber &&
        getDatePart(segment.startLocal) === getDatePart(owner.startLocal);
  return isSameBooking ? OWNER_SCORES.sameBooking : OWNER_SCORES.sameVendor;
}

function scoreCandidate(candidate: Candidate, booking: Booking): number {
  return (
    candidate.score + scoreOwner(candidate, booking.segment) + 1 / (2 + getDistance(candidate.tag, booking))
  );
}

/** How well the label and the form of a code suit a booking of `type`. */
function scoreType({ kind, code }: CodeTag, type: ParsedSegment['type']): number {
  const kindScore = KIND_SCORES[type][kind] ?? -Infinity;
  if (type !== 'flight') return kindScore;
  return (
    kindScore +
    (RECORD_LOCATOR.test(code) ? SCORES.recordLocator : 0) +
    (ORDER_NUMBER.test(code) ? SCORES.orderNumber : 0)
  );
}

/** True if a labelled code other than the first of the text stands near `span`. */
export function hasSeparateCode(codes: CodeTag[], span: Span): boolean {
  return codes.some(
    (tag) =>
      tag.isDirect &&
      tag.kind !== 'airlineCode' &&
      tag.code !== codes[0]?.code &&
      getDistance(tag, span) <= MAX_DETAIL_DISTANCE,
  );
}

/** In "Booking 12345 has been cancelled", the code refers to the booking below that has it. */
function removeCancellationReferences(tagged: TaggedText, codes: CodeTag[]): CodeTag[] {
  const cancellations = listStatusPhrases(tagged, 'cancellation');
  return codes.filter(
    (tag) =>
      !overlapsAny(cancellations, getLine(tagged, tag)) ||
      !codes.some(({ code, line }) => code === tag.code && line > tag.line),
  );
}

/** The code of each of `bookings`. */
export function selectConfirmationCodes(
  tagged: TaggedText,
  allCodes: CodeTag[],
  bookings: Booking[],
): (string | undefined)[] {
  const designators = new Set(bookings.map(({ segment }) => `${segment.carrierCode}${segment.flightNumber}`));
  const possibleCodes = allCodes
    .filter(({ code }) => !designators.has(code.replace(/(?<=^..)0+/, '')))
    .slice(0, MAX_CANDIDATE_COUNT);
  const codes = removeCancellationReferences(tagged, possibleCodes);
  const owners = findCodeOwners(tagged, codes, bookings);
  const [first] = bookings;
  const headerEnd = first && hasSeveralTypes(bookings) ? (findTypeHeading(tagged, first) ?? first).start : 0;
  const candidates = codes.map((tag, index) => ({
    tag,
    score:
      (tag.isDirect ? SCORES.direct : 0) +
      (tag.isConfirmation ? SCORES.confirmation : 0) +
      (tag.start < headerEnd ? SCORES.agencyHeader : 0) +
      (isPronounceable(tag.code.toLowerCase()) ? SCORES.possibleWord : 0),
    owner: owners[index]?.segment,
    row: readCodeRow(tagged, tag),
    isBetweenBookings: tag.start > (bookings[0]?.start ?? 0) && tag.start < (bookings.at(-1)?.end ?? 0),
  }));
  const listCandidates = memoize((type: ParsedSegment['type']) =>
    candidates
      .map((candidate) => ({ ...candidate, score: candidate.score + scoreType(candidate.tag, type) }))
      .filter(({ score }) => score > -Infinity),
  );
  return bookings.map(
    (booking) =>
      maxBy(listCandidates(booking.segment.type), (candidate) => scoreCandidate(candidate, booking))?.tag
        .code,
  );
}
