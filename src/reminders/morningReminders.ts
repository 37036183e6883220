import { formatEventDetail, formatEventTitle, formatRelativeDate } from '@/i18n/calendarLabels';
import { joinFacts } from '@/i18n/formatters';
import type { Localization } from '@/i18n/localization';
import type { CalendarEvent } from '@/models/calendar/calendarEvent';
import { getEventTarget } from '@/models/calendar/tapTarget';
import type { IsoDate } from '@/models/dates';
import { memoizeByArguments } from '@/models/memoize';
import type { Reminder } from '@/services/Scheduler';

import { getMorningTime, type Morning } from './mornings';

const MAX_LINE_COUNT = 4;

type ReminderContent = Pick<Reminder, 'title' | 'body' | 'target'>;

export function getMorningReminderId(date: IsoDate): string {
  return `morning:${date}`;
}

function createEventContent(localization: Localization, event: CalendarEvent, morningDate: IsoDate): ReminderContent {
  return {
    title: joinFacts(event.horseName, formatEventTitle(localization, event, event.date)),
    body: joinFacts(
      formatRelativeDate(localization, event.date, morningDate),
      formatEventDetail(localization, event, event.date),
    ),
    target: getEventTarget(event),
  };
}

function createMorningContent(localization: Localization, { date, events }: Morning): ReminderContent {
  const { t } = localization;
  const [firstEvent] = events;
  if (firstEvent && events.length === 1) return createEventContent(localization, firstEvent, date);

  const lines = events.slice(0, MAX_LINE_COUNT).map((event) => {
    const { title, body } = createEventContent(localization, event, date);
    return joinFacts(title, body);
  });
  if (events.length > MAX_LINE_COUNT)
    lines.push(t('calendar:notifications.more', { count: events.length - MAX_LINE_COUNT }));
  const isSingleDay = firstEvent !== undefined && events.every((event) => event.date === firstEvent.date);
  return {
    title: t('calendar:notifications.summary', { count: events.length }),
    body: lines.join('\n'),
    target: isSingleDay ? { type: 'day', date: firstEvent.date } : { type: 'todoList' },
  };
}

export function createMorningReminders(localization: Localization, mornings: readonly Morning[]): Reminder[] {
  // The mornings repeat a few phrases hundreds of times. Translating each again would block touches after every commit.
  const memoizedLocalization = { ...localization, t: memoizeByArguments(localization.t) };
  return mornings.map((morning) => ({
    id: getMorningReminderId(morning.date),
    channel: 'calendar',
    triggerAt: getMorningTime(morning.date),
    ...createMorningContent(memoizedLocalization, morning),
  }));
}
