import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStatistics } from '../../hooks/useStatistics';
import type { Schemas } from '../../services/api/types';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { ListCard, ListCardItem } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Skeleton } from '../ui/Skeleton';
import { EventsCard } from './EventsCard';
import { GoalCard } from './GoalCard';
import { PersonRecordRow } from './PersonRecordRow';
import { PointsCard } from './PointsCard';
import { RatingCard } from './RatingCard';

interface StatisticsScreenProps {
  club: Schemas['Club'];
}

const RELATIONS = ['partners', 'opponents'] as const;

export function StatisticsSkeleton(): ReactElement[] {
  return [380, 140, 300].map((height) => <Skeleton key={height} height={height} shape="card" />);
}

export function StatisticsScreen({ club }: StatisticsScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useStatistics(club.id);
  const [relation, setRelation] = useState<(typeof RELATIONS)[number]>('partners');
  const heading = { title: t('statistics.title'), subtitle: club.name };

  if (!query.data) {
    return (
      <Screen {...heading}>
        <QueryFallback query={query} skeleton={<StatisticsSkeleton />} />
      </Screen>
    );
  }

  const people = query.data[relation];
  const header = (
    <>
      <StatisticsCards clubId={club.id} statistics={query.data} />
      {people.length > 0 && (
        <>
          <SectionHeader title={t('statistics.people.label')} />
          <SegmentedControl
            label={t('statistics.people.label')}
            role="tab"
            options={RELATIONS.map((value) => ({ value, label: t(`statistics.people.${value}`) }))}
            value={relation}
            onChange={setRelation}
          />
        </>
      )}
    </>
  );

  return (
    <ScreenFrame {...heading}>
      <ScreenList
        data={people}
        keyExtractor={(person) => person.player.membershipId}
        ListHeaderComponent={header}
        onRefresh={query.refetch}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === people.length - 1}>
            <PersonRecordRow person={item} />
          </ListCardItem>
        )}
      />
    </ScreenFrame>
  );
}

interface StatisticsCardsProps {
  clubId: string;
  statistics: Schemas['PlayerStatistics'];
}

function StatisticsCards({ clubId, statistics }: StatisticsCardsProps): ReactElement {
  const { t } = useTranslation();
  const { rating, total, events } = statistics;
  const latestSummary = statistics.yearlySummaries.at(-1);

  if (!latestSummary) {
    return (
      <>
        <EmptyStatistics />
        <GoalCard clubId={clubId} statistics={statistics} />
      </>
    );
  }
  return (
    <>
      {rating && <RatingCard rating={rating} gameCount={total.gameCount} />}
      <GoalCard clubId={clubId} statistics={statistics} />
      <EventsCard total={total} events={events} showsStandings={rating !== null} />
      <PointsCard total={total} events={events} />
      <ListCard>
        <ListRow
          icon="image"
          tone="violet"
          title={t('statistics.year.entry', { year: latestSummary.year })}
          subtitle={t('statistics.year.entryDetail')}
          onPress={() => router.push({ pathname: '/statistics/year', params: { clubId } })}
        />
      </ListCard>
    </>
  );
}

export function EmptyStatistics(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<Illustration name="chart" />}
      title={t('statistics.emptyTitle')}
      message={t('statistics.emptyMessage')}
      action={{ label: t('statistics.emptyAction'), onPress: () => router.navigate('/') }}
    />
  );
}
