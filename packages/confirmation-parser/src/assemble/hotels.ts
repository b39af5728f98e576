import { maxBy } from 'es-toolkit';
import type { CodeTag } from '../tag/codes';
import { filterKeywords } from '../tag/keywords';
import { getDistance, joinSpans, overlapsAny } from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';
import { findAddressAfter, findLabelledAddress, findPostalLine } from './addresses';
import type { Booking } from './booking';
import { findPhoneNumber, MAX_DETAIL_DISTANCE } from './details';
import { findFullName, findHotelNames } from './hotel-names';
import { findStayPeriods } from './stay-periods';

const MIN_NAME_SCORE = 2.5;
/** A name loses one point for this distance from the dates. It matters more among several bookings. */
const DISTANCE_PER_POINT = { singleBooking: 1500, severalBookings: 100 };

export function assembleHotels(tagged: TaggedText, codes: CodeTag[], transport: Booking[]): Booking[] {
  const { periods, isExplicit } = findStayPeriods(tagged, transport);
  if (periods.length === 0) return [];
  const names = findHotelNames(tagged, periods).filter(
    (name) => name.score >= MIN_NAME_SCORE && !overlapsAny(transport, name),
  );
  const mentionsRoom = filterKeywords(tagged.keywords, 'hotel', 'nights').length > 0;
  const isSingleBooking = periods.length + transport.length === 1;
  const distancePerPoint = isSingleBooking
    ? DISTANCE_PER_POINT.singleBooking
    : DISTANCE_PER_POINT.severalBookings;

  return periods.flatMap((period) => {
    // A name usually precedes its dates, so the distance to a later one counts more.
    const bestName = maxBy(
      names,
      (candidate) =>
        candidate.score -
        (getDistance(candidate, period.anchor) * (candidate.start > period.end ? 2 : 1)) / distancePerPoint,
    );
    const name = bestName && findFullName(tagged, names, bestName);
    const isNameNearby = name !== undefined && getDistance(name, period) <= MAX_DETAIL_DISTANCE;
    // An advertisement has dates and a name too, but neither check-in labels nor a code.
    const evidenceCount = [
      isExplicit,
      isExplicit && mentionsRoom,
      isSingleBooking ? name : isNameNearby,
      codes.length > 0,
    ].filter(Boolean).length;
    if (evidenceCount < 2) return [];
    const span = isNameNearby ? joinSpans([name, period]) : period;
    const contact = name ?? period;
    return {
      ...span,
      anchor: period.anchor,
      score: evidenceCount + (name?.score ?? 0),
      segment: {
        type: 'hotel',
        name: name?.name,
        startLocal: period.startLocal,
        endLocal: period.endLocal,
        address:
          names
            .filter((other) => other.name === name?.name)
            .map((other) => findAddressAfter(tagged, other))
            .find(Boolean) ??
          findLabelledAddress(tagged, contact) ??
          findPostalLine(tagged, contact),
        phoneNumber: findPhoneNumber(
          tagged,
          contact.start,
          Math.max(contact.end, span.end) + MAX_DETAIL_DISTANCE,
        ),
      },
    };
  });
}
