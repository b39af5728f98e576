import * as v from 'valibot';
import { normalizeTypedText } from '../text';

/** An IATA airline designator. */
export const CarrierCodeSchema = v.pipe(v.string(), v.regex(/^([A-Z][A-Z\d]|\d[A-Z])$/));
/** Without leading zeros, with an optional operational suffix. */
export const FlightNumberSchema = v.pipe(v.string(), v.regex(/^[1-9]\d{0,3}[A-Z]?$/));

export interface FlightDesignator {
  carrierCode: string;
  flightNumber: string;
}

/** Accepts the usual spellings, such as "LH 400", "lh0400" and "LH-400". */
export function parseFlightDesignator(text: string): FlightDesignator | null {
  const compactText = normalizeTypedText(text).toUpperCase().replace(/[\s-]/g, '');
  const carrierCode = compactText.slice(0, 2);
  const flightNumber = compactText.slice(2).replace(/^0+/, '');
  const isValid = v.is(CarrierCodeSchema, carrierCode) && v.is(FlightNumberSchema, flightNumber);
  return isValid ? { carrierCode, flightNumber } : null;
}

export function formatFlightDesignator(
  carrierCode: string | null,
  flightNumber: string | null,
): string | null {
  return carrierCode && flightNumber ? `${carrierCode} ${flightNumber}` : null;
}
