import { randomUUID } from 'node:crypto';
import type { CircleArea } from '@business-travel/domain/alerts';
import type { IncidentRequest } from '@business-travel/domain/safety';
import { DAY_MS, type Instant } from '@business-travel/domain/time';
import type { FeedAlert } from '@business-travel/server/src/ports/alert-feed';
import { getCity } from './trips';

export function buildCircleArea(cityName: string, radiusM = 100_000): CircleArea {
  const { lat, lng } = getCity(cityName);
  return { type: 'circle', center: { lat, lng }, radiusM };
}

export function buildIncidentRequest({
  cityName = 'Tokyo',
  ...fields
}: Partial<IncidentRequest> & { cityName?: string } = {}): IncidentRequest {
  return {
    kind: 'security',
    severity: 'critical',
    title: `Strong earthquake near ${cityName}`,
    body: 'Trains are stopped and aftershocks are likely.',
    area: buildCircleArea(cityName),
    areaName: cityName,
    durationDays: 3,
    ...fields,
  };
}

/** A warning for Tokyo that lasts one day from `issuedAt`. */
export function buildFeedAlert(issuedAt: Instant, fields: Partial<FeedAlert> = {}): FeedAlert {
  return {
    key: randomUUID(),
    replacedKeys: [],
    kind: 'security',
    severity: 'warning',
    title: 'Earthquake in Japan',
    body: 'Magnitude 6.1',
    area: buildCircleArea('Tokyo'),
    areaName: 'Japan',
    sourceName: 'GDACS',
    sourceUrl: null,
    issuedAt,
    startsAt: issuedAt,
    expiresAt: issuedAt + DAY_MS,
    needsSafetyReply: false,
    shouldNotify: true,
    ...fields,
  };
}
