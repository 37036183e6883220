import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { getYear, type IsoDate } from '@/models/dates';
import { insertJsonRows } from '@/storage/backup/tableRows';
import type { Session } from '@/storage/database';

import { createRandomSource, type RandomSource } from './random';

const SEASON_COUNT = 10;
const BATCH_ROW_COUNT = 2000;

export interface GeneratorContext extends RandomSource {
  today: IsoDate;
  firstYear: number;
  /** The years of all seasons, ending with the current one. */
  years: number[];
  /** Buffers a row and returns its id. An omitted column takes its default or null. */
  addRow: <Table extends SQLiteTable>(table: Table, values: Omit<Table['$inferInsert'], 'id'>) => string;
  /** Inserts the buffered rows with plain SQL. The repositories would take minutes for 2,000 mares. */
  insertRows: () => Promise<void>;
}

export function createGeneratorContext({ connection, getToday }: Session, seed: number): GeneratorContext {
  const random = createRandomSource(seed);
  const rowsByTable = new Map<SQLiteTable, Record<string, unknown>[]>();
  const firstYear = getYear(getToday()) - SEASON_COUNT + 1;

  return {
    ...random,
    today: getToday(),
    firstYear,
    years: Array.from({ length: SEASON_COUNT }, (_, index) => firstYear + index),
    addRow(table, values) {
      const id = random.createId();
      const rows = rowsByTable.get(table) ?? [];
      rows.push({ ...values, id });
      rowsByTable.set(table, rows);
      return id;
    },
    async insertRows() {
      await connection.executeScript('PRAGMA defer_foreign_keys = ON');
      for (const [table, rows] of rowsByTable) {
        const { name, columns } = getTableConfig(table);
        const columnNames = columns.map((column) => column.name);
        for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
          const batch = rows
            .slice(startIndex, startIndex + BATCH_ROW_COUNT)
            .map((row) => columns.map((column): unknown => row[column.name] ?? column.default ?? null));
          await insertJsonRows(connection, { name, columnNames }, JSON.stringify(batch));
        }
      }
    },
  };
}
