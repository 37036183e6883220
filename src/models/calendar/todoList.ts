import type { IsoDate } from '../dates';
import { type CalendarEvent, isEventOverdue, isHistoryEvent } from './calendarEvent';
import { selectDayEvents } from './month';

export const TODO_DAY_COUNT = 14;
export const TODO_GROUPS = ['overdue', 'today', 'upcoming'] as const;
export type TodoGroup = (typeof TODO_GROUPS)[number];
export type TodoList = Record<TodoGroup, CalendarEvent[]>;

/** A foaling window is upcoming until it opens, and then belongs to each day until it closes. */
export function groupTodoEvents(events: readonly CalendarEvent[], today: IsoDate): TodoList {
  const openEvents = events.filter((event) => !isHistoryEvent(event));
  return {
    overdue: openEvents.filter((event) => isEventOverdue(event, today)),
    today: selectDayEvents(openEvents, today),
    upcoming: openEvents.filter(({ date }) => date > today),
  };
}

export function isTodoListEmpty(todoList: TodoList): boolean {
  return TODO_GROUPS.every((group) => todoList[group].length === 0);
}
