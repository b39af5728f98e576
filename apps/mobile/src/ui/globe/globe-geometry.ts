import { toDegrees, type Coordinates } from '@business-travel/domain/places';
import { COUNTRY_OUTLINES } from '@business-travel/reference-data/outlines';
import {
  geoCentroid,
  geoDistance,
  geoGraticule10,
  geoInterpolate,
  geoOrthographic,
  geoPath,
  type GeoProjection,
} from 'd3-geo';
import { clamp } from 'es-toolkit';

export interface GlobeRoute {
  from: Coordinates;
  to: Coordinates;
}

export interface GlobeViewport {
  width: number;
  height: number;
  /** The routes and markers stay clear of these margins. */
  insets: { top: number; bottom: number; horizontal: number };
}

export interface GlobeGeometry {
  spherePath: string;
  landPath: string;
  graticulePath: string;
  routePaths: string[];
  /** A dot at each marker and each end of a route. */
  markerPath: string;
}

type Position = [lng: number, lat: number];

/** The outlines look angular beyond this sphere radius, in points. */
const MAX_SCALE = 900;
const SINGLE_MARKER_SCALE = 420;
/** Viewing a route from the south of its midpoint draws the great circle as an arc. */
const TILT_DEGREES = 18;
/** A long north-south route would shrink the globe in a wide viewport, so the globe rolls when that enlarges it. */
const ROLL_ANGLES_DEGREES = [0, 20, -20, 40, -40];
const MIN_ROLL_GAIN = 1.15;

export function toPosition({ lat, lng }: Coordinates): Position {
  return [lng, lat];
}

function toLine({ from, to }: GlobeRoute): Position[] {
  return [toPosition(from), toPosition(to)];
}

function fitProjection(
  lines: Position[][],
  positions: Position[],
  rollDegrees: number,
  { width, height, insets }: GlobeViewport,
): GeoProjection {
  const midpoints = lines.flatMap(([from, to]) => (from && to ? [geoInterpolate(from, to)(0.5)] : []));
  const content = { type: 'MultiPoint' as const, coordinates: [...positions, ...midpoints] };
  const [centerLng, centerLat] = geoCentroid(content);
  const radiusDegrees = Math.max(
    ...positions.map((position) => toDegrees(geoDistance(position, [centerLng, centerLat]))),
  );
  const tiltDegrees = clamp(85 - radiusDegrees, 0, TILT_DEGREES);
  const projection = geoOrthographic()
    .rotate([-centerLng, tiltDegrees - centerLat, rollDegrees])
    .scale(1)
    .translate([0, 0]);

  const [[left, top], [right, bottom]] = geoPath(projection).bounds(content);
  const contentHeight = height - insets.top - insets.bottom;
  const maxScale = right === left && top === bottom ? SINGLE_MARKER_SCALE : MAX_SCALE;
  const scale = Math.min(
    (width - 2 * insets.horizontal) / (right - left),
    contentHeight / (bottom - top),
    maxScale,
  );
  return projection
    .scale(scale)
    .translate([
      (width - scale * (left + right)) / 2,
      insets.top + (contentHeight - scale * (top + bottom)) / 2,
    ])
    .clipExtent([
      [-2, -2],
      [width + 2, height + 2],
    ]);
}

/** Projects the globe so that the routes and markers fill the viewport. There must be at least one of either. */
export function createGlobeProjection(
  routes: GlobeRoute[],
  markers: Coordinates[],
  viewport: GlobeViewport,
): GeoProjection {
  const lines = routes.map(toLine);
  const positions = [...lines.flat(), ...markers.map(toPosition)];
  return ROLL_ANGLES_DEGREES.map((rollDegrees) =>
    fitProjection(lines, positions, rollDegrees, viewport),
  ).reduce((best, candidate) =>
    best.scale() < viewport.width && candidate.scale() > best.scale() * MIN_ROLL_GAIN ? candidate : best,
  );
}

export function buildGlobeGeometry(
  routes: GlobeRoute[],
  markers: Coordinates[],
  viewport: GlobeViewport,
): GlobeGeometry {
  const lines = routes.map(toLine);
  const positions = [...lines.flat(), ...markers.map(toPosition)];
  const createPath = geoPath(createGlobeProjection(routes, markers, viewport))
    .pointRadius(4)
    .digits(1);
  return {
    spherePath: createPath({ type: 'Sphere' }) ?? '',
    landPath: createPath(COUNTRY_OUTLINES) ?? '',
    graticulePath: createPath(geoGraticule10()) ?? '',
    routePaths: lines.map((coordinates) => createPath({ type: 'LineString', coordinates }) ?? ''),
    markerPath: createPath({ type: 'MultiPoint', coordinates: positions }) ?? '',
  };
}
