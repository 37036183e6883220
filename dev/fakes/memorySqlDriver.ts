import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqlConnection, SqlDriver, SqlValue } from '@/services/SqlDriver';

import type { FaultInjector } from './faultInjector';

const sqlJsPromise = initSqlJs();

function createConnection(database: SqlJsDatabase, faults: FaultInjector): SqlConnection {
  return {
    async query(sql, parameters = []) {
      faults.checkOperation(sql);
      const statement = database.prepare(sql);
      try {
        statement.bind([...parameters]);
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
    async executeScript(sql) {
      faults.checkOperation(sql);
      database.run(sql);
    },
    // The data stays in memory, so that opening again acts as a relaunch.
    close: () => Promise.resolve(),
  };
}

function createDisposableConnection(database: SqlJsDatabase, faults: FaultInjector): SqlConnection {
  return { ...createConnection(database, faults), close: async () => database.close() };
}

function queryFirstColumn(database: SqlJsDatabase, sql: string): string[] {
  return database.exec(sql).flatMap(({ values }) => values.map(([value]) => String(value)));
}

/** Copies the committed rows. `export()` cannot be used: it reopens `source`, which ends its transaction. */
function copyCommittedRows(source: SqlJsDatabase, target: SqlJsDatabase): void {
  target.run(
    'ATTACH ? AS source',
    queryFirstColumn(source, "SELECT file FROM pragma_database_list WHERE name = 'main'"),
  );
  for (const tableName of queryFirstColumn(target, "SELECT name FROM source.sqlite_schema WHERE type = 'table'")) {
    target.run(`CREATE TABLE main."${tableName}" AS SELECT * FROM source."${tableName}" ORDER BY rowid`);
  }
  const [userVersion] = queryFirstColumn(target, 'PRAGMA source.user_version');
  target.run(`PRAGMA main.user_version = ${userVersion}; DETACH source`);
}

/** Real SQLite, compiled to WebAssembly. `storedBytes` is the database file that the first connection finds. */
export function createMemorySqlDriver(faults: FaultInjector, storedBytes?: Uint8Array): SqlDriver {
  let database: SqlJsDatabase | undefined;

  async function createSqlJsDatabase(bytes?: Uint8Array): Promise<SqlJsDatabase> {
    return new (await sqlJsPromise).Database(bytes);
  }

  return {
    async openConnection() {
      faults.checkOperation('openConnection');
      database ??= await createSqlJsDatabase(storedBytes);
      return createConnection(database, faults);
    },
    async openSnapshot() {
      faults.checkOperation('openSnapshot');
      const snapshot = await createSqlJsDatabase();
      if (database) copyCommittedRows(database, snapshot);
      return createDisposableConnection(snapshot, faults);
    },
    async openScratchDatabase() {
      faults.checkOperation('openScratchDatabase');
      return createDisposableConnection(await createSqlJsDatabase(), faults);
    },
    async archiveDatabase(archiveName) {
      faults.checkOperation(`archiveDatabase ${archiveName}`);
      const archivedDatabase = database;
      database = undefined;
      return async () => {
        database = archivedDatabase;
      };
    },
  };
}
