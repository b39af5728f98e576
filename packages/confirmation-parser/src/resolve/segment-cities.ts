import { getDistanceM, type City } from '@business-travel/domain/places';
import { memoize } from 'es-toolkit';
import { getDatePart, type ParsedSegment } from '../parsed-segment';
import { lookUpAirport } from '../places/airports';
import { isLargeCity, MAX_OVERLAND_DISTANCE_M } from '../places/cities';
import { findCitiesInText, findCityInHotelName, findStationCities } from './cities';

type SegmentCities = Pick<ParsedSegment, 'startCity' | 'endCity'>;

/** Of two cities that are too far apart, a small one is the namesake of an unlisted town. */
function selectLargeCity(startCities: City[], endCities: City[]): SegmentCities {
  const [startCity, endCity] = [startCities, endCities].map((cities) => cities.find(isLargeCity));
  return startCity && endCity ? {} : { startCity, endCity };
}

/** Of several namesakes, takes the most likely pair that a train or car can connect. */
function selectConnectedCities(startCities: City[], endCities: City[]): SegmentCities {
  const pairs = startCities.flatMap((startCity) => endCities.map((endCity) => ({ startCity, endCity })));
  if (pairs.length === 0) return { startCity: startCities[0], endCity: endCities[0] };
  const domesticPairs = pairs.filter(
    ({ startCity, endCity }) => startCity.countryCode === endCity.countryCode,
  );
  return (
    [...pairs.slice(0, 1), ...domesticPairs].find(
      ({ startCity, endCity }) => getDistanceM(startCity, endCity) <= MAX_OVERLAND_DISTANCE_M,
    ) ??
    domesticPairs[0] ??
    selectLargeCity(startCities, endCities)
  );
}

export function findSegmentCities(
  { type, name = '', address = '', depStation = '', arrStation = '' }: ParsedSegment,
  findCities = findStationCities,
): SegmentCities {
  switch (type) {
    case 'flight':
      return {};
    case 'hotel':
      return { startCity: findCitiesInText(address)[0] ?? findCityInHotelName(name) };
    case 'car': {
      const startCities = [...findCitiesInText(address), ...findCities(depStation)];
      const { startCity = startCities[0], endCity } = selectConnectedCities(
        startCities,
        findCities(arrStation),
      );
      return { startCity, endCity };
    }
    case 'rail':
      return selectConnectedCities(findCities(depStation), findCities(arrStation));
  }
}

/** The city where the last flight or train of the day arrives on which a stay or rental starts. */
function findArrivalCity({ type, startLocal }: ParsedSegment, segments: ParsedSegment[]): City | undefined {
  if (type === 'flight' || type === 'rail' || !startLocal) return undefined;
  const arrival = segments.findLast(
    (segment) =>
      (segment.type === 'flight' || segment.type === 'rail') &&
      getDatePart(segment.endLocal) === getDatePart(startLocal),
  );
  return lookUpAirport(arrival?.arrAirport)?.city ?? arrival?.endCity;
}

/** The city where the traveller arrives overrules its namesake, and a distant city in the name of a hotel. */
function selectStartCity(
  { startCity, address, type }: ParsedSegment,
  arrivalCity: City | undefined,
): City | undefined {
  if (!startCity || !arrivalCity) return startCity ?? arrivalCity;
  if ((address || type !== 'hotel') && startCity.name !== arrivalCity.name) return startCity;
  return getDistanceM(startCity, arrivalCity) > MAX_OVERLAND_DISTANCE_M ? arrivalCity : startCity;
}

/** Adds the cities, and with them the time zones, of hotels, rental desks and stations. */
export function resolveCities(segments: ParsedSegment[]): ParsedSegment[] {
  // Most stations occur twice, as the end of one leg and the start of another.
  const findCities = memoize(findStationCities);
  const locatedSegments = segments.map((segment) =>
    segment.startCity ? segment : { ...segment, ...findSegmentCities(segment, findCities) },
  );
  return locatedSegments.map((segment) => {
    const startCity = selectStartCity(segment, findArrivalCity(segment, locatedSegments));
    return startCity === segment.startCity ? segment : { ...segment, startCity };
  });
}
