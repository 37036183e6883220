import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { FileStore } from '@/services/FileStore';
import type { SqlConnection, SqlDriver, SqlParameter, SqlValue } from '@/services/SqlDriver';

export const DATABASE_NAME = 'foalio.db';
const SCRATCH_DATABASE_NAME = 'scratch.db';
/** The default directory of expo-sqlite, as a `FileStore` path. */
const DATABASE_DIRECTORY = 'SQLite';
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

async function runQuery(
  database: SQLiteDatabase,
  sql: string,
  parameters: readonly SqlParameter[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...parameters]);
    return await result.getAllAsync();
  } finally {
    // After a failed step finalizeAsync rejects too, and its error would replace the original one.
    await Promise.allSettled([statement.finalizeAsync()]);
  }
}

export function createExpoConnection(database: SQLiteDatabase): SqlConnection {
  return {
    query: (sql, parameters = []) => runQuery(database, sql, parameters),
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}

/** By default expo-sqlite shares one connection per file, and with it any open transaction. */
async function openNewConnection(databaseName: string): Promise<SqlConnection> {
  return createExpoConnection(await openDatabaseAsync(databaseName, { useNewConnection: true }));
}

/** In WAL mode a read transaction sees the database as of its first read, and does not block the writer. */
async function openSnapshot(): Promise<SqlConnection> {
  const connection = await openNewConnection(DATABASE_NAME);
  try {
    await connection.executeScript('PRAGMA busy_timeout = 5000; BEGIN; SELECT count(*) FROM sqlite_schema');
  } catch (error) {
    await Promise.allSettled([connection.close()]);
    throw error;
  }
  return connection;
}

export function createDeviceSqlDriver(fileStore: FileStore): SqlDriver {
  async function deleteDatabaseFiles(name: string): Promise<void> {
    for (const suffix of DATABASE_FILE_SUFFIXES) await fileStore.deleteFile(`${DATABASE_DIRECTORY}/${name}${suffix}`);
  }

  async function moveDatabaseFiles(sourceName: string, targetName: string): Promise<void> {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const sourcePath = `${DATABASE_DIRECTORY}/${sourceName}${suffix}`;
      if (!(await fileStore.hasFile(sourcePath))) continue;
      await fileStore.moveFile(sourcePath, `${DATABASE_DIRECTORY}/${targetName}${suffix}`);
    }
  }

  return {
    openConnection: () => openNewConnection(DATABASE_NAME),
    openSnapshot,
    async openScratchDatabase() {
      await deleteDatabaseFiles(SCRATCH_DATABASE_NAME);
      const connection = await openNewConnection(SCRATCH_DATABASE_NAME);
      return { ...connection, close: () => connection.close().then(() => deleteDatabaseFiles(SCRATCH_DATABASE_NAME)) };
    },
    async archiveDatabase(archiveName) {
      try {
        await moveDatabaseFiles(DATABASE_NAME, archiveName);
      } catch (error) {
        // A database file that is separated from its write-ahead log loses its latest commits.
        await moveDatabaseFiles(archiveName, DATABASE_NAME);
        throw error;
      }
      return async () => {
        await deleteDatabaseFiles(DATABASE_NAME);
        await moveDatabaseFiles(archiveName, DATABASE_NAME);
      };
    },
  };
}
