import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { useShowToast } from '@/components/overlays/ToastProvider';
import { useAction } from '@/components/overlays/useAction';
import { useFoalingCommands } from '@/hooks/foaling';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type Birth, type FoalingWithBirths, NEWBORN_SEXES } from '@/models/foaling/foaling';
import { useStackNavigation } from '@/screens/routes';
import { useServices } from '@/services/Services';

interface FinishFoalingButtonProps {
  foaling: FoalingWithBirths;
  /** Shows the twin whose birth time is missing. */
  onIncompleteBirth: (position: number) => void;
}

export function FinishFoalingButton({ foaling, onIncompleteBirth }: FinishFoalingButtonProps): ReactElement {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const navigation = useStackNavigation();
  const showMenu = useShowMenu();
  const showToast = useShowToast();
  const { runAction, isRunning } = useAction();
  const { finishFoaling, updateBirth } = useFoalingCommands();

  async function finishAndShowFoal(): Promise<void> {
    const foalIds = await finishFoaling(foaling.id, (values) => t('foaling:finish.defaultName', values));
    haptics.playSuccess();
    const [horseId] = foalIds;
    showToast(horseId ? t('foaling:finish.foalsAdded', { count: foalIds.length }) : t('common:form.saved'));
    if (horseId && navigation.isFocused()) navigation.replace('HorseDetail', { horseId });
  }

  /** Asks for the sex of each given birth in turn, then finishes. */
  async function askSexesAndFinish([birth, ...remainingBirths]: Birth[]): Promise<void> {
    if (!birth) return finishAndShowFoal();
    showMenu({
      title: t('foaling:finish.action'),
      message: joinFacts(
        foaling.births.length > 1 && t('foaling:birth.numbered', { position: birth.position }),
        t('foaling:finish.askSex'),
      ),
      items: NEWBORN_SEXES.map((sex) => ({
        icon: sex === 'mare' ? 'gender-female' : 'gender-male',
        label: t(`horses:foalSex.${sex}`),
        onPress: () => runAction(() => updateBirth(birth.id, { sex }).then(() => askSexesAndFinish(remainingBirths))),
      })),
    });
  }

  function handleFinish(): Promise<void> {
    const unbornFoal = foaling.births.find(({ bornAt }) => bornAt === null);
    if (unbornFoal) onIncompleteBirth(unbornFoal.position);
    return askSexesAndFinish(
      foaling.births.filter(({ bornAt, outcome, sex }) => bornAt && outcome === 'live' && sex === null),
    );
  }

  return (
    <Button
      size="large"
      label={t('foaling:finish.action')}
      isBusy={isRunning}
      onPress={() => runAction(handleFinish)}
    />
  );
}
