import { countBy } from 'es-toolkit';
import { sql } from 'kysely';
import { isAnyOf, type Transaction } from '../database';

/**
 * Serializes the writers of each user until the transaction ends, so versions commit in order.
 * Locking in id order prevents deadlocks. Call it before reading a record in order to change it.
 */
export async function lockUsers(transaction: Transaction, userIds: string[]): Promise<Map<string, number>> {
  const counters = await transaction
    .selectFrom('syncCounters')
    .select(['userId', 'version'])
    .where(isAnyOf('userId', userIds))
    .orderBy('userId')
    .forNoKeyUpdate()
    .execute();
  return new Map(counters.map(({ userId, version }) => [userId, version]));
}

/** Gives each row the next version of its user. Rows of a user who no longer exists are omitted. */
export async function assignVersions<TRow extends { userId: string }>(
  transaction: Transaction,
  rows: TRow[],
): Promise<(TRow & { version: number })[]> {
  const rowCounts = countBy(rows, (row) => row.userId);
  const versionsByUserId = await lockUsers(transaction, Object.keys(rowCounts));
  await sql`
    update sync_counters set version = version + increments.row_count
    from unnest(${Object.keys(rowCounts)}::uuid[], ${Object.values(rowCounts)}::integer[]) as increments (user_id, row_count)
    where sync_counters.user_id = increments.user_id`.execute(transaction);

  return rows.flatMap((row) => {
    const previousVersion = versionsByUserId.get(row.userId);
    if (previousVersion === undefined) return [];
    versionsByUserId.set(row.userId, previousVersion + 1);
    return { ...row, version: previousVersion + 1 };
  });
}
