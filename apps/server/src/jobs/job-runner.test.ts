import { setUpTestServer } from '@business-travel/test/server';
import * as v from 'valibot';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { defineJob, enqueueJob, runPendingJobs, startJobRunner, URGENT_PRIORITY } from '.';

const { context, database } = await setUpTestServer();
let startedLabels;

beforeEach(() => {
  startedLabels = [];
});

/** Its payload is a label, which it adds to `startedLabels`. It ends when `completion` resolves. */
function defineTestJob(options = {}, completion = undefined) {
  const definition = {
    name: `job-${crypto.randomUUID()}`,
    payloadSchema: v.string(),
    maxAttemptCount: 1,
    ...options,
  };
  return defineJob(definition, async (_context, label) => {
    startedLabels.push(label);
    await completion;
  });
}

describe('the job runner', () => {
  it('starts an urgent job before an earlier one', async () => {
    const [routineJob, urgentJob] = [defineTestJob(), defineTestJob({ priority: URGENT_PRIORITY })];
    await enqueueJob(database, routineJob, { payload: 'routine' });
    await enqueueJob(database, urgentJob, { payload: 'urgent' });

    await runPendingJobs(context, [routineJob, urgentJob]);

    expect(startedLabels).toEqual(['urgent', 'routine']);
  });

  it('gives a queue one worker at a time', async () => {
    let finishSlowJobs;
    const slowJob = defineTestJob(
      { queueName: 'slow' },
      new Promise((resolve) => (finishSlowJobs = resolve)),
    );
    const otherJob = defineTestJob();
    await enqueueJob(database, slowJob, { payload: 'slow' });
    await enqueueJob(database, slowJob, { payload: 'slow' });
    const runner = await startJobRunner(context, [slowJob, otherJob]);
    onTestFinished(() => {
      finishSlowJobs();
      return runner.stop();
    });
    await vi.waitUntil(() => startedLabels.includes('slow'), 20_000);

    await enqueueJob(database, otherJob, { payload: 'other' });
    await vi.waitUntil(() => startedLabels.includes('other'), 20_000);

    expect(startedLabels).toEqual(['slow', 'other']);
  });

  it('keeps the position of a replaced job in its queue', async () => {
    const job = defineTestJob({ queueName: 'builds' });
    for (const label of ['first', 'second', 'first'])
      await enqueueJob(database, job, { payload: label, key: label });

    await runPendingJobs(context, [job]);

    expect(startedLabels[0]).toBe('first');
  });
});
