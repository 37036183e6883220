import { type CalendarEvent, getEventKey } from '@/models/calendar/calendarEvent';
import { groupItems } from '@/models/collections';
import { addCalendarDays, getLocalDate, getLocalNoon, type Instant, type IsoDate } from '@/models/dates';

import type { TriggerLog } from './triggerLog';

const REMINDER_HOUR = 9;

/** The events that share the notification of one morning. */
export interface Morning {
  date: IsoDate;
  events: CalendarEvent[];
}

export interface MorningOptions {
  now: Instant;
  leadDays: number;
  triggerLog: TriggerLog;
}

/** Returns 09:00 local time on `date`. */
export function getMorningTime(date: IsoDate): Instant {
  const time = getLocalNoon(date);
  time.setHours(REMINDER_HOUR);
  return time.toISOString();
}

/**
 * Assigns each of `events`, which are in date order, to the morning `leadDays` before it. If that has passed without
 * a reminder, the event gets the next morning up to its own date.
 */
export function groupEventsByMorning(
  events: readonly CalendarEvent[],
  { now, leadDays, triggerLog }: MorningOptions,
): Morning[] {
  const today = getLocalDate(now);
  const nextMorningDate = getMorningTime(today) > now ? today : addCalendarDays(today, 1);
  const firstRegularDate = addCalendarDays(nextMorningDate, leadDays);

  function needsReminder(event: CalendarEvent): boolean {
    if (event.date >= firstRegularDate) return true;
    const triggerAt = triggerLog[getEventKey(event)];
    const hasTriggered = triggerAt !== undefined && triggerAt <= now;
    return event.date >= nextMorningDate && !hasTriggered;
  }

  const groups = groupItems(events.filter(needsReminder), ({ date }) =>
    date < firstRegularDate ? firstRegularDate : date,
  );
  return [...groups].map(([date, groupEvents]) => ({ date: addCalendarDays(date, -leadDays), events: groupEvents }));
}
