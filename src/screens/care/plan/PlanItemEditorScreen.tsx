import type { ReactElement } from 'react';

import { createOptions } from '@/components/controls/option';
import { RadioField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { QueryScreen } from '@/components/states/QueryView';
import { useCareCommands } from '@/hooks/care';
import { useEditedPlanItem } from '@/hooks/careEditors';
import { formatDueTitle } from '@/i18n/careLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { HEALTH_KINDS } from '@/models/care/healthRecord';
import { type PlanItem, planItemInputSchema, type PlanOwner } from '@/models/care/planItem';
import { HorseCaption } from '@/screens/horses/HorseCaption';
import type { RouteProps } from '@/screens/routes';

function PlanItemForm({ owner, item }: { owner: PlanOwner; item: PlanItem | null }): ReactElement {
  const localization = useLocalization();
  const { t, today } = localization;
  const { savePlanItem, removePlanItem } = useCareCommands();
  const form = useEditorForm(
    planItemInputSchema,
    item ?? { ...owner, kind: 'vet', templateKey: null, title: null, dueDate: today },
  );
  const { control } = form;
  const isTemplateItem = item !== null && item.templateKey !== null;
  return (
    <EditorScreen
      title={isTemplateItem ? formatDueTitle(localization, item) : t('care:plan.editorTitle')}
      form={form}
      onSave={(values) => savePlanItem(values, item?.id)}
      onDelete={item && (() => removePlanItem(item.id))}
      deleteMessage={t('care:plan.removeMessage')}
    >
      <HorseCaption horseId={owner.horseId} />
      {!isTemplateItem && <TextField control={control} name="title" label={t('care:plan.itemTitle')} isRequired />}
      {!isTemplateItem && item?.state !== 'done' && (
        <RadioField
          control={control}
          name="kind"
          label={t('care:fields.type')}
          hint={t('care:plan.kindHint')}
          options={createOptions(HEALTH_KINDS, (kind) => t(`care:kinds.${kind}`))}
        />
      )}
      <DateField
        control={control}
        name="dueDate"
        label={t('care:plan.dueDate')}
        hint={isTemplateItem ? t('care:plan.movedHint') : null}
        allowsFuture
      />
    </EditorScreen>
  );
}

export function PlanItemEditorScreen({ route }: RouteProps<'PlanItemEditor'>): ReactElement {
  const { itemId, ...owner } = route.params;
  return (
    <QueryScreen query={useEditedPlanItem(itemId)}>{(item) => <PlanItemForm owner={owner} item={item} />}</QueryScreen>
  );
}
