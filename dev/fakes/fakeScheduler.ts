import type { TapTarget } from '@/models/calendar/tapTarget';
import type { Reminder, Scheduler } from '@/services/Scheduler';

export interface FakeScheduler extends Scheduler {
  /** The prompt turns `undetermined` into `granted`. */
  permission: 'undetermined' | 'granted' | 'denied';
  /** Makes `schedule` reject. */
  isFailing: boolean;
  pendingReminders: readonly Reminder[];
  /** While the app is not running, the tap is delivered at its next launch. */
  tapReminder: (index: number) => void;
}

export function createFakeScheduler(): FakeScheduler {
  let tapListener: ((target: TapTarget) => void) | null = null;
  let launchTarget: TapTarget | null = null;

  const scheduler: FakeScheduler = {
    permission: 'undetermined',
    isFailing: false,
    pendingReminders: [],
    async schedule({ reminders, canRequestPermission }) {
      if (scheduler.isFailing) throw new Error(`Failed to schedule ${reminders.length} notifications`);
      const needsPermission = reminders.length > 0;
      if (needsPermission && canRequestPermission && scheduler.permission === 'undetermined')
        scheduler.permission = 'granted';
      const isDenied = needsPermission && scheduler.permission !== 'granted';
      scheduler.pendingReminders = isDenied ? [] : reminders;
      return isDenied ? 'denied' : 'scheduled';
    },
    handleNotifications(onTap) {
      tapListener = onTap;
      if (launchTarget) onTap(launchTarget);
      launchTarget = null;
      return () => {
        tapListener = null;
      };
    },
    tapReminder(index) {
      const reminder = scheduler.pendingReminders[index];
      if (!reminder) throw new Error(`Expected a pending reminder at index ${index}, found none`);
      if (tapListener) tapListener(reminder.target);
      else launchTarget = reminder.target;
    },
  };
  return scheduler;
}
