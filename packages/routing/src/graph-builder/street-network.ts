import type { LngLat } from '@business-travel/domain/base-map';
import { sortBy } from 'es-toolkit';
import { getPositionKey, measureLineM } from '../geometry';
import type { OsmExtract, OsmWay } from '../osm';
import type { AccessRules, WayAccess } from './access-rules';

export interface StreetEdge {
  way: OsmWay;
  access: WayAccess;
  line: LngLat[];
  lengthM: number;
  durationS: number;
  weight: number;
}

/** `RoutingGraph` defines the terms. */
export interface StreetNetwork {
  edges: StreetEdge[];
  directedEdgeTails: number[];
  /** The directed edges that start at each junction, including those against a one-way street. */
  junctionExits: number[][];
}

const KMH_PER_METRE_PER_SECOND = 3.6;
const SORT_BANDS_PER_DEGREE = 150;

function createEdge(way: OsmWay, access: WayAccess, line: LngLat[]): StreetEdge {
  const lengthM = measureLineM(line);
  const durationS = (lengthM * KMH_PER_METRE_PER_SECOND) / access.speedKmh;
  return { way, access, line, lengthM, durationS, weight: durationS * access.penaltyFactor };
}

function countPositionUses(ways: OsmWay[]): Map<number, number> {
  const useCounts = new Map<number, number>();
  for (const { positions } of ways) {
    for (const key of positions.map(getPositionKey)) useCounts.set(key, (useCounts.get(key) ?? 0) + 1);
  }
  return useCounts;
}

/** Gives nearby junctions nearby indexes, which spares the search many cache misses. */
function sortSpatially(ways: OsmWay[]): OsmWay[] {
  return sortBy(ways, [
    ({ positions }) => Math.floor((positions[0]?.[1] ?? 0) * SORT_BANDS_PER_DEGREE),
    ({ positions }) => positions[0]?.[0],
  ]);
}

/** Splits the usable ways at shared positions. Each side of a barrier gets a junction of its own. */
export function buildStreetNetwork(extract: OsmExtract, rules: AccessRules): StreetNetwork {
  const network: StreetNetwork = { edges: [], directedEdgeTails: [], junctionExits: [] };
  const usableWays = sortSpatially(extract.ways.filter(({ tags }) => tags.highway)).flatMap((way) => {
    const access = rules.getWayAccess(way.tags);
    return access ? { way, access } : [];
  });
  const useCounts = countPositionUses(usableWays.map(({ way }) => way));
  const barrierKeys = new Set(
    extract.points
      .filter(({ tags }) => rules.isBarrier(tags))
      .map(({ position }) => getPositionKey(position)),
  );
  const junctionsByKey = new Map<number, number>();

  function addDirectedEdge(tailKey: number): void {
    const junction = junctionsByKey.get(tailKey) ?? network.junctionExits.push([]) - 1;
    if (!barrierKeys.has(tailKey)) junctionsByKey.set(tailKey, junction);
    network.junctionExits[junction]?.push(network.directedEdgeTails.length);
    network.directedEdgeTails.push(junction);
  }

  for (const { way, access } of usableWays) {
    const keys = way.positions.map(getPositionKey);
    let startIndex = 0;
    keys.forEach((key, index) => {
      const isJunction = index === keys.length - 1 || useCounts.get(key) !== 1 || barrierKeys.has(key);
      if (index === 0 || !isJunction) return;
      const edge = createEdge(way, access, way.positions.slice(startIndex, index + 1));
      if (edge.lengthM > 0) {
        network.edges.push(edge);
        addDirectedEdge(keys[startIndex] ?? key);
        addDirectedEdge(key);
      }
      startIndex = index;
    });
  }
  return network;
}

export function getEdge({ edges }: StreetNetwork, directedEdge: number): StreetEdge {
  const edge = edges[directedEdge >> 1];
  if (!edge) throw new RangeError(`directedEdge (${directedEdge}) is not in the network`);
  return edge;
}

export function getHeadJunction({ directedEdgeTails }: StreetNetwork, directedEdge: number): number {
  return directedEdgeTails[directedEdge ^ 1] ?? 0;
}

export function isTraversable(network: StreetNetwork, directedEdge: number): boolean {
  const { access } = getEdge(network, directedEdge);
  return directedEdge % 2 === 0 ? access.allowsForward : access.allowsBackward;
}

/** The directed edges that can follow `directedEdge`, before turn restrictions. */
export function listSuccessors(network: StreetNetwork, directedEdge: number): number[] {
  const exits = network.junctionExits[getHeadJunction(network, directedEdge)] ?? [];
  return exits.filter((exit) => isTraversable(network, exit));
}
