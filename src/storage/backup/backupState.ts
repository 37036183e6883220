import { z } from 'zod';

import { type BackupState, backupStateSchema, INITIAL_BACKUP_STATE } from '@/models/backup/backupStatus';
import { CACHE_DIRECTORY } from '@/services/FileStore';
import { readJsonFile, saveJsonFile } from '@/services/jsonFiles';
import { createFileStoreLock } from '@/storage/operationQueue';

import type { BackupServices } from './backupServices';

// The state is a file, not a table, so a restore cannot replace it and a damaged database cannot hide it.
const STATE_PATH = 'state/backup.json';

// A system transfer copies everything but the cache to a new phone, which must not inherit the id. If the system
// clears the cache, the external backups with the earlier id are no longer pruned, which loses nothing.
const INSTALLATION_ID_PATH = `${CACHE_DIRECTORY}/installation-id.json`;
const INSTALLATION_ID_LENGTH = 8;

const runWithStateLock = createFileStoreLock();

export async function readBackupState(services: BackupServices): Promise<BackupState> {
  return (await readJsonFile(services, STATE_PATH, backupStateSchema)) ?? INITIAL_BACKUP_STATE;
}

type StateUpdater = (state: BackupState) => Partial<BackupState>;

function writeBackupState(services: BackupServices, getChanges: StateUpdater): Promise<void> {
  return runWithStateLock(services.fileStore, async () => {
    const state = await readBackupState(services);
    await saveJsonFile(services, STATE_PATH, { ...state, ...getChanges(state) });
  });
}

/** A failure is only logged: it must not turn a finished backup into a failed one, or hide why a backup failed. */
export function updateBackupState(services: BackupServices, getChanges: StateUpdater): Promise<void> {
  return writeBackupState(services, getChanges).catch((error: unknown) =>
    services.logger.logError('Saving the backup state', error),
  );
}

/** Unlike `updateBackupState` it rejects on failure, because the user must know that the choice was not stored. */
export function setIcloudEnabled(services: BackupServices, isIcloudEnabled: boolean): Promise<void> {
  return writeBackupState(services, () => ({ isIcloudEnabled }));
}

export async function getOrCreateInstallationId(services: BackupServices): Promise<string> {
  const storedId = await readJsonFile(services, INSTALLATION_ID_PATH, z.string());
  if (storedId !== null) return storedId;
  const installationId = services.idGenerator.createId().slice(-INSTALLATION_ID_LENGTH);
  await saveJsonFile(services, INSTALLATION_ID_PATH, installationId);
  return installationId;
}
