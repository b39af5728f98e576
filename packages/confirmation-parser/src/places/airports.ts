import { getDistanceM, type Airport } from '@business-travel/domain/places';
import { findAirportsByName, listAirports } from '@business-travel/reference-data/airports';
import { flatten, once, partition } from 'es-toolkit';
import airportNames from '../../data/airport-names.json' with { type: 'json' };
import { createPhraseIndex } from '../text/phrases';
import { resolveCityAlias } from './city-aliases';
import { cacheKnownNames } from './name-cache';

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
const MAIN_AIRPORTS = new Set(['BES', 'CMH', 'GOI', 'KUL', 'LAX', 'NCL', 'TPE', 'VCP']);
const SUCCESSOR_CODES = { SXF: 'BER', TSE: 'NQZ', TXL: 'BER' };
export const AIRPORT_CODE_LENGTH = 3;
const MAJOR_AIRPORT_COUNT = 1200;
/** The reference data ranks these below `MAJOR_AIRPORT_COUNT`, although they have many flights. */
const OTHER_MAJOR_CODES =
  'AES AHO AJA AOI BIA BIQ BOH CFU CHQ DBV DUD EXT FKB FMM FMO GCI GRO GRX INV IOM JMK JTR KGS KSC KUT LEI LNZ OLB OUL PAD PSR RHO RNS RVN RZE SDR SOU SUF TIV TRS VBY XRY ZAD ZQN ZTH'.split(
    ' ',
  );
const MAX_SAME_CITY_DISTANCE_M = 90_000;

const getAirportsByCode = once(() => {
  const airports = new Map<string, Airport | undefined>(
    listAirports().map((airport) => [airport.iataCode, airport]),
  );
  for (const [code, successorCode] of Object.entries(SUCCESSOR_CODES))
    airports.set(code, airports.get(successorCode));
  return airports;
});
const getMajorCodes = once(
  () =>
    new Set([
      ...[...getAirportsByCode().keys()].slice(0, MAJOR_AIRPORT_COUNT),
      ...OTHER_MAJOR_CODES,
      ...Object.keys(airportNames),
    ]),
);

/** Maps names that identify an airport without its city, such as "Heathrow", to IATA codes. */
export const getAirportNameIndex = once(() => createPhraseIndex(Object.entries(airportNames)));

/** Like `findAirport` of the reference data, in constant time. A closed airport gives its successor. */
export function lookUpAirport(code = ''): Airport | undefined {
  return getAirportsByCode().get(code);
}

export function isMajorAirport(code: string): boolean {
  return getMajorCodes().has(code);
}

/** The index of the reference data holds the codes as names too. */
const findAirportsByNameOrCode = cacheKnownNames((name) =>
  flatten(
    partition(findAirportsByName(resolveCityAlias(name)), ({ iataCode }) => MAIN_AIRPORTS.has(iataCode)),
  ),
);

/** The airports with `name`, in lower case, as their own or their city's name. The main airport comes first. */
export function findAirportsNamed(name: string): Airport[] {
  const airports = findAirportsByNameOrCode(name);
  if (name.length !== AIRPORT_CODE_LENGTH) return airports;
  return airports.filter(
    ({ iataCode, city }) => iataCode.toLowerCase() !== name || city.name.toLowerCase() === name,
  );
}

export function isSameCity(first: Airport, second: Airport, distanceM: number): boolean {
  return distanceM < MAX_SAME_CITY_DISTANCE_M || first.city.name === second.city.name;
}

export function servesSameCity(firstCode: string, secondCode: string): boolean {
  if (firstCode === secondCode) return true;
  const [first, second] = [lookUpAirport(firstCode), lookUpAirport(secondCode)];
  return (
    first !== undefined && second !== undefined && isSameCity(first, second, getDistanceM(first, second))
  );
}
