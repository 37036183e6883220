import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { rescaleAmount } from '@/models/finances/money';

import { CurrencySelect } from '../controls/CurrencySelect';
import { Field, type FieldProps } from './Field';

interface CurrencyFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  /** Must pass each amount of the form through `rescale`: 100 is 10,000 minor units of EUR, but 100 of JPY. */
  onRescale: (rescale: (amount: number) => number) => void;
}

export function CurrencyField<Values extends FieldValues>(props: CurrencyFieldProps<Values>): ReactElement {
  const { onRescale, ...fieldProps } = props;
  return (
    <Field<Values, string> {...fieldProps}>
      {({ value, onChange }) => (
        <CurrencySelect
          label={props.label}
          value={value}
          onChange={(currency) => {
            onRescale((amount) => rescaleAmount(amount, value, currency));
            onChange(currency);
          }}
        />
      )}
    </Field>
  );
}
