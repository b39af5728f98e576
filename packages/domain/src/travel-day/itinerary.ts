import { sortBy } from 'es-toolkit';
import { resolveFlight, type Flight, type FlightStatusRecord } from '../flights';
import type { Segment } from '../trips';

/** A trip's segments as they are expected to happen. Both lists are in booked order. */
export interface Itinerary {
  /** A flight has its expected times here, and `isCancelled` also when the airline cancelled it. */
  segments: Segment[];
  /** Without the flights that the traveller marked as cancelled. */
  flights: Flight[];
}

function toExpectedSegment({ segment, status, departure, arrival }: Flight): Segment {
  return {
    ...segment,
    isCancelled: status === 'cancelled',
    startAt: departure.expectedTime.instant,
    startUtcOffsetMin: departure.expectedTime.utcOffsetMin,
    endAt: arrival.expectedTime?.instant ?? null,
    endUtcOffsetMin: arrival.expectedTime?.utcOffsetMin ?? segment.endUtcOffsetMin,
  };
}

export function buildItinerary(bookedSegments: Segment[], statusRecords: FlightStatusRecord[]): Itinerary {
  const sortedSegments = sortBy(bookedSegments, ['startAt']);
  const flights = sortedSegments
    .filter(({ type, isCancelled }) => type === 'flight' && !isCancelled)
    .map((segment) =>
      resolveFlight(
        segment,
        statusRecords.find(({ id }) => id === segment.id),
      ),
    );
  const segments = sortedSegments.map((segment) => {
    const flight = flights.find((candidate) => candidate.segment === segment);
    return flight ? toExpectedSegment(flight) : segment;
  });
  return { segments, flights };
}
