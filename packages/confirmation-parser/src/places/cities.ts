import { isSameMetropolitanArea, type City } from '@business-travel/domain/places';
import { findCitiesByName } from '@business-travel/reference-data/cities';
import { once, partition } from 'es-toolkit';
import stationCities from '../../data/station-cities.json' with { type: 'json' };
import { createPhraseIndex } from '../text/phrases';
import { findAirportsNamed, isMajorAirport } from './airports';
import { resolveCityAlias } from './city-aliases';
import { cacheKnownNames } from './name-cache';

/** Maps the stations that are named without their city, or after another one ("Gare de Lyon"), to their city. */
export const getStationIndex = once(() => createPhraseIndex(Object.entries(stationCities)));

/** `name` must be in lower case. Of several namesakes, the one with the largest airport comes first. */
export const findCitiesNamed = cacheKnownNames((name): City[] => {
  const cities = findCitiesByName(resolveCityAlias(name));
  if (cities.length < 2) return cities;
  const airport = findAirportsNamed(name).find(({ iataCode }) => isMajorAirport(iataCode));
  return partition(
    cities,
    (city) => airport !== undefined && isSameMetropolitanArea(city, airport.city),
  ).flat();
});

/** True for a city with a major airport. */
export function isLargeCity(city: City): boolean {
  return findAirportsNamed(city.name.toLowerCase()).some(
    (airport) => isMajorAirport(airport.iataCode) && isSameMetropolitanArea(city, airport.city),
  );
}
