import { isAirportService } from '../classify/airport-services';
import { isFirstProduct } from '../classify/first-product';
import { getTimePart } from '../parsed-segment';
import type { CodeTag } from '../tag/codes';
import { hasKeyword, listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { findAddressAfter } from './addresses';
import { createBooking, type Booking } from './booking';
import { findPhoneNumber } from './details';
import { readValue } from './labelled-values';
import { findCompany, findUnlabelledCompany } from './rental-companies';
import { findDesks } from './rental-desks';
import { findRentalPeriods } from './rental-periods';

const MIN_EVIDENCE_COUNT = 2;

/** A transfer and a parcel are picked up and dropped off too. */
function booksOtherProduct(tagged: TaggedText): boolean {
  return (
    listKeywords(tagged, 'car').length <= listKeywords(tagged, 'otherTopic').length ||
    isFirstProduct(tagged, 'airportService', 'otherTopic') ||
    isAirportService(tagged)
  );
}

export function assembleCars(tagged: TaggedText, codes: CodeTag[]): Booking[] {
  if (!hasKeyword(tagged, 'car', 'rentalBrand', 'ambiguousRentalBrand')) return [];

  return findRentalPeriods(tagged).flatMap((period) => {
    const name = findCompany(tagged, period);
    // An offer at the end of another booking has dates and a brand too, and that booking's code.
    const startTime = getTimePart(period.startLocal);
    const hasCode =
      codes.length > 0 &&
      (startTime !== undefined || !isFirstProduct(tagged, 'flight', 'train', 'hotel', 'lodging'));
    if ([name, hasCode, startTime].filter(Boolean).length < MIN_EVIDENCE_COUNT) return [];
    if (!name && booksOtherProduct(tagged)) return [];
    const [pickUpDesk, dropOffDesk] = findDesks(tagged, period);
    return createBooking(
      period,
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
        phoneNumber: findPhoneNumber(tagged, period),
      },
    );
  });
}
