import { LANDMARK_COUNT, type RoutingGraph } from '../graph';
import type { Snap } from './snap';

interface Landmark {
  junctionWeights: Uint16Array;
  destinationWeight: number;
  /** Its lower bound for the whole route. */
  bound: number;
}

const NO_LANDMARK: Landmark = { junctionWeights: new Uint16Array(), destinationWeight: 0, bound: 0 };

function getSnapWeight(graph: RoutingGraph, junctionWeights: Uint16Array, { edge, fraction }: Snap): number {
  const edgeWeight = graph.edgeWeights[edge] ?? 0;
  const startWeight = junctionWeights[graph.directedEdgeTails[2 * edge] ?? 0] ?? 0;
  const endWeight = junctionWeights[graph.directedEdgeTails[2 * edge + 1] ?? 0] ?? 0;
  return Math.min(startWeight + fraction * edgeWeight, endWeight + (1 - fraction) * edgeWeight);
}

function rankLandmarks(graph: RoutingGraph, origin: Snap, destination: Snap): Landmark[] {
  const junctionCount = graph.landmarkWeights.length / LANDMARK_COUNT;
  return Array.from({ length: LANDMARK_COUNT }, (_value, index) => {
    const junctionWeights = graph.landmarkWeights.subarray(
      index * junctionCount,
      (index + 1) * junctionCount,
    );
    const destinationWeight = getSnapWeight(graph, junctionWeights, destination);
    const bound = Math.abs(getSnapWeight(graph, junctionWeights, origin) - destinationWeight);
    return { junctionWeights, destinationWeight, bound };
  }).sort((first, second) => second.bound - first.bound);
}

/**
 * A lower bound on the weight from a junction to `destination`, by the triangle inequality on the three best
 * landmarks. It has no loop and no `Math` call, because Hermes interprets it for every arc.
 */
export function createHeuristic(
  graph: RoutingGraph,
  origin: Snap,
  destination: Snap,
): (junction: number) => number {
  const [first = NO_LANDMARK, second = NO_LANDMARK, third = NO_LANDMARK] = rankLandmarks(
    graph,
    origin,
    destination,
  );
  return (junction) => {
    let firstBound = (first.junctionWeights[junction] ?? 0) - first.destinationWeight;
    let secondBound = (second.junctionWeights[junction] ?? 0) - second.destinationWeight;
    let thirdBound = (third.junctionWeights[junction] ?? 0) - third.destinationWeight;
    if (firstBound < 0) firstBound = -firstBound;
    if (secondBound < 0) secondBound = -secondBound;
    if (thirdBound < 0) thirdBound = -thirdBound;
    const bound = firstBound > secondBound ? firstBound : secondBound;
    return bound > thirdBound ? bound : thirdBound;
  };
}
