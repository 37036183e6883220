import { createFakeLogger } from '@dev/fakes/systemFakes';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackupTask } from './backupTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

it('registers the task with a six-hour interval', () => {
  registerBackupTask(jest.fn(), createFakeLogger());

  expect(registerTaskAsync).toHaveBeenCalledWith('automatic-backup', { minimumInterval: 360 });
});

it.each([
  ['success', () => Promise.resolve(), 1],
  ['failure', () => Promise.reject(new Error('disk is full')), 2],
])('reports %s to the system', async (_outcome, runBackup, expectedResult) => {
  registerBackupTask(runBackup, createFakeLogger());
  const [taskName = '', runTask] = jest.mocked(defineTask).mock.lastCall ?? [];

  expect(await runTask?.({ data: null, error: null, executionInfo: { eventId: '1', taskName } })).toBe(expectedResult);
});
