import { listTripCities, type DurationCategory, type GuidePlace } from '@business-travel/domain/guides';
import { isSameMetropolitanArea, type City } from '@business-travel/domain/places';
import type { Instant } from '@business-travel/domain/time';
import { deriveStops, getCurrentCity, type TripPlan } from '@business-travel/domain/trips';
import { router } from 'expo-router';
import { getCityKey } from './guide-files';

export interface TripCity {
  plan: TripPlan;
  city: City;
}

/** The city with `cityKey`, or else the one that the traveller is in or going to. */
export function resolveCity(plan: TripPlan, cityKey: string | undefined, now: Instant): City {
  const cities = listTripCities(plan);
  const currentCity = getCurrentCity(plan.trip, deriveStops(plan.trip, plan.segments), now);
  return (
    cities.find((city) => getCityKey(city) === cityKey) ??
    cities.find((city) => isSameMetropolitanArea(city, currentCity)) ??
    currentCity
  );
}

function openCityRoute(
  pathname: string,
  { plan, city }: TripCity,
  params: Record<string, string> = {},
): void {
  router.push({ pathname, params: { tripId: plan.trip.id, cityKey: getCityKey(city), ...params } });
}

export function openPlace(tripCity: TripCity, place: GuidePlace): void {
  openCityRoute('/guide-place', tripCity, { placeId: place.id });
}

export function openItinerary(tripCity: TripCity, durationCategory: DurationCategory): void {
  openCityRoute('/itinerary', tripCity, { durationCategory });
}

export function openArView(tripCity: TripCity): void {
  openCityRoute('/ar', tripCity);
}
