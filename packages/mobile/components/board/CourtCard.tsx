import { memo, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PairingMutation } from '../../hooks/useBoardMutations';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { findUnavailabilityReason, type UnavailablePlayer } from '../../utils/board';
import type { BoardGame } from '../../utils/boardView';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { CourtHeader } from './CourtHeader';
import { CourtOutcome } from './CourtOutcome';
import { CourtSurface } from './CourtSurface';
import { openGame } from './navigation';
import { PlayerSlot } from './PlayerSlot';
import { RefillButton } from './RefillButton';
import { SwapContext } from './SwapContext';

interface CourtCardProps {
  sessionId: string;
  game: BoardGame;
  ownMembershipId: string;
  isGenderSplit: boolean;
  canScore: boolean;
  /** Flagged on the court; set for a planned round. */
  unavailablePlayers?: UnavailablePlayer[];
  warning?: string;
  isRefilling?: boolean;
  onRefill?: PairingMutation['mutate'];
  onOpenMenu?: (gameId: string) => void;
}

/** Memoised, so that one score renders one court. Every prop must keep its identity. */
export const CourtCard = memo(function CourtCard({
  sessionId,
  game,
  ownMembershipId,
  isGenderSplit,
  canScore,
  unavailablePlayers = [],
  warning,
  isRefilling = false,
  onRefill,
  onOpenMenu,
}: CourtCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isEditable = useContext(SwapContext) !== null;
  const { courtNumber: number, status } = game;
  const isOver = status === 'final' || status === 'void';
  const pairedActionStyle = isLargeText ? styles.labelWidthAction : styles.action;

  const slots = game.players.map((player) => (
    <PlayerSlot
      key={player.membershipId}
      player={player}
      variant="court"
      isOwn={player.membershipId === ownMembershipId}
      unavailabilityReason={findUnavailabilityReason(unavailablePlayers, player.membershipId)}
    />
  ));

  return (
    <Card style={styles.card}>
      <CourtHeader
        game={game}
        isOwn={!isOver && game.membershipIds.includes(ownMembershipId)}
        isGenderSplit={isGenderSplit}
      />
      <View aria-hidden={!isEditable} style={styles.surface}>
        <CourtSurface slots={slots} isOver={isOver} />
      </View>
      <CourtOutcome game={game} />
      {warning !== undefined && <Banner tone="warning" icon="avoidPair" message={warning} />}
      {status === 'live' && canScore && (
        <Row>
          <Button
            label={t('board.enterScore')}
            accessibilityLabel={t('board.enterScoreLabel', { number })}
            icon="score"
            size="small"
            onPress={() => openGame(sessionId, game.id)}
            style={styles.action}
          />
          {onOpenMenu && (
            <IconButton
              icon="more"
              label={t('board.courtMenu', { number })}
              background="inset"
              onPress={() => onOpenMenu(game.id)}
            />
          )}
        </Row>
      )}
      {isOver && (
        <Row wrap={isLargeText}>
          <Button
            label={t('board.details')}
            accessibilityLabel={t('board.detailsLabel', { number })}
            variant="secondary"
            size="small"
            onPress={() => openGame(sessionId, game.id)}
            style={pairedActionStyle}
          />
          {onRefill && (
            <RefillButton
              courtNumber={number}
              finishedGameId={game.id}
              isLoading={isRefilling}
              onRefill={onRefill}
              style={pairedActionStyle}
            />
          )}
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: spacing.md - spacing.xxs,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
  surface: { flexGrow: 1 },
  action: { flex: 1 },
  labelWidthAction: { flexGrow: 1 },
});
