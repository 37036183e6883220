import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { createOptions } from '@/components/controls/option';
import { RadioField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useCareCommands } from '@/hooks/care';
import { useEditedTraining } from '@/hooks/careEditors';
import { useLocalization } from '@/i18n/LocalizationProvider';
import {
  DURATION_LIMITS_MINUTES,
  TRAINING_TYPES,
  type TrainingRecordInput,
  trainingRecordInputSchema,
} from '@/models/care/trainingRecord';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import type { RouteProps } from '@/screens/routes';

function TrainingForm({
  recordId,
  initialValues,
}: {
  recordId?: string;
  initialValues: TrainingRecordInput;
}): ReactElement {
  const { t } = useLocalization();
  const { saveTrainingRecord, deleteTrainingRecord } = useCareCommands();
  const form = useEditorForm(trainingRecordInputSchema, initialValues);
  const { control } = form;
  const selectedType = useWatch({ control, name: 'type' });
  return (
    <EditorScreen
      title={t('care:training.title')}
      form={form}
      onSave={(values) => saveTrainingRecord(values, recordId)}
      onDelete={recordId ? () => deleteTrainingRecord(recordId) : null}
    >
      <HorseCaption horseId={initialValues.horseId} />
      <RadioField
        control={control}
        name="type"
        label={t('care:fields.type')}
        options={createOptions(TRAINING_TYPES, (type) => t(`care:training.types.${type}`))}
      />
      {selectedType === 'other' && (
        <TextField control={control} name="customName" label={t('care:training.customName')} />
      )}
      <FieldRow>
        <DateField control={control} name="date" label={t('common:fields.date')} />
        <NumberField
          control={control}
          name="durationMin"
          label={t('care:training.duration')}
          unit={t('care:training.durationUnit')}
          limits={DURATION_LIMITS_MINUTES}
          isInteger
        />
      </FieldRow>
      <TextField control={control} name="notes" label={t('common:fields.notes')} multiline />
    </EditorScreen>
  );
}

export function TrainingEditorScreen({ route }: RouteProps<'TrainingEditor'>): ReactElement {
  const { horseId, recordId } = route.params;
  return (
    <QueryScreen query={useEditedTraining(horseId, recordId)}>
      {(values) => <TrainingForm recordId={recordId} initialValues={values} />}
    </QueryScreen>
  );
}
