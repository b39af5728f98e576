import type { BackgroundLocation } from '../ports/background-location';

export function createBackgroundLocation(): BackgroundLocation {
  return {};
}
