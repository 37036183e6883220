import { type Query, QueryCache, QueryClient } from '@tanstack/react-query';

import { DomainError } from '@/models/DomainError';
import type { Logger } from '@/services/Logger';
import type { Database, RootDatabase } from '@/storage/database';

/** Marks a query that a screen runs on the database. Other queries can wait for iCloud, and so for a long time. */
export const DATABASE_QUERY_META = { readsDatabase: true };

export function createQueryClient(database: RootDatabase, logger: Logger): QueryClient {
  const queryClient = new QueryClient({
    // Only a commit changes data. gcTime 0 means that a newly opened screen never starts from an old result.
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
    queryCache: new QueryCache({
      onError(error, query) {
        if (!(error instanceof DomainError)) logger.logError(`Query ${String(query.queryKey[0])}`, error);
      },
    }),
  });
  // Invalidation alone would keep a first load that is under way, whose result may predate the commit.
  database.addCommitListener(() => void queryClient.cancelQueries().then(() => queryClient.invalidateQueries()));
  return queryClient;
}

function isReadingDatabase({ meta, state }: Query): boolean {
  return meta === DATABASE_QUERY_META && state.fetchStatus === 'fetching';
}

/** Resolves once the database queries that are loading now have settled. It uses no timer, which a locked phone stops. */
export async function waitForDatabaseQueries(queryClient: QueryClient): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ predicate: isReadingDatabase });
  await Promise.allSettled(queries.flatMap((query) => query.promise ?? []));
}

/** Returns a `Database` for background work. Each of its reads starts after the screens' pending queries. */
export function createLowPriorityDatabase(database: Database, queryClient: QueryClient): Database {
  return {
    async read(operation) {
      await waitForDatabaseQueries(queryClient);
      return database.read(operation);
    },
    write: database.write,
  };
}
