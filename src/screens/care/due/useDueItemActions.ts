import { useDatePickers } from '@/components/overlays/DatePickerProvider';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useCareCommands } from '@/hooks/care';
import { createPlanTreatment, formatDueTitle } from '@/i18n/careLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { DueTask } from '@/models/care/dueItem';
import { isFirstScan, isTreatment } from '@/models/care/planItem';
import { useStackNavigation } from '@/screens/routes';

interface DueItemActions {
  /** Opens the health record or plan item behind the item. */
  openItem: (item: DueTask) => void;
  /** Asks for the result of the first scan, opens a prefilled record for a treatment, or marks any other item done. */
  completeItem: (item: DueTask) => void;
  moveItem: (item: DueTask) => void;
  skipItem: (item: DueTask) => void;
}

export function useDueItemActions(): DueItemActions {
  const localization = useLocalization();
  const { t, today, formatShortDate } = localization;
  const navigation = useStackNavigation();
  const showMenu = useShowMenu();
  const showToast = useShowToast();
  const { pickDate } = useDatePickers();
  const { runAction } = useAction();
  const { completeDueItem, moveDueItem, skipDueItem, reopenDueItem } = useCareCommands();

  function offerUndo(item: DueTask, message: string): void {
    showToast(message, { label: t('common:actions.undo'), onPress: () => runAction(() => reopenDueItem(item)) });
  }

  function askForScanResult(coveringId: string): void {
    showMenu({
      title: t('care:due.scanQuestion'),
      items: (['confirmed', 'notPregnant'] as const).map((outcome) => ({
        icon: outcome === 'confirmed' ? 'check-decagram' : 'close-circle-outline',
        label: t(`care:due.scanResults.${outcome}`),
        onPress: () => navigation.navigate('OutcomeEditor', { coveringId, outcome }),
      })),
    });
  }

  return {
    openItem({ source, id, horseId, coveringId }) {
      if (source === 'healthRecord') navigation.navigate('HealthEditor', { horseId, recordId: id });
      else navigation.navigate('PlanItemEditor', { horseId, coveringId, itemId: id });
    },
    completeItem(item) {
      if (isFirstScan(item) && item.coveringId !== null) return askForScanResult(item.coveringId);
      if (item.source === 'healthRecord' || isTreatment(item)) {
        return navigation.navigate('HealthEditor', { horseId: item.horseId, completedItem: item });
      }
      runAction(async () => {
        await completeDueItem(item, createPlanTreatment(localization, item, today));
        offerUndo(item, t('common:form.saved'));
      });
    },
    moveItem(item) {
      runAction(async () => {
        const dueDate = await pickDate({
          title: formatDueTitle(localization, item),
          initialValue: item.dueDate,
          allowsFuture: true,
        });
        if (dueDate === null) return;
        await moveDueItem(item, dueDate);
        showToast(t('care:due.moved', { date: formatShortDate(dueDate) }));
      });
    },
    skipItem(item) {
      runAction(async () => {
        await skipDueItem(item);
        offerUndo(item, t('care:due.skipped'));
      });
    },
  };
}
