import {
  containsPoint,
  getBounds,
  getCenter,
  toCoordinates,
  toLngLat,
  type Bounds,
  type LngLat,
} from '@business-travel/domain/base-map';

export type Tags = Partial<Record<string, string>>;

export interface OsmPoint {
  tags: Tags;
  position: LngLat;
}

/** Ways connect where they share a position. A way with missing nodes is split into parts with the same `id`. */
export interface OsmWay {
  id: number;
  tags: Tags;
  positions: LngLat[];
}

export interface OsmMultipolygon {
  tags: Tags;
  members: { role: string; positions: LngLat[] }[];
}

export interface OsmRestriction {
  tags: Tags;
  /** The `from` way, any `via` ways, and the `to` way. */
  wayIds: number[];
  /** Null when the restriction has `via` ways. */
  viaPosition: LngLat | null;
}

/** OpenStreetMap data with resolved geometry, whichever format it came in. */
export interface OsmExtract {
  points: OsmPoint[];
  ways: OsmWay[];
  multipolygons: OsmMultipolygon[];
  restrictions: OsmRestriction[];
}

export function getCenterPosition(positions: LngLat[]): LngLat {
  return toLngLat(getCenter(getBounds(positions)));
}

/** The elements whose tags satisfy `isSelected`, with ways and multipolygons reduced to their centre. */
export function listElementPoints(extract: OsmExtract, isSelected: (tags: Tags) => boolean): OsmPoint[] {
  const selectElements = <TElement extends { tags: Tags }>(elements: TElement[]): TElement[] =>
    elements.filter(({ tags }) => isSelected(tags));
  return [
    ...selectElements(extract.points),
    ...selectElements(extract.ways).map(({ tags, positions }) => ({
      tags,
      position: getCenterPosition(positions),
    })),
    ...selectElements(extract.multipolygons).map(({ tags, members }) => ({
      tags,
      position: getCenterPosition(members.flatMap(({ positions }) => positions)),
    })),
  ];
}

/** Keeps the elements that have a position in `bounds`, and all restrictions. */
export function clipExtract(extract: OsmExtract, bounds: Bounds): OsmExtract {
  const isInBounds = (position: LngLat): boolean => containsPoint(bounds, toCoordinates(position));
  const touchesBounds = ({ positions }: { positions: LngLat[] }): boolean => positions.some(isInBounds);
  return {
    points: extract.points.filter(({ position }) => isInBounds(position)),
    ways: extract.ways.filter(touchesBounds),
    multipolygons: extract.multipolygons.filter(({ members }) => members.some(touchesBounds)),
    restrictions: extract.restrictions,
  };
}
