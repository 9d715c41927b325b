import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportPeriod } from '../../hooks/useReportPeriod';
import { shiftPeriod } from '../../utils/period';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';

interface NoSessionsStateProps {
  period: ReportPeriod;
}

export function NoSessionsState({ period }: NoSessionsStateProps): ReactElement {
  const { t } = useTranslation();
  const showPrevious = {
    label: t('reports.empty.action'),
    onPress: () => period.setValue(shiftPeriod(period.value, -1)),
  };

  return (
    <EmptyState
      illustration={<Illustration name="chart" />}
      title={t(period.hasEnded ? 'reports.empty.pastTitle' : 'reports.empty.title')}
      message={t(period.hasEnded ? 'reports.empty.pastMessage' : 'reports.empty.message')}
      action={period.value.unit === 'all' ? undefined : showPrevious}
    />
  );
}
