import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLastDefined } from '../../hooks/useLastDefined';
import { translateError } from '../../utils/translateError';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';
import { Column } from './Stack';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'errorUpdateCount' | 'fetchStatus'> & {
    refetch: () => Promise<unknown>;
  };
  skeleton?: ReactNode;
  /** Reports a failure in a banner, for a section that shares its screen with others. */
  inline?: boolean;
}

/** What stands in for a query without data: the offline state, the error or `skeleton`. */
export function QueryFallback({ query, skeleton, inline }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const retry = (): void => void query.refetch();
  // A refetch clears `query.error`, so a poll would alternate the error with the skeleton.
  const lastError = useLastDefined(query.error);
  const isRetrying = query.fetchStatus === 'fetching';

  if (query.fetchStatus === 'paused') {
    return inline ? (
      <Banner icon="offline" tone="neutral" message={t('common.offlineSection')} />
    ) : (
      <EmptyState
        icon="offline"
        tone="neutral"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (lastError && query.errorUpdateCount > 0) {
    return inline ? (
      <Banner
        icon="error"
        tone="danger"
        message={t('common.loadFailed')}
        detail={translateError(lastError)}
        action={{ label: t(isRetrying ? 'common.loading' : 'common.retry'), onPress: retry }}
      />
    ) : (
      <ErrorState error={lastError} isRetrying={isRetrying} onRetry={retry} />
    );
  }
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
export function QueryState<Data>({
  query,
  children,
  ...fallbackProps
}: QueryStateProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} {...fallbackProps} />;
  return children(query.data);
}
