import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberArrears } from '../../hooks/useDebts';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../utils/formatDate';
import { formatYen } from '../../utils/formatNumber';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface ArrearsRowProps {
  member: MemberArrears;
  onPress: () => void;
}

export function ArrearsRow({ member, onPress }: ArrearsRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { player, items } = member;
  const [oldestDebt] = items;
  const details = [
    member.hasLeft && t('fees.formerMember'),
    player.role === 'visitor' && t('club.roles.visitor'),
    oldestDebt &&
      t('fees.arrears.itemSummary', {
        count: items.length,
        date: formatDate(oldestDebt.date, language, 'day'),
      }),
    member.remindedAt !== null && t('fees.arrears.reminded'),
  ];

  return (
    <ListRow
      leading={<Avatar avatar={player.avatar} displayName={player.displayName} size={36} />}
      title={<PlayerName player={player} />}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Text variant="figure" color="danger">
          {formatYen(member.totalAmount)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
