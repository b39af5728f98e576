import { randomUUID } from 'node:crypto';

/** A critical alert for `trip` that asks for a safety reply. */
export function buildSafetyRequest(trip) {
  return {
    id: randomUUID(),
    tripId: trip.id,
    segmentId: null,
    kind: 'security',
    severity: 'critical',
    title: 'Flooding',
    body: 'Avoid the river bank.',
    gate: null,
    area: null,
    areaName: trip.destinationCity,
    sourceName: 'GDACS',
    sourceUrl: null,
    issuedAt: 1,
    deliveredAt: 1,
    expiresAt: null,
    needsSafetyReply: true,
  };
}
