export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array in column order. */
  query: (sql: string, parameters?: readonly SqlValue[]) => Promise<SqlValue[][]>;
  /** Runs any number of statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>;
  close: () => Promise<void>;
}

export interface SqlDriver {
  /** Opens the app's one database file, creating it when it does not exist. */
  openConnection: () => Promise<SqlConnection>;
}
