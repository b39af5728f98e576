import type { GuideSection } from '@business-travel/domain/guides';
import type { Coordinates } from '@business-travel/domain/places';

type PlaceRow = [name: string, text: string, lat?: number, lng?: number];

/** The text and the coordinates are model-written. Each section is in order of prominence. */
export interface GuideContent extends Record<GuideSection, PlaceRow[]> {
  city: string;
  center: Coordinates;
}
