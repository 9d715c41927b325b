import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/useMe';
import { useStatistics } from '../../hooks/useStatistics';
import type { Schemas } from '../../services/api/types';
import { formatDelta, formatPercent } from '../../utils/formatNumber';
import {
  calculateAverageMargin,
  calculateWinRate,
  eventTones,
  listRatingPoints,
} from '../../utils/statistics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';
import { RatingTrend } from './RatingTrend';
import { StatisticsLock } from './StatisticsLock';

interface StatisticsPreviewProps {
  clubId: string;
}

const PREVIEW_GAME_COUNT = 100;
const PREVIEW_EVENT_COUNT = 2;

export function StatisticsPreview({ clubId }: StatisticsPreviewProps): ReactElement {
  const isPro = useMe().data?.isPro === true;
  return isPro ? <PreviewCard clubId={clubId} /> : <StatisticsLock />;
}

function PreviewCard({ clubId }: StatisticsPreviewProps): ReactElement {
  const { t } = useTranslation();
  const query = useStatistics(clubId);

  return (
    <QueryState inline query={query} skeleton={<Skeleton height={280} shape="card" />}>
      {(statistics) => (
        <Card>
          <PreviewFigures statistics={statistics} />
          <Button
            label={t('statistics.seeMore')}
            variant="secondary"
            size="small"
            icon="statistics"
            onPress={() => router.push({ pathname: '/statistics', params: { clubId } })}
          />
        </Card>
      )}
    </QueryState>
  );
}

interface PreviewFiguresProps {
  statistics: Schemas['PlayerStatistics'];
}

function PreviewFigures({ statistics }: PreviewFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { rating, total, events } = statistics;

  if (total.gameCount === 0) {
    return (
      <EmptyState
        icon="statistics"
        title={t('statistics.emptyTitle')}
        message={t('statistics.emptyMessage')}
      />
    );
  }
  return (
    <>
      {rating && (
        <RatingTrend points={listRatingPoints(rating, PREVIEW_GAME_COUNT)} chartHeight={104} />
      )}
      <Row align="stretch">
        {events.slice(0, PREVIEW_EVENT_COUNT).map(({ event, record }) => (
          <StatTile
            key={event}
            label={t(`board.events.${event}`)}
            value={formatPercent(calculateWinRate(record))}
            valueColor={eventTones[event]}
          />
        ))}
        <StatTile
          label={t('statistics.points.difference')}
          value={formatDelta(calculateAverageMargin(total), 1)}
          valueColor="primary"
        />
      </Row>
    </>
  );
}
