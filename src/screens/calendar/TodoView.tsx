import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { ListCardSegment } from '@/components/lists/ListCard';
import { FLASH_LIST_PROPS } from '@/components/lists/RecordList';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useTodoList } from '@/hooks/calendar';
import { formatFullDay } from '@/i18n/calendarLabels';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { getEventKey } from '@/models/calendar/calendarEvent';
import { addCalendarDays, type IsoDate } from '@/models/dates';
import { BackupReminderNotice } from '@/screens/backup/BackupReminderNotice';
import { DueItemRow } from '@/screens/care/due/DueItemRow';
import { useStackNavigation } from '@/screens/routes';
import { SPACING } from '@/theme/tokens';

import { EventRow } from './EventRow';
import { ReminderNotice } from './ReminderNotice';
import { listTodoRows, type TodoRow } from './todoRows';

function DayHeading({ date }: { date: IsoDate }): ReactElement {
  const localization = useLocalization();
  const { t, today } = localization;
  return (
    <AppText role="heading" variant="labelStrong" color="secondaryText" style={styles.dayHeading}>
      {date === addCalendarDays(today, 1) ? t('calendar:tomorrow') : formatFullDay(localization, date)}
    </AppText>
  );
}

function TodoListItem({ event, group, date, isFirstOfGroup, isFirstOfDay, isLastOfDay }: TodoRow): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={isLastOfDay && styles.lastItem}>
      {isFirstOfGroup && <Section title={t(`calendar:todo.groups.${group}`)} />}
      {isFirstOfDay && group === 'upcoming' && <DayHeading date={date} />}
      <ListCardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
        {event.kind === 'dueItem' ? (
          <DueItemRow isInTodoList item={event.item} />
        ) : (
          <EventRow event={event} date={date} />
        )}
      </ListCardSegment>
    </View>
  );
}

export function TodoView(): ReactElement {
  const { t, today } = useLocalization();
  const navigation = useStackNavigation();
  return (
    <QueryView query={useTodoList(today)}>
      {(todoList) => (
        <FlashList
          {...FLASH_LIST_PROPS}
          data={listTodoRows(todoList, today)}
          keyExtractor={({ event }) => getEventKey(event)}
          getItemType={({ event }) => event.kind}
          renderItem={({ item }) => <TodoListItem {...item} />}
          ListHeaderComponentStyle={styles.header}
          ListHeaderComponent={
            <Column>
              <ReminderNotice />
              <BackupReminderNotice />
            </Column>
          }
          ListEmptyComponent={
            <EmptyState
              icon="calendar-check-outline"
              title={t('calendar:todo.emptyTitle')}
              message={t('calendar:todo.emptyMessage')}
            >
              <Button
                icon="plus"
                label={t('calendar:editor.add')}
                onPress={() => navigation.navigate('ManualEventEditor', {})}
              />
            </EmptyState>
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  dayHeading: { paddingBottom: SPACING.sm },
  lastItem: { paddingBottom: SPACING.md },
});
