import { listAreaRings, unwrapLongitude, type Area } from '@business-travel/domain/alerts';
import type { Coordinates } from '@business-travel/domain/places';
import { clamp } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import type { Bounds, MapCamera, MapMarker } from '../../ports/map-view';
import { spacing, useTheme, type Tone } from '../../ui';
import { BaseMap, type MapOverlay } from '../base-map';

interface AreaMapProps {
  area: Area;
  tone: Tone;
  markers?: MapMarker[];
  isInteractive?: boolean;
  /** The heights of what covers the top and the bottom of the map. */
  topInset?: number;
  bottomInset?: number;
}

const WORLD_BOUNDS: Bounds = [-160, -45, 175, 68];
/** Countries have no outline here, so their map shows this much around the markers. */
const MARKER_MARGIN_DEGREES = 1.5;

function getBounds(positions: Coordinates[], marginDegrees: number): Bounds {
  const [first] = positions;
  if (!first) return WORLD_BOUNDS;
  const longitudes = positions.map(({ lng }) => unwrapLongitude(lng, first.lng));
  const latitudes = positions.map(({ lat }) => clamp(lat, -83, 83));
  return [
    Math.min(...longitudes) - marginDegrees,
    Math.min(...latitudes) - marginDegrees,
    Math.max(...longitudes) + marginDegrees,
    Math.max(...latitudes) + marginDegrees,
  ];
}

function buildOverlay(area: Area, color: string): MapOverlay {
  const coordinates = listAreaRings(area).map((ring) => [ring]);
  return {
    sources: { area: { type: 'geojson', data: { type: 'MultiPolygon', coordinates } } },
    layers: [
      { id: 'area-fill', type: 'fill', source: 'area', paint: { 'fill-color': color, 'fill-opacity': 0.12 } },
      { id: 'area-outline', type: 'line', source: 'area', paint: { 'line-color': color, 'line-width': 1.5 } },
    ],
  };
}

/** Fills its parent with a map of an alert's area. */
export function AreaMap({
  area,
  tone,
  markers = [],
  isInteractive = false,
  topInset = 0,
  bottomInset = 0,
}: AreaMapProps): ReactElement {
  const color = useTheme().colors[tone];
  const overlay = useMemo(() => buildOverlay(area, color), [area, color]);
  const vertices = listAreaRings(area).flatMap((ring) => ring.map(([lng, lat]) => ({ lat, lng })));
  const [west, south, east, north] =
    vertices.length > 0
      ? getBounds(vertices, 0)
      : getBounds(
          markers.map(({ coordinates }) => coordinates),
          MARKER_MARGIN_DEGREES,
        );
  const camera = useMemo(
    (): MapCamera => ({
      bounds: [west, south, east, north],
      padding: {
        top: topInset + spacing.lg,
        bottom: bottomInset + spacing.xl,
        left: spacing.xl,
        right: spacing.xl,
      },
    }),
    [west, south, east, north, topInset, bottomInset],
  );
  return (
    <BaseMap
      camera={camera}
      overlay={overlay}
      markers={markers}
      isInteractive={isInteractive}
      bottomInset={bottomInset}
    />
  );
}
