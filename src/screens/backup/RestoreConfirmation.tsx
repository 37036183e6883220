import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/controls/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { SafeScreen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Notice } from '@/components/Notice';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { RestoreSummary } from '@/models/backup/restoreSummary';
import { getLocalDate } from '@/models/dates';
import { SPACING } from '@/theme/tokens';

import { CountComparison } from './CountComparison';
import { MissingFilesNotice } from './MissingFilesNotice';

interface RestoreConfirmationProps {
  summary: RestoreSummary;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestoreConfirmation({ summary, onConfirm, onCancel }: RestoreConfirmationProps): ReactElement {
  const { t, formatDate, formatTime } = useLocalization();
  const { createdAt } = summary;
  return (
    <SafeScreen>
      <ScrollContent>
        <View style={styles.header}>
          <Badge icon="check-decagram" tone="success" label={t('backup:preview.checked')} />
          <AppText role="heading" variant="heading">
            {t('backup:preview.title')}
          </AppText>
          <AppText color="secondaryText">
            {t('backup:preview.createdAt', { date: formatDate(getLocalDate(createdAt)), time: formatTime(createdAt) })}
          </AppText>
        </View>
        <CountComparison summary={summary} />
        <MissingFilesNotice count={summary.missingFileCount} />
        {summary.hasSafetyBackup && (
          <Notice icon="shield-check-outline" tone="info" message={t('backup:preview.safetyNotice')} />
        )}
        {summary.currentCounts === null && (
          <Notice icon="archive-outline" tone="info" message={t('backup:preview.recoveryNotice')} />
        )}
      </ScrollContent>
      <BottomBar>
        <Button isExpanded variant="outline" label={t('common:actions.cancel')} onPress={onCancel} />
        <Button isExpanded icon="backup-restore" label={t('backup:preview.confirm')} onPress={onConfirm} />
      </BottomBar>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
});
