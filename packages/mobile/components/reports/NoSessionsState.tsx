import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftPeriod, type Period } from '../../utils/period';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';

interface NoSessionsStateProps {
  period: Period;
  onChangePeriod: (period: Period) => void;
}

export function NoSessionsState({ period, onChangePeriod }: NoSessionsStateProps): ReactElement {
  const { t } = useTranslation();
  const showPrevious = {
    label: t('reports.empty.action'),
    onPress: () => onChangePeriod(shiftPeriod(period, -1)),
  };

  return (
    <EmptyState
      illustration={<Illustration name="chart" />}
      title={t('reports.empty.title')}
      message={t('reports.empty.message')}
      action={period.unit === 'all' ? undefined : showPrevious}
    />
  );
}
