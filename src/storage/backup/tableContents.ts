import { getTableName } from 'drizzle-orm';

import { SUMMARY_CATEGORIES, SUMMARY_TABLE_NAMES, type SummaryCounts } from '@/models/backup/restoreSummary';
import { isOneOf } from '@/models/collections';
import type { SqlConnection } from '@/services/SqlDriver';
import { settings } from '@/storage/schema';

import { queryNumber } from './tableRows';
import { listTables, type TableDescriptor } from './tables';

function listRecordTables(): TableDescriptor[] {
  return listTables().filter(({ name }) => name !== getTableName(settings));
}

export function sumNumbers(values: Iterable<number>): number {
  return [...values].reduce((sum, value) => sum + value, 0);
}

export async function countRowsByTable(connection: SqlConnection): Promise<Record<string, number>> {
  const tableNames = listTables().map(({ name }) => name);
  const subqueries = tableNames.map((name) => `(SELECT count(*) FROM "${name}")`);
  const [rowCounts = []] = await connection.query(`SELECT ${subqueries.join(', ')}`);
  return Object.fromEntries(tableNames.map((name, index) => [name, Number(rowCounts[index])]));
}

/** Returns whether any table other than the settings has a row. */
export async function hasRecords(connection: SqlConnection): Promise<boolean> {
  const conditions = listRecordTables().map(({ name }) => `EXISTS (SELECT 1 FROM "${name}")`);
  return (await queryNumber(connection, `SELECT ${conditions.join(' OR ')}`)) === 1;
}

/** Returns each file path that a row refers to, once. */
export async function listReferencedPaths(connection: SqlConnection): Promise<string[]> {
  const queries = listTables().flatMap(({ name, filePathColumnNames }) =>
    filePathColumnNames.map((column) => `SELECT DISTINCT "${column}" FROM "${name}" WHERE "${column}" IS NOT NULL`),
  );
  return (await connection.query(queries.join(' UNION '))).map(([path]) => String(path));
}

/** A photo and its thumbnail count as one file. */
export async function countSummaryCategories(connection: SqlConnection): Promise<SummaryCounts> {
  const rowCounts = await countRowsByTable(connection);
  const counts = Object.fromEntries(SUMMARY_CATEGORIES.map((category) => [category, 0])) as SummaryCounts;
  for (const { name, filePathColumnNames } of listRecordTables()) {
    counts[isOneOf(SUMMARY_TABLE_NAMES, name) ? name : 'otherRecords'] += rowCounts[name] ?? 0;
    const [mainColumnName] = filePathColumnNames;
    if (mainColumnName)
      counts.files += await queryNumber(connection, `SELECT count("${mainColumnName}") FROM "${name}"`);
  }
  return counts;
}
