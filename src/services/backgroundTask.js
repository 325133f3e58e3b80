import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logFailure } from '../utils/logFailure';

const TASK_NAME = 'aurelane-background-refresh';
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Must be called while the entry module loads, because a task that is not defined at start-up is unregistered.
 * `refresh` resolves with whether it succeeded.
 */
export function scheduleBackgroundRefresh(refresh) {
  defineTask(TASK_NAME, async () => ((await refresh()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    logFailure('Background task registration'),
  );
}
