import { LngLatSchema, toCoordinates } from '@business-travel/domain/base-map';
import type { Feature } from 'geojson';
import * as v from 'valibot';
import type { MapSymbol } from '../ports/map-view';

const TOUCH_RADIUS = 14;

const SymbolFeatureSchema = v.object({
  geometry: v.object({ type: v.literal('Point'), coordinates: LngLatSchema }),
  properties: v.object({ kind: v.string(), name: v.nullish(v.string(), null) }),
});

export function getTouchBox(x: number, y: number): [[number, number], [number, number]] {
  return [
    [x - TOUCH_RADIUS, y - TOUCH_RADIUS],
    [x + TOUCH_RADIUS, y + TOUCH_RADIUS],
  ];
}

export function findMapSymbol(features: Feature[]): MapSymbol | null {
  const result = features
    .map((feature) => v.safeParse(SymbolFeatureSchema, feature))
    .find(({ success }) => success);
  return result?.success
    ? { ...result.output.properties, ...toCoordinates(result.output.geometry.coordinates) }
    : null;
}
