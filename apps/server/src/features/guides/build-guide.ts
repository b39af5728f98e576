import {
  countLocatedSights,
  GuideLanguageSchema,
  type Guide,
  type GuideLanguage,
} from '@business-travel/domain/guides';
import { CoordinatesSchema, getDistanceM, type Coordinates } from '@business-travel/domain/places';
import { matchesSearchQuery } from '@business-travel/domain/text';
import { MINUTE_MS } from '@business-travel/domain/time';
import { compact, uniq } from 'es-toolkit';
import * as v from 'valibot';
import { defineWorkerTask } from '../../jobs';
import type { GuideSource, WikiPage } from '../../ports/guide-source';
import type { GuidePages } from './wikitext/parse-guide';

export const GuideRequestSchema = v.object({
  name: v.string(),
  ...CoordinatesSchema.entries,
  language: GuideLanguageSchema,
});
export type GuideRequest = v.InferOutput<typeof GuideRequestSchema>;

const MAX_PAGE_DISTANCE_M = 40_000;
const MAX_DISTRICT_COUNT = 40;
/** Another edition is used if it has this many located sights, or half as many as the English one. */
const SUFFICIENT_SIGHT_COUNT = 30;
const GEO_TEMPLATE_PATTERN = /\{\{\s*geo\s*\|\s*(-?[\d.]+)\s*\|\s*(-?[\d.]+)/i;
const LINK_TARGET_PATTERN = /(?<=\[\[)[^[\]|#]+/g;

const parseGuide = defineWorkerTask<GuidePages, Guide>({
  moduleUrl: new URL('wikitext/parse-guide.ts', import.meta.url),
  timeoutMs: MINUTE_MS,
  maxHeapMb: 512,
});

function isPageNearby({ wikitext }: WikiPage, center: Coordinates): boolean {
  const match = GEO_TEMPLATE_PATTERN.exec(wikitext);
  return (
    match !== null &&
    getDistanceM(center, { lat: Number(match[1]), lng: Number(match[2]) }) <= MAX_PAGE_DISTANCE_M
  );
}

/** Falls back to a search by coordinates when `request.name` is missing, ambiguous or a city elsewhere. */
async function findEnglishPage(source: GuideSource, request: GuideRequest): Promise<WikiPage | null> {
  const title = await source.resolveTitle(request.name);
  const page = title === null ? null : await source.fetchPage(title, 'en');
  if (page && isPageNearby(page, request)) return page;

  const cityTitles = (await source.listNearbyTitles(request)).map((nearbyTitle) =>
    nearbyTitle.replace(/\/.*/, ''),
  );
  const cityTitle =
    cityTitles.find((candidate) => matchesSearchQuery(candidate, request.name)) ?? cityTitles[0];
  return cityTitle === undefined ? null : source.fetchPage(cityTitle, 'en');
}

function listDistrictTitles({ title, wikitext }: WikiPage): string[] {
  const targets = (wikitext.match(LINK_TARGET_PATTERN) ?? []).map((target) =>
    target.replaceAll('_', ' ').trim(),
  );
  return uniq(targets.filter((target) => target.startsWith(`${title}/`))).slice(0, MAX_DISTRICT_COUNT);
}

async function buildEditionGuide(
  source: GuideSource,
  cityPage: WikiPage,
  language: GuideLanguage,
): Promise<Guide> {
  const districtPages: (WikiPage | null)[] = [];
  for (const title of listDistrictTitles(cityPage))
    districtPages.push(await source.fetchPage(title, language));
  return parseGuide({ language, cityPage, districtPages: compact(districtPages) });
}

async function buildTranslatedGuide(
  source: GuideSource,
  englishTitle: string,
  language: GuideLanguage,
): Promise<Guide | null> {
  const title = language === 'en' ? null : await source.findTranslatedTitle(englishTitle, language);
  const page = title === null ? null : await source.fetchPage(title, language);
  return page && buildEditionGuide(source, page, language);
}

/** Null when Wikivoyage has no page with places for the city. */
export async function buildGuide(source: GuideSource, request: GuideRequest): Promise<Guide | null> {
  const englishPage = await findEnglishPage(source, request);
  if (!englishPage) return null;
  const englishGuide = await buildEditionGuide(source, englishPage, 'en');
  const translatedGuide = await buildTranslatedGuide(source, englishPage.title, request.language);
  const minSightCount = Math.min(SUFFICIENT_SIGHT_COUNT, Math.max(1, countLocatedSights(englishGuide) / 2));
  if (translatedGuide && countLocatedSights(translatedGuide) >= minSightCount) return translatedGuide;
  return englishGuide.places.length > 0 ? englishGuide : null;
}
