/** A booking as the confirmation states it. A field is absent when the input does not establish it. */
export interface ParsedSegment {
  type: 'flight' | 'hotel' | 'car' | 'rail';
  isCancelled?: boolean;
  confirmationCode?: string;
  /** The hotel, rental company or train. */
  name?: string;
  carrierCode?: string;
  flightNumber?: string;
  depAirport?: string;
  arrAirport?: string;
  depTerminal?: string;
  arrTerminal?: string;
  depStation?: string;
  arrStation?: string;
  /** YYYY-MM-DD or YYYY-MM-DDTHH:mm, local to that end. */
  startLocal?: string;
  endLocal?: string;
  address?: string;
  cityName?: string;
  countryCode?: string;
  phoneNumber?: string;
  seat?: string;
}
