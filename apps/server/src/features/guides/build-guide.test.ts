import { startLoopbackServer } from '@business-travel/test/loopback-server';
import { describe, expect, it } from 'vitest';
import { createWikivoyageSource } from '../../adapters/wikivoyage-source';
import { buildGuide } from './build-guide';

const REQUEST = { name: 'Newtown', lat: 10, lng: 20, language: 'en' };
const GEO = '{{geo|10|20}}';
const FORT = '{{see|name=Fort|lat=10|long=20}}';

async function startSource(handleRequest) {
  const { url } = await startLoopbackServer(handleRequest);
  return createWikivoyageSource({
    urlTemplate: `${url}/{language}`,
    operatorContact: 'ops@example.com',
    requestIntervalMs: 0,
  });
}

/** `pages` maps "language:title" to wikitext. */
function startWiki(pages, nearbyTitles = []) {
  return startSource((request) => {
    const { pathname, searchParams } = new URL(request.url);
    const title = searchParams.get('page') ?? searchParams.get('titles');
    const wikitext = pages[`${pathname.split('/')[1]}:${title}`];
    if (searchParams.has('gscoord'))
      return Response.json({
        query: { geosearch: nearbyTitles.map((nearbyTitle) => ({ title: nearbyTitle })) },
      });
    if (searchParams.has('page'))
      return Response.json(wikitext ? { parse: { title, wikitext } } : { error: { code: 'missingtitle' } });
    const pageprops = wikitext === '{{disambiguation}}' ? { disambiguation: '' } : {};
    const page = wikitext
      ? { pageid: 1, title, pageprops, langlinks: [{ lang: 'de', title: 'Neustadt' }] }
      : { title, missing: true };
    return Response.json({ query: { pages: [page] } });
  });
}

describe('buildGuide', () => {
  it('includes the district pages that exist', async () => {
    const source = await startWiki({
      'en:Newtown': `${GEO} [[Newtown/Old_Port#See|Port]] [[Newtown/Unwritten]]`,
      'en:Newtown/Old Port': FORT,
    });

    expect((await buildGuide(source, REQUEST)).places).toMatchObject([{ name: 'Fort' }]);
  });

  it.each([
    ['a missing page', {}],
    ['a disambiguation page', { 'en:Newtown': '{{disambiguation}}' }],
    ['a city of the same name elsewhere', { 'en:Newtown': `{{geo|50|60}} ${FORT}` }],
  ])('returns null for %s', async (_description, pages) => {
    expect(await buildGuide(await startWiki(pages), REQUEST)).toBeNull();
  });

  it('resolves an ambiguous name by coordinates', async () => {
    const source = await startWiki({ 'en:Newtown': '{{disambiguation}}', 'en:Newtown (North)': FORT }, [
      'Suburb',
      'Newtown (North)/Centre',
    ]);

    expect((await buildGuide(source, REQUEST)).sourceUrl).toBe(
      'https://en.wikivoyage.org/wiki/Newtown_(North)',
    );
  });

  it.each([
    ['de', '{{vCard|type=museum|name=Burg|lat=10|long=20}}'],
    ['en', 'Neustadt ist eine Stadt.'],
  ])('selects the %s edition when the German page is %s', async (expectedLanguage, germanWikitext) => {
    const source = await startWiki({ 'en:Newtown': GEO + FORT, 'de:Neustadt': germanWikitext });

    expect((await buildGuide(source, { ...REQUEST, language: 'de' })).language).toBe(expectedLanguage);
  });
});

describe('createWikivoyageSource', () => {
  it('rejects for a maxlag error', async () => {
    const source = await startSource(() => Response.json({ error: { code: 'maxlag' } }));

    await expect(source.fetchPage('Newtown', 'en')).rejects.toThrow('error.code (maxlag)');
  });

  it('retries after status 429', async () => {
    const responses = [
      new Response('', { status: 429, headers: { 'Retry-After': '0' } }),
      Response.json({ parse: { title: 'Newtown', wikitext: GEO } }),
    ];
    const source = await startSource(() => responses.shift());

    expect(await source.fetchPage('Newtown', 'en')).toEqual({ title: 'Newtown', wikitext: GEO });
  });
});
