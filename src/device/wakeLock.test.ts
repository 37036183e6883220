import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceWakeLock } from './wakeLock';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

it('leaves no lock when released before the activation has finished', async () => {
  const activeTags = new Set<string | undefined>();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    await new Promise((resolve) => setTimeout(resolve, 10));
    activeTags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));

  deviceWakeLock.acquireLock('foaling')();
  await jest.advanceTimersByTimeAsync(20);

  expect(activeTags.size).toBe(0);
});
