import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { createOptions } from '@/components/controls/option';
import { SelectField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { DayCountField } from '@/components/form/DayCountField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useBreedingCommands, useBreedingHistory, useEditedCovering } from '@/hooks/breeding';
import { useLocalization } from '@/i18n/LocalizationProvider';
import {
  COVERING_METHODS,
  type CoveringInput,
  coveringInputSchema,
  coveringSchema,
  EMBRYO_AGE_LIMITS_DAYS,
} from '@/models/breeding/covering';
import { calculateFoalingDates, getGestationStartDate } from '@/models/breeding/gestation';
import { listAvailableStallions } from '@/models/horses/horseList';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import { HorseField } from '@/screens/horses/HorseField';
import { MatingNotices } from '@/screens/pedigree/MatingNotices';
import { popPastRoute, type RouteProps, useStackNavigation } from '@/screens/routes';

function CoveringForm({
  initialValues,
  coveringId,
}: {
  initialValues: CoveringInput;
  coveringId?: string;
}): ReactElement {
  const { t, formatDate } = useLocalization();
  const navigation = useStackNavigation();
  const { saveCovering, deleteCovering } = useBreedingCommands();
  const form = useEditorForm(coveringInputSchema, initialValues);
  const { control } = form;
  const stallionName = useController({ control, name: 'stallionName' }).field;
  const donorMareName = useController({ control, name: 'donorMareName' }).field;
  const [date, method, typedEmbryoAge] = useWatch({ control, name: ['date', 'method', 'embryoAgeDays'] });
  const [stallionId, donorMareId] = useWatch({ control, name: ['stallionId', 'donorMareId'] });

  const isTransfer = method === 'embryoTransfer';
  const damId = isTransfer ? donorMareId : initialValues.mareId;
  const parsedEmbryoAge = coveringSchema.shape.embryoAgeDays.safeParse(typedEmbryoAge);
  const embryoAgeDays = isTransfer ? (parsedEmbryoAge.data ?? null) : null;
  const { dueDate } = calculateFoalingDates(getGestationStartDate({ date, embryoAgeDays }));
  const activeCovering = useBreedingHistory(initialValues.mareId).data?.mareState.activeCovering;
  const isAlreadyInFoal =
    activeCovering?.isConfirmed && activeCovering.id !== coveringId && date > activeCovering.gestationStartDate;

  return (
    <EditorScreen
      title={coveringId ? t('breeding:covering.edit') : t('breeding:covering.new')}
      form={form}
      onSave={(values) => saveCovering(values, coveringId)}
      onDelete={coveringId ? () => deleteCovering(coveringId) : null}
      deleteMessage={t('breeding:covering.deleteMessage')}
      onDeleted={() => popPastRoute(navigation, 'CoveringDetail')}
    >
      <HorseCaption horseId={initialValues.mareId} />
      <HorseField
        control={control}
        name="stallionId"
        label={t('horses:sex.stallion')}
        isRequired
        selectCandidates={listAvailableStallions}
        unlinkedName={{
          ...stallionName,
          getTypedLabel: (name) => t('breeding:covering.addExternalStallion', { name }),
        }}
      />
      <DateField
        control={control}
        name="date"
        label={t('common:fields.date')}
        hint={t('breeding:covering.dueHint', { date: formatDate(dueDate) })}
        warning={isAlreadyInFoal && t('breeding:covering.alreadyInFoal')}
      />
      <SelectField
        control={control}
        name="method"
        label={t('breeding:covering.method')}
        options={createOptions(COVERING_METHODS, (option) => t(`breeding:methods.${option}`))}
      />
      {isTransfer && (
        <HorseField
          control={control}
          name="donorMareId"
          label={t('breeding:covering.donorMare')}
          isRequired
          hint={t('breeding:covering.donorHint')}
          selectCandidates={(horses) => horses.filter(({ id, sex }) => sex === 'mare' && id !== initialValues.mareId)}
          unlinkedName={{ ...donorMareName, getTypedLabel: (name) => t('breeding:covering.addExternalMare', { name }) }}
        />
      )}
      {/* An invalid age blocks saving, so its field stays visible after a change of method. */}
      {(isTransfer || !parsedEmbryoAge.success) && (
        <DayCountField
          control={control}
          name="embryoAgeDays"
          label={t('breeding:covering.embryoAge')}
          isRequired
          limits={EMBRYO_AGE_LIMITS_DAYS}
        />
      )}
      {stallionId !== null && damId !== null && <MatingNotices sireId={stallionId} damId={damId} />}
      <TextField control={control} name="notes" label={t('common:fields.notes')} multiline />
    </EditorScreen>
  );
}

export function CoveringEditorScreen({ route }: RouteProps<'CoveringEditor'>): ReactElement {
  const { mareId, coveringId, stallionId } = route.params;
  return (
    <QueryScreen query={useEditedCovering(mareId, coveringId)}>
      {(values) => (
        <CoveringForm
          initialValues={{ ...values, stallionId: stallionId ?? values.stallionId }}
          coveringId={coveringId}
        />
      )}
    </QueryScreen>
  );
}
