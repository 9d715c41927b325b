import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../utils/translateError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  isRetrying: boolean;
  onRetry: () => void;
}

export function ErrorState({ error, isRetrying, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="error"
      tone="danger"
      title={t('common.loadFailed')}
      message={translateError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', loading: isRetrying, onPress: onRetry }}
    />
  );
}
