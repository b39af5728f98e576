import * as v from 'valibot';
import { createTextSchema } from '../text';
import { TimeZoneSchema } from '../time';

export const MAX_PLACE_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;

export const LatitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LongitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
/** ISO 3166-1 alpha-2. */
export const CountryCodeSchema = v.pipe(v.string(), v.regex(/^[A-Z]{2}$/));
export const AirportCodeSchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

export const CoordinatesSchema = v.object({ lat: LatitudeSchema, lng: LongitudeSchema });
export type Coordinates = v.InferOutput<typeof CoordinatesSchema>;

/** `lat` and `lng` give the city centre. */
export const CitySchema = v.object(
  {
    name: createTextSchema(MAX_PLACE_NAME_LENGTH),
    countryCode: CountryCodeSchema,
    timeZone: TimeZoneSchema,
    ...CoordinatesSchema.entries,
  },
  'required',
);
export type City = v.InferOutput<typeof CitySchema>;

/** An airport, station, hotel, car desk or venue. `coordinates` is null until the exact position is known. */
export const LocationSchema = v.object({
  name: v.nullable(createTextSchema(MAX_PLACE_NAME_LENGTH)),
  address: v.nullable(createTextSchema(MAX_ADDRESS_LENGTH)),
  coordinates: v.nullable(CoordinatesSchema),
  city: CitySchema,
});
export type Location = v.InferOutput<typeof LocationSchema>;

export interface Airport extends Coordinates {
  iataCode: string;
  name: string;
  /** The city served, with the airport's own country and time zone. */
  city: City;
}
