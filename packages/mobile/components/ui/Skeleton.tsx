import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { ListCard } from './ListCard';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  shape?: 'line' | 'card' | 'circle';
}

const shapeRadii = { line: radius.sm, card: radius.card, circle: radius.full };

export function Skeleton({ width = '100%', height, shape = 'line' }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {
          width: shape === 'circle' ? height : width,
          height,
          borderRadius: shapeRadii[shape],
          backgroundColor: colors.track,
        },
        pulseStyle,
      ]}
    />
  );
}

interface SkeletonListProps {
  rowCount?: number;
}

export function SkeletonList({ rowCount = 5 }: SkeletonListProps): ReactElement {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton shape="circle" height={40} />
          <Column gap="sm" style={styles.lines}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

interface SummaryListSkeletonProps {
  summaryHeight: number;
}

/** Stands in for a summary card above a list of people. */
export function SummaryListSkeleton({ summaryHeight }: SummaryListSkeletonProps): ReactElement {
  return (
    <>
      <Skeleton shape="card" height={summaryHeight} />
      <SkeletonList />
    </>
  );
}

interface TileRowSkeletonProps {
  tileCount: number;
  height: number;
}

/** Buttons, figures or fields that share a row equally. */
export function TileRowSkeleton({ tileCount, height }: TileRowSkeletonProps): ReactElement {
  return (
    <Row>
      {Array.from({ length: tileCount }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton shape="card" height={height} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lines: { flex: 1 },
  tile: { flex: 1 },
});
