import { toLngLat } from '@business-travel/domain/base-map';
import type { Coordinates } from '@business-travel/domain/places';
import { getLngScale, METRES_PER_DEGREE } from '@business-travel/routing/geometry';
import type { OsmExtract, OsmPoint, OsmWay, Tags } from '@business-travel/routing/osm';

/** Builds OpenStreetMap elements at offsets such as "100,-50": metres east and north of an origin. */
interface OsmBuilders {
  getCoordinates: (offset: string) => Coordinates;
  buildPoint: (offset: string, tags: Tags) => OsmPoint;
  /** `offsets` are separated by spaces. */
  buildWay: (offsets: string, tags: Tags) => OsmWay;
}

export function createOsmBuilders(origin: Coordinates): OsmBuilders {
  let wayCount = 0;

  function getCoordinates(offset: string): Coordinates {
    const [eastM = 0, northM = 0] = offset.split(',').map(Number);
    return {
      lat: origin.lat + northM / METRES_PER_DEGREE,
      lng: origin.lng + eastM / METRES_PER_DEGREE / getLngScale(origin.lat),
    };
  }

  return {
    getCoordinates,
    buildPoint: (offset, tags) => ({ tags, position: toLngLat(getCoordinates(offset)) }),
    buildWay: (offsets, tags) => ({
      id: ++wayCount,
      tags,
      positions: offsets.split(' ').map(getCoordinates).map(toLngLat),
    }),
  };
}

export function buildExtract(elements: Partial<OsmExtract>): OsmExtract {
  return { points: [], ways: [], multipolygons: [], restrictions: [], ...elements };
}

/** The points and ways of an extract, as Overpass prints them for `out geom`. */
export function toOverpassJson({ points, ways }: OsmExtract): string {
  const nodeElements = points.map(({ tags, position: [lon, lat] }, index) => ({
    type: 'node',
    id: index + 1,
    lat,
    lon,
    tags,
  }));
  const wayElements = ways.map(({ id, tags, positions }) => ({
    type: 'way',
    id,
    tags,
    geometry: positions.map(([lon, lat]) => ({ lat, lon })),
  }));
  return JSON.stringify({ elements: [...nodeElements, ...wayElements] });
}
