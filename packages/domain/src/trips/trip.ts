import * as v from 'valibot';
import { CitySchema, type City } from '../places';
import { defineSyncedTable, SYNCED_RECORD_ENTRIES } from '../records';
import { createTextSchema } from '../text';
import { IsoDateSchema, type DateRange } from '../time';

export const MAX_TRIP_TITLE_LENGTH = 80;
export const MAX_TRIP_PURPOSE_LENGTH = 200;

export function isOrderedDateRange({ startDate, endDate }: DateRange): boolean {
  return startDate <= endDate;
}

export const TripSchema = v.pipe(
  v.object({
    ...SYNCED_RECORD_ENTRIES,
    title: createTextSchema(MAX_TRIP_TITLE_LENGTH),
    destinationCity: CitySchema.entries.name,
    destinationCountry: CitySchema.entries.countryCode,
    destinationTimeZone: CitySchema.entries.timeZone,
    destinationLat: CitySchema.entries.lat,
    destinationLng: CitySchema.entries.lng,
    startDate: IsoDateSchema,
    endDate: IsoDateSchema,
    purpose: v.nullable(createTextSchema(MAX_TRIP_PURPOSE_LENGTH)),
  }),
  v.forward(
    v.check((trip) => isOrderedDateRange(trip), 'endDateBeforeStartDate'),
    ['endDate'],
  ),
);
export type Trip = v.InferOutput<typeof TripSchema>;

export const tripsTable = defineSyncedTable({ name: 'trips', owner: 'user', schema: TripSchema });

type DestinationFields = Pick<Trip, Extract<keyof Trip, `destination${string}`>>;

export function getDestination(trip: DestinationFields): City {
  return {
    name: trip.destinationCity,
    countryCode: trip.destinationCountry,
    timeZone: trip.destinationTimeZone,
    lat: trip.destinationLat,
    lng: trip.destinationLng,
  };
}

export function toDestinationFields(city: City): DestinationFields {
  return {
    destinationCity: city.name,
    destinationCountry: city.countryCode,
    destinationTimeZone: city.timeZone,
    destinationLat: city.lat,
    destinationLng: city.lng,
  };
}
