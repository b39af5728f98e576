import type { Bounds, LngLat } from '@business-travel/domain/base-map';
import {
  createPlaceFeature,
  type AirportMap,
  type PlaceFeature,
  type TerminalFeature,
  type WalkwayFeature,
} from '@business-travel/domain/maps';
import { labelComponents } from '../algorithms';
import { measurePolygonDistanceM, sampleLine } from '../geometry';
import { FOOT_RULES } from '../graph-builder';
import { clipExtract, listElementPoints, type OsmExtract, type Tags } from '../osm';
import { getAirportPlaceKind, getAirportPlaceName, isPassengerTerminal, parseLevels } from './airport-tags';
import { listPolygons, type TaggedPolygon } from './polygons';

export { parseLevels } from './airport-tags';

/** Terminals that are closer together than this form one building. */
const MAX_BUILDING_GAP_M = 2;
/** A place that is farther from every terminal, such as a hotel's restaurant, is not on the map. */
const MAX_PLACE_DISTANCE_M = 60;
const MAX_WALKWAY_DISTANCE_M = 300;
const WALKWAY_SAMPLE_INTERVAL_M = 10;
const WALKWAY_KINDS = ['footway', 'corridor', 'steps', 'elevator', 'pedestrian'];

function isNearPolygon(positions: LngLat[], { rings }: TaggedPolygon, maxDistanceM: number): boolean {
  return positions.some((position) => measurePolygonDistanceM(position, rings) <= maxDistanceM);
}

function createTerminalFeatures(terminals: TaggedPolygon[]): TerminalFeature[] {
  const isTouching = (first: TaggedPolygon, second: TaggedPolygon): boolean =>
    isNearPolygon(first.rings.flat(), second, MAX_BUILDING_GAP_M) ||
    isNearPolygon(second.rings.flat(), first, MAX_BUILDING_GAP_M);
  const buildingIndexes = labelComponents(
    terminals.map((terminal) =>
      terminals.flatMap((other, index) => (isTouching(terminal, other) ? index : [])),
    ),
  );
  return terminals.map(({ tags, rings }, index) => ({
    type: 'Feature',
    properties: {
      kind: 'terminal',
      name: tags.name?.replace(/\s*\(.*\)/, '') ?? null,
      buildingIndex: buildingIndexes[index] ?? index,
    },
    geometry: { type: 'Polygon', coordinates: rings },
  }));
}

function isEnclosed({ highway, indoor, tunnel, bridge, covered }: Tags): boolean {
  return highway === 'corridor' || [indoor, tunnel, bridge, covered].some((value) => value && value !== 'no');
}

/** An open-air path can be a crew path on the apron, so a walkway must be enclosed or inside a terminal. */
function listWalkways({ ways }: OsmExtract, terminals: TaggedPolygon[]): WalkwayFeature[] {
  const isInTerminal = (position: LngLat): boolean =>
    terminals.some((terminal) => isNearPolygon([position], terminal, MAX_BUILDING_GAP_M));
  return ways
    .filter(({ tags }) => tags.aeroway !== 'jet_bridge')
    .filter(({ tags }) => WALKWAY_KINDS.includes(tags.highway ?? '') && FOOT_RULES.getWayAccess(tags))
    .filter(({ positions }) =>
      terminals.some((terminal) => isNearPolygon(positions, terminal, MAX_WALKWAY_DISTANCE_M)),
    )
    .filter(
      ({ tags, positions }) =>
        isEnclosed(tags) || sampleLine(positions, WALKWAY_SAMPLE_INTERVAL_M).every(isInTerminal),
    )
    .map(({ tags, positions }) => ({
      type: 'Feature',
      properties: { kind: 'walkway', levels: parseLevels(tags.level) },
      geometry: { type: 'LineString', coordinates: positions },
    }));
}

function listPlaces(extract: OsmExtract, terminals: TaggedPolygon[]): PlaceFeature[] {
  return listElementPoints(extract, () => true).flatMap(({ tags, position }) => {
    const kind = getAirportPlaceKind(tags);
    if (!kind) return [];
    const name = getAirportPlaceName(kind, tags);
    const isShown =
      kind === 'gate'
        ? name !== null
        : terminals.some((terminal) => isNearPolygon([position], terminal, MAX_PLACE_DISTANCE_M));
    return isShown ? createPlaceFeature(position, { kind, name, levels: parseLevels(tags.level) }) : [];
  });
}

/** Null when `bounds` has neither a terminal nor a gate. */
export function buildAirportMap(wholeExtract: OsmExtract, bounds: Bounds): AirportMap | null {
  const extract = clipExtract(wholeExtract, bounds);
  const terminals = listPolygons(extract, isPassengerTerminal);
  const places = listPlaces(extract, terminals);
  if (terminals.length === 0 && places.length === 0) return null;
  const rooms = listPolygons(extract, ({ indoor }) => indoor === 'room').filter(({ rings }) =>
    terminals.some((terminal) => isNearPolygon(rings.flat().slice(0, 1), terminal, MAX_BUILDING_GAP_M)),
  );
  return {
    terminals: createTerminalFeatures(terminals),
    rooms: rooms.map(({ tags, rings }) => ({
      type: 'Feature',
      properties: { kind: 'room', levels: parseLevels(tags.level) },
      geometry: { type: 'Polygon', coordinates: rings },
    })),
    walkways: listWalkways(extract, terminals),
    places,
  };
}
