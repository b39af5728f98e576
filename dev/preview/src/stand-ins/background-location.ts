import type { BackgroundLocation } from '@business-travel/mobile/src/ports/background-location';

export function createBackgroundLocation(): BackgroundLocation {
  return {};
}
