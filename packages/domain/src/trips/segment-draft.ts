import * as v from 'valibot';
import { AirportCodeSchema, CitySchema, LocationSchema, type Airport } from '../places';
import { getLocalDate, getLocalTime, IsoDateSchema, IsoTimeSchema } from '../time';
import {
  BookingDetailsSchema,
  OptionalShortTextSchema,
  pickBookingDetails,
  type SegmentContent,
  type SegmentType,
} from './segment';
import { getEndTime, getStartTime } from './segment-times';

/** One end of a draft. `date` and `time` are local to `city`. */
export const DraftEndpointSchema = v.object({
  ...LocationSchema.entries,
  city: v.nullable(CitySchema),
  airportCode: v.nullable(AirportCodeSchema),
  terminal: OptionalShortTextSchema,
  date: v.nullable(IsoDateSchema),
  time: v.nullable(IsoTimeSchema),
});
export type DraftEndpoint = v.InferOutput<typeof DraftEndpointSchema>;

/** A possibly incomplete segment, as the parser finds it or the form holds it. */
export const SegmentDraftSchema = v.object({
  ...BookingDetailsSchema.entries,
  start: DraftEndpointSchema,
  end: DraftEndpointSchema,
});
export type SegmentDraft = v.InferOutput<typeof SegmentDraftSchema>;

export const EMPTY_ENDPOINT: DraftEndpoint = {
  name: null,
  address: null,
  coordinates: null,
  city: null,
  airportCode: null,
  terminal: null,
  date: null,
  time: null,
};

export function createEmptyDraft(type: SegmentType): SegmentDraft {
  return {
    type,
    isCancelled: false,
    title: null,
    confirmationCode: null,
    carrierCode: null,
    flightNumber: null,
    operatingCarrierCode: null,
    operatingFlightNumber: null,
    seat: null,
    phoneNumber: null,
    priceMinorUnits: null,
    priceCurrency: null,
    notes: null,
    start: EMPTY_ENDPOINT,
    end: EMPTY_ENDPOINT,
  };
}

export function setEndpointAirport(endpoint: DraftEndpoint, airport: Airport): DraftEndpoint {
  return {
    ...endpoint,
    airportCode: airport.iataCode,
    name: airport.name,
    coordinates: { lat: airport.lat, lng: airport.lng },
    city: airport.city,
  };
}

export function toSegmentDraft(segment: SegmentContent): SegmentDraft {
  const startTime = getStartTime(segment);
  const endTime = getEndTime(segment);
  return {
    ...pickBookingDetails(segment),
    start: {
      ...segment.startLocation,
      airportCode: segment.depAirport,
      terminal: segment.depTerminal,
      date: getLocalDate(startTime),
      time: getLocalTime(startTime),
    },
    end: {
      ...(segment.endLocation ?? EMPTY_ENDPOINT),
      airportCode: segment.arrAirport,
      terminal: segment.arrTerminal,
      date: endTime && getLocalDate(endTime),
      time: endTime && getLocalTime(endTime),
    },
  };
}
