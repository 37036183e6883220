import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/lists/ListRow';
import { useDatePickers } from '@/components/overlays/DatePickerProvider';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useCareCommands } from '@/hooks/care';
import { createPlanTreatment, formatDueTitle, formatPlanStatus } from '@/i18n/careLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { DueTask } from '@/models/care/dueItem';
import { isFirstScan, type PlanItem } from '@/models/care/planItem';
import { useStackNavigation } from '@/screens/routes';
import { useServices } from '@/services/Services';
import { useTheme } from '@/theme/ThemeProvider';

import { Checkbox } from '../Checkbox';
import { getDueColor } from '../due/DueItemRow';
import { useDueItemActions } from '../due/useDueItemActions';

export function PlanItemRow({ item }: { item: PlanItem }): ReactElement {
  const { state, healthRecordId } = item;
  const localization = useLocalization();
  const { t, today } = localization;
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const { isCompact } = useTheme();
  const showMenu = useShowMenu();
  const showToast = useShowToast();
  const { pickDate } = useDatePickers();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useAction();
  const { completeDueItem, reopenDueItem } = useCareCommands();
  const { openItem, completeItem, moveItem, skipItem } = useDueItemActions();
  const task: DueTask = { ...item, source: 'planItem' };
  const title = formatDueTitle(localization, item);

  function openRecord(recordId: string): void {
    navigation.navigate('HealthEditor', { horseId: item.horseId, recordId });
  }

  async function checkItem(): Promise<void> {
    if (isFirstScan(item)) return completeItem(task);
    const date =
      state === 'elapsed' ? await pickDate({ title: t('care:plan.doneDate'), initialValue: item.dueDate }) : today;
    if (date === null) return;
    const recordId = await completeDueItem(task, createPlanTreatment(localization, item, date));
    haptics.playSuccess();
    if (recordId === null) return showToast(t('common:form.saved'));
    showToast(t('care:plan.recordWritten'), { label: t('care:plan.addDetails'), onPress: () => openRecord(recordId) });
  }

  async function uncheckItem(): Promise<void> {
    const isConfirmed =
      healthRecordId === null ||
      (await requestConfirmation({
        title: t('care:plan.uncheckTitle'),
        message: t('care:plan.uncheckMessage'),
        confirmLabel: t('care:plan.uncheck'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await reopenDueItem(task);
    showToast(t('common:form.undone'));
  }

  function showItemMenu(): void {
    showMenu({
      title,
      items: [
        healthRecordId !== null && {
          icon: 'clipboard-text-outline',
          label: t('care:plan.openRecord'),
          onPress: () => openRecord(healthRecordId),
        },
        state !== 'done' && { icon: 'calendar-arrow-right', label: t('care:due.move'), onPress: () => moveItem(task) },
        (state === 'open' || state === 'elapsed') && {
          icon: 'debug-step-over',
          label: t('care:due.skip'),
          onPress: () => skipItem(task),
        },
        state === 'skipped' && { icon: 'restore', label: t('care:plan.reopen'), onPress: () => runAction(uncheckItem) },
        { icon: 'pencil-outline', label: t('care:due.open.planItem'), onPress: () => openItem(task) },
      ],
    });
  }

  // A compact layout moves the checkbox below the text, where it needs a visible label.
  const checkbox = (
    <Checkbox
      label={title}
      isChecked={state === 'done'}
      onPress={() => runAction(state === 'done' ? uncheckItem : checkItem)}
    >
      {isCompact && <AppText variant="label">{t('care:due.done')}</AppText>}
    </Checkbox>
  );
  return (
    <ListRow
      title={title}
      subtitle={formatPlanStatus(localization, item)}
      subtitleColor={state === 'open' ? getDueColor(item.dueDate, today) : 'secondaryText'}
      leading={!isCompact && checkbox}
      trailing={isCompact && checkbox}
      onPress={showItemMenu}
    />
  );
}
