import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useBreedingCommands, useEditedPregnancyNote } from '@/hooks/breeding';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type PregnancyNote, pregnancyNoteInputSchema } from '@/models/breeding/pregnancyNote';
import type { RouteProps } from '@/screens/routes';

function PregnancyNoteForm({ coveringId, note }: { coveringId: string; note: PregnancyNote | null }): ReactElement {
  const { t, today } = useLocalization();
  const { savePregnancyNote, deletePregnancyNote } = useBreedingCommands();
  const form = useEditorForm(pregnancyNoteInputSchema, note ?? { coveringId, date: today, text: '' });
  return (
    <EditorScreen
      title={t('breeding:note.editorTitle')}
      form={form}
      onSave={(values) => savePregnancyNote(values, note?.id)}
      onDelete={note && (() => deletePregnancyNote(note.id))}
    >
      <DateField control={form.control} name="date" label={t('common:fields.date')} />
      <TextField control={form.control} name="text" label={t('breeding:note.title')} isRequired multiline />
    </EditorScreen>
  );
}

export function PregnancyNoteEditorScreen({ route }: RouteProps<'PregnancyNoteEditor'>): ReactElement {
  const { coveringId, noteId } = route.params;
  return (
    <QueryScreen query={useEditedPregnancyNote(noteId)}>
      {(note) => <PregnancyNoteForm coveringId={coveringId} note={note} />}
    </QueryScreen>
  );
}
