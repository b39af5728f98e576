import { MAX_ADDRESS_LENGTH, MAX_PLACE_NAME_LENGTH, type City } from '@business-travel/domain/places';
import { trimToNull } from '@business-travel/domain/text';
import { IsoDateSchema, IsoTimeSchema } from '@business-travel/domain/time';
import {
  CarrierCodeSchema,
  createEmptyDraft,
  EMPTY_ENDPOINT,
  FlightNumberSchema,
  MAX_SHORT_TEXT_LENGTH,
  setEndpointAirport,
  type DraftEndpoint,
  type SegmentDraft,
} from '@business-travel/domain/trips';
import { findAirport } from '@business-travel/reference-data/airports';
import * as v from 'valibot';
import { getDatePart, getTimePart, type ParsedSegment } from './parsed-segment';

interface ParsedEndpoint {
  local: string | undefined;
  airportCode: string | undefined;
  terminal: string | undefined;
  station: string | undefined;
  city: City | undefined;
}

function truncateText(text: string | undefined, maxLength = MAX_SHORT_TEXT_LENGTH): string | null {
  return trimToNull(
    text
      ?.replace(/[\s\p{Cc}]+/gu, ' ')
      .slice(0, maxLength)
      .toWellFormed(),
  );
}

function parseOrNull(schema: v.GenericSchema<string>, value: string | undefined): string | null {
  return v.is(schema, value) ? value : null;
}

function convertEndpoint({ local, airportCode, terminal, station, city }: ParsedEndpoint): DraftEndpoint {
  const airport = findAirport(airportCode ?? '');
  const endpoint = {
    ...EMPTY_ENDPOINT,
    name: truncateText(station, MAX_PLACE_NAME_LENGTH),
    city: city ?? null,
    terminal: truncateText(terminal),
    date: parseOrNull(IsoDateSchema, getDatePart(local)),
    time: parseOrNull(IsoTimeSchema, getTimePart(local)),
  };
  return airport ? setEndpointAirport(endpoint, airport) : endpoint;
}

/** Adds the airports' details from the reference data, and omits values that a segment cannot store. */
export function convertToDraft(segment: ParsedSegment): SegmentDraft {
  const start = convertEndpoint({
    local: segment.startLocal,
    airportCode: segment.depAirport,
    terminal: segment.depTerminal,
    station: segment.depStation,
    city: segment.startCity,
  });
  return {
    ...createEmptyDraft(segment.type),
    isCancelled: segment.isCancelled ?? false,
    title: truncateText(segment.name, MAX_PLACE_NAME_LENGTH),
    confirmationCode: truncateText(segment.confirmationCode),
    carrierCode: parseOrNull(CarrierCodeSchema, segment.carrierCode),
    flightNumber: parseOrNull(FlightNumberSchema, segment.flightNumber),
    operatingCarrierCode: parseOrNull(CarrierCodeSchema, segment.operatingCarrierCode),
    operatingFlightNumber: parseOrNull(FlightNumberSchema, segment.operatingFlightNumber),
    seat: truncateText(segment.seat),
    phoneNumber: truncateText(segment.phoneNumber),
    priceMinorUnits: segment.priceMinorUnits ?? null,
    priceCurrency: segment.priceCurrency ?? null,
    start: { ...start, address: truncateText(segment.address, MAX_ADDRESS_LENGTH) },
    end: convertEndpoint({
      local: segment.endLocal,
      airportCode: segment.arrAirport,
      terminal: segment.arrTerminal,
      station: segment.arrStation,
      city: segment.endCity,
    }),
  };
}
