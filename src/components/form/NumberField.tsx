import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { parseDecimal } from '@/i18n/parseDecimal';
import type { NumberLimits } from '@/models/validation';

import { AppText } from '../AppText';
import { TextBox } from '../controls/TextBox';
import { Field, type FieldProps } from './Field';

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values, number | null> {
  /** The limits of the value's schema, which the error message names. */
  limits: NumberLimits;
  /** A function returns the plural form of the unit for a count. */
  unit?: string | ((count: number) => string);
  isInteger?: boolean;
}

/** Blank text is null. Unreadable text is NaN, which every number schema rejects. */
function parseFieldText(text: string): number | null {
  return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
}

export function NumberField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactElement {
  const { limits, unit = '', isInteger = false, ...fieldProps } = props;
  const { t, formatNumber } = useLocalization();
  const [typedText, setTypedText] = useState('');

  /** Shows the text as typed, unless the form value was set from elsewhere. */
  function getText(value: number | null = null): string {
    if (Object.is(parseFieldText(typedText), value)) return typedText;
    return value === null ? '' : formatNumber(value, { useGrouping: false, maximumFractionDigits: 10 });
  }

  function getUnit(value: number | null = null): string {
    if (typeof unit === 'string') return unit;
    return unit(value === null || Number.isNaN(value) ? limits.max : value);
  }

  function describeIssue(issueCode: string, value: number | null): string | undefined {
    if (issueCode === 'too_small' || issueCode === 'too_big') {
      const max = `${formatNumber(limits.max)} ${getUnit(limits.max)}`.trim();
      return t('common:errors.numberOutOfRange', { min: formatNumber(limits.min), max });
    }
    if (issueCode !== 'invalid_type' || typeof value !== 'number') return undefined;
    return isInteger ? t('common:errors.notAnInteger') : t('common:errors.notANumber');
  }

  return (
    <Field<Values, number | null> {...fieldProps} describeIssue={describeIssue}>
      {({ value, onChange, hasError }) => (
        <TextBox
          label={props.label}
          inputMode={isInteger ? 'numeric' : 'decimal'}
          value={getText(value)}
          hasError={hasError}
          trailing={<AppText color="secondaryText">{getUnit(value)}</AppText>}
          onChangeText={(text) => {
            setTypedText(text);
            onChange(parseFieldText(text));
          }}
        />
      )}
    </Field>
  );
}
