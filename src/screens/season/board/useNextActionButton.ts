import type { Action } from '@/components/controls/Button';
import { useAction } from '@/components/overlays/useAction';
import { useSeasonCommands } from '@/hooks/season';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { NextAction } from '@/models/season/nextAction';
import { useDueItemActions } from '@/screens/care/due/useDueItemActions';
import { useFoalingLauncher } from '@/screens/foaling/useFoalingLauncher';
import { useStackNavigation } from '@/screens/routes';

/** Returns the button that opens the prefilled form of `action`. */
export function useNextActionButton(mareId: string, action: NextAction): Action {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const { runAction } = useAction();
  const { completeItem } = useDueItemActions();
  const { openFoaling } = useFoalingLauncher();
  const { getCoveringDetail } = useSeasonCommands();

  switch (action.kind) {
    case 'unknownHeat':
    case 'heat':
    case 'foalHeat':
      return { label: t('breeding:heat.add'), onPress: () => navigation.navigate('HeatEditor', { mareId }) };
    case 'covering':
      return { label: t('breeding:covering.add'), onPress: () => navigation.navigate('CoveringEditor', { mareId }) };
    case 'check':
    case 'scan':
      return { label: t('season:exam.add'), onPress: () => navigation.navigate('MareExamEditor', { mareId }) };
    case 'planItem':
      return { label: t('season:actions.planItem'), onPress: () => completeItem(action.item) };
    case 'window':
      return { label: t('season:actions.pregnancy'), onPress: () => navigation.navigate('Pregnancy', { mareId }) };
    case 'foaling':
    case 'lateFoaling':
      return {
        label: t('foaling:start.record'),
        onPress: () => runAction(async () => openFoaling(await getCoveringDetail(action.coveringId))),
      };
  }
}
