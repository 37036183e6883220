import { type ReactElement, useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { TextBox } from '@/components/controls/TextBox';
import { Field } from '@/components/form/Field';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useDefaultTerms } from '@/hooks/sales';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ContractInput } from '@/models/sales/contract';

/** Unedited default terms follow the contract's type and language. Edited terms are replaced only on request. */
export function TermsField({ form }: { form: UseFormReturn<ContractInput> }): ReactElement {
  const { control, getValues, setValue } = form;
  const { t } = useLocalization();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useAction();
  const [type, language, terms] = useWatch({ control, name: ['type', 'language', 'terms'] });
  const defaultTerms = useDefaultTerms(type, language).data;

  const previousDefaultTermsRef = useRef(defaultTerms);
  useEffect(() => {
    if (defaultTerms === undefined) return;
    if (getValues('terms') === previousDefaultTermsRef.current) setValue('terms', defaultTerms, { shouldDirty: true });
    previousDefaultTermsRef.current = defaultTerms;
  }, [defaultTerms, getValues, setValue]);

  async function confirmAndReplaceTerms(newTerms: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sales:editor.restoreTerms'),
      message: t('sales:editor.restoreTermsMessage'),
      confirmLabel: t('common:actions.ok'),
      isDestructive: true,
    });
    if (isConfirmed) setValue('terms', newTerms, { shouldDirty: true });
  }

  const label = t('sales:fields.terms');
  const isEdited = defaultTerms !== undefined && terms !== defaultTerms;
  const hint = isEdited ? t('sales:editor.customTermsHint') : t('sales:editor.defaultTermsHint');
  return (
    <>
      <Field<ContractInput, string> control={control} name="terms" label={label} hint={hint}>
        {({ value, onChange, hasError }) => (
          <TextBox
            multiline
            label={label}
            value={value}
            onChangeText={onChange}
            hasError={hasError}
            boxStyle={styles.box}
          />
        )}
      </Field>
      {isEdited && (
        <Button
          variant="text"
          size="small"
          icon="restore"
          label={t('sales:editor.restoreTerms')}
          onPress={() => runAction(() => confirmAndReplaceTerms(defaultTerms))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 320 },
});
