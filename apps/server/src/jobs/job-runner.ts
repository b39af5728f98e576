import { EventEmitter } from 'node:events';
import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import { startHeartbeat } from './heartbeat';
import type { Job } from './job';

const JOB_CONCURRENCY = 8;

function createRunnerOptions(context: ServerContext, jobs: Job[]): RunnerOptions {
  const logger = new Logger(() => (level: string, message: string) => {
    context.logger[level === 'error' ? 'error' : 'debug'](message);
  });
  const taskList = Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.runJob(context, payload)]),
  );
  return { pgPool: context.pool, noHandleSignals: true, logger, taskList };
}

export async function startJobRunner(context: ServerContext, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule, maxAttemptCount }) =>
    schedule
      ? [{ task: name, match: schedule, options: { maxAttempts: maxAttemptCount, jobKey: name } }]
      : [],
  );
  const events: WorkerEvents = new EventEmitter();
  const runnerId = new Promise<string>((resolve) =>
    events.once('pool:create', (event) => resolve(event.workerPool.id)),
  );
  const runner = await run({
    events,
    ...createRunnerOptions(context, jobs),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
  events.once('stop', await startHeartbeat(context, await runnerId));
  return runner;
}

/** Runs the jobs that are due, including those that they enqueue, and then resolves. */
export function runPendingJobs(context: ServerContext, jobs: Job[]): Promise<void> {
  return runOnce(createRunnerOptions(context, jobs));
}
