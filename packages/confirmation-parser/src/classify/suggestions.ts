import { minBy, once } from 'es-toolkit';
import type { Booking } from '../assemble/booking';
import { hasSeparateCode } from '../assemble/confirmation-codes';
import { findStayPeriods } from '../assemble/stay-periods';
import { getDatePart, type ParsedSegment } from '../parsed-segment';
import type { CodeTag } from '../tag/codes';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { getCell } from '../text/cells';
import { getLine } from '../text/source-text';
import {
  getDistance,
  isNearAny,
  listNeighbours,
  listSpansBetween,
  listSpansIn,
  overlapsAny,
  type Span,
} from '../text/spans';
import { isAdvertised } from './advertisements';
import { isFirstProduct } from './first-product';
import { findPurposePhrases } from './purposes';

const MAX_SEAT_DISTANCE = 100;

/** A hotel or car "from £89" below a booking of another type. */
function isCrossSale(tagged: TaggedText, booking: Booking, bookings: Booking[]): boolean {
  const { type } = booking.segment;
  return (
    (type === 'hotel' || type === 'car') &&
    type !== bookings[0]?.segment.type &&
    isAdvertised(tagged, booking)
  );
}

function hasSameDestinationAndDay(first: ParsedSegment, second: ParsedSegment): boolean {
  const destination = first.arrAirport ?? first.arrStation;
  return (
    destination !== undefined &&
    destination.toLowerCase() === (second.arrAirport ?? second.arrStation)?.toLowerCase() &&
    getDatePart(first.startLocal) === getDatePart(second.startLocal)
  );
}

function findAlternativeHeadings(tagged: TaggedText): Span[] {
  return findPurposePhrases(tagged, 'alternatives', 0, Infinity).filter(
    (phrase) => phrase.start === getCell(tagged, phrase).start,
  );
}

/** Omits a leg that could replace an earlier one, and stands under a heading such as "Other options". */
function removeAlternatives(tagged: TaggedText, bookings: Booking[]): Booking[] {
  const getHeadings = once(() => findAlternativeHeadings(tagged));
  return bookings.filter(({ segment, start }) => {
    const original = bookings.find(
      (other) => other.start < start && hasSameDestinationAndDay(segment, other.segment),
    );
    return !original || listSpansBetween(getHeadings(), original.end, start).length === 0;
  });
}

/** Omits those of `bookings` that a confirmation only suggests. */
export function removeSuggestions(tagged: TaggedText, bookings: Booking[], codes: CodeTag[]): Booking[] {
  return removeAlternatives(tagged, bookings).filter(
    (booking) => !isCrossSale(tagged, booking, bookings) || hasSeparateCode(codes, booking),
  );
}

/** Omits the `trains` of a hotel's directions, which have no seat and no date but those of the stay. */
export function removeDirections(tagged: TaggedText, trains: Booking[]): Booking[] {
  if (trains.length === 0 || !isFirstProduct(tagged, 'hotel', 'lodging')) return trains;
  const periods = findStayPeriods(tagged, []);
  return trains.filter((train) => {
    const date = minBy(listNeighbours(tagged.dates, train, 1), (candidate) => getDistance(candidate, train));
    return (
      !date ||
      !overlapsAny(periods, date) ||
      listSpansIn(tagged.dates, getLine(tagged, train.anchor)).some(({ role }) => role === 'departure') ||
      isNearAny(listKeywords(tagged, 'seat'), train, MAX_SEAT_DISTANCE)
    );
  });
}
