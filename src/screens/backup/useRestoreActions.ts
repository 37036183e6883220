import { useShowToast } from '@/components/overlays/ToastProvider';
import { useBackupCommands } from '@/hooks/backup';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { BackupEntry } from '@/models/backup/backupFile';
import { useServices } from '@/services/Services';

import type { BackupTask, TaskControls } from './useBackupTask';

interface RestoreActions {
  restorePickedFile: () => void;
  restoreEntry: (entry: BackupEntry) => void;
}

export function useRestoreActions({ runTask }: BackupTask, onRestored?: () => void): RestoreActions {
  const { t } = useLocalization();
  const { filePicker, haptics } = useServices();
  const { downloadBackup, importBackup } = useBackupCommands();
  const showToast = useShowToast();

  function startRestore(getPath: (controls: TaskControls) => Promise<string | null>): void {
    runTask(t('backup:errors.notRestoredTitle'), async (controls) => {
      const path = await getPath(controls);
      if (path === null) return;
      const { confirmRestore, reportProgress } = controls;
      reportProgress('validating', 0);
      if ((await importBackup({ path, confirmRestore, onProgress: reportProgress })) === 'cancelled') return;
      haptics.playSuccess();
      showToast(t('backup:results.restored'));
      onRestored?.();
    });
  }

  return {
    restorePickedFile: () => startRestore(async () => (await filePicker.pickFile())?.path ?? null),
    restoreEntry: (entry) =>
      startRestore(({ reportProgress, cancellation }) => {
        if (entry.target === 'external') reportProgress('downloading', 0);
        return Promise.race([downloadBackup(entry), cancellation]);
      }),
  };
}
