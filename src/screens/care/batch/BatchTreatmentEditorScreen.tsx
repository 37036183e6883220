import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { EditorScreen } from '@/components/form/EditorScreen';
import { useEditorForm } from '@/components/form/useEditorForm';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Stack';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { QueryScreen } from '@/components/states/QueryView';
import { useCareCommands } from '@/hooks/care';
import { useNewTreatment } from '@/hooks/careEditors';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type Treatment, treatmentSchema } from '@/models/care/healthRecord';
import { popPastRoute, type RouteProps, useStackNavigation } from '@/screens/routes';

import { TreatmentFields } from '../health/TreatmentFields';
import type { CareRoutes } from '../routes';

const MAX_LISTED_NAME_COUNT = 8;

function formatHorseNames(horses: readonly { name: string }[]): string {
  const names = horses.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  return (horses.length > names.length ? [...names, '…'] : names).join(', ');
}

function BatchForm({ horses, treatment }: CareRoutes['BatchTreatmentEditor'] & { treatment: Treatment }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { runAction } = useAction();
  const { saveBatchTreatment, deleteBatchTreatment } = useCareCommands();
  const form = useEditorForm(treatmentSchema, treatment);
  const horseIds = horses.map(({ id }) => id);
  const count = horses.length;

  async function undoBatch(batchId: string): Promise<void> {
    await deleteBatchTreatment(batchId);
    showToast(t('common:form.undone'));
  }

  function leaveWithUndo(batchId: string): void {
    popPastRoute(navigation, 'BatchTreatment');
    showToast(t('care:batch.saved', { count }), {
      label: t('common:actions.undo'),
      onPress: () => runAction(() => undoBatch(batchId)),
    });
  }

  return (
    <EditorScreen
      title={t('care:batch.title')}
      form={form}
      saveLabel={t('care:batch.save', { count })}
      onSave={(values) => saveBatchTreatment(horseIds, values)}
      onSaved={leaveWithUndo}
    >
      <Card>
        <Column gap="xs">
          <AppText variant="heading">{t('care:batch.horseCount', { count })}</AppText>
          <AppText variant="detail" color="secondaryText">
            {formatHorseNames(horses)}
          </AppText>
        </Column>
      </Card>
      <TreatmentFields form={form} />
    </EditorScreen>
  );
}

export function BatchTreatmentEditorScreen({ route }: RouteProps<'BatchTreatmentEditor'>): ReactElement {
  return (
    <QueryScreen query={useNewTreatment()}>
      {(treatment) => <BatchForm horses={route.params.horses} treatment={treatment} />}
    </QueryScreen>
  );
}
