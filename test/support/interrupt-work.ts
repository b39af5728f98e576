import pg from 'pg';
import { vi } from 'vitest';

export const BLOCKED_CONNECTIONS = `pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Holds the user's sync counter, so the work that `startWork` begins is in mid-transaction when `causeFault` runs. */
export async function interruptWork({ context }, user, startWork, causeFault) {
  const lockClient = new pg.Client(context.config.DATABASE_URL);
  await lockClient.connect();
  await lockClient.query('begin');
  await lockClient.query('select from sync_counters where user_id = $1 for update', [user.userId]);
  const work = startWork();
  await vi.waitUntil(
    async () => (await context.pool.query(`select from ${BLOCKED_CONNECTIONS}`)).rowCount > 0,
    50_000,
  );
  await causeFault(work);
  await lockClient.end();
  return work;
}
