import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGame, useSubmitScore } from '../../hooks/useGame';
import { useMe } from '../../hooks/useMe';
import { useScoreDraft } from '../../hooks/useScoreDraft';
import { hasRatings, isGameInProgress } from '../../utils/board';
import type { Board, BoardGame } from '../../utils/boardView';
import { hasLoadFailed } from '../../utils/queryStatus';
import {
  getTeamSlots,
  isSameScore,
  isValidScore,
  readScore,
  TEAMS,
  type Score,
} from '../../utils/score';
import { formatTeam } from '../board/boardText';
import { returnToBoard } from '../board/navigation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardGuard } from '../ui/DiscardGuard';
import { QueryFallback } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { SkeletonList } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { GameActions } from './GameActions';
import {
  DetailErrorBanner,
  GameNotice,
  InvalidScoreBanner,
  ScoreConflictBanner,
} from './GameNotices';
import { NumberGrid } from './NumberGrid';
import { ResultSheet } from './ResultSheet';
import { TeamScoreCard } from './TeamScoreCard';
import { WinProbabilityBar } from './WinProbabilityBar';

interface ScoreEntryProps {
  sessionId: string;
  board: Board;
  roundNumber: number;
  game: BoardGame;
}

export function ScoreEntry({ sessionId, board, roundNumber, game }: ScoreEntryProps): ReactElement {
  const { t } = useTranslation();
  const detailQuery = useGame(sessionId, game.id);
  const detail = detailQuery.data;
  const isPro = useMe().data?.isPro === true;
  const submitScore = useSubmitScore(sessionId, game.id);
  const savedScore = readScore(game);
  const draft = useScoreDraft(savedScore);
  const [submittedScore, setSubmittedScore] = useState<Score | null>(null);
  const [isResultVisible, setIsResultVisible] = useState(false);

  const { format } = board;
  const { score, activeTeam } = draft;
  const { players } = game;
  const isStarted = game.status === 'live' || game.status === 'final';
  const isEditWindowClosed = detail?.status === 'final' && detail.editableUntil === null;
  const isEditable = board.canScore && isStarted && !isEditWindowClosed;
  const showsInvalidScore = isSameScore(submittedScore, score) && !isValidScore(score, format);
  const hasStakes = isPro && hasRatings(players) && !savedScore && game.status !== 'void';
  const stakes = detail?.players.flatMap(({ stake }) => stake ?? []) ?? [];
  const title = t('board.court', { number: game.courtNumber });
  const subtitle = [
    t('board.round', { number: roundNumber }),
    t(format.pointCap > format.targetPoints ? 'scoring.format' : 'scoring.formatWithoutDeuce', {
      points: format.targetPoints,
    }),
  ].join(' · ');

  async function handleSubmit(): Promise<void> {
    setSubmittedScore(score);
    if (!isValidScore(score, format)) return;
    const [teamA, teamB] = TEAMS.map((team) => formatTeam(t, players, team));
    const summary = `${teamA} ${score.a}-${score.b} ${teamB}`;
    const { membershipIds } = game;
    const outcome = await submitScore.mutateAsync({ score, membershipIds, summary });
    if (outcome.status === 'refused') return;
    draft.reset();
    setIsResultVisible(true);
  }

  function renderFooter(): ReactElement {
    if (savedScore && (!isEditable || !draft.isDirty) && !submitScore.isPending) {
      const showResult = (): void => setIsResultVisible(true);
      return <Button label={t('scoring.showResult')} variant="tinted" onPress={showResult} />;
    }
    if (!isEditable) {
      const showBoard = (): void => returnToBoard(sessionId);
      return (
        <Button label={t('scoring.result.backToBoard')} variant="tinted" onPress={showBoard} />
      );
    }
    return (
      <>
        {showsInvalidScore && <InvalidScoreBanner format={format} />}
        {draft.conflictingScore && (
          <ScoreConflictBanner score={draft.conflictingScore} onAccept={draft.reset} />
        )}
        <Button
          label={t(savedScore && draft.isDirty ? 'scoring.submitCorrection' : 'scoring.submit')}
          icon="check"
          loading={submitScore.isPending}
          onPress={() => void handleSubmit()}
        />
      </>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={
        <GameActions
          game={game}
          isInProgress={isGameInProgress(board, game)}
          canVoid={board.isOrganiser && isStarted}
        />
      }
      footer={renderFooter()}
    >
      {game.winProbabilityA !== null && game.status !== 'void' && (
        <Card>
          <WinProbabilityBar teamAProbability={game.winProbabilityA} size="large" />
        </Card>
      )}
      <Row align="stretch" gap="md">
        {TEAMS.map((team) => (
          <TeamScoreCard
            key={team}
            team={team}
            teamNames={formatTeam(t, players, team)}
            players={getTeamSlots(players, team)}
            points={(isEditable ? score : savedScore)?.[team] ?? null}
            maxPoints={format.pointCap}
            stakes={hasStakes ? getTeamSlots(stakes, team) : null}
            isEditable={isEditable}
            isActive={team === activeTeam}
            onSelect={() => draft.selectTeam(team)}
            onChange={(points) => draft.setPoints(team, points)}
          />
        ))}
      </Row>
      {isEditable && (
        <NumberGrid
          team={activeTeam}
          teamNames={formatTeam(t, players, activeTeam)}
          format={format}
          points={score[activeTeam]}
          onPick={draft.pickPoints}
        />
      )}
      <GameNotice
        status={game.status}
        detail={detail}
        canScore={board.canScore}
        isUnsent={game.isUnsent}
      />
      {hasLoadFailed(detailQuery) && <DetailErrorBanner onRetry={detailQuery.refetch} />}
      {savedScore && (
        <ResultSheet
          sessionId={sessionId}
          fallback={
            <QueryFallback
              inline
              query={detailQuery}
              skeleton={<SkeletonList rowCount={hasRatings(players) ? players.length : 1} />}
            />
          }
          visible={isResultVisible}
          onClose={() => setIsResultVisible(false)}
          players={players}
          score={savedScore}
          results={detail && isSameScore(readScore(detail), savedScore) ? detail.players : null}
          isUnsent={game.isUnsent}
        />
      )}
      <DiscardGuard enabled={isEditable && draft.isDirty && !submitScore.isPending} />
    </Screen>
  );
}
