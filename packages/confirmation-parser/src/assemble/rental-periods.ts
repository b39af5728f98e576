import { isFirstProduct } from '../classify/first-product';
import { getTimePart } from '../parsed-segment';
import { filterKeywords, hasKeyword, listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { findTimedDatePairs } from './date-ranges';
import { selectPeriods } from './period-selection';
import { findLabelledPeriods, type Period } from './periods';

const TIME_SCORE = 1;

function isMostlyAboutRental(tagged: TaggedText): boolean {
  const otherTopics = filterKeywords(tagged.keywords, 'flight', 'train', 'hotel', 'nights', 'otherTopic');
  const topicCount = listKeywords(tagged, 'car').length + 2 * listKeywords(tagged, 'rentalBrand').length;
  return topicCount > otherTopics.length + 1;
}

/** French and Japanese rentals start with a "departure", which in any other mail belongs to a journey. */
function canStartWithDeparture(tagged: TaggedText): boolean {
  return (
    !hasKeyword(tagged, 'flight', 'train', 'otherTopic') ||
    (isFirstProduct(tagged, 'car', 'rentalBrand') && hasKeyword(tagged, 'rentalBrand')) ||
    isMostlyAboutRental(tagged)
  );
}

/** A car is checked out first, and some forms have two dates with their times but no labels. */
function listUnusualPeriods(tagged: TaggedText): Period[] {
  const dates = tagged.dates.filter(({ role }) => role !== 'unrelated');
  return [...findLabelledPeriods(tagged, 'checkOut', 'checkIn'), ...findTimedDatePairs(tagged, dates)];
}

export function findRentalPeriods(tagged: TaggedText): Period[] {
  const candidates = [
    ...findLabelledPeriods(tagged, 'pickUp', 'dropOff'),
    ...(canStartWithDeparture(tagged) ? findLabelledPeriods(tagged, 'departure', 'dropOff') : []),
    ...(isMostlyAboutRental(tagged) ? listUnusualPeriods(tagged) : []),
  ].map((period) => ({
    ...period,
    score: period.score + TIME_SCORE * [period.startLocal, period.endLocal].filter(getTimePart).length,
  }));
  return selectPeriods(tagged, candidates, () => false);
}
