import type { NotificationHandler } from 'expo-notifications';

const IOS_PENDING_LIMIT = 64;

interface NotificationRequest {
  identifier: string;
  content: { title?: string; data?: unknown };
  trigger?: { type: string; date: Date; channelId: string };
}

interface NotificationResponse {
  notification: { date: number; request: NotificationRequest };
}

function createInitialState() {
  return {
    // Android 13 reports `denied` before any prompt.
    permission: { status: 'denied', granted: false, canAskAgain: true },
    promptCount: 0,
    channelNames: new Map<string, string>(),
    pendingRequests: new Map<string, NotificationRequest>(),
    /** The number of pending requests after each call that schedules or cancels one, before the limit applies. */
    pendingCounts: [] as number[],
    handler: null as NotificationHandler | null,
    lastResponse: null as NotificationResponse | null,
    responseListeners: new Set<(response: NotificationResponse) => void>(),
  };
}

export const notificationState = createInitialState();

export function resetNotifications() {
  Object.assign(notificationState, createInitialState());
}

export function tapNotification(request: NotificationRequest) {
  const response = { notification: { date: 1, request } };
  notificationState.lastResponse = response;
  for (const listener of notificationState.responseListeners) listener(response);
}

export const expoNotificationsMock = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => notificationState.permission,
  async requestPermissionsAsync() {
    notificationState.promptCount++;
    notificationState.permission = { status: 'granted', granted: true, canAskAgain: true };
    return notificationState.permission;
  },
  async setNotificationChannelAsync(channelId: string, { name }: { name: string }) {
    notificationState.channelNames.set(channelId, name);
  },
  getAllScheduledNotificationsAsync: async () => [...notificationState.pendingRequests.values()],
  async scheduleNotificationAsync(request: NotificationRequest) {
    const { pendingRequests, pendingCounts, channelNames } = notificationState;
    if (request.trigger?.type !== 'date' || !channelNames.has(request.trigger.channelId)) {
      throw new Error(`Expected a date trigger with an existing channel, received ${JSON.stringify(request.trigger)}`);
    }
    pendingRequests.set(request.identifier, request);
    pendingCounts.push(pendingRequests.size);
    // iOS keeps the requests that were scheduled last.
    for (const identifier of [...pendingRequests.keys()].slice(0, -IOS_PENDING_LIMIT))
      pendingRequests.delete(identifier);
  },
  async cancelScheduledNotificationAsync(identifier: string) {
    notificationState.pendingRequests.delete(identifier);
    notificationState.pendingCounts.push(notificationState.pendingRequests.size);
  },
  setNotificationHandler(handler: NotificationHandler | null) {
    notificationState.handler = handler;
  },
  getLastNotificationResponse: () => notificationState.lastResponse,
  clearLastNotificationResponse() {
    notificationState.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener: (response: NotificationResponse) => void) {
    notificationState.responseListeners.add(listener);
    return { remove: () => notificationState.responseListeners.delete(listener) };
  },
};
