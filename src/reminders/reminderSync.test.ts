import { createTestDevice, createTestLocalization } from '@test/testDevice';

import { createReminderSync, type ReminderStatus } from './reminderSync';

async function createTestSync() {
  const { database, services } = await createTestDevice();
  const localization = await createTestLocalization();
  const statuses: ReminderStatus[] = [];
  const sync = createReminderSync(database, services, (status) => statuses.push(status));
  jest.useFakeTimers();
  return {
    statuses,
    schedule: jest.spyOn(services.scheduler, 'schedule'),
    cancelRebuilds: sync.cancelRebuilds,
    async requestRebuild() {
      sync.requestRebuild(localization);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

function scheduleSlowly() {
  return new Promise<'scheduled'>((resolve) => setTimeout(() => resolve('scheduled'), 1000));
}

afterEach(() => jest.useRealTimers());

it('starts no rebuild while one is running', async () => {
  const { schedule, requestRebuild } = await createTestSync();
  schedule.mockImplementation(scheduleSlowly);

  await requestRebuild();
  await requestRebuild();

  expect(schedule).toHaveBeenCalledTimes(1);
});

it('coalesces the requests made during a rebuild into one more', async () => {
  const { schedule, requestRebuild } = await createTestSync();
  schedule.mockImplementation(scheduleSlowly);

  for (let index = 0; index < 5; index++) await requestRebuild();
  await jest.runAllTimersAsync();

  expect(schedule).toHaveBeenCalledTimes(2);
});

it('reports a failure and retries', async () => {
  const { schedule, statuses, requestRebuild } = await createTestSync();
  schedule.mockRejectedValueOnce(new Error('Failed to schedule'));

  await requestRebuild();
  await jest.runAllTimersAsync();

  expect(statuses).toEqual(['failed', 'scheduled']);
});

it('does not retry after cancellation', async () => {
  const { schedule, statuses, requestRebuild, cancelRebuilds } = await createTestSync();
  schedule.mockRejectedValueOnce(new Error('Failed to schedule'));
  await requestRebuild();

  cancelRebuilds();
  await jest.runAllTimersAsync();

  expect(statuses).toEqual(['failed']);
});

it('does not request the permission again after a denial', async () => {
  const { schedule, requestRebuild } = await createTestSync();
  schedule.mockResolvedValue('denied');

  await requestRebuild();
  await requestRebuild();

  expect(schedule.mock.calls.map(([request]) => request.canRequestPermission)).toEqual([true, false]);
});
