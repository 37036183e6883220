import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, type Instant, type IsoDate, truncateToMinute } from '@/models/dates';

import { useServices } from './Services';

const POLL_INTERVAL_MS = 5000;

/** Timers stop in the background, so a return to the foreground also notifies `listener`. */
function subscribeToTime(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

export function useCurrentDate(): IsoDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => getLocalDate(clock.getNow()));
}

/** Returns the start of the current minute. */
export function useCurrentMinute(): Instant {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => truncateToMinute(clock.getNow().toISOString()));
}
