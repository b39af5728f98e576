import { buildMapStyle, MAP_PALETTES, type MapScheme } from '@business-travel/domain/base-map';
import { COUNTRY_OUTLINES } from '@business-travel/reference-data/outlines';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { once } from 'es-toolkit';
import type { MultiPolygon, Position } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../ports/map-view';
import { useAdapters } from '../../services';
import { spacing, Text, useTheme } from '../../ui';

/** Lines and areas drawn above the streets. */
export type MapOverlay = Pick<StyleSpecification, 'sources' | 'layers'>;

interface BaseMapProps extends Omit<MapViewProps, 'mapStyle'> {
  /** Memoize it: a new object reloads the style. */
  overlay?: MapOverlay;
  /** The height of a sheet that covers the bottom of the map. */
  bottomInset?: number;
}

/** The outlines are too coarse beyond this zoom level. */
const MAX_OUTLINE_ZOOM = 9;

/** A planar renderer would draw a ring that crosses 180° as a band around the world. */
function unwrapRing(ring: Position[]): Position[] {
  const longitudes = ring.map(([lng = 0]) => lng);
  const crossesAntimeridian = Math.max(...longitudes) - Math.min(...longitudes) > 180;
  return crossesAntimeridian ? ring.map(([lng = 0, lat = 0]) => [lng < 0 ? lng + 360 : lng, lat]) : ring;
}

const getPlanarOutlines = once((): MultiPolygon => ({
  type: 'MultiPolygon',
  coordinates: COUNTRY_OUTLINES.coordinates.map((rings) => rings.map(unwrapRing)),
}));

/** Bundled country outlines lie under the tiles, so an overview has land and sea without a connection. */
function buildStyle(
  scheme: MapScheme,
  apiBaseUrl: string,
  overlay: MapOverlay | undefined,
): StyleSpecification {
  const { land, water } = MAP_PALETTES[scheme];
  const streetStyle = buildMapStyle({
    scheme,
    source: { tiles: [`${apiBaseUrl}/map/tiles/{z}/{x}/{y}`] },
    glyphsUrl: `${apiBaseUrl}/map/glyphs/{fontstack}/{range}`,
  });
  return {
    ...streetStyle,
    sources: {
      ...streetStyle.sources,
      outlines: { type: 'geojson', data: getPlanarOutlines() },
      ...overlay?.sources,
    },
    layers: [
      ...streetStyle.layers.slice(0, 1),
      {
        id: 'outline-sea',
        type: 'background',
        maxzoom: MAX_OUTLINE_ZOOM,
        paint: { 'background-color': water },
      },
      {
        id: 'outline-land',
        type: 'fill',
        source: 'outlines',
        maxzoom: MAX_OUTLINE_ZOOM,
        paint: { 'fill-color': land },
      },
      ...streetStyle.layers.slice(1),
      ...(overlay?.layers ?? []),
    ],
  };
}

/** Fills its parent with the street map in the current theme. */
export function BaseMap({ overlay, bottomInset = 0, ...viewProps }: BaseMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView, network } = useAdapters();
  const { scheme } = useTheme();
  const mapStyle = useMemo(() => buildStyle(scheme, network.apiBaseUrl, overlay), [scheme, network, overlay]);
  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView {...viewProps} mapStyle={mapStyle} />
      <Text
        variant="micro"
        color="textSecondary"
        style={[styles.attribution, { bottom: bottomInset + spacing.xs }]}
      >
        {t('mapAttribution')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ attribution: { position: 'absolute', start: spacing.lg } });
