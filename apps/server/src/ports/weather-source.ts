import type { Coordinates } from '@business-travel/domain/places';
import type { Instant } from '@business-travel/domain/time';
import type { ForecastPeriod } from '@business-travel/domain/weather';

export interface Forecast {
  periods: ForecastPeriod[];
  attribution: string;
  /** The provider forbids another request for the same place before this time. */
  expiresAt: Instant;
  /** The Last-Modified header. */
  lastModified: string | null;
}

export interface WeatherSource {
  /** `cachedForecast` makes the request conditional. */
  fetchForecast(coordinates: Coordinates, cachedForecast: Forecast | null): Promise<Forecast>;
}
