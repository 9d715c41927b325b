import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetDueExemption } from '../../hooks/useDues';
import type { Member } from '../../hooks/useMembers';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';

interface ExemptionRowProps {
  clubId: string;
  member: Member;
  isExempt: boolean;
}

export function ExemptionRow({ clubId, member, isExempt }: ExemptionRowProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useSetDueExemption(clubId);
  // The list recycles rows, so the pending change may belong to another member.
  const isChanging = isPending && variables.membershipId === member.id;

  return (
    <ListRow
      leading={<Avatar avatar={member.avatar} displayName={member.displayName} size={36} />}
      title={<PlayerName player={member} />}
      trailing={
        <Chip
          label={t('dues.exemptions.exempt')}
          accessibilityLabel={t('dues.exemptions.exemptMember', { name: member.displayName })}
          selected={isChanging ? variables.isExempt : isExempt}
          disabled={isChanging}
          onPress={() => mutate({ membershipId: member.id, isExempt: !isExempt })}
        />
      }
    />
  );
}
