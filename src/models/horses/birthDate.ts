import { countDaysBetween, getYear, isLastDayOfMonth, type IsoDate } from '../dates';

export interface Age {
  unit: 'day' | 'month' | 'year';
  count: number;
}

export function isYearOnly(birthDate: string): boolean {
  return birthDate.length <= 4;
}

/** Returns the age in days during the first month, in months up to two years, and in years after that. */
export function calculateAge(birthDate: string, today: IsoDate): Age {
  const yearCount = getYear(today) - getYear(birthDate);
  if (isYearOnly(birthDate)) return { unit: 'year', count: yearCount };

  const startedMonthCount = yearCount * 12 + Number(today.slice(5, 7)) - Number(birthDate.slice(5, 7));
  const isMonthComplete = today.slice(8) >= birthDate.slice(8) || isLastDayOfMonth(today);
  const monthCount = isMonthComplete ? startedMonthCount : startedMonthCount - 1;
  if (monthCount < 1) return { unit: 'day', count: Math.max(0, countDaysBetween(birthDate, today)) };
  if (monthCount < 24) return { unit: 'month', count: monthCount };
  return { unit: 'year', count: Math.floor(monthCount / 12) };
}

/** Returns false only when the known birth dates prove that the parent was not born before the offspring. */
export function isBirthOrderPossible(parentBirthDate: string | null, offspringBirthDate: string | null): boolean {
  if (parentBirthDate === null || offspringBirthDate === null) return true;
  if (isYearOnly(parentBirthDate) || isYearOnly(offspringBirthDate)) {
    return getYear(parentBirthDate) < getYear(offspringBirthDate);
  }
  return parentBirthDate < offspringBirthDate;
}
