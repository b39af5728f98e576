import { groupBy } from 'es-toolkit';
import { getPositionKey } from '../geometry';
import type { OsmRestriction } from '../osm';
import { getEdge, isTraversable, listSuccessors, type StreetNetwork } from './street-network';

/** Bounds the search along `via` ways, which can form a loop. */
const MAX_PATH_LENGTH = 30;

function getRestrictionType({ tags }: OsmRestriction): 'no' | 'only' | null {
  // The graph has no time of day, so it ignores these like `restriction:conditional`.
  const isPartTime = Boolean(tags.time ?? tags.hour_on ?? tags.day_on);
  if (isPartTime || tags.except?.includes('motorcar')) return null;
  const value = tags['restriction:motorcar'] ?? tags.restriction ?? '';
  if (value.startsWith('only_')) return 'only';
  return value.startsWith('no_') && !value.endsWith('_on_red') ? 'no' : null;
}

function endsAtViaPosition(
  network: StreetNetwork,
  directedEdge: number,
  { viaPosition }: OsmRestriction,
): boolean {
  const head = getEdge(network, directedEdge).line.at(directedEdge % 2 === 0 ? -1 : 0);
  return !viaPosition || (head !== undefined && getPositionKey(head) === getPositionKey(viaPosition));
}

/** Extends `path` along its current `via` way and through `wayIds`, up to the first edge of the last way. */
function extendPath(network: StreetNetwork, path: number[], wayIds: number[]): number[][] {
  const lastEdge = path.at(-1);
  if (wayIds.length === 0) return [path];
  if (lastEdge === undefined || path.length > MAX_PATH_LENGTH) return [];
  const currentWayId = getEdge(network, lastEdge).way.id;
  return listSuccessors(network, lastEdge).flatMap((exit) => {
    const wayId = getEdge(network, exit).way.id;
    const isUTurn = exit === (lastEdge ^ 1);
    if (wayId === wayIds[0]) return extendPath(network, [...path, exit], wayIds.slice(1));
    const staysOnViaWay = path.length > 1 && wayId === currentWayId && !isUTurn;
    return staysOnViaWay ? extendPath(network, [...path, exit], wayIds) : [];
  });
}

/** When `from` and `to` are the same way, the tag tells a U-turn from going straight on. */
function matchesTurnType({ tags, wayIds }: OsmRestriction, [entry = 0, exit]: number[]): boolean {
  return wayIds[0] !== wayIds[1] || (exit === (entry ^ 1)) === Boolean(tags.restriction?.endsWith('u_turn'));
}

/** Every path that starts like `path` and then leaves it. */
function listDeviations(network: StreetNetwork, path: number[]): number[][] {
  return path.slice(0, -1).flatMap((directedEdge, index) =>
    listSuccessors(network, directedEdge)
      .filter((exit) => exit !== path[index + 1])
      .map((exit) => [...path.slice(0, index + 1), exit]),
  );
}

/** The sequences of directed edges that a car must not follow. */
export function listForbiddenPaths(network: StreetNetwork, restrictions: OsmRestriction[]): number[][] {
  const directedEdgesByWayId = groupBy(
    [...network.directedEdgeTails.keys()].filter((directedEdge) => isTraversable(network, directedEdge)),
    (directedEdge) => getEdge(network, directedEdge).way.id,
  );
  return restrictions.flatMap((restriction) => {
    const type = getRestrictionType(restriction);
    const [fromWayId, ...laterWayIds] = restriction.wayIds;
    if (type === null || fromWayId === undefined) return [];
    const paths = (directedEdgesByWayId[fromWayId] ?? [])
      .filter((directedEdge) => endsAtViaPosition(network, directedEdge, restriction))
      .flatMap((directedEdge) => extendPath(network, [directedEdge], laterWayIds))
      .filter((path) => matchesTurnType(restriction, path));
    return type === 'no' ? paths : paths.flatMap((path) => listDeviations(network, path));
  });
}
