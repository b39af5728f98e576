import { pick } from 'es-toolkit';
import * as v from 'valibot';
import { CurrencyCodeSchema, MinorUnitsSchema } from '../money';
import { AirportCodeSchema, LocationSchema, MAX_PLACE_NAME_LENGTH } from '../places';
import { defineSyncedTable, IdSchema, SYNCED_RECORD_ENTRIES, type RecordFields } from '../records';
import { createTextSchema } from '../text';
import { InstantSchema, TimeZoneSchema, UtcOffsetSchema } from '../time';
import { CarrierCodeSchema, FlightNumberSchema } from './flight-designator';
import { tripsTable, type Trip } from './trip';

export const SEGMENT_TYPES = ['flight', 'hotel', 'car', 'rail', 'meeting', 'activity'] as const;
export type SegmentType = (typeof SEGMENT_TYPES)[number];

/** Applies to confirmation codes, seats, terminals and phone numbers. */
export const MAX_SHORT_TEXT_LENGTH = 40;
export const MAX_NOTES_LENGTH = 2000;

export const OptionalShortTextSchema = v.nullable(createTextSchema(MAX_SHORT_TEXT_LENGTH));

/** The fields that a segment and its draft store in the same form. */
export const BookingDetailsSchema = v.object({
  type: v.picklist(SEGMENT_TYPES),
  isCancelled: v.boolean(),
  /** The hotel, rental company, train, meeting or activity. Null for a flight. */
  title: v.nullable(createTextSchema(MAX_PLACE_NAME_LENGTH)),
  confirmationCode: OptionalShortTextSchema,
  carrierCode: v.nullable(CarrierCodeSchema),
  flightNumber: v.nullable(FlightNumberSchema),
  operatingCarrierCode: v.nullable(CarrierCodeSchema),
  operatingFlightNumber: v.nullable(FlightNumberSchema),
  seat: OptionalShortTextSchema,
  phoneNumber: OptionalShortTextSchema,
  priceMinorUnits: v.nullable(MinorUnitsSchema),
  priceCurrency: v.nullable(CurrencyCodeSchema),
  notes: v.nullable(createTextSchema(MAX_NOTES_LENGTH)),
});
export type BookingDetails = v.InferOutput<typeof BookingDetailsSchema>;

const BOOKING_DETAIL_KEYS = v.keyof(BookingDetailsSchema).options;

export function pickBookingDetails(source: BookingDetails): BookingDetails {
  return pick(source, BOOKING_DETAIL_KEYS);
}

export const SegmentSchema = v.pipe(
  v.object({
    ...SYNCED_RECORD_ENTRIES,
    ...BookingDetailsSchema.entries,
    tripId: IdSchema,
    source: v.picklist(['email', 'manual']),
    /** When the vendor issued the newest confirmation that was applied to this segment. */
    confirmationIssuedAt: v.nullable(InstantSchema),
    startAt: InstantSchema,
    startTimeZone: TimeZoneSchema,
    startUtcOffsetMin: UtcOffsetSchema,
    startLocation: LocationSchema,
    endAt: v.nullable(InstantSchema),
    endTimeZone: TimeZoneSchema,
    endUtcOffsetMin: UtcOffsetSchema,
    /** Null when the segment ends at `startLocation`. */
    endLocation: v.nullable(LocationSchema),
    depAirport: v.nullable(AirportCodeSchema),
    arrAirport: v.nullable(AirportCodeSchema),
    depTerminal: OptionalShortTextSchema,
    arrTerminal: OptionalShortTextSchema,
  }),
  v.check(({ startAt, endAt }) => endAt === null || endAt >= startAt, 'endAt must not precede startAt'),
  v.check(
    ({ type, carrierCode, flightNumber, depAirport, arrAirport }) =>
      type !== 'flight' || ![carrierCode, flightNumber, depAirport, arrAirport].includes(null),
    'A flight requires carrierCode, flightNumber, depAirport and arrAirport',
  ),
);
export type Segment = v.InferOutput<typeof SegmentSchema>;

/** The fields of a segment that describe the booking, whichever trip holds it and however it was entered. */
export type SegmentContent = Omit<RecordFields<Segment>, 'tripId' | 'source' | 'confirmationIssuedAt'>;

export interface TripPlan {
  trip: Trip;
  segments: Segment[];
}

export const segmentsTable = defineSyncedTable({
  name: 'segments',
  owner: 'user',
  schema: SegmentSchema,
  hasAttachments: true,
  parent: { table: tripsTable, column: 'tripId' },
});

/** True for the types that carry the traveller from one city to another on a timetable. */
export function isScheduledTransport(type: SegmentType): boolean {
  return type === 'flight' || type === 'rail';
}
