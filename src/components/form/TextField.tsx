import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextBox } from '../controls/TextBox';
import { Field, type FieldProps } from './Field';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string | null> &
  Pick<
    TextInputProps,
    'multiline' | 'placeholder' | 'inputMode' | 'keyboardType' | 'autoCapitalize' | 'autoCorrect' | 'autoComplete'
  >;

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { control, name, label, isRequired, hint, warning, ...inputProps } = props;
  return (
    <Field<Values, string | null> {...{ control, name, label, isRequired, hint, warning }}>
      {({ value, onChange, hasError }) => (
        <TextBox {...inputProps} label={label} value={value ?? ''} onChangeText={onChange} hasError={hasError} />
      )}
    </Field>
  );
}
