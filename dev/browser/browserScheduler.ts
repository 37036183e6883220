import type { Scheduler } from '@/services/Scheduler';

import { createFakeScheduler, type FakeScheduler } from '../fakes/fakeScheduler';

declare global {
  /** Use it from the browser console or an end-to-end test to list and tap reminders, or to deny the permission. */
  var reminderScheduler: FakeScheduler;
}

export function createBrowserScheduler(): Scheduler {
  globalThis.reminderScheduler = createFakeScheduler();
  return reminderScheduler;
}
