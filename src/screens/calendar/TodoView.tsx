import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { ListCardSegment } from '@/components/lists/ListCard';
import { FLASH_LIST_PROPS } from '@/components/lists/RecordList';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useTodoList } from '@/hooks/calendar';
import { formatEventDetail, formatEventTitle, formatRelativeDate } from '@/i18n/calendarLabels';
import { joinFacts } from '@/i18n/formatters';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { type CalendarEvent, getEventKey } from '@/models/calendar/calendarEvent';
import { TODO_GROUPS, type TodoGroup, type TodoList } from '@/models/calendar/todoList';
import { BackupReminderNotice } from '@/screens/backup/BackupReminderNotice';
import { DueItemRow } from '@/screens/care/due/DueItemRow';
import { useStackNavigation } from '@/screens/routes';
import { SPACING } from '@/theme/tokens';

import { EventRow } from './EventRow';
import { ReminderNotice } from './ReminderNotice';

interface TodoItem {
  event: CalendarEvent;
  group: TodoGroup;
  isFirst: boolean;
  isLast: boolean;
}

function listTodoItems(todoList: TodoList): TodoItem[] {
  return TODO_GROUPS.flatMap((group) =>
    todoList[group].map((event, index, events) => ({
      event,
      group,
      isFirst: index === 0,
      isLast: index === events.length - 1,
    })),
  );
}

function TodoEventRow({ event }: { event: CalendarEvent }): ReactElement {
  const localization = useLocalization();
  const { today } = localization;
  if (event.kind === 'dueItem') return <DueItemRow showsHorseName item={event.item} />;
  // An open foaling window began before today.
  const date = event.date > today ? event.date : today;
  return (
    <EventRow
      event={event}
      title={joinFacts(event.horseName, formatEventTitle(localization, event, date))}
      subtitle={joinFacts(formatRelativeDate(localization, date, today), formatEventDetail(localization, event, date))}
    />
  );
}

function TodoListItem({ event, group, isFirst, isLast }: TodoItem): ReactElement {
  const { t } = useLocalization();
  return (
    <View style={isLast && styles.lastItem}>
      {isFirst && <Section title={t(`calendar:todo.groups.${group}`)} />}
      <ListCardSegment isFirst={isFirst} isLast={isLast}>
        <TodoEventRow event={event} />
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
          data={listTodoItems(todoList)}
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
  lastItem: { paddingBottom: SPACING.md },
});
