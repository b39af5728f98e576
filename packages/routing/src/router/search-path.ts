import FlatQueue from 'flatqueue';
import { tracePath } from '../algorithms';
import type { RoutingGraph } from '../graph';
import { createHeuristic } from './heuristic';
import { getDirectedFraction, type Snap } from './snap';

/** It starts on `firstDirectedEdge`, and ends part of the way along its last edge. */
export interface GraphPath {
  firstDirectedEdge: number;
  arcs: number[];
}

interface SearchState {
  costs: Float32Array;
  parents: Int32Array;
  parentArcs: Int32Array;
  isSettled: Uint8Array;
}

/** Searches are synchronous, so those on one graph can share their arrays instead of allocating them. */
const searchStates = new WeakMap<RoutingGraph, SearchState>();

function resetSearchState(graph: RoutingGraph): SearchState {
  const vertexCount = graph.vertexJunctions.length;
  const state = searchStates.get(graph) ?? {
    costs: new Float32Array(vertexCount),
    parents: new Int32Array(vertexCount),
    parentArcs: new Int32Array(vertexCount),
    isSettled: new Uint8Array(vertexCount),
  };
  searchStates.set(graph, state);
  state.costs.fill(Infinity);
  state.isSettled.fill(0);
  return state;
}

function listTraversableDirections(graph: RoutingGraph, edge: number): number[] {
  return [2 * edge, 2 * edge + 1].filter((directedEdge) => graph.directedEdgeVertices[directedEdge] !== -1);
}

/** The path that stays on one edge, if both ends lie on it in a permitted order. */
function findDirectPath(graph: RoutingGraph, origin: Snap, destination: Snap): GraphPath | null {
  const firstDirectedEdge = listTraversableDirections(graph, origin.edge).find(
    (edge) =>
      edge >> 1 === destination.edge &&
      getDirectedFraction(origin, edge) <= getDirectedFraction(destination, edge),
  );
  return firstDirectedEdge === undefined ? null : { firstDirectedEdge, arcs: [] };
}

/** A* search. Returns null when `destination` is unreachable. */
export function searchPath(graph: RoutingGraph, origin: Snap, destination: Snap): GraphPath | null {
  const { vertexJunctions, vertexArcOffsets, arcTargets, arcWeights, arcDirectedEdges, edgeWeights } = graph;
  const estimateWeight = createHeuristic(graph, origin, destination);
  const { costs, parents, parentArcs, isSettled } = resetSearchState(graph);
  const queue = new FlatQueue<number>();
  for (const directedEdge of listTraversableDirections(graph, origin.edge)) {
    const vertex = graph.directedEdgeVertices[directedEdge] ?? 0;
    const cost = (1 - getDirectedFraction(origin, directedEdge)) * (edgeWeights[origin.edge] ?? 0);
    if (cost >= (costs[vertex] ?? 0)) continue;
    costs[vertex] = cost;
    // A negative parent marks a source, and encodes its directed edge.
    parents[vertex] = ~directedEdge;
    queue.push(vertex, cost + estimateWeight(vertexJunctions[vertex] ?? 0));
  }

  const destinationEdge = destination.edge;
  const directPath = findDirectPath(graph, origin, destination);
  const directCost = Math.abs(destination.fraction - origin.fraction) * (edgeWeights[origin.edge] ?? 0);
  let best = { cost: directPath ? directCost : Infinity, vertex: -1, arc: -1 };
  while ((queue.peekValue() ?? Infinity) < best.cost) {
    const vertex = queue.pop() ?? 0;
    if (isSettled[vertex]) continue;
    isSettled[vertex] = 1;
    const vertexCost = costs[vertex] ?? 0;
    const endArc = vertexArcOffsets[vertex + 1] ?? 0;
    for (let arc = vertexArcOffsets[vertex] ?? 0; arc < endArc; arc += 1) {
      const cost = vertexCost + (arcWeights[arc] ?? 0);
      const directedEdge = arcDirectedEdges[arc] ?? 0;
      if (directedEdge >> 1 === destinationEdge) {
        const unusedWeight =
          (1 - getDirectedFraction(destination, directedEdge)) * (edgeWeights[destinationEdge] ?? 0);
        if (cost - unusedWeight < best.cost) best = { cost: cost - unusedWeight, vertex, arc };
      }
      const target = arcTargets[arc] ?? 0;
      if (cost >= (costs[target] ?? 0) || isSettled[target]) continue;
      costs[target] = cost;
      parents[target] = vertex;
      parentArcs[target] = arc;
      queue.push(target, cost + estimateWeight(vertexJunctions[target] ?? 0));
    }
  }

  const [source, ...laterVertices] = tracePath(parents, best.vertex);
  if (source === undefined) return directPath;
  return {
    firstDirectedEdge: ~(parents[source] ?? 0),
    arcs: [...laterVertices.map((vertex) => parentArcs[vertex] ?? 0), best.arc],
  };
}
