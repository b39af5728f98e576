import type { AlertSeverity } from '@business-travel/domain/alerts';
import { DAY_MS, type Instant } from '@business-travel/domain/time';
import { compact } from 'es-toolkit';
import * as v from 'valibot';
import type { AlertFeed, FeedAlert } from '../../ports/alert-feed';
import { TimestampSchema } from '../field-schemas';
import type { ProviderClient } from '../provider-client';
import { findCountryCodes } from './country-names';
import { fetchEach } from './fetch-each';

const ADVICE_PATH = 'api/content/foreign-travel-advice';
/** Advice without a warning is listed for this long after a change. */
const RECENT_CHANGE_MS = 14 * DAY_MS;

/** Most severe first. A warning for parts of a country is `info`, because the feed does not say which parts. */
const WARNINGS: { status: string; severity: AlertSeverity; text: string }[] = [
  { status: 'avoid_all_travel_to_whole_country', severity: 'critical', text: 'all travel to' },
  {
    status: 'avoid_all_but_essential_travel_to_whole_country',
    severity: 'warning',
    text: 'all but essential travel to',
  },
  { status: 'avoid_all_travel_to_parts', severity: 'info', text: 'all travel to parts of' },
  {
    status: 'avoid_all_but_essential_travel_to_parts',
    severity: 'info',
    text: 'all but essential travel to parts of',
  },
];

const CountrySchema = v.object({ name: v.string(), slug: v.pipe(v.string(), v.slug()) });
const IndexSchema = v.object({
  links: v.object({ children: v.array(v.object({ details: v.object({ country: CountrySchema }) })) }),
});
const AdviceSchema = v.object({
  title: v.string(),
  public_updated_at: TimestampSchema,
  details: v.object({
    country: CountrySchema,
    alert_status: v.array(v.string()),
    change_description: v.nullish(v.string()),
  }),
});

function toAlerts(advice: v.InferOutput<typeof AdviceSchema>, now: Instant): FeedAlert[] {
  const { country, alert_status: statuses, change_description: change } = advice.details;
  const warning = WARNINGS.find(({ status }) => statuses.includes(status));
  if (!warning && now - advice.public_updated_at > RECENT_CHANGE_MS) return [];
  const severity = warning?.severity ?? 'info';
  return [
    {
      key: country.slug,
      replacedKeys: [],
      kind: 'security',
      severity,
      title: advice.title,
      body: compact([warning && `The FCDO advises against ${warning.text} ${country.name}.`, change]).join(
        '\n\n',
      ),
      area: { type: 'countries', countryCodes: findCountryCodes(country.name) },
      areaName: country.name,
      sourceName: 'UK FCDO (Open Government Licence v3.0)',
      sourceUrl: `https://www.gov.uk/foreign-travel-advice/${country.slug}`,
      issuedAt: advice.public_updated_at,
      startsAt: advice.public_updated_at,
      expiresAt: null,
      needsSafetyReply: false,
      shouldNotify: severity !== 'info',
    },
  ];
}

export function createFcdoFeed(client: ProviderClient): AlertFeed {
  return {
    async fetchAlerts({ now, destinations }) {
      const visitedCodes = new Set(destinations.map(({ countryCode }) => countryCode));
      const { links } = await client.fetchJson(ADVICE_PATH, IndexSchema);
      const countries = links.children
        .map(({ details }) => details.country)
        .filter(({ name }) => findCountryCodes(name).some((code) => visitedCodes.has(code)));
      const { items, errors } = await fetchEach(countries, async ({ slug }) =>
        toAlerts(await client.fetchJson(`${ADVICE_PATH}/${slug}`, AdviceSchema), now),
      );
      return { alerts: items, errors };
    },
  };
}
