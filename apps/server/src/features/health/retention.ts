import { DAY_MS } from '@business-travel/domain/time';
import { sql } from 'kysely';
import { defineRetentionJob } from '../../jobs';

const FAILED_JOB_RETENTION_MS = 7 * DAY_MS;

/** graphile-worker keeps a failed job for ever, and its payload can hold an address or a message. */
export const failedJobRetentionJob = defineRetentionJob('delete-failed-jobs', async ({ database }, now) => {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < ${new Date(now - FAILED_JOB_RETENTION_MS)}
    ))`.execute(database);
});
