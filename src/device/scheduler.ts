import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { tapTargetSchema } from '@/models/calendar/tapTarget';
import type { Reminder, Scheduler, ScheduleRequest } from '@/services/Scheduler';

/**
 * Force-stopping an Android app cancels its alarms, but expo-notifications keeps listing them. So on Android a
 * notification scheduled by an earlier launch counts as changed.
 */
const LAUNCH_TIME = Platform.OS === 'android' ? Date.now() : null;

async function acquirePermission({ channelNames, canRequestPermission }: ScheduleRequest): Promise<boolean> {
  // Android shows its prompt only once a channel exists. On iOS these two calls do nothing.
  await setNotificationChannelAsync('calendar', { name: channelNames.calendar, importance: AndroidImportance.DEFAULT });
  await setNotificationChannelAsync('foaling', { name: channelNames.foaling, importance: AndroidImportance.HIGH });
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted || !canAskAgain || !canRequestPermission) return granted;
  return (await requestPermissionsAsync()).granted;
}

/** iOS reports a date trigger as an interval, so each notification carries the values that it was scheduled with. */
function serializeReminder(reminder: Reminder): string {
  return JSON.stringify({ ...reminder, launchTime: LAUNCH_TIME });
}

/** Replaces a pending notification with the same id. */
async function scheduleReminder(reminder: Reminder): Promise<void> {
  const { id, channel, triggerAt, title, body, target } = reminder;
  await scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: channel === 'foaling' ? 'timeSensitive' : 'active',
      data: { target, serializedReminder: serializeReminder(reminder) },
    },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: new Date(triggerAt), channelId: channel },
  });
}

async function cancelReminders(ids: readonly string[]): Promise<void> {
  for (const id of ids) await cancelScheduledNotificationAsync(id);
}

export const deviceScheduler: Scheduler = {
  async schedule(request) {
    const { reminders, retainedIds } = request;
    const isDenied = reminders.length > 0 && !(await acquirePermission(request));
    const notifications = await getAllScheduledNotificationsAsync();
    const pendingById = new Map(
      notifications.map(({ identifier, content }) => [identifier, content.data?.serializedReminder]),
    );
    const requestedIds = new Set([...reminders.map(({ id }) => id), ...retainedIds]);
    const obsoleteIds = [...pendingById.keys()].filter((id) => !requestedIds.has(id));
    const changedReminders = reminders.filter(
      (reminder) => pendingById.get(reminder.id) !== serializeReminder(reminder),
    );

    if (isDenied) {
      const outdatedIds = changedReminders.map(({ id }) => id).filter((id) => pendingById.has(id));
      await cancelReminders([...obsoleteIds, ...outdatedIds]);
      return 'denied';
    }
    // Alternating keeps the pending count above 0 and within the iOS limit of 64, even if the process ends midway.
    for (const reminder of changedReminders) {
      await scheduleReminder(reminder);
      await cancelReminders(obsoleteIds.splice(0, 1));
    }
    await cancelReminders(obsoleteIds);
    return 'scheduled';
  },

  handleNotifications(onTap) {
    let lastResponseKey: string | null = null;

    function handleResponse({ notification: { request, date } }: NotificationResponse): void {
      clearLastNotificationResponse();
      // On a cold start the same tap can arrive both as the last response and through the listener.
      const responseKey = `${request.identifier}:${date}`;
      if (responseKey === lastResponseKey) return;
      lastResponseKey = responseKey;
      onTap(tapTargetSchema.catch({ type: 'todoList' }).parse(request.content.data?.target));
    }

    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => {
      subscription.remove();
      setNotificationHandler(null);
    };
  },
};
