import type { LngLat } from '@business-travel/domain/base-map';
import { readEdgeLine, type RoutingGraph } from '../graph';
import type { GraphPath } from './search-path';
import { getDirectedFraction, type Snap } from './snap';

/** The part of a route that lies on one edge. */
export interface RouteLeg {
  directedEdge: number;
  line: LngLat[];
  distanceM: number;
  durationS: number;
}

/** `from` and `to` are null where the leg reaches the end of its edge. */
function createLeg(graph: RoutingGraph, directedEdge: number, from: Snap | null, to: Snap | null): RouteLeg {
  const edge = directedEdge >> 1;
  const isForward = directedEdge % 2 === 0;
  const lowSnap = isForward ? from : to;
  const highSnap = isForward ? to : from;
  const line = readEdgeLine(graph, edge);
  if (highSnap) line.splice(highSnap.segmentIndex + 1, Infinity, highSnap.position);
  if (lowSnap) line.splice(0, lowSnap.segmentIndex + 1, lowSnap.position);
  const fraction =
    (to ? getDirectedFraction(to, directedEdge) : 1) - (from ? getDirectedFraction(from, directedEdge) : 0);
  return {
    directedEdge,
    line: isForward ? line : line.reverse(),
    distanceM: fraction * (graph.edgeLengthsM[edge] ?? 0),
    durationS: fraction * (graph.edgeDurationsS[edge] ?? 0),
  };
}

export function listRouteLegs(
  graph: RoutingGraph,
  { firstDirectedEdge, arcs }: GraphPath,
  origin: Snap,
  destination: Snap,
): RouteLeg[] {
  const firstLeg = createLeg(graph, firstDirectedEdge, origin, arcs.length === 0 ? destination : null);
  const laterLegs = arcs.map((arc, index) => {
    const directedEdge = graph.arcDirectedEdges[arc] ?? 0;
    const leg = createLeg(graph, directedEdge, null, index === arcs.length - 1 ? destination : null);
    const turnDelayS = (graph.arcWeights[arc] ?? 0) - (graph.edgeWeights[directedEdge >> 1] ?? 0);
    leg.durationS += turnDelayS;
    return leg;
  });
  return [firstLeg, ...laterLegs];
}
