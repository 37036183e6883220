import type { SqlConnection } from '@/services/SqlDriver';

import { buildJsonExpression } from '../rows';
import type { TableDescriptor } from './tables';

// Rows cross the driver as JSON text that SQLite builds and parses, because per-value work is slow without a JIT.

const BATCH_ROW_COUNT = 500;

interface RowBatch {
  /** One JSON array per row, in the order of `columnNames`, separated by commas. */
  rowsJson: string;
  rowCount: number;
}

/** Yields all rows of `table` in insertion order. */
export async function* readRowBatches(connection: SqlConnection, table: TableDescriptor): AsyncGenerator<RowBatch> {
  const sql = `
    SELECT count(*), max(batchRowId), group_concat(rowJson, ',' || char(10))
    FROM (
      SELECT rowid AS batchRowId, json_array(${table.columns.map(buildJsonExpression).join(', ')}) AS rowJson
      FROM "${table.name}" WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_ROW_COUNT}
    )`;
  let lastRowId = 0;
  while (true) {
    const [[rowCount, maxRowId, rowsJson] = []] = await connection.query(sql, [lastRowId]);
    if (typeof rowsJson !== 'string') return;
    yield { rowsJson, rowCount: Number(rowCount) };
    if (rowCount !== BATCH_ROW_COUNT) return;
    lastRowId = Number(maxRowId);
  }
}

/** Inserts `rowsJson`, a JSON array of rows, and returns how many it inserted. A row with a duplicate key is skipped. */
export async function insertJsonRows(
  connection: SqlConnection,
  { name, columnNames }: Pick<TableDescriptor, 'name' | 'columnNames'>,
  rowsJson: string,
): Promise<number> {
  await connection.query(
    `WITH batch AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(CAST(? AS TEXT)))
     INSERT INTO "${name}" (${columnNames.map((columnName) => `"${columnName}"`).join(', ')})
     SELECT ${columnNames.map((_, index) => `json_extract(cells, '$[${index}]')`).join(', ')} FROM batch
     WHERE true ON CONFLICT DO NOTHING`,
    // Bytes are copied as they are, whereas a driver converts a string character by character.
    [new TextEncoder().encode(rowsJson)],
  );
  return queryNumber(connection, 'SELECT changes()');
}

export async function queryNumber(connection: SqlConnection, sql: string): Promise<number> {
  const [row] = await connection.query(sql);
  return Number(row?.[0]);
}
