import { maxBy } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import { findSegmentCities } from '../resolve/segment-cities';
import type { CodeTag } from '../tag/codes';
import { filterKeywords } from '../tag/keywords';
import { getDistance, joinSpans, overlapsAny, type Span } from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';
import { findAddressAfter, findLabelledAddress, findOnlyCity, findPostalLine } from './addresses';
import type { Booking } from './booking';
import { findPhoneNumber, MAX_DETAIL_DISTANCE } from './details';
import { findFullName, findHotelNames, type HotelName } from './hotel-names';
import type { Period } from './periods';
import { findStayPeriods } from './stay-periods';

const MIN_NAME_SCORE = 2.5;
const MIN_EVIDENCE_COUNT = 2;
/** A name loses one point for this distance from the dates. It matters more among several bookings. */
const DISTANCE_PER_POINT = { singleBooking: 1500, severalBookings: 100 };
/** A name usually precedes its dates. */
const LATER_NAME_DISTANCE_FACTOR = 2;

function selectName(
  tagged: TaggedText,
  names: HotelName[],
  period: Period,
  distancePerPoint: number,
): HotelName | undefined {
  const bestName = maxBy(names, (name) => {
    const factor = name.start > period.end ? LATER_NAME_DISTANCE_FACTOR : 1;
    return name.score - (factor * getDistance(name, period.anchor)) / distancePerPoint;
  });
  return bestName && findFullName(tagged, names, bestName);
}

function buildHotel(
  tagged: TaggedText,
  period: Period,
  name: HotelName | undefined,
  names: HotelName[],
): ParsedSegment {
  const center: Span = name ?? period;
  const mentions = names.filter((other) => other.name === name?.name);
  const hotel: ParsedSegment = {
    type: 'hotel',
    name: name?.name,
    startLocal: period.startLocal,
    endLocal: period.endLocal,
    address:
      mentions.map((mention) => findAddressAfter(tagged, mention)).find(Boolean) ??
      findLabelledAddress(tagged, center) ??
      findPostalLine(tagged, center),
    phoneNumber: findPhoneNumber(tagged, center.start, center.end + MAX_DETAIL_DISTANCE),
  };
  const isLocated = hotel.address ?? findSegmentCities(hotel).startCity;
  return isLocated ? hotel : { ...hotel, startCity: findOnlyCity(tagged, center) };
}

export function assembleHotels(tagged: TaggedText, codes: CodeTag[], transport: Booking[]): Booking[] {
  const { periods, isExplicit } = findStayPeriods(tagged, transport);
  const isAdvertisement = codes.length === 0 && filterKeywords(tagged.keywords, 'advertisement').length > 0;
  if (periods.length === 0 || isAdvertisement) return [];
  const names = findHotelNames(tagged, periods).filter(
    (name) => name.score >= MIN_NAME_SCORE && !overlapsAny(transport, name),
  );
  const mentionsRoom = filterKeywords(tagged.keywords, 'hotel', 'nights').length > 0;
  const isSingleBooking = periods.length + transport.length === 1;

  return periods.flatMap((period) => {
    const name = selectName(
      tagged,
      names,
      period,
      DISTANCE_PER_POINT[isSingleBooking ? 'singleBooking' : 'severalBookings'],
    );
    const isNameNearby = name !== undefined && getDistance(name, period) <= MAX_DETAIL_DISTANCE;
    // An offer has dates and a name too, but neither check-in labels nor a code.
    const evidence = [
      isExplicit,
      isExplicit && mentionsRoom,
      isSingleBooking ? name : isNameNearby,
      codes[0],
    ].filter(Boolean);
    if (evidence.length < MIN_EVIDENCE_COUNT) return [];
    return {
      ...(isNameNearby ? joinSpans([name, period]) : period),
      anchor: period.anchor,
      score: evidence.length + (name?.score ?? 0),
      segment: buildHotel(tagged, period, name, names),
    };
  });
}
