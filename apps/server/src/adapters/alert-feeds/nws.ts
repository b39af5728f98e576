import { listAreaRings, type AlertSeverity } from '@business-travel/domain/alerts';
import type { Coordinates } from '@business-travel/domain/places';
import { compact, uniqBy } from 'es-toolkit';
import * as v from 'valibot';
import type { AlertFeed, FeedAlert } from '../../ports/alert-feed';
import { TimestampSchema } from '../field-schemas';
import { ProviderError, type ProviderClient } from '../provider-client';
import { fetchEach } from './fetch-each';
import { OuterRingsSchema } from './outer-rings';

const COVERED_COUNTRY_CODES = ['US', 'PR', 'VI', 'GU', 'AS', 'MP'];
/** `Minor` and `Unknown` are omitted. */
const SEVERITIES: Record<string, AlertSeverity> = {
  Extreme: 'critical',
  Severe: 'warning',
  Moderate: 'info',
};
const QUERY_POINT_RADIUS_M = 5000;

const WarningSchema = v.object({
  geometry: v.nullable(OuterRingsSchema),
  properties: v.object({
    id: v.string(),
    status: v.string(),
    messageType: v.string(),
    severity: v.string(),
    event: v.string(),
    areaDesc: v.string(),
    senderName: v.string(),
    description: v.nullish(v.string()),
    instruction: v.nullish(v.string()),
    references: v.array(v.object({ identifier: v.string() })),
    sent: TimestampSchema,
    onset: v.nullish(TimestampSchema),
    expires: TimestampSchema,
    ends: v.nullish(TimestampSchema),
  }),
});
type Warning = v.InferOutput<typeof WarningSchema>;
const WarningListSchema = v.object({ features: v.array(WarningSchema) });

/** The text is wrapped for teleprinters. Paragraph breaks and list items stay. */
function unwrapLines(text: string): string {
  return text.replace(/(?<!\n)\n(?![\n*-])/g, ' ');
}

/** Most warnings have no geometry, so the area also covers each point whose query returned the warning. */
function toAlerts({ geometry, properties }: Warning, points: Coordinates[]): FeedAlert[] {
  const severity = SEVERITIES[properties.severity];
  if (!severity || properties.status !== 'Actual' || properties.messageType === 'Cancel') return [];
  const pointRings = points.flatMap((center) =>
    listAreaRings({ type: 'circle', center, radiusM: QUERY_POINT_RADIUS_M }),
  );
  return [
    {
      key: properties.id,
      replacedKeys: properties.references.map(({ identifier }) => identifier),
      kind: 'weather',
      severity,
      title: properties.event,
      body: unwrapLines(compact([properties.description, properties.instruction]).join('\n\n')),
      area: { type: 'polygons', rings: [...(geometry ?? []), ...pointRings] },
      areaName: properties.areaDesc,
      sourceName: properties.senderName,
      sourceUrl: 'https://www.weather.gov',
      issuedAt: properties.sent,
      startsAt: properties.onset ?? properties.sent,
      expiresAt: properties.ends ?? properties.expires,
      needsSafetyReply: false,
      shouldNotify: severity !== 'info',
    },
  ];
}

function isPointRejection(error: unknown): boolean {
  return error instanceof ProviderError && error.status === 400;
}

export function createNwsFeed(client: ProviderClient): AlertFeed {
  return {
    async fetchAlerts({ destinations }) {
      const points = destinations.filter(({ countryCode }) => COVERED_COUNTRY_CODES.includes(countryCode));
      const { items, errors } = await fetchEach(points, async (point) => {
        const { features } = await client.fetchJson('alerts/active', WarningListSchema, {
          searchParams: { point: `${point.lat.toFixed(4)},${point.lng.toFixed(4)}` },
        });
        return features.map((warning) => ({ id: warning.properties.id, warning, point }));
      });
      const alerts = uniqBy(items, ({ id }) => id).flatMap(({ id, warning }) =>
        toAlerts(
          warning,
          items.filter((item) => item.id === id).map(({ point }) => point),
        ),
      );
      // Status 400 means that a point is outside the service's area, unless every request got it.
      const hasSuccess = errors.length < points.length;
      return { alerts, errors: hasSuccess ? errors.filter((error) => !isPointRejection(error)) : errors };
    },
  };
}
