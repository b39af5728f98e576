import { countDaysBetween, type IsoDate } from '@business-travel/domain/time';
import { sumBy } from 'es-toolkit';
import { lookUpAirport } from '../places/airports';
import type { DateMention } from '../tag/dates';
import { OPENING_LENGTH } from '../tag/small-print';
import { hasDetectedLanguage } from '../tag/vocabulary';
import { CJK_CHARACTER } from '../text/words';
import { formatDate, matchesWeekday, resolveYear } from './year';

export interface OrderedMentions {
  mentions: DateMention[];
  /** The same dates with day and month swapped, if the text allows both orders. */
  swappedMentions?: DateMention[];
}

const PENALTIES = {
  impossibleDate: 20,
  wrongWeekday: 10,
  pastDate: 3,
  distantDate: 2,
  reversedOrder: 1,
  longGap: 1.5,
  unusualOrder: 1,
};
export const MAX_BOOKING_LEAD_DAYS = 365;
export const MAX_USUAL_GAP_DAYS = 25;
const TWELVE_HOUR_TIME = /\d ?[ap]\.?m\b(?! \d\d?\.)|\d:\d\d[ap]\b/;
const PARENTHESIZED_CODE = /\(([a-z]{3})\)/g;
const US_CURRENCY = /\busd\b|\bus ?\$/;
const NON_US_CURRENCY = /[£€₹]|\b(?:aed|aud|eur|gbp|hkd|inr|myr|nzd|sar|sgd|zar)\b/;
const CYRILLIC_OR_ARABIC_LETTER = /[а-я\u0621-\u064a]/;

function swapOrder(mention: DateMention): DateMention {
  return { ...mention, day: mention.month, month: mention.day };
}

function isOrderAmbiguous({ separator }: DateMention): boolean {
  return separator === '/' || separator === '-';
}

function isValidDate(mention: DateMention): boolean {
  const date = mention.year === undefined ? undefined : formatDate(mention.year, mention);
  return date !== undefined && matchesWeekday(date, mention);
}

/** Dates with dots have the day first, unless only the other order makes all of them valid: "04.13.2027". */
function resolveDottedOrder(mentions: DateMention[]): DateMention[] {
  const dotted = mentions.filter(({ separator }) => separator === '.');
  if (dotted.every(isValidDate) || !dotted.map(swapOrder).every(isValidDate)) return mentions;
  return mentions.map((mention) => (mention.separator === '.' ? swapOrder(mention) : mention));
}

function getDatePenalty(
  mention: DateMention,
  previous: DateMention | undefined,
  referenceDate: IsoDate,
): number {
  const date = resolveYear(mention, referenceDate);
  // Without a year or a weekday, "12/28" can as well be a card's expiry date.
  if (!date) return (mention.year ?? mention.weekdays) ? PENALTIES.impossibleDate : PENALTIES.unusualOrder;
  if (!matchesWeekday(date, mention)) return PENALTIES.wrongWeekday;
  const leadDays = countDaysBetween(referenceDate, date);
  if (leadDays < -1) return PENALTIES.pastDate;
  if (leadDays > MAX_BOOKING_LEAD_DAYS) return PENALTIES.distantDate;
  const previousDate = previous && resolveYear(previous, referenceDate);
  if (!previousDate || previousDate <= referenceDate) return 0;
  const gapDays = countDaysBetween(previousDate, date);
  return (
    (gapDays < 0 ? PENALTIES.reversedOrder : 0) +
    (Math.abs(gapDays) > MAX_USUAL_GAP_DAYS ? PENALTIES.longGap : 0)
  );
}

function sumPenalties(mentions: DateMention[], referenceDate: IsoDate): number {
  return sumBy([...mentions.entries()], ([index, mention]) =>
    getDatePenalty(mention, mentions[index - 1], referenceDate),
  );
}

function hasOnlyUsAirports(text: string): boolean {
  const countryCodes = [...text.matchAll(PARENTHESIZED_CODE)].flatMap(
    ([, code = '']) => lookUpAirport(code.toUpperCase())?.city.countryCode ?? [],
  );
  return countryCodes.length > 1 && countryCodes.every((countryCode) => countryCode === 'US');
}

/** The order that is usual where `text` was written. AM/PM times alone also occur where the day comes first. */
function findUsualOrder(
  text: string,
  languages: ReadonlySet<string>,
): { isMonthFirst: boolean; isCertain: boolean } {
  if (CJK_CHARACTER.test(text.slice(0, OPENING_LENGTH)))
    return { isMonthFirst: true, isCertain: !NON_US_CURRENCY.test(text) };
  const hasTwelveHourTime = TWELVE_HOUR_TIME.test(text);
  if (NON_US_CURRENCY.test(text)) return { isMonthFirst: false, isCertain: !hasTwelveHourTime };
  if (hasOnlyUsAirports(text)) return { isMonthFirst: true, isCertain: hasTwelveHourTime };
  const hasOtherLanguage = hasDetectedLanguage(languages) || CYRILLIC_OR_ARABIC_LETTER.test(text);
  if (hasTwelveHourTime)
    return { isMonthFirst: true, isCertain: US_CURRENCY.test(text) && !hasOtherLanguage };
  return { isMonthFirst: false, isCertain: hasOtherLanguage };
}

/** One text uses one order: the one that gives valid, upcoming dates that follow each other closely. */
export function resolveOrder(
  mentions: DateMention[],
  text: string,
  languages: ReadonlySet<string>,
  referenceDate: IsoDate,
): OrderedMentions {
  const dayFirst = resolveDottedOrder(mentions);
  if (!dayFirst.some(isOrderAmbiguous)) return { mentions: dayFirst };
  const monthFirst = dayFirst.map((mention) => (isOrderAmbiguous(mention) ? swapOrder(mention) : mention));
  const { isMonthFirst, isCertain } = findUsualOrder(text, languages);
  const [usual, unusual] = isMonthFirst ? [monthFirst, dayFirst] : [dayFirst, monthFirst];
  const penaltyDifference = sumPenalties(unusual, referenceDate) - sumPenalties(usual, referenceDate);
  if (penaltyDifference < -PENALTIES.unusualOrder) return { mentions: unusual };
  if (isCertain || penaltyDifference > PENALTIES.unusualOrder) return { mentions: usual };
  return { mentions: usual, swappedMentions: unusual };
}
