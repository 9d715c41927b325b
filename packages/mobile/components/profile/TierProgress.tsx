import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../services/api/types';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface TierProgressProps {
  /** Null leaves `caption` alone, without a bar. */
  nextTier: Schemas['NextTier'] | null;
  caption: string;
}

export function TierProgress({ nextTier, caption }: TierProgressProps): ReactElement {
  const { t } = useTranslation();
  const distance =
    nextTier &&
    t('profile.nextTier', {
      tier: t(`profile.tiers.${nextTier.tier}`),
      points: nextTier.remainingPoints,
    });

  return (
    <Column gap="sm">
      {nextTier && distance && <ProgressBar progress={nextTier.progress} label={distance} />}
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="caption" color="textSecondary">
          {distance}
        </Text>
      </Row>
    </Column>
  );
}
