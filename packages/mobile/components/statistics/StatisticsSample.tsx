import type { ReactElement } from 'react';

import type { Schemas } from '../../services/api/types';
import { RatingCard } from './RatingCard';

const SAMPLE_RATING: Schemas['RatingStatistics'] = {
  startingRating: 1500,
  rating: 1612,
  peakRating: 1612,
  tier: 'platinum',
  nextTier: { tier: 'diamond', remainingPoints: 88, progress: 0.12 },
  history: [
    { date: '2026-04-05', ratings: [1520, 1501, 1519, 1538] },
    { date: '2026-05-10', ratings: [1517, 1536, 1555, 1572] },
    { date: '2026-06-14', ratings: [1554, 1577, 1596, 1612] },
  ],
};

/** An invented rating history, for the PRO lock. */
export function StatisticsSample(): ReactElement {
  return <RatingCard rating={SAMPLE_RATING} gameCount={12} />;
}
