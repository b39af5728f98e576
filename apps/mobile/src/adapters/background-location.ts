import { POSITION_INTERVAL_MS } from '@business-travel/domain/safety';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { Linking } from 'react-native';
import type { BackgroundLocation } from '../ports/background-location';
import { toPosition } from './geolocation';

const TASK_NAME = 'duty-of-care-location';

/** iOS ignores `timeInterval`, so the position handler enforces the interval too. */
const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  timeInterval: POSITION_INTERVAL_MS,
  deferredUpdatesInterval: POSITION_INTERVAL_MS,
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
