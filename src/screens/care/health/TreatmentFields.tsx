import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Chip, ChipScroller } from '@/components/controls/Chip';
import { createOptions } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { RadioField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { DayCountField } from '@/components/form/DayCountField';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { useFieldChange } from '@/components/form/useFieldChange';
import { Column } from '@/components/layout/Stack';
import { useUsedProducts } from '@/hooks/care';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { HEALTH_KINDS, suggestProducts, type Treatment, WITHDRAWAL_LIMITS_DAYS } from '@/models/care/healthRecord';
import { addDueInterval, DUE_INTERVALS, findDueInterval, isMatchedByProduct } from '@/models/care/nextDue';

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface TreatmentFieldsProps {
  form: UseFormReturn<Treatment>;
  /** Explains why the stored next-due date is not open. */
  nextDueHint?: string | null;
}

function ProductField({ form: { control, setValue } }: TreatmentFieldsProps): ReactElement {
  const { t } = useLocalization();
  const [kind, product, nextDue] = useWatch({ control, name: ['kind', 'product', 'nextDue'] });
  const usedProducts = useUsedProducts(kind);
  // A complete product shows the others too, so that another can be chosen with one tap.
  const suggestions = suggestProducts(usedProducts, product === null || usedProducts.includes(product) ? '' : product);
  return (
    <Column gap="sm">
      <TextField
        control={control}
        name="product"
        label={t(`care:health.product.${kind}`)}
        hint={nextDue !== null && isMatchedByProduct(kind) ? t('care:health.productHint') : null}
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === product}
              onPress={() => setValue('product', suggestion, USER_EDIT_OPTIONS)}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
}

function NextDueField({ form: { control, setValue, formState }, nextDueHint }: TreatmentFieldsProps): ReactElement {
  const { t, today } = useLocalization();
  const [date, nextDue] = useWatch({ control, name: ['date', 'nextDue'] });
  const intervalOptions = DUE_INTERVALS.map((interval) => ({
    value: addDueInterval(date, interval),
    label: t(`care:health.intervals.${interval.unit}`, { count: interval.count }),
  }));
  const hint = nextDue === formState.defaultValues?.nextDue ? nextDueHint : null;

  useFieldChange(control, 'date', (newDate, previousDate) => {
    const interval = findDueInterval(previousDate, nextDue);
    if (interval) setValue('nextDue', addDueInterval(newDate, interval), USER_EDIT_OPTIONS);
  });

  return (
    <Column gap="sm">
      <DateField
        control={control}
        name="nextDue"
        label={t('care:health.nextDue')}
        hint={hint}
        warning={!hint && nextDue !== null && nextDue < today && t('care:health.nextDuePassed')}
        allowsFuture
        isClearable
      />
      <SegmentedControl
        label={t('care:health.nextDue')}
        options={intervalOptions}
        value={nextDue}
        onChange={(dueDate) => setValue('nextDue', dueDate, USER_EDIT_OPTIONS)}
      />
    </Column>
  );
}

/** The fields of a health record, for one horse or a batch. */
export function TreatmentFields({ form, nextDueHint }: TreatmentFieldsProps): ReactElement {
  const { t } = useLocalization();
  const { control } = form;
  return (
    <>
      <RadioField
        control={control}
        name="kind"
        label={t('care:fields.type')}
        options={createOptions(HEALTH_KINDS, (kind) => t(`care:kinds.${kind}`))}
      />
      <DateField control={control} name="date" label={t('common:fields.date')} />
      <ProductField form={form} />
      <NextDueField form={form} nextDueHint={nextDueHint} />
      <FieldRow>
        <TextField control={control} name="dose" label={t('care:health.dose')} autoCapitalize="none" />
        <DayCountField
          control={control}
          name="withdrawalDays"
          label={t('care:health.withdrawal')}
          limits={WITHDRAWAL_LIMITS_DAYS}
        />
      </FieldRow>
      <TextField control={control} name="notes" label={t('common:fields.notes')} multiline />
    </>
  );
}
