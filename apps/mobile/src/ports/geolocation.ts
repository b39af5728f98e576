import type { Coordinates } from '@business-travel/domain/places';

export interface Position extends Coordinates {
  accuracyM: number | null;
}

/** Check the `location` permission first. */
export interface Geolocation {
  /** Null when location services are off, or no fix arrives within a few seconds. */
  getCurrentPosition(): Promise<Position | null>;
  /** Reports positions while the app is in the foreground. Returns a function that stops. */
  watchPosition(listener: (position: Position) => void): () => void;
}
