import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schemas } from '../../services/api/types';
import { TierBadge } from '../avatar/TierBadge';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface ClubRecordListProps {
  cards: Schemas['MemberCard'][];
  selectedClubId: string;
  onSelect: (clubId: string) => void;
}

const BADGE_SIZE = 32;

/** The user's rating in each club. Choosing a club switches the rest of the profile to it. */
export function ClubRecordList({
  cards,
  selectedClubId,
  onSelect,
}: ClubRecordListProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <>
      <SectionHeader title={t('profile.clubs')} />
      <ListCard>
        {cards.map(({ clubId, clubName, standing, gamesPlayed, isCurrentMember }) => (
          <ListRow
            key={clubId}
            leading={
              standing ? (
                <TierBadge tier={standing.tier} size={BADGE_SIZE} />
              ) : (
                <IconTile icon="club" size={BADGE_SIZE} />
              )
            }
            title={clubName}
            subtitle={[
              standing && t(`profile.tiers.${standing.tier}`),
              isLargeText && standing?.rating,
              t('board.gameCount', { count: gamesPlayed }),
              !isCurrentMember && t('club.roles.visitor'),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              standing && !isLargeText && <Text variant="figureLarge">{standing.rating}</Text>
            }
            checked={clubId === selectedClubId}
            onPress={() => onSelect(clubId)}
          />
        ))}
      </ListCard>
    </>
  );
}
