import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type CalendarEvent, isEventOverdue } from '@/models/calendar/calendarEvent';
import { getEventTarget } from '@/models/calendar/tapTarget';
import { useStackNavigation } from '@/screens/routes';

import { getEventIcon } from './eventIcons';
import { getTargetRoute } from './targetRoute';

interface EventRowProps {
  event: CalendarEvent;
  title: string;
  subtitle: string;
}

/** Opens the record from which `event` derives. */
export function EventRow({ event, title, subtitle }: EventRowProps): ReactElement {
  const { today } = useLocalization();
  const navigation = useStackNavigation();
  const isOverdue = isEventOverdue(event, today);
  const tile = getEventIcon(event);

  function openSource(): void {
    const { name, params } = getTargetRoute(getEventTarget(event));
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      subtitleColor={isOverdue ? 'error' : 'secondaryText'}
      tile={isOverdue ? { ...tile, tone: 'error' } : tile}
      onPress={openSource}
    />
  );
}
