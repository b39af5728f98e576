import type { CircleArea } from '@business-travel/domain/alerts';
import type { IncidentRequest } from '@business-travel/domain/safety';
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
