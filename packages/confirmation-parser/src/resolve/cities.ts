import type { City } from '@business-travel/domain/places';
import { searchCities } from '@business-travel/reference-data/cities';
import { compact, flatMap, isEqual } from 'es-toolkit';
import { findAirportsNamed, getAirportNameIndex, isMajorAirport, lookUpAirport } from '../places/airports';
import { findCitiesNamed, getStationIndex, isLargeCity } from '../places/cities';
import { findRegion, type Region } from '../places/regions';
import { findPlaceNames } from '../tag/place-names';
import { tagNameWords } from '../tag/word-classes';
import { findPhrases, findPhrasesInText, type Phrase } from '../text/phrases';
import { createSourceText, type SourceText } from '../text/source-text';
import { getWordKey, splitWords, type Word } from '../text/words';

const SCORES = {
  statedCountry: 4,
  statedState: 4,
  wholeAddressPart: 3,
  europeanPostalCode: 2,
  largeCity: 1,
  exactSpelling: 0.5,
  partOfName: -4,
  streetName: -3,
  genericWord: -3.5,
};
const MAX_TEXT_LENGTH = 300;
const STREET_WORD_BEFORE =
  /\b(?:rue|avenue|av|boulevard|via|viale|corso|calle|avenida|paseo|rua|ul|place|plaza|piazza)\.? (?:(?:\S+ )?(?:d[aeiou]l? |d'))?$/;
const STREET_WORD_AFTER =
  /^[ -](?:street|st(?![ .-]+[a-z])|road|rd|avenue|ave|boulevard|blvd|drive|lane|square|way|str|straße|strasse|platz)\b/;
const POSTAL_CODE_BEFORE = /\b\d{5},? $/;
const HOUSE_NUMBER_AFTER = /^ \d{1,4}, /;
/** Towns whose names are usual in the names of hotels and stations anywhere. */
const GENERIC_WORD =
  /^(?:central|centro|union|marina|victoria|plaza|university|airport|imperial|metro|bay|lakeside|riverside|hampton|fairfield|fairmont|la quinta|pullman|van|alamo|enterprise|toyota)$/;
/** A "Hotel Bristol" can be anywhere. */
const ONE_WORD_HOTEL_NAME = /^(?:the|(?:grand )?h[oô]tel) \S+$/i;
const AIRPORT_CODE = /(?<=^|[(,] ?)[a-z]{3}(?=$| ?[),])|\b[a-z]{3}(?= airport)/g;

/** The airport list knows other spellings of some cities. */
function findCitiesByAirport(name: string): City[] {
  return findAirportsNamed(name)
    .filter(({ iataCode }) => isMajorAirport(iataCode))
    .map(({ city }) => city);
}

function isInState(city: City, stateCode: string | undefined): boolean {
  if (!stateCode || city.countryCode !== 'US') return false;
  return searchCities(city.name, 0).some(
    (entry) => entry.stateCode === stateCode && isEqual(entry.city, city),
  );
}

function scoreCity(
  city: City,
  name: Phrase<City>,
  text: string,
  { countryCodes, usStateCode }: Region,
): number {
  const [before, after] = [text.slice(0, name.start), text.slice(name.end)];
  const regionCode = /^[\s,\d-]+([a-z]{2})(?=$|,| \d| [a-z]{2,3}$)/.exec(after)?.[1]?.toUpperCase();
  const isInStatedCountry = countryCodes.includes(city.countryCode) || regionCode === city.countryCode;
  // The last name can be both a city and a country: Grenada is "Granada" in Spanish.
  if (countryCodes.length > 0 && !isInStatedCountry && /\p{L}/u.test(after)) return -Infinity;
  const isWholePart =
    /(?:^|[,\d(-]|\d [a-z]{2})\s?$/.test(before) && /^\s?(?:$|[,\d()/-]|[a-z]{1,2} ?\d)/.test(after);
  const isStreetName =
    STREET_WORD_BEFORE.test(before) ||
    STREET_WORD_AFTER.test(after) ||
    (before === '' && HOUSE_NUMBER_AFTER.test(after));
  const spelling = text.slice(name.start, name.end);
  const isLarge = isLargeCity(city);
  // An address in the Americas continues with its state.
  const hasEuropeanForm =
    POSTAL_CODE_BEFORE.test(before) && after === '' && city.timeZone.startsWith('Europe/');
  return (
    (isInStatedCountry ? SCORES.statedCountry : 0) +
    (isInState(city, usStateCode ?? regionCode) ? SCORES.statedState : 0) +
    (hasEuropeanForm ? SCORES.europeanPostalCode : 0) +
    (isLarge ? SCORES.largeCity : 0) +
    (city.name.toLowerCase() === spelling && getWordKey(spelling) !== spelling ? SCORES.exactSpelling : 0) +
    (!isLarge && /\p{L}{3}-$/u.test(before) ? SCORES.partOfName : 0) +
    (isWholePart ? SCORES.wholeAddressPart : 0) +
    (isStreetName ? SCORES.streetName : 0) +
    (GENERIC_WORD.test(spelling) ? SCORES.genericWord : 0)
  );
}

function rankCities(names: Phrase<City>[], text: string, region: Region): City[] {
  return flatMap(names, (name) =>
    name.values.map((city) => ({ city, score: scoreCity(city, name, text, region) })),
  )
    .filter(({ score }) => score >= (region.countryCodes.length > 0 ? SCORES.statedCountry : 0))
    .sort((first, second) => second.score - first.score)
    .map(({ city }) => city);
}

function findAirportCities(source: SourceText, words: Word[]): City[] {
  const statedCodes = (source.text.match(AIRPORT_CODE) ?? [])
    .map((code) => code.toUpperCase())
    .filter(isMajorAirport);
  const namedCodes = findPhrases(source, words, getAirportNameIndex()).map(({ values }) => values[0]);
  return compact([...statedCodes, ...namedCodes].map((code) => lookUpAirport(code)?.city));
}

/** The cities that an address or the name of a station, hotel or rental desk can refer to, most likely first. */
export function findCitiesInText(text: string): City[] {
  if (text === '') return [];
  const source = createSourceText(text.slice(0, MAX_TEXT_LENGTH));
  const words = tagNameWords(splitWords(source));
  const region = findRegion(source, words);
  const cities = rankCities(findPlaceNames(source, words, findCitiesNamed), source.text, region);
  return [
    ...(cities.length > 0
      ? cities
      : rankCities(findPlaceNames(source, words, findCitiesByAirport), source.text, region)),
    ...findAirportCities(source, words),
  ];
}

/** Many hotels share a word of their name with a small town anywhere in the world, so only a large city counts. */
export function findCityInHotelName(name: string): City | undefined {
  return ONE_WORD_HOTEL_NAME.test(name) ? undefined : findCitiesInText(name).find(isLargeCity);
}

function getMainLanguage(countryCode: string): string {
  return new Intl.Locale(`und-${countryCode}`).maximize().language;
}

/** The town that ends `name`, if the countries with one of `languages` have it in exactly one time zone. */
export function findTownInHotelName(name: string, languages: string[]): City | undefined {
  if (ONE_WORD_HOTEL_NAME.test(name)) return undefined;
  // "Inn" would be read as an airport code.
  const lastWord = name.slice(name.lastIndexOf(' ') + 1).replace(/^[a-z]{3}$/i, '');
  const towns = findCitiesInText(lastWord).filter(({ countryCode }) =>
    languages.includes(getMainLanguage(countryCode)),
  );
  return towns.every(({ timeZone }) => timeZone === towns[0]?.timeZone) ? towns[0] : undefined;
}

export function findStationCities(name: string): City[] {
  return findPhrasesInText(name, getStationIndex())[0]?.values ?? findCitiesInText(name);
}
