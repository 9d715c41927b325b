import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schemas } from '../../services/api/types';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface MemberFigureRowProps {
  member: { player: Schemas['Player']; hasLeft: boolean };
  /** Falsy entries are left out. */
  details: (string | false | undefined)[];
  figure: ReactNode;
  onPress?: () => void;
}

/** A row of an organiser's totals, which also cover visitors and former members. */
export function MemberFigureRow({
  member: { player, hasLeft },
  details,
  figure,
  onPress,
}: MemberFigureRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const segments = [
    hasLeft && t('profile.formerMember'),
    player.role === 'visitor' && t('club.roles.visitor'),
    ...details,
  ];

  return (
    <ListRow
      leading={<Avatar avatar={player.avatar} displayName={player.displayName} size={36} />}
      title={<PlayerName player={player} />}
      subtitle={
        <>
          <Text variant="caption" color="textSecondary">
            {segments.filter(Boolean).join(' · ')}
          </Text>
          {isLargeText && figure}
        </>
      }
      trailing={!isLargeText && figure}
      onPress={onPress}
    />
  );
}
