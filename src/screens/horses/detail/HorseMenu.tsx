import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { MenuButton } from '@/components/overlays/MenuButton';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { HorseDetail } from '@/models/horses/horseDetail';
import { useStackNavigation } from '@/screens/routes';

import { useRemovalMenuItems } from './useRemovalMenuItems';

export function HorseMenu({ horse }: { horse: HorseDetail }): ReactElement {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const removalItems = useRemovalMenuItems(horse);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('horses:editor.editTitle')}
        onPress={() => navigation.navigate('HorseEditor', { horseId: horse.id })}
      />
      <MenuButton title={horse.name} items={removalItems} />
    </>
  );
}
