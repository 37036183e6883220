import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { useDatePickers } from '@/components/overlays/DatePickerProvider';
import { useAction } from '@/components/overlays/useAction';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { Instant } from '@/models/dates';

interface TimeRowProps {
  title: string;
  value: Instant | null;
  /** Where the picker starts while `value` is null. */
  suggestedValue: Instant;
  onChange: (value: Instant) => Promise<void>;
}

export function TimeRow({ title, value, suggestedValue, onChange }: TimeRowProps): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const { pickDateTime } = useDatePickers();
  const { runAction } = useAction();

  async function editTime(): Promise<void> {
    const pickedValue = await pickDateTime({ title, initialValue: value ?? suggestedValue });
    if (pickedValue) await onChange(pickedValue);
  }

  return (
    <ListRow
      tile={{ icon: 'clock-outline', tone: 'neutral' }}
      title={title}
      subtitle={value ? formatDateTime(value) : t('foaling:notRecorded')}
      onPress={() => runAction(editTime)}
    />
  );
}
