import { findShortestPaths } from '../algorithms';
import { LANDMARK_COUNT } from '../graph';
import { getEdge, getHeadJunction, type StreetNetwork } from './street-network';

const MAX_STORED_WEIGHT = 0xffff;

/** Ignores one-way streets and turns, so the results give lower bounds in both directions. */
function measureWeightsFrom(network: StreetNetwork, source: number): Float64Array {
  return findShortestPaths({
    vertexCount: network.junctionExits.length,
    sources: [{ vertex: source, cost: 0 }],
    visitNeighbors(junction, visit) {
      for (const exit of network.junctionExits[junction] ?? []) {
        visit(getHeadJunction(network, exit), getEdge(network, exit).weight);
      }
    },
  }).costs;
}

function findFarthestJunction(weights: Float64Array): number {
  return weights.indexOf(
    weights.reduce((max, weight) => (weight < Infinity ? Math.max(max, weight) : max), 0),
  );
}

/** Places each landmark as far as possible from the earlier ones, in the component of `seedJunction`. */
export function computeLandmarkWeights(network: StreetNetwork, seedJunction: number): Uint16Array {
  const junctionCount = network.junctionExits.length;
  const landmarkWeights = new Uint16Array(LANDMARK_COUNT * junctionCount);
  let nearestWeights = measureWeightsFrom(network, seedJunction);
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark += 1) {
    const weights = measureWeightsFrom(network, findFarthestJunction(nearestWeights));
    landmarkWeights.set(
      weights.map((weight) => Math.min(weight, MAX_STORED_WEIGHT)),
      landmark * junctionCount,
    );
    nearestWeights =
      landmark === 0
        ? weights
        : nearestWeights.map((weight, junction) => Math.min(weight, weights[junction] ?? 0));
  }
  return landmarkWeights;
}
