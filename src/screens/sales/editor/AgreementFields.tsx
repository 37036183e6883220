import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { createOptions } from '@/components/controls/option';
import { AmountField } from '@/components/form/AmountField';
import { SelectField } from '@/components/form/ChoiceFields';
import { CurrencyField } from '@/components/form/CurrencyField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { Section } from '@/components/layout/Section';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { ContractInput } from '@/models/sales/contract';
import { LANGUAGES } from '@/models/settings/settings';

import { TermsField } from './TermsField';

export function AgreementFields({ form }: { form: UseFormReturn<ContractInput> }): ReactElement {
  const { control } = form;
  const { t } = useLocalization();
  const [currency, signedDate, handoverDate] = useWatch({ control, name: ['currency', 'signedDate', 'handoverDate'] });

  function rescaleFormAmounts(rescale: (amount: number) => number): void {
    const { price, deposit } = form.getValues();
    form.setValues({ price: price && rescale(price), deposit: deposit && rescale(deposit) });
  }

  return (
    <Section title={t('sales:groups.agreement')}>
      <FieldRow>
        <AmountField isRequired control={control} name="price" label={t('sales:fields.price')} currency={currency} />
        <CurrencyField
          control={control}
          name="currency"
          label={t('finances:fields.currency')}
          onRescale={rescaleFormAmounts}
        />
      </FieldRow>
      <AmountField control={control} name="deposit" label={t('finances:fields.deposit')} currency={currency} />
      <FieldRow>
        <DateField allowsFuture control={control} name="signedDate" label={t('sales:fields.signedDate')} />
        <DateField
          allowsFuture
          isClearable
          control={control}
          name="handoverDate"
          label={t('sales:fields.handoverDate')}
          warning={handoverDate !== null && handoverDate < signedDate && t('sales:editor.handoverBeforeSigning')}
        />
      </FieldRow>
      <SelectField
        control={control}
        name="language"
        label={t('sales:fields.language')}
        options={createOptions(LANGUAGES, (language) => LANGUAGE_NAMES[language])}
      />
      <TermsField form={form} />
    </Section>
  );
}
