import { countBy, maxBy, range } from 'es-toolkit';
import { labelComponents, labelStrongComponents, reverseArcs } from '../algorithms';
import { EDGE_FLAGS } from '../graph';
import type { SearchGraph } from './search-graph';

/** A smaller component, such as a gated car park, would trap a route that snaps to it. */
const MIN_COMPONENT_VERTEX_COUNT = 500;

interface Reachability {
  /** A junction of the largest strongly connected component. */
  mainJunction: number;
  /** `origin` for an edge that leads to a large component, and `destination` for one that is reached from it. */
  edgeFlags: number[];
}

export function analyzeReachability({
  vertexArcs,
  vertexJunctions,
  directedEdgeVertices,
}: SearchGraph): Reachability {
  const adjacency = vertexArcs.map((arcs) => arcs.map(({ target }) => target));
  const labels = [...labelStrongComponents(adjacency)];
  const sizesByLabel = countBy(labels, (label) => label);
  const getSize = (label: number): number => sizesByLabel[label] ?? 0;
  const mainVertex = maxBy(labels, getSize) ?? 0;
  const roots = labels.filter(
    (label) => getSize(label) >= Math.min(getSize(mainVertex), MIN_COMPONENT_VERTEX_COUNT),
  );
  const upstreamLabels = labelComponents(reverseArcs(adjacency), roots);
  const downstreamLabels = labelComponents(adjacency, roots);

  const edgeFlags = range(directedEdgeVertices.length / 2).map((edge) => {
    const isLabelled = (vertexLabels: Int32Array): boolean =>
      directedEdgeVertices.slice(2 * edge, 2 * edge + 2).some((vertex) => (vertexLabels[vertex] ?? -1) >= 0);
    return (
      (isLabelled(upstreamLabels) ? EDGE_FLAGS.origin : 0) |
      (isLabelled(downstreamLabels) ? EDGE_FLAGS.destination : 0)
    );
  });
  return { mainJunction: vertexJunctions[mainVertex] ?? 0, edgeFlags };
}
