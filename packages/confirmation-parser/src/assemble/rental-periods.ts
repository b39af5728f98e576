import { isFirstProduct } from '../classify/first-product';
import { getTimePart } from '../parsed-segment';
import { filterKeywords, hasKeyword, listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { listSpansBetween, listSpansIn, overlapsAny } from '../text/spans';
import { findDateRanges, findTimedDatePairs } from './date-ranges';
import { selectPeriods } from './period-selection';
import { findHeadedPeriods, findLabelledPeriods, type Period } from './periods';

const TIME_SCORE = 1;
const MAX_BRAND_DISTANCE = 80;

function isMostlyAboutRental(tagged: TaggedText): boolean {
  const otherTopics = filterKeywords(tagged.keywords, 'flight', 'train', 'hotel', 'nights', 'otherTopic');
  const companies = filterKeywords(tagged.keywords, 'rentalBrand', 'companySuffix');
  const topicCount = listKeywords(tagged, 'car').length + 2 * companies.length;
  return (
    topicCount > otherTopics.length + 1 && !isFirstProduct(tagged, 'flight', 'train', 'hotel', 'lodging')
  );
}

/** French and Japanese rentals start with a "departure", which in any other mail belongs to a journey. */
function canStartWithDeparture(tagged: TaggedText): boolean {
  return (
    !hasKeyword(tagged, 'flight', 'train', 'otherTopic') ||
    (isFirstProduct(tagged, 'car', 'rentalBrand') && hasKeyword(tagged, 'rentalBrand'))
  );
}

/** A car is checked out first, and some forms have two dates with their times but no labels. */
function listUnusualPeriods(tagged: TaggedText): Period[] {
  const dates = tagged.dates.filter(({ role }) => role !== 'unrelated' && role !== 'arrival');
  // The dates of a round trip have an arrival time between them.
  const datePairs = findTimedDatePairs(tagged, dates).filter(
    (period) => listSpansIn(tagged.times, period).filter(({ role }) => role !== 'unrelated').length === 2,
  );
  if (dates.some(({ role }) => role === 'pickUp')) return datePairs;
  // The Spanish "entrega" labels the start if no other word does, and otherwise the end.
  return [
    ...findLabelledPeriods(tagged, 'checkOut', 'checkIn'),
    ...findLabelledPeriods(tagged, 'dropOff', 'dropOff'),
    ...datePairs,
  ];
}

/** An itinerary can label every booking "Start" and "End", so that only the brand above them marks a rental. */
function listRangesAfterBrands(tagged: TaggedText): Period[] {
  const brands = listKeywords(tagged, 'rentalBrand');
  const dates = tagged.dates.filter(({ role }) => !role);
  return findDateRanges(tagged, dates).filter(
    ({ start, endLocal }) =>
      getTimePart(endLocal) && listSpansBetween(brands, start - MAX_BRAND_DISTANCE, start).length > 0,
  );
}

export function findRentalPeriods(tagged: TaggedText): Period[] {
  const isRentalMail = isMostlyAboutRental(tagged);
  const candidates = [
    ...findLabelledPeriods(tagged, 'pickUp', 'dropOff'),
    ...findHeadedPeriods(tagged, 'pickUp', 'dropOff').filter((period) =>
      overlapsAny(listKeywords(tagged, 'pickUp'), period),
    ),
    ...(isRentalMail || canStartWithDeparture(tagged)
      ? findLabelledPeriods(tagged, 'departure', 'dropOff')
      : []),
    ...(isRentalMail ? listUnusualPeriods(tagged) : listRangesAfterBrands(tagged)),
  ]
    .filter(({ startLocal = '', endLocal = '' }) => startLocal <= endLocal)
    .map((period) => ({
      ...period,
      score: period.score + TIME_SCORE * [period.startLocal, period.endLocal].filter(getTimePart).length,
    }));
  return selectPeriods(tagged, candidates, () => false);
}
