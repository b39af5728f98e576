import type { Instant } from '../time';
import { isAwaitingDeparture, MIN_DELAY_MS, type FlightInfo, type FlightStatus } from './flight-status';

/** The values that travellers were last told. */
export interface NotifiedValues {
  status: FlightStatus;
  gate: string | null;
  departureAt: Instant;
  arrivalAt: Instant | null;
}

export interface FlightChanges {
  status?: FlightStatus;
  gate?: string;
  departureAt?: Instant;
  arrivalAt?: Instant;
}

export function getTimetableValues({ departure, arrival }: FlightInfo): NotifiedValues {
  return {
    status: 'scheduled',
    gate: null,
    departureAt: departure.scheduledAt,
    arrivalAt: arrival.scheduledAt,
  };
}

export function getCurrentValues({ status, departure, arrival }: FlightInfo): NotifiedValues {
  return {
    status,
    gate: departure.gate,
    departureAt: departure.estimatedAt ?? departure.scheduledAt,
    arrivalAt: arrival.estimatedAt ?? arrival.scheduledAt,
  };
}

/** The new values that need a notification. The gate and departure time count until departure, then the arrival time. */
export function findFlightChanges(notified: NotifiedValues, info: FlightInfo): FlightChanges {
  const { status, gate, departureAt, arrivalAt } = getCurrentValues(info);
  const changes: FlightChanges = status === notified.status ? {} : { status };

  if (isAwaitingDeparture(status)) {
    if (gate !== null && gate !== notified.gate) changes.gate = gate;
    // A status change is announced anyway, so it also carries a smaller change of time.
    const thresholdMs = changes.status ? 1 : MIN_DELAY_MS;
    if (Math.abs(departureAt - notified.departureAt) >= thresholdMs) changes.departureAt = departureAt;
  }
  const notifiedArrivalAt = notified.arrivalAt ?? info.arrival.scheduledAt;
  if (status === 'departed' && arrivalAt !== null && notifiedArrivalAt !== null) {
    if (Math.abs(arrivalAt - notifiedArrivalAt) >= MIN_DELAY_MS) changes.arrivalAt = arrivalAt;
  }
  return changes;
}
