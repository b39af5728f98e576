import type { AppFeature } from '../../services';
import { DayWeather, WeatherBadge } from './weather-badges';

export { findCityWeather } from './queries';
export { WeatherScreen } from './weather-screen';

export const weatherFeature: AppFeature = {
  slots: { tripBadge: WeatherBadge, timelineDayAccessory: DayWeather },
};
