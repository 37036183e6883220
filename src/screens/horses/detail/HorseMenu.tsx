import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { MenuButton } from '@/components/overlays/MenuButton';
import type { Menu } from '@/components/overlays/MenuProvider';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { isAvailableForMating } from '@/models/pedigree/matingPlan';
import { useStackNavigation } from '@/screens/routes';

import { useRemovalMenuItems } from './useRemovalMenuItems';

export function HorseMenu({ horse }: { horse: HorseDetail }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const removalItems = useRemovalMenuItems(horse);
  const plannerParams = horse.sex === 'mare' ? { mareId: horse.id } : { stallionId: horse.id };
  const items: Menu['items'] = [
    {
      icon: 'family-tree',
      label: t('horses:groups.pedigree'),
      onPress: () => navigation.push('Pedigree', { horseId: horse.id }),
    },
    isAvailableForMating(horse) && {
      icon: 'gender-male-female',
      label: t('pedigree:planner.title'),
      onPress: () => navigation.push('MatingPlanner', plannerParams),
    },
    ...removalItems,
  ];
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('horses:editor.editTitle')}
        onPress={() => navigation.navigate('HorseEditor', { horseId: horse.id })}
      />
      <MenuButton title={horse.name} items={items} />
    </>
  );
}
