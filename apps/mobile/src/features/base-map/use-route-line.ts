import type { LngLat } from '@business-travel/domain/base-map';
import { useMemo } from 'react';
import type { MapLine } from '../../ports/map-view';
import { useTheme } from '../../ui';

const ROUNDED_LINE = { type: 'line', layout: { 'line-cap': 'round', 'line-join': 'round' } } as const;

/** An approximate route is dotted. */
export function useRouteLine(
  route: { line: LngLat[]; isApproximate?: boolean } | null | undefined,
): MapLine | undefined {
  const { colors } = useTheme();
  return useMemo(() => {
    if (!route) return undefined;
    const paint = { 'line-color': colors.accent, 'line-width': 5.5 };
    return {
      geometry: { type: 'LineString', coordinates: route.line },
      layers: [
        { ...ROUNDED_LINE, id: 'route-casing', paint: { 'line-color': colors.surface, 'line-width': 9 } },
        route.isApproximate
          ? { ...ROUNDED_LINE, id: 'approximate-route', paint: { ...paint, 'line-dasharray': [0.01, 1.6] } }
          : { ...ROUNDED_LINE, id: 'route', paint },
      ],
    };
  }, [route, colors]);
}
