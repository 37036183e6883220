import type { CalendarEvent } from '@/models/calendar/calendarEvent';
import { TODO_GROUPS, type TodoGroup, type TodoList } from '@/models/calendar/todoList';
import type { IsoDate } from '@/models/dates';

export interface TodoRow {
  event: CalendarEvent;
  group: TodoGroup;
  /** The day under which `event` is listed: today for an overdue item or an open foaling window. */
  date: IsoDate;
  isFirstOfGroup: boolean;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Flattens `todoList` for a virtualised list in which each day of a group is one card. */
export function listTodoRows(todoList: TodoList, today: IsoDate): TodoRow[] {
  return TODO_GROUPS.flatMap((group) => {
    const rows = todoList[group].map((event) => ({ event, group, date: event.date > today ? event.date : today }));
    return rows.map((row, index) => ({
      ...row,
      isFirstOfGroup: index === 0,
      isFirstOfDay: row.date !== rows[index - 1]?.date,
      isLastOfDay: row.date !== rows[index + 1]?.date,
    }));
  });
}
