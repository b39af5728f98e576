import * as v from 'valibot';
import { CitySchema } from '../places';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES } from '../records';
import { InstantSchema, IsoDateSchema } from '../time';
import { tripsTable } from '../trips';

const ConditionSchema = v.picklist([
  'clear',
  'partlyCloudy',
  'cloudy',
  'fog',
  'rain',
  'sleet',
  'snow',
  'thunder',
]);
export type WeatherCondition = v.InferOutput<typeof ConditionSchema>;

const ForecastHourSchema = v.object({
  startAt: InstantSchema,
  tempC: v.number(),
  condition: ConditionSchema,
  isNight: v.boolean(),
});
export type ForecastHour = v.InferOutput<typeof ForecastHourSchema>;

/** `date` is local to the city. */
const ForecastDaySchema = v.object({
  date: IsoDateSchema,
  minC: v.number(),
  maxC: v.number(),
  condition: ConditionSchema,
});
export type ForecastDay = v.InferOutput<typeof ForecastDaySchema>;

const CityWeatherSchema = v.object({
  city: CitySchema,
  hours: v.array(ForecastHourSchema),
  forecast: v.array(ForecastDaySchema),
  attribution: v.nullable(v.string()),
  fetchedAt: v.nullable(InstantSchema),
  /** True when no source is configured or its last call failed. */
  isUnavailable: v.boolean(),
});
export type CityWeather = v.InferOutput<typeof CityWeatherSchema>;

/** `id` equals `tripId`. */
export const tripWeatherTable = defineSyncedTable({
  name: 'tripWeather',
  owner: 'server',
  schema: v.object({ ...SYNCED_RECORD_ENTRIES, tripId: IdSchema, cities: v.array(CityWeatherSchema) }),
  parent: { table: tripsTable, column: 'tripId' },
});
