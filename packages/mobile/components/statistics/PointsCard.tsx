import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../services/api/types';
import { formatDelta, formatNumber } from '../../utils/formatNumber';
import { calculateAverageMargin, eventTones } from '../../utils/statistics';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

interface PointsCardProps {
  total: Schemas['GameRecord'];
  events: Schemas['EventStatistics'][];
}

export function PointsCard({ total, events }: PointsCardProps): ReactElement {
  const { t } = useTranslation();
  const { pointsFor, pointsAgainst, gameCount } = total;
  const bars = [
    { label: t('statistics.points.for'), points: pointsFor, color: 'teamAGraphic' },
    { label: t('statistics.points.against'), points: pointsAgainst, color: 'teamB' },
  ] as const;

  return (
    <Card>
      <Text role="heading" variant="bodyBold">
        {t('statistics.points.title')}
      </Text>
      {bars.map(({ label, points, color }) => (
        <Column key={color} gap="xs">
          <Row justify="space-between">
            <Text variant="labelBold">{label}</Text>
            <Text variant="figureLarge">{(points / gameCount).toFixed(1)}</Text>
          </Row>
          <ProgressBar
            progress={points / Math.max(pointsFor, pointsAgainst)}
            label={label}
            color={color}
            height={8}
          />
        </Column>
      ))}
      <Text variant="labelBold">{t('statistics.points.difference')}</Text>
      <Row align="stretch">
        {events.map(({ event, record }) => (
          <StatTile
            key={event}
            label={t(`board.events.${event}`)}
            value={formatDelta(calculateAverageMargin(record), 1)}
            valueColor={eventTones[event]}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('statistics.points.total', {
          pointsFor: formatNumber(pointsFor),
          pointsAgainst: formatNumber(pointsAgainst),
        })}
      </Text>
    </Card>
  );
}
