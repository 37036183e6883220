import type { ReactElement } from 'react';

import { createOptions } from '@/components/controls/option';
import { RadioField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/useEditorForm';
import { Notice } from '@/components/Notice';
import { useHorseCommands } from '@/hooks/horses';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { ARCHIVE_REASONS, archiveInputSchema } from '@/models/horses/horse';
import type { RouteProps } from '@/screens/routes';

import { HorseCaption } from './HorseCaption';

export function ArchiveEditorScreen({ route }: RouteProps<'ArchiveEditor'>): ReactElement {
  const { horseId } = route.params;
  const { t, today } = useLocalization();
  const { archiveHorse } = useHorseCommands();
  const form = useEditorForm(archiveInputSchema, { archiveDate: today, archiveReason: 'sold' });
  return (
    <EditorScreen
      title={t('horses:archive.title')}
      form={form}
      saveLabel={t('horses:archive.action')}
      onSave={(values) => archiveHorse(horseId, values)}
    >
      <HorseCaption horseId={horseId} />
      <RadioField
        control={form.control}
        name="archiveReason"
        label={t('horses:archive.reason')}
        options={createOptions(ARCHIVE_REASONS, (reason) => t(`horses:archive.reasons.${reason}`))}
      />
      <DateField control={form.control} name="archiveDate" label={t('common:fields.date')} />
      <Notice icon="archive-outline" tone="info" message={t('horses:archive.explanation')} />
    </EditorScreen>
  );
}
