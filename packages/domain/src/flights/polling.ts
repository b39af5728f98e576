import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../time';
import type { BookedFlight, FlightInfo } from './flight-status';

/** Each interval applies until `untilDepartureMs` before departure. */
const EARLY_POLLING_PHASES = [
  { untilDepartureMs: 24 * HOUR_MS, intervalMs: DAY_MS },
  { untilDepartureMs: 3 * HOUR_MS, intervalMs: 15 * MINUTE_MS },
];
const FINAL_INTERVAL_MS = 2 * MINUTE_MS;

/** Ends the polling of a flight that is never reported as landed. */
export const POLLING_TIMEOUT_AFTER_ARRIVAL_MS = 12 * HOUR_MS;

/** Null when polling has ended. */
export function getNextPollAt(booking: BookedFlight, info: FlightInfo | null, now: Instant): Instant | null {
  if (info?.hasLanded || info?.status === 'cancelled') return null;
  const scheduledAt = info?.departure.scheduledAt ?? booking.departureAt;
  const estimatedAt = info?.departure.estimatedAt ?? scheduledAt;
  const arrivalAt = info?.arrival.estimatedAt ?? estimatedAt + booking.arrivalAt - booking.departureAt;
  if (now >= Math.max(arrivalAt, estimatedAt) + POLLING_TIMEOUT_AFTER_ARRIVAL_MS) return null;

  const departureAt = Math.min(scheduledAt, estimatedAt);
  const phase = EARLY_POLLING_PHASES.find(({ untilDepartureMs }) => now < departureAt - untilDepartureMs);
  return phase
    ? Math.min(now + phase.intervalMs, departureAt - phase.untilDepartureMs)
    : now + FINAL_INTERVAL_MS;
}
