import type { ReactElement } from 'react';

import { useLocalization } from '@/i18n/LocalizationProvider';

import { IconButton } from '../controls/IconButton';
import { type Menu, useShowMenu } from './MenuProvider';

/** The three-dot button of a screen header. */
export function MenuButton({ size, ...menu }: Menu & { size?: number }): ReactElement {
  const { t } = useLocalization();
  const showMenu = useShowMenu();
  return (
    <IconButton icon="dots-horizontal" size={size} label={t('common:actions.more')} onPress={() => showMenu(menu)} />
  );
}
