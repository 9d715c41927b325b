import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../hooks/useMembers';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { TierBadge } from '../avatar/TierBadge';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RolePill } from './RolePill';

interface MemberRowProps {
  member: Member;
  isSelf: boolean;
  /** Makes the row a radio button, which replaces the rating. */
  checked?: boolean;
  onPress: () => void;
}

const AVATAR_SIZE = 40;
const TIER_BADGE_SIZE = 18;

export function MemberRow({ member, isSelf, checked, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const details = [
    isSelf && t('roster.you'),
    member.userId === null && t('roster.nameOnly'),
    member.gender !== 'unspecified' && t(`common.gender.${member.gender}`),
    t('roster.gameCount', { count: member.gamesPlayed }),
  ];

  return (
    <ListRow
      leading={
        <Avatar avatar={member.avatar} displayName={member.displayName} size={AVATAR_SIZE} />
      }
      title={
        <Row>
          <PlayerName player={member} />
          <RolePill role={member.role} />
        </Row>
      }
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        checked === undefined &&
        member.tier !== null && (
          <Row gap="xs">
            <TierBadge tier={member.tier} size={TIER_BADGE_SIZE} />
            <Text variant="figure">{member.rating}</Text>
          </Row>
        )
      }
      checked={checked}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
