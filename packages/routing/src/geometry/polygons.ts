import type { LngLat } from '@business-travel/domain/base-map';
import { minBy } from 'es-toolkit';
import { projectOntoLine } from './lines';
import { measureDistanceM } from './points';

/** The longitudes, in ascending order, at which the closed `rings` cross the parallel `lat`. */
export function listRingCrossings(rings: LngLat[][], lat: number): number[] {
  const crossings: number[] = [];
  for (const ring of rings) {
    ring.forEach((from, index) => {
      const to = ring[index + 1] ?? from;
      if (from[1] > lat !== to[1] > lat)
        crossings.push(from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]));
    });
  }
  return crossings.sort((first, second) => first - second);
}

export function isInsidePolygon([lng, lat]: LngLat, rings: LngLat[][]): boolean {
  return listRingCrossings(rings, lat).filter((crossing) => crossing < lng).length % 2 === 1;
}

/** `point` itself when it is inside the polygon, and else the nearest point of the outline. */
export function projectOntoPolygon(point: LngLat, rings: LngLat[][]): LngLat {
  if (isInsidePolygon(point, rings)) return point;
  const projections = rings.map((ring) => projectOntoLine(point, ring));
  return minBy(projections, ({ distanceM }) => distanceM)?.position ?? point;
}

export function measurePolygonDistanceM(point: LngLat, rings: LngLat[][]): number {
  return measureDistanceM(point, projectOntoPolygon(point, rings));
}
