import type { IsoDate, IsoTime } from '@business-travel/domain/time';
import { parseFlightDesignator } from '@business-travel/domain/trips';
import { findAirport } from '@business-travel/reference-data/airports';
import { findCitiesByName } from '@business-travel/reference-data/cities';
import { joinLocal, type ParsedSegment } from '../parsed-segment';
import { MULTI_AIRPORT_CITIES } from '../places/airports';
import { resolveFlightEnd } from '../resolve/flight-routes';
import { resolveYear } from '../resolve/year';
import { findAirlineByName } from '../tag/airlines';
import { findMonth } from '../tag/calendar-names';
import { formatTime } from '../tag/times';

/** The named groups of a grammar rule. */
export type Fields = Partial<Record<string, string>>;

/** Each pattern matches one numbered element of a passenger name record, with its continuation lines joined. */
export interface Grammar {
  flight: RegExp;
  hotel: RegExp;
  car: RegExp;
  /** Captures the record locator from the whole display. */
  recordLocator: RegExp;
  /** Captures the airline's own locator from a flight element. */
  airlineLocator?: RegExp;
}

export const DATE = String.raw`\d\d[A-Z]{3}`;
export const TIME = String.raw`\d{3,4}[APNM]?`;
export const DESIGNATOR = String.raw`(?<designator>[A-Z\d]{2} ?\d{1,4})`;
export const ROUTE = '(?<origin>[A-Z]{3}) ?(?<destination>[A-Z]{3})';
export const STATUS = String.raw`(?<status>[A-Z]{2}) ?\d{1,2}`;

const CANCELLED_STATUSES = new Set(['HX', 'NO', 'UC', 'UN', 'WK', 'XK', 'XX']);

function parseDate(text: string | undefined, referenceDate: IsoDate): IsoDate | undefined {
  const month = findMonth(text?.slice(2).toLowerCase() ?? '');
  return month === undefined
    ? undefined
    : resolveYear({ month, day: Number(text?.slice(0, 2)) }, referenceDate);
}

/** "0720", "720A" or "720P". "1200N" is noon and "1200M" is midnight. */
function parseTime(text: string | undefined): IsoTime | undefined {
  const [, hour, minute, suffix] = /^(\d{1,2})(\d\d)([APNM])?$/.exec(text ?? '') ?? [];
  if (!hour) return undefined;
  if (!suffix) return formatTime(Number(hour), Number(minute));
  return formatTime(Number(hour), Number(minute), 'AM'.includes(suffix) ? 'am' : 'pm');
}

function isCancelledStatus(status: string | undefined): true | undefined {
  return CANCELLED_STATUSES.has(status ?? '') || undefined;
}

export function buildFlight(fields: Fields, element: string, referenceDate: IsoDate): ParsedSegment {
  const flight: ParsedSegment = {
    type: 'flight',
    ...parseFlightDesignator(fields.designator ?? ''),
    isCancelled: isCancelledStatus(fields.status),
    operatingCarrierCode: findAirlineByName(/OPERATED BY (.{1,40})/.exec(element)?.[1] ?? ''),
    depAirport: fields.origin,
    arrAirport: fields.destination,
    startLocal: joinLocal(parseDate(fields.startDate, referenceDate), parseTime(fields.startTime)),
  };
  return { ...flight, endLocal: resolveFlightEnd(flight, parseTime(fields.endTime)) };
}

/** Hotel and car elements end in optional fields such as "/CF-12345", which all three systems share. */
export function buildGroundSegment(
  type: 'hotel' | 'car',
  fields: Fields,
  element: string,
  referenceDate: IsoDate,
): ParsedSegment {
  const { city = '', name, status } = fields;
  const startDate = parseDate(fields.startDate, referenceDate);
  return {
    type,
    name,
    isCancelled: isCancelledStatus(status),
    confirmationCode: /(?:\/|\/SI-) ?CF- ?([A-Z\d]+)/.exec(element)?.[1],
    startLocal: joinLocal(startDate, parseTime(/\/ARR-(?:\w{3,6}-(?=\d))?(\w+)/.exec(element)?.[1])),
    endLocal: joinLocal(
      parseDate(fields.endDate, startDate ?? referenceDate),
      parseTime(/\/(?:DT|RE?T)-(\w+)/.exec(element)?.[1]),
    ),
    startCity: findAirport(city)?.city ?? findCitiesByName(MULTI_AIRPORT_CITIES.get(city) ?? '')[0],
  };
}
