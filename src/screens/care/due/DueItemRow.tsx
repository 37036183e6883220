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

interface DueItemRowProps {
  item: DueItem;
  /** The to-do list has the date in its headings, so its rows show the horse's name instead. */
  isInTodoList?: boolean;
}

export function DueItemRow({ item, isInTodoList = false }: DueItemRowProps): ReactElement {
  const localization = useLocalization();
  const { t, today } = localization;
  const showMenu = useShowMenu();
  const { openItem, completeItem, moveItem, skipItem } = useDueItemActions();
  const isOverdue = item.dueDate < today;
  const showsStatus = isOverdue || !isInTodoList;
  const horseName = isInTodoList ? item.horseName : null;
  const title = formatDueTitle(localization, item);
  const fullTitle = joinFacts(horseName, title);
  const tile = HEALTH_KIND_ICONS[item.kind];

  function showItemMenu(): void {
    showMenu({
      title: fullTitle,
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
      subtitle={joinFacts(horseName, showsStatus && formatDueStatus(localization, item.dueDate))}
      subtitleColor={showsStatus ? getDueColor(item.dueDate, today) : 'secondaryText'}
      tile={isOverdue ? { ...tile, tone: 'error' } : tile}
      onPress={showItemMenu}
      trailing={
        <Button
          variant="outline"
          size="small"
          icon="check"
          label={t('care:due.done')}
          accessibilityLabel={t('care:due.complete', { title: fullTitle })}
          onPress={() => completeItem(item)}
        />
      }
    />
  );
}
