import { findFlightKey } from '@business-travel/domain/flights';
import type { Locale } from '@business-travel/domain/locales';
import type { Segment } from '@business-travel/domain/trips';
import type { Database } from '../../database';

export interface Passenger {
  userId: string;
  locale: Locale;
  segment: Segment;
}

/** One entry per segment that is still this flight and is not marked as cancelled. */
export async function listPassengers(database: Database, flightKey: string): Promise<Passenger[]> {
  const rows = await database
    .selectFrom('flightStatuses')
    .innerJoin('segments', (join) =>
      join
        .onRef('segments.userId', '=', 'flightStatuses.userId')
        .onRef('segments.id', '=', 'flightStatuses.id'),
    )
    .innerJoin('profiles', 'profiles.userId', 'flightStatuses.userId')
    .selectAll('segments')
    .select('profiles.locale')
    .where('flightKey', '=', flightKey)
    .execute();
  return rows
    .map(({ userId, locale, ...segment }) => ({ userId, locale, segment }))
    .filter(({ segment }) => !segment.isCancelled && findFlightKey(segment) === flightKey);
}
