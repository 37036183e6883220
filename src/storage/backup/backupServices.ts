import type { Services } from '@/services/Services';
import { createFileStoreLock } from '@/storage/operationQueue';

export type BackupServices = Pick<
  Services,
  'appInfo' | 'clock' | 'externalBackupStore' | 'fileStore' | 'idGenerator' | 'logger' | 'sqlDriver'
>;

/** Held for the whole of a backup, export, restore or deletion. Saving a record never waits for it. */
export const runWithBackupLock = createFileStoreLock();
