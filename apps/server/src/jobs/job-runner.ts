import { EventEmitter, once } from 'node:events';
import { SECOND_MS } from '@business-travel/domain/time';
import { delay } from 'es-toolkit';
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
const RESTART_DELAY_MS = SECOND_MS;
/** In batch mode, a failure to record a job's result stops the runner. Otherwise it is an unhandled rejection. */
const BATCH_OPTIONS = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };

function createRunnerOptions(context: ServerContext, jobs: Job[]): RunnerOptions {
  const logger = new Logger(() => (level: string, message: string) => {
    context.logger[level === 'error' ? 'error' : 'debug'](message);
  });
  const taskList = Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.runJob(context, payload)]),
  );
  return { pgPool: context.pool, noHandleSignals: true, logger, taskList };
}

async function startRunner(context: ServerContext, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule, maxAttemptCount, priority, queueName }) => {
    const options = { maxAttempts: maxAttemptCount, jobKey: name, priority, queueName };
    return schedule ? { task: name, match: schedule, options } : [];
  });
  const events: WorkerEvents = new EventEmitter();
  const runnerId = new Promise<string>((resolve) =>
    events.once('pool:create', (event) => resolve(event.workerPool.id)),
  );
  const runner = await run({
    events,
    ...createRunnerOptions(context, jobs),
    preset: { worker: BATCH_OPTIONS },
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
  const stopHeartbeat = await startHeartbeat(context, await runnerId);
  void runner.promise.finally(stopHeartbeat);
  return runner;
}

/** Replaces a runner that a database outage stopped. Its jobs are released when its heartbeat is overdue. */
async function superviseRunner(
  context: ServerContext,
  jobs: Job[],
  firstRunner: Runner,
  stopSignal: AbortSignal,
): Promise<void> {
  const stopRequest = once(stopSignal, 'abort');
  let runner: Runner | null = firstRunner;
  while (!stopSignal.aborted) {
    if (runner) await Promise.race([stopRequest, runner.promise, once(runner.events, 'pool:fatalError')]);
    if (stopSignal.aborted) break;
    await delay(RESTART_DELAY_MS);
    runner = await startRunner(context, jobs).catch((error: unknown) => {
      context.logger.error({ error }, 'Restarting the job runner failed');
      return null;
    });
  }
  await runner?.stop();
}

/** `stop` finishes the jobs in progress. */
export async function startJobRunner(
  context: ServerContext,
  jobs: Job[],
): Promise<{ stop(): Promise<void> }> {
  const stopController = new AbortController();
  const supervision = superviseRunner(context, jobs, await startRunner(context, jobs), stopController.signal);
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}

/** Runs the jobs that are due, including those that they enqueue, and then resolves. */
export function runPendingJobs(context: ServerContext, jobs: Job[]): Promise<void> {
  return runOnce(createRunnerOptions(context, jobs));
}
