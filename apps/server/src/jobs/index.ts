export { defineBlobWriter } from './blob-writer';
export {
  defineJob,
  defineRetentionJob,
  defineScheduledJob,
  enqueueJob,
  enqueueJobs,
  type Job,
  URGENT_PRIORITY,
} from './job';
export { runPendingJobs, startJobRunner } from './job-runner';
export { defineWorkerTask } from './worker-task';
