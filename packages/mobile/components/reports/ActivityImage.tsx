import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import type { ActivitySummary } from '../../hooks/useReports';
import { useTheme } from '../../hooks/useTheme';
import { formatNumber } from '../../utils/formatNumber';
import { Avatar } from '../avatar/Avatar';
import { Logo } from '../ui/Logo';
import { ShuttleMark } from '../ui/ShuttleMark';
import { Column, Row } from '../ui/Stack';
import { AttendanceChart } from './AttendanceChart';
import { ImageText } from './ImageText';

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
  const { colors } = useTheme();
  const { sessions, topAttendees, rallyCount } = summary;
  const figures = [
    { label: t('reports.figures.sessions'), value: sessions.length },
    { label: t('reports.figures.players'), value: summary.playerCount },
    { label: t('reports.figures.games'), value: summary.gameCount },
  ];

  // The captured view is square-cornered: chat apps fill transparent corners with black.
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={[styles.image, { backgroundColor: colors.hero }]}>
        <View style={styles.watermark}>
          <ShuttleMark size={190} color={colors.heroInset} />
        </View>
        <Column gap="xxs">
          <ImageText variant="labelBold" color="onHeroSecondary">
            {t('reports.activity.caption', { period: periodLabel })}
          </ImageText>
          <ImageText variant="title" numberOfLines={3}>
            {clubName}
          </ImageText>
        </Column>

        <Row>
          {figures.map(({ label, value }) => (
            <View key={label} accessible style={styles.fill}>
              <ImageText variant="figureHero">{formatNumber(value)}</ImageText>
              <ImageText variant="captionBold" color="onHeroSecondary">
                {label}
              </ImageText>
            </View>
          ))}
        </Row>

        <Column style={[styles.card, { backgroundColor: colors.card }]}>
          <AttendanceChart sessions={sessions} />
          {topAttendees.length > 0 && (
            <Column gap="sm">
              <ImageText variant="captionBold" color="textSecondary">
                {t('reports.activity.topAttendees')}
              </ImageText>
              <Row>
                {topAttendees.map(({ player, attendedCount }) => (
                  <View key={player.membershipId} accessible style={[styles.fill, styles.attendee]}>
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
        </Column>

        <Row>
          <ImageText variant="captionBold" color="onHeroSecondary" style={styles.fill}>
            {rallyCount > 0 && t('reports.activity.rallies', { rallies: formatNumber(rallyCount) })}
          </ImageText>
          <Logo size={22} />
          <ImageText variant="labelBold">{t('common.appName')}</ImageText>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  image: { gap: spacing.md, padding: spacing.xl, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -spacing.lg, right: -spacing.xxxl },
  card: { padding: spacing.md, borderRadius: radius.card },
  fill: { flex: 1 },
  attendee: { alignItems: 'center' },
});
