import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { DomainError } from '@/models/DomainError';

import { Button } from '../controls/Button';
import { StackScreen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { useGoBack } from '../layout/useGoBack';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

function QueryFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useLocalization();
  const goBack = useGoBack();
  if (!query.isError) return <LoadingState />;

  const isNotFound = query.error instanceof DomainError && query.error.code === 'common:errors.recordNotFound';
  return (
    <ScrollContent>
      {isNotFound ? (
        <EmptyState
          icon="file-search-outline"
          title={t('common:states.notFoundTitle')}
          message={t('common:errors.recordNotFound')}
        >
          <Button label={t('common:states.goBack')} onPress={goBack} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t('common:states.loadFailedTitle')}
          message={t('common:states.loadFailedMessage')}
        >
          <Button icon="refresh" label={t('common:actions.retry')} onPress={() => void query.refetch()} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}

/** Renders the query's data, or its loading, not-found or error-with-retry state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return query.isSuccess ? children(query.data) : <QueryFallback query={query} />;
}

/** Like `QueryView`, for children that render their own screen. The other states get a header with `title`. */
export function QueryScreen<Data>({
  query,
  title = '',
  children,
}: QueryViewProps<Data> & { title?: string }): ReactNode {
  if (query.isSuccess) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}
