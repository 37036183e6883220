import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useMemo } from 'react';

import { createRequiredContext } from '@/services/createRequiredContext';
import type { Database, RootDatabase } from '@/storage/database';

import { DATABASE_QUERY_META } from './queryClient';

export const [DatabaseContext, useDatabase] = createRequiredContext<RootDatabase>('DatabaseContext');

type RepositoryFunctions = Record<string, (database: Database, ...parameters: never[]) => unknown>;

/** Repository functions with their database argument applied. */
export type Commands<Functions extends RepositoryFunctions> = {
  [Name in keyof Functions]: Functions[Name] extends (database: Database, ...parameters: infer Rest) => infer Result
    ? (...parameters: Rest) => Result
    : never;
};

/** Loads data for a screen and reloads it after each commit. A hidden screen reloads when it regains focus. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  loadData: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => loadData(database),
    meta: DATABASE_QUERY_META,
    enabled: (query) => isFocused || query.state.data === undefined,
    placeholderData: keepPreviousData,
  });
}

/** Loads an editor's initial values once per mount. Later commits do not reload them under the user's input. */
export function useEditorQuery<Data>(loadData: (database: Database) => Promise<Data>): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['editor', useId()],
    queryFn: () => loadData(database),
    meta: DATABASE_QUERY_META,
    enabled: (query) => query.state.data === undefined,
  });
}

/** Loads the record that an editor edits, or null when `id` is undefined and the editor creates one. */
export function useEditedRecord<Row>(
  getRecord: (database: Database, id: string) => Promise<Row>,
  id: string | undefined,
): UseQueryResult<Row | null> {
  return useEditorQuery<Row | null>((database) => (id === undefined ? Promise.resolve(null) : getRecord(database, id)));
}

/** Binds each of `functions`, a module-level constant, to the app's database. */
export function useCommands<Functions extends RepositoryFunctions>(functions: Functions): Commands<Functions> {
  const database = useDatabase();
  return useMemo(() => {
    const entries = Object.entries(functions).map(([name, command]) => [name, command.bind(null, database)]);
    return Object.fromEntries(entries) as Commands<Functions>;
  }, [database, functions]);
}
