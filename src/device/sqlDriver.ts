import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/services/SqlDriver';

const DATABASE_NAME = 'foalio.db';

async function runQuery(database: SQLiteDatabase, sql: string, parameters: readonly SqlValue[]): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...parameters]);
    return await result.getAllAsync();
  } finally {
    // After a failed step finalizeAsync rejects too, and its error would replace the original one.
    await Promise.allSettled([statement.finalizeAsync()]);
  }
}

export const deviceSqlDriver: SqlDriver = {
  async openConnection() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
      query: (sql, parameters = []) => runQuery(database, sql, parameters),
      executeScript: (sql) => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },
};
