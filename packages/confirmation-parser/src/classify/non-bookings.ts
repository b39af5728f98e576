import { countDaysBetween } from '@business-travel/domain/time';
import { hasSeveralTypes, type Booking } from '../assemble/booking';
import { findSeats } from '../assemble/seats';
import { getDatePart } from '../parsed-segment';
import { lookUpAirport } from '../places/airports';
import type { CodeTag } from '../tag/codes';
import { filterKeywords, hasKeyword } from '../tag/keywords';
import { OPENING_LENGTH } from '../tag/small-print';
import { listStatusPhrases } from '../tag/status-phrases';
import type { TaggedText } from '../tag/tag-text';
import { isSentence } from '../tag/word-classes';
import { getCellContext } from '../text/cells';
import { getTitle } from '../text/source-text';
import { listSpansIn, overlapsAny } from '../text/spans';
import { splitWords } from '../text/words';
import { hasLowestPrice, isAdvertised } from './advertisements';
import { findPurposePhrases, hasConfirmationInOpening, type Purpose } from './purposes';

/** A delayed bag follows on a flight of the next days. */
const MAX_BAGGAGE_DELAY_DAYS = 2;
/** Airlines trace a bag under an airport, a carrier and five digits: "FRALH12345". */
const TRACING_REFERENCE = /\b([a-z]{3})([a-z\d]{2})\d{5}\b/;
/** A ticket in any language has a long number. */
const IDENTIFIER = /(?<![+\d])\d{6}/;
const MAX_EXCERPT_CONTEXT_WORD_COUNT = 40;
/** The free seats in each booking class, as a GDS lists them: "J9 C9 D4 Y9 B0". */
const SEAT_AVAILABILITY = /(?:\s[a-z]\d){5}\s/;
/** A reply that confirms a quote keeps the subject of that quote. */
const REPLY_SUBJECT = /^(?:\p{L}{1,3} ?: ?)*(?:re|res|r|aw|sv|antw|odp|ответ|回复|回覆|회신|رد) ?:.*/u;

function hasPurpose(tagged: TaggedText, purpose: Purpose, end: number): boolean {
  const start = purpose === 'confirmation' ? 0 : (REPLY_SUBJECT.exec(getTitle(tagged))?.[0].length ?? 0);
  return findPurposePhrases(tagged, purpose, start, end).length > 0;
}

function hasPurposeInTitle(tagged: TaggedText, purpose: Purpose): boolean {
  return hasPurpose(tagged, purpose, getTitle(tagged).length);
}

/** The days from the date of the mail to the end of the last of `bookings`. */
function countRemainingDays({ referenceDate }: TaggedText, bookings: Booking[]): number {
  const endDates = bookings.map(({ segment }) => getDatePart(segment.endLocal ?? segment.startLocal));
  return Math.max(...endDates.map((date) => countDaysBetween(referenceDate, date ?? referenceDate)));
}

function hasTicketDetails(tagged: TaggedText, bookings: Booking[], codes: CodeTag[]): boolean {
  return codes.some(({ kind }) => kind === 'ticketNumber') || findSeats(tagged, bookings).some(Boolean);
}

function isBaggageReport(tagged: TaggedText, bookings: Booking[]): boolean {
  if (countRemainingDays(tagged, bookings) > MAX_BAGGAGE_DELAY_DAYS) return false;
  const [, airportCode = '', carrierCode = ''] = TRACING_REFERENCE.exec(tagged.text) ?? [];
  const hasTracingReference =
    lookUpAirport(airportCode.toUpperCase()) !== undefined &&
    bookings.some(({ segment }) => segment.carrierCode === carrierCode.toUpperCase());
  return hasTracingReference || hasPurposeInTitle(tagged, 'baggageReport');
}

/** The receipt of a past journey can ask for feedback too, but not in its title. */
function isFollowUp(tagged: TaggedText, bookings: Booking[], codes: CodeTag[]): boolean {
  const remainingDays = countRemainingDays(tagged, bookings);
  if (remainingDays > 0) return false;
  if (hasPurposeInTitle(tagged, 'followUp')) return true;
  return (
    remainingDays < 0 &&
    hasPurpose(tagged, 'followUp', OPENING_LENGTH) &&
    !hasTicketDetails(tagged, bookings, codes) &&
    !hasKeyword(tagged, 'total')
  );
}

/** "Have your booking reference ready" labels nothing. */
function hasCodeLabel(tagged: TaggedText): boolean {
  return filterKeywords(tagged.keywords, 'code', 'airlineCode', 'supplierCode').some(
    (label) => !isSentence(listSpansIn(tagged.words, getCellContext(tagged, label))),
  );
}

function refersToBooking(tagged: TaggedText, codes: CodeTag[]): boolean {
  return (
    codes.length > 0 ||
    hasCodeLabel(tagged) ||
    listStatusPhrases(tagged, 'cancellation', 'change', 'rebooking').length > 0
  );
}

/** Confirmations advertise too, so the wording below the title counts only if nothing refers to a booking. */
function hasOfferWording(tagged: TaggedText, bookings: Booking[], codes: CodeTag[]): boolean {
  if (hasPurposeInTitle(tagged, 'offer') || hasPurposeInTitle(tagged, 'followUp')) return true;
  if (refersToBooking(tagged, codes)) return false;
  const [subject = ''] = getTitle(tagged).split('\n');
  return (
    hasPurpose(tagged, 'offer', OPENING_LENGTH) ||
    hasLowestPrice(subject) ||
    SEAT_AVAILABILITY.test(tagged.text) ||
    bookings.every((booking) => isAdvertised(tagged, booking))
  );
}

function isOffer(tagged: TaggedText, bookings: Booking[], codes: CodeTag[]): boolean {
  const hasLabelledCode = codes.some(({ isDirect, kind }) => isDirect || kind !== 'otherCode');
  return (
    !hasLabelledCode &&
    hasOfferWording(tagged, bookings, codes) &&
    !hasConfirmationInOpening(tagged) &&
    !hasTicketDetails(tagged, bookings, codes)
  );
}

/** A traveller can paste just the lines of a schedule. */
function isExcerpt(tagged: TaggedText, bookings: Booking[]): boolean {
  const otherLines = tagged.lines.filter((line) => !overlapsAny(bookings, line));
  return (
    splitWords(tagged, otherLines.slice(0, MAX_EXCERPT_CONTEXT_WORD_COUNT + 1)).length <=
    MAX_EXCERPT_CONTEXT_WORD_COUNT
  );
}

/** News and timetables have schedules too, but nothing that ties one to a traveller. */
function lacksBookingEvidence(tagged: TaggedText, bookings: Booking[], codes: CodeTag[]): boolean {
  return !(
    refersToBooking(tagged, codes) ||
    hasSeveralTypes(bookings) ||
    IDENTIFIER.test(tagged.text) ||
    hasTicketDetails(tagged, bookings, codes) ||
    hasPurpose(tagged, 'confirmation', Infinity) ||
    hasPurpose(tagged, 'ownJourney', Infinity) ||
    isExcerpt(tagged, bookings)
  );
}

/** True for mail that describes `bookings` in full but confirms none, such as a price alert, a quote or a survey. */
export function isNonBooking(tagged: TaggedText, bookings: Booking[], codes: CodeTag[]): boolean {
  // These repeat the code of the booking, so only a confirmation in the title overrules them.
  if (isBaggageReport(tagged, bookings) || isFollowUp(tagged, bookings, codes))
    return !hasPurposeInTitle(tagged, 'confirmation');
  return isOffer(tagged, bookings, codes) || lacksBookingEvidence(tagged, bookings, codes);
}
