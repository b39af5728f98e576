import { isSameMetropolitanArea, type City } from '@business-travel/domain/places';
import { tripWeatherTable, type CityWeather } from '@business-travel/domain/weather';
import { findRecord } from '../../database';
import { defineLocalQuery } from '../../services';

export const tripWeatherQuery = defineLocalQuery(
  [tripWeatherTable],
  async (database, tripId: string): Promise<CityWeather[]> => {
    return (await findRecord(database, tripWeatherTable, tripId))?.cities ?? [];
  },
);

export function findCityWeather(cities: CityWeather[] | undefined, city: City): CityWeather | undefined {
  return cities?.find((weather) => isSameMetropolitanArea(weather.city, city));
}
