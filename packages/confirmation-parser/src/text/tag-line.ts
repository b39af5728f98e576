import { normalizeSearchText } from '@business-travel/domain/text';
import type { IsoDate, IsoTime } from '@business-travel/domain/time';
import { parseFlightDesignator, type FlightDesignator } from '@business-travel/domain/trips';
import { findAirline, listAirlines } from '@business-travel/reference-data/airlines';
import { findAirport } from '@business-travel/reference-data/airports';
import { strict as dateParser } from 'chrono-node';

export interface TaggedLine {
  dates: IsoDate[];
  times: IsoTime[];
  airportCodes: string[];
  flight: FlightDesignator | undefined;
  confirmationCode: string | undefined;
  seat: string | undefined;
}

const CARRIER_CODES_BY_NAME = new Map(
  listAirlines().map(({ name, iataCode }) => [normalizeSearchText(name), iataCode]),
);
const TIME = /\b([01]?\d|2[0-3]):([0-5]\d)(?: ?([ap])\.?m\b)?/gi;
const AIRPORT_CODE = /\(([A-Z]{3})\)/g;
const FLIGHT_DESIGNATOR = /(?<![:\d] ?)\b[A-Z\d]{2} ?\d{1,4}\b(?![:.,]\d)/g;
const AIRLINE_NAME_AND_NUMBER = /^(?:flight )?(.+?) (?:flight )?(\d{1,4})$/;
const CONFIRMATION_CODE =
  /(?:confirmation|booking|record) ?(?:code|number|reference|locator)? ?[:#] ?([A-Z\d]{5,8})\b/i;
const SEAT = /\bseat:? ?(\d{1,2}[A-K])\b/i;

function tagDates(line: string, referenceDate: IsoDate): IsoDate[] {
  const reference = { instant: new Date(referenceDate), timezone: 0 };
  return dateParser
    .parse(line.replace(TIME, ''), reference, { forwardDate: true })
    .filter(({ start, text }) => start.isCertain('day') && /[a-z]{3}|^\d{4}-/i.test(text))
    .map(({ start }) => start.date().toISOString().slice(0, 10));
}

function tagTimes(line: string): IsoTime[] {
  return [...line.matchAll(TIME)].map(([, hourText, minute, meridiem]) => {
    const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
    const hour = meridiem ? (Number(hourText) % 12) + afternoonOffset : Number(hourText);
    return `${String(hour).padStart(2, '0')}:${minute}`;
  });
}

function tagFlight(line: string): FlightDesignator | undefined {
  const [, airlineName = '', flightNumber = ''] =
    AIRLINE_NAME_AND_NUMBER.exec(normalizeSearchText(line)) ?? [];
  const carrierCode = CARRIER_CODES_BY_NAME.get(airlineName);
  const candidates = carrierCode ? [carrierCode + flightNumber] : (line.match(FLIGHT_DESIGNATOR) ?? []);
  return candidates
    .flatMap((candidate) => parseFlightDesignator(candidate) ?? [])
    .find((designator) => findAirline(designator.carrierCode));
}

export function tagLine(line: string, referenceDate: IsoDate): TaggedLine {
  return {
    dates: tagDates(line, referenceDate),
    times: tagTimes(line),
    airportCodes: [...line.matchAll(AIRPORT_CODE)].map(([, code = '']) => code).filter(findAirport),
    flight: tagFlight(line),
    confirmationCode: CONFIRMATION_CODE.exec(line)?.[1]?.toUpperCase(),
    seat: SEAT.exec(line)?.[1]?.toUpperCase(),
  };
}
