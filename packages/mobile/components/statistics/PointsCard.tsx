import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../services/api/types';
import { formatDelta, formatNumber } from '../../utils/formatNumber';
import { calculateAverageMargin, eventTones } from '../../utils/statistics';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Stack';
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
    { label: t('statistics.points.against'), points: pointsAgainst, color: 'teamBGraphic' },
  ] as const;

  return (
    <Card>
      <Text role="heading" variant="bodyBold">
        {t('statistics.points.title')}
      </Text>
      {bars.map(({ label, points, color }) => (
        <Row key={color}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          <View style={styles.fill}>
            <ProgressBar
              progress={points / Math.max(pointsFor, pointsAgainst)}
              label={label}
              color={color}
              height={12}
            />
          </View>
          <Text variant="figureLarge" align="right" style={styles.label}>
            {(points / gameCount).toFixed(1)}
          </Text>
        </Row>
      ))}
      <Row align="stretch">
        {events.map(({ event, record }) => (
          <StatTile
            key={event}
            label={t(`board.events.${event}`)}
            value={formatDelta(calculateAverageMargin(record), 1)}
            valueColor={eventTones[event]}
            caption={t('statistics.points.difference')}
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  label: { minWidth: 52 },
});
