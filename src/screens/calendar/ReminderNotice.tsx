import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useAction } from '@/components/overlays/useAction';
import { useReminderState } from '@/hooks/reminders';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/Services';

/** Renders nothing unless a reminder exists that could not be scheduled. */
export function ReminderNotice(): ReactElement | null {
  const { t } = useLocalization();
  const { linkOpener } = useServices();
  const { status, requestRebuild } = useReminderState();
  const { runAction } = useAction(t('calendar:notice.deniedTitle'));

  if (status === 'scheduled') return null;
  if (status === 'failed') {
    return (
      <Notice
        icon="bell-alert-outline"
        tone="error"
        title={t('calendar:notice.failedTitle')}
        message={t('calendar:notice.failedMessage')}
        action={{ label: t('calendar:notice.retry'), onPress: requestRebuild }}
      />
    );
  }
  return (
    <Notice
      icon="bell-off-outline"
      tone="warning"
      title={t('calendar:notice.deniedTitle')}
      message={t('calendar:notice.deniedMessage')}
      action={{ label: t('calendar:notice.openSettings'), onPress: () => runAction(linkOpener.openSystemSettings) }}
    />
  );
}
