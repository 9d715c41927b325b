import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../services/api/types';
import { listRatingPoints } from '../../utils/statistics';
import { TierBadge } from '../avatar/TierBadge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ProgressBar } from '../ui/ProgressBar';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RatingTrend } from './RatingTrend';

interface RatingCardProps {
  rating: Schemas['RatingStatistics'];
  gameCount: number;
}

const RANGE_GAME_COUNTS = [30, 100];

export function RatingCard({ rating, gameCount }: RatingCardProps): ReactElement {
  const { t } = useTranslation();
  const [rangeGameCount, setRangeGameCount] = useState(Infinity);
  const { nextTier } = rating;

  const shorterRanges = RANGE_GAME_COUNTS.filter((count) => count < gameCount).map((count) => ({
    value: count,
    label: t('statistics.rating.lastGames', { gameCount: count }),
  }));
  const nextTierLabel = nextTier
    ? t('statistics.rating.nextTier', {
        tier: t(`profile.tiers.${nextTier.tier}`),
        points: nextTier.remainingPoints,
      })
    : t('statistics.rating.topTier');

  return (
    <Card>
      <Column gap="sm">
        <Row>
          <TierBadge tier={rating.tier} size={34} />
          <Text variant="figureHero">{rating.rating}</Text>
          <Text variant="labelBold" color="primary">
            {t(`profile.tiers.${rating.tier}`)}
          </Text>
        </Row>
        <ProgressBar progress={nextTier?.progress ?? 1} label={nextTierLabel} />
        <Row justify="space-between" wrap>
          <Text variant="caption" color="textSecondary">
            {t('statistics.rating.peak', { rating: rating.peakRating })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {nextTierLabel}
          </Text>
        </Row>
      </Column>
      <Divider />
      <RatingTrend points={listRatingPoints(rating, rangeGameCount)} chartHeight={150} />
      {shorterRanges.length > 0 && (
        <SegmentedControl
          label={t('statistics.rating.rangeLabel')}
          options={[...shorterRanges, { value: Infinity, label: t('statistics.rating.allGames') }]}
          value={rangeGameCount}
          onChange={setRangeGameCount}
        />
      )}
    </Card>
  );
}
