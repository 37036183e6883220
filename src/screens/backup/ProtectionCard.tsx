import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { IconTile, type TonedIcon } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import type { Localization } from '@/i18n/localization';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { isExternalCopyOverdue } from '@/models/backup/backupSchedule';
import { type BackupOverview, findExternalCopyDate } from '@/models/backup/backupStatus';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

function describeProtection(
  { t, today, formatDateTime }: Localization,
  { entries }: BackupOverview,
): TonedIcon & { title: string; message: string } {
  const warningTile = { icon: 'shield-alert-outline', tone: 'warning' } as const;
  const copyCreatedAt = findExternalCopyDate(entries);
  if (copyCreatedAt === null) {
    return {
      ...warningTile,
      title: t('backup:status.unprotectedTitle'),
      message: t('backup:status.unprotectedMessage'),
    };
  }
  const message = t('backup:status.protectedMessage', { date: formatDateTime(copyCreatedAt) });
  return isExternalCopyOverdue(copyCreatedAt, today)
    ? { ...warningTile, title: t('backup:status.outdatedTitle'), message }
    : { icon: 'shield-check-outline', tone: 'success', title: t('backup:status.protectedTitle'), message };
}

/** Says whether the records would survive an uninstall, and holds the screen's main action. */
export function ProtectionCard({ overview, onSave }: { overview: BackupOverview; onSave: () => void }): ReactElement {
  const localization = useLocalization();
  const { isCompact } = useTheme();
  const { icon, tone, title, message } = describeProtection(localization, overview);
  return (
    <Card>
      <View style={[styles.header, !isCompact && styles.row]}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      </View>
      <AppText variant="detail" color="secondaryText">
        {message}
      </AppText>
      <Button icon="content-save-outline" label={localization.t('backup:actions.backUpNow')} onPress={onSave} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
});
