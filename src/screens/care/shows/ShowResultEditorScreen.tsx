import type { ReactElement } from 'react';

import { createOptions } from '@/components/controls/option';
import { RadioField, SelectField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { useFieldChange } from '@/components/form/useFieldChange';
import { QueryScreen } from '@/components/states/QueryView';
import { useCareCommands } from '@/hooks/care';
import { useEditedShowResult } from '@/hooks/careEditors';
import { useLocalization } from '@/i18n/LocalizationProvider';
import {
  DISCIPLINES,
  PLACING_LIMITS,
  PLACING_TYPES,
  type ShowResultInput,
  showResultInputSchema,
  suggestPlacingType,
} from '@/models/care/showResult';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import type { RouteProps } from '@/screens/routes';

function ShowResultForm({
  recordId,
  initialValues,
}: {
  recordId?: string;
  initialValues: ShowResultInput;
}): ReactElement {
  const { t } = useLocalization();
  const { saveShowResult, deleteShowResult } = useCareCommands();
  const form = useEditorForm(showResultInputSchema, initialValues);
  const { control, getValues, setValue } = form;
  useFieldChange(control, 'placing', (placing) => {
    setValue('placingType', suggestPlacingType(placing, getValues('placingType')), { shouldDirty: true });
  });
  return (
    <EditorScreen
      title={t('care:shows.title')}
      form={form}
      onSave={(values) => saveShowResult(values, recordId)}
      onDelete={recordId ? () => deleteShowResult(recordId) : null}
    >
      <HorseCaption horseId={initialValues.horseId} />
      <TextField control={control} name="showName" label={t('care:shows.showName')} isRequired />
      <DateField control={control} name="date" label={t('common:fields.date')} />
      <SelectField
        control={control}
        name="discipline"
        label={t('care:shows.discipline')}
        options={createOptions(DISCIPLINES, (discipline) => t(`care:shows.disciplines.${discipline}`))}
      />
      <FieldRow>
        <TextField control={control} name="className" label={t('care:shows.className')} />
        <NumberField
          control={control}
          name="placing"
          label={t('care:shows.placing')}
          limits={PLACING_LIMITS}
          isInteger
        />
      </FieldRow>
      <RadioField
        control={control}
        name="placingType"
        label={t('care:shows.placingType')}
        options={createOptions(PLACING_TYPES, (type) => t(`care:shows.placingTypes.${type}`))}
      />
      <TextField control={control} name="notes" label={t('common:fields.notes')} multiline />
    </EditorScreen>
  );
}

export function ShowResultEditorScreen({ route }: RouteProps<'ShowResultEditor'>): ReactElement {
  const { horseId, recordId } = route.params;
  return (
    <QueryScreen query={useEditedShowResult(horseId, recordId)}>
      {(values) => <ShowResultForm recordId={recordId} initialValues={values} />}
    </QueryScreen>
  );
}
