import { getDistanceM, type Coordinates } from '@business-travel/domain/places';
import { isPositionDue, locationConsentsTable, type DevicePosition } from '@business-travel/domain/safety';
import type { Instant } from '@business-travel/domain/time';
import { listCities } from '@business-travel/reference-data/cities';
import { iso1A2Code } from '@rapideditor/country-coder';
import { minBy, once } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import { isAnyOf, type Database } from '../../database';
import { runTransaction } from '../../run-transaction';
import { findRecord, lockUsers } from '../../sync';
import { type Manager } from '../companies';
import { refreshItineraries } from './itineraries';

const MAX_CITY_DISTANCE_M = 50_000;

type PositionOutcome = 'saved' | 'sharing_off' | 'no_active_trip' | 'too_soon';

const getCities = once(listCities);

function findNearestCityName(position: Coordinates): string | null {
  const city = minBy(getCities(), (candidate) => getDistanceM(candidate, position));
  return city && getDistanceM(city, position) <= MAX_CITY_DISTANCE_M ? city.name : null;
}

export function hasActiveTrip(userIdColumn: string, now: Instant): RawBuilder<boolean> {
  return sql`exists (
    select from trip_periods
    where trip_periods.user_id = ${sql.ref(userIdColumn)} and starts_at <= ${now} and ends_at > ${now})`;
}

/** Replaces the user's only stored position. The position of a help request is exempt from the interval. */
export async function savePosition(
  context: ServerContext,
  userId: string,
  { lat, lng }: Coordinates,
  origin: 'periodic' | 'help_request',
): Promise<PositionOutcome> {
  await refreshItineraries(context);
  return runTransaction(context, async (transaction, now) => {
    // The lock orders this write against a push that switches sharing off.
    await lockUsers(transaction, [userId]);
    const consent = await findRecord(transaction, locationConsentsTable, userId, userId);
    const { companyId, isTravelling, recordedAt } = await transaction
      .selectFrom('accounts')
      .leftJoin('devicePositions', 'devicePositions.userId', 'accounts.userId')
      .select(['companyId', 'recordedAt', hasActiveTrip('accounts.userId', now).as('isTravelling')])
      .where('accounts.userId', '=', userId)
      .executeTakeFirstOrThrow();
    if (!consent?.shareLocation || companyId === null) return 'sharing_off';
    if (!isTravelling) return 'no_active_trip';
    if (origin === 'periodic' && !isPositionDue(recordedAt, now)) return 'too_soon';

    const countryCode = iso1A2Code([lng, lat], { level: 'territory' });
    const position = { lat, lng, countryCode, cityName: findNearestCityName({ lat, lng }), recordedAt: now };
    await transaction
      .insertInto('devicePositions')
      .values({ ...position, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(position))
      .execute();
    return 'saved';
  });
}

/** For the user's own data export, so the read is not logged. */
export function findOwnPosition(database: Database, userId: string): Promise<DevicePosition | undefined> {
  return database
    .selectFrom('devicePositions')
    .select(['lat', 'lng', 'cityName', 'recordedAt'])
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** The only function that gives positions to a manager. It logs each read. */
export async function readPositions(
  { database, adapters }: ServerContext,
  manager: Manager,
  { incidentId, userIds }: { incidentId: string | null; userIds: string[] },
): Promise<Map<string, DevicePosition>> {
  const now = adapters.clock.now();
  const rows = await database
    .selectFrom('devicePositions')
    .select(['userId', 'lat', 'lng', 'cityName', 'recordedAt'])
    .where(isAnyOf('userId', userIds))
    .where(hasActiveTrip('devicePositions.userId', now))
    .execute();
  const travellerIds = rows.map(({ userId }) => userId);
  if (travellerIds.length > 0) {
    await database
      .insertInto('positionReads')
      .values({ companyId: manager.companyId, managerId: manager.id, incidentId, travellerIds, readAt: now })
      .execute();
  }
  return new Map(rows.map(({ userId, ...position }) => [userId, position]));
}

export async function erasePositionsAfterTrips(database: Database, now: Instant): Promise<void> {
  await database
    .deleteFrom('devicePositions')
    .where((expression) => expression.not(hasActiveTrip('devicePositions.userId', now)))
    .execute();
}
