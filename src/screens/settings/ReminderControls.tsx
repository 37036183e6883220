import type { ReactElement } from 'react';

import { createOptions } from '@/components/controls/option';
import { Select } from '@/components/controls/Select';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { FieldFrame } from '@/components/form/Field';
import { useAction } from '@/components/overlays/useAction';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { LEAD_DAYS_LIMITS } from '@/models/settings/settings';
import { ReminderNotice } from '@/screens/calendar/ReminderNotice';

const LEAD_DAY_COUNTS = Array.from({ length: LEAD_DAYS_LIMITS.max + 1 }, (_value, index) => index);

export function ReminderControls(): ReactElement {
  const { t } = useLocalization();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { runAction } = useAction();
  return (
    <>
      <ReminderNotice />
      <SwitchRow
        label={t('settings:reminders.enabled')}
        hint={t('settings:reminders.hint')}
        value={settings.areRemindersEnabled}
        onChange={(areRemindersEnabled) => runAction(() => updateSettings({ areRemindersEnabled }))}
      />
      {settings.areRemindersEnabled && (
        <FieldFrame label={t('settings:reminders.leadDays')}>
          <Select
            label={t('settings:reminders.leadDays')}
            options={createOptions(LEAD_DAY_COUNTS, (count) =>
              count === 0 ? t('settings:reminders.sameDay') : t('settings:reminders.daysBefore', { count }),
            )}
            value={settings.leadDays}
            onChange={(leadDays) => runAction(() => updateSettings({ leadDays }))}
          />
        </FieldFrame>
      )}
    </>
  );
}
