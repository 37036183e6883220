import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { IsoDate } from '@/models/dates';
import { assertNotInFuture } from '@/models/validation';
import type { Database, Session } from '@/storage/database';
import { assertBornBy } from '@/storage/repositories/breeding/breedingChecks';
import { queryRows, requireRow, saveRow, selectTableRows } from '@/storage/rows';

/** A table of one horse's history. */
type DatedTable = SQLiteTable & Record<'id' | 'horseId' | 'date', SQLiteColumn>;

/** SQLite reads a negative LIMIT as no limit. */
const NO_LIMIT = -1;

/** Lists the horse's rows of `table`, newest first. */
export function listDatedRecords<Table extends DatedTable>(
  database: Database,
  table: Table,
  horseId: string,
  maxRowCount = NO_LIMIT,
): Promise<Table['$inferSelect'][]> {
  return database.read((session) =>
    selectTableRows(session, table, 'WHERE horseId = ? ORDER BY date DESC, rowid DESC LIMIT ?', [horseId, maxRowCount]),
  );
}

/** Refuses a date in the future or before the horse's birth. */
export async function assertRecordDate(session: Session, horseId: string, date: IsoDate): Promise<void> {
  assertNotInFuture('date', date, session.getToday());
  const rows = await queryRows<[name: string, birthDate: string | null]>(
    session,
    'SELECT name, birthDate FROM horses WHERE id = ?',
    [horseId],
  );
  const [name, birthDate] = requireRow(rows, horseId);
  assertBornBy('date', date, { id: horseId, name, birthDate });
}

export async function saveDatedRecord<Table extends DatedTable>(
  session: Session,
  table: Table,
  id: string | undefined,
  values: Omit<Table['$inferInsert'], 'id'> & { horseId: string; date: IsoDate },
): Promise<string> {
  await assertRecordDate(session, values.horseId, values.date);
  return saveRow(session, table, id, values);
}
