import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { countOutcomes } from '../../utils/statistics';
import { isTitleKey } from '../../utils/titles';
import { Avatar } from '../avatar/Avatar';
import { TierBadge } from '../avatar/TierBadge';
import { DeltaPill } from '../scoring/DeltaPill';
import { Medal } from '../titles/Medal';
import { Column, Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

interface YearlyDetailsProps {
  summary: Schemas['YearlySummary'];
}

const MAX_MEDAL_COUNT = 4;
const MAX_BAR_HEIGHT = 44;

/** The content of the card inside the yearly summary image. */
export function YearlyDetails({ summary }: YearlyDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { rating, bestPartner } = summary;
  const titleKeys = summary.titleKeys.filter(isTitleKey);

  return (
    <>
      {rating && (
        <Row>
          <TierBadge tier={rating.tier} size={32} />
          <Text variant="figureDisplay">{rating.end}</Text>
          <Text variant="labelBold" color="primary" style={styles.fill}>
            {t(`profile.tiers.${rating.tier}`)}
          </Text>
          <DeltaPill delta={rating.end - rating.start} />
        </Row>
      )}
      <Row align="stretch">
        <StatTile label={t('statistics.year.dayCount')} value={summary.dayCount} />
        <StatTile label={t('statistics.year.longestWinStreak')} value={summary.longestWinStreak} />
        {rating && <StatTile label={t('statistics.year.peakRating')} value={rating.peak} />}
      </Row>
      <MonthlyBars gameCounts={summary.monthlyGameCounts} />
      <Row align="flex-start">
        {bestPartner && (
          <Column gap="xs" style={styles.fill}>
            <Text variant="caption" color="textSecondary">
              {t('statistics.year.bestPartner')}
            </Text>
            <Row>
              <Avatar
                avatar={bestPartner.player.avatar}
                displayName={bestPartner.player.displayName}
                size={36}
              />
              <View style={styles.fill}>
                <Text variant="labelBold" numberOfLines={1}>
                  {bestPartner.player.displayName}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {t('ranking.record', countOutcomes(bestPartner.record))}
                </Text>
              </View>
            </Row>
          </Column>
        )}
        {titleKeys.length > 0 && (
          <Column gap="xs">
            <Text variant="caption" color="textSecondary">
              {t('statistics.year.titles', { titleCount: titleKeys.length })}
            </Text>
            <Row gap="xxs">
              {titleKeys.slice(0, MAX_MEDAL_COUNT).map((key) => (
                <Medal key={key} titleKey={key} size={34} />
              ))}
            </Row>
          </Column>
        )}
      </Row>
    </>
  );
}

interface MonthlyBarsProps {
  gameCounts: number[];
}

function MonthlyBars({ gameCounts }: MonthlyBarsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxCount = Math.max(...gameCounts);
  const title = t('statistics.year.monthlyGames');

  return (
    <Column accessible role="img" aria-label={`${title}: ${gameCounts.join(', ')}`} gap="xs">
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
      <Row align="flex-end" gap="xs">
        {gameCounts.map((gameCount, monthIndex) => (
          <Column key={monthIndex} gap="xxs" style={styles.fill}>
            <View
              style={[
                styles.bar,
                {
                  height: (gameCount / maxCount) * MAX_BAR_HEIGHT,
                  backgroundColor: colors[gameCount > 0 ? 'chartLine' : 'track'],
                },
              ]}
            />
            <Text variant="figureSmall" color="textSecondary" align="center">
              {monthIndex + 1}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { minHeight: spacing.xs, borderRadius: radius.sm / 2 },
});
