import type { GuideLanguage } from '@business-travel/domain/guides';
import type { Coordinates } from '@business-travel/domain/places';

export interface WikiPage {
  title: string;
  wikitext: string;
}

export interface GuideSource {
  /** The English title after redirects. Null for a missing page or a disambiguation page. */
  resolveTitle(title: string): Promise<string | null>;
  /** The English titles within 10 km of `center`, nearest first. */
  listNearbyTitles(center: Coordinates): Promise<string[]>;
  findTranslatedTitle(englishTitle: string, language: GuideLanguage): Promise<string | null>;
  /** Follows redirects. Null for a missing page. */
  fetchPage(title: string, language: GuideLanguage): Promise<WikiPage | null>;
}
