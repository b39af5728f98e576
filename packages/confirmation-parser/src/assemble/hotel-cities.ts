import type { City } from '@business-travel/domain/places';
import { memoize } from 'es-toolkit';
import { findCitiesNamed, isLargeCity } from '../places/cities';
import { findCityInHotelName, findTownInHotelName } from '../resolve/cities';
import { findPlaceNames } from '../tag/place-names';
import type { TaggedText } from '../tag/tag-text';
import { hasDetectedLanguage } from '../tag/vocabulary';
import { getTextBefore } from '../text/source-text';
import { listSpansIn, listSpansNear, type Span } from '../text/spans';
import { followsPersonLabel } from './hotel-names';

const HOTEL_PREFIX = /h[oô]tel $/;
const MAX_CITY_DISTANCE = 900;

/** The large city that `section` names near `span`, if there is only one. */
function findOnlyCity(tagged: TaggedText, span: Span, section: Span): City | undefined {
  const words = listSpansIn(listSpansNear(tagged.words, span, MAX_CITY_DISTANCE), section);
  const cities = findPlaceNames(tagged, words, memoize(findCitiesNamed))
    .filter(
      (name) => !HOTEL_PREFIX.test(getTextBefore(tagged, name, 6)) && !followsPersonLabel(tagged, name.start),
    )
    .flatMap(({ values }) => values.slice(0, 1))
    .filter(isLargeCity);
  return cities.every(({ name }) => name === cities[0]?.name) ? cities[0] : undefined;
}

/** The city of a hotel that has no address, and that `span` states. */
export function findHotelCity(tagged: TaggedText, name: string, span: Span, section: Span): City | undefined {
  // Every text counts as English too.
  const isEnglish = !hasDetectedLanguage(tagged.languages);
  const languages = [...tagged.languages].filter((language) => isEnglish || language !== 'en');
  return (
    findCityInHotelName(name) ?? findTownInHotelName(name, languages) ?? findOnlyCity(tagged, span, section)
  );
}
