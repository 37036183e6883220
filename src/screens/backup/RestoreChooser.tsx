import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, BackHandler, Platform } from 'react-native';

import { Button } from '@/components/controls/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { SafeScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { Notice } from '@/components/Notice';
import { EmptySection, EmptyState } from '@/components/states/EmptyState';
import { useBackupOverview, useRefreshBackups } from '@/hooks/backup';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { BackupEntry } from '@/models/backup/backupFile';
import { useServices } from '@/services/Services';

import { BackupList } from './BackupList';
import { BackupTaskView } from './BackupTaskView';
import { useBackupTask } from './useBackupTask';
import { useRestoreActions } from './useRestoreActions';

function FoundBackupsSection({ onSelect }: { onSelect: (entry: BackupEntry) => void }): ReactElement {
  const { t } = useLocalization();
  const { data: overview, isError, isFetching } = useBackupOverview();
  const refreshBackups = useRefreshBackups();
  return (
    <Section
      title={t('backup:chooser.found')}
      action={{ label: t('backup:chooser.searchAgain'), onPress: refreshBackups }}
    >
      {isFetching && !overview?.entries.length && <ActivityIndicator aria-label={t('common:states.loading')} />}
      {isError && <Notice icon="alert-circle-outline" tone="error" message={t('common:states.loadFailedTitle')} />}
      {overview?.externalLocation.status === 'unavailable' && (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          message={t(`backup:errors.${overview.externalLocation.kind}Unavailable`)}
        />
      )}
      {!isFetching && overview?.entries.length === 0 && <EmptySection message={t('backup:chooser.noneFound')} />}
      {overview && <BackupList overview={overview} onSelect={onSelect} />}
    </Section>
  );
}

/** The restore page of onboarding and of the startup failure screen. It needs neither a navigator nor a database. */
export function RestoreChooser({
  onClose,
  onRestored,
}: {
  onClose: () => void;
  onRestored?: () => void;
}): ReactElement {
  const { t } = useLocalization();
  const { externalBackupStore } = useServices();
  const externalKind = useBackupOverview().data?.externalLocation.kind;
  const task = useBackupTask();
  const { restoreEntry, restorePickedFile } = useRestoreActions(task, onRestored);
  const goBack = task.step ? task.cancelTask : onClose;

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [goBack]);

  function chooseDirectory(): void {
    task.runTask(t('backup:errors.notRestoredTitle'), async () => void (await externalBackupStore.chooseDirectory?.()));
  }

  if (task.step) return <BackupTaskView step={task.step} onCancel={task.cancelTask} />;
  return (
    <SafeScreen>
      <ScrollContent>
        <EmptyState icon="backup-restore" title={t('backup:chooser.title')} message={t('backup:chooser.message')}>
          <Button icon="file-outline" label={t('backup:actions.chooseFile')} onPress={restorePickedFile} />
          {externalKind === 'directory' && (
            <Button
              variant="text"
              icon="folder-outline"
              label={t('backup:actions.chooseDirectory')}
              onPress={chooseDirectory}
            />
          )}
        </EmptyState>
        <FoundBackupsSection onSelect={restoreEntry} />
      </ScrollContent>
      <BottomBar>
        <Button isExpanded variant="outline" label={t('common:actions.back')} onPress={onClose} />
      </BottomBar>
    </SafeScreen>
  );
}
