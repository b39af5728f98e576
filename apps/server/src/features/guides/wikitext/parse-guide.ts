import {
  createPlaceId,
  GUIDE_SECTIONS,
  isLocated,
  type Guide,
  type GuideLanguage,
  type GuidePlace,
  type GuideSection,
} from '@business-travel/domain/guides';
import { CoordinatesSchema, MAX_ADDRESS_LENGTH, MAX_PLACE_NAME_LENGTH } from '@business-travel/domain/places';
import { trimToNull } from '@business-travel/domain/text';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import * as v from 'valibot';
import type { WikiPage } from '../../../ports/guide-source';
import { EDITIONS, type Edition } from './editions';
import { convertToPlainText, parseSections, type PageSection, type Template } from './parse-sections';

export interface GuidePages {
  language: GuideLanguage;
  cityPage: WikiPage;
  districtPages: WikiPage[];
}

const MAX_PLACE_COUNT = 2000;
const MAX_TEXT_LENGTH = 2000;
const DETAILED_TEXT_LENGTH = 500;
/** These take their section from `type` or from the heading. */
const GENERIC_TEMPLATE_NAMES = ['listing', 'listado', 'vcard', 'marker'];

function findSection({ sectionTerms }: Edition, term: unknown): GuideSection | undefined {
  return GUIDE_SECTIONS.find((section) => sectionTerms[section].some((candidate) => candidate === term));
}

function createPlace(section: GuideSection, fullName: string, text: string): GuidePlace {
  const name = truncate(fullName, { length: MAX_PLACE_NAME_LENGTH, omission: '…' });
  return {
    id: createPlaceId(section, name),
    name,
    section,
    lat: null,
    lng: null,
    address: null,
    text: truncate(text, { length: MAX_TEXT_LENGTH, separator: ' ', omission: '…' }),
  };
}

function parseListing(
  edition: Edition,
  template: Template,
  { topHeading, text }: PageSection,
): GuidePlace | null {
  function readParameter(field: keyof Edition['parameters']): string {
    const value = template[edition.parameters[field]];
    return typeof value === 'string' ? value : '';
  }

  const section = GENERIC_TEMPLATE_NAMES.some((name) => name === template.template)
    ? (findSection(edition, template.type) ?? findSection(edition, topHeading))
    : findSection(edition, template.template);
  const name = section && convertToPlainText(readParameter('name'));
  if (!section || !name) return null;

  // A marker has no description of its own. It is part of a paragraph.
  const description =
    template.template === 'marker'
      ? text.split('\n').find((line) => line.includes(name))
      : convertToPlainText(readParameter('text'));
  const coordinates = { lat: parseFloat(readParameter('lat')), lng: parseFloat(readParameter('lng')) };
  return {
    ...createPlace(section, name, description ?? ''),
    ...(v.is(CoordinatesSchema, coordinates) && coordinates),
    address: trimToNull(
      truncate(convertToPlainText(readParameter('address')), { length: MAX_ADDRESS_LENGTH }),
    ),
  };
}

/** Wikivoyage has no ranking, so this adds up the signs of a well-known place. */
function scoreProminence(place: GuidePlace, template: Template, allWikitext: string): number {
  const signs = [isLocated(place), template.wikidata ?? template.wikipedia, template.image];
  const names = typeof template.wikipedia === 'string' ? [place.name, template.wikipedia] : [place.name];
  const mentionCount = Math.max(1, ...compact(names).map((name) => allWikitext.split(name).length - 1));
  return (
    compact(signs).length + Math.log(mentionCount) + Math.min(place.text.length / DETAILED_TEXT_LENGTH, 2)
  );
}

/** The transport advice is prose, so each subsection becomes an entry without coordinates. */
function listTransportAdvice(edition: Edition, sections: PageSection[]): GuidePlace[] {
  return sections
    .filter(
      ({ heading, topHeading, text }) =>
        findSection(edition, topHeading) === 'get_around' && heading !== '' && text !== '',
    )
    .map(({ heading, text }) => createPlace('get_around', heading, text));
}

export default function parseGuide({ language, cityPage, districtPages }: GuidePages): Guide {
  const edition = EDITIONS[language];
  const citySections = parseSections(cityPage.wikitext);
  const allWikitext = [cityPage, ...districtPages].map(({ wikitext }) => wikitext).join('\n');
  const listings = [
    ...citySections,
    ...districtPages.flatMap(({ wikitext }) => parseSections(wikitext)),
  ].flatMap((section) =>
    section.templates.flatMap((template) => {
      const place = parseListing(edition, template, section);
      return place ? { place, score: scoreProminence(place, template, allWikitext) } : [];
    }),
  );
  const places = [
    ...listTransportAdvice(edition, citySections),
    ...sortBy(listings, [({ score }) => -score]).map(({ place }) => place),
  ];
  return {
    city: cityPage.title,
    language,
    places: uniqBy(places, ({ id }) => id).slice(0, MAX_PLACE_COUNT),
    sourceUrl: `https://${language}.wikivoyage.org/wiki/${encodeURIComponent(cityPage.title.replaceAll(' ', '_'))}`,
  };
}
