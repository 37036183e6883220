import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/services/AppInfo';

const MONDAY = 1;

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    currencyCode: locales[0].currencyCode,
    // expo-localization counts weekdays from 1 for Sunday.
    firstWeekday: calendar.firstWeekday === null ? MONDAY : calendar.firstWeekday - 1,
    uses24HourClock: calendar.uses24hourClock,
  };
}
