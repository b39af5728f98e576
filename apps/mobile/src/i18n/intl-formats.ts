import { getLanguageCode, type Locale } from '@business-travel/domain/locales';
import { convertArabicNumbers } from '@business-travel/domain/text';
import { getMinorUnitDigits } from '@business-travel/reference-data/currencies';
import { memoize } from 'es-toolkit';
import { getLocales } from 'expo-localization';

interface ValueFormat {
  format: (value: number) => string;
}

export interface IntlFormats {
  languageTag: string;
  uses12HourClock: boolean;
  time: ValueFormat;
  month: ValueFormat;
  dayMonth: ValueFormat;
  dayMonthYear: ValueFormat;
  weekdayDayMonth: ValueFormat;
  weekdayDayMonthYear: ValueFormat;
  number: ValueFormat;
  percent: ValueFormat;
  relativeTime: Intl.RelativeTimeFormat;
  shortRelativeTime: Intl.RelativeTimeFormat;
  getCurrencyFormat: (currencyCode: string) => ValueFormat;
}

/** Hermes on iOS ignores `-nu-latn`, so the Arabic digits and separators in its output are replaced. */
function enforceWesternDigits(intlFormat: ValueFormat): ValueFormat {
  return { format: (value) => convertArabicNumbers(intlFormat.format(value)) };
}

/** Adds the device's region when the device uses the same language, as in en-US or de-CH. */
function getRegionalLanguageTag(locale: Locale): string {
  const regionCode = getLocales().find(
    ({ languageCode }) => languageCode === getLanguageCode(locale),
  )?.regionCode;
  if (regionCode && !locale.includes('-')) return `${locale}-${regionCode}`;
  return locale === 'en' ? 'en-GB' : locale;
}

/** The date formats read wall-clock values as UTC. Tickets and signs use Western digits and Gregorian dates everywhere. */
export const getIntlFormats = memoize((locale: Locale): IntlFormats => {
  const languageTag = `${getRegionalLanguageTag(locale)}${locale === 'ar' ? '-u-ca-gregory-nu-latn' : ''}`;

  function createDateFormat(options: Intl.DateTimeFormatOptions): ValueFormat {
    return enforceWesternDigits(new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }));
  }

  function createNumberFormat(options: Intl.NumberFormatOptions): ValueFormat {
    return enforceWesternDigits(new Intl.NumberFormat(languageTag, options));
  }

  const uses12HourClock = !createDateFormat({ hour: 'numeric' })
    .format(Date.UTC(2000, 0, 1, 13))
    .includes('13');
  return {
    languageTag,
    uses12HourClock,
    time: createDateFormat({ hour: uses12HourClock ? 'numeric' : '2-digit', minute: '2-digit' }),
    month: createDateFormat({ month: 'short' }),
    dayMonth: createDateFormat({ day: 'numeric', month: 'short' }),
    dayMonthYear: createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    weekdayDayMonth: createDateFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    weekdayDayMonthYear: createDateFormat({
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
    number: createNumberFormat({ maximumFractionDigits: 1 }),
    percent: createNumberFormat({ style: 'percent' }),
    relativeTime: new Intl.RelativeTimeFormat(getLanguageCode(locale), { numeric: 'auto' }),
    shortRelativeTime: new Intl.RelativeTimeFormat(getLanguageCode(locale), { style: 'short' }),
    getCurrencyFormat: memoize((currency: string) => {
      const digits = getMinorUnitDigits(currency);
      return createNumberFormat({
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      });
    }),
  };
});
