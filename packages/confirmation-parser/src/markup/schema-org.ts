import { getLocalDate, getLocalTime, getZonedTime } from '@business-travel/domain/time';
import { parseFlightDesignator } from '@business-travel/domain/trips';
import { findAirport } from '@business-travel/reference-data/airports';
import type { Document } from 'domhandler';
import type { ParsedSegment } from '../parsed-segment';
import { listMarkupItems, readItemText, type MarkupItem } from './items';

const LOCAL_DATE_TIME = /^\d{4}-\d\d-\d\d(?:[T ]\d\d:\d\d)?/;

function readLocalDateTime(item: MarkupItem, ...paths: string[]): string | undefined {
  return LOCAL_DATE_TIME.exec(readItemText(item, ...paths) ?? '')?.[0].replace(' ', 'T');
}

/** A time in UTC is converted to the airport's zone. Any other time is local already, whatever its offset says. */
function readFlightTime(item: MarkupItem, path: string, airportCode: string | undefined): string | undefined {
  const text = readItemText(item, path) ?? '';
  const timeZone = findAirport(airportCode ?? '')?.city.timeZone;
  if (!timeZone || !text.endsWith('Z') || Number.isNaN(Date.parse(text)))
    return readLocalDateTime(item, path);
  const zonedTime = getZonedTime(Date.parse(text), timeZone);
  return `${getLocalDate(zonedTime)}T${getLocalTime(zonedTime)}`;
}

function readFlight(item: MarkupItem): ParsedSegment {
  const carrierCode =
    readItemText(item, 'reservationFor.airline.iataCode', 'reservationFor.provider.iataCode') ?? '';
  const flightNumber = readItemText(item, 'reservationFor.flightNumber') ?? '';
  const depAirport = readItemText(item, 'reservationFor.departureAirport.iataCode');
  const arrAirport = readItemText(item, 'reservationFor.arrivalAirport.iataCode');
  return {
    type: 'flight',
    ...(parseFlightDesignator(flightNumber) ?? parseFlightDesignator(carrierCode + flightNumber)),
    depAirport,
    arrAirport,
    depTerminal: readItemText(item, 'reservationFor.departureTerminal'),
    arrTerminal: readItemText(item, 'reservationFor.arrivalTerminal'),
    startLocal: readFlightTime(item, 'reservationFor.departureTime', depAirport),
    endLocal: readFlightTime(item, 'reservationFor.arrivalTime', arrAirport),
    seat: readItemText(item, 'airplaneSeat'),
  };
}

function readPlace(item: MarkupItem, path: string): Partial<ParsedSegment> {
  return {
    address: readItemText(item, `${path}.address.streetAddress`, `${path}.address`),
    cityName: readItemText(item, `${path}.address.addressLocality`),
    countryCode: readItemText(item, `${path}.address.addressCountry`),
    phoneNumber: readItemText(item, `${path}.telephone`),
  };
}

function readHotel(item: MarkupItem): ParsedSegment {
  return {
    type: 'hotel',
    ...readPlace(item, 'reservationFor'),
    name: readItemText(item, 'reservationFor.name'),
    startLocal: readLocalDateTime(item, 'checkinTime', 'checkinDate'),
    endLocal: readLocalDateTime(item, 'checkoutTime', 'checkoutDate'),
  };
}

function readCar(item: MarkupItem): ParsedSegment {
  return {
    type: 'car',
    ...readPlace(item, 'pickupLocation'),
    name: readItemText(item, 'reservationFor.rentalCompany.name', 'provider.name'),
    startLocal: readLocalDateTime(item, 'pickupTime'),
    endLocal: readLocalDateTime(item, 'dropoffTime'),
  };
}

function readTrain(item: MarkupItem): ParsedSegment {
  return {
    type: 'rail',
    name: readItemText(item, 'reservationFor.trainNumber', 'reservationFor.trainName'),
    depStation: readItemText(item, 'reservationFor.departureStation.name'),
    arrStation: readItemText(item, 'reservationFor.arrivalStation.name'),
    startLocal: readLocalDateTime(item, 'reservationFor.departureTime'),
    endLocal: readLocalDateTime(item, 'reservationFor.arrivalTime'),
    seat: readItemText(item, 'reservedTicket.ticketedSeat.seatNumber'),
  };
}

const READERS_BY_TYPE = new Map([
  ['FlightReservation', readFlight],
  ['LodgingReservation', readHotel],
  ['RentalCarReservation', readCar],
  ['TrainReservation', readTrain],
]);

/** Reads the reservations in JSON-LD and microdata. */
export function readSchemaOrgSegments(document: Document): ParsedSegment[] {
  return listMarkupItems(document).flatMap((item) => {
    const readSegment = READERS_BY_TYPE.get(readItemText(item, '@type')?.replace(/.*\//, '') ?? '');
    if (!readSegment) return [];
    return {
      ...readSegment(item),
      confirmationCode: readItemText(item, 'reservationNumber', 'reservationId'),
      isCancelled: /cancel/i.test(readItemText(item, 'reservationStatus') ?? '') || undefined,
    };
  });
}
