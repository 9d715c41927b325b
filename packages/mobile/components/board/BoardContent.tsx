import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { enqueueSwap } from '../../hooks/useBoard';
import { usePairing } from '../../hooks/useBoardMutations';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePairRules } from '../../hooks/usePairRules';
import { usePlayerSwap } from '../../hooks/usePlayerSwap';
import {
  findBrokenRules,
  findDefaultRound,
  findLastStartedRound,
  listPlannedRounds,
  listRunningGames,
  type PairRule,
} from '../../utils/board';
import type { Board } from '../../utils/boardView';
import { hasLoadFailed } from '../../utils/queryStatus';
import { showToast } from '../../utils/toast';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { BoardFooter } from './BoardFooter';
import { BoardNotices } from './BoardNotices';
import { BoardSheets, type BoardSheetName } from './BoardSheets';
import { formatBoardSummary, formatRules } from './boardText';
import { CurrentCourts } from './CurrentCourts';
import { EarlierRounds } from './EarlierRounds';
import { EmptyBoard } from './EmptyBoard';
import { HeaderStatus } from './HeaderStatus';
import { PlannedCourts } from './PlannedCourts';
import { RestingPlayers } from './RestingPlayers';
import { RoundTabs, type RoundTab } from './RoundTabs';
import { SwapHint } from './SwapHint';

interface BoardContentProps {
  sessionId: string;
  board: Board;
  onRefresh: () => Promise<unknown>;
}

export function BoardContent({ sessionId, board, onRefresh }: BoardContentProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const pairing = usePairing(sessionId);
  const rulesQuery = usePairRules(board.clubId, board.isOrganiser);
  const rules = rulesQuery.data ?? [];
  const [chosenTab, setChosenTab] = useState<RoundTab | null>(null);
  const [openSheet, setOpenSheet] = useState<BoardSheetName | null>(null);
  const [ruleKind, setRuleKind] = useState<PairRule['kind']>('prefer');

  const startedRound = findLastStartedRound(board);
  const chosenRound = listPlannedRounds(board).find((round) => round.number === chosenTab);
  const plannedRound =
    chosenTab === 'current' ? undefined : (chosenRound ?? findDefaultRound(board));
  const roundNumber = (plannedRound ?? startedRound)?.number;
  const isOpen = board.status === 'open';
  const canManage = board.isOrganiser && isOpen;
  const isLive = isOpen && !plannedRound && listRunningGames(board).length > 0;

  const swap = usePlayerSwap(board, plannedRound, (round, lineups) => {
    enqueueSwap(sessionId, round.id, lineups);
    const pairs = formatRules(
      t,
      lineups.flatMap((lineup) => findBrokenRules(rules, lineup)),
    );
    if (pairs) showToast(t('board.swap.avoidPair', { pairs }), 'info');
  });

  function openAvoidRules(): void {
    setRuleKind('avoid');
    setOpenSheet('rules');
  }

  function renderCourts(): ReactNode {
    const props = { sessionId, board, onEditAvailability: () => setOpenSheet('availability') };
    if (plannedRound)
      return <PlannedCourts {...props} round={plannedRound} rules={rules} swap={swap} />;
    if (startedRound) return <CurrentCourts {...props} pairing={pairing} />;
    return (
      <>
        <EmptyBoard board={board} />
        {isOpen && board.players.length > 0 && (
          <RestingPlayers
            {...props}
            title={t('board.attendees')}
            games={[]}
            unavailablePlayers={board.unavailablePlayers}
          />
        )}
      </>
    );
  }

  // Pinned under the header, unless large text would leave the courts no room.
  const notices = (
    <>
      {swap.isEnabled && <SwapHint selectedPlayer={swap.selectedPlayer} />}
      <BoardNotices
        board={board}
        rules={rules}
        pairing={pairing}
        isShowingPlan={plannedRound !== undefined}
        onEditRules={openAvoidRules}
      />
    </>
  );

  return (
    <Screen
      wide
      title={
        roundNumber === undefined ? t('board.title') : t('board.round', { number: roundNumber })
      }
      subtitle={formatBoardSummary(t, board)}
      actions={
        <>
          {(isLive || plannedRound) && <HeaderStatus status={isLive ? 'live' : 'planned'} />}
          {canManage && (
            <IconButton
              icon="options"
              label={t('board.settings')}
              onPress={() => setOpenSheet('settings')}
            />
          )}
        </>
      }
      toolbar={
        <>
          <RoundTabs
            board={board}
            value={plannedRound?.number ?? 'current'}
            onChange={setChosenTab}
          />
          {!isLargeText && notices}
        </>
      }
      footer={
        canManage && (
          <BoardFooter
            sessionId={sessionId}
            board={board}
            pairing={pairing}
            plannedRound={plannedRound}
            onShowRound={setChosenTab}
          />
        )
      }
      onRefresh={onRefresh}
    >
      {isLargeText && notices}
      {plannedRound && hasLoadFailed(rulesQuery) && (
        <Banner
          tone="danger"
          icon="error"
          message={t('board.rules.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => void rulesQuery.refetch() }}
        />
      )}
      {renderCourts()}
      <EarlierRounds
        sessionId={sessionId}
        board={board}
        includesCurrentGames={plannedRound !== undefined}
      />
      {canManage && (
        <BoardSheets
          sessionId={sessionId}
          board={board}
          pairing={pairing}
          openSheet={openSheet}
          onChange={setOpenSheet}
          ruleKind={ruleKind}
          onRuleKindChange={setRuleKind}
        />
      )}
    </Screen>
  );
}
