import type { TFunction } from 'i18next';

import { listAttendees, type PairRule, type UnavailablePlayer } from '../../utils/board';
import type { Board, BoardGame, BoardPlayer } from '../../utils/boardView';
import { formatTime } from '../../utils/formatDate';
import { getTeamSlots, type Team } from '../../utils/score';

export function formatBoardSummary(t: TFunction, board: Board): string {
  return [
    t('board.playerCount', { count: listAttendees(board).length }),
    t('board.courtCount', { count: board.courtCount }),
    t(`board.mode.${board.mode}.label`),
  ].join(' · ');
}

function formatPair(t: TFunction, players: { displayName: string }[]): string {
  const [first, second] = players.map((player) => player.displayName);
  return t('board.pair', { first, second });
}

/** `players` are the game's four, in slot order. */
export function formatTeam(t: TFunction, players: { displayName: string }[], team: Team): string {
  return formatPair(t, getTeamSlots(players, team));
}

export function formatRules(t: TFunction, rules: PairRule[]): string {
  return rules
    .map((rule) => formatPair(t, [rule.firstPlayer, rule.secondPlayer]))
    .join(t('board.listSeparator'));
}

export function formatUnavailability(
  t: TFunction,
  player: BoardPlayer,
  reason: UnavailablePlayer['reason'],
): string {
  const time = reason === 'notArrived' ? player.arrivalTime : player.departureTime;
  return t(`board.unavailable.${reason}`, { time: time === null ? '' : formatTime(time) });
}

function describeOutcome(
  t: TFunction,
  { status, scoreA, scoreB, winProbabilityA }: BoardGame,
): string {
  if (status === 'void') return t('board.sentence.void');
  if (status === 'final') return t('board.sentence.score', { scoreA, scoreB });
  if (winProbabilityA === null) return '';
  const percentA = Math.round(winProbabilityA * 100);
  return t('board.sentence.probability', { percentA, percentB: 100 - percentA });
}

/** The whole court as one sentence, for screen readers. */
export function describeGame(t: TFunction, game: BoardGame, isOwn: boolean): string {
  const teams = t(isOwn ? 'board.sentence.ownCourt' : 'board.sentence.court', {
    number: game.courtNumber,
    teamA: formatTeam(t, game.players, 'a'),
    teamB: formatTeam(t, game.players, 'b'),
  });
  return [teams, describeOutcome(t, game), game.isUnsent && t('offline.notSent')]
    .filter(Boolean)
    .join(t('board.listSeparator'));
}
