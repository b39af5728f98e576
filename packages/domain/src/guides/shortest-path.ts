import { memoize } from 'es-toolkit';
import { getDistanceM, type Coordinates } from '../places';

/**
 * The shortest path that takes one point from each list of `candidatesByIndex` and repeats none. The search
 * is exact (branch and bound), so it suits only short paths. It returns an empty array if no path exists.
 */
export function findShortestPath<TPoint extends Coordinates>(candidatesByIndex: TPoint[][]): TPoint[] {
  const getDistancesFrom = memoize((from: TPoint) => memoize((to: TPoint) => getDistanceM(from, to)));
  let shortestPath: TPoint[] = [];
  let shortestDistanceM = Infinity;

  function extendPath(path: TPoint[], distanceM: number): void {
    const candidates = candidatesByIndex[path.length];
    if (!candidates) {
      shortestPath = path;
      shortestDistanceM = distanceM;
      return;
    }
    const lastPoint = path.at(-1);
    for (const point of candidates) {
      if (path.includes(point)) continue;
      const nextDistanceM = distanceM + (lastPoint ? getDistancesFrom(lastPoint)(point) : 0);
      if (nextDistanceM < shortestDistanceM) extendPath([...path, point], nextDistanceM);
    }
  }

  extendPath([], 0);
  return shortestPath;
}
