import type { ReactElement } from 'react';

import { TIER_BADGES } from '../../constants/artwork/tierBadges';
import { VectorArt } from '../ui/VectorArt';

interface TierBadgeProps {
  tier: keyof typeof TIER_BADGES;
  size: number;
}

export function TierBadge({ tier, size }: TierBadgeProps): ReactElement {
  return <VectorArt shapes={TIER_BADGES[tier]} width={size} viewBox="0 0 24 24" />;
}
