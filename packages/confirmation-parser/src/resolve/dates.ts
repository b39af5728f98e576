import { countDaysBetween, type IsoDate } from '@business-travel/domain/time';
import { sumBy, uniq } from 'es-toolkit';
import { lookUpAirport } from '../places/airports';
import type { DateMention } from '../tag/dates';
import type { Span } from '../text/spans';
import { formatDate, matchesWeekday, resolveYear } from './year';

const PENALTIES = {
  impossibleDate: 20,
  wrongWeekday: 10,
  pastDate: 3,
  distantDate: 2,
  reversedOrder: 1,
  longGap: 1.5,
  unusualOrder: 1,
};
const MAX_BOOKING_LEAD_DAYS = 365;
const MAX_USUAL_GAP_DAYS = 25;
const MAX_STATED_DATE_COUNT = 50;
const TWELVE_HOUR_TIME = /\d ?[ap]\.?m\b(?! \d\d?\.)|\d:\d\d[ap]\b/i;
const PARENTHESIZED_CODE = /\(([a-z]{3})\)/gi;
const NON_US_CURRENCY = /[£€₹]|\b(?:AED|AUD|EUR|GBP|HKD|INR|MYR|NZD|SAR|SGD|ZAR)\b/i;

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
  // Without a year, "12/28" can as well be a card's expiry date.
  if (!date) return mention.year === undefined ? PENALTIES.unusualOrder : PENALTIES.impossibleDate;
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

function hasUsConventions(text: string): boolean {
  const countryCodes = [...text.matchAll(PARENTHESIZED_CODE)].flatMap(
    ([, code = '']) => lookUpAirport(code.toUpperCase())?.city.countryCode ?? [],
  );
  const isDomestic = countryCodes.length > 1 && countryCodes.every((countryCode) => countryCode === 'US');
  return (isDomestic || TWELVE_HOUR_TIME.test(text)) && !NON_US_CURRENCY.test(text);
}

/** One text uses one order: the one that gives valid, upcoming dates that follow each other closely. */
function resolveOrder(dayFirst: DateMention[], text: string, referenceDate: IsoDate): DateMention[] {
  if (!dayFirst.some(isOrderAmbiguous)) return dayFirst;
  const monthFirst = dayFirst.map((mention) => (isOrderAmbiguous(mention) ? swapOrder(mention) : mention));
  const [usual, unusual] = hasUsConventions(text) ? [monthFirst, dayFirst] : [dayFirst, monthFirst];

  function sumPenalties(mentions: DateMention[]): number {
    return sumBy([...mentions.entries()], ([index, mention]) =>
      getDatePenalty(mention, mentions[index - 1], referenceDate),
    );
  }
  return sumPenalties(unusual) + PENALTIES.unusualOrder < sumPenalties(usual) ? unusual : usual;
}

/** The year of a complete date in the same text applies to the days around it. */
function findDateNear(mention: DateMention, statedDates: IsoDate[]): IsoDate | undefined {
  return statedDates
    .flatMap((statedDate) => {
      const date = formatDate(Number(statedDate.slice(0, 4)), mention);
      return date && Math.abs(countDaysBetween(statedDate, date)) <= MAX_USUAL_GAP_DAYS ? date : [];
    })
    .filter((date) => matchesWeekday(date, mention))
    .sort()
    .at(-1);
}

/** Settles the order of day and month and the missing years, and drops impossible dates. */
export function resolveDates(
  mentions: DateMention[],
  text: string,
  referenceDate: IsoDate,
): (Span & { date: IsoDate })[] {
  const orderedMentions = resolveOrder(resolveDottedOrder(mentions), text, referenceDate);
  const statedDates = uniq(
    orderedMentions.flatMap((mention) => (mention.year && formatDate(mention.year, mention)) || []),
  )
    .filter((date) => Math.abs(countDaysBetween(referenceDate, date)) <= MAX_BOOKING_LEAD_DAYS)
    .slice(0, MAX_STATED_DATE_COUNT);
  return orderedMentions.flatMap((mention) => {
    const nearbyDate = mention.year === undefined ? findDateNear(mention, statedDates) : undefined;
    const date = nearbyDate ?? resolveYear(mention, referenceDate);
    return date ? { start: mention.start, end: mention.end, line: mention.line, date } : [];
  });
}
