import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { BoardGame } from '../../utils/boardView';
import {
  getOpposingTeam,
  getTeamSlots,
  readScore,
  TEAM_COLORS,
  TEAMS,
  type Team,
} from '../../utils/score';
import { Avatar } from '../avatar/Avatar';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { describeGame, formatTeam } from './boardText';

const AVATAR_SIZE = 24;

interface GameRowProps {
  game: BoardGame;
  isOwn: boolean;
  isInProgress: boolean;
  onPress: () => void;
}

export function GameRow({ game, isOwn, isInProgress, onPress }: GameRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const score = game.status === 'final' ? readScore(game) : null;
  const unscoredLabel =
    game.status === 'live' && t(isInProgress ? 'board.inProgress' : 'board.noScore');
  const accessibleName = [describeGame(t, game, isOwn), unscoredLabel]
    .filter(Boolean)
    .join(t('board.listSeparator'));

  function renderTeam(team: Team): ReactElement {
    const hasLost = score !== null && score[team] < score[getOpposingTeam(team)];
    return (
      <Row key={team}>
        {!isLargeText && (
          <Row gap="xxs">
            {getTeamSlots(game.players, team).map(({ membershipId, avatar, displayName }) => (
              <Avatar
                key={membershipId}
                avatar={avatar}
                displayName={displayName}
                size={AVATAR_SIZE}
              />
            ))}
          </Row>
        )}
        <Text
          variant={hasLost ? 'label' : 'labelBold'}
          color={hasLost ? 'textSecondary' : 'text'}
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.fill}
        >
          {formatTeam(t, game.players, team)}
        </Text>
        {score && (
          <Text variant="figureLarge" color={hasLost ? 'textSecondary' : TEAM_COLORS[team]}>
            {score[team]}
          </Text>
        )}
      </Row>
    );
  }

  const statusPills = (
    <Column gap="xs" align={isLargeText ? 'flex-start' : 'flex-end'}>
      {game.status === 'void' && <Pill label={t('board.void')} />}
      {unscoredLabel && (
        <Pill
          label={unscoredLabel}
          tone={isInProgress ? 'success' : 'neutral'}
          hasDot={isInProgress}
        />
      )}
      {game.isUnsent && <Pill label={t('offline.notSent')} tone="warning" />}
    </Column>
  );

  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.row}>
      <View style={styles.court}>
        <Text variant="caption" color={isOwn ? 'primary' : 'textSecondary'} compact>
          {t('board.courtCaption')}
        </Text>
        <Text variant="figureLarge" color={isOwn ? 'primary' : 'text'}>
          {game.courtNumber}
        </Text>
      </View>
      <Column gap="xs" style={styles.fill}>
        {TEAMS.map(renderTeam)}
        {isLargeText && statusPills}
      </Column>
      {!isLargeText && statusPills}
      <Icon name="forward" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: layout.rowHeight,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  court: { alignItems: 'center', marginRight: spacing.sm },
  fill: { flex: 1 },
});
