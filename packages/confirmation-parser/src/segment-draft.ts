import { MAX_ADDRESS_LENGTH, MAX_PLACE_NAME_LENGTH, type City } from '@business-travel/domain/places';
import { trimToNull } from '@business-travel/domain/text';
import { IsoDateSchema, IsoTimeSchema } from '@business-travel/domain/time';
import {
  createEmptyDraft,
  EMPTY_ENDPOINT,
  MAX_SHORT_TEXT_LENGTH,
  setEndpointAirport,
  type DraftEndpoint,
  type SegmentDraft,
} from '@business-travel/domain/trips';
import { findAirport } from '@business-travel/reference-data/airports';
import { findCitiesByName } from '@business-travel/reference-data/cities';
import * as v from 'valibot';
import type { ParsedSegment } from './parsed-segment';

interface ParsedEndpoint {
  local: string | undefined;
  airportCode: string | undefined;
  terminal: string | undefined;
  station: string | undefined;
}

function truncateText(text: string | undefined, maxLength = MAX_SHORT_TEXT_LENGTH): string | null {
  return trimToNull(text?.slice(0, maxLength));
}

function findCity(name: string | undefined, countryCode?: string): City | null {
  const cities = findCitiesByName(name ?? '');
  return cities.find((city) => city.countryCode === countryCode) ?? cities[0] ?? null;
}

function convertEndpoint({ local, airportCode, terminal, station }: ParsedEndpoint): DraftEndpoint {
  const [date, time] = local?.split('T') ?? [];
  const airport = findAirport(airportCode ?? '');
  const endpoint = {
    ...EMPTY_ENDPOINT,
    name: truncateText(station, MAX_PLACE_NAME_LENGTH),
    city: findCity(station?.split(' ')[0]),
    terminal: truncateText(terminal),
    date: v.is(IsoDateSchema, date) ? date : null,
    time: v.is(IsoTimeSchema, time) ? time : null,
  };
  return airport ? setEndpointAirport(endpoint, airport) : endpoint;
}

/** Adds cities and time zones from the reference data, and omits values that a segment cannot store. */
export function convertToDraft(segment: ParsedSegment): SegmentDraft {
  const start = convertEndpoint({
    local: segment.startLocal,
    airportCode: segment.depAirport,
    terminal: segment.depTerminal,
    station: segment.depStation,
  });
  return {
    ...createEmptyDraft(segment.type),
    isCancelled: segment.isCancelled ?? false,
    title: truncateText(segment.name, MAX_PLACE_NAME_LENGTH),
    confirmationCode: truncateText(segment.confirmationCode),
    carrierCode: segment.carrierCode ?? null,
    flightNumber: segment.flightNumber ?? null,
    seat: truncateText(segment.seat),
    phoneNumber: truncateText(segment.phoneNumber),
    start: {
      ...start,
      address: truncateText(segment.address, MAX_ADDRESS_LENGTH),
      city: start.city ?? findCity(segment.cityName, segment.countryCode),
    },
    end: convertEndpoint({
      local: segment.endLocal,
      airportCode: segment.arrAirport,
      terminal: segment.arrTerminal,
      station: segment.arrStation,
    }),
  };
}
