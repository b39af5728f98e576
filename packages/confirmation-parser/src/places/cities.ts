import { getDistanceM, isSameMetropolitanArea, type City } from '@business-travel/domain/places';
import { findCitiesByName } from '@business-travel/reference-data/cities';
import { flatMap, once, partition } from 'es-toolkit';
import stationCities from '../../data/station-cities.json' with { type: 'json' };
import { createPhraseIndex } from '../text/phrases';
import { findAirportsNamed, isMajorAirport } from './airports';
import { resolveCityAlias } from './city-aliases';
import { cacheKnownNames } from './name-cache';

export const MAX_OVERLAND_DISTANCE_M = 1_500_000;
const MAX_DISTRICT_DISTANCE_M = 25_000;
const SAINT = /^st\b[. -]+/;

/** Maps the stations that are named without their city, or after another one ("Gare de Lyon"), to their city. */
export const getStationIndex = once(() =>
  createPhraseIndex(
    Object.entries(stationCities).flatMap(([cityName, stations]) =>
      findCitiesByName(cityName)
        .slice(0, 1)
        .map((city) => [city, stations] as const),
    ),
  ),
);

function listSpellings(name: string): string[] {
  return SAINT.test(name) ? ['st ', 'saint ', 'sankt '].map((saint) => name.replace(SAINT, saint)) : [name];
}

/** `name` must be in lower case. Of several namesakes, the one with the largest airport comes first. */
export const findCitiesNamed = cacheKnownNames((name): City[] => {
  const cities = flatMap(listSpellings(resolveCityAlias(name)), findCitiesByName);
  if (cities.length < 2) return cities;
  const airport = findAirportsNamed(name).find(({ iataCode }) => isMajorAirport(iataCode));
  if (!airport) return cities;
  const [servedCities, others] = partition(cities, (city) => isSameMetropolitanArea(city, airport.city));
  // "Newcastle" is short for the city of that airport.
  const isShortName = servedCities.length === 0 && airport.city.name.toLowerCase().startsWith(name);
  return [...(isShortName ? [airport.city] : servedCities), ...others];
});

/** True for a city with a major airport. */
export function isLargeCity(city: City): boolean {
  return findAirportsNamed(city.name.toLowerCase()).some(
    (airport) => isMajorAirport(airport.iataCode) && isSameMetropolitanArea(city, airport.city),
  );
}

/** Each list has the cities of one name. "Berlin Spandau" is a district, and "London Waterloo" has an unrelated town. */
export function classifyCityPair(
  firstCities: City[],
  secondCities: City[],
): 'district' | 'route' | 'unrelated' {
  const distances = firstCities.flatMap((first) =>
    secondCities
      .filter((second) => second.countryCode === first.countryCode || isLargeCity(second))
      .map((second) => getDistanceM(first, second)),
  );
  const minDistanceM = Math.min(...distances);
  if (minDistanceM <= MAX_DISTRICT_DISTANCE_M) return 'district';
  return minDistanceM <= MAX_OVERLAND_DISTANCE_M ? 'route' : 'unrelated';
}
