import type { Localization } from '@/i18n/localization';
import type { ScheduleResult } from '@/services/Scheduler';
import type { Database } from '@/storage/database';

import { rebuildReminders, type ReminderServices } from './rebuildReminders';

const RETRY_DELAY_MS = 15_000;

export type ReminderStatus = ScheduleResult | 'failed';

interface ReminderSync {
  /** Starts a rebuild. All requests made during a rebuild share one more rebuild after it. */
  requestRebuild: (localization: Localization) => void;
  /** Drops the queued rebuild and the retry, until the next request. */
  cancelRebuilds: () => void;
}

/** Runs rebuilds one at a time and retries a failed one. There is no debounce: timers stop when the phone locks. */
export function createReminderSync(
  database: Database,
  services: ReminderServices,
  onStatusChange: (status: ReminderStatus) => void,
): ReminderSync {
  let queuedLocalization: Localization | null = null;
  let isRunning = false;
  let isCancelled = false;
  // Android's prompt ends with a return to the foreground, whose rebuild must not ask a second time.
  let canRequestPermission = true;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function runRebuild(localization: Localization): Promise<ReminderStatus> {
    clearTimeout(retryTimeoutId);
    try {
      const result = await rebuildReminders(database, services, { localization, canRequestPermission });
      if (result === 'denied') canRequestPermission = false;
      return result;
    } catch (error) {
      services.logger.logError('Rebuilding reminders', error);
      if (!isCancelled) retryTimeoutId = setTimeout(() => requestRebuild(localization), RETRY_DELAY_MS);
      return 'failed';
    }
  }

  async function runQueuedRebuilds(): Promise<void> {
    isRunning = true;
    while (queuedLocalization) {
      const localization = queuedLocalization;
      queuedLocalization = null;
      onStatusChange(await runRebuild(localization));
    }
    isRunning = false;
  }

  function requestRebuild(localization: Localization): void {
    isCancelled = false;
    queuedLocalization = localization;
    if (!isRunning) void runQueuedRebuilds();
  }

  function cancelRebuilds(): void {
    isCancelled = true;
    queuedLocalization = null;
    clearTimeout(retryTimeoutId);
  }

  return { requestRebuild, cancelRebuilds };
}
