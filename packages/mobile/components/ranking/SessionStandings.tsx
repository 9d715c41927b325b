import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/useMe';
import { useStandings } from '../../hooks/useRanking';
import { formatDelta } from '../../utils/formatNumber';
import { DeltaPill } from '../scoring/DeltaPill';
import { ListCard } from '../ui/ListCard';
import { QueryFallback } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';
import { RankedPlayer } from './RankedPlayer';

interface SessionStandingsProps {
  sessionId: string;
}

const COLLAPSED_ROW_COUNT = 8;

export function SessionStandings({ sessionId }: SessionStandingsProps): ReactElement | null {
  const { t } = useTranslation();
  const userId = useMe().data?.id;
  const query = useStandings(sessionId);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!query.data) {
    return (
      <>
        <SectionHeader title={t('ranking.standings.title')} />
        <QueryFallback inline query={query} skeleton={<SkeletonList rowCount={4} />} />
      </>
    );
  }
  if (query.data.length === 0) return null;

  const standings = isExpanded ? query.data : query.data.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };

  return (
    <>
      <SectionHeader
        title={t('ranking.standings.title')}
        action={standings.length < query.data.length ? expandAction : undefined}
      />
      <ListCard>
        {standings.map(({ player, rank, winCount, lossCount, pointDifference, ratingDelta }) => (
          <RankedPlayer
            key={player.membershipId}
            rank={rank}
            player={player}
            detail={[
              t('ranking.record', { winCount, lossCount }),
              t('ranking.standings.pointDifference', { difference: formatDelta(pointDifference) }),
            ].join(' · ')}
            isHighlighted={player.userId === userId}
          >
            <DeltaPill delta={ratingDelta} />
          </RankedPlayer>
        ))}
      </ListCard>
    </>
  );
}
