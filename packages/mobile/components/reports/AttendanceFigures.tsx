import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../utils/formatNumber';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';

interface AttendanceFiguresProps {
  /** At least 1. */
  sessionCount: number;
  attendanceCount: number;
}

export function AttendanceFigures({
  sessionCount,
  attendanceCount,
}: AttendanceFiguresProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <Row align="stretch">
        <StatTile label={t('reports.figures.sessions')} value={formatNumber(sessionCount)} />
        <StatTile label={t('reports.figures.attendance')} value={formatNumber(attendanceCount)} />
        <StatTile
          label={t('reports.figures.average')}
          value={(attendanceCount / sessionCount).toFixed(1)}
        />
      </Row>
    </Card>
  );
}
