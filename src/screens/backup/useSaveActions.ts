import { useShowToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useBackupCommands } from '@/hooks/backup';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { BackupEntry } from '@/models/backup/backupFile';
import { BACKUP_MEDIA_TYPE } from '@/models/backup/backupFormat';
import { useServices } from '@/services/Services';

import type { BackupTask, TaskControls } from './useBackupTask';

export interface SaveActions {
  saveBackup: () => void;
  /** Turns iCloud on, for this backup and all later ones. */
  saveToIcloud: () => void;
  disableIcloud: () => void;
  /** Asks for a directory and saves a backup there at once. */
  saveToNewDirectory: () => void;
  shareBackup: () => void;
  shareEntry: (entry: BackupEntry) => void;
}

export function useSaveActions({ runTask }: BackupTask): SaveActions {
  const { t } = useLocalization();
  const { externalBackupStore, shareSheet } = useServices();
  const { downloadBackup, saveManualBackup, setIcloudEnabled, writeExportFile } = useBackupCommands();
  const { showError, showMessage } = useDialogs();
  const showToast = useShowToast();
  const errorTitle = t('backup:errors.notSavedTitle');

  async function saveAndReport({ reportProgress }: TaskControls): Promise<void> {
    // The first report of the backup itself comes late when an automatic backup is still running.
    reportProgress('saving', 0);
    const { externalError } = await saveManualBackup((fraction) => reportProgress('saving', fraction));
    if (externalError) showError(externalError, t('backup:results.savedOnDeviceOnly'));
    else showToast(t('backup:results.saved'));
  }

  return {
    saveBackup: () => runTask(errorTitle, saveAndReport),
    saveToIcloud: () =>
      runTask(errorTitle, async (controls) => {
        await setIcloudEnabled(true);
        await saveAndReport(controls);
      }),
    disableIcloud: () => runTask(t('common:errors.notSavedTitle'), () => setIcloudEnabled(false)),
    saveToNewDirectory: () =>
      runTask(errorTitle, async (controls) => {
        if (await externalBackupStore.chooseDirectory?.()) await saveAndReport(controls);
      }),
    shareEntry: (entry) =>
      runTask(t('backup:errors.notExportedTitle'), async () =>
        shareSheet.shareFile(await downloadBackup(entry), BACKUP_MEDIA_TYPE),
      ),
    shareBackup: () =>
      runTask(t('backup:errors.notExportedTitle'), async ({ reportProgress }) => {
        reportProgress('saving', 0);
        const { path, missingFileCount: count } = await writeExportFile((fraction) =>
          reportProgress('saving', fraction),
        );
        reportProgress('saving', 1);
        await shareSheet.shareFile(path, BACKUP_MEDIA_TYPE);
        if (count > 0) showMessage(t('backup:results.missingFilesTitle'), t('backup:results.missingFiles', { count }));
      }),
  };
}
