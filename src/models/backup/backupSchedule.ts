import { countDaysBetween, getLocalDate, type Instant, type IsoDate } from '../dates';
import type { Settings } from '../settings/settings';

const INTERVAL_DAYS = { daily: 1, weekly: 7 };
const MAX_EXTERNAL_COPY_AGE_DAYS = 30;

export function isBackupDue(frequency: Settings['autoBackup'], lastBackupAt: Instant | null, today: IsoDate): boolean {
  if (frequency === 'off') return false;
  if (lastBackupAt === null) return true;
  const elapsedDays = countDaysBetween(getLocalDate(lastBackupAt), today);
  // A backup dated in the future, by a clock that was wrong, must not suspend backups until that date.
  return elapsedDays < 0 || elapsedDays >= INTERVAL_DAYS[frequency];
}

export function isExternalCopyOverdue(unprotectedSince: Instant, today: IsoDate): boolean {
  return countDaysBetween(getLocalDate(unprotectedSince), today) >= MAX_EXTERNAL_COPY_AGE_DAYS;
}
