import type { ReactElement } from 'react';

import { MenuButton } from '@/components/overlays/MenuButton';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useStackNavigation } from '@/screens/routes';

export function HorsesMenu(): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  return (
    <MenuButton
      title={t('horses:list.title')}
      items={[
        { icon: 'chart-timeline', label: t('season:board.title'), onPress: () => navigation.navigate('SeasonBoard') },
        { icon: 'needle', label: t('care:batch.title'), onPress: () => navigation.navigate('BatchTreatment') },
        {
          icon: 'family-tree',
          label: t('pedigree:planner.title'),
          onPress: () => navigation.navigate('MatingPlanner', {}),
        },
        { icon: 'table-arrow-down', label: t('importer:title'), onPress: () => navigation.navigate('HorseImport') },
      ]}
    />
  );
}
