import {
  expoNotificationsMock,
  notificationState,
  resetNotifications,
  tapNotification,
} from '@test/mocks/expoNotifications';
import type { Notification } from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder, ScheduleRequest } from '@/services/Scheduler';

import { deviceScheduler } from './scheduler';

jest.mock('expo-notifications', () => jest.requireActual('@test/mocks/expoNotifications').expoNotificationsMock);

const DAY_TARGET = { type: 'day', date: '2026-01-25' } as const;
const REQUEST_DEFAULTS = {
  retainedIds: [],
  channelNames: { calendar: 'Kalender', foaling: 'Geburt' },
  canRequestPermission: true,
};

function createReminder(id: string, overrides: Partial<Reminder> = {}): Reminder {
  return {
    id,
    channel: 'calendar',
    triggerAt: '2026-01-24T08:00:00.000Z',
    title: 'Hay',
    body: 'Tomorrow',
    target: DAY_TARGET,
    ...overrides,
  };
}

function scheduleReminders(reminders: Reminder[], overrides: Partial<ScheduleRequest> = {}) {
  return deviceScheduler.schedule({ ...REQUEST_DEFAULTS, reminders, ...overrides });
}

function listPendingIds() {
  return [...notificationState.pendingRequests.keys()];
}

beforeEach(resetNotifications);

describe('the permission', () => {
  it('is not requested without a reminder', async () => {
    await scheduleReminders([]);

    expect(notificationState.promptCount).toBe(0);
  });

  it('is requested for the first reminder', async () => {
    expect(await scheduleReminders([createReminder('a')])).toBe('scheduled');
    expect(notificationState.promptCount).toBe(1);
  });

  it('is denied without a prompt when the system cannot ask again', async () => {
    notificationState.permission.canAskAgain = false;

    expect(await scheduleReminders([createReminder('a')])).toBe('denied');
  });

  it('is denied without a prompt when canRequestPermission is false', async () => {
    expect(await scheduleReminders([createReminder('a')], { canRequestPermission: false })).toBe('denied');
  });

  it('is not needed to cancel outdated notifications', async () => {
    await scheduleReminders([createReminder('a'), createReminder('b'), createReminder('c')]);
    notificationState.permission = { status: 'denied', granted: false, canAskAgain: false };

    await scheduleReminders([createReminder('a'), createReminder('b', { title: 'Straw' })]);

    expect(listPendingIds()).toEqual(['a']);
  });
});

describe('schedule', () => {
  it('uses a date trigger on the channel of the reminder', async () => {
    await scheduleReminders([createReminder('a', { channel: 'foaling' })]);

    expect(notificationState.pendingRequests.get('a')).toMatchObject({
      content: { title: 'Hay', body: 'Tomorrow', data: { target: DAY_TARGET } },
      trigger: { type: 'date', date: new Date('2026-01-24T08:00:00.000Z'), channelId: 'foaling' },
    });
  });

  it('gives the channels their translated names', async () => {
    await scheduleReminders([createReminder('a')]);

    expect([...notificationState.channelNames.values()]).toEqual(['Kalender', 'Geburt']);
  });

  it('does not reschedule an unchanged reminder', async () => {
    await scheduleReminders([createReminder('a')]);
    await scheduleReminders([createReminder('a')]);

    expect(notificationState.pendingCounts).toEqual([1]);
  });

  it('reschedules after a relaunch on Android only, where a force stop cancels the alarms', async () => {
    await scheduleReminders([createReminder('a')]);
    jest.advanceTimersByTime(1000);
    jest.resetModules();
    jest.doMock('expo-notifications', () => expoNotificationsMock);
    const relaunchedScheduler = jest.requireActual<typeof import('./scheduler')>('./scheduler').deviceScheduler;

    await relaunchedScheduler.schedule({ ...REQUEST_DEFAULTS, reminders: [createReminder('a')] });

    expect(notificationState.pendingCounts).toEqual(Platform.OS === 'android' ? [1, 1] : [1]);
  });

  it('replaces a changed reminder', async () => {
    await scheduleReminders([createReminder('a')]);
    await scheduleReminders([createReminder('a', { title: 'Straw' })]);

    expect([...notificationState.pendingRequests.values()]).toMatchObject([{ content: { title: 'Straw' } }]);
  });

  it('cancels what is neither requested nor retained', async () => {
    await scheduleReminders([createReminder('a'), createReminder('b'), createReminder('c')]);
    await scheduleReminders([createReminder('a')], { retainedIds: ['c'] });

    expect(listPendingIds()).toEqual(['a', 'c']);
  });

  it('keeps 60 or 61 notifications pending while it replaces all 60', async () => {
    const reminders = Array.from({ length: 120 }, (_reminder, index) => createReminder(String(index)));
    await scheduleReminders(reminders.slice(0, 60));
    notificationState.pendingCounts = [];

    await scheduleReminders(reminders.slice(60));

    expect(new Set(notificationState.pendingCounts)).toEqual(new Set([60, 61]));
  });
});

describe('handleNotifications', () => {
  const request = { identifier: 'a', content: { data: { target: DAY_TARGET } } };

  it('reports the tap that launched the app', () => {
    const onTap = jest.fn();
    tapNotification(request);

    deviceScheduler.handleNotifications(onTap);

    expect(onTap.mock.calls).toEqual([[DAY_TARGET]]);
  });

  it('ignores a launch tap that also reaches the listener', () => {
    const onTap = jest.fn();
    tapNotification(request);
    deviceScheduler.handleNotifications(onTap);

    tapNotification(request);

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  it('does not report a handled tap to the next listener', () => {
    const onTap = jest.fn();
    const stopHandling = deviceScheduler.handleNotifications(jest.fn());
    tapNotification(request);
    stopHandling();

    deviceScheduler.handleNotifications(onTap);

    expect(onTap).not.toHaveBeenCalled();
  });

  it('falls back to the to-do list for an unknown target', () => {
    const onTap = jest.fn();
    deviceScheduler.handleNotifications(onTap);

    tapNotification({ identifier: 'a', content: { data: { target: { type: 'unknown' } } } });

    expect(onTap).toHaveBeenCalledWith({ type: 'todoList' });
  });

  it('shows a notification in the foreground, with sound', async () => {
    deviceScheduler.handleNotifications(jest.fn());

    const behavior = await notificationState.handler?.handleNotification({} as Notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});
