import { type Instant } from '@business-travel/domain/time';
import type { Generated, Selectable } from 'kysely';
import type { Forecast } from '../../ports/weather-source';

interface CachedForecastsTable {
  locationKey: string;
  forecast: Forecast | null;
  fetchedAt: Instant | null;
  isUnavailable: Generated<boolean>;
  expiresAt: Generated<Instant>;
}

export type CachedForecast = Selectable<CachedForecastsTable>;

declare module '../../database/tables' {
  interface Tables {
    cachedForecasts: CachedForecastsTable;
  }
}
