import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';
import { Column } from './Stack';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
}

/** What stands in for a query without data: the offline state, the error or `skeleton`. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="offline"
        tone="neutral"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {skeleton ?? <SkeletonList />}
    </Column>
  );
}

interface QueryStateProps<Data> extends QueryFallbackProps {
  query: QueryFallbackProps['query'] & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Cached data is rendered even when its refetch fails. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}
