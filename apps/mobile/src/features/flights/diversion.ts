import type { Flight } from '@business-travel/domain/flights';
import type { Airport } from '@business-travel/domain/places';
import { findAirport } from '@business-travel/reference-data/airports';

export function findDiversionAirport({ status, info }: Flight): Airport | undefined {
  return status === 'diverted' && info?.diversionAirport ? findAirport(info.diversionAirport) : undefined;
}
