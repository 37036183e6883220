import type { ReactElement } from 'react';

import type { ContentColor } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/lists/ListRow';
import { useShowMenu } from '@/components/overlays/MenuProvider';
import { formatDueStatus, formatDueTitle } from '@/i18n/careLabels';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { DueItem } from '@/models/care/dueItem';
import type { IsoDate } from '@/models/dates';

import { HEALTH_KIND_ICONS } from '../careIcons';
import { useDueItemActions } from './useDueItemActions';

export function getDueColor(dueDate: IsoDate, today: IsoDate): ContentColor {
  if (dueDate < today) return 'error';
  return dueDate === today ? 'warning' : 'secondaryText';
}

/** Set `showsHorseName` in a list that covers several horses. */
export function DueItemRow({
  item,
  showsHorseName = false,
}: {
  item: DueItem;
  showsHorseName?: boolean;
}): ReactElement {
  const localization = useLocalization();
  const { t, today } = localization;
  const showMenu = useShowMenu();
  const { openItem, completeItem, moveItem, skipItem } = useDueItemActions();
  const title = joinFacts(showsHorseName && item.horseName, formatDueTitle(localization, item));
  const tile = HEALTH_KIND_ICONS[item.kind];

  function showItemMenu(): void {
    showMenu({
      title,
      items: [
        { icon: 'calendar-arrow-right', label: t('care:due.move'), onPress: () => moveItem(item) },
        { icon: 'debug-step-over', label: t('care:due.skip'), onPress: () => skipItem(item) },
        { icon: 'pencil-outline', label: t(`care:due.open.${item.source}`), onPress: () => openItem(item) },
      ],
    });
  }

  return (
    <ListRow
      title={title}
      subtitle={formatDueStatus(localization, item.dueDate)}
      subtitleColor={getDueColor(item.dueDate, today)}
      tile={item.dueDate < today ? { ...tile, tone: 'error' } : tile}
      onPress={showItemMenu}
      trailing={
        <Button
          variant="outline"
          size="small"
          icon="check"
          label={t('common:actions.done')}
          accessibilityLabel={t('care:due.complete', { title })}
          onPress={() => completeItem(item)}
        />
      }
    />
  );
}
