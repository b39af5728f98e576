import { clamp, sumBy } from 'es-toolkit';
import { getDistanceM, type Coordinates } from '../places';
import { HOUR_MS, MINUTE_MS } from '../time';

/** Road distance per unit of straight-line distance. */
const DETOUR_FACTOR = 1.35;
const ROUNDING_STEP_MS = 5 * MINUTE_MS;

/** A drive starts on city streets and continues on faster roads. */
const SPEED_BANDS = [
  { fromKm: 0, toKm: 10, speedKmPerHour: 25 },
  { fromKm: 10, toKm: 50, speedKmPerHour: 60 },
  { fromKm: 50, toKm: Infinity, speedKmPerHour: 100 },
];

export function estimateDriveMs(from: Coordinates, to: Coordinates): number {
  const roadKm = (getDistanceM(from, to) / 1000) * DETOUR_FACTOR;
  const hours = sumBy(
    SPEED_BANDS,
    ({ fromKm, toKm, speedKmPerHour }) => (clamp(roadKm, fromKm, toKm) - fromKm) / speedKmPerHour,
  );
  return Math.round((hours * HOUR_MS) / ROUNDING_STEP_MS) * ROUNDING_STEP_MS;
}
