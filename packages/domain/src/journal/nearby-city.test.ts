import { describe, expect, it } from 'vitest';
import { findNearbyCity } from './nearby-city';

const CITIES = [
  { name: 'Capital', lat: 0, lng: 0 },
  { name: 'Suburb', lat: 0.05, lng: 0 },
];

describe('findNearbyCity', () => {
  it('prefers the larger city inside its radius', () => {
    expect(findNearbyCity(CITIES, { lat: 0.04, lng: 0 }).name).toBe('Capital');
  });

  it('returns the nearest city outside every radius', () => {
    expect(findNearbyCity(CITIES, { lat: 0.3, lng: 0 }).name).toBe('Suburb');
  });

  it('returns null far from every city', () => {
    expect(findNearbyCity(CITIES, { lat: 2, lng: 0 })).toBeNull();
  });
});
