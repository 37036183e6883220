import { type ReactElement, useState } from 'react';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useCareCommands } from '@/hooks/care';
import { useEditedHealthRecord, useNewTreatment } from '@/hooks/careEditors';
import { formatDueTitle } from '@/i18n/careLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type HealthRecord, type Treatment, treatmentSchema } from '@/models/care/healthRecord';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import type { RouteProps } from '@/screens/routes';

import type { CareRoutes } from '../routes';
import { TreatmentFields } from './TreatmentFields';

type NewRecordProps = Omit<CareRoutes['HealthEditor'], 'recordId'>;

function NewRecordForm({ horseId, completedItem, treatment }: NewRecordProps & { treatment: Treatment }): ReactElement {
  const localization = useLocalization();
  const { saveHealthRecord, completeDueItem } = useCareCommands();
  const form = useEditorForm(treatmentSchema, treatment);
  return (
    <EditorScreen
      title={completedItem ? formatDueTitle(localization, completedItem) : localization.t('care:health.title')}
      form={form}
      onSave={(values) =>
        completedItem ? completeDueItem(completedItem, values) : saveHealthRecord({ ...values, horseId })
      }
    >
      <HorseCaption horseId={horseId} />
      <TreatmentFields form={form} />
    </EditorScreen>
  );
}

function StoredRecordForm({ record, batchSize }: { record: HealthRecord; batchSize: number }): ReactElement {
  const { id, horseId, dueState, batchId } = record;
  const { t } = useLocalization();
  const { saveHealthRecord, deleteHealthRecord, deleteBatchTreatment } = useCareCommands();
  const form = useEditorForm(treatmentSchema, record);
  const [deletesBatch, setDeletesBatch] = useState(false);
  return (
    <EditorScreen
      title={t('care:health.title')}
      form={form}
      onSave={(values) => saveHealthRecord({ ...values, horseId }, id)}
      onDelete={() => (deletesBatch && batchId !== null ? deleteBatchTreatment(batchId) : deleteHealthRecord(id))}
      deleteMessage={
        deletesBatch ? t('care:batch.deleteMessage', { count: batchSize }) : t('care:health.deleteMessage')
      }
    >
      <HorseCaption horseId={horseId} />
      <TreatmentFields
        form={form}
        nextDueHint={dueState === null || dueState === 'open' ? null : t(`care:health.dueStates.${dueState}`)}
      />
      {batchSize > 1 && (
        <SwitchRow
          label={t('care:batch.delete', { count: batchSize })}
          hint={t('care:batch.deleteHint')}
          value={deletesBatch}
          onChange={setDeletesBatch}
        />
      )}
    </EditorScreen>
  );
}

function NewRecordEditor(props: NewRecordProps): ReactElement {
  return (
    <QueryScreen query={useNewTreatment(props.completedItem, props.kind)}>
      {(treatment) => <NewRecordForm {...props} treatment={treatment} />}
    </QueryScreen>
  );
}

function StoredRecordEditor({ recordId }: { recordId: string }): ReactElement {
  return (
    <QueryScreen query={useEditedHealthRecord(recordId)}>{(edited) => <StoredRecordForm {...edited} />}</QueryScreen>
  );
}

export function HealthEditorScreen({ route }: RouteProps<'HealthEditor'>): ReactElement {
  const { recordId, ...newRecordProps } = route.params;
  return recordId === undefined ? <NewRecordEditor {...newRecordProps} /> : <StoredRecordEditor recordId={recordId} />;
}
