import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Select } from '@/components/controls/Select';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { FieldFrame } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Section } from '@/components/layout/Section';
import { useHorseSale, useWaitingList } from '@/hooks/sales';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type ContractInput, EMPTY_BUYER, getEntryBuyer, getInheritedValues } from '@/models/sales/contract';

import { ContactField } from '../ContactField';

interface BuyerFieldsProps {
  form: UseFormReturn<ContractInput>;
  /** Only a new contract can take its buyer from the waiting list or from a reservation. */
  isNew: boolean;
}

function WaitingEntrySelect({ form }: Pick<BuyerFieldsProps, 'form'>): ReactElement | null {
  const { t } = useLocalization();
  const waitingEntryId = useWatch({ control: form.control, name: 'waitingEntryId' });
  const entries = useWaitingList().data?.filter((entry) => entry.contractId === null) ?? [];
  if (entries.length === 0) return null;

  function selectEntry(entryId: string | null): void {
    const entry = entries.find(({ id }) => id === entryId);
    form.setValues(entry ? getEntryBuyer(entry) : { waitingEntryId: null }, { shouldDirty: true });
    form.clearErrors('buyerName');
  }

  const label = t('sales:fields.waitingEntry');
  return (
    <FieldFrame label={label}>
      <Select
        label={label}
        options={entries.map(({ id, personName }) => ({ value: id, label: personName }))}
        value={waitingEntryId}
        onChange={selectEntry}
        onClear={() => selectEntry(null)}
      />
    </FieldFrame>
  );
}

export function BuyerFields({ form, isNew }: BuyerFieldsProps): ReactElement {
  const { control } = form;
  const { t } = useLocalization();
  const [type, horseId, reservationId, buyerName] = useWatch({
    control,
    name: ['type', 'horseId', 'reservationId', 'buyerName'],
  });
  const activeContract = useHorseSale(isNew && type === 'purchase' ? horseId : null)?.activeContract;
  const reservation = activeContract?.type === 'reservation' ? activeContract : null;
  const continuesReservation = reservation !== null && reservation.id === reservationId;
  const hasOtherName = continuesReservation && buyerName.trim() !== reservation.buyerName;

  return (
    <Section title={t('sales:groups.buyer')}>
      {reservation && (
        <SwitchRow
          label={t('sales:editor.continuesReservation')}
          hint={t('sales:editor.continuesReservationHint', { buyer: reservation.buyerName })}
          value={continuesReservation}
          onChange={(isOn) =>
            form.setValues(isOn ? getInheritedValues(reservation) : EMPTY_BUYER, { shouldDirty: true })
          }
        />
      )}
      {isNew && !continuesReservation && <WaitingEntrySelect form={form} />}
      <TextField
        isRequired
        control={control}
        name="buyerName"
        label={t('sales:fields.buyerName')}
        warning={hasOtherName && t('sales:editor.otherBuyerName', { buyer: reservation.buyerName })}
        autoCapitalize="words"
      />
      <ContactField control={control} name="buyerContact" />
      <TextField
        multiline
        control={control}
        name="buyerAddress"
        label={t('sales:fields.buyerAddress')}
        autoCapitalize="words"
      />
    </Section>
  );
}
