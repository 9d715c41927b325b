import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { TEAM_COLORS, type Team } from '../../utils/score';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface NumberGridProps {
  team: Team;
  teamNames: string;
  format: Schemas['GameFormat'];
  points: number;
  onPick: (points: number) => void;
}

const COLUMN_COUNT = 6;
const CELL_PADDING = 3;

/** The deuce page starts one below the target, so that it holds both sides of a deuce score. */
export function NumberGrid({
  team,
  teamNames,
  format,
  points,
  onPick,
}: NumberGridProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { targetPoints, pointCap } = format;
  const [isDeucePage, setIsDeucePage] = useState(points > targetPoints);

  const [first, last] = isDeucePage ? [targetPoints - 1, pointCap] : [0, targetPoints];
  const numbers = Array.from({ length: last - first + 1 }, (_, index) => first + index);
  const label = t('scoring.teamPoints', { team: teamNames });
  const keyStyle = [styles.key, { backgroundColor: colors.card, borderColor: colors.border }];
  const teamColor = colors[TEAM_COLORS[team]];

  return (
    <Column gap="xs">
      <Text role="heading" variant="bodyBold" color={TEAM_COLORS[team]} numberOfLines={1}>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {numbers.map((number) => (
          <View key={number} style={styles.cell}>
            <Touchable
              role="radio"
              aria-checked={number === points}
              onPress={() => onPick(number)}
              style={[
                keyStyle,
                number === points && { backgroundColor: teamColor, borderColor: teamColor },
              ]}
            >
              <Text variant="figureLarge" color={number === points ? 'onFill' : 'text'} compact>
                {number}
              </Text>
            </Touchable>
          </View>
        ))}
        {pointCap > targetPoints && (
          <View
            style={[styles.cell, styles.pageCell, (!isDeucePage || isLargeText) && styles.wideCell]}
          >
            <Touchable onPress={() => setIsDeucePage(!isDeucePage)} style={keyStyle}>
              <Text variant="labelBold" compact>
                {isDeucePage
                  ? t('scoring.leaveDeuce', { points: targetPoints })
                  : t('scoring.deuce')}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  // Rounded down, since six exact sixths can exceed the row by a rounding error and wrap.
  cell: { width: `${Math.floor(10_000 / COLUMN_COUNT) / 100}%`, padding: CELL_PADDING },
  pageCell: { flexGrow: 1 },
  wideCell: { minWidth: '33%' },
  key: {
    flexGrow: 1,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
