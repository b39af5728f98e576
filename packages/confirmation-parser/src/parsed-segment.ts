import type { City } from '@business-travel/domain/places';

/** A booking as the confirmation states it. A field is absent when the input does not establish it. */
export interface ParsedSegment {
  type: 'flight' | 'hotel' | 'car' | 'rail';
  isCancelled?: boolean;
  confirmationCode?: string;
  /** The hotel, rental company or train. */
  name?: string;
  carrierCode?: string;
  flightNumber?: string;
  operatingCarrierCode?: string;
  operatingFlightNumber?: string;
  depAirport?: string;
  arrAirport?: string;
  depTerminal?: string;
  arrTerminal?: string;
  /** A railway station or a rental desk. */
  depStation?: string;
  arrStation?: string;
  /** YYYY-MM-DD or YYYY-MM-DDTHH:mm, local to that end. */
  startLocal?: string;
  endLocal?: string;
  address?: string;
  /** Absent for a flight, whose airports determine its cities. */
  startCity?: City;
  endCity?: City;
  phoneNumber?: string;
  seat?: string;
  priceMinorUnits?: number;
  priceCurrency?: string;
}

const DATE_LENGTH = 'YYYY-MM-DD'.length;

export function joinLocal(date: string | undefined, time: string | undefined): string | undefined {
  return date && time ? `${date}T${time}` : date;
}

export function getDatePart(local: string | undefined): string | undefined {
  return local?.slice(0, DATE_LENGTH);
}

export function getTimePart(local: string | undefined): string | undefined {
  return local?.slice(DATE_LENGTH + 1) || undefined;
}
