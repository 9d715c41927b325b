import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClubs } from '../../hooks/useClubs';
import { useMe } from '../../hooks/useMe';
import { useOwnMemberCards } from '../../hooks/useMemberCards';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSelectedClub } from '../../hooks/useSelectedClub';
import { StatisticsPreview } from '../statistics/StatisticsPreview';
import { TitleShelf } from '../titles/TitleShelf';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Illustration } from '../ui/Illustration';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ClubRecordList } from './ClubRecordList';
import { OwnProfileCard } from './OwnProfileCard';
import { ProfileSkeleton } from './ProfileSkeleton';
import { RecentGames } from './RecentGames';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: me } = useMe();
  const cardsQuery = useOwnMemberCards();
  useRefetchOnFocus(cardsQuery.refetch);
  const { club: selectedClub } = useSelectedClub(useClubs().data);
  // Kept apart from the Club tab's selection, which cannot be a club that the user only visits.
  const [chosenClubId, setChosenClubId] = useState<string | null>(null);
  const card =
    cardsQuery.data?.find(({ clubId }) => clubId === (chosenClubId ?? selectedClub?.id)) ??
    cardsQuery.data?.[0];
  // Without PRO the preview is an offer, which belongs below the user's own results.
  const statistics = card?.isCurrentMember && <StatisticsPreview clubId={card.clubId} />;
  // The empty preview already says that there are no games.
  const hasEmptyStatistics = me?.isPro && card?.isCurrentMember && card.gamesPlayed === 0;

  return (
    <Screen
      variant="tab"
      title={t('profile.title')}
      actions={
        <IconButton
          icon="settings"
          label={t('profile.settings')}
          onPress={() => router.push('/settings')}
        />
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {me && <OwnProfileCard me={me} card={card} isCardLoading={cardsQuery.isLoading} />}
      <QueryState query={cardsQuery} skeleton={<ProfileSkeleton />}>
        {(cards) =>
          card ? (
            <>
              {cards.length > 1 && (
                <ClubRecordList
                  cards={cards}
                  selectedClubId={card.clubId}
                  onSelect={setChosenClubId}
                />
              )}
              {me?.isPro && statistics}
              {card.isCurrentMember && (
                <TitleShelf clubId={card.clubId} membershipId={card.player.membershipId} isOwn />
              )}
              {!hasEmptyStatistics && <RecentGames card={card} />}
              {!me?.isPro && statistics}
            </>
          ) : (
            <EmptyState
              illustration={<Illustration name="ranking" />}
              title={t('profile.noClub.title')}
              message={t('profile.noClub.message')}
              action={{
                label: t('profile.noClub.join'),
                icon: 'inviteCode',
                onPress: () => router.push('/join'),
              }}
              secondaryAction={{
                label: t('profile.noClub.find'),
                icon: 'find',
                onPress: () => router.navigate('/find'),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
