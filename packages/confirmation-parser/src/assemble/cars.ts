import { inRange, without } from 'es-toolkit';
import { isAirportService } from '../classify/airport-services';
import { isFirstProduct } from '../classify/first-product';
import { hasConfirmationInOpening } from '../classify/purposes';
import { getTimePart } from '../parsed-segment';
import type { CodeTag } from '../tag/codes';
import { filterKeywords, hasKeyword, listKeywords } from '../tag/keywords';
import { containsDateOrTime, type TaggedText } from '../tag/tag-text';
import { getLine } from '../text/source-text';
import { excludeSpans, joinSpans, listNeighbours, sortSpans, type Span } from '../text/spans';
import { findAddressAfter } from './addresses';
import { createBooking, type Booking } from './booking';
import { findPhoneNumber, getSection, listStayKeywords } from './details';
import { readValue } from './labelled-values';
import { findCompany, findUnlabelledCompany } from './rental-companies';
import { findDesks } from './rental-desks';
import { findRentalPeriods } from './rental-periods';

const MIN_EVIDENCE_COUNT = 2;
const MAX_HEADING_DISTANCE = 150;
const OTHER_BOOKING_KINDS = ['hotelName', 'checkIn', 'departure', 'train', 'flight'] as const;

/** A transfer and a parcel are picked up and dropped off too. */
function booksOtherProduct(tagged: TaggedText): boolean {
  return (
    listKeywords(tagged, 'car').length <= listKeywords(tagged, 'otherTopic').length ||
    isFirstProduct(tagged, 'airportService', 'otherTopic') ||
    isAirportService(tagged)
  );
}

/** True if `company` stands shortly above `period`, with no part of another schedule between them. */
function isHeading(tagged: TaggedText, company: Span, period: Span): boolean {
  const gap = { ...company, end: period.start };
  return inRange(period.start - company.end, MAX_HEADING_DISTANCE) && !containsDateOrTime(tagged, gap);
}

/** Rentals are assembled first, so the labels of the other bookings stand in for them. */
function listOtherBookingLabels(tagged: TaggedText): Span[] {
  const labels = filterKeywords(tagged.keywords, ...OTHER_BOOKING_KINDS).filter(
    (label) => label.start === getLine(tagged, label).start,
  );
  return sortSpans([...labels, ...listStayKeywords(tagged)]);
}

export function assembleCars(tagged: TaggedText, codes: CodeTag[]): Booking[] {
  if (!hasKeyword(tagged, 'car', 'rentalBrand', 'ambiguousRentalBrand')) return [];

  const periods = findRentalPeriods(tagged);
  const otherLabels = excludeSpans(listOtherBookingLabels(tagged), periods);
  return periods.flatMap((period) => {
    const company = findCompany(tagged, period);
    const name = company && readValue(tagged, company);
    // An offer at the end of another booking has dates and a brand too, and that booking's code.
    const startTime = getTimePart(period.startLocal);
    const isConfirmed =
      (codes.length > 0 || hasConfirmationInOpening(tagged)) &&
      (startTime !== undefined || !isFirstProduct(tagged, 'flight', 'train', 'hotel', 'lodging'));
    if ([name, isConfirmed, startTime].filter(Boolean).length < MIN_EVIDENCE_COUNT) return [];
    if (!name && booksOtherProduct(tagged)) return [];
    const otherPeriods = without(periods, period);
    const section = getSection(
      tagged,
      period,
      sortSpans([...otherPeriods, ...listNeighbours(otherLabels, period, 1)]),
    );
    const [pickUpDesk, dropOffDesk] = findDesks(tagged, period, otherPeriods);
    return createBooking(
      company && isHeading(tagged, company, period) ? joinSpans(company, period) : period,
      period.anchor,
      [name, pickUpDesk, dropOffDesk, period].filter(Boolean).length,
      {
        type: 'car',
        name: name ?? findUnlabelledCompany(tagged),
        depStation: pickUpDesk && readValue(tagged, pickUpDesk),
        arrStation: dropOffDesk && readValue(tagged, dropOffDesk),
        startLocal: period.startLocal,
        endLocal: period.endLocal,
        address: pickUpDesk && findAddressAfter(tagged, pickUpDesk),
        phoneNumber: findPhoneNumber(tagged, period, section.end),
      },
    );
  });
}
