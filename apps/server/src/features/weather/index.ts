import type { ServerFeature } from '../../feature';
import { refreshAllWeatherJob, refreshTripWeatherJob, weatherListeners } from './jobs';
import { weatherRetentionJob } from './retention';

export { refreshTripWeather } from './trip-weather';

export const weatherFeature: ServerFeature = {
  jobs: [refreshTripWeatherJob, refreshAllWeatherJob, weatherRetentionJob],
  pushListeners: weatherListeners,
};
