import { POSITION_INTERVAL_MS } from '@business-travel/domain/safety';
import { MINUTE_MS } from '@business-travel/domain/time';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { BackgroundLocation } from '../ports/background-location';
import { toPosition } from './geolocation';

const TASK_NAME = 'duty-of-care-location';

/** The handler counts from the server's response, so it would skip every second update without the margin. */
const UPDATE_INTERVAL_MS = POSITION_INTERVAL_MS + MINUTE_MS;

/** iOS defers updates only in the background, so the position handler enforces the interval too. */
const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  // Android's default of 100 m reports nothing while the traveller stays in one building.
  distanceInterval: 0,
  ...Platform.select({
    android: { timeInterval: UPDATE_INTERVAL_MS },
    ios: { deferredUpdatesInterval: UPDATE_INTERVAL_MS },
  }),
  pausesUpdatesAutomatically: false,
};

export function createBackgroundLocation(): BackgroundLocation {
  return {
    setPositionHandler(handlePosition) {
      defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
        const location = error ? undefined : data.locations.at(-1);
        if (location) await handlePosition(toPosition(location.coords));
      });
    },
    hasPermission: async () => (await Location.getBackgroundPermissionsAsync()).granted,
    async requestPermission() {
      const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
      await (canAskAgain ? Location.requestBackgroundPermissionsAsync() : Linking.openSettings());
    },
    async startUpdates() {
      if (!(await isTaskRegisteredAsync(TASK_NAME)))
        await Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS);
    },
    async stopUpdates() {
      if (await isTaskRegisteredAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
