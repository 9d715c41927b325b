import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSetDueExemption } from '../../hooks/useDues';
import type { Member } from '../../hooks/useMembers';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { CheckboxRow } from '../fees/CheckboxRow';
import { Pill } from '../ui/Pill';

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
  const isChecked = isChanging ? variables.isExempt : isExempt;

  return (
    <View style={styles.row}>
      <CheckboxRow
        accessibilityLabel={t('dues.exemptions.exemptMember', { name: member.displayName })}
        checked={isChecked}
        disabled={isChanging}
        onToggle={() => mutate({ membershipId: member.id, isExempt: !isExempt })}
      >
        <Avatar avatar={member.avatar} displayName={member.displayName} size={36} />
        <View style={styles.name}>
          <PlayerName player={member} />
        </View>
        {isChecked && <Pill label={t('dues.exemptions.exempt')} tone="primary" />}
      </CheckboxRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  name: { flex: 1 },
});
