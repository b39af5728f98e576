import type { GuideLanguage } from '@business-travel/domain/guides';
import { Mutex } from 'es-toolkit';
import * as v from 'valibot';
import type { GuideSource } from '../ports/guide-source';
import { createProviderClient, ProviderError } from './provider-client';

interface WikivoyageOptions {
  /** The directory of `api.php`, with `{language}` in place of the edition. */
  urlTemplate: string;
  operatorContact: string;
  requestIntervalMs?: number;
}

/** Wikimedia allows 200 requests a minute. */
const DEFAULT_REQUEST_INTERVAL_MS = 350;
const COMMON_PARAMETERS = { format: 'json', formatversion: 2, maxlag: 5, redirects: 1 };
/** ky waits for `Retry-After`. A wait beyond the client's timeout fails the request without a retry. */
const RETRY_OPTIONS = { limit: 1, statusCodes: [429, 503] };
const MISSING_PAGE_CODES = ['missingtitle', 'invalidtitle'];

const TitleListSchema = v.array(v.object({ title: v.string() }));
const PageInfoSchema = v.object({
  title: v.string(),
  /** Absent for a missing page and for an invalid title. */
  pageid: v.optional(v.number()),
  /** The value of `disambiguation` is an empty string. */
  pageprops: v.optional(v.object({ disambiguation: v.optional(v.string()) })),
  langlinks: v.optional(TitleListSchema, []),
});
const PagesResponseSchema = v.object({ query: v.object({ pages: v.optional(v.array(PageInfoSchema), []) }) });
const NearbyResponseSchema = v.object({ query: v.object({ geosearch: TitleListSchema }) });
const ParseResponseSchema = v.union([
  v.object({ parse: v.object({ title: v.string(), wikitext: v.string() }) }),
  v.object({ error: v.object({ code: v.string() }) }),
]);

export function createWikivoyageSource({
  urlTemplate,
  operatorContact,
  requestIntervalMs = DEFAULT_REQUEST_INTERVAL_MS,
}: WikivoyageOptions): GuideSource {
  const mutex = new Mutex();

  async function callApi<TBody>(
    language: GuideLanguage,
    schema: v.GenericSchema<unknown, TBody>,
    parameters: Record<string, string | number>,
  ): Promise<TBody> {
    const baseUrl = urlTemplate.replace('{language}', language);
    const client = createProviderClient({ name: 'Wikivoyage', baseUrl, operatorContact });
    await mutex.acquire();
    try {
      return await client.fetchJson('api.php', schema, {
        searchParams: { ...COMMON_PARAMETERS, ...parameters },
        retry: RETRY_OPTIONS,
      });
    } finally {
      setTimeout(() => mutex.release(), requestIntervalMs);
    }
  }

  async function fetchPageInfo(
    title: string,
    parameters: Record<string, string>,
  ): Promise<v.InferOutput<typeof PageInfoSchema> | undefined> {
    const { query } = await callApi('en', PagesResponseSchema, {
      action: 'query',
      titles: title,
      ...parameters,
    });
    return query.pages.find(({ pageid }) => pageid !== undefined);
  }

  return {
    async resolveTitle(title) {
      const page = await fetchPageInfo(title, { prop: 'info|pageprops', ppprop: 'disambiguation' });
      return page && page.pageprops?.disambiguation === undefined ? page.title : null;
    },
    async listNearbyTitles({ lat, lng }) {
      const { query } = await callApi('en', NearbyResponseSchema, {
        action: 'query',
        list: 'geosearch',
        gscoord: `${lat}|${lng}`,
        gsradius: 10_000,
        gslimit: 10,
        gsnamespace: 0,
      });
      return query.geosearch.map(({ title }) => title);
    },
    async findTranslatedTitle(englishTitle, language) {
      const page = await fetchPageInfo(englishTitle, { prop: 'langlinks', lllang: language });
      return page?.langlinks[0]?.title ?? null;
    },
    async fetchPage(title, language) {
      const body = await callApi(language, ParseResponseSchema, {
        action: 'parse',
        page: title,
        prop: 'wikitext',
      });
      if ('parse' in body) return body.parse;
      if (MISSING_PAGE_CODES.includes(body.error.code)) return null;
      throw new ProviderError(`Wikivoyage returned error.code (${body.error.code})`);
    },
  };
}
