/**
 * Runs `task` one call at a time. Calls that arrive during a run share one further run, so the returned
 * promise always belongs to a run that started after the call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve();
  let hasQueuedRun = false;

  function startRun(): Promise<void> {
    hasQueuedRun = false;
    return task();
  }

  return () => {
    if (!hasQueuedRun) latestRun = latestRun.then(startRun, startRun);
    hasQueuedRun = true;
    return latestRun;
  };
}
