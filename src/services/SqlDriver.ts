export type SqlValue = string | number | null;
export type SqlParameter = SqlValue | Uint8Array;

export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array in column order. */
  query: (sql: string, parameters?: readonly SqlParameter[]) => Promise<SqlValue[][]>;
  /** Runs any number of statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>;
  close: () => Promise<void>;
}

export interface SqlDriver {
  /** Opens the app's one database file, creating it when it does not exist. */
  openConnection: () => Promise<SqlConnection>;
  /** Opens a view of the data as last committed. It neither sees nor delays later writes. */
  openSnapshot: () => Promise<SqlConnection>;
  /** Opens an empty database, which closing deletes. Only one may be open at a time. */
  openScratchDatabase: () => Promise<SqlConnection>;
  /**
   * Renames the closed database to `archiveName`, so that `openConnection` creates a new one. Returns a function that
   * discards the new database and renames the archived one back.
   */
  archiveDatabase: (archiveName: string) => Promise<() => Promise<void>>;
}
