import { maxBy, sortBy, uniq } from 'es-toolkit';
import { countDaysBetween, mergeDateRanges, type DateRange } from '../time';
import { deriveStops, type Stop, type TripPlan } from '../trips';
import { VISA_REQUIREMENTS, type VisaRule } from './visa-rule';

export interface CountryEntry {
  countryCode: string;
  /** True when the traveller only changes planes or trains there. */
  isTransit: boolean;
  /** The rule of the better passport. Null when no rule is known. */
  rule: VisaRule | null;
  exceedsMaxStay: boolean;
}

/** An unknown rule or an overstay outranks every requirement that needs no action before departure. */
const UNCERTAIN_RANK = VISA_REQUIREMENTS.indexOf('eta') - 0.5;

export function findBestRule(
  rules: VisaRule[],
  passportCountries: string[],
  destinationCountry: string,
): VisaRule | null {
  if (passportCountries.includes(destinationCountry)) {
    return {
      passportCountry: destinationCountry,
      destinationCountry,
      requirement: 'citizen',
      maxStayDays: null,
      checkedAt: null,
    };
  }
  const [bestRule] = sortBy(
    rules.filter(
      (rule) =>
        rule.destinationCountry === destinationCountry && passportCountries.includes(rule.passportCountry),
    ),
    [({ requirement }) => VISA_REQUIREMENTS.indexOf(requirement), ({ maxStayDays }) => -(maxStayDays ?? 0)],
  );
  return bestRule ?? null;
}

/** Consecutive stops in the country form one stay, which includes its days of arrival and departure. */
function getLongestStayDays(stops: Stop[], countryCode: string): number {
  let stay: DateRange | null = null;
  let longestDayCount = 0;
  for (const stop of stops) {
    stay = stop.city.countryCode === countryCode ? mergeDateRanges(stay ?? stop, stop) : null;
    if (stay) longestDayCount = Math.max(longestDayCount, countDaysBetween(stay.startDate, stay.endDate) + 1);
  }
  return longestDayCount;
}

/** One entry for each country of the trip, in order of arrival. */
export function listCountryEntries(
  { trip, segments }: TripPlan,
  passportCountries: string[],
  rules: VisaRule[],
): CountryEntry[] {
  const stops = deriveStops(trip, segments);
  return uniq(stops.map(({ city }) => city.countryCode)).map((countryCode) => {
    const rule = findBestRule(rules, passportCountries, countryCode);
    return {
      countryCode,
      rule,
      isTransit: !stops.some(({ city, kind }) => city.countryCode === countryCode && kind === 'stay'),
      exceedsMaxStay: getLongestStayDays(stops, countryCode) > (rule?.maxStayDays ?? Infinity),
    };
  });
}

export function findStrictestEntry(entries: CountryEntry[]): CountryEntry | undefined {
  return maxBy(entries, ({ rule, exceedsMaxStay }) => {
    if (!rule) return UNCERTAIN_RANK;
    return Math.max(VISA_REQUIREMENTS.indexOf(rule.requirement), exceedsMaxStay ? UNCERTAIN_RANK : 0);
  });
}
