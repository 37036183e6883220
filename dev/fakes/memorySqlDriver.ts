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

/** Real SQLite, compiled to WebAssembly. */
export function createMemorySqlDriver(faults: FaultInjector): SqlDriver {
  let database: SqlJsDatabase | undefined;
  return {
    async openConnection() {
      faults.checkOperation('openConnection');
      database ??= new (await sqlJsPromise).Database();
      return createConnection(database, faults);
    },
  };
}
