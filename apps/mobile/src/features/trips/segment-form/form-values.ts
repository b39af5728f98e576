import { trimToNull } from '@business-travel/domain/text';
import type { IsoDate } from '@business-travel/domain/time';
import { listHotelGaps } from '@business-travel/domain/travel-day';
import {
  createEmptyDraft,
  deriveStops,
  EMPTY_ENDPOINT,
  getCurrentCity,
  getDestination,
  listConfirmedSegments,
  setEndpointAirport,
  type CurrentTime,
  type DraftEndpoint,
  type SegmentDraft,
  type SegmentType,
  type TripPlan,
} from '@business-travel/domain/trips';
import { findAirport } from '@business-travel/reference-data/airports';

export interface NewSegmentRequest {
  type: SegmentType;
  /** Selects among the nights that have no hotel. */
  checkInDate?: IsoDate;
}

/**
 * A flight starts where the trip's last flight ended, or at the home airport. A hotel covers nights that have
 * none. Anything else is in the city where the traveller is, or will be.
 */
export function createInitialDraft(
  { type, checkInDate }: NewSegmentRequest,
  plan: TripPlan,
  homeAirport: string | null,
  { now, today }: CurrentTime,
): SegmentDraft {
  const { trip, segments } = plan;
  const draft = createEmptyDraft(type);
  const isUnderWay = trip.startDate < today && today <= trip.endDate;
  const date = isUnderWay ? today : trip.startDate;
  const city = isUnderWay ? getCurrentCity(trip, deriveStops(trip, segments), now) : getDestination(trip);

  if (type === 'flight') {
    const lastFlight = listConfirmedSegments(segments).findLast((segment) => segment.type === 'flight');
    const airport = findAirport(lastFlight?.arrAirport ?? homeAirport ?? '');
    const start = { ...EMPTY_ENDPOINT, date: lastFlight ? trip.endDate : date };
    return { ...draft, start: airport ? setEndpointAirport(start, airport) : start };
  }
  if (type === 'hotel') {
    const gaps = listHotelGaps(plan, now);
    const stay = gaps.find(({ startDate }) => startDate === checkInDate) ??
      gaps[0] ?? { city, startDate: date, endDate: trip.endDate };
    return {
      ...draft,
      start: { ...EMPTY_ENDPOINT, city: stay.city, date: stay.startDate },
      end: { ...EMPTY_ENDPOINT, date: stay.endDate },
    };
  }
  return { ...draft, start: { ...EMPTY_ENDPOINT, city, date } };
}

function trimEndpointText(endpoint: DraftEndpoint): DraftEndpoint {
  const { name, address, terminal } = endpoint;
  return {
    ...endpoint,
    name: trimToNull(name),
    address: trimToNull(address),
    terminal: trimToNull(terminal),
  };
}

/** The form holds text as typed. A segment stores it trimmed, and blank text as null. */
export function trimDraftText(draft: SegmentDraft): SegmentDraft {
  return {
    ...draft,
    title: trimToNull(draft.title),
    confirmationCode: trimToNull(draft.confirmationCode),
    seat: trimToNull(draft.seat),
    phoneNumber: trimToNull(draft.phoneNumber),
    notes: trimToNull(draft.notes),
    start: trimEndpointText(draft.start),
    end: trimEndpointText(draft.end),
  };
}
