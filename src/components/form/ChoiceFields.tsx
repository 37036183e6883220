import type { ReactElement } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import type { Option } from '../controls/option';
import { RadioPills } from '../controls/RadioPills';
import { Select } from '../controls/Select';
import { SwitchRow } from '../controls/SwitchRow';
import { Field, type FieldProps } from './Field';

interface ChoiceFieldProps<Values extends FieldValues, Value> extends FieldProps<Values, Value | null | undefined> {
  options: readonly Option<Value>[];
}

/** For up to about five options, all visible. */
export function RadioField<Values extends FieldValues>(props: ChoiceFieldProps<Values, string>): ReactElement {
  const { options, ...fieldProps } = props;
  return (
    <Field<Values, string | null | undefined> {...fieldProps}>
      {({ value, onChange }) => <RadioPills label={props.label} options={options} value={value} onChange={onChange} />}
    </Field>
  );
}

/** For a longer list, chosen in a bottom sheet. */
export function SelectField<Values extends FieldValues>(
  props: ChoiceFieldProps<Values, string | number> & { isClearable?: boolean },
): ReactElement {
  const { options, isClearable, ...fieldProps } = props;
  return (
    <Field<Values, string | number | null | undefined> {...fieldProps}>
      {(binding) => (
        <Select
          {...binding}
          label={props.label}
          options={options}
          onClear={isClearable ? () => binding.onChange(null) : undefined}
        />
      )}
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values, boolean>): ReactElement {
  const { control, name, label, hint } = props;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <SwitchRow label={label} hint={hint ?? undefined} value={field.value} onChange={field.onChange} />
      )}
    />
  );
}
