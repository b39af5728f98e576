import type { Units } from '@business-travel/domain/accounts';
import { isRightToLeft, matchLocale, type Locale } from '@business-travel/domain/locales';
import type { City } from '@business-travel/domain/places';
import {
  countDaysBetween,
  DAY_MS,
  getLocalDate,
  getLocalTime,
  HOUR_MS,
  MINUTE_MS,
  type DateRange,
  type Instant,
  type IsoDate,
  type IsoTime,
  type ZonedTime,
} from '@business-travel/domain/time';
import { getCountryName } from '@business-travel/reference-data/countries';
import { getMinorUnitDigits } from '@business-travel/reference-data/currencies';
import type { i18n as I18n } from 'i18next';
import { getDeviceDate, getDeviceTime } from '../device-time';
import type { Clock } from '../ports/clock';
import { getIntlFormats } from './intl-formats';

export interface Formatter {
  /** For other `Intl` formats and native pickers. */
  languageTag: string;
  uses12HourClock: boolean;
  /** "16:15" */
  formatTime: (time: IsoTime | ZonedTime) => string;
  /** " +1" or " −1" to append to a time, or an empty string for the same day. */
  formatDayOffset: (dayOffset: number) => string;
  /** "Mon 15 Mar", with the year unless it is the current one. */
  formatDate: (date: IsoDate) => string;
  /** "15–19 Mar" */
  formatDateRange: (range: DateRange) => string;
  formatMonth: (date: IsoDate) => string;
  /** "tomorrow", "in 3 weeks" */
  formatRelativeDate: (date: IsoDate) => string;
  /** "6 min. ago" */
  formatAge: (instant: Instant) => string;
  /** "today at 08:12", in the device's zone. */
  formatTimestamp: (instant: Instant) => string;
  /** "7 h 25 min" */
  formatDuration: (durationMs: number) => string;
  formatDistance: (distanceM: number, units: Units) => string;
  formatNumber: (value: number) => string;
  /** "25%" for 0.25. */
  formatPercent: (fraction: number) => string;
  /** "38 MB" */
  formatFileSize: (sizeBytes: number) => string;
  /** Shows as many decimals as the currency has by ISO 4217. */
  formatMoney: (minorUnits: number, currencyCode: string) => string;
  formatCountry: (countryCode: string) => string;
  /** "Tokyo, Japan" */
  formatCity: (city: City) => string;
  /** Keeps a code, number or route in reading order inside right-to-left text. */
  formatLeftToRight: (text: string) => string;
}

/** In every supported locale, the day is the last number of one or two digits in a date with a short month. German adds a dot. */
const DAY_NUMBER = /\b\d{1,2}\b(\.?)(?!.*\b\d{1,2}\b)/;
const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;

const NO_BREAK_SPACE = '\u00a0';
/** Right-to-left text would show "US$" as "$US". */
const PREFIXED_CURRENCY_SIGN = /[A-Z]+[$¥£]/;

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}

export function createFormatter(
  i18n: I18n,
  clock: Clock,
  locale: Locale = matchLocale([i18n.language]),
): Formatter {
  const t = i18n.getFixedT(locale, 'common');
  const formats = getIntlFormats(locale);

  function isInCurrentYear(date: IsoDate): boolean {
    return date.slice(0, 4) === getDeviceDate(clock.now()).slice(0, 4);
  }

  function formatTime(time: IsoTime | ZonedTime): string {
    const wallClock = Date.parse(`2000-01-01T${typeof time === 'string' ? time : getLocalTime(time)}:00Z`);
    return formats.time.format(wallClock).replace(' ', NO_BREAK_SPACE);
  }

  function formatMoney(minorUnits: number, currencyCode: string): string {
    const text = formats
      .getCurrencyFormat(currencyCode)
      .format(minorUnits / 10 ** getMinorUnitDigits(currencyCode));
    return text.replace(PREFIXED_CURRENCY_SIGN, formatLeftToRight);
  }

  function formatLeftToRight(text: string): string {
    return isRightToLeft(locale) ? `\u2066${text}\u2069` : text;
  }

  function formatDayOffset(dayOffset: number): string {
    if (dayOffset === 0) return '';
    return NO_BREAK_SPACE + formatLeftToRight(dayOffset > 0 ? `+${dayOffset}` : `−${-dayOffset}`);
  }

  function formatDate(date: IsoDate): string {
    return (isInCurrentYear(date) ? formats.weekdayDayMonth : formats.weekdayDayMonthYear).format(
      Date.parse(date),
    );
  }

  // Hermes lacks `DateTimeFormat.formatRange`.
  function formatDateRange({ startDate, endDate }: DateRange): string {
    const endText = (isInCurrentYear(endDate) ? formats.dayMonth : formats.dayMonthYear).format(
      Date.parse(endDate),
    );
    if (startDate === endDate) return endText;
    if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
      return endText.replace(
        DAY_NUMBER,
        (endDay, dot: string) => `${Number(startDate.slice(8))}${dot}–${endDay}`,
      );
    }
    const startFormat = isInCurrentYear(startDate) ? formats.dayMonth : formats.dayMonthYear;
    return `${startFormat.format(Date.parse(startDate))} – ${endText}`;
  }

  function formatRelativeDate(date: IsoDate): string {
    const dayCount = countDaysBetween(getDeviceDate(clock.now()), date);
    if (Math.abs(dayCount) < 14) return formats.relativeTime.format(dayCount, 'day');
    if (Math.abs(dayCount) < 60) return formats.relativeTime.format(Math.round(dayCount / 7), 'week');
    if (Math.abs(dayCount) < 700) return formats.relativeTime.format(Math.round(dayCount / 30.4), 'month');
    return formats.relativeTime.format(Math.round(dayCount / 365), 'year');
  }

  function formatAge(instant: Instant): string {
    const ageMs = clock.now() - instant;
    if (ageMs < MINUTE_MS) return t('time.justNow');
    if (ageMs < HOUR_MS) return formats.shortRelativeTime.format(-Math.floor(ageMs / MINUTE_MS), 'minute');
    if (ageMs < DAY_MS) return formats.relativeTime.format(-Math.floor(ageMs / HOUR_MS), 'hour');
    return formatRelativeDate(getDeviceDate(instant));
  }

  function formatTimestamp(instant: Instant): string {
    const date = getLocalDate(getDeviceTime(instant));
    const isAdjacentDay = Math.abs(countDaysBetween(getDeviceDate(clock.now()), date)) <= 1;
    const day = isAdjacentDay ? formatRelativeDate(date) : formatDate(date);
    return t('time.dayAtTime', { day, time: formatTime(getDeviceTime(instant)) });
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('time.minutes', { minutes });
    return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursAndMinutes', { hours, minutes });
  }

  function formatFileSize(sizeBytes: number): string {
    if (sizeBytes < 1e6)
      return t('files.kilobytes', { value: formats.number.format(Math.ceil(sizeBytes / 1e3)) });
    return t('files.megabytes', { value: formats.number.format(sizeBytes / 1e6) });
  }

  function formatDistance(distanceM: number, units: Units): string {
    const isMetric = units === 'metric';
    const largeUnitCount = distanceM / (isMetric ? 1000 : METRES_PER_MILE);
    if (largeUnitCount < (isMetric ? 1 : 0.2)) {
      const value = formats.number.format(roundToTens(isMetric ? distanceM : distanceM / METRES_PER_FOOT));
      return t(isMetric ? 'distance.metres' : 'distance.feet', { value });
    }
    const value = formats.number.format(largeUnitCount < 10 ? largeUnitCount : Math.round(largeUnitCount));
    return t(isMetric ? 'distance.kilometres' : 'distance.miles', { value });
  }

  return {
    languageTag: formats.languageTag,
    uses12HourClock: formats.uses12HourClock,
    formatTime,
    formatDate,
    formatDateRange,
    formatRelativeDate,
    formatAge,
    formatTimestamp,
    formatDuration,
    formatDistance,
    formatFileSize,
    formatMonth: (date) => formats.month.format(Date.parse(date)),
    formatNumber: formats.number.format,
    formatPercent: formats.percent.format,
    formatMoney,
    formatCountry: (countryCode) => getCountryName(countryCode, locale),
    formatCity: ({ name, countryCode }) =>
      t('cityAndCountry', { city: name, country: getCountryName(countryCode, locale) }),
    formatLeftToRight,
    formatDayOffset,
  };
}
