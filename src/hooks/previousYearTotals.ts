import type { IsoDate } from '@/models/dates';
import { isEarlyInYear } from '@/models/finances/previousYear';
import type { CurrencyTotals, TransactionFilter } from '@/models/finances/totals';
import { getYearTotals } from '@/storage/repositories/finances/transactionQueries';

import { useDatabaseQuery } from './database';

/** Returns the totals of the year before `filter.year` while `isEarlyInYear` holds, and an empty list otherwise. */
export function usePreviousYearTotals(filter: TransactionFilter, today: IsoDate): CurrencyTotals[] {
  const previousFilter = isEarlyInYear(filter.year, today) ? { ...filter, year: filter.year - 1 } : null;
  const { data = [] } = useDatabaseQuery(['previousYearTotals', previousFilter], async (database) =>
    previousFilter ? getYearTotals(database, previousFilter) : [],
  );
  return data;
}
