import { groupBy, maxBy, sortBy, sumBy, uniqWith } from 'es-toolkit';
import type { Units } from '../accounts';
import { isSameMetropolitanArea, type City } from '../places';
import { getLocalDate, getLocalTime, getZonedTime, HOUR_MS, type Instant } from '../time';
import { deriveStops, type TripPlan } from '../trips';
import type { CityWeather, ForecastDay, ForecastHour, WeatherCondition } from './weather';

/** One step of a provider's time series. Periods do not overlap. */
export interface ForecastPeriod extends ForecastHour {
  durationHours: number;
  minC: number;
  maxC: number;
}

const MAX_CITY_COUNT = 20;
const MAX_PERIOD_MS = 6 * HOUR_MS;
const MIN_HOURS_PER_DAY = 18;
const DAYTIME = { start: '07:00', end: '21:00' };

/** A few hours of precipitation matter more to a traveller than a longer dry spell. */
const CONDITION_WEIGHTS: Record<WeatherCondition, number> = {
  clear: 1,
  partlyCloudy: 1,
  cloudy: 1,
  fog: 1,
  rain: 3,
  sleet: 3,
  snow: 3,
  thunder: 6,
};

function getPrevailingCondition(periods: ForecastPeriod[]): WeatherCondition | undefined {
  return maxBy(periods, ({ condition }) =>
    sumBy(periods, (period) =>
      period.condition === condition ? period.durationHours * CONDITION_WEIGHTS[condition] : 0,
    ),
  )?.condition;
}

/** Groups by the local date of each period's midpoint. A partial day at the end of the series is omitted. */
export function summarizeDays(periods: ForecastPeriod[], timeZone: string): ForecastDay[] {
  const localPeriods = periods.map((period) => {
    const midpoint = getZonedTime(period.startAt + (period.durationHours * HOUR_MS) / 2, timeZone);
    return { ...period, date: getLocalDate(midpoint), time: getLocalTime(midpoint) };
  });
  return Object.entries(groupBy(localPeriods, ({ date }) => date)).flatMap(([date, dayPeriods], index) => {
    const daytimePeriods = dayPeriods.filter(({ time }) => time >= DAYTIME.start && time < DAYTIME.end);
    const condition = getPrevailingCondition(daytimePeriods) ?? getPrevailingCondition(dayPeriods);
    const isPartial = sumBy(dayPeriods, ({ durationHours }) => durationHours) < MIN_HOURS_PER_DAY;
    if (!condition || (index > 0 && isPartial)) return [];
    return {
      date,
      condition,
      minC: Math.min(...dayPeriods.map(({ minC }) => minC)),
      maxC: Math.max(...dayPeriods.map(({ maxC }) => maxC)),
    };
  });
}

/** The forecast for `now`, so that the current weather advances offline. */
export function findCurrentWeather({ hours }: CityWeather, now: Instant): ForecastHour | undefined {
  const hour = hours.findLast(({ startAt }) => startAt <= now) ?? hours[0];
  return hour && Math.abs(now - hour.startAt) < MAX_PERIOD_MS ? hour : undefined;
}

/** The cities of the stays, then those of the layovers. */
export function listWeatherCities({ trip, segments }: TripPlan): City[] {
  const cities = sortBy(deriveStops(trip, segments), [({ kind }) => Number(kind === 'layover')]).map(
    ({ city }) => city,
  );
  return uniqWith(cities, isSameMetropolitanArea).slice(0, MAX_CITY_COUNT);
}

/** Whole degrees Celsius or Fahrenheit. */
export function convertTemperature(tempC: number, units: Units): number {
  // Adding 0 turns a negative zero into zero.
  return Math.round(units === 'metric' ? tempC : tempC * 1.8 + 32) + 0;
}
