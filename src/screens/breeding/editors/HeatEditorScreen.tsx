import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useBreedingCommands, useEditedHeatCycle } from '@/hooks/breeding';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type HeatCycle, heatCycleInputSchema } from '@/models/breeding/heatCycle';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import type { RouteProps } from '@/screens/routes';

function HeatForm({ mareId, heat }: { mareId: string; heat: HeatCycle | null }): ReactElement {
  const { t, today } = useLocalization();
  const { saveHeatCycle, deleteHeatCycle } = useBreedingCommands();
  const form = useEditorForm(heatCycleInputSchema, heat ?? { mareId, startDate: today, notes: '' });
  return (
    <EditorScreen
      title={t('breeding:heat.title')}
      form={form}
      onSave={(values) => saveHeatCycle(values, heat?.id)}
      onDelete={heat && (() => deleteHeatCycle(heat.id))}
    >
      <HorseCaption horseId={mareId} />
      <DateField
        control={form.control}
        name="startDate"
        label={t('breeding:heat.startDate')}
        hint={t('breeding:heat.startHint')}
      />
      <TextField control={form.control} name="notes" label={t('common:fields.notes')} multiline />
    </EditorScreen>
  );
}

export function HeatEditorScreen({ route }: RouteProps<'HeatEditor'>): ReactElement {
  const { mareId, heatId } = route.params;
  return (
    <QueryScreen query={useEditedHeatCycle(heatId)}>{(heat) => <HeatForm mareId={mareId} heat={heat} />}</QueryScreen>
  );
}
