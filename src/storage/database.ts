import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { getLocalDate, type Instant, type IsoDate } from '@/models/dates';
import type { Services } from '@/services/Services';
import type { SqlConnection, SqlValue } from '@/services/SqlDriver';

import { createOperationQueue } from './operationQueue';

/** The first argument of every repository function. Operations run one at a time, in call order. */
export interface Database {
  read: <Result>(operation: (session: Session) => Promise<Result>) => Promise<Result>;
  /** Runs `operation` in one transaction, which is rolled back if it throws. */
  write: <Result>(operation: (session: Session) => Promise<Result>) => Promise<Result>;
}

/**
 * Access to the connection during one operation. A session is itself a `Database` whose operations join the current
 * one, so pass it, not the outer database, to other repository functions: re-entering the queue deadlocks.
 */
export interface Session extends Database {
  orm: SqliteRemoteDatabase;
  /** Plain SQL, for bulk writes and long lists, where Drizzle's per-value mapping dominates without a JIT. */
  connection: SqlConnection;
  createId: () => string;
  getNow: () => Instant;
  getToday: () => IsoDate;
}

export interface RootDatabase extends Database {
  /** Calls `listener` after every committed transaction. Returns a function that removes it. */
  addCommitListener: (listener: () => void) => () => void;
  close: () => Promise<void>;
}

export type DatabaseServices = Pick<Services, 'sqlDriver' | 'clock' | 'idGenerator'>;

function createSession(connection: SqlConnection, { clock, idGenerator }: DatabaseServices): Session {
  const session: Session = {
    orm: drizzle(async (sql, parameters: SqlValue[]) => ({ rows: await connection.query(sql, parameters) })),
    connection,
    createId: idGenerator.createId,
    getNow: () => clock.getNow().toISOString(),
    getToday: () => getLocalDate(clock.getNow()),
    read: (operation) => operation(session),
    write: (operation) => operation(session),
  };
  return session;
}

export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after SQLITE_FULL. ROLLBACK then fails, and must not replace the original error.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection, services: DatabaseServices): RootDatabase {
  const session = createSession(connection, services);
  const commitListeners = new Set<() => void>();
  const enqueueOperation = createOperationQueue();

  return {
    read: (operation) => enqueueOperation(() => operation(session)),
    async write(operation) {
      const result = await enqueueOperation(() => runTransaction(connection, () => operation(session)));
      for (const listener of commitListeners) listener();
      return result;
    },
    addCommitListener(listener) {
      commitListeners.add(listener);
      return () => void commitListeners.delete(listener);
    },
    close: () => enqueueOperation(connection.close),
  };
}
