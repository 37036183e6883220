import { eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { DomainError } from '@/models/DomainError';
import type { SqlValue } from '@/services/SqlDriver';

import type { Database, Session } from './database';

type TableWithId = SQLiteTable & { id: SQLiteColumn };

/** Returns the row of `table` with `id`, or throws `recordNotFound`, which screens show as their not-found state. */
export function getRow<Table extends TableWithId>(
  database: Database,
  table: Table,
  id: string,
): Promise<Table['$inferSelect']> {
  return database.read(async ({ orm }) => {
    const rows: Table['$inferSelect'][] = await orm.select().from(table).where(eq(table.id, id));
    return requireRow(rows, id);
  });
}

export function requireRow<Row>([row]: readonly Row[], id: string): Row {
  if (row === undefined)
    throw new DomainError('common:errors.recordNotFound', `Expected a row with id ${id}, found none`);
  return row;
}

/** Inserts `values` under a new id when `id` is undefined, otherwise updates that row. Returns the row's id. */
export async function saveRow<Table extends TableWithId>(
  { orm, createId }: Session,
  table: Table,
  id: string | undefined,
  values: Omit<Table['$inferInsert'], 'id'>,
): Promise<string> {
  const untypedTable: TableWithId = table;
  if (id === undefined) {
    const newId = createId();
    await orm.insert(untypedTable).values({ ...values, id: newId });
    return newId;
  }
  requireRow(await orm.update(untypedTable).set(values).where(eq(table.id, id)).returning({ id: table.id }), id);
  return id;
}

export function deleteRow(database: Database, table: TableWithId, id: string): Promise<void> {
  return database.write(async ({ orm }) => {
    await orm.delete(table).where(eq(table.id, id));
  });
}

/** Runs plain SQL. The caller declares the positional row type, which the compiler cannot check against `sql`. */
export async function queryRows<Row extends SqlValue[]>(
  { connection }: Session,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  return (await connection.query(sql, parameters)) as Row[];
}
