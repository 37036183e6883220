import type { MenuItem } from '@/components/overlays/MenuProvider';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useBreedingCommands } from '@/hooks/breeding';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { CoveringDetail } from '@/models/breeding/breedingHistory';
import { getCoveringStatus } from '@/models/breeding/covering';
import { hasOwnOutcome } from '@/models/breeding/coveringOutcomes';
import { useFoalingLauncher } from '@/screens/foaling/useFoalingLauncher';
import { useStackNavigation } from '@/screens/routes';

export function useAddRecordMenuItems(mareId: string): MenuItem[] {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  return [
    {
      icon: 'heart-multiple-outline',
      label: t('breeding:covering.add'),
      onPress: () => navigation.navigate('CoveringEditor', { mareId }),
    },
    {
      icon: 'heart-outline',
      label: t('breeding:heat.add'),
      onPress: () => navigation.navigate('HeatEditor', { mareId }),
    },
    {
      icon: 'stethoscope',
      label: t('season:exam.add'),
      onPress: () => navigation.navigate('MareExamEditor', { mareId }),
    },
  ];
}

/** Returns the less frequent state changes that are possible for `covering`. */
export function useOutcomeMenuItems(covering: CoveringDetail | undefined): (MenuItem | false)[] {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { runAction } = useAction();
  const { undoCoveringOutcome } = useBreedingCommands();
  const { enterPastFoaling } = useFoalingLauncher();
  if (covering?.foalingId !== null) return [];

  const coveringId = covering.id;
  const status = getCoveringStatus(covering);

  async function undoOutcome(): Promise<void> {
    await undoCoveringOutcome(coveringId);
    showToast(t('common:form.undone'));
  }

  return [
    (status === 'confirmed' || !hasOwnOutcome(covering)) && {
      icon: 'history',
      label: t('foaling:start.past'),
      onPress: () => enterPastFoaling(covering),
    },
    // An automatically closed covering takes a loss too, so that old history can be entered in any order.
    (status === 'confirmed' || covering.isClosedAutomatically) && {
      icon: 'heart-broken-outline',
      label: t('breeding:outcome.titles.pregnancyLoss'),
      onPress: () => navigation.navigate('OutcomeEditor', { coveringId, outcome: 'pregnancyLoss' }),
    },
    hasOwnOutcome(covering) && {
      icon: 'undo',
      label: t('breeding:outcome.undo', { status: t(`breeding:status.${status}`) }),
      onPress: () => runAction(undoOutcome),
    },
  ];
}
