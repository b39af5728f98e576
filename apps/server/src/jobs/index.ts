export { defineJob, defineScheduledJob, enqueueJob, enqueueJobs, type Job } from './job';
export { runPendingJobs, startJobRunner } from './job-runner';
export { defineWorkerTask } from './worker-task';
