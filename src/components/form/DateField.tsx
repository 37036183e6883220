import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/Services';

import { SelectBox } from '../controls/SelectBox';
import { useDatePickers } from '../overlays/DatePickerProvider';
import { useAction } from '../overlays/useAction';
import { Field, type FieldProps } from './Field';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values, string | null> {
  /** Makes the value an `Instant` instead of an `IsoDate`. */
  hasTime?: boolean;
  allowsFuture?: boolean;
  isClearable?: boolean;
}

export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>): ReactElement {
  const { hasTime = false, allowsFuture, isClearable = false, ...fieldProps } = props;
  const { today, formatDate, formatDateTime } = useLocalization();
  const { clock } = useServices();
  const { pickDate, pickDateTime } = useDatePickers();
  const { runAction } = useAction();
  const formatValue = hasTime ? formatDateTime : formatDate;

  function pickValue(value: string | null): Promise<string | null> {
    const options = { title: props.label, allowsFuture };
    return hasTime
      ? pickDateTime({ ...options, initialValue: value ?? clock.getNow().toISOString() })
      : pickDate({ ...options, initialValue: value ?? today });
  }

  return (
    <Field<Values, string | null> {...fieldProps}>
      {({ value, onChange, hasError }) => (
        <SelectBox
          label={props.label}
          icon={hasTime ? 'clock-outline' : 'calendar-blank-outline'}
          valueText={value && formatValue(value)}
          hasError={hasError}
          onPress={() => runAction(async () => onChange((await pickValue(value)) ?? value))}
          onClear={isClearable ? () => onChange(null) : undefined}
        />
      )}
    </Field>
  );
}
