import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useEditedDiaryEntry, useFoalingCommands } from '@/hooks/foaling';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type DiaryEntryInput, diaryEntryInputSchema } from '@/models/foaling/foaling';
import type { RouteProps } from '@/screens/routes';
import { useCurrentMinute } from '@/services/useClock';

function DiaryEntryForm({
  initialValues,
  entryId,
}: {
  initialValues: DiaryEntryInput;
  entryId?: string;
}): ReactElement {
  const { t } = useLocalization();
  const { saveDiaryEntry, deleteDiaryEntry } = useFoalingCommands();
  const form = useEditorForm(diaryEntryInputSchema, initialValues);
  return (
    <EditorScreen
      title={t('foaling:diary.title')}
      form={form}
      onSave={(values) => saveDiaryEntry(values, entryId)}
      onDelete={entryId ? () => deleteDiaryEntry(entryId) : null}
    >
      <DateField control={form.control} name="time" label={t('common:fields.dateAndTime')} hasTime />
      <TextField control={form.control} name="text" label={t('foaling:diary.entry')} isRequired multiline />
    </EditorScreen>
  );
}

export function DiaryEntryEditorScreen({ route }: RouteProps<'DiaryEntryEditor'>): ReactElement {
  const now = useCurrentMinute();
  const { foalingId, entryId, initialTime = now } = route.params;
  return (
    <QueryScreen query={useEditedDiaryEntry(entryId)}>
      {(entry) => (
        <DiaryEntryForm initialValues={entry ?? { foalingId, time: initialTime, text: '' }} entryId={entryId} />
      )}
    </QueryScreen>
  );
}
