import { minBy } from 'es-toolkit';
import type { Booking } from '../assemble/booking';
import { hasSeparateCode } from '../assemble/confirmation-codes';
import { findStayPeriods } from '../assemble/stay-periods';
import { getDatePart, type ParsedSegment } from '../parsed-segment';
import type { CodeTag } from '../tag/codes';
import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { getCell } from '../text/cells';
import { getDistance, isNearAny, overlapsAny } from '../text/spans';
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

/** A leg that could replace an earlier one, under a heading such as "Other options". */
function isAlternative(tagged: TaggedText, { segment, start }: Booking, bookings: Booking[]): boolean {
  const original = bookings.find(
    (other) => other.start < start && hasSameDestinationAndDay(segment, other.segment),
  );
  return (
    original !== undefined &&
    findPurposePhrases(tagged, 'alternatives', original.end, start).some(
      (heading) => heading.start === getCell(tagged, heading).start,
    )
  );
}

/** True if a confirmation only suggests `booking`, which is one of the `bookings` that it describes. */
export function isSuggestion(
  tagged: TaggedText,
  booking: Booking,
  bookings: Booking[],
  codes: CodeTag[],
): boolean {
  return (
    (isCrossSale(tagged, booking, bookings) && !hasSeparateCode(codes, booking)) ||
    isAlternative(tagged, booking, bookings)
  );
}

/** A hotel's directions name trains, which have no seat and no date but those of the stay. */
export function isInDirections(tagged: TaggedText, train: Booking): boolean {
  if (!isFirstProduct(tagged, 'hotel', 'lodging')) return false;
  if (isNearAny(listKeywords(tagged, 'seat'), train, MAX_SEAT_DISTANCE)) return false;
  const date = minBy(tagged.dates, (candidate) => getDistance(candidate, train));
  return date !== undefined && overlapsAny(findStayPeriods(tagged, []).periods, date);
}
