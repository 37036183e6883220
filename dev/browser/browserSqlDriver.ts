import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createExpoConnection, DATABASE_NAME } from '@/device/sqlDriver';
import type { SqlDriver } from '@/services/SqlDriver';

const DATABASE_NAME_KEY = 'databaseName';

function getDatabaseName(): string {
  return localStorage.getItem(DATABASE_NAME_KEY) ?? DATABASE_NAME;
}

/** In a browser SQLite has no write-ahead log and its files cannot be renamed, so copies are held in memory. */
export function createBrowserSqlDriver(): SqlDriver {
  let database: SQLiteDatabase | undefined;
  return {
    async openConnection() {
      database = await openDatabaseAsync(getDatabaseName());
      return createExpoConnection(database);
    },
    async openSnapshot() {
      if (!database) throw new Error('Expected openConnection before openSnapshot');
      return createExpoConnection(await deserializeDatabaseAsync(await database.serializeAsync()));
    },
    openScratchDatabase: async () =>
      createExpoConnection(await openDatabaseAsync(':memory:', { useNewConnection: true })),
    async archiveDatabase() {
      const archivedName = getDatabaseName();
      localStorage.setItem(DATABASE_NAME_KEY, `foalio-${Date.now()}.db`);
      return async () => localStorage.setItem(DATABASE_NAME_KEY, archivedName);
    },
  };
}
