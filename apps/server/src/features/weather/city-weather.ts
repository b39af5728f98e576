import type { City } from '@business-travel/domain/places';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@business-travel/domain/time';
import { summarizeDays, type CityWeather } from '@business-travel/domain/weather';
import { pick, round } from 'es-toolkit';
import type { ServerContext } from '../../context';
import type { CachedForecast } from './tables';

const RETRY_DELAY_MS = 10 * MINUTE_MS;
const HOURLY_LOOKBACK_MS = 6 * HOUR_MS;
const HOURLY_LOOKAHEAD_MS = 2 * DAY_MS;

/** Locks the city's row, so all trips to it share one call. A failed call keeps the cached forecast. */
function fetchCachedForecast(
  { database, adapters, logger }: ServerContext,
  city: City,
): Promise<CachedForecast> {
  const coordinates = { lat: round(city.lat, 2), lng: round(city.lng, 2) };
  const locationKey = `${coordinates.lat},${coordinates.lng}`;
  return database.transaction().execute(async (transaction) => {
    const cached = await transaction
      .insertInto('cachedForecasts')
      .values({ locationKey })
      .onConflict((conflict) => conflict.column('locationKey').doUpdateSet({ locationKey }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const now = adapters.clock.now();
    if (cached.expiresAt > now) return cached;

    const forecast = await adapters.weatherSource
      ?.fetchForecast(coordinates, cached.forecast)
      .catch((error: unknown) => logger.warn({ error, locationKey }, 'Fetching a forecast failed'));
    const changes = forecast
      ? { forecast, fetchedAt: now, isUnavailable: false, expiresAt: forecast.expiresAt }
      : { isUnavailable: true, expiresAt: now + RETRY_DELAY_MS };
    await transaction
      .updateTable('cachedForecasts')
      .set(changes)
      .where('locationKey', '=', locationKey)
      .execute();
    return { ...cached, ...changes };
  });
}

export async function fetchCityWeather(context: ServerContext, city: City): Promise<CityWeather> {
  const { forecast, fetchedAt, isUnavailable } = await fetchCachedForecast(context, city);
  const now = context.adapters.clock.now();
  const periods = forecast?.periods ?? [];
  return {
    city,
    hours: periods
      .filter(({ startAt }) => startAt > now - HOURLY_LOOKBACK_MS && startAt < now + HOURLY_LOOKAHEAD_MS)
      .map((period) => pick(period, ['startAt', 'tempC', 'condition', 'isNight'])),
    forecast: summarizeDays(periods, city.timeZone),
    attribution: forecast?.attribution ?? null,
    fetchedAt,
    isUnavailable,
  };
}
