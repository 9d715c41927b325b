import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schemas } from '../../services/api/types';
import { formatPercent } from '../../utils/formatNumber';
import { calculateWinRate, countOutcomes, eventTones } from '../../utils/statistics';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

interface EventsCardProps {
  total: Schemas['GameRecord'];
  events: Schemas['EventStatistics'][];
  showsStandings: boolean;
}

export function EventsCard({ total, events, showsStandings }: EventsCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <Text role="heading" variant="bodyBold">
        {t('statistics.events.title')}
      </Text>
      <Row align="stretch">
        <StatTile label={t('statistics.gameCount')} value={total.gameCount} />
        <StatTile label={t('statistics.winCount')} value={total.winCount} />
        <StatTile
          label={t('statistics.winRate')}
          value={formatPercent(calculateWinRate(total))}
          valueColor="primary"
        />
      </Row>
      {events.map(({ event, record, standing }) => (
        <Column key={event} gap="xs">
          <Row wrap>
            <Row wrap style={isLargeText ? styles.ownLine : styles.fill}>
              <Text variant="labelBold">{t(`board.events.${event}`)}</Text>
              <Text variant="caption" color="textSecondary">
                {t('ranking.record', countOutcomes(record))}
              </Text>
            </Row>
            {standing && (
              <Pill label={t('statistics.events.standing', standing)} tone={eventTones[event]} />
            )}
            <Text variant="figureLarge" color={eventTones[event]} align="right" style={styles.rate}>
              {formatPercent(calculateWinRate(record))}
            </Text>
          </Row>
          <ProgressBar
            progress={calculateWinRate(record)}
            label={t(`board.events.${event}`)}
            color={`${eventTones[event]}Graphic`}
            height={8}
          />
        </Column>
      ))}
      {showsStandings && (
        <Text variant="caption" color="textSecondary">
          {t('statistics.events.standingRule')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, rowGap: 0 },
  ownLine: { width: '100%', rowGap: 0 },
  rate: { minWidth: 44, marginLeft: 'auto' },
});
