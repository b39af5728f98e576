import type { LngLat } from '@business-travel/domain/base-map';
import type { Coordinates } from '@business-travel/domain/places';
import { sumBy } from 'es-toolkit';
import type { RoutingGraph, TravelProfile } from '../graph';
import { listRouteLegs } from './route-legs';
import { listRouteSteps, type RouteStep } from './route-steps';
import { searchPath } from './search-path';
import { snapToEdge } from './snap';

export interface Journey {
  from: Coordinates;
  to: Coordinates;
  profile: TravelProfile;
}

export interface Route {
  line: LngLat[];
  distanceM: number;
  durationS: number;
  /** The last one is `arrive`. */
  steps: RouteStep[];
}

/** An airport's coordinates lie between its runways, far from a public road. */
const MAX_SNAP_DISTANCES_M: Record<TravelProfile, number> = { foot: 300, car: 2500 };

/** `graph` must be that of `profile`. Returns null when an end is far from any street, or no legal route exists. */
export function findRoute(graph: RoutingGraph, { from, to, profile }: Journey): Route | null {
  const origin = snapToEdge(graph, from, 'origin', MAX_SNAP_DISTANCES_M[profile]);
  const destination = snapToEdge(graph, to, 'destination', MAX_SNAP_DISTANCES_M[profile]);
  const path = origin && destination && searchPath(graph, origin, destination);
  if (!path) return null;
  const legs = listRouteLegs(graph, path, origin, destination);
  const distanceM = sumBy(legs, (leg) => leg.distanceM);
  const line = [origin.position];
  for (const leg of legs) line.push(...leg.line.slice(1));
  return {
    line,
    distanceM,
    durationS: sumBy(legs, (leg) => leg.durationS),
    steps: listRouteSteps(graph, legs, distanceM),
  };
}
