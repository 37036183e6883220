import type { Database } from '@/storage/database';
import { selectTableRows } from '@/storage/rows';
import * as schema from '@/storage/schema';

export type StableRows = { [Key in keyof typeof schema]: (typeof schema)[Key]['$inferSelect'][] };

/** Returns every row in order of insertion, so that a seeded choice does not depend on the generated ids. */
export function readStableRows(database: Database) {
  return database.read(async (session) => {
    const rowsByTable: Record<string, unknown[]> = {};
    for (const [name, table] of Object.entries(schema))
      rowsByTable[name] = await selectTableRows(session, table, 'ORDER BY rowid', []);
    return rowsByTable as StableRows;
  });
}
