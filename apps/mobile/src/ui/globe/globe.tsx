import type { Coordinates } from '@business-travel/domain/places';
import { isEqual } from 'es-toolkit';
import { memo, useId, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { GLOBE_COLORS, THEMES } from '../tokens';
import type { GlobeFlight } from './flight-geometry';
import { FlightOverlay } from './flight-overlay';
import { buildGlobeGeometry, type GlobeRoute, type GlobeViewport } from './globe-geometry';

export type { GlobeRoute };

/** For illustrations that show no particular trip. */
export const DECORATIVE_ROUTE: GlobeRoute = { from: { lat: 40.6, lng: -73.8 }, to: { lat: 50, lng: 8.6 } };

interface GlobeProps {
  routes: GlobeRoute[];
  markers?: Coordinates[];
  insets: GlobeViewport['insets'];
  /** Fades the lower part into this colour, under text. */
  fadeColor?: string;
  /** Annotates the first route. */
  flight?: GlobeFlight;
}

/** Projecting the outlines is expensive, so the drawing renders again only when a value changes. */
const GlobeDrawing = memo(function GlobeDrawing({
  routes,
  markers = [],
  fadeColor,
  isRouteDashed,
  ...viewport
}: Omit<GlobeProps, 'flight'> & GlobeViewport & { isRouteDashed: boolean }): ReactElement {
  const gradientId = useId().replace(/\W/g, '');
  const { spherePath, landPath, graticulePath, routePaths, markerPath } = buildGlobeGeometry(
    routes,
    markers,
    viewport,
  );
  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Path
        d={spherePath}
        fill={GLOBE_COLORS.sea}
        stroke={GLOBE_COLORS.route}
        strokeOpacity={0.3}
        strokeWidth={1.5}
      />
      <Path
        d={landPath}
        fill={GLOBE_COLORS.land}
        stroke={GLOBE_COLORS.sea}
        strokeWidth={0.6}
        strokeLinejoin="round"
      />
      <Path d={graticulePath} fill="none" stroke={GLOBE_COLORS.route} strokeOpacity={0.07} />
      {fadeColor !== undefined && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.45" stopColor={fadeColor} stopOpacity={0} />
              <Stop offset="1" stopColor={fadeColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </>
      )}
      <G fill="none" stroke={GLOBE_COLORS.route} strokeLinecap="round">
        <Path d={routePaths.join('')} strokeWidth={7} strokeOpacity={0.14} />
        <Path
          d={routePaths.join('')}
          strokeWidth={2.2}
          strokeDasharray={isRouteDashed ? [0.5, 6] : undefined}
        />
        <Path d={markerPath} strokeWidth={12} strokeOpacity={0.25} />
      </G>
      <Path d={markerPath} fill={GLOBE_COLORS.marker} />
    </Svg>
  );
}, isEqual);

/** Fills its parent with a globe drawn from bundled outlines. */
export function Globe({ flight, ...props }: GlobeProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const size = layout && layout.width > 0 ? { width: layout.width, height: layout.height } : null;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.space]}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {size && <GlobeDrawing {...props} {...size} isRouteDashed={flight?.progress !== undefined} />}
      {size && flight && (
        <FlightOverlay
          flight={flight}
          routes={props.routes}
          markers={props.markers ?? []}
          viewport={{ ...size, insets: props.insets }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { backgroundColor: THEMES.dark.colors.background, overflow: 'hidden' },
});
