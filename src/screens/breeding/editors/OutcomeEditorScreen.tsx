import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { createOptions } from '@/components/controls/option';
import { RadioField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/states/QueryView';
import { useBreedingCommands, useEditedOutcome } from '@/hooks/breeding';
import { useLocalization } from '@/i18n/LocalizationProvider';
import {
  type Covering,
  createOutcomeFormSchema,
  NEGATIVE_OUTCOMES,
  type OutcomeFormValues,
} from '@/models/breeding/covering';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import { type RouteProps, useStackNavigation } from '@/screens/routes';

import type { OutcomeKind } from '../routes';

interface OutcomeFormProps {
  outcome: OutcomeKind;
  covering: Covering;
  /** The confirmed pregnancy that confirming `covering` would replace. */
  replacedPregnancy: Covering | null;
}

function OutcomeForm({ outcome, covering, replacedPregnancy }: OutcomeFormProps): ReactElement {
  const { t, today, formatDate } = useLocalization();
  const navigation = useStackNavigation();
  const { confirmCovering, closeCovering } = useBreedingCommands();
  const storedDate = outcome === 'confirmed' ? covering.confirmedDate : covering.closedDate;
  const form = useEditorForm(createOutcomeFormSchema(replacedPregnancy !== null), {
    date: storedDate ?? today,
    note: covering.closeNote,
  });

  function saveOutcome({ date, note, otherPregnancyOutcome }: OutcomeFormValues): Promise<void> {
    return outcome === 'confirmed'
      ? confirmCovering({ coveringId: covering.id, confirmedDate: date, otherPregnancyOutcome })
      : closeCovering({ coveringId: covering.id, closeReason: outcome, date, note });
  }

  return (
    <EditorScreen title={t(`breeding:outcome.titles.${outcome}`)} form={form} onSave={saveOutcome}>
      <HorseCaption horseId={covering.mareId} />
      <DateField control={form.control} name="date" label={t('common:fields.date')} />
      {outcome !== 'confirmed' && (
        <TextField control={form.control} name="note" label={t('common:fields.notes')} multiline />
      )}
      {replacedPregnancy && (
        <>
          <RadioField
            control={form.control}
            name="otherPregnancyOutcome"
            isRequired
            label={t('breeding:outcome.otherPregnancy', { date: formatDate(replacedPregnancy.date) })}
            options={createOptions(NEGATIVE_OUTCOMES, (option) => t(`breeding:outcome.otherOptions.${option}`))}
          />
          <Button
            variant="outline"
            size="small"
            label={t('breeding:outcome.otherOptions.foaled')}
            onPress={() => navigation.replace('Pregnancy', { mareId: covering.mareId })}
          />
        </>
      )}
      <Notice icon="information-outline" tone="info" message={t(`breeding:outcome.explanations.${outcome}`)} />
    </EditorScreen>
  );
}

export function OutcomeEditorScreen({ route }: RouteProps<'OutcomeEditor'>): ReactElement {
  const { coveringId, outcome } = route.params;
  return (
    <QueryScreen query={useEditedOutcome(coveringId)}>
      {({ covering, otherPregnancy }) => (
        <OutcomeForm
          outcome={outcome}
          covering={covering}
          replacedPregnancy={outcome === 'confirmed' ? otherPregnancy : null}
        />
      )}
    </QueryScreen>
  );
}
