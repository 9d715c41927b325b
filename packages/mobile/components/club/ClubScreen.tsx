import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClubs } from '../../hooks/useClubs';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSelectedClub } from '../../hooks/useSelectedClub';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Skeleton, SkeletonList } from '../ui/Skeleton';
import { ClubOverview } from './ClubOverview';
import { NoClubsState } from './NoClubsState';

const INVITE_CARD_HEIGHT = 140;

export function ClubScreen(): ReactElement {
  const { t } = useTranslation();
  const clubs = useClubs();
  useRefetchOnFocus(clubs.refetch);
  const { club, selectClub } = useSelectedClub(clubs.data);

  if (clubs.data && club) {
    return <ClubOverview key={club.id} club={club} clubs={clubs.data} onSelectClub={selectClub} />;
  }
  return (
    <Screen variant="tab" title={t('common.tabs.club')} onRefresh={clubs.refetch}>
      <QueryState
        query={clubs}
        skeleton={
          <>
            <Skeleton shape="card" height={INVITE_CARD_HEIGHT} />
            <SkeletonList rowCount={2} />
            <SkeletonList />
          </>
        }
      >
        {() => <NoClubsState />}
      </QueryState>
    </Screen>
  );
}
