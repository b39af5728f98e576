import { compact, maxBy } from 'es-toolkit';
import { isAirportService } from '../classify/airport-services';
import { isFirstProduct } from '../classify/first-product';
import { hasConfirmationInOpening } from '../classify/purposes';
import type { ParsedSegment } from '../parsed-segment';
import type { CodeTag } from '../tag/codes';
import type { KeywordKind } from '../tag/keyword-kinds';
import { hasKeyword, listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { isNameWord } from '../tag/word-classes';
import { getLine } from '../text/source-text';
import { getDistance, isNearAny, joinSpans, listSpansBetween, sortSpans, type Span } from '../text/spans';
import { findLabelledAddress, findPostalLine } from './addresses';
import { createBooking, type Booking } from './booking';
import { hasSeparateCode } from './confirmation-codes';
import { findPhoneNumber, getSection, MAX_DETAIL_DISTANCE } from './details';
import { findHotelCity } from './hotel-cities';
import { TITLE_SEPARATOR } from './hotel-name-spans';
import { findHotelNames, type HotelName } from './hotel-names';
import type { Period } from './periods';
import { findStayPeriods } from './stay-periods';

const MIN_EVIDENCE_COUNT = 2;
const OTHER_SECTION_SCORE = -4;
const MAX_SECTION_COUNT = 2;
/** With this many other bookings, the text is a package, whichever product it names first. */
const MIN_PACKAGE_PART_COUNT = 2;
const MAX_ROOM_DISTANCE = 100;
/** A name loses one point for this distance from the dates. It matters more among several bookings. */
const DISTANCE_PER_POINT = { singleBooking: 1500, severalBookings: 100 };
/** A name usually precedes its dates. */
const LATER_NAME_DISTANCE_FACTOR = 2;

function extendsName({ words }: TaggedText, name: HotelName, shortName: HotelName): boolean {
  if (name.key === shortName.key) return false;
  return name.isBeforeAddress
    ? ` ${name.key} `.includes(` ${shortName.key} `)
    : name.key.startsWith(`${shortName.key} `) &&
        !(name.line === 0 && TITLE_SEPARATOR.test(name.key.slice(shortName.key.length))) &&
        listSpansBetween(words, name.start + shortName.key.length, name.end).every(isNameWord);
}

/** The sender or a sentence often names just the brand, and another line the property. */
function findFullName(tagged: TaggedText, names: HotelName[], shortName: HotelName): HotelName {
  const fullName = maxBy(
    names.filter((name) => extendsName(tagged, name, shortName)),
    ({ score }) => score,
  );
  // A later address is that of the brand's head office.
  const isProperty = names.some(
    ({ key, isBeforeAddress, end }) =>
      key === shortName.key && isBeforeAddress && (end === fullName?.end || end <= (fullName?.start ?? 0)),
  );
  return fullName && !isProperty ? fullName : shortName;
}

/** In an itinerary, a date between a name and a period heads another booking. */
function countDatesBetween({ dates }: TaggedText, name: Span, period: Span): number {
  return listSpansBetween(dates, name.end, period.start).filter(({ role }) => role !== 'unrelated').length;
}

function selectName(
  tagged: TaggedText,
  names: HotelName[],
  period: Period,
  isSingleBooking: boolean,
): HotelName | undefined {
  const distancePerPoint = isSingleBooking
    ? DISTANCE_PER_POINT.singleBooking
    : DISTANCE_PER_POINT.severalBookings;
  const bestName = maxBy(names, (name) => {
    const factor = name.start > period.end ? LATER_NAME_DISTANCE_FACTOR : 1;
    const sectionScore = isSingleBooking
      ? 0
      : OTHER_SECTION_SCORE * Math.min(countDatesBetween(tagged, name, period), MAX_SECTION_COUNT);
    return name.score + sectionScore - (factor * getDistance(name, period.anchor)) / distancePerPoint;
  });
  return bestName && findFullName(tagged, names, bestName);
}

/** If the last of several stays has a name of its own above its dates, the name below any stay heads the next one. */
function selectNames(
  tagged: TaggedText,
  names: HotelName[],
  periods: Period[],
  isSingleBooking: boolean,
): (HotelName | undefined)[] {
  const [previous, last] = periods.slice(-2);
  const lastName = last && selectName(tagged, names, last, isSingleBooking);
  const areNamesAbove = previous && lastName && lastName.start >= previous.end && lastName.start < last.end;
  return periods.map((period) => {
    const candidates = areNamesAbove ? names.filter(({ start }) => start < period.end) : names;
    return selectName(tagged, candidates, period, isSingleBooking);
  });
}

function buildHotel(
  tagged: TaggedText,
  period: Period,
  name: HotelName | undefined,
  names: HotelName[],
  otherBookings: Span[],
): ParsedSegment {
  const locatedName = names.find(({ key, isBeforeAddress }) => key === name?.key && isBeforeAddress);
  const center = locatedName ?? name ?? period;
  const section = getSection(tagged, center, otherBookings);
  // An itinerary names other cities for other days.
  const cityContext = otherBookings.length > 0 ? joinSpans(getLine(tagged, center), period) : section;
  const address =
    locatedName?.address ??
    findLabelledAddress(tagged, center, section) ??
    findPostalLine(tagged, center, section);
  return {
    type: 'hotel',
    name: name?.name,
    startLocal: period.startLocal,
    endLocal: period.endLocal,
    address,
    phoneNumber: findPhoneNumber(tagged, center, section.end),
    startCity: address ? undefined : findHotelCity(tagged, name?.name ?? '', center, cityContext),
  };
}

/** Beside a flight with a code, a stay is more than an offer if it has its own code, or states its room and nights. */
function isPartOfItinerary(tagged: TaggedText, period: Period, codes: CodeTag[]): boolean {
  return (
    codes.length === 0 ||
    hasSeparateCode(codes, period) ||
    (['hotel', 'nights'] as const).every((kind) =>
      isNearAny(listKeywords(tagged, kind), period, MAX_ROOM_DISTANCE),
    )
  );
}

/** Parking has an arrival and a departure too, and an event has dates and often a hotel as its venue. */
function booksOtherProduct(tagged: TaggedText, periods: Period[], transport: Booking[]): boolean {
  // Beside another booking, "Hotel" heads a part of an itinerary.
  const topics: KeywordKind[] =
    transport.length > 0 ? ['hotel', 'nights', 'hotelName', 'lodging'] : ['hotel', 'nights'];
  const mentionsStay = periods.some(
    (period) => period.statesNights || (period.isLabelled && hasKeyword(tagged, ...topics)),
  );
  if (mentionsStay || isFirstProduct(tagged, 'hotel', 'lodging')) return false;
  return isAirportService(tagged) || isFirstProduct(tagged, 'otherTopic', 'car');
}

export function assembleHotels(tagged: TaggedText, codes: CodeTag[], transport: Booking[]): Booking[] {
  const periods = findStayPeriods(tagged, transport);

  const isAdvertisement = codes.length === 0 && hasKeyword(tagged, 'advertisement');
  if (periods.length === 0 || isAdvertisement) return [];
  if (transport.length < MIN_PACKAGE_PART_COUNT && booksOtherProduct(tagged, periods, transport)) return [];
  const names = findHotelNames(tagged, periods, transport);
  const mentionsRoom = hasKeyword(tagged, 'hotel', 'nights');
  const isConfirmed = codes.length > 0 || (mentionsRoom && hasConfirmationInOpening(tagged));
  const isSingleBooking = periods.length + transport.length === 1;
  const periodNames = selectNames(tagged, names, periods, isSingleBooking);

  return periods.flatMap((period, index) => {
    const name = periodNames[index];
    const isNameNearby = name !== undefined && getDistance(name, period) <= MAX_DETAIL_DISTANCE;
    const isBooked = transport.length > 0 ? isPartOfItinerary(tagged, period, codes) : isConfirmed;
    // An offer has dates and a name too, but neither check-in labels nor a code.
    const evidence = [
      period.isLabelled,
      period.isLabelled
        ? mentionsRoom
        : period.statesNights && isSingleBooking && hasKeyword(tagged, 'hotel'),
      isSingleBooking ? name : isNameNearby,
      isBooked,
    ].filter(Boolean);
    if (evidence.length < MIN_EVIDENCE_COUNT) return [];
    const span = isNameNearby ? joinSpans(name, period) : period;
    const otherNames = compact(periodNames).filter(({ key }) => key !== name?.key);
    return createBooking(
      span,
      period.anchor,
      evidence.length + (name?.score ?? 0),
      buildHotel(tagged, period, name, names, sortSpans<Span>([...transport, ...otherNames])),
    );
  });
}
