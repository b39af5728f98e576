import { countDaysBetween, type IsoDate } from '@business-travel/domain/time';
import { compact, once, uniq } from 'es-toolkit';
import type { DateMention } from '../tag/dates';
import type { Span } from '../text/spans';
import { MAX_BOOKING_LEAD_DAYS, MAX_USUAL_GAP_DAYS } from './date-order';
import { formatDate, getYear, matchesWeekday, resolveYear } from './year';

export interface ResolvedDate extends Span {
  date: IsoDate;
}

const MAX_STATED_DATE_COUNT = 50;

function listStatedDates(mentions: DateMention[], referenceDate: IsoDate): IsoDate[] {
  return uniq(mentions.flatMap((mention) => (mention.year && formatDate(mention.year, mention)) || []))
    .filter((date) => Math.abs(countDaysBetween(referenceDate, date)) <= MAX_BOOKING_LEAD_DAYS)
    .slice(0, MAX_STATED_DATE_COUNT);
}

/** The year of a complete date in the same text applies to the days around it. */
function findDateNear(mention: DateMention, statedDates: IsoDate[]): IsoDate | undefined {
  return statedDates
    .flatMap((statedDate) => {
      const date = formatDate(getYear(statedDate), mention);
      return date && Math.abs(countDaysBetween(statedDate, date)) <= MAX_USUAL_GAP_DAYS ? date : [];
    })
    .filter((date) => matchesWeekday(date, mention))
    .sort()
    .at(-1);
}

/** Adds the missing years, and drops impossible dates. */
export function resolveDates(mentions: DateMention[], referenceDate: IsoDate): ResolvedDate[] {
  const getStatedDates = once(() => listStatedDates(mentions, referenceDate));
  const dates = mentions.map((mention) => {
    const nearbyDate = mention.year === undefined ? findDateNear(mention, getStatedDates()) : undefined;
    const date = nearbyDate ?? resolveYear(mention, referenceDate);
    return date && { start: mention.start, end: mention.end, line: mention.line, date };
  });
  return compact(dates);
}
