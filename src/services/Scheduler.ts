import type { TapTarget } from '@/models/calendar/tapTarget';
import type { Instant } from '@/models/dates';

type ReminderChannel = 'calendar' | 'foaling';

export interface Reminder {
  /** Stays the same across rebuilds, also when the time or text changes. */
  id: string;
  channel: ReminderChannel;
  triggerAt: Instant;
  title: string;
  body: string;
  target: TapTarget;
}

export interface ScheduleRequest {
  /** Every reminder that must be pending, most important first. */
  reminders: readonly Reminder[];
  /** Reminders whose time has passed but which stay if they are still pending, because Android can deliver late. */
  retainedIds: readonly string[];
  /** The names under which Android's system settings list the channels. */
  channelNames: Record<ReminderChannel, string>;
  /** Allows the system's permission prompt. It never shows while `reminders` is empty. */
  canRequestPermission: boolean;
}

export type ScheduleResult = 'scheduled' | 'denied';

export interface Scheduler {
  /** Makes the pending notifications match `request`. Calls must not overlap. */
  schedule: (request: ScheduleRequest) => Promise<ScheduleResult>;
  /**
   * Shows notifications in the foreground, and calls `onTap` once per tap, including the tap that launched the app.
   * Returns a function that ends both.
   */
  handleNotifications: (onTap: (target: TapTarget) => void) => () => void;
}
