import type { Coordinates } from '@business-travel/domain/places';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { GLOBE_COLORS } from '../tokens';
import { buildFlightGeometry, type GlobeFlight } from './flight-geometry';
import { createGlobeProjection, type GlobeRoute, type GlobeViewport } from './globe-geometry';

/** An airliner seen from above, centred on the origin, with its nose along the x axis. */
const AIRCRAFT_PATH =
  'M13 0Q13-2 9-2H3L-4-12H-7L-3-2H-8L-11-5.5H-13L-11.5 0L-13 5.5H-11L-8 2H-3L-7 12H-4L3 2H9Q13 2 13 0Z';

interface FlightOverlayProps {
  flight: GlobeFlight;
  routes: GlobeRoute[];
  markers: Coordinates[];
  viewport: GlobeViewport;
}

/** A layer of its own, so that a moving aircraft does not project the outlines again. */
export function FlightOverlay({ flight, routes, markers, viewport }: FlightOverlayProps): ReactNode {
  const [route] = routes;
  if (!route) return null;
  const { labels, flownPath, aircraft } = buildFlightGeometry(
    createGlobeProjection(routes, markers, viewport),
    route,
    flight,
  );
  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      <Path d={flownPath} fill="none" stroke={GLOBE_COLORS.marker} strokeWidth={2.6} strokeLinecap="round" />
      {labels.map(({ x, y, text }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          fill={GLOBE_COLORS.marker}
          fontFamily="Inter_700Bold"
          fontSize={12}
          textAnchor="middle"
        >
          {text}
        </Text>
      ))}
      {aircraft && (
        <G transform={`translate(${aircraft.x} ${aircraft.y}) rotate(${aircraft.angleDegrees})`}>
          <Circle r={18} fill={GLOBE_COLORS.route} fillOpacity={0.2} />
          <Path
            d={AIRCRAFT_PATH}
            fill={GLOBE_COLORS.marker}
            stroke={GLOBE_COLORS.sea}
            strokeLinejoin="round"
          />
        </G>
      )}
    </Svg>
  );
}
