import { isAirportService } from '../classify/airport-services';
import { isFirstProduct } from '../classify/first-product';
import { getTimePart } from '../parsed-segment';
import type { CodeTag } from '../tag/codes';
import type { Role } from '../tag/keyword-kinds';
import { filterKeywords, hasKeyword, listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { findAddressAfter } from './addresses';
import { createBooking, type Booking } from './booking';
import { findDateRanges } from './date-ranges';
import { findPhoneNumber } from './details';
import { readValue } from './labelled-values';
import { findLabelledPeriods, type Period } from './periods';
import { findCompany, findCompanyBySuffix } from './rental-companies';
import { findDesks } from './rental-desks';

const MIN_EVIDENCE_COUNT = 2;

/** A range of two dates with times, in a text that is mostly about a rental. */
function findUnlabelledPeriods(tagged: TaggedText): Period[] {
  const otherTopics = filterKeywords(tagged.keywords, 'flight', 'train', 'hotel', 'nights', 'otherTopic');
  const topicCount = listKeywords(tagged, 'car').length + 2 * listKeywords(tagged, 'rentalBrand').length;
  if (topicCount <= otherTopics.length + 1) return [];
  return findDateRanges(tagged, tagged.dates)
    .filter(({ startLocal }) => getTimePart(startLocal))
    .slice(0, 1);
}

/** French and Japanese rentals start with a "departure", which in any other mail belongs to a journey. */
function findRentalPeriods(tagged: TaggedText): { periods: Period[]; startRole: Role } {
  const isRentalMail =
    !hasKeyword(tagged, 'flight', 'train', 'otherTopic') ||
    (isFirstProduct(tagged, 'car', 'rentalBrand') && hasKeyword(tagged, 'rentalBrand'));
  for (const startRole of isRentalMail ? (['pickUp', 'departure'] as const) : (['pickUp'] as const)) {
    const periods = findLabelledPeriods(tagged, startRole, 'dropOff');
    if (periods.length > 0) return { periods, startRole };
  }
  return { periods: findUnlabelledPeriods(tagged), startRole: 'pickUp' };
}

export function assembleCars(tagged: TaggedText, codes: CodeTag[]): Booking[] {
  if (!hasKeyword(tagged, 'car', 'rentalBrand')) return [];
  const { periods, startRole } = findRentalPeriods(tagged);
  return periods.flatMap((period) => {
    const name = findCompany(tagged, period);
    // An offer at the end of another booking has dates and a brand too, and that booking's code.
    const startTime = getTimePart(period.startLocal);
    const hasCode =
      codes.length > 0 &&
      (startTime !== undefined || !isFirstProduct(tagged, 'flight', 'train', 'hotel', 'lodging'));
    if ([name, hasCode, startTime].filter(Boolean).length < MIN_EVIDENCE_COUNT) return [];
    if (!name && (isFirstProduct(tagged, 'airportService') || isAirportService(tagged))) return [];
    const [pickUpDesk, dropOffDesk] = findDesks(tagged, period, startRole);
    return createBooking(
      period,
      period.anchor,
      [name, pickUpDesk, dropOffDesk, period].filter(Boolean).length,
      {
        type: 'car',
        name: name ?? findCompanyBySuffix(tagged),
        depStation: pickUpDesk && readValue(tagged, pickUpDesk),
        arrStation: dropOffDesk && readValue(tagged, dropOffDesk),
        startLocal: period.startLocal,
        endLocal: period.endLocal,
        address: pickUpDesk && findAddressAfter(tagged, pickUpDesk),
        phoneNumber: findPhoneNumber(tagged, period),
      },
    );
  });
}
