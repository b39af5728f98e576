import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../ports/background-scheduler';
import { reportError } from '../report-error';

const TASK_NAME = 'background-refresh';
/** The shortest interval that Android allows. iOS treats it as a lower bound. */
const MINIMUM_INTERVAL_MIN = 15;

export const backgroundScheduler: BackgroundScheduler = {
  scheduleRefresh(refresh) {
    defineTask(TASK_NAME, async () => {
      try {
        await refresh();
        return BackgroundTaskResult.Success;
      } catch (error) {
        reportError(error);
        return BackgroundTaskResult.Failed;
      }
    });
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch(reportError);
  },
};
