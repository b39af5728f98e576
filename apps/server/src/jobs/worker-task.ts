import { once } from 'es-toolkit';
import { Piscina } from 'piscina';

interface WorkerTaskOptions {
  /** A module whose default export is the task function. */
  moduleUrl: URL;
  timeoutMs: number;
  maxHeapMb: number;
  /** The threads that stay after the first task, so that later ones do not wait for the module to load. */
  minThreadCount?: number;
}

/** Matches the job concurrency, so that a task never spends its timeout in the queue. */
const MAX_THREAD_COUNT = 8;
const IDLE_THREAD_TIMEOUT_MS = 60_000;

/** Runs CPU-bound work off the event loop. The promise rejects when the task exceeds `timeoutMs` or `maxHeapMb`. */
export function defineWorkerTask<TInput, TOutput>({
  moduleUrl,
  timeoutMs,
  maxHeapMb,
  minThreadCount = 0,
}: WorkerTaskOptions): (input: TInput) => Promise<TOutput> {
  const getPool = once(
    () =>
      new Piscina<TInput, TOutput>({
        filename: new URL('worker-entry.js', import.meta.url).href,
        workerData: moduleUrl.href,
        execArgv: [],
        minThreads: minThreadCount,
        maxThreads: MAX_THREAD_COUNT,
        idleTimeout: IDLE_THREAD_TIMEOUT_MS,
        resourceLimits: { maxOldGenerationSizeMb: maxHeapMb },
      }),
  );
  return (input) => getPool().run(input, { signal: AbortSignal.timeout(timeoutMs) });
}
