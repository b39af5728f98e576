import { compact } from 'es-toolkit';
import type { HtmlDocument } from '../normalize/html-tree';
import type { ParsedSegment } from '../parsed-segment';
import { parsePrice } from '../tag/prices';
import type { TaggedText } from '../tag/tag-text';
import { listMarkupItems, readItemText, type MarkupItem } from './items';
import { localizeTimes, type LocalizedSegments } from './local-times';
import { readFlight } from './schema-org-flight';

const ADDRESS_PARTS = ['streetAddress', 'postalCode', 'addressLocality', 'addressRegion', 'addressCountry'];

function readContact(item: MarkupItem, path: string): Partial<ParsedSegment> {
  const parts = ADDRESS_PARTS.map((part) =>
    readItemText(item, `${path}.address.${part}`, `${path}.address.${part}.name`),
  );
  return {
    address: compact(parts).join(', ') || readItemText(item, `${path}.address`),
    phoneNumber: readItemText(item, `${path}.telephone`),
  };
}

function readHotel(item: MarkupItem): ParsedSegment {
  return {
    type: 'hotel',
    ...readContact(item, 'reservationFor'),
    name: readItemText(item, 'reservationFor.name'),
    startLocal: readItemText(item, 'checkinDate', 'checkinTime'),
    endLocal: readItemText(item, 'checkoutDate', 'checkoutTime'),
  };
}

function readCar(item: MarkupItem): ParsedSegment {
  return {
    type: 'car',
    ...readContact(item, 'pickupLocation'),
    name: readItemText(item, 'reservationFor.rentalCompany.name', 'provider.name'),
    depStation: readItemText(item, 'pickupLocation.name'),
    arrStation: readItemText(item, 'dropoffLocation.name'),
    startLocal: readItemText(item, 'pickupTime'),
    endLocal: readItemText(item, 'dropoffTime'),
  };
}

function readTrain(item: MarkupItem): ParsedSegment {
  const nameParts = ['trainName', 'trainNumber'].map((key) => readItemText(item, `reservationFor.${key}`));
  return {
    type: 'rail',
    name: compact(nameParts).join(' ') || undefined,
    depStation: readItemText(item, 'reservationFor.departureStation.name'),
    arrStation: readItemText(item, 'reservationFor.arrivalStation.name'),
    startLocal: readItemText(item, 'reservationFor.departureTime'),
    endLocal: readItemText(item, 'reservationFor.arrivalTime'),
  };
}

const READERS_BY_TYPE = new Map([
  ['FlightReservation', readFlight],
  ['LodgingReservation', readHotel],
  ['RentalCarReservation', readCar],
  ['TrainReservation', readTrain],
]);

/** `reservationFor` can list several legs. */
function splitLegs(item: MarkupItem): MarkupItem[] {
  return [item.reservationFor].flat().map((reservationFor) => ({ ...item, reservationFor }));
}

/** Reads the reservations in JSON-LD and microdata. The `visible` text corrects their times. */
export function readSchemaOrgSegments(document: HtmlDocument, visible: TaggedText): LocalizedSegments {
  const segments = listMarkupItems(document)
    .flatMap(splitLegs)
    .flatMap((item) => {
      const readSegment = READERS_BY_TYPE.get(/\w+Reservation/.exec(String(item['@type']))?.[0] ?? '');
      if (!readSegment) return [];
      return {
        ...readSegment(item),
        ...parsePrice(
          readItemText(item, 'totalPrice', 'price') ?? '',
          readItemText(item, 'priceCurrency') ?? '',
        ),
        confirmationCode: readItemText(item, 'reservationNumber', 'reservationId'),
        seat: readItemText(item, 'airplaneSeat', 'reservedTicket.ticketedSeat.seatNumber'),
        isCancelled: /cancel/i.test(readItemText(item, 'reservationStatus') ?? '') || undefined,
      };
    });
  const identifiedSegments = segments.filter(
    ({ flightNumber, name, depStation, startLocal }) => flightNumber ?? name ?? depStation ?? startLocal,
  );
  return localizeTimes(identifiedSegments, visible);
}
