import { alertsTable, type Alert } from '@business-travel/domain/alerts';
import type { Instant } from '@business-travel/domain/time';
import { sql } from 'kysely';
import type { Transaction } from '../../database';

type PersonalFields = Pick<Alert, 'tripId' | 'deliveredAt' | 'needsSafetyReply'>;
type SharedFields = Omit<Alert, keyof PersonalFields | 'updatedAt' | 'segmentId' | 'gate'>;

/**
 * Like `publishAlerts`, for one alert with thousands of distinct recipients: it sends the shared fields to
 * PostgreSQL once. It locks the users in id order and gives each entry its user's next version.
 */
export async function broadcastAlert(
  transaction: Transaction,
  alert: SharedFields,
  recipients: (PersonalFields & { userId: string })[],
  now: Instant,
): Promise<void> {
  const userIds = recipients.map(({ userId }) => userId);
  const sharedFields = { ...alert, updatedAt: now };
  const replacedColumns = ['version', ...alertsTable.columns.map(({ name }) => name)].map((name) =>
    sql.ref(name),
  );
  await sql`
    select count(*) from (select from sync_counters where user_id = any(${userIds}) order by user_id for no key update) as locks
  `.execute(transaction);
  // An entry is deleted with its trip. A pull that held both it and that tombstone would delete it again.
  await sql`
    with entries as (
      update sync_counters set version = version + 1
      from unnest(
        ${userIds}::uuid[],
        ${recipients.map(({ tripId }) => tripId)}::uuid[],
        ${recipients.map(({ deliveredAt }) => deliveredAt)}::bigint[],
        ${recipients.map(({ needsSafetyReply }) => needsSafetyReply)}::boolean[]
      ) as recipients (user_id, trip_id, delivered_at, needs_safety_reply)
      where sync_counters.user_id = recipients.user_id
      returning recipients.*, version
    ), obsolete_tombstones as (
      delete from tombstones using entries
      where (tombstones.user_id, table_name, id) = (entries.user_id, ${alertsTable.name}, ${alert.id})
    )
    insert into alerts (user_id, trip_id, delivered_at, needs_safety_reply, version,
      ${sql.join(Object.keys(sharedFields).map((name) => sql.ref(name)))})
    select entries.*, ${sql.join(Object.values(sharedFields))} from entries
    on conflict (user_id, id) do update
    set ${sql.join(replacedColumns.map((column) => sql`${column} = excluded.${column}`))}`.execute(
    transaction,
  );
}
