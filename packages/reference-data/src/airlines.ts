import airlines from '../data/airlines.json' with { type: 'json' };

export interface Airline {
  iataCode: string;
  icaoCode: string;
  name: string;
}

/** One airline per IATA code. */
export function listAirlines(): Airline[] {
  return airlines;
}

export function findAirline(iataCode: string): Airline | undefined {
  return airlines.find((airline) => airline.iataCode === iataCode);
}
