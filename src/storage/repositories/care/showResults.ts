import { and, count, eq, inArray } from 'drizzle-orm';

import {
  type ShowResult,
  type ShowResultInput,
  showResultInputSchema,
  WINNING_PLACING_TYPES,
} from '@/models/care/showResult';
import type { Database } from '@/storage/database';
import { deleteRow, getRow } from '@/storage/rows';
import { showResults } from '@/storage/schema';

import { listDatedRecords, saveDatedRecord } from './datedRecords';

export function getShowResult(database: Database, resultId: string): Promise<ShowResult> {
  return getRow(database, showResults, resultId);
}

/** Returns the values of a new result: today, in the discipline of the horse's last one. */
export function getShowResultDefaults(database: Database, horseId: string): Promise<ShowResultInput> {
  return database.read(async (session) => {
    const [last] = await listDatedRecords(session, showResults, horseId, 1);
    return {
      horseId,
      date: session.getToday(),
      showName: '',
      discipline: last?.discipline ?? 'dressage',
      className: null,
      placing: null,
      placingType: 'placed',
      notes: '',
    };
  });
}

/** Lists the horse's show results, newest first. */
export function listShowResults(database: Database, horseId: string): Promise<ShowResult[]> {
  return listDatedRecords(database, showResults, horseId);
}

export function countWins(database: Database, horseId: string): Promise<number> {
  return database.read(async ({ orm }) => {
    const [row] = await orm
      .select({ winCount: count() })
      .from(showResults)
      .where(and(eq(showResults.horseId, horseId), inArray(showResults.placingType, WINNING_PLACING_TYPES)));
    return row?.winCount ?? 0;
  });
}

export function saveShowResult(database: Database, input: ShowResultInput, resultId?: string): Promise<string> {
  return database.write((session) =>
    saveDatedRecord(session, showResults, resultId, showResultInputSchema.parse(input)),
  );
}

export function deleteShowResult(database: Database, resultId: string): Promise<void> {
  return deleteRow(database, showResults, resultId);
}
