import type { LngLat } from '@business-travel/domain/base-map';
import type { AirportMap, AirportPlace } from '@business-travel/domain/maps';
import { getDistanceM } from '@business-travel/domain/places';
import { sortBy } from 'es-toolkit';
import { measureLineM } from '../geometry';
import { createGridRouter, findTerminal } from './grid-router';
import { createWalkwayRouter, type Endpoint } from './walkway-router';

export { findTerminal } from './grid-router';

export interface AirportRoute {
  /** True when the route follows the building's outline instead of mapped walkways. */
  isApproximate: boolean;
  line: LngLat[];
  distanceM: number;
  durationS: number;
}

/** Returns null when no walk is known, so the traveller needs a train or a bus. */
export type AirportRouter = (from: Endpoint, to: Endpoint) => AirportRoute | null;

/** With hand luggage, in a crowd. */
const WALKING_SPEED_M_PER_S = 1.2;

export function createAirportRouter(airportMap: AirportMap): AirportRouter {
  const findWalkwayLine = createWalkwayRouter(airportMap.walkways);
  const findGridLine = createGridRouter(airportMap);
  return (from, to) => {
    const walkwayLine = findWalkwayLine(from, to);
    const line = walkwayLine ?? findGridLine(from, to);
    if (!line) return null;
    const distanceM = measureLineM(line);
    return { isApproximate: !walkwayLine, line, distanceM, durationS: distanceM / WALKING_SPEED_M_PER_S };
  };
}

/** The nearest security checkpoint in the building of `destination`, or else its nearest entrance. */
export function findDefaultOrigin<TPlace extends AirportPlace>(
  { terminals }: AirportMap,
  places: TPlace[],
  destination: AirportPlace,
): TPlace | null {
  const buildingIndex = findTerminal(terminals, destination)?.properties.buildingIndex;
  const candidates = sortBy(
    places.filter(({ kind }) => kind !== destination.kind && (kind === 'security' || kind === 'exit')),
    [({ kind }) => Number(kind === 'exit'), (place) => getDistanceM(place, destination)],
  );
  return (
    candidates.find((place) => findTerminal(terminals, place)?.properties.buildingIndex === buildingIndex) ??
    null
  );
}
