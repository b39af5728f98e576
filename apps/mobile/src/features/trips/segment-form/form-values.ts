import { trimToNull } from '@business-travel/domain/text';
import type { IsoDate } from '@business-travel/domain/time';
import {
  createEmptyDraft,
  EMPTY_ENDPOINT,
  getDestination,
  listConfirmedSegments,
  setEndpointAirport,
  type DraftEndpoint,
  type SegmentDraft,
  type SegmentType,
  type TripPlan,
} from '@business-travel/domain/trips';
import { findAirport } from '@business-travel/reference-data/airports';

/** A flight starts where the trip's last flight ended, or at the home airport. Anything else is at the destination. */
export function createInitialDraft(
  type: SegmentType,
  { trip, segments }: TripPlan,
  homeAirport: string | null,
  today: IsoDate,
): SegmentDraft {
  const draft = createEmptyDraft(type);
  const date = trip.startDate < today && today <= trip.endDate ? today : trip.startDate;
  if (type === 'flight') {
    const lastFlight = listConfirmedSegments(segments).findLast((segment) => segment.type === 'flight');
    const airport = findAirport(lastFlight?.arrAirport ?? homeAirport ?? '');
    const start = { ...EMPTY_ENDPOINT, date: lastFlight ? trip.endDate : date };
    return { ...draft, start: airport ? setEndpointAirport(start, airport) : start };
  }
  const endDate = type === 'hotel' ? trip.endDate : null;
  return {
    ...draft,
    start: { ...EMPTY_ENDPOINT, city: getDestination(trip), date },
    end: { ...EMPTY_ENDPOINT, date: endDate },
  };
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
