import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useCareCommands } from '@/hooks/care';
import { useEditedHandlingNote } from '@/hooks/careEditors';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type HandlingNote, handlingNoteInputSchema } from '@/models/care/handlingNote';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import type { RouteProps } from '@/screens/routes';

function HandlingNoteForm({ horseId, note }: { horseId: string; note: HandlingNote | null }): ReactElement {
  const { t, today } = useLocalization();
  const { saveHandlingNote, deleteHandlingNote } = useCareCommands();
  const form = useEditorForm(handlingNoteInputSchema, note ?? { horseId, date: today, text: '' });
  return (
    <EditorScreen
      title={t('care:handling.editorTitle')}
      form={form}
      onSave={(values) => saveHandlingNote(values, note?.id)}
      onDelete={note && (() => deleteHandlingNote(note.id))}
    >
      <HorseCaption horseId={horseId} />
      <DateField control={form.control} name="date" label={t('common:fields.date')} />
      <TextField control={form.control} name="text" label={t('care:handling.text')} isRequired multiline />
    </EditorScreen>
  );
}

export function HandlingNoteEditorScreen({ route }: RouteProps<'HandlingNoteEditor'>): ReactElement {
  const { horseId, recordId } = route.params;
  return (
    <QueryScreen query={useEditedHandlingNote(recordId)}>
      {(note) => <HandlingNoteForm horseId={horseId} note={note} />}
    </QueryScreen>
  );
}
