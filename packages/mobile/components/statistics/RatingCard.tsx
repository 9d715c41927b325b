import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../services/api/types';
import { listRatingPoints } from '../../utils/statistics';
import { RatingSummary } from '../profile/RatingSummary';
import { TierProgress } from '../profile/TierProgress';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';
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
  const peak = t('statistics.rating.peak', { rating: rating.peakRating });

  return (
    <Card>
      <Column gap="sm">
        <RatingSummary standing={rating} />
        <TierProgress
          nextTier={nextTier}
          caption={nextTier ? peak : `${peak} · ${t('statistics.rating.topTier')}`}
        />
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
