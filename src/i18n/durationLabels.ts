import type { Localization } from './localization';

/** "38 min", "2 h" or "1 h 12 min". */
export function formatMinutes({ t }: Localization, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common:duration.minutes', { minutes });
  return minutes === 0
    ? t('common:duration.hours', { hours })
    : t('common:duration.hoursAndMinutes', { hours, minutes });
}
