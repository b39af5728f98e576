import type { ServerFeature } from '../../feature';
import { refreshAllWeatherJob, refreshTripWeatherJob, weatherListeners } from './jobs';

export { refreshTripWeather } from './trip-weather';

export const weatherFeature: ServerFeature = {
  jobs: [refreshTripWeatherJob, refreshAllWeatherJob],
  pushListeners: weatherListeners,
};
