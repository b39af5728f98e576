import type { City } from '@business-travel/domain/places';
import { memoize } from 'es-toolkit';
import { findCitiesNamed, isLargeCity } from '../places/cities';
import { findPlaceNames } from '../tag/place-names';
import type { TaggedText } from '../tag/tag-text';
import { getTextBefore } from '../text/source-text';
import { listSpansNear, type Span } from '../text/spans';

const HOTEL_PREFIX = /h[oô]tel $/;
const MAX_CITY_DISTANCE = 900;

/** For a mail without an address: the large city that the text around `span` names, if there is only one. */
export function findOnlyCity(tagged: TaggedText, span: Span): City | undefined {
  const words = listSpansNear(tagged.words, span, MAX_CITY_DISTANCE);
  const cities = findPlaceNames(tagged, words, memoize(findCitiesNamed))
    .filter((name) => !HOTEL_PREFIX.test(getTextBefore(tagged, name, 6)))
    .flatMap(({ values }) => values.slice(0, 1))
    .filter(isLargeCity);
  return cities.every(({ name }) => name === cities[0]?.name) ? cities[0] : undefined;
}
