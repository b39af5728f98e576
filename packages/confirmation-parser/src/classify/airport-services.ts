import type { KeywordKind } from '../tag/keyword-kinds';
import { hasKeyword, listKeywords } from '../tag/keywords';
import { OPENING_LENGTH } from '../tag/small-print';
import type { TaggedText } from '../tag/tag-text';
import { getText } from '../text/source-text';
import { isFirstProduct } from './first-product';

const MIN_DETAIL_COUNT = 2;

function countDistinctKeywords(tagged: TaggedText, ...kinds: KeywordKind[]): number {
  return new Set(
    kinds.flatMap((kind) => listKeywords(tagged, kind)).map((keyword) => getText(tagged, keyword)),
  ).size;
}

/**
 * True for a booking of parking, a transfer, a lounge or insurance, which can quote a flight in full. It has more
 * fields of such a service, like a licence plate, than fields of a ticket, like a seat.
 */
export function isAirportService(tagged: TaggedText): boolean {
  if (!hasKeyword(tagged, 'airportService')) return false;
  const hasPickUpTime =
    !hasKeyword(tagged, 'rentalBrand', 'ambiguousRentalBrand') &&
    [...tagged.dates, ...tagged.times].some(({ role }) => role === 'pickUp');
  const detailCount = countDistinctKeywords(tagged, 'airportServiceDetail') + Number(hasPickUpTime);
  // A service that is first named below a schedule is an extra of that journey.
  const isNamedFirst =
    isFirstProduct(tagged, 'airportService') &&
    (listKeywords(tagged, 'airportService')[0]?.start ?? 0) < (tagged.times[1]?.start ?? Infinity);
  const opensWithDetail = listKeywords(tagged, 'airportServiceDetail').some(
    ({ start }) => start < OPENING_LENGTH,
  );
  if (!isNamedFirst && !opensWithDetail && detailCount < MIN_DETAIL_COUNT) return false;
  return (
    detailCount + Number(isNamedFirst) >
    countDistinctKeywords(tagged, 'flightDetail', 'operatedBy', 'airlineCode')
  );
}
