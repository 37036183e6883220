import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { createOptions } from '@/components/controls/option';
import { AmountField } from '@/components/form/AmountField';
import { RadioField, SelectField } from '@/components/form/ChoiceFields';
import { CurrencyField } from '@/components/form/CurrencyField';
import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/states/QueryView';
import { useFinanceCommands, useTransactionDraft } from '@/hooks/finances';
import { useHorseSale } from '@/hooks/sales';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { formatMoney } from '@/i18n/moneyLabels';
import {
  TRANSACTION_CATEGORIES,
  TRANSACTION_TYPES,
  type TransactionDraft,
  transactionInputSchema,
} from '@/models/finances/transaction';
import { listUncountedIncome } from '@/models/sales/sale';
import type { RouteProps } from '@/screens/routes';

import { TransactionLinkFields } from './TransactionLinkFields';

/** A suggested amount ignores income that no contract counts, so the user is told that such income exists. */
function UncountedIncomeNotice({ horseId }: { horseId: string | null }): ReactElement | null {
  const localization = useLocalization();
  const { t } = localization;
  const sale = useHorseSale(horseId);
  const income = sale ? listUncountedIncome(sale) : [];
  if (income.length === 0) return null;
  const amounts = joinFacts(...income.map(({ amount, currency }) => formatMoney(localization, amount, currency)));
  return (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      title={t('finances:editor.recordedIncomeTitle')}
      message={t('finances:editor.recordedIncomeMessage', { amounts })}
    />
  );
}

function TransactionForm({ transactionId, draft }: { transactionId?: string; draft: TransactionDraft }): ReactElement {
  const { t, today } = useLocalization();
  const { saveTransaction, deleteTransaction } = useFinanceCommands();
  const form = useEditorForm(transactionInputSchema, draft);
  const { control } = form;
  const [type, category, currency, date, horseId] = useWatch({
    control,
    name: ['type', 'category', 'currency', 'date', 'horseId'],
  });
  const isNew = transactionId === undefined;
  const isSuggestedIncome = isNew && draft.type === 'income' && draft.category === 'foalSale';

  function rescaleFormAmount(rescale: (amount: number) => number): void {
    const amount = form.getValues('amount');
    if (amount) form.setValue('amount', rescale(amount), { shouldValidate: true });
  }

  return (
    <EditorScreen
      title={isNew ? t('finances:editor.newTitle') : t('finances:editor.editTitle')}
      form={form}
      onSave={(values) => saveTransaction(values, transactionId)}
      onDelete={isNew ? null : () => deleteTransaction(transactionId)}
    >
      {isSuggestedIncome && (
        <Notice icon="handshake-outline" tone="success" message={t('finances:editor.suggestion')} />
      )}
      {isNew && type === 'income' && category === 'foalSale' && <UncountedIncomeNotice horseId={horseId} />}
      <RadioField
        control={control}
        name="type"
        label={t('finances:fields.type')}
        options={createOptions(TRANSACTION_TYPES, (value) => t(`finances:types.${value}`))}
      />
      <FieldRow>
        <AmountField
          isRequired
          control={control}
          name="amount"
          label={t('finances:fields.amount')}
          currency={currency}
        />
        <CurrencyField
          control={control}
          name="currency"
          label={t('finances:fields.currency')}
          onRescale={rescaleFormAmount}
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          control={control}
          name="category"
          label={t('finances:fields.category')}
          options={createOptions(TRANSACTION_CATEGORIES, (value) => t(`finances:categories.${value}`))}
        />
        <DateField
          allowsFuture
          control={control}
          name="date"
          label={t('common:fields.date')}
          warning={date > today && t('finances:editor.futureDate')}
        />
      </FieldRow>
      <TransactionLinkFields form={form} />
      <TextField
        control={control}
        name="counterparty"
        label={t(`finances:fields.counterparty.${type}`)}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="documentNo"
        label={t('finances:fields.documentNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={control} name="note" label={t('common:fields.notes')} multiline />
    </EditorScreen>
  );
}

export function TransactionEditorScreen({ route }: RouteProps<'TransactionEditor'>): ReactElement {
  const { transactionId, suggestion } = route.params;
  return (
    <QueryScreen query={useTransactionDraft(transactionId)}>
      {(draft) => <TransactionForm transactionId={transactionId} draft={{ ...draft, ...suggestion }} />}
    </QueryScreen>
  );
}
