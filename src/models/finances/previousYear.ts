import { getLocalNoon, getYear, type IsoDate } from '../dates';
import type { CurrencyTotals } from './totals';
import type { TransactionType } from './transaction';

type MonthlyTotals = Pick<CurrencyTotals, 'months'>;

interface ChartMonth extends Record<TransactionType, number> {
  isPreviousYear: boolean;
}

/** True while `year` is in its first quarter: it has few transactions yet, and the year before is being closed. */
export function isEarlyInYear(year: number, today: IsoDate): boolean {
  return year === getYear(today) && today <= `${year}-03-31`;
}

/** Returns January to December. An empty month after `today` takes the amounts of `previousTotals`, if given. */
export function listChartMonths(
  totals: MonthlyTotals,
  previousTotals: MonthlyTotals | undefined,
  today: IsoDate,
): ChartMonth[] {
  const currentMonthIndex = getLocalNoon(today).getMonth();
  return totals.months.map((month, index) => {
    const previousMonth = previousTotals?.months[index];
    const isEmptyFutureMonth = index > currentMonthIndex && month.income === 0 && month.expense === 0;
    return previousMonth && isEmptyFutureMonth
      ? { ...previousMonth, isPreviousYear: true }
      : { ...month, isPreviousYear: false };
  });
}
