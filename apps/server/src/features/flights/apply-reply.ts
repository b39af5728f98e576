import {
  findFlightChanges,
  getCurrentValues,
  getNextPollAt,
  getTimetableValues,
  type FlightChanges,
  type FlightInfo,
  type NotifiedValues,
} from '@business-travel/domain/flights';
import type { Instant } from '@business-travel/domain/time';
import type { ProviderFlight } from '../../ports/flight-status-source';
import type { TrackedFlight } from './tables';

export interface FlightUpdate {
  info: FlightInfo;
  previousValues: NotifiedValues;
  changes: FlightChanges;
}

interface PollResult {
  flight: TrackedFlight;
  /** Null when nothing needs a notification. */
  update: FlightUpdate | null;
}

/** A gate that becomes blank and a status that the provider doubts keep their stored values. */
function mergeInfo(
  { info: storedInfo, booking }: TrackedFlight,
  { info, isStatusUncertain }: ProviderFlight,
): FlightInfo {
  const previousDestination = storedInfo?.arrival.airport ?? booking.arrAirport;
  const newDestination =
    info.arrival.airport === previousDestination ? storedInfo?.diversionAirport : info.arrival.airport;
  return {
    ...info,
    status: isStatusUncertain && storedInfo ? storedInfo.status : info.status,
    isLive: info.isLive && !isStatusUncertain,
    departure: { ...info.departure, gate: info.departure.gate ?? storedInfo?.departure.gate ?? null },
    diversionAirport: info.status === 'diverted' ? (info.diversionAirport ?? newDestination ?? null) : null,
  };
}

/** The first poll follows the traveller's own edit, so it announces nothing. A later first reply does. */
function getPreviousValues(stored: TrackedFlight, info: FlightInfo): NotifiedValues {
  return stored.notifiedValues ?? (stored.isUnavailable ? getTimetableValues(info) : getCurrentValues(info));
}

/** Without a `reply`, the last good value stays with its `fetchedAt`. */
export function applyReply(stored: TrackedFlight, reply: ProviderFlight | null, now: Instant): PollResult {
  if (!reply) {
    return {
      flight: { ...stored, isUnavailable: true, nextPollAt: getNextPollAt(stored.booking, stored.info, now) },
      update: null,
    };
  }
  const info = mergeInfo(stored, reply);
  const previousValues = getPreviousValues(stored, info);
  const changes = findFlightChanges(previousValues, info);
  return {
    flight: {
      ...stored,
      info,
      fetchedAt: now,
      isUnavailable: false,
      providerFlightId: reply.providerFlightId,
      previousGate: changes.gate ? previousValues.gate : stored.previousGate,
      notifiedValues: { ...previousValues, ...changes },
      nextPollAt: getNextPollAt(stored.booking, info, now),
    },
    update: Object.keys(changes).length > 0 ? { info, previousValues, changes } : null,
  };
}
