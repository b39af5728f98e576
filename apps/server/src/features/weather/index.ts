import type { ServerFeature } from '../../feature';
import { refreshAllWeatherJob, refreshTripWeatherJob, weatherListeners } from './jobs';

export { refreshTripWeather } from './jobs';

export const weatherFeature: ServerFeature = {
  jobs: [refreshTripWeatherJob, refreshAllWeatherJob],
  pushListeners: weatherListeners,
};
