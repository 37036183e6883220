import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { TextBox } from '@/components/controls/TextBox';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { Column } from '@/components/layout/Stack';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { isYearOnly } from '@/models/horses/birthDate';
import type { HorseFormValues } from '@/models/horses/horseForm';

export function BirthDateField({ control }: { control: Control<HorseFormValues> }): ReactElement {
  const { t } = useLocalization();
  const { value: birthDate, onChange: setBirthDate } = useController({ control, name: 'birthDate' }).field;
  const [isYearMode, setIsYearMode] = useState(birthDate !== null && isYearOnly(birthDate));
  // Switching the mode by mistake must not lose the full date.
  const [lastFullDate, setLastFullDate] = useState<string | null>(null);

  function switchMode(nextIsYearMode: boolean): void {
    if (nextIsYearMode) setLastFullDate(birthDate);
    setBirthDate(nextIsYearMode ? (birthDate?.slice(0, 4) ?? null) : lastFullDate);
    setIsYearMode(nextIsYearMode);
  }

  return (
    <Column gap="xs">
      {isYearMode ? (
        <Field<HorseFormValues, string | null> control={control} name="birthDate" label={t('horses:fields.birthYear')}>
          {({ value, onChange, hasError }) => (
            <TextBox
              label={t('horses:fields.birthYear')}
              inputMode="numeric"
              maxLength={4}
              value={value ?? ''}
              hasError={hasError}
              onChangeText={(text) => onChange(text === '' ? null : text)}
            />
          )}
        </Field>
      ) : (
        <DateField control={control} name="birthDate" label={t('horses:fields.birthDate')} isClearable />
      )}
      <SwitchRow label={t('horses:editor.yearOnly')} value={isYearMode} onChange={switchMode} />
    </Column>
  );
}
