import type { UseQueryResult } from '@tanstack/react-query';

import type { CalendarEvent } from '@/models/calendar/calendarEvent';
import type { ManualEvent } from '@/models/calendar/manualEvent';
import type { IsoMonth } from '@/models/calendar/month';
import type { TodoList } from '@/models/calendar/todoList';
import type { IsoDate } from '@/models/dates';
import { getTodoList, listMonthEvents } from '@/storage/repositories/calendar/events';
import { deleteManualEvent, getManualEvent, saveManualEvent } from '@/storage/repositories/calendar/manualEvents';

import { type Commands, useCommands, useDatabaseQuery, useEditedRecord } from './database';

const CALENDAR_COMMANDS = { saveManualEvent, deleteManualEvent };

export function useCalendarCommands(): Commands<typeof CALENDAR_COMMANDS> {
  return useCommands(CALENDAR_COMMANDS);
}

export function useMonthEvents(month: IsoMonth): UseQueryResult<CalendarEvent[]> {
  return useDatabaseQuery(['monthEvents', month], (database) => listMonthEvents(database, month));
}

export function useTodoList(today: IsoDate): UseQueryResult<TodoList> {
  return useDatabaseQuery(['todoList', today], (database) => getTodoList(database, today));
}

export function useEditedManualEvent(eventId: string | undefined): UseQueryResult<ManualEvent | null> {
  return useEditedRecord(getManualEvent, eventId);
}
