import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { formatEventDetail, formatEventTitle } from '@/i18n/calendarLabels';
import { formatDueStatus } from '@/i18n/careLabels';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type CalendarEvent, isEventOverdue } from '@/models/calendar/calendarEvent';
import { getEventTarget } from '@/models/calendar/tapTarget';
import type { IsoDate } from '@/models/dates';
import { useStackNavigation } from '@/screens/routes';

import { getEventIcon } from './eventIcons';
import { getTargetRoute } from './targetRoute';

/** Shows `event` in the list of the day `date`, and opens the record from which it derives. */
export function EventRow({ event, date }: { event: CalendarEvent; date: IsoDate }): ReactElement {
  const localization = useLocalization();
  const navigation = useStackNavigation();
  const isOverdue = isEventOverdue(event, localization.today);
  const detail = isOverdue ? formatDueStatus(localization, event.date) : formatEventDetail(localization, event, date);
  const tile = getEventIcon(event);

  function openSource(): void {
    const { name, params } = getTargetRoute(getEventTarget(event));
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <ListRow
      title={formatEventTitle(localization, event, date)}
      subtitle={joinFacts(event.horseName, detail)}
      subtitleColor={isOverdue ? 'error' : 'secondaryText'}
      tile={isOverdue ? { ...tile, tone: 'error' } : tile}
      onPress={openSource}
    />
  );
}
