import {
  AircraftPositionSchema,
  flightStatusesTable,
  isAirborne,
  resolveFlight,
  type AircraftPosition,
  type Flight,
} from '@business-travel/domain/flights';
import { MINUTE_MS } from '@business-travel/domain/time';
import { segmentsTable, type Segment } from '@business-travel/domain/trips';
import { airportWaitsTable, type AirportWaitsRecord } from '@business-travel/domain/waits';
import { useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { findRecord, type LocalDatabase } from '../../database';
import { defineLocalQuery, useAccountServices, useCurrentTime } from '../../services';

const POSITION_REFRESH_MS = 2 * MINUTE_MS;
const MAX_POSITION_AGE_MS = 30 * MINUTE_MS;

export const flightQuery = defineLocalQuery(
  [segmentsTable, flightStatusesTable],
  async (database, segmentId: string): Promise<Flight | null> => {
    const segment = await findRecord(database, segmentsTable, segmentId);
    return segment?.type === 'flight'
      ? resolveFlight(segment, await findRecord(database, flightStatusesTable, segmentId))
      : null;
  },
);

/** Null also when an edit gave the flight another airport than the record's. */
export async function fetchWaitsRecord(
  database: LocalDatabase,
  segment: Segment,
): Promise<AirportWaitsRecord | null> {
  const record = await findRecord(database, airportWaitsTable, segment.id);
  return record?.airport === segment.depAirport ? record : null;
}

export const waitsQuery = defineLocalQuery([airportWaitsTable], fetchWaitsRecord);

/** Requests the position only while the flight is in the air, because each provider call costs money. */
export function useAircraftPosition({ segment, info }: Flight): AircraftPosition | null {
  const { api } = useAccountServices();
  const { now } = useCurrentTime();
  const isInAir = info !== null && isAirborne(info);
  const { data: position } = useQuery({
    queryKey: ['aircraft-position', segment.id],
    queryFn: () =>
      api.requestJson('flights/position', v.nullable(AircraftPositionSchema), {
        searchParams: { segmentId: segment.id },
      }),
    enabled: isInAir,
    refetchInterval: POSITION_REFRESH_MS,
    gcTime: 0,
  });
  return isInAir && position && now - position.reportedAt <= MAX_POSITION_AGE_MS ? position : null;
}
