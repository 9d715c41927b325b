import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { formatNumber, formatPercent } from '../../utils/formatNumber';
import { calculateWinRate } from '../../utils/statistics';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { Logo } from '../ui/Logo';
import { ShuttleMark } from '../ui/ShuttleMark';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { YearlyDetails } from './YearlyDetails';

interface YearlySummaryImageProps {
  /** The view to capture. It has square corners, so that the file has no transparent pixels. */
  ref: Ref<View>;
  player: Schemas['Player'];
  clubName: string;
  summary: Schemas['YearlySummary'];
}

export function YearlySummaryImage({
  ref,
  player,
  clubName,
  summary,
}: YearlySummaryImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { record } = summary;
  const figures = [
    { label: t('statistics.gameCount'), value: formatNumber(record.gameCount) },
    { label: t('statistics.winCount'), value: formatNumber(record.winCount) },
    { label: t('statistics.winRate'), value: formatPercent(calculateWinRate(record)) },
  ];

  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={[styles.image, { backgroundColor: colors.hero }]}>
        <View style={styles.watermark}>
          <ShuttleMark size={170} color={colors.heroInset} />
        </View>
        <View>
          <Text variant="labelBold" color="onHeroSecondary">
            {t('statistics.year.heading')}
          </Text>
          <Text variant="figureScore" color="onHero">
            {summary.year}
          </Text>
          <Row gap="md">
            <Avatar
              avatar={player.avatar}
              displayName={player.displayName}
              size={56}
              ringColor={colors.onHero}
            />
            <View style={styles.fill}>
              <PlayerName player={player} variant="heading" color="onHero" />
              <Text variant="caption" color="onHeroSecondary" numberOfLines={1}>
                {clubName}
              </Text>
            </View>
          </Row>
        </View>
        <Row>
          {figures.map(({ label, value }) => (
            <Column key={label} accessible align="center" gap="xxs" style={styles.fill}>
              <Text variant="figureHero" color="onHero">
                {value}
              </Text>
              <Text variant="captionBold" color="onHeroSecondary">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
        <YearlyDetails summary={summary} />
        <Row justify="center">
          <Logo size={26} />
          <Text variant="bodyBold" color="onHero">
            {t('common.appName')}
          </Text>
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
  image: { gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -spacing.sm, right: -spacing.xxl },
  fill: { flex: 1 },
});
