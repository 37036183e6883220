import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { createOptions } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { StackScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { useAction } from '@/components/overlays/useAction';
import { QueryView } from '@/components/states/QueryView';
import { useBackupOverview } from '@/hooks/backup';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { AUTO_BACKUP_FREQUENCIES } from '@/models/settings/settings';

import { BackupTaskView } from './BackupTaskView';
import { MissingFilesNotice } from './MissingFilesNotice';
import { ProtectionCard } from './ProtectionCard';
import { SavedBackupsSection } from './SavedBackupsSection';
import { TargetsSection } from './TargetsSection';
import { useBackupTask } from './useBackupTask';
import { useRestoreActions } from './useRestoreActions';
import { useSaveActions } from './useSaveActions';

function FrequencySection(): ReactElement {
  const { t } = useLocalization();
  const { autoBackup } = useSettings();
  const updateSettings = useUpdateSettings();
  const { runAction } = useAction();
  return (
    <Section title={t('backup:automatic.title')}>
      <SegmentedControl
        label={t('backup:automatic.title')}
        options={createOptions(AUTO_BACKUP_FREQUENCIES, (frequency) => t(`backup:automatic.${frequency}`))}
        value={autoBackup}
        onChange={(frequency) => runAction(() => updateSettings({ autoBackup: frequency }))}
      />
      <AppText variant="detail" color="secondaryText">
        {autoBackup === 'off' ? t('backup:automatic.offHint') : t('backup:automatic.onHint')}
      </AppText>
    </Section>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useLocalization();
  const overviewQuery = useBackupOverview();
  const task = useBackupTask();
  const saveActions = useSaveActions(task);
  const { restoreEntry, restorePickedFile } = useRestoreActions(task);
  usePreventRemove(task.step !== null, task.cancelTask);

  if (task.step) return <BackupTaskView step={task.step} onCancel={task.cancelTask} />;
  return (
    <StackScreen title={t('backup:title')}>
      <QueryView query={overviewQuery}>
        {(overview) => (
          <ScrollContent>
            <ProtectionCard overview={overview} onSave={saveActions.saveBackup} />
            <MissingFilesNotice count={overview.state.missingFileCount} />
            <TargetsSection overview={overview} actions={saveActions} />
            <FrequencySection />
            <Section title={t('backup:transfer.title')}>
              <ListCard>
                <ListRow
                  tile={{ icon: 'export-variant', tone: 'success' }}
                  title={t('backup:transfer.export')}
                  subtitle={t('backup:transfer.exportHint')}
                  onPress={saveActions.shareBackup}
                />
                <ListRow
                  tile={{ icon: 'tray-arrow-down', tone: 'info' }}
                  title={t('backup:transfer.import')}
                  subtitle={t('backup:transfer.importHint')}
                  onPress={restorePickedFile}
                />
              </ListCard>
            </Section>
            <SavedBackupsSection overview={overview} onRestore={restoreEntry} onShare={saveActions.shareEntry} />
          </ScrollContent>
        )}
      </QueryView>
    </StackScreen>
  );
}
