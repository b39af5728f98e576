import * as v from 'valibot';

/** ISO 4217. */
export const CurrencyCodeSchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
/** An integer count of the currency's ISO 4217 minor units. */
export const MinorUnitsSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
