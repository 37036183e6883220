import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseFormValues } from '@/models/horses/horseForm';
import { getMicrochipWarning } from '@/models/horses/microchip';

export function MicrochipField({ control }: { control: Control<HorseFormValues> }): ReactElement {
  const { t } = useLocalization();
  const warning = getMicrochipWarning(useWatch({ control, name: 'microchip' }) ?? '');
  const warningText =
    warning?.kind === 'digitCount'
      ? t('horses:editor.microchipDigitCount', { digitCount: warning.digitCount })
      : warning && t('horses:editor.microchipNotNumeric');
  return (
    <TextField
      control={control}
      name="microchip"
      label={t('horses:fields.microchip')}
      warning={warningText}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
    />
  );
}
