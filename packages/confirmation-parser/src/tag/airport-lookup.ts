import type { Airport } from '@business-travel/domain/places';
import { listAirports } from '@business-travel/reference-data/airports';
import { once } from 'es-toolkit';
import airportNames from '../../data/airport-names.json' with { type: 'json' };
import { createPhraseIndex } from './words';

/** The cities, by IATA city code, whose name alone does not identify an airport. */
export const MULTI_AIRPORT_CITIES = new Map(
  Object.entries({
    BJS: 'Beijing',
    BUE: 'Buenos Aires',
    CHI: 'Chicago',
    LON: 'London',
    MIL: 'Milan',
    MOW: 'Moscow',
    NYC: 'New York',
    OSA: 'Osaka',
    PAR: 'Paris',
    RIO: 'Rio de Janeiro',
    SAO: 'São Paulo',
    SEL: 'Seoul',
    SHA: 'Shanghai',
    TYO: 'Tokyo',
    WAS: 'Washington',
  }),
);

/** The reference data ranks a smaller airport of the same city, or of a namesake, above these. */
export const MAIN_AIRPORTS = new Set(['CMH', 'KUL', 'LAX', 'NCL', 'TPE']);

const MAJOR_AIRPORT_COUNT = 1200;

const getAirportsByCode = once(() => new Map(listAirports().map((airport) => [airport.iataCode, airport])));
const getMajorCodes = once(
  () =>
    new Set([...[...getAirportsByCode().keys()].slice(0, MAJOR_AIRPORT_COUNT), ...Object.keys(airportNames)]),
);

/** Maps names that identify an airport without its city, such as "Heathrow", to IATA codes. */
export const getAirportNameIndex = once(() => createPhraseIndex(Object.entries(airportNames)));

/** Like `findAirport` of the reference data, in constant time. */
export function lookUpAirport(code: string | undefined): Airport | undefined {
  return getAirportsByCode().get(code ?? '');
}

export function isMajorAirport(code: string): boolean {
  return getMajorCodes().has(code);
}
