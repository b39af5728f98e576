import { toDegrees, type Coordinates } from '@business-travel/domain/places';
import { geoInterpolate, geoPath, type GeoProjection } from 'd3-geo';
import { toPosition, type GlobeRoute } from './globe-geometry';

export interface GlobeFlight {
  originLabel: string | null;
  destinationLabel: string | null;
  /** The flown share of the route, from 0 to 1. The rest is drawn dotted. */
  progress?: number;
  /** When given, the flown part ends here. */
  aircraft?: Coordinates;
}

interface Point {
  x: number;
  y: number;
}

export interface FlightGeometry {
  labels: (Point & { text: string | null })[];
  flownPath: string;
  /** `angleDegrees` is clockwise from the x axis. */
  aircraft: (Point & { angleDegrees: number }) | null;
}

/** Under the marker, or beside it when the route leaves the marker downwards. */
function getLabelPoint(marker: Point, otherEnd: Point): Point {
  const isRouteBelow = otherEnd.y - marker.y > Math.abs(otherEnd.x - marker.x) * 0.6;
  if (!isRouteBelow) return { x: marker.x, y: marker.y + 25 };
  return { x: marker.x + (otherEnd.x > marker.x ? -30 : 30), y: marker.y + 4 };
}

export function buildFlightGeometry(
  projection: GeoProjection,
  route: GlobeRoute,
  flight: GlobeFlight,
): FlightGeometry {
  function projectPosition(position: [number, number]): Point {
    const [x, y] = projection(position) ?? [0, 0];
    return { x, y };
  }
  const [from, to] = [toPosition(route.from), toPosition(route.to)];
  const current = flight.aircraft
    ? toPosition(flight.aircraft)
    : geoInterpolate(from, to)(flight.progress ?? 0);
  const [origin, destination, point] = [projectPosition(from), projectPosition(to), projectPosition(current)];
  const nextPoint = projectPosition(geoInterpolate(current, to)(0.05));
  return {
    labels: [
      { ...getLabelPoint(origin, destination), text: flight.originLabel },
      { ...getLabelPoint(destination, origin), text: flight.destinationLabel },
    ],
    flownPath: flight.progress
      ? (geoPath(projection).digits(1)({ type: 'LineString', coordinates: [from, current] }) ?? '')
      : '',
    aircraft: flight.aircraft
      ? { ...point, angleDegrees: toDegrees(Math.atan2(nextPoint.y - point.y, nextPoint.x - point.x)) }
      : null,
  };
}
