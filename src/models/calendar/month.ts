import { addCalendarDays, addCalendarMonths, type DateRange, type IsoDate } from '../dates';
import { type CalendarEvent, isEventInRange, isEventOverdue } from './calendarEvent';

/** A calendar month, as `YYYY-MM`. */
export type IsoMonth = string;

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export const EVENT_CATEGORIES = ['foaling', 'heat', 'care', 'overdue', 'birthday', 'manual'] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];

const CATEGORIES_BY_KIND: Record<CalendarEvent['kind'], EventCategory> = {
  heat: 'heat',
  expectedHeat: 'heat',
  dueDate: 'foaling',
  foalingWindow: 'foaling',
  foaling: 'foaling',
  birthday: 'birthday',
  treatment: 'care',
  dueItem: 'care',
  manual: 'manual',
};

interface DaySummary {
  eventCount: number;
  /** The categories of the day's events other than foaling windows. */
  categories: EventCategory[];
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getFirstDate(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  return getMonth(addCalendarMonths(getFirstDate(month), monthCount));
}

export function listMonthsOfYear(year: number): IsoMonth[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_month, index) => shiftMonth(`${year}-01`, index));
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { startDate: getFirstDate(month), endDate: addCalendarDays(getFirstDate(shiftMonth(month, 1)), -1) };
}

/** Foaling windows come last, because in spring dozens of them would hide the day's own events. */
export function selectDayEvents(events: readonly CalendarEvent[], date: IsoDate): CalendarEvent[] {
  const range = { startDate: date, endDate: date };
  const dayEvents = events.filter((event) => isEventInRange(event, range));
  return [
    ...dayEvents.filter(({ kind }) => kind !== 'foalingWindow'),
    ...dayEvents.filter(({ kind }) => kind === 'foalingWindow'),
  ];
}

export function isInFoalingWindow(events: readonly CalendarEvent[], date: IsoDate): boolean {
  const range = { startDate: date, endDate: date };
  return events.some((event) => event.kind === 'foalingWindow' && isEventInRange(event, range));
}

export function summarizeDay(events: readonly CalendarEvent[], date: IsoDate, today: IsoDate): DaySummary {
  const dayEvents = selectDayEvents(events, date);
  const categories = dayEvents
    .filter(({ kind }) => kind !== 'foalingWindow')
    .map((event) => (isEventOverdue(event, today) ? 'overdue' : CATEGORIES_BY_KIND[event.kind]));
  return {
    eventCount: dayEvents.length,
    categories: EVENT_CATEGORIES.filter((category) => categories.includes(category)),
  };
}
