import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { useFieldChange } from '@/components/form/useFieldChange';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/states/QueryView';
import { useBreedingHistory } from '@/hooks/breeding';
import { type EditedExam, useEditedExam, useSeasonCommands } from '@/hooks/season';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type MareExam, mareExamInputSchema } from '@/models/season/mareExam';
import { findNextMare, findUpcomingCheckDate } from '@/models/season/vetRound';
import { listAvailableMares } from '@/models/season/availableMares';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import { HorseField } from '@/screens/horses/HorseField';
import { type RouteProps, useStackNavigation } from '@/screens/routes';

import { formatExamFindings } from '../seasonLabels';
import { CycleFields, EmbryoFields, NextCheckField } from './ExamFields';

function PreviousExamNotice({ exam }: { exam: MareExam }): ReactElement | null {
  const localization = useLocalization();
  const title = localization.t('season:exam.previous', { date: localization.formatShortDate(exam.date) });
  const findings = formatExamFindings(localization, exam);
  return findings === '' ? null : <Notice icon="history" tone="info" title={title} message={findings} />;
}

interface ExamFormProps extends EditedExam {
  examId?: string;
  /** True after "Save and next mare", whose toast is the only confirmation of the previous exam. */
  continuesRound: boolean;
}

function ExamForm({ examId, initialValues, roundEntries, continuesRound }: ExamFormProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const { saveMareExam, deleteMareExam } = useSeasonCommands();
  const form = useEditorForm(mareExamInputSchema, initialValues);
  const { control } = form;
  const [mareId, date] = useWatch({ control, name: ['mareId', 'date'] });
  const { data, isPlaceholderData } = useBreedingHistory(mareId);
  const history = isPlaceholderData ? undefined : data;
  const previousExam = examId ? undefined : history?.exams.find((exam) => exam.date <= date);
  const nextMare = findNextMare(roundEntries, date, mareId);

  useFieldChange(control, 'mareId', (_, previousMareId) => {
    form.setValue('recordsOutcome', false);
    if (form.getValues('nextCheckDate') === findUpcomingCheckDate(roundEntries, previousMareId, date))
      form.setValue('nextCheckDate', findUpcomingCheckDate(roundEntries, mareId, date));
  });

  return (
    <EditorScreen
      title={t('season:exam.title')}
      form={form}
      keepsToast={continuesRound}
      onSave={(values) => saveMareExam(values, { examId, nextCheckTitle: t('season:exam.nextCheckTitle') })}
      secondarySave={
        nextMare && {
          label: t('season:exam.saveAndNext'),
          onSaved: () => navigation.replace('MareExamEditor', { mareId: nextMare.id, date }),
        }
      }
      onDelete={examId ? () => deleteMareExam(examId) : null}
      deleteMessage={t('season:exam.deleteMessage')}
    >
      {examId !== undefined && <HorseCaption horseId={mareId} />}
      <FieldRow>
        {examId === undefined && (
          <HorseField
            control={control}
            name="mareId"
            label={t('horses:sex.mare')}
            isRequired
            selectCandidates={listAvailableMares}
          />
        )}
        <DateField control={control} name="date" label={t('common:fields.date')} />
      </FieldRow>
      {previousExam && <PreviousExamNotice exam={previousExam} />}
      <CycleFields control={control} />
      <EmbryoFields form={form} covering={history?.mareState.activeCovering ?? null} />
      <NextCheckField control={control} />
      <TextField control={control} name="notes" label={t('common:fields.notes')} multiline />
    </EditorScreen>
  );
}

export function MareExamEditorScreen({ route }: RouteProps<'MareExamEditor'>): ReactElement {
  return (
    <QueryScreen query={useEditedExam(route.params)}>
      {(editedExam) => (
        <ExamForm {...editedExam} examId={route.params.examId} continuesRound={route.params.date !== undefined} />
      )}
    </QueryScreen>
  );
}
