import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { EmptySection } from '@/components/states/EmptyState';
import { useBackupCommands, useRefreshBackups } from '@/hooks/backup';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { BackupEntry } from '@/models/backup/backupFile';
import type { BackupOverview } from '@/models/backup/backupStatus';

import { BackupList } from './BackupList';

interface SavedBackupsSectionProps {
  overview: BackupOverview;
  onRestore: (entry: BackupEntry) => void;
  onShare: (entry: BackupEntry) => void;
}

export function SavedBackupsSection({ overview, onRestore, onShare }: SavedBackupsSectionProps): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { deleteBackup } = useBackupCommands();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useAction(t('backup:errors.notDeletedTitle'));
  const refreshBackups = useRefreshBackups();
  const showMenu = useShowMenu();
  const showToast = useShowToast();

  async function confirmAndDelete(entry: BackupEntry): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('backup:list.deleteTitle'),
      message: t('backup:list.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteBackup(entry).finally(refreshBackups);
    showToast(t('common:form.deleted'));
  }

  function showEntryMenu(entry: BackupEntry): void {
    const restoreLabel = entry.kind === 'safety' ? t('backup:actions.undoRestore') : t('backup:actions.restore');
    showMenu({
      title: formatDateTime(entry.createdAt),
      items: [
        { icon: 'backup-restore', label: restoreLabel, onPress: () => onRestore(entry) },
        entry.target === 'device' && {
          icon: 'export-variant',
          label: t('backup:actions.export'),
          onPress: () => onShare(entry),
        },
        {
          icon: 'trash-can-outline',
          label: t('common:actions.delete'),
          isDestructive: true,
          onPress: () => runAction(() => confirmAndDelete(entry)),
        },
      ],
    });
  }

  return (
    <Section title={t('backup:list.title')}>
      {overview.entries.length === 0 && <EmptySection message={t('backup:list.empty')} />}
      <BackupList overview={overview} onSelect={showEntryMenu} />
    </Section>
  );
}
