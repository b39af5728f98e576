import { POI_KINDS, POI_TAG_VALUES, type LngLat } from '@business-travel/domain/base-map';
import type { PlaceKind } from '@business-travel/domain/maps';
import type { Coordinates } from '@business-travel/domain/places';
import { compact, minBy, round, uniqBy } from 'es-toolkit';
import { measureDistanceM } from '../geometry';
import { getCenterPosition, listElementPoints, type OsmExtract, type OsmPoint, type Tags } from '../osm';
import { encodePlaceIndex, HOUSE_OFFSET_SCALE, type House, type IndexEntry } from './index-format';
import { abbreviateText, normalizeHouseNumber } from './street-words';

type AliasedEntry = IndexEntry & { aliases: string[] };
type StreetPoint = OsmPoint & { streetName: string };

/** Points of one name that are farther apart belong to different streets. */
const MAX_STREET_GAP_M = 1200;

function getPoiKind(tags: Tags): PlaceKind | null {
  const values = compact([
    tags.tourism,
    tags.amenity,
    tags.shop,
    tags.historic,
    tags.office,
    tags.leisure,
    tags.building,
  ]);
  const kind = POI_KINDS.find((name) =>
    [...values, tags.railway ?? ''].some((value) => POI_TAG_VALUES[name].includes(value)),
  );
  return kind ?? (values.length > 0 ? 'other' : null);
}

function listAliases(tags: Tags): string[] {
  return compact([tags['name:en'], tags.int_name, tags.alt_name, tags.short_name]);
}

function roundCoordinates([lng, lat]: LngLat): Coordinates {
  return { lat: round(lat, 6), lng: round(lng, 6) };
}

function listPoiEntries(extract: OsmExtract): AliasedEntry[] {
  return listElementPoints(extract, (tags) => tags.name !== undefined).flatMap(({ tags, position }) => {
    const kind = getPoiKind(tags);
    if (!kind || !tags.name) return [];
    const address = tags['addr:street']
      ? compact([tags['addr:street'], tags['addr:housenumber']]).join(' ')
      : null;
    return {
      place: { kind, name: tags.name, address, ...roundCoordinates(position) },
      houses: [],
      aliases: listAliases(tags),
    };
  });
}

/** The midpoint of each named road, followed by each address. */
function listStreetPoints(extract: OsmExtract): StreetPoint[] {
  const roadPoints = extract.ways.flatMap(({ tags, positions }) => {
    const position = positions[positions.length >> 1];
    return tags.highway && tags.name && position ? { tags, position, streetName: tags.name } : [];
  });
  const addressPoints = listElementPoints(extract, (tags) => tags['addr:housenumber'] !== undefined).flatMap(
    (point) => {
      const streetName = point.tags['addr:street'] ?? point.tags['addr:place'];
      return streetName ? { ...point, streetName } : [];
    },
  );
  return [...roadPoints, ...addressPoints];
}

function groupByStreet(points: StreetPoint[]): StreetPoint[][] {
  const streetsByName = new Map<string, StreetPoint[][]>();
  for (const point of points) {
    const name = abbreviateText(point.streetName);
    const streets = streetsByName.get(name) ?? [];
    const street = streets.find((members) =>
      members.some(({ position }) => measureDistanceM(position, point.position) <= MAX_STREET_GAP_M),
    );
    if (street) street.push(point);
    else streetsByName.set(name, [...streets, [point]]);
  }
  return [...streetsByName.values()].flat();
}

function listHouses({ tags, position: [lng, lat] }: OsmPoint, street: Coordinates): House[] {
  const houseNumbers = compact((tags['addr:housenumber'] ?? '').split(/[;,/–-]/).map(normalizeHouseNumber));
  const toOffset = (degrees: number): number => Math.round(degrees * HOUSE_OFFSET_SCALE);
  return houseNumbers.map((houseNumber) => [
    houseNumber,
    toOffset(lat - street.lat),
    toOffset(lng - street.lng),
  ]);
}

function createStreetEntry(points: StreetPoint[]): AliasedEntry | null {
  const center = getCenterPosition(points.map(({ position }) => position));
  const central = minBy(points, ({ position }) => measureDistanceM(position, center));
  const [first] = points;
  if (!central || !first) return null;
  const coordinates = roundCoordinates(central.position);
  return {
    place: { kind: 'street', name: first.streetName, address: null, ...coordinates },
    houses: uniqBy(
      points.flatMap((point) => listHouses(point, coordinates)),
      ([houseNumber]) => houseNumber,
    ),
    aliases: first.tags.highway ? listAliases(first.tags) : [],
  };
}

/** The encoded index of the named places, streets and addresses in `extract`. */
export function buildPlaceIndex(extract: OsmExtract): Uint8Array<ArrayBuffer> {
  const streetEntries = compact(groupByStreet(listStreetPoints(extract)).map(createStreetEntry));
  return encodePlaceIndex([...listPoiEntries(extract), ...streetEntries]);
}
