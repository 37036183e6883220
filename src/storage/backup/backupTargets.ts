import { type BackupEntry, type BackupTarget, createBackupEntries, sortNewestFirst } from '@/models/backup/backupFile';
import { type BackupOverview, findExternalCopyDate } from '@/models/backup/backupStatus';
import { DomainError } from '@/models/DomainError';
import type { BackupStore } from '@/services/BackupStore';

import { type BackupServices, runWithBackupLock } from './backupServices';
import { readBackupState, updateBackupState } from './backupState';
import { createDeviceBackupStore } from './deviceBackupStore';

/** Runs `operation` on the store of `target`. Any failure of the external store becomes an error that names it. */
export async function accessStore<Result>(
  { externalBackupStore, fileStore, logger }: BackupServices,
  target: BackupTarget,
  operation: (store: BackupStore) => Promise<Result>,
): Promise<Result> {
  if (target === 'device') return operation(createDeviceBackupStore(fileStore));

  const { kind, status } = await externalBackupStore.getLocation();
  if (status !== 'available') {
    throw new DomainError(`backup:errors.${kind}Unavailable`, `Expected ${kind} status "available", found "${status}"`);
  }
  try {
    return await operation(externalBackupStore);
  } catch (error) {
    logger.logError(`Accessing the ${kind} backup store`, error);
    throw new DomainError(`backup:errors.${kind}Failed`, `The ${kind} backup store failed: ${String(error)}`);
  }
}

/** Returns the backups of `target`, newest first. */
export async function listBackups(services: BackupServices, target: BackupTarget): Promise<BackupEntry[]> {
  return createBackupEntries(target, await accessStore(services, target, (store) => store.list()));
}

/** Returns the `FileStore` path at which the backup can be read. */
export function downloadBackup(services: BackupServices, { target, fileName }: BackupEntry): Promise<string> {
  return accessStore(services, target, (store) => store.download(fileName));
}

export function deleteBackup(services: BackupServices, { target, fileName }: BackupEntry): Promise<void> {
  return runWithBackupLock(services.fileStore, () => accessStore(services, target, (store) => store.delete(fileName)));
}

/** Lists the external target and records the date of its newest copy. Returns null when it cannot be listed. */
export async function refreshExternalBackups(services: BackupServices): Promise<BackupEntry[] | null> {
  try {
    const entries = await listBackups(services, 'external');
    await updateBackupState(services, () => ({ externalCopyAt: findExternalCopyDate(entries) }));
    return entries;
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

export async function getBackupOverview(services: BackupServices): Promise<BackupOverview> {
  const externalLocation = await services.externalBackupStore.getLocation();
  const externalEntries = await refreshExternalBackups(services);
  return {
    externalLocation,
    entries: sortNewestFirst([...(await listBackups(services, 'device')), ...(externalEntries ?? [])]),
    hasExternalListingFailed: externalEntries === null && externalLocation.status === 'available',
    state: await readBackupState(services),
  };
}
