import { min } from 'drizzle-orm';

import { BACKUP_SCHEMA_VERSION } from '@/models/backup/backupFormat';
import { isBackupDue, isExternalCopyOverdue } from '@/models/backup/backupSchedule';
import type { BackupState } from '@/models/backup/backupStatus';
import { getLocalDate } from '@/models/dates';
import type { Settings } from '@/models/settings/settings';
import { createDatabase, type Database } from '@/storage/database';
import { getSettings } from '@/storage/repositories/settings/settings';
import { horses } from '@/storage/schema';

import { type BackupServices, runWithBackupLock } from './backupServices';
import { readBackupState } from './backupState';
import { listBackups, refreshExternalBackups } from './backupTargets';
import { copyToExternalTarget, saveToAllTargets } from './saveBackup';
import { readSnapshot } from './snapshot';
import { hasRecords } from './tableContents';
import { queryNumber } from './tableRows';

/** Returns "off" for a database without records, whose backups would displace useful ones. */
function readEffectiveFrequency(services: BackupServices): Promise<Settings['autoBackup']> {
  return readSnapshot(services, async (snapshot) => {
    // After an app update, the background task can run before a launch has migrated the database.
    const isMigrated = (await queryNumber(snapshot, 'PRAGMA user_version')) === BACKUP_SCHEMA_VERSION;
    if (!isMigrated || !(await hasRecords(snapshot))) return 'off';
    return (await getSettings(createDatabase(snapshot, services))).autoBackup;
  });
}

/** Repeats a copy to the external target that failed or was interrupted. */
async function resumeExternalCopy(services: BackupServices, { external }: BackupState): Promise<void> {
  const newestBackup = (await listBackups(services, 'device')).find(({ kind }) => kind !== 'safety');
  if (newestBackup && (external.lastBackupAt === null || external.lastBackupAt < newestBackup.createdAt)) {
    await copyToExternalTarget(services, newestBackup);
  }
}

/** Saves an automatic backup if one is due. It needs no open `Database`, so the background task can call it. */
export function runAutomaticBackup(services: BackupServices): Promise<void> {
  return runWithBackupLock(services.fileStore, async () => {
    const frequency = await readEffectiveFrequency(services);
    const state = await readBackupState(services);
    if (isBackupDue(frequency, state.device.lastBackupAt, getLocalDate(services.clock.getNow()))) {
      await saveToAllTargets(services, 'automatic');
      return;
    }
    const isExternalReachable = (await refreshExternalBackups(services)) !== null;
    if (isExternalReachable && frequency !== 'off') await resumeExternalCopy(services, state);
  });
}

/** Returns whether records have been without a copy outside the app for 30 days. */
export async function isBackupReminderDue(database: Database, services: BackupServices): Promise<boolean> {
  const { externalCopyAt } = await readBackupState(services);
  return database.read(async ({ orm, connection, getToday }) => {
    if (!(await hasRecords(connection))) return false;
    if (externalCopyAt !== null) return isExternalCopyOverdue(externalCopyAt, getToday());
    const [firstHorse] = await orm.select({ createdAt: min(horses.createdAt) }).from(horses);
    // Only horses carry a creation time. Records of unknown age count as overdue.
    return !firstHorse?.createdAt || isExternalCopyOverdue(firstHorse.createdAt, getToday());
  });
}
