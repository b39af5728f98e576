import type { FlightStatusRecord } from '@business-travel/domain/flights';
import type { Instant } from '@business-travel/domain/time';
import type { TrackedFlight } from './tables';

export function toStatusRecord(flight: TrackedFlight, segmentId: string, now: Instant): FlightStatusRecord {
  const { flightKey, info, fetchedAt, previousGate, isUnavailable } = flight;
  return {
    id: segmentId,
    segmentId,
    updatedAt: now,
    flightKey,
    info,
    fetchedAt,
    previousGate,
    isUnavailable,
  };
}
