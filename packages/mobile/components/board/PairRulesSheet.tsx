import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePairRules, useSetPairRule } from '../../hooks/usePairRules';
import { listAttendees, type PairRule } from '../../utils/board';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { SkeletonList } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import type { BoardSheetProps } from './BoardSheetProps';
import { formatRules } from './boardText';
import { PlayerPicker } from './PlayerPicker';

const KINDS = ['prefer', 'avoid'] as const;

interface PairRulesSheetProps extends BoardSheetProps {
  kind: PairRule['kind'];
  onKindChange: (kind: PairRule['kind']) => void;
}

export function PairRulesSheet({
  visible,
  onClose,
  board,
  kind,
  onKindChange,
}: PairRulesSheetProps): ReactElement {
  const { t } = useTranslation();
  const rulesQuery = usePairRules(board.clubId, board.isOrganiser);
  const setRule = useSetPairRule(board.clubId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [firstMembershipId, secondMembershipId] = selectedIds;
  const attendees = listAttendees(board);

  function togglePlayer(membershipId: string): void {
    setSelectedIds((ids) =>
      ids.includes(membershipId)
        ? ids.filter((id) => id !== membershipId)
        : [...ids.slice(-1), membershipId],
    );
  }

  function addRule(): void {
    if (!firstMembershipId || !secondMembershipId) return;
    setRule.mutate(
      { firstMembershipId, secondMembershipId, kind },
      { onSuccess: () => setSelectedIds([]) },
    );
  }

  function renderRule(rule: PairRule): ReactElement {
    const pair = formatRules(t, [rule]);
    const ids = {
      firstMembershipId: rule.firstPlayer.membershipId,
      secondMembershipId: rule.secondPlayer.membershipId,
    };
    return (
      <ListRow
        key={Object.values(ids).join()}
        title={pair}
        icon={`${rule.kind}Pair`}
        tone={rule.kind === 'prefer' ? 'primary' : 'warning'}
        padded={false}
        trailing={
          <IconButton
            icon="delete"
            label={t('board.rules.remove', { pair })}
            color="textSecondary"
            onPress={() => setRule.mutate({ ...ids, kind: null })}
          />
        }
      />
    );
  }

  function renderRules(rules: PairRule[]): ReactElement {
    if (rules.length > 0) return <View>{rules.map(renderRule)}</View>;
    return (
      <ListRow
        title={t(`board.rules.${kind}.empty`)}
        icon={`${kind}Pair`}
        tone="neutral"
        padded={false}
      />
    );
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('board.rules.title')}
      subtitle={t('board.rules.description')}
      footer={
        <Button
          label={t(`board.rules.${kind}.add`)}
          icon="add"
          disabled={!secondMembershipId}
          loading={setRule.isPending && setRule.variables.kind !== null}
          onPress={addRule}
        />
      }
    >
      <SegmentedControl
        role="tab"
        label={t('board.rules.title')}
        options={KINDS.map((value) => ({ value, label: t(`board.rules.${value}.label`) }))}
        value={kind}
        onChange={onKindChange}
      />
      <Text variant="label" color="textSecondary">
        {t(`board.rules.${kind}.description`)}
      </Text>
      <QueryState inline query={rulesQuery} skeleton={<SkeletonList rowCount={1} />}>
        {(rules) => renderRules(rules.filter((rule) => rule.kind === kind))}
      </QueryState>
      {attendees.length < 2 ? (
        <Banner tone="neutral" icon="people" message={t('board.rules.tooFewAttendees')} />
      ) : (
        <PlayerPicker
          label={t('board.rules.choose')}
          players={attendees}
          selectedIds={selectedIds}
          onToggle={togglePlayer}
        />
      )}
    </Sheet>
  );
}
