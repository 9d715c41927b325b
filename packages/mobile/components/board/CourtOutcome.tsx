import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, typography } from '../../constants/theme';
import { hasRatings } from '../../utils/board';
import type { BoardGame } from '../../utils/boardView';
import { readScore } from '../../utils/score';
import { WinProbabilityBar } from '../scoring/WinProbabilityBar';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface CourtOutcomeProps {
  game: BoardGame;
}

/** The result, or before it the win probability. The court's header already reads both aloud. */
export function CourtOutcome({ game }: CourtOutcomeProps): ReactElement | null {
  const { t } = useTranslation();
  const score = readScore(game);

  if (game.status === 'void') {
    return (
      <Text aria-hidden variant="labelBold" color="textSecondary" align="center">
        {t('board.void')}
      </Text>
    );
  }
  if (score) {
    return (
      <Row aria-hidden justify="center" gap="lg">
        <Text variant="figureDisplay" color={score.a > score.b ? 'teamA' : 'textSecondary'}>
          {score.a}
        </Text>
        <Text variant="figureLarge" color="textSecondary">
          –
        </Text>
        <Text variant="figureDisplay" color={score.b > score.a ? 'teamB' : 'textSecondary'}>
          {score.b}
        </Text>
      </Row>
    );
  }
  if (!hasRatings(game.players)) return null;

  // The row keeps its height while a swap waits for the server's new probability.
  return (
    <View aria-hidden style={styles.probability}>
      {game.winProbabilityA === null ? (
        <Text variant="caption" color="textSecondary" align="center">
          {game.isUnsent && t('board.probabilityPending')}
        </Text>
      ) : (
        <WinProbabilityBar teamAProbability={game.winProbabilityA} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  probability: { minHeight: typography.figure.lineHeight, paddingHorizontal: spacing.xs },
});
