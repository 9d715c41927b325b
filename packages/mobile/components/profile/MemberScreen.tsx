import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useMe } from '../../hooks/useMe';
import { useMemberCard } from '../../hooks/useMemberCards';
import type { Schemas } from '../../services/api/types';
import { formatDate } from '../../utils/formatDate';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { MemberActions } from '../club/MemberActions';
import { RolePill } from '../roster/RolePill';
import { TitleShelf } from '../titles/TitleShelf';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ProfileSkeleton } from './ProfileSkeleton';
import { RatingSummary } from './RatingSummary';
import { RecentGames } from './RecentGames';

interface MemberScreenProps {
  membershipId: string;
}

const AVATAR_SIZE = 112;

export function MemberScreen({ membershipId }: MemberScreenProps): ReactElement {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const query = useMemberCard(membershipId);

  return (
    <Screen
      title={t('profile.memberTitle')}
      subtitle={query.data?.clubName}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<MemberSkeleton />}>
        {(card) => (
          <>
            <MemberSummary card={card} />
            {card.isCurrentMember && (
              <TitleShelf
                clubId={card.clubId}
                membershipId={card.player.membershipId}
                isOwn={card.player.userId === me?.id}
              />
            )}
            <RecentGames card={card} />
            {card.isCurrentMember && (
              <MemberActions clubId={card.clubId} membershipId={card.player.membershipId} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function MemberSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Column align="center">
          <Skeleton shape="circle" height={AVATAR_SIZE} />
          <Skeleton width={96} height={20} />
          <Skeleton width={168} height={36} />
          <Skeleton width={208} height={10} />
        </Column>
      </Card>
      <ProfileSkeleton />
    </>
  );
}

function MemberSummary({ card }: { card: Schemas['MemberCard'] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { player, standing, isCurrentMember } = card;

  return (
    <Card>
      <Column gap="sm" align="center">
        <Avatar avatar={player.avatar} displayName={player.displayName} size={AVATAR_SIZE} />
        <Row style={styles.name}>
          <PlayerName player={player} variant="heading" />
        </Row>
        <Row wrap justify="center">
          <RolePill role={player.role} />
          {player.role === 'visitor' && <Pill label={t('club.roles.visitor')} />}
          {player.gender !== 'unspecified' && (
            <Pill
              label={t(`common.gender.${player.gender}`)}
              tone={player.gender === 'male' ? 'blue' : 'rose'}
            />
          )}
          {isCurrentMember && player.userId === null && <Pill label={t('profile.nameOnly')} />}
          {!isCurrentMember && player.role !== 'visitor' && (
            <Pill label={t('profile.formerMember')} />
          )}
        </Row>
        {standing && <RatingSummary standing={standing} />}
        <Text variant="caption" color="textSecondary" align="center">
          {[
            standing?.rank && t('profile.rank', { club: card.clubName, rank: standing.rank }),
            t('profile.joinedOn', { date: formatDate(card.joinedOn, language, 'yearMonth') }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '100%' },
});
