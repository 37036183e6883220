import type { Logger } from '@/services/Logger';

export const deviceLogger: Logger = {
  logError(operation, error) {
    // A Drizzle error's message contains the statement's parameter values. Its cause, the SQLite error, does not.
    const loggedError = error instanceof Error && error.cause ? error.cause : error;
    console.warn(`${operation} failed: ${String(loggedError)}`);
  },
};
