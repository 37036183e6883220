import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useCalendarCommands, useEditedManualEvent } from '@/hooks/calendar';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { listCalendarHorses } from '@/models/calendar/calendarHorses';
import { type ManualEventInput, manualEventInputSchema } from '@/models/calendar/manualEvent';
import { HorseField } from '@/screens/horses/HorseField';
import type { RouteProps } from '@/screens/routes';

function ManualEventForm({
  eventId,
  initialValues,
}: {
  eventId: string | undefined;
  initialValues: ManualEventInput;
}): ReactElement {
  const { t } = useLocalization();
  const { saveManualEvent, deleteManualEvent } = useCalendarCommands();
  const form = useEditorForm(manualEventInputSchema, initialValues);
  const { control } = form;
  const isNew = eventId === undefined;
  return (
    <EditorScreen
      title={isNew ? t('calendar:editor.newTitle') : t('calendar:editor.editTitle')}
      form={form}
      onSave={(values) => saveManualEvent(values, eventId)}
      onDelete={isNew ? null : () => deleteManualEvent(eventId)}
    >
      <TextField isRequired control={control} name="title" label={t('calendar:editor.title')} />
      <DateField allowsFuture control={control} name="date" label={t('common:fields.date')} />
      <HorseField
        control={control}
        name="horseId"
        label={t('calendar:editor.horse')}
        selectCandidates={listCalendarHorses}
      />
      <TextField multiline control={control} name="notes" label={t('common:fields.notes')} />
    </EditorScreen>
  );
}

export function ManualEventEditorScreen({ route }: RouteProps<'ManualEventEditor'>): ReactElement {
  const { today } = useLocalization();
  const { eventId, date = today, horseId = null } = route.params;
  return (
    <QueryScreen query={useEditedManualEvent(eventId)}>
      {(event) => (
        <ManualEventForm eventId={event?.id} initialValues={event ?? { date, horseId, title: '', notes: '' }} />
      )}
    </QueryScreen>
  );
}
