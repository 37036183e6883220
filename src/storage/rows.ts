import { eq, getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { DomainError } from '@/models/DomainError';
import type { SqlValue } from '@/services/SqlDriver';

import type { Database, Session } from './database';

type TableWithId = SQLiteTable & { id: SQLiteColumn };

/** Returns SQL for the column's value as an argument of json_array() or json_object(). */
export function buildJsonExpression({ name, columnType }: SQLiteColumn): string {
  if (columnType === 'SQLiteBoolean') return `json(CASE "${name}" WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  // json_array() rounds a real to 15 digits. quote() keeps every digit that the value needs.
  if (columnType === 'SQLiteReal') return `json(nullif(quote("${name}"), 'NULL'))`;
  return `"${name}"`;
}

/** Selects whole rows of `table`. `clauses` is the SQL that follows FROM, such as WHERE and ORDER BY. */
export function selectTableRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<Table['$inferSelect'][]> {
  const columns = Object.values(getTableColumns(table));
  const jsonArguments = columns
    .map((column: SQLiteColumn) => `'${column.name}', ${buildJsonExpression(column)}`)
    .join(', ');
  return queryJsonRows(
    session,
    `SELECT json_object(${jsonArguments}) FROM "${getTableName(table)}" ${clauses}`,
    parameters,
  );
}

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
  session: Session,
  table: Table,
  id: string | undefined,
  values: Omit<Table['$inferInsert'], 'id'>,
): Promise<string> {
  const untypedTable: TableWithId = table;
  if (id === undefined) {
    const newId = session.createId();
    await session.orm.insert(untypedTable).values({ ...values, id: newId });
    return newId;
  }
  await updateRow(session, untypedTable, id, values);
  return id;
}

/** Sets the columns in `changes` on the row of `table` with `id`, or throws `recordNotFound`. */
export async function updateRow<Table extends TableWithId>(
  { orm }: Session,
  table: Table,
  id: string,
  changes: Partial<Table['$inferInsert']>,
): Promise<void> {
  const untypedTable: TableWithId = table;
  requireRow(await orm.update(untypedTable).set(changes).where(eq(table.id, id)).returning({ id: table.id }), id);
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

/**
 * Runs `sql`, which selects one JSON value per row, and returns the parsed values in its order. Use it for long lists:
 * one text crosses the driver and parses much faster than its values would one by one.
 */
export async function queryJsonRows<Row>(
  session: Session,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  const [row] = await queryRows<[json: string | null]>(
    session,
    `WITH jsonRows (json) AS (${sql}) SELECT group_concat(json) FROM jsonRows`,
    parameters,
  );
  return JSON.parse(`[${row?.[0] ?? ''}]`) as Row[];
}
