import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import type { Schemas } from '../../services/api/types';
import { Avatar } from '../avatar/Avatar';
import { PlayerName } from '../avatar/PlayerName';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface RankedPlayerProps {
  rank: number;
  player: Schemas['Player'];
  detail: string;
  detailIcon?: ReactNode;
  isHighlighted: boolean;
  /** The figures at the end of the row. */
  children: ReactNode;
}

export function RankedPlayer({
  rank,
  player,
  detail,
  detailIcon,
  isHighlighted,
  children,
}: RankedPlayerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  const detailRow = (
    <Row gap="xs">
      {detailIcon}
      <Text variant="caption" color="textSecondary" style={styles.fill}>
        {detail}
      </Text>
    </Row>
  );

  return (
    <View style={[styles.row, isHighlighted && { backgroundColor: colors.primaryWash }]}>
      <Row gap="md">
        <Text variant="figure" color="textSecondary" align="center" style={styles.rank}>
          {rank}
        </Text>
        <Avatar avatar={player.avatar} displayName={player.displayName} size={40} />
        <View style={styles.fill}>
          <PlayerName player={player} />
          {!isLargeText && detailRow}
        </View>
        {children}
      </Row>
      {isLargeText && <View style={styles.detailBelow}>{detailRow}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.rowHeight,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  rank: { minWidth: spacing.xxl, marginRight: -spacing.xs },
  detailBelow: { paddingLeft: spacing.xxxl },
  fill: { flex: 1 },
});
