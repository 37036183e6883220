import { type ReactElement, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { createOptions } from '@/components/controls/option';
import { RadioField } from '@/components/form/ChoiceFields';
import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { type ContractEditorData, useContractEditorData, useSalesCommands } from '@/hooks/sales';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { listOwnLinkableHorses } from '@/models/finances/transaction';
import {
  CONTRACT_TYPES,
  type ContractInput,
  contractInputSchema,
  EMPTY_BUYER,
  newContractInputSchema,
} from '@/models/sales/contract';
import { getRelatedContractId } from '@/models/sales/sale';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import { HorseField } from '@/screens/horses/HorseField';
import { popPastRoute, type RouteProps, type StackNavigation, useStackNavigation } from '@/screens/routes';

import { MissingSellerNotice } from '../MissingSellerNotice';
import { AgreementFields } from './AgreementFields';
import { BuyerFields } from './BuyerFields';
import { useConflictConfirmation } from './useConflictConfirmation';

/** Reuses the detail screen below the editor, so that a purchase contract takes the place of its reservation. */
function showSavedContract(navigation: StackNavigation, contractId: string): void {
  const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'ContractDetail';
  if (isAboveDetail) navigation.popTo('ContractDetail', { contractId });
  else navigation.replace('ContractDetail', { contractId });
}

function ContractForm({ contract, draft }: ContractEditorData): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const { createContract, updateContract, deleteContract } = useSalesCommands();
  const confirmConflict = useConflictConfirmation(draft.horseId);
  const isNew = contract === null;
  const form = useEditorForm(isNew ? newContractInputSchema : contractInputSchema, draft);

  // A buyer inherited from a reservation belongs only on the purchase contract of that horse.
  const { control, getValues, setValues } = form;
  const [type, horseId] = useWatch({ control, name: ['type', 'horseId'] });
  const previousSubjectRef = useRef({ type, horseId });
  useEffect(() => {
    const hasChanged = previousSubjectRef.current.type !== type || previousSubjectRef.current.horseId !== horseId;
    previousSubjectRef.current = { type, horseId };
    if (hasChanged && getValues('reservationId') !== null) setValues(EMPTY_BUYER, { shouldDirty: true });
  }, [getValues, horseId, setValues, type]);

  async function saveContract(values: ContractInput): Promise<string> {
    // `confirmConflict` has asked about any active contract.
    if (isNew) return createContract(values, { canCancelContract: true });
    await updateContract(contract.id, values);
    return contract.id;
  }

  return (
    <EditorScreen
      title={isNew ? t('sales:list.add') : t('sales:editor.editTitle')}
      form={form}
      saveLabel={t('sales:editor.save')}
      confirmSave={isNew ? confirmConflict : undefined}
      onSave={saveContract}
      onSaved={(contractId) => showSavedContract(navigation, contractId)}
      onDelete={contract && (() => deleteContract(contract.id))}
      deleteMessage={t('sales:editor.deleteMessage')}
      onDeleted={() => popPastRoute(navigation, 'ContractDetail')}
    >
      {isNew && <MissingSellerNotice />}
      {draft.horseId !== null && <HorseCaption horseId={draft.horseId} />}
      {isNew && draft.horseId === null && (
        <HorseField
          isRequired
          control={control}
          name="horseId"
          label={t('finances:fields.horse')}
          selectCandidates={listOwnLinkableHorses}
        />
      )}
      {(isNew || getRelatedContractId(contract) === null) && (
        <RadioField
          control={control}
          name="type"
          label={t('sales:fields.type')}
          options={createOptions(CONTRACT_TYPES, (value) => t(`sales:types.${value}`))}
        />
      )}
      <BuyerFields form={form} isNew={isNew} />
      <AgreementFields form={form} />
    </EditorScreen>
  );
}

export function ContractEditorScreen({ route }: RouteProps<'ContractEditor'>): ReactElement {
  return <QueryScreen query={useContractEditorData(route.params)}>{(data) => <ContractForm {...data} />}</QueryScreen>;
}
