import { minBy, sortBy, sumBy } from 'es-toolkit';
import { getDistanceM } from '../places';
import type { LocatedPlace } from './guide';

/** The extra distance that the most prominent sight is worth, compared with the least prominent. */
const PROMINENCE_WEIGHT_M = 2500;
const CLUSTER_CENTER_COUNT = 10;
const MAX_RESTAURANT_COUNT = 5;
const MAX_RESTAURANT_DISTANCE_M = 2000;

/** Selects `count` sights that are prominent and close together. `sights` is in order of prominence. */
export function selectSightCluster(sights: LocatedPlace[], count: number): LocatedPlace[] {
  const clusters = sights.slice(0, CLUSTER_CENTER_COUNT).map((center) => {
    const candidates = sights.map((sight, index) => ({
      sight,
      cost: getDistanceM(center, sight) + (PROMINENCE_WEIGHT_M * index) / sights.length,
    }));
    return sortBy(candidates, ['cost']).slice(0, count);
  });
  const bestCluster = minBy(clusters, (cluster) => sumBy(cluster, ({ cost }) => cost)) ?? [];
  return bestCluster.map(({ sight }) => sight);
}

export function selectNearbyRestaurants(restaurants: LocatedPlace[], sights: LocatedPlace[]): LocatedPlace[] {
  const candidates = restaurants
    .map((restaurant) => ({
      restaurant,
      distanceM: Math.min(...sights.map((sight) => getDistanceM(sight, restaurant))),
    }))
    .filter(({ distanceM }) => distanceM <= MAX_RESTAURANT_DISTANCE_M);
  return sortBy(candidates, ['distanceM'])
    .slice(0, MAX_RESTAURANT_COUNT)
    .map(({ restaurant }) => restaurant);
}
