import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FractionBar } from '@/components/charts/FractionBar';
import { Button } from '@/components/controls/Button';
import type { IconName } from '@/components/Icon';
import { SafeScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Row } from '@/components/layout/Stack';
import { EmptyState } from '@/components/states/EmptyState';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { BackupPhase } from '@/models/backup/restoreSummary';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { RestoreConfirmation } from './RestoreConfirmation';
import { isStepCancellable, type TaskStep } from './useBackupTask';

const PHASE_ICONS: Record<BackupPhase, IconName> = {
  saving: 'content-save-outline',
  downloading: 'tray-arrow-down',
  validating: 'file-search-outline',
  savingSafetyBackup: 'shield-check-outline',
  replacing: 'backup-restore',
};

function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const { formatNumber } = useLocalization();
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <FractionBar fraction={fraction} />
      <Row justify="center">
        <ActivityIndicator color={colors.primary} />
        <AppText variant="labelStrong" color="secondaryText">
          {formatNumber(fraction, { style: 'percent' })}
        </AppText>
      </Row>
    </View>
  );
}

/** Takes the place of a screen while a task runs. A modal would keep iOS from presenting the share sheet. */
export function BackupTaskView({ step, onCancel }: { step: TaskStep; onCancel: () => void }): ReactElement {
  const { t } = useLocalization();
  if (step.type === 'confirmation') {
    return <RestoreConfirmation summary={step.summary} onConfirm={step.onConfirm} onCancel={onCancel} />;
  }
  const title = t(`backup:progress.${step.phase}`);
  return (
    <SafeScreen>
      <ScrollContent>
        <EmptyState icon={PHASE_ICONS[step.phase]} title={title} message={t('backup:progress.hint')}>
          <ProgressBar label={title} fraction={step.fraction} />
          {isStepCancellable(step) && <Button variant="text" label={t('common:actions.cancel')} onPress={onCancel} />}
        </EmptyState>
      </ScrollContent>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md, paddingVertical: SPACING.sm },
});
