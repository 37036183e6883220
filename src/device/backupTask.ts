import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Logger } from '@/services/Logger';

const TASK_NAME = 'automatic-backup';
/** The task only checks whether a backup is due, so one interval serves every frequency. */
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

/** Call it at module scope of the entry: the system starts the task without mounting any component. */
export function registerBackupTask(runBackup: () => Promise<void>, logger: Logger): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runBackup();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.logError('Background backup', error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error: unknown) =>
    logger.logError('Registering the backup task', error),
  );
}
