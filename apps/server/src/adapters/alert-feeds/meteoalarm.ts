import type { AlertSeverity, Ring } from '@business-travel/domain/alerts';
import type { Instant } from '@business-travel/domain/time';
import { compact } from 'es-toolkit';
import * as v from 'valibot';
import type { AlertFeed, FeedAlert } from '../../ports/alert-feed';
import { TimestampSchema } from '../field-schemas';
import type { ProviderClient } from '../provider-client';
import { fetchEach } from './fetch-each';
import slugsByCountryCode from './meteoalarm-slugs.json' with { type: 'json' };

/** By awareness level. Level 1, green, means that there is no warning. */
const SEVERITIES: Record<number, AlertSeverity> = { 2: 'info', 3: 'warning', 4: 'critical' };

/** MeteoAlarm's terms require this text, word for word. */
const DISCLAIMER =
  'Time delays between this website and the www.meteoalarm.org website are possible. For the most up-to-date awareness information as published by the participating National Meteorological and Hydrological Services, please refer to www.meteoalarm.org.';

const InfoSchema = v.object({
  language: v.optional(v.string(), 'en'),
  event: v.string(),
  headline: v.nullish(v.string()),
  description: v.nullish(v.string()),
  instruction: v.nullish(v.string()),
  senderName: v.nullish(v.string()),
  onset: v.nullish(TimestampSchema),
  expires: v.nullish(TimestampSchema),
  parameter: v.optional(v.array(v.object({ valueName: v.string(), value: v.string() })), []),
  area: v.optional(
    v.array(v.object({ areaDesc: v.string(), polygon: v.optional(v.array(v.string()), []) })),
    [],
  ),
});
const MessageSchema = v.object({
  identifier: v.string(),
  msgType: v.string(),
  status: v.string(),
  sent: TimestampSchema,
  /** Space-separated `sender,identifier,sent` triples. */
  references: v.nullish(v.string(), ''),
  info: v.optional(v.array(InfoSchema), []),
});
type Message = v.InferOutput<typeof MessageSchema>;
const FeedSchema = v.object({ warnings: v.array(v.object({ alert: MessageSchema })) });

function listReplacedKeys({ references }: Message): string[] {
  return references.split(/\s+/).flatMap((reference) => reference.split(',')[1] ?? []);
}

/** CAP writes each vertex as `lat,lng`. */
function parseRing(polygon: string): Ring {
  return Array.from(polygon.matchAll(/(-?[\d.]+),(-?[\d.]+)/g), ([, lat, lng]) => [Number(lng), Number(lat)]);
}

/** A warning without a shape is listed for the whole country if it is orange or red, and sends no push message. */
function toAlerts(message: Message, countryCode: string, now: Instant): FeedAlert[] {
  const info = message.info.find(({ language }) => language.startsWith('en')) ?? message.info[0];
  if (!info?.expires || info.expires <= now || message.status !== 'Actual' || message.msgType === 'Cancel')
    return [];
  const level = info.parameter.find(({ valueName }) => valueName === 'awareness_level')?.value ?? '';
  const severity = SEVERITIES[parseInt(level, 10)];
  const rings = info.area.flatMap(({ polygon }) => polygon.map(parseRing));
  const hasShape = rings.length > 0;
  if (!severity || (severity === 'info' && !hasShape)) return [];
  return [
    {
      key: message.identifier,
      replacedKeys: listReplacedKeys(message),
      kind: 'weather',
      severity,
      title: info.event,
      body: compact([info.headline, info.description, info.instruction, DISCLAIMER]).join('\n\n'),
      area: hasShape ? { type: 'polygons', rings } : { type: 'countries', countryCodes: [countryCode] },
      areaName: info.area.map(({ areaDesc }) => areaDesc).join(', '),
      sourceName: compact([info.senderName, 'MeteoAlarm']).join(', '),
      sourceUrl: 'https://www.meteoalarm.org',
      issuedAt: message.sent,
      startsAt: info.onset ?? message.sent,
      expiresAt: info.expires,
      needsSafetyReply: false,
      shouldNotify: hasShape && severity !== 'info',
    },
  ];
}

export function createMeteoAlarmFeed(client: ProviderClient): AlertFeed {
  return {
    async fetchAlerts({ now, destinations }) {
      const countries = Object.entries(slugsByCountryCode).filter(([code]) =>
        destinations.some(({ countryCode }) => countryCode === code),
      );
      const { items, errors } = await fetchEach(countries, async ([countryCode, slug]) => {
        const { warnings } = await client.fetchJson(`api/v1/warnings/feeds-${slug}`, FeedSchema);
        // The feed keeps a message after an update or a cancellation has replaced it.
        const replacedKeys = new Set(warnings.flatMap(({ alert }) => listReplacedKeys(alert)));
        return warnings
          .filter(({ alert }) => !replacedKeys.has(alert.identifier))
          .flatMap(({ alert }) => toAlerts(alert, countryCode, now));
      });
      return { alerts: items, errors };
    },
  };
}
