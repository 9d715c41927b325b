import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActivitySummary } from '../../hooks/useReports';
import { formatNumber } from '../../utils/formatNumber';
import { Avatar } from '../avatar/Avatar';
import { Column, Row } from '../ui/Stack';
import { AttendanceChart } from './AttendanceChart';
import { ImageText } from './ImageText';
import { SummaryImage } from './SummaryImage';

interface ActivityImageProps {
  ref?: Ref<View>;
  clubName: string;
  periodLabel: string;
  summary: ActivitySummary;
}

export function ActivityImage({
  ref,
  clubName,
  periodLabel,
  summary,
}: ActivityImageProps): ReactElement {
  const { t } = useTranslation();
  const { sessions, topAttendees, rallyCount } = summary;
  const rallies = formatNumber(rallyCount);

  return (
    <SummaryImage
      ref={ref}
      caption={t('reports.activity.caption', { period: periodLabel })}
      heading={
        <ImageText variant="title" numberOfLines={3}>
          {clubName}
        </ImageText>
      }
      figures={[
        { label: t('reports.figures.sessions'), value: formatNumber(sessions.length) },
        { label: t('reports.figures.players'), value: formatNumber(summary.playerCount) },
        { label: t('reports.figures.games'), value: formatNumber(summary.gameCount) },
      ]}
      footnote={rallyCount > 0 ? t('reports.activity.rallies', { rallies }) : undefined}
    >
      <AttendanceChart sessions={sessions} />
      {topAttendees.length > 0 && (
        <Column gap="sm">
          <ImageText variant="captionBold" color="textSecondary">
            {t('reports.activity.topAttendees')}
          </ImageText>
          <Row>
            {topAttendees.map(({ player, attendedCount }) => (
              <View key={player.membershipId} accessible style={styles.attendee}>
                <Avatar avatar={player.avatar} displayName={player.displayName} size={48} />
                <ImageText variant="labelBold" color="text">
                  {player.displayName}
                </ImageText>
                <ImageText variant="captionBold" color="primary">
                  {t('reports.activity.attendedCount', { count: attendedCount })}
                </ImageText>
              </View>
            ))}
          </Row>
        </Column>
      )}
    </SummaryImage>
  );
}

const styles = StyleSheet.create({
  attendee: { flex: 1, alignItems: 'center' },
});
