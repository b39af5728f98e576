import { toLngLat } from '@business-travel/domain/base-map';
import type { Coordinates } from '@business-travel/domain/places';
import { measureOffsetM, projectOntoLine } from '../geometry';
import type { Route } from './find-route';
import type { RouteStep } from './route-steps';

export interface RouteProgress {
  /** The distance from the traveller to the route. */
  deviationM: number;
  remainingDistanceM: number;
  remainingDurationS: number;
  /** The steps ahead, with `offsetM` measured from the traveller. */
  remainingSteps: RouteStep[];
}

/** A step stays current until the traveller is this far past it. */
const STEP_PASSED_M = 10;

export function getRouteProgress(
  { line, distanceM, durationS, steps }: Route,
  position: Coordinates,
): RouteProgress {
  const projection = projectOntoLine(toLngLat(position), line);
  const travelledM = Math.min(measureOffsetM(line, projection), distanceM);
  return {
    deviationM: projection.distanceM,
    remainingDistanceM: distanceM - travelledM,
    remainingDurationS: distanceM > 0 ? durationS * (1 - travelledM / distanceM) : 0,
    remainingSteps: steps
      .filter(({ offsetM }) => offsetM > travelledM - STEP_PASSED_M)
      .map((step) => ({ ...step, offsetM: Math.max(step.offsetM - travelledM, 0) })),
  };
}
