import type { Instant } from '@business-travel/domain/time';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import type { Database } from '../database';

/** A job can run more than once, so its handler must be idempotent. */
export interface Job<TPayload = unknown> {
  name: string;
  payloadSchema: v.GenericSchema<unknown, TPayload>;
  /** A failed attempt is retried with exponential backoff. */
  maxAttemptCount: number;
  /** A crontab expression in UTC. */
  schedule?: string;
  runJob(context: ServerContext, payload: unknown): Promise<void>;
}

interface JobRequest<TPayload> {
  payload: TPayload;
  runAt?: Instant;
  /** Replaces a waiting job with the same name and key. */
  key?: string;
}

export function defineJob<TPayload>(
  definition: Pick<Job<TPayload>, 'name' | 'payloadSchema' | 'maxAttemptCount'>,
  handleJob: (context: ServerContext, payload: TPayload) => Promise<void>,
): Job<TPayload> {
  return {
    ...definition,
    runJob: (context, payload) => handleJob(context, v.parse(definition.payloadSchema, payload)),
  };
}

/** Runs once per `schedule` tick across all server processes. A failed run waits for the next tick. */
export function defineScheduledJob(
  definition: { name: string; schedule: string },
  runJob: (context: ServerContext) => Promise<void>,
): Job {
  return { ...definition, payloadSchema: v.unknown(), maxAttemptCount: 1, runJob };
}

/** Pass the transaction that causes the jobs, so that both commit together. */
export async function enqueueJobs<TPayload>(
  database: Database,
  job: Job<TPayload>,
  requests: JobRequest<TPayload>[],
): Promise<void> {
  if (requests.length === 0) return;
  const specifications = requests.map(({ payload, runAt, key }) => ({
    identifier: job.name,
    payload,
    max_attempts: job.maxAttemptCount,
    run_at: runAt === undefined ? null : new Date(runAt),
    job_key: key === undefined ? null : `${job.name}:${key}`,
  }));
  await sql`
    select count(*) from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specifications)}))
    )`.execute(database);
}

export function enqueueJob<TPayload>(
  database: Database,
  job: Job<TPayload>,
  request: JobRequest<TPayload>,
): Promise<void> {
  return enqueueJobs(database, job, [request]);
}
