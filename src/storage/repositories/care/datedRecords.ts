import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { IsoDate } from '@/models/dates';
import { assertNotInFuture } from '@/models/validation';
import type { Database, Session } from '@/storage/database';
import { assertBornBy } from '@/storage/repositories/breeding/breedingChecks';
import { getRow, queryRows, saveRow } from '@/storage/rows';
import { horses } from '@/storage/schema';

/** A table of one horse's history. It must have no boolean column, because its rows are read without conversion. */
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
  return database.read(async (session) => {
    const columnNames = Object.keys(getTableColumns(table));
    // One JSON text per row crosses the driver and parses faster than its values would one by one.
    const jsonArguments = columnNames.map((name) => `'${name}', "${name}"`).join(', ');
    const rows = await queryRows<[json: string]>(
      session,
      `SELECT json_object(${jsonArguments}) FROM "${getTableName(table)}"
       WHERE horseId = ? ORDER BY date DESC, rowid DESC LIMIT ?`,
      [horseId, maxRowCount],
    );
    return rows.map(([json]) => JSON.parse(json) as Table['$inferSelect']);
  });
}

/** Refuses a date in the future or before the horse's birth. */
export async function assertRecordDate(session: Session, horseId: string, date: IsoDate): Promise<void> {
  assertNotInFuture('date', date, session.getToday());
  assertBornBy('date', date, await getRow(session, horses, horseId));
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
