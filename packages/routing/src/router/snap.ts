import { getSquareBounds, toLngLat } from '@business-travel/domain/base-map';
import type { Coordinates } from '@business-travel/domain/places';
import { measureOffsetM, projectOntoLine, type LineProjection } from '../geometry';
import { hasEdgeFlag, listEdgesInBounds, readEdgeLine, type RoutingGraph } from '../graph';

export interface Snap extends LineProjection {
  edge: number;
  /** The part of the edge's length that precedes `position`. */
  fraction: number;
}

type SnapRole = 'origin' | 'destination';

const INITIAL_RADIUS_M = 25;
const RADIUS_GROWTH_FACTOR = 4;

function snapWithinRadius(
  graph: RoutingGraph,
  point: Coordinates,
  role: SnapRole,
  radiusM: number,
): Snap | null {
  const position = toLngLat(point);
  let nearest: { edge: number; projection: LineProjection } | null = null;
  for (const edge of listEdgesInBounds(graph.grid, getSquareBounds(point, radiusM))) {
    if (!hasEdgeFlag(graph, edge, role)) continue;
    const projection = projectOntoLine(position, readEdgeLine(graph, edge));
    if (projection.distanceM < (nearest?.projection.distanceM ?? radiusM)) nearest = { edge, projection };
  }
  if (!nearest) return null;
  const { edge, projection } = nearest;
  const offsetM = measureOffsetM(readEdgeLine(graph, edge), projection);
  return { ...projection, edge, fraction: Math.min(offsetM / (graph.edgeLengthsM[edge] ?? 1), 1) };
}

/** The nearest point on a usable edge, or null if none is within `maxDistanceM`. */
export function snapToEdge(
  graph: RoutingGraph,
  point: Coordinates,
  role: SnapRole,
  maxDistanceM: number,
): Snap | null {
  for (let radiusM = INITIAL_RADIUS_M; radiusM < maxDistanceM; radiusM *= RADIUS_GROWTH_FACTOR) {
    const snap = snapWithinRadius(graph, point, role, radiusM);
    if (snap) return snap;
  }
  return snapWithinRadius(graph, point, role, maxDistanceM);
}

/** The part of `directedEdge` that precedes `snap` in its direction of travel. */
export function getDirectedFraction(snap: Snap, directedEdge: number): number {
  return directedEdge % 2 === 0 ? snap.fraction : 1 - snap.fraction;
}
