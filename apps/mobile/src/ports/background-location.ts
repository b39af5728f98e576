import type { Coordinates } from '@business-travel/domain/places';

export interface BackgroundLocation {
  /** Call it while the bundle loads: the system can start the app only to deliver a position. */
  setPositionHandler(handlePosition: (position: Coordinates) => Promise<void>): void;
  /** The "always" permission, which is separate from the `location` permission and requires it. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, or opens the system settings if it cannot be shown again. */
  requestPermission(): Promise<void>;
  /** Like `stopUpdates`, it does nothing if the updates are in that state already. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}
