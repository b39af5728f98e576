import * as v from 'valibot';
import type { Place } from '../maps';
import {
  LatitudeSchema,
  LongitudeSchema,
  MAX_ADDRESS_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  type Coordinates,
} from '../places';
import { createTextSchema, matchesSearchQuery, normalizeSearchText } from '../text';

export const GUIDE_SECTIONS = ['see', 'eat', 'sleep', 'get_around'] as const;
export type GuideSection = (typeof GUIDE_SECTIONS)[number];

/** The Wikivoyage editions that the backend can parse. */
export const GuideLanguageSchema = v.picklist(['en', 'de', 'fr', 'es', 'it']);
export type GuideLanguage = v.InferOutput<typeof GuideLanguageSchema>;

const GuidePlaceSchema = v.object({
  id: v.string(),
  name: createTextSchema(MAX_PLACE_NAME_LENGTH),
  section: v.picklist(GUIDE_SECTIONS),
  lat: v.nullable(LatitudeSchema),
  lng: v.nullable(LongitudeSchema),
  address: v.nullable(createTextSchema(MAX_ADDRESS_LENGTH)),
  text: v.string(),
});
export type GuidePlace = v.InferOutput<typeof GuidePlaceSchema>;
export type LocatedPlace = GuidePlace & Coordinates;

export const GuideSchema = v.object({
  city: v.string(),
  language: GuideLanguageSchema,
  /** Within a section, the most prominent place is first. */
  places: v.array(GuidePlaceSchema),
  /** The Wikivoyage page. Null for a bundled guide. */
  sourceUrl: v.nullable(v.pipe(v.string(), v.startsWith('https://'))),
});
export type Guide = v.InferOutput<typeof GuideSchema>;

export const GuideStatusSchema = v.object({
  /** `unavailable` means that no source is configured, and `failed` that its last call failed. */
  state: v.picklist(['ready', 'preparing', 'not_found', 'unavailable', 'failed']),
  guide: v.nullable(GuideSchema),
});
export type GuideStatus = v.InferOutput<typeof GuideStatusSchema>;
export type GuideState = GuideStatus['state'];

export function createPlaceId(section: GuideSection, name: string): string {
  return `${section}:${normalizeSearchText(name)}`;
}

export function isLocated(place: GuidePlace): place is LocatedPlace {
  return place.lat !== null && place.lng !== null;
}

export function listLocatedPlaces(places: GuidePlace[], section: GuideSection): LocatedPlace[] {
  return places.filter(isLocated).filter((place) => place.section === section);
}

export function countLocatedSights(guide: Guide): number {
  return listLocatedPlaces(guide.places, 'see').length;
}

/** `fetchedGuide` replaces `bundledGuide` unless it has fewer located sights. */
export function selectGuide(bundledGuide: Guide | null, fetchedGuide: Guide | null): Guide | null {
  if (!bundledGuide || !fetchedGuide) return fetchedGuide ?? bundledGuide;
  return countLocatedSights(fetchedGuide) < countLocatedSights(bundledGuide) ? bundledGuide : fetchedGuide;
}

/** Matches in `name` precede matches in `text`. */
export function searchGuidePlaces(places: GuidePlace[], query: string): GuidePlace[] {
  const matches = places.filter(({ name, text }) => matchesSearchQuery(`${name} ${text}`, query));
  return [...new Set([...matches.filter(({ name }) => matchesSearchQuery(name, query)), ...matches])];
}

/** The guide's entries for the map's place search. */
export function listSearchablePlaces(guide: Guide | null): Place[] {
  return (guide?.places ?? [])
    .filter(isLocated)
    .map(({ name, address, lat, lng }) => ({ kind: 'guide', name, address, lat, lng }));
}
