import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { createOptions } from '@/components/controls/option';
import { RadioField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { NumberField } from '@/components/form/NumberField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useBreedingCommands, useEditedReading } from '@/hooks/breeding';
import { useLocalization } from '@/i18n/LocalizationProvider';
import {
  type PregnancyReadingInput,
  pregnancyReadingInputSchema,
  PROGESTERONE_UNITS,
  READING_LIMITS,
  type ReadingKind,
} from '@/models/breeding/pregnancyReading';
import type { RouteProps } from '@/screens/routes';

interface ReadingFormProps {
  kind: ReadingKind;
  readingId: string | undefined;
  initialValues: Partial<PregnancyReadingInput>;
}

function ReadingForm({ kind, readingId, initialValues }: ReadingFormProps): ReactElement {
  const { t } = useLocalization();
  const { savePregnancyReading, deletePregnancyReading } = useBreedingCommands();
  const form = useEditorForm(pregnancyReadingInputSchema, initialValues);
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  const title = t(`breeding:readings.kinds.${kind}`);
  return (
    <EditorScreen
      title={title}
      form={form}
      onSave={(values) => savePregnancyReading(values, readingId)}
      onDelete={readingId ? () => deletePregnancyReading(readingId) : null}
    >
      <NumberField
        control={control}
        name="value"
        label={title}
        isRequired
        limits={READING_LIMITS[kind]}
        unit={t(`breeding:readings.units.${unit}`)}
      />
      {kind === 'progesterone' && (
        <RadioField
          control={control}
          name="unit"
          label={t('breeding:readings.unit')}
          options={createOptions(PROGESTERONE_UNITS, (option) => t(`breeding:readings.units.${option}`))}
        />
      )}
      <DateField control={control} name="measuredAt" label={t('common:fields.dateAndTime')} hasTime />
    </EditorScreen>
  );
}

export function ReadingEditorScreen({ route }: RouteProps<'ReadingEditor'>): ReactElement {
  const { coveringId, kind, readingId } = route.params;
  return (
    <QueryScreen query={useEditedReading(coveringId, kind, readingId)}>
      {(values) => <ReadingForm kind={kind} readingId={readingId} initialValues={values} />}
    </QueryScreen>
  );
}
