import { deviceHaptics } from './haptics';
import { deviceLogger } from './logger';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: {},
  notificationAsync: () => Promise.reject(new Error('No vibrator')),
}));
jest.mock('./logger');

it('logs a failure instead of rejecting', async () => {
  deviceHaptics.playSuccess();
  await jest.advanceTimersByTimeAsync(0);

  expect(deviceLogger.logError).toHaveBeenCalledWith('Haptic feedback', new Error('No vibrator'));
});
