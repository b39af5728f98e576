import { describe, expect, it } from 'vitest';
import { packLocation, unpackLocation } from './packed-location';

const regions = [
  { countryCode: 'DE', timeZone: 'Europe/Berlin', stateCode: null },
  { countryCode: 'US', timeZone: 'America/Chicago', stateCode: 'TX' },
];

describe('unpackLocation', () => {
  it.each([
    { lat: -90, lng: -180 },
    { lat: 90, lng: 180 },
    { lat: 0, lng: 0 },
    { lat: 33.661, lng: -95.556 },
  ])('returns the packed location $lat, $lng', (coordinates) => {
    expect(unpackLocation(packLocation(coordinates, 1), regions)).toEqual({
      ...coordinates,
      region: regions[1],
    });
  });
});
