import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { formatDelta } from '../../utils/formatNumber';
import { TEAM_COLORS, type Team } from '../../utils/score';
import { Avatar } from '../avatar/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TeamScoreCardProps {
  team: Team;
  teamNames: string;
  players: Schemas['Player'][];
  /** Null for a game without a score that the user cannot enter. */
  points: number | null;
  maxPoints: number;
  /** One per player, empty until they load, and null when the game shows none. */
  stakes: Schemas['Stake'][] | null;
  isEditable: boolean;
  /** Whether the number grid sets this team's points. */
  isActive: boolean;
  onSelect: () => void;
  onChange: (points: number) => void;
}

export function TeamScoreCard({
  team,
  teamNames,
  players,
  points,
  maxPoints,
  stakes,
  isEditable,
  isActive,
  onSelect,
  onChange,
}: TeamScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = TEAM_COLORS[team];
  const label = t('scoring.teamPoints', { team: teamNames });
  const valueLabel =
    points === null ? teamNames : t('scoring.teamPointsValue', { team: teamNames, points });

  const summary = (
    <>
      <Row align="flex-start" justify="center" gap="xs">
        {players.map((player) => (
          <Column key={player.membershipId} align="center" gap="xxs" style={styles.player}>
            <Avatar avatar={player.avatar} displayName={player.displayName} size={54} />
            <Text variant="labelBold" align="center" numberOfLines={2} compact>
              {player.displayName}
            </Text>
          </Column>
        ))}
      </Row>
      {points !== null && (
        <Text variant="figureScore" color={color} align="center">
          {points}
        </Text>
      )}
    </>
  );

  return (
    <Card
      padded={false}
      style={[styles.card, isEditable && isActive && { borderColor: colors[color] }]}
    >
      <View style={[styles.accent, { backgroundColor: colors[color] }]} />
      {isEditable ? (
        <Touchable
          aria-label={valueLabel}
          aria-live="polite"
          onPress={onSelect}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={valueLabel} style={styles.summary}>
          {summary}
        </View>
      )}
      {isEditable && points !== null && (
        <Row>
          <Touchable
            aria-label={t('common.decrease', { label })}
            disabled={points <= 0}
            onPress={() => onChange(points - 1)}
            style={[styles.stepper, styles.decrease, { backgroundColor: colors.inset }]}
          >
            <Icon name="subtract" size="lg" color="neutral" />
          </Touchable>
          <Touchable
            aria-label={t('common.increase', { label })}
            disabled={points >= maxPoints}
            onPress={() => onChange(points + 1)}
            style={[styles.stepper, styles.increase, { backgroundColor: colors[color] }]}
          >
            <Icon name="add" size="lg" color="onFill" />
          </Touchable>
        </Row>
      )}
      {stakes && <StakeLine stakes={stakes} />}
    </Card>
  );
}

/** Partners with different K have different stakes, shown in the order of their avatars. */
function formatStakes(deltas: number[]): string {
  if (deltas.length === 0) return '–';
  return [...new Set(deltas)].map((delta) => formatDelta(delta)).join('/');
}

interface StakeLineProps {
  stakes: Schemas['Stake'][];
}

/** Always two lines high, so that the teams stay level and loading does not move the number grid. */
function StakeLine({ stakes }: StakeLineProps): ReactElement {
  const { t } = useTranslation();
  const outcomes = [
    { label: t('scoring.stakeWin'), deltas: stakes.map(({ win }) => win), color: 'success' },
    { label: t('scoring.stakeLoss'), deltas: stakes.map(({ loss }) => loss), color: 'danger' },
  ] as const;

  return (
    <Row gap="xxs" style={styles.stakes}>
      {outcomes.map(({ label, deltas, color }) => (
        <View key={color} accessible style={styles.stake}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            compact
          >
            {label}
          </Text>
          <Text variant="figureSmall" color={color} numberOfLines={1} adjustsFontSizeToFit compact>
            {formatStakes(deltas)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  accent: { height: spacing.xs, marginHorizontal: -spacing.sm },
  summary: { flexGrow: 1, justifyContent: 'space-between', paddingTop: spacing.md },
  player: { flex: 1, maxWidth: 96 },
  stepper: {
    height: layout.controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  decrease: { flex: 2 },
  increase: { flex: 3 },
  stakes: { paddingTop: spacing.xs },
  stake: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
});
