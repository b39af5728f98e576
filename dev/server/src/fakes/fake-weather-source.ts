import type { Coordinates } from '@business-travel/domain/places';
import { DAY_MS, HOUR_MS, type Instant } from '@business-travel/domain/time';
import type { ForecastPeriod, WeatherCondition } from '@business-travel/domain/weather';
import type { Clock } from '@business-travel/server/src/ports/clock';
import type { WeatherSource } from '@business-travel/server/src/ports/weather-source';
import { range, round } from 'es-toolkit';

const CONDITION_CYCLE: WeatherCondition[] = [
  'clear',
  'partlyCloudy',
  'partlyCloudy',
  'cloudy',
  'rain',
  'cloudy',
  'clear',
];
const CONDITION_DURATION_MS = 14 * HOUR_MS;
const HOURLY_PERIOD_COUNT = 48;
const FORECAST_HOUR_COUNT = 9 * 24;

/** The temperature follows the latitude, the season and the sun. */
function buildPeriod({ lat, lng }: Coordinates, startAt: Instant, durationHours: number): ForecastPeriod {
  const solarHour = (startAt / HOUR_MS + lng / 15 + 24) % 24;
  const seasonalC = -Math.cos((new Date(startAt).getUTCMonth() / 6) * Math.PI) * lat * 0.18;
  const dailyC = 4 * Math.cos(((solarHour - 15) / 12) * Math.PI) + 2.5 * Math.sin(startAt / DAY_MS + lng);
  const tempC = round(26 - lat ** 2 / 165 + seasonalC + dailyC, 1);
  const condition =
    CONDITION_CYCLE[Math.floor(startAt / CONDITION_DURATION_MS + lat) % CONDITION_CYCLE.length] ?? 'clear';
  return {
    startAt,
    durationHours,
    tempC,
    minC: tempC,
    maxC: tempC,
    condition: condition === 'rain' && tempC < 1 ? 'snow' : condition,
    isNight: solarHour < 6 || solarHour > 18,
  };
}

export function createFakeWeatherSource(clock: Clock): WeatherSource {
  return {
    fetchForecast(coordinates) {
      const startAt = Math.floor(clock.now() / HOUR_MS) * HOUR_MS;
      const periods = [
        ...range(HOURLY_PERIOD_COUNT),
        ...range(HOURLY_PERIOD_COUNT, FORECAST_HOUR_COUNT, 6),
      ].map((hour) => buildPeriod(coordinates, startAt + hour * HOUR_MS, hour < HOURLY_PERIOD_COUNT ? 1 : 6));
      return Promise.resolve({
        periods,
        attribution: 'Demo data',
        expiresAt: clock.now() + HOUR_MS / 2,
        lastModified: null,
      });
    },
  };
}
