import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useSetCourtCount,
  useUpdatePairingSettings,
  type PairingMutation,
} from '../../hooks/useBoardMutations';
import type { PairRule } from '../../utils/board';
import type { Board } from '../../utils/boardView';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { AvailabilitySheet } from './AvailabilitySheet';
import { PairRulesSheet } from './PairRulesSheet';
import { PlanAheadSheet } from './PlanAheadSheet';
import { PrioritySheet } from './PrioritySheet';

const MODES = ['open', 'mixed', 'genderSplit'] as const;
const MAX_COURT_COUNT = 10;

export type BoardSheetName = 'settings' | 'availability' | 'rules' | 'plan' | 'priority';

interface BoardSheetsProps {
  sessionId: string;
  board: Board;
  pairing: PairingMutation;
  openSheet: BoardSheetName | null;
  onChange: (sheet: BoardSheetName | null) => void;
  /** The selected tab of the pair rules sheet. */
  ruleKind: PairRule['kind'];
  onRuleKindChange: (kind: PairRule['kind']) => void;
}

/** The settings sheet, and the sheets that it leads to. */
export function BoardSheets({
  sessionId,
  board,
  pairing,
  openSheet,
  onChange,
  ruleKind,
  onRuleKindChange,
}: BoardSheetsProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdatePairingSettings(sessionId);
  const setCourtCount = useSetCourtCount(sessionId);
  const sheetProps = { sessionId, board, onClose: () => onChange(null) };

  return (
    <>
      <Sheet
        visible={openSheet === 'settings'}
        onClose={sheetProps.onClose}
        title={t('board.settings')}
      >
        <SegmentedControl
          role="radio"
          label={t('board.mode.title')}
          options={MODES.map((value) => ({ value, label: t(`board.mode.${value}.label`) }))}
          value={board.mode}
          onChange={(mode) => updateSettings.mutate({ mode })}
        />
        <Text variant="label" color="textSecondary">
          {t(`board.mode.${board.mode}.description`)}
        </Text>
        <Stepper
          label={t('board.courtCountLabel')}
          value={board.courtCount}
          min={1}
          max={MAX_COURT_COUNT}
          onChange={setCourtCount.mutate}
        />
        <View>
          <ListRow
            title={t('board.availability.title')}
            icon="late"
            padded={false}
            onPress={() => onChange('availability')}
          />
          <ListRow
            title={t('board.rules.title')}
            icon="preferPair"
            padded={false}
            onPress={() => onChange('rules')}
          />
          <ListRow
            title={t('board.plan.title')}
            subtitle={t('board.plan.summary')}
            icon="planAhead"
            padded={false}
            onPress={() => onChange('plan')}
          />
          <ListRow
            title={t('board.priority.title')}
            subtitle={t(`board.priority.${board.priority}.label`)}
            icon="balance"
            trailing={!board.hasOrganiserTools && <Pill label="PRO" tone="violet" />}
            padded={false}
            onPress={() => onChange('priority')}
          />
        </View>
      </Sheet>
      <AvailabilitySheet {...sheetProps} visible={openSheet === 'availability'} />
      <PairRulesSheet
        {...sheetProps}
        visible={openSheet === 'rules'}
        kind={ruleKind}
        onKindChange={onRuleKindChange}
      />
      <PlanAheadSheet {...sheetProps} visible={openSheet === 'plan'} pairing={pairing} />
      <PrioritySheet {...sheetProps} visible={openSheet === 'priority'} />
    </>
  );
}
