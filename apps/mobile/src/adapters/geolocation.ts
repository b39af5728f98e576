import { MINUTE_MS, SECOND_MS } from '@business-travel/domain/time';
import { withTimeout } from 'es-toolkit';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  watchPositionAsync,
  type LocationObjectCoords,
} from 'expo-location';
import type { Geolocation, Position } from '../ports/geolocation';

const FIX_TIMEOUT_MS = 8 * SECOND_MS;
const MIN_MOVEMENT_M = 3;
/** Location sharing requests a fix after each sync, so Android's "turn on location" dialog would open every minute. */
const FIX_OPTIONS = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };

export function toPosition({ latitude, longitude, accuracy }: LocationObjectCoords): Position {
  return { lat: latitude, lng: longitude, accuracyM: accuracy };
}

async function fetchPosition(): Promise<Position> {
  const recentLocation = await getLastKnownPositionAsync({ maxAge: MINUTE_MS });
  return toPosition((recentLocation ?? (await getCurrentPositionAsync(FIX_OPTIONS))).coords);
}

export const geolocation: Geolocation = {
  getCurrentPosition: () => withTimeout(fetchPosition, FIX_TIMEOUT_MS).catch(() => null),
  watchPosition(listener) {
    const options = { accuracy: Accuracy.High, distanceInterval: MIN_MOVEMENT_M };
    const subscription = watchPositionAsync(options, ({ coords }) => listener(toPosition(coords))).catch(
      () => null,
    );
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
