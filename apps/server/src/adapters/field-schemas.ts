import { AirportCodeSchema } from '@business-travel/domain/places';
import { createTextSchema } from '@business-travel/domain/text';
import { InstantSchema } from '@business-travel/domain/time';
import * as v from 'valibot';

const MAX_TEXT_LENGTH = 80;

/** A missing, blank or malformed field becomes null, so that it does not invalidate the whole reply. */
export function createOptionalSchema<TValue>(
  schema: v.GenericSchema<unknown, TValue>,
): v.GenericSchema<unknown, TValue | null> {
  return v.fallback(v.nullable(schema), null);
}

export const TimestampSchema = v.pipe(
  v.string(),
  v.transform((text) => Date.parse(text)),
  InstantSchema,
);
export const OptionalTimestampSchema = createOptionalSchema(TimestampSchema);
export const OptionalTextSchema = createOptionalSchema(createTextSchema(MAX_TEXT_LENGTH));
export const OptionalAirportCodeSchema = createOptionalSchema(AirportCodeSchema);
