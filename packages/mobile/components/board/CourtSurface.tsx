import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** A doubles court is 13.4 by 6.1 metres; these are its lines as shares of that, seen from the side. */
const SERVICE_LINE_XS = ['5.7%', '35.2%', '64.8%', '94.3%'];
const SINGLES_LINE_YS = ['7.5%', '92.5%'];
const CENTRE_LINE_SPANS = [
  ['0%', '35.2%'],
  ['64.8%', '100%'],
];

interface CourtSurfaceProps {
  /** Team A's two players, then team B's. */
  slots: ReactNode[];
  /** A finished court turns grey, so that free courts show at a glance. */
  isOver: boolean;
}

export function CourtSurface({ slots, isOver }: CourtSurfaceProps): ReactElement {
  const { colors } = useTheme();
  const line = { stroke: colors[isOver ? 'borderStrong' : 'courtLine'], strokeWidth: 1 };

  return (
    <View style={[styles.surface, { backgroundColor: colors[isOver ? 'neutralTint' : 'court'] }]}>
      <View aria-hidden style={styles.lines}>
        <Svg width="100%" height="100%">
          <Rect width="100%" height="100%" fill="none" {...line} strokeWidth={2} />
          {SERVICE_LINE_XS.map((x) => (
            <Line key={x} x1={x} x2={x} y1="0%" y2="100%" {...line} />
          ))}
          {SINGLES_LINE_YS.map((y) => (
            <Line key={y} x1="0%" x2="100%" y1={y} y2={y} {...line} />
          ))}
          {CENTRE_LINE_SPANS.map(([x1, x2]) => (
            <Line key={x1} x1={x1} x2={x2} y1="50%" y2="50%" {...line} />
          ))}
          <Line
            x1="50%"
            x2="50%"
            y1="0%"
            y2="100%"
            stroke={colors[isOver ? 'neutralGraphic' : 'courtNet']}
            strokeWidth={2}
            strokeDasharray="4 3"
          />
        </Svg>
      </View>
      <View style={styles.row}>
        {slots[0]}
        {slots[2]}
      </View>
      <View style={styles.row}>
        {slots[1]}
        {slots[3]}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
    borderRadius: radius.md,
  },
  lines: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
  },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.lg },
});
