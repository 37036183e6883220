import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { useLocalization } from '@/i18n/LocalizationProvider';

/** Free text that holds a phone number, a mail address or both. */
export function ContactField<Values extends FieldValues>(
  props: Pick<FieldProps<Values, string | null>, 'control' | 'name'>,
): ReactElement {
  const { t } = useLocalization();
  return (
    <TextField
      {...props}
      label={t('sales:entry.contact')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
