import { minBy } from 'es-toolkit';
import { getDistanceM, type City, type Coordinates } from '../places';

const CITY_RADIUS_M = 8000;
const MAX_DISTANCE_M = 60_000;

/**
 * The most populous city within `CITY_RADIUS_M`, so that a district does not hide its city, or else the nearest
 * within `MAX_DISTANCE_M`. `cities` must be sorted by descending population.
 */
export function findNearbyCity(cities: City[], position: Coordinates): City | null {
  const getCityDistanceM = (city: City): number => getDistanceM(city, position);
  const candidates = cities.filter((city) => getCityDistanceM(city) <= MAX_DISTANCE_M);
  const enclosingCity = candidates.find((city) => getCityDistanceM(city) <= CITY_RADIUS_M);
  return enclosingCity ?? minBy(candidates, getCityDistanceM) ?? null;
}
