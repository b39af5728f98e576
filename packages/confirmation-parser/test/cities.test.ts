import { describe, expect, it } from 'vitest';
import { findCitiesInText } from '../src/resolve/cities';

describe('findCitiesInText', () => {
  it.each([
    ['the name of a US state', '157 High Street, Portland, Maine 04101', 'America/New_York'],
    ['a state that is also a country', '300 Broad Street, Athens, Georgia 30601', 'America/New_York'],
    ['a British postcode', 'Market Place, Boston PE21 6EH', 'Europe/London'],
    ['a Canadian postal code', '300 King Street, London, ON N6B 1S2', 'America/Toronto'],
    ['an Australian state', '787 Hunter Street, Newcastle NSW 2302', 'Australia/Sydney'],
    ['a Portuguese postal code', 'Rua Garrett 5, 8600-678 Lagos', 'Europe/Lisbon'],
    ['a postal code before the last word', 'Calle Mayor 63, 14003 Córdoba', 'Europe/Madrid'],
  ])('chooses among namesakes by %s', (_description, address, expected) => {
    expect(findCitiesInText(address)[0]?.timeZone).toBe(expected);
  });

  it('does not read the code of an Italian province as a US state', () => {
    expect(findCitiesInText('Via Dante 4, Milano, MI 20121')[0]?.timeZone).toBe('Europe/Rome');
  });

  it.each(['12 Sheridan Street, Ely, MN 55731', 'Ely, MN, US'])(
    'does not take a namesake abroad for the unlisted US town in %j',
    (address) => {
      expect(findCitiesInText(address)).toEqual([]);
    },
  );

  it('does not take a large city abroad for a district in the stated country', () => {
    expect(findCitiesInText('5 Derb Jdid, Médina, 45122 Aït Benhaddou, Maroc')).toEqual([]);
  });

  it('finds a city that has the name of a country', () => {
    expect(findCitiesInText('Calle Elvira 3, 18010 Granada')[0]?.timeZone).toBe('Europe/Madrid');
  });

  it('finds Hong Kong in an address that ends with China', () => {
    expect(findCitiesInText('20 Tak Fung Street, Hong Kong, China')[0]?.timeZone).toBe('Asia/Hong_Kong');
  });

  it('finds no city in the last part of a hyphenated name', () => {
    expect(findCitiesInText('3 rue Pasteur, 95600 Villiers-Saint-Martin')).toEqual([]);
  });
});
