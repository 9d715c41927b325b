import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClubs, useUpdateClub } from '../../hooks/useClubs';
import type { Schemas } from '../../services/api/types';
import { isOrganiser } from '../../utils/roles';
import { showErrorToast } from '../../utils/toast';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/Skeleton';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

export function RatingVisibilitySettings(): ReactElement | null {
  const { t } = useTranslation();
  const clubsQuery = useClubs();
  if (clubsQuery.data?.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('ranking.visibility.title')} />
      <QueryState inline query={clubsQuery} skeleton={<SkeletonList rowCount={1} />}>
        {(clubs) => (
          <>
            <ListCard>
              {clubs.map((club) => (
                <RatingVisibilityRow key={club.id} club={club} />
              ))}
            </ListCard>
            <Text variant="caption" color="textSecondary">
              {t('ranking.visibility.description')}
            </Text>
          </>
        )}
      </QueryState>
    </>
  );
}

interface RatingVisibilityRowProps {
  club: Schemas['Club'];
}

function RatingVisibilityRow({ club }: RatingVisibilityRowProps): ReactElement {
  const { t } = useTranslation();
  const updateClub = useUpdateClub(club.id);
  const isHidden = updateClub.isPending ? updateClub.variables.hideRatings : club.hideRatings;
  const icon = isHidden ? 'hide' : 'show';

  if (!isOrganiser(club.role)) {
    return (
      <ListRow
        title={club.name}
        subtitle={t('ranking.visibility.organisersOnly')}
        icon={icon}
        value={t(isHidden ? 'ranking.visibility.hidden' : 'ranking.visibility.shown')}
      />
    );
  }
  return (
    <SwitchRow
      title={club.name}
      accessibilityLabel={t('ranking.visibility.switchLabel', { club: club.name })}
      icon={icon}
      value={!isHidden}
      disabled={updateClub.isPending}
      onChange={(isShown) =>
        updateClub.mutate({ hideRatings: !isShown }, { onError: showErrorToast })
      }
    />
  );
}
