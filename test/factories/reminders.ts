import { lightFormat } from 'date-fns';

import { rebuildReminders } from '@/reminders/rebuildReminders';

import { createTestLocalization, type TestDevice } from '../testDevice';

/** Rebuilds, at `localTime` if given, and returns the pending reminders. */
export async function runRebuild({ database, services }: TestDevice, localTime?: string) {
  if (localTime) services.clock.setNow(localTime);
  await rebuildReminders(database, services, {
    localization: await createTestLocalization(),
    canRequestPermission: true,
  });
  return services.scheduler.pendingReminders;
}

export async function listTriggerTimes(device: TestDevice, localTime?: string) {
  const reminders = await runRebuild(device, localTime);
  return reminders.map(({ triggerAt }) => lightFormat(triggerAt, 'yyyy-MM-dd HH:mm'));
}
