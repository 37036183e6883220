import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useEditedWaitingEntry, useSalesCommands } from '@/hooks/sales';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type WaitingEntry, waitingEntryInputSchema } from '@/models/sales/waitingEntry';
import type { RouteProps } from '@/screens/routes';

import { ContactField } from './ContactField';

function WaitingEntryForm({ entry }: { entry: WaitingEntry | null }): ReactElement {
  const { t, today } = useLocalization();
  const { saveWaitingEntry, deleteWaitingEntry } = useSalesCommands();
  const form = useEditorForm(
    waitingEntryInputSchema,
    entry ?? { personName: '', contact: null, wish: '', addedAt: today },
  );
  const { control } = form;
  return (
    <EditorScreen
      title={entry ? t('sales:entry.editTitle') : t('sales:entry.newTitle')}
      form={form}
      onSave={(values) => saveWaitingEntry(values, entry?.id)}
      onDelete={entry && (() => deleteWaitingEntry(entry.id))}
      deleteMessage={t('sales:entry.deleteMessage')}
    >
      <TextField
        isRequired
        control={control}
        name="personName"
        label={t('sales:entry.personName')}
        autoCapitalize="words"
      />
      <ContactField control={control} name="contact" />
      <TextField
        multiline
        control={control}
        name="wish"
        label={t('sales:entry.wish')}
        placeholder={t('sales:entry.wishPlaceholder')}
      />
      <DateField control={control} name="addedAt" label={t('sales:entry.addedAt')} />
    </EditorScreen>
  );
}

export function WaitingEntryEditorScreen({ route }: RouteProps<'WaitingEntryEditor'>): ReactElement {
  const entryQuery = useEditedWaitingEntry(route.params.entryId);
  return <QueryScreen query={entryQuery}>{(entry) => <WaitingEntryForm entry={entry} />}</QueryScreen>;
}
