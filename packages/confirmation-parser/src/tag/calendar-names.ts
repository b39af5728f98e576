import { LOCALES } from '@business-travel/domain/locales';
import { once, range } from 'es-toolkit';
import { getWordKey, type Word } from '../text/words';

/** Dates need no keyword list, so they are read in further languages that travellers get mail in. */
const MONTH_LOCALES = [...LOCALES, 'en-GB', 'de-AT', 'ar-SY', 'da', 'nb', 'fi', 'tr', 'cs'];
/** Abbreviations in common use that CLDR lacks. */
const OTHER_MONTH_NAMES = { mrz: 3, fev: 2, juill: 7, aou: 8, сен: 9, фев: 2, ноя: 11 };

function listNames(
  part: 'month' | 'weekday',
  formats: Intl.DateTimeFormatOptions[],
  instants: number[],
): [string, number][] {
  return (part === 'month' ? MONTH_LOCALES : LOCALES)
    .flatMap((locale) =>
      formats.map((format) => new Intl.DateTimeFormat(locale, { ...format, timeZone: 'UTC' })),
    )
    .flatMap((formatter) =>
      instants.map((instant, index): [string, number] => {
        const name = formatter.formatToParts(instant).find(({ type }) => type === part)?.value ?? '';
        return [getWordKey(name.toLowerCase().replace(/\.|-feira/g, '')), index];
      }),
    )
    .filter(([name]) => !/\d/.test(name));
}

const getMonthsByName = once(() => {
  const formats = (['long', 'short'] as const).flatMap((month) => [
    { month },
    { month, day: 'numeric' as const },
  ]);
  const names = listNames(
    'month',
    formats,
    range(12).map((index) => Date.UTC(2023, index, 1)),
  );
  return new Map([
    ...names.map(([name, index]) => [name, index + 1] as const),
    ...Object.entries(OTHER_MONTH_NAMES),
  ]);
});

const getWeekdaysByName = once(() => {
  // 1 January 2023 was a Sunday.
  const instants = range(7).map((index) => Date.UTC(2023, 0, index + 1));
  const weekdaysByName = new Map<string, number[]>();
  for (const [name, weekday] of listNames('weekday', [{ weekday: 'long' }, { weekday: 'short' }], instants)) {
    weekdaysByName.set(name, [...(weekdaysByName.get(name) ?? []), weekday]);
  }
  return weekdaysByName;
});

export function listMonthKeys(): string[] {
  return [...getMonthsByName().keys()];
}

/** January is 1. */
export function findMonth(wordKey: string): number | undefined {
  return getMonthsByName().get(wordKey);
}

/** Sunday is 0. An abbreviation can mean different days in different languages. */
export function findWeekdays(wordKey: string): number[] | undefined {
  return getWeekdaysByName().get(wordKey);
}

export function filterWeekdays(words: Word[]): Word[] {
  return words.filter(({ key }) => findWeekdays(key));
}
