import { attachmentsTable } from '@business-travel/domain/attachments';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { DAY_MS } from '@business-travel/domain/time';
import {
  buildItinerary,
  buildLeavePlan,
  findAirportJourney,
  listConflicts,
  type Conflict,
  type Itinerary,
  type LeavePlan,
  type TravelDay,
} from '@business-travel/domain/travel-day';
import { segmentsTable, type TripPlan } from '@business-travel/domain/trips';
import { airportWaitsTable, selectWait } from '@business-travel/domain/waits';
import { Q } from '@nozbe/watermelondb';
import { uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { listIds, listRecords, localValuesTable, type LocalDatabase } from '../../database';
import { defineLocalQuery, useCurrentTime, useLocalQuery } from '../../services';
import { fetchWaitsRecord } from '../flights';
import { getJourneyKey, routeDurations } from './route-durations';

export const TRAVEL_DAY_TABLES = [segmentsTable, flightStatusesTable, airportWaitsTable, attachmentsTable];

async function fetchLeavePlans(
  database: LocalDatabase,
  itinerary: Itinerary,
): Promise<Record<string, LeavePlan>> {
  const now = database.clock.now();
  const durations = await routeDurations.readValue(database);
  const leavePlans: Record<string, LeavePlan> = {};
  for (const flight of itinerary.flights) {
    const journey = findAirportJourney(itinerary, flight);
    if (!journey) continue;
    const record = await fetchWaitsRecord(database, flight.segment);
    const wait = selectWait(record?.waits ?? [], flight.departure.terminal, now);
    leavePlans[flight.segment.id] = buildLeavePlan(
      flight,
      journey,
      { routeDurationMs: durations[getJourneyKey(journey)] ?? null, wait },
      now,
    );
  }
  return leavePlans;
}

async function fetchTravelDay(database: LocalDatabase, tripId: string): Promise<TravelDay> {
  const segments = await listRecords(database, segmentsTable, Q.where('tripId', tripId));
  const segmentIds = Q.oneOf(segments.map(({ id }) => id));
  const itinerary = buildItinerary(
    segments,
    await listRecords(database, flightStatusesTable, Q.where('id', segmentIds)),
  );
  const boardingPasses = await listRecords(database, attachmentsTable, Q.where('recordId', segmentIds));
  return {
    ...itinerary,
    leavePlans: await fetchLeavePlans(database, itinerary),
    checkedInSegmentIds: boardingPasses.map(({ recordId }) => recordId),
  };
}

/** The trips with a flight that can still be ahead. */
export async function fetchUpcomingTravelDays(database: LocalDatabase): Promise<TravelDay[]> {
  const flights = await listRecords(
    database,
    segmentsTable,
    Q.where('type', 'flight'),
    Q.where('startAt', Q.gt(database.clock.now() - DAY_MS)),
  );
  return Promise.all(
    uniq(flights.map(({ tripId }) => tripId)).map((tripId) => fetchTravelDay(database, tripId)),
  );
}

export const travelDayQuery = defineLocalQuery([...TRAVEL_DAY_TABLES, localValuesTable], fetchTravelDay);

const statusRecordsQuery = defineLocalQuery(
  [segmentsTable, flightStatusesTable],
  async (database, tripId: string) => {
    const segmentIds = await listIds(database, segmentsTable, Q.where('tripId', tripId));
    return listRecords(database, flightStatusesTable, Q.where('id', Q.oneOf(segmentIds)));
  },
);

export function useConflicts({ trip, segments }: TripPlan): Conflict[] {
  const { now } = useCurrentTime();
  const statusRecords = useLocalQuery(statusRecordsQuery, trip.id).data;
  return useMemo(
    () => (statusRecords ? listConflicts(buildItinerary(segments, statusRecords), now) : []),
    [segments, statusRecords, now],
  );
}
