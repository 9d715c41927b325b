import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useCountUp } from '../../hooks/useCountUp';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { getTeamSlots, TEAM_COLORS, type Score } from '../../utils/score';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { formatTeam } from '../board/boardText';
import { returnToBoard } from '../board/navigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Confetti } from './Confetti';
import { DeltaPill } from './DeltaPill';
import { ResultHighlights } from './ResultHighlights';

interface ResultSheetProps {
  sessionId: string;
  visible: boolean;
  onClose: () => void;
  /** In slot order. */
  players: Schemas['Player'][];
  score: Score;
  /** Null until the server has answered for `score`. */
  results: Schemas['GameDetailPlayer'][] | null;
  /** Shown in place of `results` while they are null and the score has been sent. */
  fallback: ReactNode;
  isUnsent: boolean;
}

export function ResultSheet({
  sessionId,
  visible,
  onClose,
  players,
  score,
  results,
  fallback,
  isUnsent,
}: ResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const winner = score.a > score.b ? 'a' : 'b';
  const hasRatingChanges = results?.some((result) => result.ratingChange) === true;

  function handleBack(): void {
    onClose();
    returnToBoard(sessionId);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      footer={<Button label={t('scoring.result.backToBoard')} onPress={handleBack} />}
    >
      <Column align="center" gap="xxs">
        <Confetti />
        <Row style={styles.winners}>
          {getTeamSlots(players, winner).map(({ membershipId, avatar, displayName }) => (
            <Row key={membershipId} style={styles.winner}>
              <Avatar avatar={avatar} displayName={displayName} size={78} ringColor={colors.card} />
            </Row>
          ))}
        </Row>
        <Text role="heading" variant="heading">
          {t('scoring.result.title')}
        </Text>
        <Text variant="figureHero" color="textSecondary">
          <Text variant="figureHero" color={winner === 'a' ? TEAM_COLORS.a : 'textSecondary'}>
            {score.a}
          </Text>
          {' – '}
          <Text variant="figureHero" color={winner === 'b' ? TEAM_COLORS.b : 'textSecondary'}>
            {score.b}
          </Text>
        </Text>
        {!hasRatingChanges && (
          <Text variant="label" color="textSecondary" align="center">
            {t('scoring.result.winners', { team: formatTeam(t, players, winner) })}
          </Text>
        )}
      </Column>
      {isUnsent && (
        <Banner
          message={t('scoring.result.queued')}
          detail={t('scoring.result.queuedDetail')}
          tone="warning"
          icon="queued"
        />
      )}
      {!results && !isUnsent && fallback}
      {results && hasRatingChanges && (
        <ListCard>
          {results.map(
            ({ player, ratingChange }) =>
              ratingChange && (
                <RatingChangeRow key={player.membershipId} player={player} change={ratingChange} />
              ),
          )}
        </ListCard>
      )}
      {results && <ResultHighlights results={results} />}
    </Sheet>
  );
}

interface RatingChangeRowProps {
  player: Schemas['Player'];
  change: Schemas['RatingChange'];
}

function RatingChangeRow({ player, change }: RatingChangeRowProps): ReactElement {
  const rating = useCountUp(change.before, change.after);

  return (
    <Row accessible style={styles.row}>
      <Avatar avatar={player.avatar} displayName={player.displayName} size={32} />
      <Row style={styles.fill}>
        <PlayerName player={player} />
      </Row>
      <Text variant="figure">{rating}</Text>
      <DeltaPill delta={change.delta} />
    </Row>
  );
}

const styles = StyleSheet.create({
  winners: { gap: 0 },
  winner: { marginHorizontal: -spacing.xs },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  fill: { flex: 1 },
});
