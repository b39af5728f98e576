import { SECOND_MS } from '@business-travel/domain/time';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database';

const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

/** graphile-worker would leave the jobs of a killed process locked for 4 hours. */
export async function releaseAbandonedJobs(database: Database): Promise<void> {
  await sql`
    with dead_runners as (delete from job_runners where heartbeat_at < now() - interval '90 seconds' returning id)
    select graphile_worker.force_unlock_workers(array_agg(id)) from dead_runners having count(*) > 0`.execute(
    database,
  );
}

async function recordHeartbeat({ database, logger }: ServerContext, runnerId: string): Promise<void> {
  try {
    await sql`insert into job_runners values (${runnerId}, now()) on conflict (id) do update set heartbeat_at = now()`.execute(
      database,
    );
    await releaseAbandonedJobs(database);
  } catch (error) {
    logger.warn({ error }, 'The job runner heartbeat failed');
  }
}

/** Resolves after the first heartbeat, to a function that stops. */
export async function startHeartbeat(context: ServerContext, runnerId: string): Promise<() => void> {
  await recordHeartbeat(context, runnerId);
  const timer = setInterval(() => void recordHeartbeat(context, runnerId), HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
