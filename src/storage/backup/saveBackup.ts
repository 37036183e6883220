import {
  type BackupIdentity,
  type BackupKind,
  type BackupTarget,
  formatBackupFileName,
  selectSurplusBackups,
} from '@/models/backup/backupFile';
import { getLocalDate } from '@/models/dates';
import { DomainError } from '@/models/DomainError';
import { TEMPORARY_DIRECTORY } from '@/services/FileStore';
import { deleteUnreferencedFiles } from '@/storage/photos/storedFiles';

import { type BackupServices, runWithBackupLock } from './backupServices';
import { getOrCreateInstallationId, readBackupState, updateBackupState } from './backupState';
import { accessStore, listBackups, refreshExternalBackups } from './backupTargets';
import type { ProgressListener } from './progress';
import { writeBackup, type WrittenBackup } from './writeBackup';

// Not the temporary directory, which a launch clears even while the background task is writing.
const INCOMPLETE_DIRECTORY = 'incomplete-backups';
const UNIQUE_SUFFIX_LENGTH = 4;

type NamedBackup = BackupIdentity & { fileName: string };

export interface BackupOutcome extends WrittenBackup {
  /** Why the backup was saved on the device only. Null after a copy, and when no directory is chosen. */
  externalError: DomainError | null;
}

/** Writes a backup and moves it to the device target once it is complete. The caller holds the backup lock. */
export async function saveDeviceBackup(
  services: BackupServices,
  kind: BackupKind,
  onProgress?: ProgressListener,
): Promise<NamedBackup & WrittenBackup> {
  const { clock, fileStore, idGenerator } = services;
  await deleteUnreferencedFiles(services, await fileStore.listFiles(INCOMPLETE_DIRECTORY));

  const installationId = await getOrCreateInstallationId(services);
  const identity = { createdAt: clock.getNow().toISOString(), kind, installationId };
  const fileName = formatBackupFileName(identity, idGenerator.createId().slice(-UNIQUE_SUFFIX_LENGTH));
  const path = `${INCOMPLETE_DIRECTORY}/${fileName}`;
  const writtenBackup = await writeBackup(services, path, onProgress);
  await accessStore(services, 'device', (store) => store.save(path));
  return { ...identity, ...writtenBackup, fileName };
}

async function pruneBackups(services: BackupServices, target: BackupTarget, newBackup: NamedBackup): Promise<void> {
  for (const { fileName } of selectSurplusBackups(await listBackups(services, target), newBackup)) {
    await accessStore(services, target, (store) => store.delete(fileName));
  }
}

async function completeBackup(services: BackupServices, target: BackupTarget, backup: NamedBackup): Promise<void> {
  await updateBackupState(services, () => ({ [target]: { lastBackupAt: backup.createdAt, failure: null } }));
  if (backup.kind !== 'automatic') return;
  await pruneBackups(services, target, backup).catch((error: unknown) =>
    services.logger.logError(`Pruning the ${target} backups`, error),
  );
}

function recordFailure(services: BackupServices, target: BackupTarget, error: unknown): Promise<void> {
  const failure = {
    failedAt: services.clock.getNow().toISOString(),
    isDiskFull: error instanceof DomainError && error.code === 'backup:errors.notEnoughSpace',
  };
  return updateBackupState(services, (state) => ({ [target]: { ...state[target], failure } }));
}

/** Copies a backup from the device to the external target, if one is set up. Returns the failure, or null. */
export async function copyToExternalTarget(services: BackupServices, backup: NamedBackup): Promise<DomainError | null> {
  const { kind, status } = await services.externalBackupStore.getLocation();
  const isTargetChosen = kind === 'icloud' ? (await readBackupState(services)).isIcloudEnabled : status !== 'notChosen';
  if (!isTargetChosen) return null;

  const path = await accessStore(services, 'device', (store) => store.download(backup.fileName));
  try {
    await accessStore(services, 'external', (store) => store.save(path));
  } catch (error) {
    await recordFailure(services, 'external', error);
    if (error instanceof DomainError) return error;
    throw error;
  }
  await completeBackup(services, 'external', backup);
  await refreshExternalBackups(services);
  return null;
}

/** Saves a backup on the device and then on the external target. The caller holds the backup lock. */
export async function saveToAllTargets(
  services: BackupServices,
  kind: BackupKind,
  onProgress?: ProgressListener,
): Promise<BackupOutcome> {
  const { missingFileCount, ...backup } = await saveDeviceBackup(services, kind, onProgress).catch(
    async (error: unknown) => {
      await recordFailure(services, 'device', error);
      throw error;
    },
  );
  await updateBackupState(services, () => ({ missingFileCount }));
  await completeBackup(services, 'device', backup);
  return { missingFileCount, externalError: await copyToExternalTarget(services, backup) };
}

export function saveManualBackup(services: BackupServices, onProgress?: ProgressListener): Promise<BackupOutcome> {
  return runWithBackupLock(services.fileStore, () => saveToAllTargets(services, 'manual', onProgress));
}

/**
 * Writes a backup for the share sheet. It is not recorded as saved, because a share does not report its result. The
 * file stays until the next launch, because the receiving app may read it after the sheet has closed.
 */
export function writeExportFile(
  services: BackupServices,
  onProgress?: ProgressListener,
): Promise<WrittenBackup & { path: string }> {
  const path = `${TEMPORARY_DIRECTORY}/Foalio-${getLocalDate(services.clock.getNow())}.json`;
  return runWithBackupLock(services.fileStore, async () => ({
    path,
    ...(await writeBackup(services, path, onProgress)),
  }));
}
