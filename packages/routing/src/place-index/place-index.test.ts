import { buildExtract, createOsmBuilders } from '@business-travel/dev-server/src/builders/osm';
import { getDistanceM } from '@business-travel/domain/places';
import { describe, expect, it } from 'vitest';
import { buildPlaceIndex, decodePlaceIndex, geocodeLocation, rankPlaces, searchPlaceIndex } from '.';

const { getCoordinates, buildPoint, buildWay } = createOsmBuilders({ lat: 50, lng: 8 });

function buildHouse(offset, street, houseNumber) {
  return buildPoint(offset, { 'addr:street': street, 'addr:housenumber': houseNumber });
}

const index = decodePlaceIndex(
  buildPlaceIndex(
    buildExtract({
      ways: [buildWay('0,0 200,0', { highway: 'residential', name: 'Kaiserstraße' })],
      points: [
        buildHouse('40,10', 'Kaiserstraße', '8'),
        buildHouse('60,10', 'Kaiserstraße', '8 a'),
        buildHouse('500,0', 'Avenida 18 de Julio', '18'),
        buildHouse('900,0', 'Avenida 18 de Julio', '1360'),
        buildHouse('0,900', 'Pennsylvania Avenue Northwest', '1600'),
        buildHouse('0,3000', 'High Street', '1'),
        buildHouse('0,-3000', 'High Street', '1'),
        buildPoint('10,50', { tourism: 'hotel', name: 'Hôtel Mainufer' }),
        buildPoint('3000,0', { amenity: 'cafe', name: 'Mainufer' }),
        buildPoint('0,2000', { tourism: 'hotel', name: 'Ibis' }),
        buildPoint('0,-500', { tourism: 'hotel', name: 'Ibis' }),
        buildPoint('20,20', { railway: 'station', name: '東京', 'name:en': 'Tokyo' }),
      ],
    }),
  ),
);

function searchPlaces(query) {
  return rankPlaces(searchPlaceIndex(index, query), query, getCoordinates('0,0'));
}

describe('searchPlaceIndex', () => {
  it.each([
    ['HOTEL main', 'Hôtel Mainufer'],
    ['kaiserstr.', 'Kaiserstraße'],
    ['kaiser 8', 'Kaiserstraße 8'],
    ['18 de julio １３６０', 'Avenida 18 de Julio 1360'],
    ['Kaiserstrasse 8, 60311 Frankfurt', 'Kaiserstraße 8'],
    ['tokyo', '東京'],
  ])('ranks first for "%s": %s', (query, expectedName) => {
    expect(searchPlaces(query)[0].name).toBe(expectedName);
  });

  it('ranks the nearer of two equal matches first', () => {
    expect(searchPlaces('ibis').map(({ lat }) => lat < 50)).toEqual([true, false]);
  });

  it('finds nothing for punctuation', () => {
    expect(searchPlaces(' | ')).toEqual([]);
  });
});

describe('geocodeLocation', () => {
  it.each([
    ['Kaiserstr. 8, 60311 Frankfurt', 'Kaiserstraße 8'],
    ['Kaiserstraße 8 A', 'Kaiserstraße 8A'],
    ['Av. 18 de Julio 1360, Montevideo', 'Avenida 18 de Julio 1360'],
    ['1600 Pennsylvania Ave NW, Washington, DC', 'Pennsylvania Avenue Northwest 1600'],
  ])('resolves the address "%s"', (address, expectedName) => {
    expect(geocodeLocation(index, { name: null, address }).name).toBe(expectedName);
  });

  it('gives the position of the house, not of its street', () => {
    const place = geocodeLocation(index, { name: null, address: 'Kaiserstraße 8' });

    expect(getDistanceM(place, getCoordinates('40,10'))).toBeLessThan(2);
  });

  it('resolves a hotel by its name in another word order', () => {
    expect(geocodeLocation(index, { name: 'The Mainufer Hotel', address: null, kind: 'hotel' }).name).toBe(
      'Hôtel Mainufer',
    );
  });

  it.each([
    ['a chain with two hotels', { name: 'Ibis', address: null }],
    ['an address that exists twice', { name: null, address: '1 High Street' }],
    ['an unknown house number', { name: null, address: 'Kaiserstraße 99, floor 8' }],
  ])('returns null for %s', (_description, query) => {
    expect(geocodeLocation(index, query)).toBeNull();
  });
});
