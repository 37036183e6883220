import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useContext, useEffect } from 'react';
import { AppState } from 'react-native';

import type { BackupEntry } from '@/models/backup/backupFile';
import type { BackupOverview } from '@/models/backup/backupStatus';
import type { IsoDate } from '@/models/dates';
import { TEMPORARY_DIRECTORY } from '@/services/FileStore';
import { useServices } from '@/services/Services';
import { isBackupReminderDue, runAutomaticBackup } from '@/storage/backup/automaticBackup';
import { setIcloudEnabled } from '@/storage/backup/backupState';
import { deleteBackup, downloadBackup, getBackupOverview } from '@/storage/backup/backupTargets';
import { importBackup, type ImportOutcome, type ImportRequest, recoverFromBackup } from '@/storage/backup/importBackup';
import type { ProgressListener } from '@/storage/backup/progress';
import { type BackupOutcome, saveManualBackup, writeExportFile } from '@/storage/backup/saveBackup';
import { deleteUnreferencedFiles } from '@/storage/photos/storedFiles';

import { DatabaseContext, useDatabaseQuery } from './database';

const QUERY_KEY = 'backup';
const UPLOAD_POLL_INTERVAL_MS = 10_000;
/** Leaves the first moments after opening the app to the user. */
const AUTOMATIC_BACKUP_DELAY_MS = 8000;

interface BackupCommands {
  saveManualBackup: (onProgress: ProgressListener) => Promise<BackupOutcome>;
  setIcloudEnabled: (isEnabled: boolean) => Promise<void>;
  writeExportFile: (onProgress: ProgressListener) => ReturnType<typeof writeExportFile>;
  downloadBackup: (entry: BackupEntry) => Promise<string>;
  deleteBackup: (entry: BackupEntry) => Promise<void>;
  importBackup: (request: ImportRequest) => Promise<ImportOutcome>;
}

export function useBackupCommands(): BackupCommands {
  const services = useServices();
  // Null on the startup failure screen.
  const database = useContext(DatabaseContext);
  return {
    saveManualBackup: (onProgress) => saveManualBackup(services, onProgress),
    setIcloudEnabled: (isEnabled) => setIcloudEnabled(services, isEnabled),
    writeExportFile: (onProgress) => writeExportFile(services, onProgress),
    downloadBackup: (entry) => downloadBackup(services, entry),
    deleteBackup: (entry) => deleteBackup(services, entry),
    async importBackup(request) {
      try {
        return await (database ? importBackup(database, services, request) : recoverFromBackup(services, request));
      } finally {
        if (request.path.startsWith(`${TEMPORARY_DIRECTORY}/`)) await deleteUnreferencedFiles(services, [request.path]);
      }
    },
  };
}

/** Backups are files, so no commit announces that they changed. */
export function useRefreshBackups(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => void queryClient.invalidateQueries({ queryKey: [QUERY_KEY] }), [queryClient]);
}

export function useBackupOverview(): UseQueryResult<BackupOverview> {
  const services = useServices();
  return useQuery({
    queryKey: [QUERY_KEY, 'overview'],
    queryFn: () => getBackupOverview(services),
    refetchInterval: ({ state }) =>
      state.data?.entries.some(({ uploadProblem }) => uploadProblem === 'pending') ? UPLOAD_POLL_INTERVAL_MS : false,
  });
}

export function useIsBackupReminderDue(today: IsoDate): boolean {
  const services = useServices();
  const query = useDatabaseQuery([QUERY_KEY, 'reminder', today], (database) => isBackupReminderDue(database, services));
  return query.data === true;
}

/** Runs a due backup after launch and on each return to the foreground, because the background task needs a network. */
export function useAutomaticBackups(): void {
  const services = useServices();
  const refreshBackups = useRefreshBackups();

  useEffect(() => {
    function startBackup(): void {
      runAutomaticBackup(services)
        .finally(refreshBackups)
        .catch((error: unknown) => services.logger.logError('Automatic backup', error));
    }

    let timeoutId = setTimeout(startBackup, AUTOMATIC_BACKUP_DELAY_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      clearTimeout(timeoutId);
      if (appState === 'active') timeoutId = setTimeout(startBackup, AUTOMATIC_BACKUP_DELAY_MS);
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [refreshBackups, services]);
}
