import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../services/api/types';
import { TierBadge } from '../avatar/TierBadge';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface RatingSummaryProps {
  standing: Pick<Schemas['MemberStanding'], 'rating' | 'tier'>;
}

const BADGE_SIZE = 30;

export function RatingSummary({ standing: { rating, tier } }: RatingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const tierName = t(`profile.tiers.${tier}`);

  return (
    <Row
      wrap
      accessible
      role="img"
      aria-label={t('profile.ratingLabel', { rating, tier: tierName })}
    >
      <TierBadge tier={tier} size={BADGE_SIZE} />
      <Text variant="figureHero">{rating}</Text>
      <Text variant="labelBold" color="primary">
        {tierName}
      </Text>
    </Row>
  );
}
