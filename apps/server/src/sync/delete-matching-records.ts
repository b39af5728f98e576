import type { SyncedTable } from '@business-travel/domain/records';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database';
import { deleteRecords } from './delete-records';
import { lockUsers } from './versions';

/** Deletes every user's records that match `condition`, also from their devices. It locks one user at a time. */
export async function deleteMatchingRecords(
  database: Database,
  table: SyncedTable,
  condition: RawBuilder<boolean>,
): Promise<void> {
  const matches = sql`${sql.table(table.name)} where (${condition})`;
  const { rows: users } = await sql<{ userId: string }>`select distinct user_id from ${matches}`.execute(
    database,
  );
  for (const { userId } of users) {
    await database.transaction().execute(async (transaction) => {
      await lockUsers(transaction, [userId]);
      const { rows } = await sql<{ id: string }>`select id from ${matches} and user_id = ${userId}`.execute(
        transaction,
      );
      const ids = rows.map(({ id }) => id);
      await deleteRecords(transaction, table, userId, ids);
    });
  }
}
