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
  /** Among the jobs that are due, the lowest value starts first. Defaults to 0. */
  priority?: number;
  /** The jobs of one queue run one at a time across all processes, so slow jobs cannot occupy every worker. */
  queueName?: string;
  /** A crontab expression in UTC. */
  schedule?: string;
  runJob(context: ServerContext, payload: unknown): Promise<void>;
}

/** For messages that a person awaits, and for scheduled jobs. */
export const URGENT_PRIORITY = -1;

interface JobRequest<TPayload> {
  payload: TPayload;
  runAt?: Instant;
  /** Replaces a waiting job with the same name and key. In a queue, it keeps that job's position. */
  key?: string;
}

export function defineJob<TPayload>(
  definition: Omit<Job<TPayload>, 'schedule' | 'runJob'>,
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
  return { ...definition, payloadSchema: v.unknown(), maxAttemptCount: 1, priority: URGENT_PRIORITY, runJob };
}

/** Runs daily. `docs/limits.md` lists the retention periods. */
export function defineRetentionJob(
  name: string,
  deleteOldData: (context: ServerContext, now: Instant) => Promise<void>,
): Job {
  const job = defineScheduledJob({ name, schedule: '20 3 * * *' }, (context) =>
    deleteOldData(context, context.adapters.clock.now()),
  );
  return { ...job, queueName: 'retention' };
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
    priority: job.priority,
    queue_name: job.queueName,
    max_attempts: job.maxAttemptCount,
    run_at: runAt === undefined ? null : new Date(runAt),
    job_key: key === undefined ? null : `${job.name}:${key}`,
  }));
  await sql`
    select count(*) from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specifications)})),
      job_key_preserve_run_at => ${job.queueName !== undefined}
    )`.execute(database);
}

export function enqueueJob<TPayload>(
  database: Database,
  job: Job<TPayload>,
  request: JobRequest<TPayload>,
): Promise<void> {
  return enqueueJobs(database, job, [request]);
}
