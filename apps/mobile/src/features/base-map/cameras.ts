import {
  getBounds,
  getCenter,
  getSquareBounds,
  toLngLat,
  type LngLat,
} from '@business-travel/domain/base-map';
import type { Coordinates } from '@business-travel/domain/places';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { MapCamera } from '../../ports/map-view';

/** After a gesture, the camera stays where the user left it until `key` changes. */
export interface MapFocus {
  key: string;
  camera: MapCamera;
}

/** Keeps markers and their labels clear of the screen's edges. */
const MARGINS = { top: 36, bottom: 60, left: 68, right: 68 };
/** Keeps a short route from zooming in until no surroundings are left. */
const MIN_RADIUS_M = 70;

export function createCenteredCamera(center: Coordinates, zoom: number): MapCamera {
  return { center: toLngLat(center), zoom };
}

export function createFittingCamera(positions: LngLat[]): MapCamera {
  const [west, south, east, north] = getSquareBounds(getCenter(getBounds(positions)), MIN_RADIUS_M);
  return { bounds: getBounds([...positions, [west, south], [east, north]]) };
}

/** `camera` keeps its identity, and so the map stays still, until `focus` or an inset has another value. */
export function useFocusedCamera(
  focus: MapFocus,
  topInset: number,
  bottomInset: number,
): { camera: MapCamera; releaseCamera: () => void } {
  const padding = { ...MARGINS, top: topInset + MARGINS.top, bottom: bottomInset + MARGINS.bottom };
  const requested = { key: focus.key, camera: { ...focus.camera, padding }, isReleased: false };
  const [applied, setApplied] = useState(requested);
  if (applied.isReleased ? applied.key !== focus.key : !isEqual(applied, requested)) setApplied(requested);
  return { camera: applied.camera, releaseCamera: () => setApplied({ ...applied, isReleased: true }) };
}
