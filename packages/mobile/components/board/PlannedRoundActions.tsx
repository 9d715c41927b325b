import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { enqueueStart } from '../../hooks/useBoard';
import { useDiscardRound, type PairingMutation } from '../../hooks/useBoardMutations';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { findUnavailabilityReason, listLineups, listPlannedRounds } from '../../utils/board';
import type { Board, BoardRound } from '../../utils/boardView';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PlannedRoundActionsProps {
  sessionId: string;
  board: Board;
  round: BoardRound;
  pairing: PairingMutation;
  isDisabled: boolean;
}

export function PlannedRoundActions({
  sessionId,
  board,
  round,
  pairing,
  isDisabled,
}: PlannedRoundActionsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  const discardRound = useDiscardRound(sessionId);
  const isNext = listPlannedRounds(board)[0]?.id === round.id;
  const unavailableNames = round.games
    .flatMap((game) => game.players)
    .filter((player) => findUnavailabilityReason(round.unavailablePlayers, player.membershipId))
    .map((player) => player.displayName);
  // Offline, availability is as old as the cache and cannot be corrected, so it only flags.
  const isBlocked = isNext && isOnline && unavailableNames.length > 0;
  const buttonStyle = isLargeText ? styles.labelWidth : styles.equalWidth;

  return (
    <>
      {isBlocked && (
        <Text role="alert" variant="captionBold" color="danger" numberOfLines={2}>
          {t('board.startBlocked', { names: unavailableNames.join(t('board.listSeparator')) })}
        </Text>
      )}
      <Row wrap={isLargeText}>
        <Button
          label={t('board.regenerate')}
          icon={isLargeText ? undefined : 'refresh'}
          variant="secondary"
          disabled={isDisabled}
          loading={pairing.isPending}
          onPress={() => pairing.mutate({ type: 'regenerate', roundId: round.id })}
          style={buttonStyle}
        />
        {isNext ? (
          <Button
            label={t('board.start')}
            icon={isLargeText ? undefined : 'start'}
            disabled={isDisabled || isBlocked || pairing.isPending}
            onPress={() => enqueueStart(sessionId, round.id, listLineups(round.games))}
            style={buttonStyle}
          />
        ) : (
          <Button
            label={t('board.plan.discard')}
            variant="secondary"
            tone="neutral"
            disabled={isDisabled}
            loading={discardRound.isPending}
            onPress={() => discardRound.mutate(round.id)}
            style={buttonStyle}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1 },
});
