import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'refresh-forecast';
const EVERY_MINUTES = 60;

/** Asks the system to run `refresh` while the app is closed. It may do so late or never. */
export function refreshInBackground(refresh: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await refresh();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(console.error);
}
