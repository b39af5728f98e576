import { uniqBy } from 'es-toolkit';
import { getBearing, getTurnAngle } from '../geometry';
import {
  getEdge,
  getHeadJunction,
  isTraversable,
  listSuccessors,
  type StreetNetwork,
} from './street-network';

export interface Arc {
  target: number;
  directedEdge: number;
  weight: number;
}

/** `RoutingGraph` defines the terms. */
export interface SearchGraph {
  vertexJunctions: number[];
  vertexArcs: Arc[][];
  directedEdgeVertices: number[];
}

const U_TURN_DELAY_S = 120;
const JUNCTION_DELAY_S = 0.5;
const RIGHT_ANGLE_DELAY_S = 4;

/** One vertex for each junction, for a profile that can turn freely. */
export function buildJunctionGraph(network: StreetNetwork): SearchGraph {
  return {
    vertexJunctions: [...network.junctionExits.keys()],
    vertexArcs: network.junctionExits.map((exits) =>
      exits.map((directedEdge) => ({
        target: getHeadJunction(network, directedEdge),
        directedEdge,
        weight: getEdge(network, directedEdge).weight,
      })),
    ),
    directedEdgeVertices: network.directedEdgeTails.map((_tail, directedEdge) =>
      getHeadJunction(network, directedEdge),
    ),
  };
}

function getStartBearing(network: StreetNetwork, directedEdge: number): number {
  const { line } = getEdge(network, directedEdge);
  const [from, to] = directedEdge % 2 === 0 ? line : line.slice(-2).reverse();
  return from && to ? getBearing(from, to) : 0;
}

function getTurnDelayS(network: StreetNetwork, entry: number, exit: number): number {
  if (exit === (entry ^ 1)) return U_TURN_DELAY_S;
  if (network.junctionExits[getHeadJunction(network, entry)]?.length === 2) return 0;
  const angle = getTurnAngle(getStartBearing(network, entry ^ 1) + 180, getStartBearing(network, exit));
  return JUNCTION_DELAY_S + RIGHT_ANGLE_DELAY_S * (angle / 90) ** 2;
}

/**
 * One vertex for each directed edge, and one for each longer prefix of a forbidden path. A vertex is thus
 * as much of the route's history as a later turn can depend on.
 */
export function buildTurnGraph(network: StreetNetwork, forbiddenPaths: number[][]): SearchGraph {
  const forbiddenKeys = new Set(forbiddenPaths.map(String));
  const directedEdges = [...network.directedEdgeTails.keys()];
  const singleEdges = directedEdges.filter((edge) => isTraversable(network, edge)).map((edge) => [edge]);
  const prefixes = forbiddenPaths.flatMap((path) =>
    path.slice(1).map((_edge, index) => path.slice(0, index + 1)),
  );
  const histories = uniqBy([...singleEdges, ...prefixes], String);
  const verticesByKey = new Map(histories.map((history, vertex) => [String(history), vertex]));

  function listArcs(history: number[]): Arc[] {
    const entry = history.at(-1) ?? 0;
    return listSuccessors(network, entry).flatMap((exit) => {
      const path = [...history, exit];
      const suffixKeys = path.map((_edge, index) => String(path.slice(index)));
      const target = suffixKeys.map((key) => verticesByKey.get(key)).find((vertex) => vertex !== undefined);
      if (target === undefined || suffixKeys.some((key) => forbiddenKeys.has(key))) return [];
      return {
        target,
        directedEdge: exit,
        weight: getEdge(network, exit).weight + getTurnDelayS(network, entry, exit),
      };
    });
  }

  return {
    vertexJunctions: histories.map((history) => getHeadJunction(network, history.at(-1) ?? 0)),
    vertexArcs: histories.map(listArcs),
    directedEdgeVertices: directedEdges.map((directedEdge) => verticesByKey.get(String(directedEdge)) ?? -1),
  };
}
