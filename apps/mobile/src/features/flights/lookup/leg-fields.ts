import type { FlightInfo } from '@business-travel/domain/flights';
import { getLocalDate, getLocalTime, getZonedTime } from '@business-travel/domain/time';
import {
  EMPTY_ENDPOINT,
  MAX_SHORT_TEXT_LENGTH,
  setEndpointAirport,
  type DraftEndpoint,
  type SegmentDraft,
} from '@business-travel/domain/trips';
import { findAirport } from '@business-travel/reference-data/airports';
import { isEqual } from 'es-toolkit';

export type LegFields = Pick<SegmentDraft, 'start' | 'end'>;

function toEndpoint({
  airport: airportCode,
  scheduledAt,
  terminal,
}: FlightInfo['arrival']): DraftEndpoint | null {
  const airport = findAirport(airportCode);
  if (!airport) return null;
  const time = scheduledAt === null ? null : getZonedTime(scheduledAt, airport.city.timeZone);
  const fields = {
    terminal: terminal?.slice(0, MAX_SHORT_TEXT_LENGTH) ?? null,
    date: time && getLocalDate(time),
    time: time && getLocalTime(time),
  };
  return setEndpointAirport({ ...EMPTY_ENDPOINT, ...fields }, airport);
}

/** Null when an airport is not in the bundled list. */
export function toLegFields({ departure, arrival }: FlightInfo): LegFields | null {
  const [start, end] = [toEndpoint(departure), toEndpoint(arrival)];
  return start && end && { start, end };
}

export function hasSameRouteAndTimes(first: LegFields, second: LegFields): boolean {
  const listValues = ({ start, end }: LegFields): unknown[] => [
    start.airportCode,
    start.time,
    end.airportCode,
    end.time,
  ];
  return isEqual(listValues(first), listValues(second));
}
