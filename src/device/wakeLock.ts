import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/services/WakeLock';

import { deviceLogger } from './logger';

function logWakeLockError(error: unknown): void {
  deviceLogger.logError('Wake lock', error);
}

export const deviceWakeLock: WakeLock = {
  acquireLock(tag) {
    const activation = activateKeepAwakeAsync(tag).catch(logWakeLockError);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(logWakeLockError);
  },
};
