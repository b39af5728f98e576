import path from 'node:path';
import type { AlertSeverity } from '@business-travel/domain/alerts';
import { getCountryName } from '@business-travel/reference-data/countries';
import { XMLParser } from 'fast-xml-parser';
import * as v from 'valibot';
import type { AlertFeed, FeedAlert } from '../../ports/alert-feed';
import { TimestampSchema } from '../field-schemas';
import { ProviderError, type ProviderClient } from '../provider-client';
import { findCountryCodes } from './country-names';

const DISCLAIMER = 'The CDC does not endorse this app.';

const NoticeSchema = v.object({
  title: v.string(),
  description: v.string(),
  link: v.pipe(v.string(), v.regex(/^https?:\/\//)),
  pubDate: TimestampSchema,
});
const FeedSchema = v.object({
  rss: v.object({ channel: v.object({ item: v.optional(v.array(NoticeSchema), []) }) }),
});

const parser = new XMLParser({
  htmlEntities: true,
  parseTagValue: false,
  isArray: (name) => name === 'item',
});

/** A notice for some provinces is matched to their whole country, so it is never critical. */
function getSeverity(title: string): AlertSeverity {
  const level = Number(/^Level (\d)/.exec(title)?.[1] ?? 1);
  if (level <= 2) return 'info';
  return level === 3 || /\b(Province|Region|State)s? of\b/.test(title) ? 'warning' : 'critical';
}

function toAlerts({ title, description, link, pubDate }: v.InferOutput<typeof NoticeSchema>): FeedAlert[] {
  // The feed appends the country list once for each revision of a notice.
  const [summary = '', ...countryLists] = description.split(/Country List\s*:/);
  const countryCodes = findCountryCodes(countryLists.at(-1) ?? title.replace(/^.*? in /, ''));
  if (countryCodes.length === 0) return [];
  const severity = getSeverity(title);
  return [
    {
      // Unlike the rest of the link, its last segment survives a change of level.
      key: path.posix.basename(link),
      replacedKeys: [],
      kind: 'health',
      severity,
      title,
      body: `${summary.replace(/<[^<>]*>/g, '').trim()}\n\n${DISCLAIMER}`,
      area: { type: 'countries', countryCodes },
      areaName: countryCodes.map((code) => getCountryName(code, 'en')).join(', '),
      sourceName: 'CDC',
      sourceUrl: link,
      issuedAt: pubDate,
      startsAt: pubDate,
      expiresAt: null,
      needsSafetyReply: false,
      shouldNotify: severity !== 'info',
    },
  ];
}

export function createCdcFeed(client: ProviderClient): AlertFeed {
  return {
    async fetchAlerts() {
      const { text } = await client.fetchText('travel/rss/notices.xml');
      const result = v.safeParse(FeedSchema, parser.parse(text));
      if (!result.success)
        throw new ProviderError(`CDC returned an unexpected body at ${v.getDotPath(result.issues[0])}`);
      return { alerts: result.output.rss.channel.item.flatMap(toAlerts), errors: [] };
    },
  };
}
