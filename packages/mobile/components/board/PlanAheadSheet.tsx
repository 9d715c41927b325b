import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PairingMutation } from '../../hooks/useBoardMutations';
import { estimateRemainingRoundCount, listPlannedRounds } from '../../utils/board';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import type { BoardSheetProps } from './BoardSheetProps';

const MAX_PLANNED_ROUND_COUNT = 20;

interface PlanAheadSheetProps extends BoardSheetProps {
  pairing: PairingMutation;
}

export function PlanAheadSheet({
  visible,
  onClose,
  board,
  pairing,
}: PlanAheadSheetProps): ReactElement {
  const { t } = useTranslation();
  const [chosenCount, setChosenCount] = useState<number>();
  const plannedCount = listPlannedRounds(board).length;
  const minCount = Math.max(1, plannedCount);
  const roundCount = Math.min(
    MAX_PLANNED_ROUND_COUNT,
    Math.max(minCount, chosenCount ?? estimateRemainingRoundCount(board)),
  );

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('board.plan.title')}
      subtitle={t('board.plan.description')}
      footer={
        <Button
          label={t('board.plan.confirm', { count: roundCount })}
          icon="planAhead"
          disabled={roundCount === plannedCount}
          loading={pairing.isPending}
          onPress={() => pairing.mutate({ type: 'plan', roundCount }, { onSettled: onClose })}
        />
      }
    >
      <Stepper
        label={t('board.plan.roundCount')}
        value={roundCount}
        min={minCount}
        max={MAX_PLANNED_ROUND_COUNT}
        onChange={setChosenCount}
      />
      {plannedCount > 0 && (
        <Banner tone="neutral" message={t('board.plan.kept', { count: plannedCount })} />
      )}
    </Sheet>
  );
}
