import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../constants/theme';
import { useClubs } from '../../hooks/useClubs';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRanking } from '../../hooks/useRanking';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSelectedClub } from '../../hooks/useSelectedClub';
import type { Schemas } from '../../services/api/types';
import { hasLoadFailed } from '../../utils/queryStatus';
import { ClubSwitcher } from '../club/ClubSwitcher';
import { EmptyState } from '../ui/EmptyState';
import { Illustration } from '../ui/Illustration';
import { ListCardItem } from '../ui/ListCard';
import { QueryFallback, QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScreenList } from '../ui/ScreenList';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Podium, PODIUM_SIZE } from './Podium';
import { RankingRow } from './RankingRow';

const FILTERS = ['all', 'male', 'female'] as const;

type RankingFilter = (typeof FILTERS)[number];

export function RankingScreen(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const clubsQuery = useClubs();
  const clubs = clubsQuery.data?.filter((candidate) => !candidate.hideRatings);
  const { club, selectClub } = useSelectedClub(clubs);
  const [filter, setFilter] = useState<RankingFilter>('all');

  if (clubsQuery.isLoading && !hasLoadFailed(clubsQuery)) {
    return (
      <ScreenFrame wide variant="hero" title={t('ranking.title')}>
        <Podium entries={[]} isLoading />
        <View style={[styles.row, styles.skeleton]}>
          <QueryFallback query={clubsQuery} />
        </View>
      </ScreenFrame>
    );
  }
  if (!clubs || !club) {
    return (
      <Screen variant="tab" title={t('ranking.title')} onRefresh={clubsQuery.refetch}>
        <QueryState query={clubsQuery}>{() => <EmptyRanking />}</QueryState>
      </Screen>
    );
  }

  return (
    <ScreenFrame
      wide
      variant="hero"
      title={t('ranking.title')}
      actions={
        <View style={[styles.switcher, isLargeText && styles.narrowSwitcher]}>
          <ClubSwitcher clubs={clubs} club={club} onSelect={selectClub} variant="onPrimary" />
        </View>
      }
      toolbar={
        <SegmentedControl
          label={t('ranking.filterLabel')}
          role="tab"
          options={FILTERS.map((value) => ({ value, label: t(`ranking.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
          onHero
        />
      }
    >
      <RankingList key={club.id} club={club} filter={filter} onShowAll={() => setFilter('all')} />
    </ScreenFrame>
  );
}

function filterRanking(
  entries: Schemas['RankingEntry'][],
  filter: RankingFilter,
): Schemas['RankingEntry'][] {
  if (filter === 'all') return entries;
  return entries
    .filter((entry) => entry.player.gender === filter)
    .map((entry) => ({ ...entry, rank: entry.genderRank }));
}

interface RankingListProps {
  club: Schemas['Club'];
  filter: RankingFilter;
  onShowAll: () => void;
}

function RankingList({ club, filter, onShowAll }: RankingListProps): ReactElement {
  const query = useRanking(club.id);
  useRefetchOnFocus(query.refetch);
  const entries = filterRanking(query.data ?? [], filter);
  const rows = entries.slice(PODIUM_SIZE);

  const fallback = (
    <View style={[styles.row, styles.fallback]}>
      <QueryState query={query}>
        {(ranking) =>
          ranking.length === 0 ? <EmptyRanking /> : <EmptyFilter onShowAll={onShowAll} />
        }
      </QueryState>
    </View>
  );

  return (
    <ScreenList
      data={rows}
      keyExtractor={(entry) => entry.player.membershipId}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Podium entries={entries.slice(0, PODIUM_SIZE)} isLoading={query.isLoading} />
      }
      ListEmptyComponent={entries.length === 0 ? fallback : null}
      onRefresh={query.refetch}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          <ListCardItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <RankingRow entry={item} isOwn={item.player.membershipId === club.membershipId} />
          </ListCardItem>
        </View>
      )}
    />
  );
}

function EmptyRanking(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<Illustration name="ranking" />}
      title={t('ranking.emptyTitle')}
      message={t('ranking.emptyMessage')}
      action={{ label: t('ranking.emptyAction'), onPress: () => router.navigate('/') }}
    />
  );
}

function EmptyFilter({ onShowAll }: Pick<RankingListProps, 'onShowAll'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<Illustration name="ranking" />}
      title={t('ranking.emptyFilter.title')}
      message={t('ranking.emptyFilter.message')}
      action={{ label: t('ranking.emptyFilter.action'), onPress: onShowAll }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xxl },
  // The frame is wide so that the podium spans a tablet; the rows keep the usual width.
  row: {
    width: '100%',
    maxWidth: layout.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  switcher: { flexShrink: 1, marginRight: spacing.sm },
  // Keeps the title on one line on a 360-point screen.
  narrowSwitcher: { maxWidth: 160 },
  fallback: { flexGrow: 1 },
  skeleton: { paddingTop: spacing.md },
});
