import type { Area } from '@business-travel/domain/alerts';
import type { IncidentKind } from '@business-travel/domain/safety';
import { DAY_MS, getUtcDate, type Instant } from '@business-travel/domain/time';
import * as v from 'valibot';
import type { AlertFeed, FeedAlert } from '../../ports/alert-feed';
import { TimestampSchema } from '../field-schemas';
import type { ProviderClient } from '../provider-client';
import { OuterRingsSchema } from './outer-rings';

interface Hazard {
  kind: IncidentKind;
  /** Matches the `Class` of the features that outline the affected area. */
  areaClass: RegExp;
  fallbackRadiusM: number;
}

/** Droughts are omitted: one can cover a continent for months. */
const HAZARDS: Record<string, Hazard> = {
  EQ: { kind: 'security', areaClass: /^Poly_(Circle|SMPInt_([5-9]|1\d))/, fallbackRadiusM: 100_000 },
  TC: { kind: 'weather', areaClass: /^Poly_(Green|Orange|Red)$/, fallbackRadiusM: 300_000 },
  FL: { kind: 'weather', areaClass: /^Poly_Affected$/, fallbackRadiusM: 100_000 },
  VO: { kind: 'security', areaClass: /^Poly_Circle$/, fallbackRadiusM: 100_000 },
  WF: { kind: 'security', areaClass: /^Poly_area$/, fallbackRadiusM: 30_000 },
};

const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 10;
/** GDACS calls an event current for about this long after its end. */
const AFTERMATH_MS = 4 * DAY_MS;

const UtcTimestampSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/Z?$/, 'Z')),
  TimestampSchema,
);

const EventSchema = v.object({
  geometry: v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
  properties: v.object({
    eventtype: v.string(),
    eventid: v.number(),
    episodeid: v.number(),
    name: v.string(),
    country: v.nullish(v.string(), ''),
    alertlevel: v.string(),
    fromdate: UtcTimestampSchema,
    todate: UtcTimestampSchema,
    severitydata: v.nullish(v.object({ severity: v.nullish(v.number()), severitytext: v.string() })),
  }),
});
type GdacsEvent = v.InferOutput<typeof EventSchema>;

const EventPageSchema = v.nullable(v.object({ features: v.array(EventSchema) }));
const GeometrySchema = v.object({
  features: v.array(
    v.object({
      geometry: v.nullable(OuterRingsSchema),
      properties: v.object({ Class: v.nullish(v.string(), '') }),
    }),
  ),
});

async function fetchEvents(client: ProviderClient, now: Instant): Promise<GdacsEvent[]> {
  const events: GdacsEvent[] = [];
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    const page = await client.fetchJson('gdacsapi/api/events/geteventlist/SEARCH', EventPageSchema, {
      searchParams: {
        eventlist: Object.keys(HAZARDS).join(';'),
        alertlevel: 'Orange;Red',
        fromDate: getUtcDate(now - 30 * DAY_MS),
        toDate: getUtcDate(now + DAY_MS),
        pagesize: PAGE_SIZE,
        pagenumber: pageNumber,
      },
    });
    events.push(...(page?.features ?? []));
    if (page?.features.length !== PAGE_SIZE) break;
  }
  return events;
}

async function fetchOutline(client: ProviderClient, event: GdacsEvent, hazard: Hazard): Promise<Area | null> {
  const { eventtype, eventid, episodeid } = event.properties;
  const { features } = await client.fetchJson('gdacsapi/api/polygons/getgeometry', GeometrySchema, {
    searchParams: { eventtype, eventid, episodeid },
  });
  const rings = features
    .filter(({ properties }) => hazard.areaClass.test(properties.Class))
    .flatMap(({ geometry }) => geometry ?? []);
  return rings.length > 0 ? { type: 'polygons', rings } : null;
}

function toAlert({ geometry, properties }: GdacsEvent, hazard: Hazard, outline: Area | null): FeedAlert {
  const { eventtype, eventid, name, severitydata } = properties;
  const [lng, lat] = geometry.coordinates;
  const isCritical = properties.alertlevel === 'Red';
  return {
    key: `${eventtype}-${eventid}`,
    replacedKeys: [],
    kind: hazard.kind,
    severity: isCritical ? 'critical' : 'warning',
    title: name.replace(/\s+/g, ' '),
    // A flood has the placeholder text "Magnitude 0".
    body: severitydata?.severity ? severitydata.severitytext.trim() : '',
    area: outline ?? { type: 'circle', center: { lat, lng }, radiusM: hazard.fallbackRadiusM },
    areaName: properties.country,
    sourceName: 'GDACS',
    sourceUrl: `https://www.gdacs.org/report.aspx?eventtype=${eventtype}&eventid=${eventid}`,
    issuedAt: properties.fromdate,
    startsAt: properties.fromdate,
    expiresAt: properties.todate + AFTERMATH_MS,
    needsSafetyReply: isCritical,
    shouldNotify: true,
  };
}

export function createGdacsFeed(client: ProviderClient): AlertFeed {
  return {
    async fetchAlerts({ now }) {
      const alerts: FeedAlert[] = [];
      const errors: unknown[] = [];
      for (const event of await fetchEvents(client, now)) {
        const { eventtype, alertlevel, todate } = event.properties;
        const hazard = HAZARDS[eventtype];
        if (!hazard || !['Orange', 'Red'].includes(alertlevel) || todate + AFTERMATH_MS <= now) continue;
        // A missing outline must not delay the alert, which uses a radius until the next poll.
        const outline = await fetchOutline(client, event, hazard).catch((error: unknown) => {
          errors.push(error);
          return null;
        });
        alerts.push(toAlert(event, hazard, outline));
      }
      return { alerts, errors };
    },
  };
}
