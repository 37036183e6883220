import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** Selects the current name of the horse in `idColumn`, or the text in `nameColumn` when there is no link. */
export function selectLinkedName(idColumn: SQLiteColumn, nameColumn: SQLiteColumn): SQL<string | null> {
  // Drizzle drops the table name from columns in a single-table select, which the subquery would then capture.
  const qualifiedIdColumn = sql`${idColumn.table}.${sql.identifier(idColumn.name)}`;
  return sql`coalesce((SELECT linked.name FROM horses AS linked WHERE linked.id = ${qualifiedIdColumn}), ${nameColumn})`;
}
