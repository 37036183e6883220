import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { ScrollView } from 'react-native';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { createRequiredContext } from '@/services/createRequiredContext';
import { useServices } from '@/services/Services';

import type { Action } from '../controls/Button';
import { Icon, type IconName } from '../Icon';
import { OptionRow } from '../lists/OptionRow';
import { Sheet, SheetMessage } from './Sheet';

export interface MenuItem extends Action {
  icon: IconName;
  isDestructive?: boolean;
}

export interface Menu {
  title: string;
  message?: string;
  /** `false` entries are skipped, so an item can be written as `condition && { … }`. */
  items: readonly (MenuItem | false)[];
}

const [MenuContext, useShowMenu] = createRequiredContext<(menu: Menu) => void>('MenuContext');
export { useShowMenu };

function listItems(menu: Menu): MenuItem[] {
  return menu.items.filter((item) => item !== false);
}

/** Shows action menus: the system's where there is one, otherwise a bottom sheet. */
export function MenuProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useLocalization();
  const { showSystemMenu } = useServices().dialogService;
  const [openMenu, setOpenMenu] = useState<Menu | null>(null);

  const showMenu = useCallback(
    (menu: Menu) => {
      if (!showSystemMenu) return setOpenMenu(menu);
      const items = listItems(menu);
      void showSystemMenu({ ...menu, items, cancelLabel: t('common:actions.cancel') }).then((index) => {
        if (index !== null) items[index]?.onPress();
      });
    },
    [showSystemMenu, t],
  );

  return (
    <MenuContext value={showMenu}>
      {children}
      {openMenu && (
        <Sheet title={openMenu.title} onClose={() => setOpenMenu(null)}>
          <ScrollView>
            {openMenu.message !== undefined && <SheetMessage message={openMenu.message} />}
            {listItems(openMenu).map(({ label, icon, isDestructive, onPress }) => (
              <OptionRow
                key={label}
                label={label}
                color={isDestructive ? 'error' : 'text'}
                leading={<Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
                onPress={() => {
                  setOpenMenu(null);
                  onPress();
                }}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </MenuContext>
  );
}
