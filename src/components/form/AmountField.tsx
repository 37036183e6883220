import { type ReactElement, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatAmountInput, formatMoney } from '@/i18n/moneyLabels';
import { parseAmount } from '@/i18n/parseAmount';

import { TextBox } from '../controls/TextBox';
import { Field, type FieldProps } from './Field';

const EXAMPLE_AMOUNT = 125_050;

/** Edits minor units of `currency`, and shows below the input how the text was read. */
export function AmountField<Values extends FieldValues>(
  props: FieldProps<Values, number | null> & { currency: string },
): ReactElement {
  const { currency, ...fieldProps } = props;
  const localization = useLocalization();
  const { t, locale } = localization;
  const amount: number | null = useWatch({ control: props.control, name: props.name }) ?? null;
  const [typedInput, setTypedInput] = useState<{ text: string; amount: number | null; currency: string } | null>(null);

  /** Blank text is null. Unreadable text is NaN, which `amountSchema` rejects. */
  function parseText(text: string): number | null {
    return text.trim() === '' ? null : (parseAmount(text, { locale, currency }) ?? NaN);
  }

  /** Shows the text as typed, unless the amount or its currency was set from elsewhere. */
  function getText(): string {
    const isTypedAmount = typedInput?.amount === amount && typedInput.currency === currency;
    if (typedInput && (isTypedAmount || Number.isNaN(amount))) return typedInput.text;
    return amount === null ? '' : formatAmountInput(localization, amount, currency);
  }

  function describeIssue(issueCode: string): string | undefined {
    if (amount === null || issueCode === 'custom') return undefined;
    if (issueCode === 'too_big') return t('finances:errors.amountTooLarge');
    return t('finances:errors.unreadableAmount', {
      example: formatAmountInput(localization, EXAMPLE_AMOUNT, currency),
    });
  }

  const hint = amount !== null && Number.isInteger(amount) ? formatMoney(localization, amount, currency) : props.hint;
  return (
    <Field<Values, number | null> {...fieldProps} hint={hint} describeIssue={describeIssue}>
      {({ onChange, hasError }) => (
        <TextBox
          label={props.label}
          inputMode="decimal"
          value={getText()}
          hasError={hasError}
          onChangeText={(text) => {
            const typedAmount = parseText(text);
            setTypedInput({ text, amount: typedAmount, currency });
            onChange(typedAmount);
          }}
        />
      )}
    </Field>
  );
}
