import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { SelectField, SwitchField } from '@/components/form/ChoiceFields';
import { useAllHorses } from '@/hooks/horses';
import { useContracts } from '@/hooks/sales';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { listLinkableHorses, listOwnLinkableHorses, type TransactionInput } from '@/models/finances/transaction';
import { HorseField } from '@/screens/horses/HorseField';

interface LinkFieldProps {
  form: UseFormReturn<TransactionInput>;
}

function ContractField({ form: { control } }: LinkFieldProps): ReactElement | null {
  const { t } = useLocalization();
  const [horseId, contractId, currency] = useWatch({ control, name: ['horseId', 'contractId', 'currency'] });
  const contracts = (useContracts().data ?? []).filter(
    (contract) => contract.id === contractId || (horseId && contract.horseId === horseId && !contract.purchaseId),
  );
  if (contracts.length === 0) return null;

  const contractCurrency = contracts.find(({ id }) => id === contractId)?.currency ?? currency;
  return (
    <SelectField
      isClearable
      control={control}
      name="contractId"
      label={t('finances:fields.contract')}
      hint={t('finances:editor.contractHint')}
      warning={contractCurrency !== currency && t('finances:editor.otherCurrency', { currency: contractCurrency })}
      options={contracts.map(({ id, type, buyerName, cancelledDate }) => ({
        value: id,
        label: joinFacts(t(`sales:types.${type}`), buyerName, cancelledDate && t('sales:status.cancelled')),
      }))}
    />
  );
}

/** The horse of a transaction and, for a sale, its contract. */
export function TransactionLinkFields({ form }: LinkFieldProps): ReactElement {
  const { control } = form;
  const { t } = useLocalization();
  const [category, horseId, horseName] = useWatch({ control, name: ['category', 'horseId', 'horseName'] });
  const [includesExternal, setIncludesExternal] = useState(false);
  const hasExternalHorses = useAllHorses().data?.some((horse) => horse.isExternal && !horse.isPedigreeOnly);
  return (
    <>
      <HorseField
        control={control}
        name="horseId"
        label={t('finances:fields.horse')}
        selectCandidates={includesExternal ? listLinkableHorses : listOwnLinkableHorses}
        unlinkedName={{ value: horseName, onChange: (name) => form.setValue('horseName', name, { shouldDirty: true }) }}
      />
      {hasExternalHorses && horseId === null && (
        <SwitchRow
          label={t('finances:editor.includeExternal')}
          value={includesExternal}
          onChange={setIncludesExternal}
        />
      )}
      {category === 'foalSale' && (
        <>
          <ContractField form={form} />
          <SwitchField control={control} name="isDeposit" label={t('finances:fields.deposit')} />
        </>
      )}
    </>
  );
}
