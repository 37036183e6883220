import { getTableName } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import fc from 'fast-check';
import type { z } from 'zod';

import { FILE_PATH_COLUMNS, ROW_SCHEMAS, type SchemaKey } from '@/storage/backup/rowSchemas';
import * as schema from '@/storage/schema';
import { SETTINGS_ROW_ID } from '@/storage/schema/settings';

import type { TestDevice } from '../testDevice';

// Rows derive from the Drizzle and zod schemas, so a new table or column is covered without an edit here.

const TABLE_ROW_COUNT = 4;

const instantArbitrary = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** Each column takes those of these values that its zod schema accepts. */
const CANDIDATE_VALUES: unknown[] = [
  ...[true, false, '', 'EUR', ' padded ', '007', 'null', '[1]', '{"a": "\\n"}', 'Žofie 🐴\r\n\t\u2028\ufeff"\\'],
  ...[
    // The fake driver ends a bound string at U+0000.
    fc.string({ unit: 'binary', maxLength: 20 }).filter((text) => !text.includes('\0')),
    instantArbitrary,
    instantArbitrary.map((instant) => instant.slice(0, 10)),
    fc.nat(14),
    fc.maxSafeNat(),
    fc.nat(),
    fc.noBias(fc.double({ min: 1, max: 220, noNaN: true })),
  ].flatMap((arbitrary) => fc.sample<unknown>(arbitrary, { seed: 1, numRuns: 40 })),
];

type Row = Record<string, unknown>;

export interface RandomStable {
  tables: { key: SchemaKey; rows: Row[] }[];
  fileBytes: Uint8Array;
}

/** Row `rowIndex` refers to the same index in another table, and to the previous row of its own. */
function listColumnValues(key: SchemaKey, column: SQLiteColumn, rowIndex: number): unknown[] {
  const table = schema[key];
  if (column.primary) return [key === 'settings' ? SETTINGS_ROW_ID : `${getTableName(table)}-${rowIndex}`];
  if (FILE_PATH_COLUMNS.includes(column)) return [`photos/${key}-${column.name}-${rowIndex}.jpg`];

  const reference = getTableConfig(table)
    .foreignKeys.map((foreignKey) => foreignKey.reference())
    .find(({ columns }) => columns.some(({ name }) => name === column.name));
  if (reference) {
    const targetIndex = reference.foreignTable === table ? rowIndex - 1 : rowIndex;
    return [targetIndex < 0 ? null : `${getTableName(reference.foreignTable)}-${targetIndex}`];
  }

  const columnSchema = (ROW_SCHEMAS[key] as unknown as z.ZodObject<Record<string, z.ZodType>>).shape[column.name];
  const values = (column.enumValues ?? CANDIDATE_VALUES).filter((value) => columnSchema?.safeParse(value).success);
  if (values.length === 0)
    throw new Error(`Expected a value in CANDIDATE_VALUES for ${key}.${column.name}, found none`);
  return values;
}

function createRowArbitrary(key: SchemaKey, rowIndex: number): fc.Arbitrary<Row> {
  const entries = getTableConfig(schema[key]).columns.map((column: SQLiteColumn) => {
    const valueArbitrary = fc.constantFrom(...listColumnValues(key, column, rowIndex));
    return [column.name, column.notNull ? valueArbitrary : fc.option(valueArbitrary, { freq: 3 })] as const;
  });
  return fc
    .record(Object.fromEntries(entries), { noNullPrototype: true })
    .filter((row) => ROW_SCHEMAS[key].safeParse(row).success);
}

export function createStableArbitrary(): fc.Arbitrary<RandomStable> {
  const tableArbitraries = (Object.keys(schema) as SchemaKey[]).map((key) => {
    const length = key === 'settings' ? 1 : TABLE_ROW_COUNT;
    const rowArbitraries = Array.from({ length }, (_, rowIndex) => createRowArbitrary(key, rowIndex));
    return fc.tuple(...rowArbitraries).map((rows) => ({ key, rows }));
  });
  return fc.record({
    tables: fc.tuple(...tableArbitraries),
    fileBytes: fc.uint8Array({ maxLength: 300, size: 'max' }),
  });
}

export function insertRandomStable({ database, services }: TestDevice, { tables, fileBytes }: RandomStable) {
  return database.write(async ({ orm, connection }) => {
    await connection.executeScript('PRAGMA defer_foreign_keys = ON; DELETE FROM settings');
    for (const { key, rows } of tables) await orm.insert<SQLiteTable>(schema[key]).values(rows);
    const paths = tables
      .flatMap(({ rows }) => rows.flatMap(Object.values).map(String))
      .filter((value) => value.startsWith('photos/'));
    for (const [index, path] of paths.entries()) await services.fileStore.writeBytes(path, fileBytes.slice(index));
  });
}
