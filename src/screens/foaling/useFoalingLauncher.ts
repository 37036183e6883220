import { useDatePickers } from '@/components/overlays/DatePickerProvider';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { useAction } from '@/components/overlays/useAction';
import { useFoalingCommands } from '@/hooks/foaling';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { CoveringDetail } from '@/models/breeding/breedingHistory';
import { calculateFoalingDates, getGestationStartDate, isNearTerm } from '@/models/breeding/gestation';
import { countDaysBetween, getLocalNoon, type Instant } from '@/models/dates';
import { useStackNavigation } from '@/screens/routes';

interface FoalingLauncher {
  /** Near term this starts a live foaling with one tap. At any other time it asks whether the foaling is past. */
  openFoaling: (covering: CoveringDetail) => void;
  enterPastFoaling: (covering: CoveringDetail) => void;
}

export function useFoalingLauncher(): FoalingLauncher {
  const { t, today } = useLocalization();
  const navigation = useStackNavigation();
  const showMenu = useShowMenu();
  const { pickDateTime } = useDatePickers();
  const { runAction } = useAction();
  const { startFoaling } = useFoalingCommands();

  async function startAndShowFoaling(covering: CoveringDetail, pastStartedAt?: Instant): Promise<void> {
    navigation.navigate('Foaling', { foalingId: await startFoaling(covering.id, pastStartedAt) });
  }

  function enterPastFoaling(covering: CoveringDetail): void {
    runAction(async () => {
      const { dueDate } = calculateFoalingDates(getGestationStartDate(covering));
      const bornAt = await pickDateTime({
        title: t('foaling:birth.time'),
        initialValue: getLocalNoon(dueDate).toISOString(),
      });
      if (bornAt) await startAndShowFoaling(covering, bornAt);
    });
  }

  function openFoaling(covering: CoveringDetail): void {
    const startLiveFoaling = (): void => runAction(() => startAndShowFoaling(covering));
    if (covering.foalingId !== null || isNearTerm(covering, today)) return startLiveFoaling();
    showMenu({
      title: t('foaling:start.record'),
      message: t('foaling:start.unusualDay', { day: countDaysBetween(getGestationStartDate(covering), today) }),
      items: [
        { icon: 'timer-outline', label: t('foaling:start.live'), onPress: startLiveFoaling },
        { icon: 'history', label: t('foaling:start.past'), onPress: () => enterPastFoaling(covering) },
      ],
    });
  }

  return { openFoaling, enterPastFoaling };
}
