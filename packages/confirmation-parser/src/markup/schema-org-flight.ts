import { parseFlightDesignator, type FlightDesignator } from '@business-travel/domain/trips';
import type { ParsedSegment } from '../parsed-segment';
import { findAirportsNamed, getAirportNameIndex, isMajorAirport } from '../places/airports';
import { findAirlineByName, findIataCode } from '../tag/airlines';
import { findPhrasesInText } from '../text/phrases';
import { readItemText, type MarkupItem } from './items';

/** The flight number can include the carrier, whose code can be the ICAO one. */
function readDesignator(item: MarkupItem): FlightDesignator | null {
  const [, prefix, number = ''] =
    /^([a-z]{2,3}|[a-z]\d|\d[a-z])?[ -]?(\d+)$/i.exec(
      readItemText(item, 'reservationFor.flightNumber') ?? '',
    ) ?? [];
  const code =
    prefix ??
    readItemText(item, 'reservationFor.airline.iataCode', 'reservationFor.provider.iataCode') ??
    findAirlineByName(readItemText(item, 'reservationFor.airline.name', 'reservationFor.airline') ?? '');
  return code ? parseFlightDesignator((findIataCode(code) ?? code) + number) : null;
}

function readAirportCode(item: MarkupItem, path: string): string | undefined {
  const code = readItemText(item, `${path}.iataCode`);
  const name = readItemText(item, `${path}.name`, path)?.toLowerCase();
  if (code || !name) return code?.toUpperCase();
  const codes = findAirportsNamed(name)
    .map(({ iataCode }) => iataCode)
    .filter(isMajorAirport);
  return codes.length === 1 ? codes[0] : findPhrasesInText(name, getAirportNameIndex())[0]?.values[0];
}

export function readFlight(item: MarkupItem): ParsedSegment {
  return {
    type: 'flight',
    ...readDesignator(item),
    operatingCarrierCode: readItemText(item, 'reservationFor.operatedBy.iataCode')?.toUpperCase(),
    depAirport: readAirportCode(item, 'reservationFor.departureAirport'),
    arrAirport: readAirportCode(item, 'reservationFor.arrivalAirport'),
    depTerminal: readItemText(item, 'reservationFor.departureTerminal'),
    arrTerminal: readItemText(item, 'reservationFor.arrivalTerminal'),
    startLocal: readItemText(item, 'reservationFor.departureTime'),
    endLocal: readItemText(item, 'reservationFor.arrivalTime'),
  };
}
