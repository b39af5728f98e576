import { createPlaceId, GUIDE_SECTIONS, type Guide } from '@business-travel/domain/guides';
import { getDistanceM, type Coordinates } from '@business-travel/domain/places';
import { once } from 'es-toolkit';
import { FRANKFURT } from './guide-content/frankfurt';
import type { GuideContent } from './guide-content/guide-content';
import { HELSINKI } from './guide-content/helsinki';
import { LISBON } from './guide-content/lisbon';
import { LONDON } from './guide-content/london';
import { MADRID } from './guide-content/madrid';
import { MONTEVIDEO } from './guide-content/montevideo';
import { NEW_YORK } from './guide-content/new-york';
import { PARIS } from './guide-content/paris';
import { SINGAPORE } from './guide-content/singapore';
import { TOKYO } from './guide-content/tokyo';

/** Includes the suburbs and airport towns that bookings name instead of the city. */
const GUIDE_RADIUS_M = 25_000;

function createGuide(content: GuideContent): Guide {
  const places = GUIDE_SECTIONS.flatMap((section) =>
    content[section].map(([name, text, lat = null, lng = null]) => ({
      id: createPlaceId(section, name),
      name,
      section,
      lat,
      lng,
      address: null,
      text,
    })),
  );
  return { city: content.city, language: 'en', places, sourceUrl: null };
}

const listEntries = once(() =>
  [FRANKFURT, HELSINKI, LISBON, LONDON, MADRID, MONTEVIDEO, NEW_YORK, PARIS, SINGAPORE, TOKYO].map(
    (content) => ({ center: content.center, guide: createGuide(content) }),
  ),
);

export function listBundledGuides(): Guide[] {
  return listEntries().map(({ guide }) => guide);
}

export function findBundledGuide(city: Coordinates): Guide | null {
  return listEntries().find(({ center }) => getDistanceM(center, city) <= GUIDE_RADIUS_M)?.guide ?? null;
}
