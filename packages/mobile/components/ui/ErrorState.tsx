import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../utils/translateError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="error"
      tone="danger"
      title={t('common.loadFailed')}
      message={translateError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
