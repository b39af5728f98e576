import { LOCALES } from '@business-travel/domain/locales';
import type { City } from '@business-travel/domain/places';
import { findAirportsByName } from '@business-travel/reference-data/airports';
import { findCitiesByName, searchCities } from '@business-travel/reference-data/cities';
import { getCountryName, listCountryCodes } from '@business-travel/reference-data/countries';
import { isEqual, once, orderBy } from 'es-toolkit';
import stationCities from '../../data/station-cities.json' with { type: 'json' };
import { getAirportNameIndex, isMajorAirport, lookUpAirport } from '../tag/airport-lookup';
import { findPlaceNames } from '../tag/place-names';
import { createSourceText } from '../tag/spans';
import { createPhraseIndex, findPhrasesInText, splitWords, type Phrase } from '../tag/words';

const SCORES = { statedCountry: 4, statedState: 4, wholeAddressPart: 3, streetName: -3 };
const IATA_CODE_LENGTH = 3;
const MAX_TEXT_LENGTH = 300;
const STREET_WORD_BEFORE =
  /\b(?:rue|avenue|av|boulevard|via|viale|corso|calle|avenida|paseo|rua|ul|place|plaza|piazza)\.? (?:d[aeiou]l? |d')?$/i;
const STREET_WORD_AFTER =
  /^[ -](?:street|st|road|rd|avenue|ave|boulevard|blvd|drive|lane|square|way|str|straße|strasse|platz)\b/i;

const getStationIndex = once(() => createPhraseIndex(Object.entries(stationCities)));
const getCountryIndex = once(() =>
  createPhraseIndex([
    ...listCountryCodes().map(
      (code) => [code, LOCALES.map((locale) => getCountryName(code, locale)).join('|')] as const,
    ),
    ['US', 'USA|Georgia'],
    ['GB', 'UK|England|Scotland|Wales'],
    ['AE', 'UAE'],
  ]),
);

/** The airport list knows other spellings of some cities. */
function findCities(name: string): City[] {
  const cities = findCitiesByName(name);
  if (cities.length > 0 || name.length <= IATA_CODE_LENGTH) return cities;
  return findAirportsByName(name)
    .filter(({ iataCode }) => isMajorAirport(iataCode))
    .map(({ city }) => city);
}

function isInState(city: City, stateCode: string | undefined): boolean {
  if (!stateCode || city.countryCode !== 'US') return false;
  return searchCities(city.name, 0).some(
    (entry) => entry.stateCode === stateCode && isEqual(entry.city, city),
  );
}

function scoreCity(city: City, name: Phrase<City>, text: string, countryCodes: string[]): number {
  const [before, after] = [text.slice(0, name.start), text.slice(name.end)];
  const regionCode = /^[\s,\d-]+([A-Z]{2})\b/.exec(after)?.[1];
  const isWholePart =
    /(?:^|[,\d(-]|\d [A-Z]{2})\s?$/.test(before) && /^\s?(?:$|[,\d)/-]|[A-Z]{1,2}[\d ])/.test(after);
  return (
    ([...countryCodes, regionCode].includes(city.countryCode) ? SCORES.statedCountry : 0) +
    (isInState(city, regionCode) ? SCORES.statedState : 0) +
    (isWholePart ? SCORES.wholeAddressPart : 0) +
    (STREET_WORD_BEFORE.test(before) || STREET_WORD_AFTER.test(after) ? SCORES.streetName : 0)
  );
}

function findAirportCities(text: string): City[] {
  const namedCodes = findPhrasesInText(text, getAirportNameIndex()).flatMap(({ values }) => values);
  const statedCodes = (text.match(/(?<=^|[(,] ?)[A-Z]{3}(?=$|[),])|\b[A-Z]{3}(?= Airport)/g) ?? []).filter(
    isMajorAirport,
  );
  return [...statedCodes, ...namedCodes].flatMap((code) => lookUpAirport(code)?.city ?? []);
}

/** Only the last part of an address names its country: "Avenida Brasil" can be anywhere. */
export function findCountryCodes(address: string): string[] {
  const lastPart = address.split(/,| - /).at(-1)?.replace(/[\d.]/g, '').trim() ?? '';
  const [country] = findPhrasesInText(lastPart, getCountryIndex());
  return country?.start === 0 && country.end === lastPart.length ? country.values : [];
}

/** The cities that an address or the name of a station, hotel or rental desk can refer to, most likely first. */
export function findCitiesInText(fullText: string): City[] {
  const source = createSourceText(fullText.slice(0, MAX_TEXT_LENGTH));
  const words = splitWords(source);
  const countryCodes = findCountryCodes(source.text);
  const candidates = findPlaceNames(source, words, findCities)
    .flatMap((name) =>
      name.values.map((city) => ({ city, score: scoreCity(city, name, source.casedText, countryCodes) })),
    )
    .filter(({ score }) => score >= (countryCodes.length > 0 ? SCORES.statedCountry : 0));
  return [
    ...orderBy(candidates, ['score'], ['desc']).map(({ city }) => city),
    ...findAirportCities(source.casedText),
  ];
}

/** Also knows the terminals that are named without their city, or after another one, such as "Gare de Lyon". */
export function findStationCities(name: string): City[] {
  const [cityName] = findPhrasesInText(name, getStationIndex()).flatMap(({ values }) => values);
  return cityName ? findCitiesByName(cityName).slice(0, 1) : findCitiesInText(name);
}
