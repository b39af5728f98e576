import type { IsoDate } from '@business-travel/domain/time';
import { matchesWeekday, resolveYear } from '../resolve/year';
import { matchAt, type SourceText } from '../text/source-text';
import type { DateMention } from './dates';

const LEADING_CODE = /(man|sat|vie)\s/y;

/** Without a year, the weekday selects one, unless the other dates of the text show that it states no weekdays. */
function contradictsWeekday(mention: DateMention, mentions: DateMention[], referenceDate: IsoDate): boolean {
  const date = resolveYear({ ...mention, weekdays: undefined }, referenceDate);
  if (!date || matchesWeekday(date, mention)) return false;
  return (
    mention.year !== undefined || 2 * mentions.filter(({ weekdays }) => weekdays).length <= mentions.length
  );
}

/** Manchester, San Antonio and Vienna have the abbreviations of weekdays as their codes, as in "MAN 21 June". */
export function removeAirportCodes(
  source: SourceText,
  mentions: DateMention[],
  languages: ReadonlySet<string>,
  referenceDate: IsoDate,
): DateMention[] {
  return mentions.map((mention) => {
    const [prefix = '', code] = (mention.weekdays && matchAt(source, LEADING_CODE, mention.start)) ?? [];
    const isAirport =
      (code === 'man' && !languages.has('daNb')) ||
      (code === 'vie' && !languages.has('es')) ||
      (code === 'sat' && contradictsWeekday(mention, mentions, referenceDate));
    return isAirport ? { ...mention, start: mention.start + prefix.length, weekdays: undefined } : mention;
  });
}
