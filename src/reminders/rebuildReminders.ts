import type { Localization } from '@/i18n/localization';
import { type CalendarEvent, getEventKey, isHistoryEvent } from '@/models/calendar/calendarEvent';
import { addCalendarDays, getLocalDate } from '@/models/dates';
import type { Reminder, ScheduleResult } from '@/services/Scheduler';
import type { Services } from '@/services/Services';
import type { Database } from '@/storage/database';
import { listEvents } from '@/storage/repositories/calendar/events';
import { listActiveFoalings } from '@/storage/repositories/foaling/foalingQueries';
import { getSettings } from '@/storage/repositories/settings/settings';

import { createFoalingAlerts } from './foalingAlerts';
import { createMorningReminders, getMorningReminderId } from './morningReminders';
import { getMorningTime, groupEventsByMorning, type Morning, type MorningOptions } from './mornings';
import { readTriggerLog, type TriggerLog, updateTriggerLog } from './triggerLog';

/** iOS keeps 64 pending notifications and drops the others without an error. */
const MAX_REMINDER_COUNT = 60;
/** A large stable exceeds `MAX_REMINDER_COUNT` within the first range, so only a small one reads five years. */
const LOOKAHEAD_DAY_COUNTS = [90, 366, 5 * 366];

export type ReminderServices = Pick<Services, 'clock' | 'fileStore' | 'logger' | 'scheduler'>;

interface RebuildOptions {
  localization: Localization;
  canRequestPermission: boolean;
}

async function listUpcomingEvents(database: Database, options: MorningOptions): Promise<CalendarEvent[]> {
  const startDate = getLocalDate(options.now);
  let upcomingEvents: CalendarEvent[] = [];
  for (const dayCount of LOOKAHEAD_DAY_COUNTS) {
    const events = await listEvents(database, { startDate, endDate: addCalendarDays(startDate, dayCount) });
    upcomingEvents = events.filter((event) => !isHistoryEvent(event));
    if (groupEventsByMorning(upcomingEvents, options).length > MAX_REMINDER_COUNT) break;
  }
  return upcomingEvents;
}

/** When `reminders` exceed the limit, the last one that fits asks the user to open the app. */
function limitReminders({ t }: Localization, reminders: Reminder[]): Reminder[] {
  const lastReminder = reminders[MAX_REMINDER_COUNT - 1];
  if (!lastReminder || reminders.length === MAX_REMINDER_COUNT) return reminders;
  const body = `${t('calendar:notifications.openApp')}\n${lastReminder.body}`;
  return [...reminders.slice(0, MAX_REMINDER_COUNT - 1), { ...lastReminder, body }];
}

/** Returns the id of this morning's reminder once its time has passed, as long as one of its events remains. */
function listRetainedMorningIds(events: readonly CalendarEvent[], { now, triggerLog }: MorningOptions): string[] {
  const today = getLocalDate(now);
  const triggerAt = getMorningTime(today);
  const isRetained = triggerAt <= now && events.some((event) => triggerLog[getEventKey(event)] === triggerAt);
  return isRetained ? [getMorningReminderId(today)] : [];
}

function createLogEntries(mornings: readonly Morning[], reminders: readonly Reminder[]): TriggerLog {
  const entries: TriggerLog = {};
  for (const { date, events } of mornings) {
    const reminderId = getMorningReminderId(date);
    const reminder = reminders.find(({ id }) => id === reminderId);
    if (!reminder) continue;
    for (const event of events) entries[getEventKey(event)] = reminder.triggerAt;
  }
  return entries;
}

/** Makes the pending notifications match the stored records: foaling alerts first, then the nearest mornings. */
export async function rebuildReminders(
  database: Database,
  services: ReminderServices,
  { localization, canRequestPermission }: RebuildOptions,
): Promise<ScheduleResult> {
  const { t } = localization;
  const { areRemindersEnabled, leadDays } = await getSettings(database);
  const alerts = createFoalingAlerts(localization, await listActiveFoalings(database));
  const triggerLog = await readTriggerLog(services);
  const now = services.clock.getNow().toISOString();
  const morningOptions = { now, leadDays, triggerLog };

  const events = areRemindersEnabled ? await listUpcomingEvents(database, morningOptions) : [];
  // One morning beyond the limit is enough to tell that the limit is exceeded.
  const mornings = groupEventsByMorning(events, morningOptions).slice(0, MAX_REMINDER_COUNT + 1);
  const reminders = limitReminders(localization, [
    ...alerts.filter(({ triggerAt }) => triggerAt > now),
    ...createMorningReminders(localization, mornings),
  ]);
  const elapsedAlertIds = alerts.filter(({ triggerAt }) => triggerAt <= now).map(({ id }) => id);

  const result = await services.scheduler.schedule({
    reminders,
    retainedIds: [...elapsedAlertIds, ...listRetainedMorningIds(events, morningOptions)],
    channelNames: { calendar: t('settings:reminders.enabled'), foaling: t('calendar:notifications.foalingChannel') },
    canRequestPermission,
  });

  const logEntries = result === 'scheduled' ? createLogEntries(mornings, reminders) : {};
  // The reminders are scheduled by now. Without the log, one of them can at worst repeat.
  await updateTriggerLog(services, triggerLog, logEntries, now).catch((error: unknown) =>
    services.logger.logError('Saving the reminder trigger log', error),
  );
  return result;
}
