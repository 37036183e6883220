import type { CalendarEvent } from '@/models/calendar/calendarEvent';
import { createDueItemEvent, deriveEvents } from '@/models/calendar/deriveEvents';
import { getMonthRange, type IsoMonth } from '@/models/calendar/month';
import { groupTodoEvents, TODO_DAY_COUNT, type TodoList } from '@/models/calendar/todoList';
import { addCalendarDays, type DateRange, type IsoDate } from '@/models/dates';
import type { Database } from '@/storage/database';

import { listDueItems } from '../care/dueItems';
import { loadEventSources } from './eventSources';

/** Lists the events that touch `range`, earliest first. */
export function listEvents(database: Database, range: DateRange): Promise<CalendarEvent[]> {
  return database.read(async (session) => deriveEvents(await loadEventSources(session, range), range));
}

export function listMonthEvents(database: Database, month: IsoMonth): Promise<CalendarEvent[]> {
  return listEvents(database, getMonthRange(month));
}

export function getTodoList(database: Database, today: IsoDate): Promise<TodoList> {
  return database.read(async (session) => {
    const overdueItems = await listDueItems(session, { endDate: addCalendarDays(today, -1) });
    const events = await listEvents(session, { startDate: today, endDate: addCalendarDays(today, TODO_DAY_COUNT) });
    return groupTodoEvents([...overdueItems.map(createDueItemEvent), ...events], today);
  });
}
