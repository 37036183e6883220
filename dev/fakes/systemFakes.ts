import type { AppInfo, DeviceLocale } from '@/services/AppInfo';
import type { Clock } from '@/services/Clock';
import type { DatePicker } from '@/services/DatePicker';
import type { Haptics } from '@/services/Haptics';
import type { IdGenerator } from '@/services/IdGenerator';
import type { LinkOpener } from '@/services/LinkOpener';
import type { Logger } from '@/services/Logger';
import type { WakeLock } from '@/services/WakeLock';

/** A time without an offset, such as `2026-01-23T10:00`, is local. */
export function createFakeClock(initialTime: string): Clock & { setNow: (time: string) => void } {
  let currentTime = initialTime;
  return {
    getNow: () => new Date(currentTime),
    setNow(time) {
      currentTime = time;
    },
  };
}

let lastIdNumber = 0;

/** Ids have the length of a UUID and are unique across all fake devices of a test. */
export function createFakeIdGenerator(): IdGenerator {
  return { createId: () => `00000000-0000-4000-8000-${String(++lastIdNumber).padStart(12, '0')}` };
}

export function createFakeAppInfo(): AppInfo & { deviceLocale: DeviceLocale } {
  const deviceLocale = { languageTags: ['en-GB'], currencyCode: 'EUR', firstWeekday: 1, uses24HourClock: true };
  return {
    deviceLocale,
    getVersion: () => '1.2.3',
    getSupportAddress: () => 'support@example.com',
    getDeviceLocale: () => deviceLocale,
  };
}

/** Answers each pick with the next of `queuedValues`, and cancels when there is none. */
export function createFakeDatePicker(): DatePicker & { queuedValues: Date[] } {
  const queuedValues: Date[] = [];
  return { queuedValues, presentation: 'dialog', openDialog: async () => queuedValues.shift() ?? null };
}

export function createFakeHaptics(): Haptics & { playedEffects: string[] } {
  const playedEffects: string[] = [];
  return {
    playedEffects,
    playSuccess: () => void playedEffects.push('success'),
    playSelection: () => void playedEffects.push('selection'),
  };
}

export function createFakeLinkOpener(): LinkOpener & { openedUrls: string[] } {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    openSystemSettings: async () => void openedUrls.push('app-settings:'),
  };
}

export function createFakeLogger(): Logger & { entries: { operation: string; error: unknown }[] } {
  const entries: { operation: string; error: unknown }[] = [];
  return { entries, logError: (operation, error) => void entries.push({ operation, error }) };
}

export function createFakeWakeLock(): WakeLock & { heldTags: Set<string> } {
  const heldTags = new Set<string>();
  return {
    heldTags,
    acquireLock(tag) {
      heldTags.add(tag);
      return () => void heldTags.delete(tag);
    },
  };
}
