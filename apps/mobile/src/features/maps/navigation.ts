import type { NamedPoint } from '@business-travel/domain/maps';
import { CoordinatesSchema } from '@business-travel/domain/places';
import { router } from 'expo-router';
import * as v from 'valibot';

const PointParameterSchema = v.fallback(
  v.nullable(v.pipe(v.string(), v.parseJson(), v.object({ ...CoordinatesSchema.entries, name: v.string() }))),
  null,
);

function formatPointParameter({ name, lat, lng }: NamedPoint): string {
  return JSON.stringify({ name, lat, lng });
}

/** Null for a missing or malformed route parameter. */
export function parsePointParameter(parameter: string | undefined): NamedPoint | null {
  return v.parse(PointParameterSchema, parameter);
}

/** Opens the trip's map with directions to `to`. Without `from`, they start at the traveller's position or hotel. */
export function openDirections(tripId: string, to: NamedPoint, from?: NamedPoint): void {
  router.push({
    pathname: '/map',
    params: { tripId, to: formatPointParameter(to), ...(from && { from: formatPointParameter(from) }) },
  });
}

export function openSetLocation(segmentId: string, edge: 'start' | 'end' = 'start'): void {
  router.push({ pathname: '/set-location', params: { segmentId, edge } });
}
