import type { Coordinates } from '@business-travel/domain/places';
import type { BackgroundLocation } from '@business-travel/mobile/src/ports/background-location';

export interface InMemoryBackgroundLocation extends BackgroundLocation {
  isUpdating: boolean;
  /** Delivers a position as the system would. */
  emitPosition: (position: Coordinates) => Promise<void>;
}

/** A browser tab gets no positions in the background, so this only keeps the state. */
export function createBackgroundLocation(): InMemoryBackgroundLocation {
  const backgroundLocation: InMemoryBackgroundLocation = {
    isUpdating: false,
    emitPosition: () => Promise.resolve(),
    setPositionHandler(handlePosition) {
      backgroundLocation.emitPosition = handlePosition;
    },
    hasPermission: () => Promise.resolve(true),
    requestPermission: () => Promise.resolve(),
    startUpdates() {
      backgroundLocation.isUpdating = true;
      return Promise.resolve();
    },
    stopUpdates() {
      backgroundLocation.isUpdating = false;
      return Promise.resolve();
    },
  };
  return backgroundLocation;
}
