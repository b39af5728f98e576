import { HOUR_MS, MINUTE_MS } from '@business-travel/domain/time';
import type { ForecastPeriod, WeatherCondition } from '@business-travel/domain/weather';
import { round } from 'es-toolkit';
import * as v from 'valibot';
import type { WeatherSource } from '../../ports/weather-source';
import { TimestampSchema } from '../field-schemas';
import { createProviderClient, ProviderError } from '../provider-client';
import type { SourceOptions } from './source-options';

const NOT_MODIFIED = 304;
const DEFAULT_LIFETIME_MS = 30 * MINUTE_MS;
/** The provider refuses more decimals with status 403. */
const MAX_COORDINATE_DECIMALS = 4;

/** The first pattern that matches a symbol code gives its condition. */
const CONDITION_PATTERNS: [RegExp, WeatherCondition][] = [
  [/thunder/, 'thunder'],
  [/snow/, 'snow'],
  [/sleet/, 'sleet'],
  [/rain/, 'rain'],
  [/fog/, 'fog'],
  [/partlycloudy/, 'partlyCloudy'],
  [/cloudy/, 'cloudy'],
  [/clearsky|fair/, 'clear'],
];

const OutlookSchema = v.optional(
  v.object({
    summary: v.optional(v.object({ symbol_code: v.string() })),
    details: v.optional(
      v.object({ air_temperature_min: v.optional(v.number()), air_temperature_max: v.optional(v.number()) }),
    ),
  }),
);

const StepSchema = v.object({
  time: TimestampSchema,
  data: v.object({
    instant: v.object({ details: v.object({ air_temperature: v.optional(v.number()) }) }),
    next_1_hours: OutlookSchema,
    next_6_hours: OutlookSchema,
  }),
});
type Step = v.InferOutput<typeof StepSchema>;

const ForecastSchema = v.object({ properties: v.object({ timeseries: v.array(StepSchema) }) });

function convertStep({ time, data }: Step, nextStep: Step | undefined): ForecastPeriod | null {
  const outlook = data.next_1_hours ?? data.next_6_hours;
  const symbolCode = outlook?.summary?.symbol_code ?? '';
  const condition = CONDITION_PATTERNS.find(([pattern]) => pattern.test(symbolCode))?.[1];
  const tempC = data.instant.details.air_temperature;
  if (!condition || tempC === undefined || !nextStep) return null;
  return {
    startAt: time,
    durationHours: (nextStep.time - time) / HOUR_MS,
    tempC,
    minC: outlook?.details?.air_temperature_min ?? tempC,
    maxC: outlook?.details?.air_temperature_max ?? tempC,
    condition,
    isNight: symbolCode.endsWith('_night'),
  };
}

export function createMetNorwaySource({ clock, ...options }: SourceOptions): WeatherSource {
  const client = createProviderClient({ ...options, name: 'MET Norway' });
  return {
    async fetchForecast({ lat, lng }, cachedForecast) {
      const { status, headers, text } = await client.fetchText('locationforecast/2.0/complete', {
        searchParams: { lat: round(lat, MAX_COORDINATE_DECIMALS), lon: round(lng, MAX_COORDINATE_DECIMALS) },
        headers: cachedForecast?.lastModified ? { 'If-Modified-Since': cachedForecast.lastModified } : {},
        throwHttpErrors: (responseStatus) => responseStatus !== NOT_MODIFIED,
      });
      const expiresAt = Date.parse(headers.get('Expires') ?? '') || clock.now() + DEFAULT_LIFETIME_MS;
      if (status === NOT_MODIFIED && cachedForecast) return { ...cachedForecast, expiresAt };

      const steps = client.parseJson(text, ForecastSchema).properties.timeseries;
      const periods = steps.flatMap((step, index) => convertStep(step, steps[index + 1]) ?? []);
      if (periods.length === 0) throw new ProviderError('MET Norway returned no usable entry in timeseries');
      return {
        periods,
        expiresAt,
        lastModified: headers.get('Last-Modified'),
        attribution: 'MET Norway, CC BY 4.0',
      };
    },
  };
}
