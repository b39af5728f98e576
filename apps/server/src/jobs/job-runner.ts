import { Logger, parseCronItems, run, runOnce, type Runner, type RunnerOptions } from 'graphile-worker';
import type { ServerContext } from '../context';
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

export function startJobRunner(context: ServerContext, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule, maxAttemptCount }) =>
    schedule
      ? [{ task: name, match: schedule, options: { maxAttempts: maxAttemptCount, jobKey: name } }]
      : [],
  );
  return run({
    ...createRunnerOptions(context, jobs),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs the jobs that are due, including those that they enqueue, and then resolves. */
export function runPendingJobs(context: ServerContext, jobs: Job[]): Promise<void> {
  return runOnce(createRunnerOptions(context, jobs));
}
