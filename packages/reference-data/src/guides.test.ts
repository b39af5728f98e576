import { isLocated } from '@business-travel/domain/guides';
import { getDistanceM } from '@business-travel/domain/places';
import { describe, expect, it } from 'vitest';
import { findCitiesByName } from './cities';
import { listBundledGuides } from './guides';

it('bundles 10 guides', () => {
  expect(listBundledGuides()).toHaveLength(10);
});

describe.each(listBundledGuides())('the guide to $city', ({ city, places }) => {
  it('has at least 15 distinct places', () => {
    expect(new Set(places.map(({ id }) => id)).size).toBeGreaterThanOrEqual(15);
  });

  it('has a place in each section', () => {
    expect(new Set(places.map(({ section }) => section))).toEqual(
      new Set(['see', 'eat', 'sleep', 'get_around']),
    );
  });

  it('has no place further than 15 km from the bundled city', () => {
    const [center] = findCitiesByName(city);

    expect(places.filter(isLocated).filter((place) => getDistanceM(center, place) > 15_000)).toEqual([]);
  });

  it('states no price or opening time', () => {
    expect(places.filter(({ text }) => /[$€£¥]|\d:\d\d|\d ?[ap]m/.test(text))).toEqual([]);
  });
});
