import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../services/api/types';
import { TierBadge } from '../avatar/TierBadge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RankedPlayer } from './RankedPlayer';

interface RankingRowProps {
  entry: Schemas['RankingEntry'];
  isOwn: boolean;
}

export function RankingRow({ entry, isOwn }: RankingRowProps): ReactElement {
  const { t } = useTranslation();
  const { player, rank, rating, recentDelta } = entry;
  const tier = t(`profile.tiers.${entry.tier}`);

  return (
    <Touchable
      aria-label={t('ranking.entryLabel', { rank, name: player.displayName, rating, tier })}
      onPress={() => router.push(`/members/${player.membershipId}`)}
    >
      <RankedPlayer
        rank={rank}
        player={player}
        detail={`${tier} · ${t('board.gameCount', { count: entry.gamesPlayed })}`}
        detailIcon={<TierBadge tier={entry.tier} size={14} />}
        isHighlighted={isOwn}
      >
        <Row>
          {recentDelta > 0 && <Icon name="up" color="success" />}
          {recentDelta < 0 && <Icon name="down" color="dangerGraphic" />}
          <Text variant="figureLarge" compact>
            {rating}
          </Text>
        </Row>
      </RankedPlayer>
    </Touchable>
  );
}
