import { sortBy, uniqBy } from 'es-toolkit';
import type { Airline } from '../src/airlines';
import { loadPackage } from './load-package';

interface SourceAirline {
  iata?: string;
  icao?: string;
  name: string;
}

const CORRECTIONS: SourceAirline[] = [
  { iata: 'RX', icao: 'RXI', name: 'Riyadh Air' },
  { iata: 'VL', icao: 'LHX', name: 'Lufthansa City Airlines' },
  { iata: 'U2', icao: 'EZY', name: 'easyJet' },
  { iata: '6E', icao: 'IGO', name: 'IndiGo' },
  { iata: 'AZ', icao: 'ITY', name: 'ITA Airways' },
  { iata: 'DY', icao: 'NOZ', name: 'Norwegian' },
  { iata: 'LA', icao: 'LAN', name: 'LATAM Airlines' },
];

const LEGAL_SUFFIXES =
  /([, ]+(inc|ltd|limited|llc|plc|co|corp|corporation|company|gmbh|ag|ab|as|asa|oyj?|pty|pvt|jsc|pjsc|s\.?a|s\.p\.a|a\/s|a\.s|n\.v|b\.v|de c\.v)\.?)+$/i;
const TRADE_NAME_PREFIX = /^.*\b(dba|d\/b\/a|t\/a)\b[./]? /i;
const CARGO_NAME = /cargo|freight/i;

/** Brand names take precedence over legal names, and a passenger airline over a cargo airline with its code. */
export function buildAirlines(): Airline[] {
  const brands = loadPackage<{ listAirlines(): SourceAirline[] }>('soaring-symbols').listAirlines();
  const legalEntities = sortBy(loadPackage<SourceAirline[]>('aircodes/data/airlines.json'), [
    ({ name }) => Number(CARGO_NAME.test(name)),
  ]);
  const airlines = [...CORRECTIONS, ...brands, ...legalEntities]
    .map(({ iata, icao, name }) => ({
      iataCode: iata?.replace('*', '') ?? '',
      icaoCode: icao ?? '',
      name: name.replace(TRADE_NAME_PREFIX, '').replace(LEGAL_SUFFIXES, '').trim(),
    }))
    .filter(({ iataCode }) => iataCode.length === 2);
  return sortBy(
    uniqBy(airlines, ({ iataCode }) => iataCode),
    ['iataCode'],
  );
}
