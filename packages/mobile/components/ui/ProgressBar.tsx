import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1; values outside are clamped. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

export function ProgressBar({
  progress,
  label,
  color = 'primaryGraphic',
  trackColor = 'track',
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { height, backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[styles.bar, { height, width: `${percent}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.full, overflow: 'hidden' },
});
