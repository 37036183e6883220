import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/services/Haptics';

import { deviceLogger } from './logger';

function logHapticsError(error: unknown): void {
  deviceLogger.logError('Haptic feedback', error);
}

export const deviceHaptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(logHapticsError),
  playSelection: () => void selectionAsync().catch(logHapticsError),
};
