import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLocalization } from '@/i18n/LocalizationProvider';
import type { NumberLimits } from '@/models/validation';

import type { FieldProps } from './Field';
import { NumberField } from './NumberField';

export function DayCountField<Values extends FieldValues>(
  props: FieldProps<Values, number | null> & { limits: NumberLimits },
): ReactElement {
  const { t } = useLocalization();
  return <NumberField {...props} isInteger unit={(count) => t('common:units.day', { count })} />;
}
