import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useIsBackupReminderDue } from '@/hooks/backup';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useStackNavigation } from '@/screens/routes';

/** Renders nothing unless there are records and no copy of them has been saved outside the app for 30 days. */
export function BackupReminderNotice(): ReactElement | null {
  const { t, today } = useLocalization();
  const navigation = useStackNavigation();
  const isDue = useIsBackupReminderDue(today);
  if (!isDue) return null;
  return (
    <Notice
      icon="shield-alert-outline"
      tone="warning"
      title={t('backup:reminder.title')}
      message={t('backup:reminder.message')}
      action={{ label: t('backup:reminder.action'), onPress: () => navigation.navigate('Backup') }}
    />
  );
}
