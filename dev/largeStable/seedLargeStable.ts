import type { Database } from '@/storage/database';

import { addBreedingHistory } from './breeding';
import { addRoutineTreatments, addYearlyRecords } from './care';
import { addWaitingList, addYearlyExpenses } from './finances';
import { createGeneratorContext } from './generatorContext';
import { addBreedingStock } from './horses';

const MARES_PER_WAITING_ENTRY = 5;

export interface LargeStableOptions {
  mareCount: number;
  seed: number;
}

/** Adds a stud with ten seasons of records up to today, about 22 rows per mare and season. */
export function seedLargeStable(database: Database, { mareCount, seed }: LargeStableOptions): Promise<void> {
  return database.write(async (session) => {
    const context = createGeneratorContext(session, seed);
    const { mareIds, stallionIds } = addBreedingStock(context, mareCount);
    for (const mareId of mareIds) {
      addBreedingHistory(context, mareId, stallionIds);
      addRoutineTreatments(context, mareId, `${context.firstYear}-01-01`);
      for (const year of context.years) {
        addYearlyRecords(context, mareId, year);
        addYearlyExpenses(context, mareId, year);
      }
    }
    addWaitingList(context, Math.ceil(mareCount / MARES_PER_WAITING_ENTRY));
    await context.insertRows();
  });
}
